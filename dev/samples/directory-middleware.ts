import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { basename, dirname, join, resolve } from 'node:path';

import { detectImageFormat } from '../../src/core/photo/file-format';
import { readFileTags } from '../../src/core/photo/file-tags';
import { DIRECTORY_INDEX_PATH, DIRECTORY_PATH, type DirectoryPhoto } from './directory-protocol';

const PHOTO_NAME_PATTERN = /^[^.].*\.(jpe?g|png|webp|gif|avif|hei[cf])$/i;

interface DirectoryEntry {
  readonly photo: DirectoryPhoto;
  readonly path: string;
  readonly mimeType: string;
}

async function readEntry(directory: string, relativePath: string): Promise<DirectoryEntry> {
  const path = join(directory, relativePath);
  const bytes = new Uint8Array(await readFile(path));
  const [format, { size, takenAt, gps }] = [detectImageFormat(bytes), readFileTags(bytes.buffer)];
  if (!format || !size) throw new Error('the file has no image header');
  const id = createHash('sha256').update(relativePath).update(bytes).digest('hex').slice(0, 20);
  const albumTitle = dirname(relativePath) === '.' ? basename(directory) : dirname(relativePath);
  const photo = { id, albumTitle, metadata: { ...size, takenAt, gps } };
  return { photo, path, mimeType: `image/${format}` };
}

/** Returns the entries by request path. */
async function scanDirectory(directory: string): Promise<Map<string, DirectoryEntry>> {
  const relativePaths = (await readdir(directory, { recursive: true }))
    .filter((path) => PHOTO_NAME_PATTERN.test(basename(path)))
    .sort(new Intl.Collator('en', { numeric: true }).compare);
  const entries = new Map<string, DirectoryEntry>();
  for (const relativePath of relativePaths) {
    try {
      const entry = await readEntry(directory, relativePath);
      entries.set(DIRECTORY_PATH + entry.photo.id, entry);
    } catch (error) {
      console.warn(`SAMPLE_PHOTOS_DIRECTORY: skipped ${relativePath}: ${error}`);
    }
  }
  return entries;
}

/** Serves the photos below `directory` by id, so that a request cannot name any other file. */
export function createSampleDirectoryMiddleware(directory: string | undefined) {
  if (directory && !statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`SAMPLE_PHOTOS_DIRECTORY must be a directory, got ${directory}`);
  }
  const scan = directory ? scanDirectory(resolve(directory)) : new Map<string, DirectoryEntry>();

  async function sendResponse(url: string, response: ServerResponse): Promise<ServerResponse> {
    const entries = await scan;
    if (url === DIRECTORY_INDEX_PATH) {
      const photos = Array.from(entries.values(), ({ photo }) => photo);
      return response.setHeader('Content-Type', 'application/json').end(JSON.stringify(photos));
    }
    const entry = entries.get(url);
    if (!entry) return response.writeHead(404).end();
    return response.setHeader('Content-Type', entry.mimeType).end(await readFile(entry.path));
  }

  return (request: IncomingMessage, response: ServerResponse, next: (error?: unknown) => void) => {
    if (request.url?.startsWith(DIRECTORY_PATH)) sendResponse(request.url, response).catch(next);
    else next();
  };
}

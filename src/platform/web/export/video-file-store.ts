import { AppError } from '@/core/errors';
import { getVideoFileName } from '@/core/export/file-name';
import type { VideoFileStore } from '@/core/export/types';

import {
  getSegmentFileName,
  getVideoDirectory,
  ignoreNotFound,
  removeVideoEntry,
} from './video-directory';

function createShareData(parts: BlobPart[], title: string): ShareData {
  return { files: [new File(parts, getVideoFileName(title), { type: 'video/mp4' })] };
}

async function readFile(fileName: string): Promise<File | null> {
  const directory = await getVideoDirectory();
  return directory
    .getFileHandle(fileName)
    .then((handle) => handle.getFile())
    .catch(ignoreNotFound);
}

export function createVideoFileStore(): VideoFileStore {
  const objectUrls = new Map<string, string>();
  /** By object URL. Sharing needs no copy of these, so it starts within the user's gesture. */
  const openFiles = new Map<string, File>();

  return {
    saveTarget: 'download',
    canShare: navigator.canShare?.(createShareData([], '')) ?? false,
    async getFreeByteCount() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async listFiles() {
      const files = [];
      for await (const fileName of (await getVideoDirectory()).keys()) {
        const file = await readFile(fileName);
        if (file) files.push({ fileName, byteCount: file.size });
      }
      return files;
    },
    async getUri(fileName) {
      const file = await readFile(fileName);
      if (!file) return null;
      const url = objectUrls.get(fileName) ?? URL.createObjectURL(file);
      objectUrls.set(fileName, url);
      openFiles.set(url, file);
      return url;
    },
    async deleteFile(fileName) {
      await removeVideoEntry(fileName);
      await removeVideoEntry(getSegmentFileName(fileName));
      const url = objectUrls.get(fileName);
      if (!url) return;
      URL.revokeObjectURL(url);
      objectUrls.delete(fileName);
      openFiles.delete(url);
    },
    async saveVideo(localUri, title) {
      const link = document.createElement('a');
      link.href = localUri;
      link.download = getVideoFileName(title);
      link.click();
    },
    async shareVideo(localUri, title) {
      const blob = openFiles.get(localUri) ?? (await (await fetch(localUri)).blob());
      try {
        await navigator.share(createShareData([blob], title));
      } catch (cause) {
        const isDismissed = cause instanceof DOMException && cause.name === 'AbortError';
        // Chromium refuses a file above 50 MiB, although `canShare` accepts it.
        if (!isDismissed) throw new AppError('shareRefused', `share failed: ${cause}`, { cause });
      }
    },
  };
}

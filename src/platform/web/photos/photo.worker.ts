import { getCaptureTimeMs } from '@/core/photo/metadata';
import type { ImportFailure, LibraryAsset } from '@/services/photo-library';

import { createCacheStore } from '../cache-store';
import { decodePhoto } from '../decode-photo';
import { isQuotaError } from '../indexed-db';
import { exposeWorkerApi } from '../workers/expose-worker-api';
import { copyToCanvas } from './copy-to-canvas';
import { savePhoto } from './photo-database';
import { ImportError, preparePhoto, readImageBytes } from './read-photo-file';
import { getThumbnailKey, THUMBNAIL_SIZE } from './thumbnail-key';

const THUMBNAIL_QUALITY = 0.8;
/** 80 bits of SHA-256. Ids are short because each project stores one for each photo. */
const ID_BYTE_COUNT = 10;

const cacheStore = createCacheStore();

async function computeAssetId(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes), 0, ID_BYTE_COUNT);
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function getFailureReason(error: unknown): ImportFailure['reason'] {
  if (error instanceof ImportError) return error.reason;
  if (isQuotaError(error)) return 'storageFull';
  // Of the browser's own errors, only that of `createImageBitmap` is about the file's content.
  const isSystemError = error instanceof DOMException && error.name !== 'InvalidStateError';
  return isSystemError ? 'interrupted' : 'corrupt';
}

async function importFile(
  file: File,
  albumId: string | null,
): Promise<LibraryAsset | ImportFailure> {
  const fileName = file.name;
  try {
    const bytes = await readImageBytes(file);
    const [id, photo] = await Promise.all([computeAssetId(bytes), preparePhoto(bytes)]);
    await savePhoto(id, photo, { fileName, albumId });
    return { id, captureTimeMs: getCaptureTimeMs(photo.metadata.takenAt) };
  } catch (error) {
    return { fileName, reason: getFailureReason(error) };
  }
}

async function createThumbnail(assetId: string): Promise<Uint8Array> {
  const { bitmap } = await decodePhoto(assetId, THUMBNAIL_SIZE);
  const { canvas } = copyToCanvas(bitmap, bitmap);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: THUMBNAIL_QUALITY });
  const bytes = new Uint8Array(await jpeg.arrayBuffer());
  await cacheStore.write(getThumbnailKey(assetId), bytes);
  return bytes;
}

const api = { importFile, preparePhoto, createThumbnail };

export type PhotoWorkerApi = typeof api;

exposeWorkerApi(api);

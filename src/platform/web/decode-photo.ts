import { AppError } from '@/core/errors';
import { limitSize } from '@/core/geometry/size';
import type { Size } from '@/core/geometry/types';

import { copyToCanvas } from './photos/copy-to-canvas';
import { decodeScaledJpeg } from './photos/decode-scaled-jpeg';
import { readPhotoRecord } from './photos/photo-database';

export interface DecodedBitmap {
  /** Upright pixels. The caller closes it. */
  readonly bitmap: ImageBitmap;
  readonly originalSize: Size;
}

/** The importer has converted formats that the browser cannot decode. */
async function decodeFile(assetId: string, minSize: number): Promise<DecodedBitmap> {
  const [blob, { metadata }] = await Promise.all([
    readPhotoRecord('files', assetId),
    readPhotoRecord('assets', assetId),
  ]);
  const originalSize = { width: metadata.width, height: metadata.height };
  try {
    const bitmap =
      (await decodeScaledJpeg(blob, originalSize, minSize)) ?? (await createImageBitmap(blob));
    return { bitmap, originalSize };
  } catch (cause) {
    throw new AppError('photoUnreadable', `cannot decode assetId ${assetId}`, { cause });
  }
}

function reduceBitmap({ bitmap, originalSize }: DecodedBitmap, maxSize: number): DecodedBitmap {
  try {
    const { canvas } = copyToCanvas(bitmap, limitSize(originalSize, maxSize));
    return { bitmap: canvas.transferToImageBitmap(), originalSize };
  } finally {
    bitmap.close();
  }
}

/**
 * Decodes a library photo to sRGB with a long side of at most `maxSize`. Call it in a worker,
 * because the reduction blocks its thread.
 */
export async function decodePhoto(assetId: string, maxSize: number): Promise<DecodedBitmap> {
  return reduceBitmap(await decodeFile(assetId, maxSize), maxSize);
}

/** Like `decodePhoto`, but allows twice `size`, so that a photo drawn once is resampled once. */
export async function decodePhotoNearSize(assetId: string, size: number): Promise<DecodedBitmap> {
  const photo = await decodeFile(assetId, size);
  return Math.max(photo.bitmap.width, photo.bitmap.height) > 2 * size
    ? reduceBitmap(photo, size)
    : photo;
}

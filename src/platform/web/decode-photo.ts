import { AppError } from '@/core/errors';
import { limitSize } from '@/core/geometry/size';
import type { Size } from '@/core/geometry/types';

import { copyToCanvas } from './photos/copy-to-canvas';
import { readPhotoRecord } from './photos/photo-database';

export interface DecodedBitmap {
  /** Upright sRGB pixels. The caller closes it. */
  readonly bitmap: ImageBitmap;
  readonly originalSize: Size;
}

/**
 * Decodes a library photo with a long side of at most `maxSize`. Call it in a worker, because the
 * reduction blocks its thread. The importer has converted formats that the browser cannot decode.
 */
export async function decodePhoto(assetId: string, maxSize: number): Promise<DecodedBitmap> {
  const blob = await readPhotoRecord('files', assetId);
  const original = await createImageBitmap(blob).catch((cause: unknown) => {
    throw new AppError('photoUnreadable', `cannot decode assetId ${assetId}`, { cause });
  });
  try {
    const originalSize = { width: original.width, height: original.height };
    const { canvas } = copyToCanvas(original, limitSize(originalSize, maxSize));
    return { bitmap: canvas.transferToImageBitmap(), originalSize };
  } finally {
    original.close();
  }
}

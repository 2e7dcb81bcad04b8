import type { Matrix } from '@/core/geometry/types';

import { copyToCanvas } from './copy-to-canvas';

const FLAGS_OFFSET = 20;
const EXIF_FLAG = 0x08;

/** Maps the stored image's unit square to the upright one, for each EXIF orientation but 1. */
export const ORIENTATION_MATRICES: Readonly<Record<number, Matrix>> = {
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, 1, 1, 0, 0, 0],
  6: [0, 1, -1, 0, 1, 0],
  7: [0, -1, -1, 0, 1, 1],
  8: [0, -1, 1, 0, 0, 1],
};

/** Applies the EXIF orientation of a WebP file, which Chromium ignores. */
export async function decodeOrientedWebp(
  bytes: Uint8Array,
  matrix: Matrix,
): Promise<OffscreenCanvas> {
  // Hides the tag from a browser that does apply it, so that the image is turned only once.
  const untagged = new Uint8Array(bytes);
  untagged[FLAGS_OFFSET]! &= ~EXIF_FLAG;
  const bitmap = await createImageBitmap(new Blob([untagged]));
  try {
    const isTransposed = matrix[0] === 0;
    const [width, height] = isTransposed
      ? [bitmap.height, bitmap.width]
      : [bitmap.width, bitmap.height];
    return copyToCanvas(bitmap, { width, height }, matrix).canvas;
  } finally {
    bitmap.close();
  }
}

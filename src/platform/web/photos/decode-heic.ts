import type { heicTo } from 'heic-to';

import { copyToCanvas } from './copy-to-canvas';

/** heic-to is LGPL and 3 MB, so it is a separate file that loads with the first HEIC photo. */
const DECODER_PATH = '/generated/heic-to.js';

declare const self: { origin: string; HeicTo?: typeof heicTo; importScripts(url: string): void };

function loadDecoder(): typeof heicTo {
  if (!self.HeicTo) self.importScripts(self.origin + DECODER_PATH);
  if (!self.HeicTo) throw new Error(`${DECODER_PATH} did not define HeicTo`);
  return self.HeicTo;
}

/** Decodes HEIC to upright sRGB pixels. Runs in a worker only. */
export async function decodeHeic(
  blob: Blob,
  colorSpace: PredefinedColorSpace,
): Promise<OffscreenCanvas> {
  const bitmap = await loadDecoder()({ blob, type: 'bitmap' });
  const { width, height } = bitmap;
  try {
    const context = copyToCanvas(bitmap, bitmap);
    if (colorSpace !== 'srgb') {
      // The decoder ignores colour profiles. `putImageData` converts the relabelled samples to sRGB.
      const { data } = context.getImageData(0, 0, width, height);
      context.putImageData(new ImageData(data, width, height, { colorSpace }), 0, 0);
    }
    return context.canvas;
  } finally {
    bitmap.close();
  }
}

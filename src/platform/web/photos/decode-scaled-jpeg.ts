import type { Size } from '@/core/geometry/types';

/** JPEG decoders scale by multiples of 1/8. Above 5/8 that is slower than a full decode. */
const SCALE_DENOMINATOR = 8;
const MAX_SCALE_NUMERATOR = 5;

/**
 * Decodes a JPEG at the smallest scale with a long side of at least `minSize`, in a half to a
 * quarter of the time of a full decode. Returns null where that does not apply: other formats,
 * small reductions, and Safari, which has no ImageDecoder.
 */
export async function decodeScaledJpeg(
  blob: Blob,
  { width, height }: Size,
  minSize: number,
): Promise<ImageBitmap | null> {
  const numerator = Math.ceil((SCALE_DENOMINATOR * minSize) / Math.max(width, height));
  const isScalable = blob.type === 'image/jpeg' && numerator <= MAX_SCALE_NUMERATOR;
  if (!isScalable || typeof ImageDecoder === 'undefined') return null;
  const data = await blob.arrayBuffer();
  const decoder = new ImageDecoder({
    type: blob.type,
    data,
    transfer: [data],
    desiredWidth: Math.ceil((width * numerator) / SCALE_DENOMINATOR),
    desiredHeight: Math.ceil((height * numerator) / SCALE_DENOMINATOR),
  });
  try {
    const { image } = await decoder.decode();
    return await createImageBitmap(image).finally(() => image.close());
  } finally {
    decoder.close();
  }
}

import type { Matrix, Size } from '@/core/geometry/types';

/**
 * Draws `image` over a new sRGB canvas, which applies its orientation and profile. The optional
 * matrix turns or mirrors it within the canvas's unit square.
 */
export function copyToCanvas(
  image: CanvasImageSource,
  { width, height }: Size,
  [a, b, c, d, e, f]: Matrix = [1, 0, 0, 1, 0, 0],
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`cannot create a 2D context of ${width} x ${height}`);
  context.imageSmoothingQuality = 'medium';
  context.setTransform(a, (b * height) / width, (c * width) / height, d, e * width, f * height);
  context.drawImage(image, 0, 0, width, height);
  return context;
}

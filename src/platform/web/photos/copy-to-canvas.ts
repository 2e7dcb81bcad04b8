import type { Size } from '@/core/geometry/types';

/** Draws `image` over a new sRGB canvas of `size`, which applies its orientation and profile. */
export function copyToCanvas(
  image: CanvasImageSource,
  { width, height }: Size,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`cannot create a 2D context of ${width} x ${height}`);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(image, 0, 0, width, height);
  return context;
}

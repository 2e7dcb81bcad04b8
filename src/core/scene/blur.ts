import { imageDataRGB } from 'stackblur-canvas';

import type { Size } from '../geometry/types';
import { createImageScene } from './image-scene';
import type { RasterImage, Rasterizer, RgbaPixels } from './rasterizer';

export const BLUR_SIZE: Size = { width: 64, height: 64 };
const BLUR_RADIUS = 5;

export async function renderBlurPixels(
  rasterizer: Rasterizer,
  photo: RasterImage,
): Promise<RgbaPixels> {
  const pixels = await rasterizer.renderPixels(createImageScene(BLUR_SIZE), () => photo);
  // The library reads only `data` of its ImageData parameter, and blurs it in place.
  imageDataRGB(
    pixels as unknown as Parameters<typeof imageDataRGB>[0],
    0,
    0,
    pixels.width,
    pixels.height,
    BLUR_RADIUS,
  );
  return pixels;
}

/** Returns the image for the `blur` variant of `photo`. */
export async function createBlurImage(
  rasterizer: Rasterizer,
  photo: RasterImage,
): Promise<RasterImage> {
  return rasterizer.createImage(await renderBlurPixels(rasterizer, photo));
}

import type { RasterImage } from '@/core/scene/rasterizer';

/** The web implementation of RasterImage. */
export class BitmapImage implements RasterImage {
  readonly bitmap: ImageBitmap;
  // A closed bitmap reports a size of 0, and caches read the size of images that they evict.
  readonly width: number;
  readonly height: number;

  constructor(bitmap: ImageBitmap) {
    this.bitmap = bitmap;
    this.width = bitmap.width;
    this.height = bitmap.height;
  }

  dispose(): void {
    this.bitmap.close();
  }
}

export function getBitmap(image: RasterImage): ImageBitmap {
  if (image instanceof BitmapImage) return image.bitmap;
  throw new TypeError('image must come from the Canvas rasterizer');
}

import type { SkImage, Skia, SkTypeface } from '@shopify/react-native-skia';

import type { RasterImage } from '@/core/scene/rasterizer';
import type { FontWeight } from '@/core/scene/types';

/** React Native Skia on a phone, or the same interface on CanvasKit in Node. */
export type SkiaApi = typeof Skia;

export type Typefaces = Readonly<Record<FontWeight, SkTypeface>>;

export interface SkiaRasterImage extends RasterImage {
  readonly skImage: SkImage;
}

export interface SceneResources {
  readonly typefaces: Typefaces;
  /** One element for each layer of the scene; null where the layer has no image. */
  readonly layerImages: readonly (SkImage | null)[];
}

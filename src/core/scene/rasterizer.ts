import type { Size } from '../geometry/types';
import type { FontWeight, ImageSource, Scene } from './types';

/** A decoded, upright sRGB image. Its creator calls `dispose` exactly once. */
export interface RasterImage extends Size {
  dispose(): void;
}

export interface DecodedPhoto extends RasterImage {
  /** Upright size of the original, before reduction to `maxSize`. */
  readonly originalSize: Size;
}

/** 8-bit sRGB, four bytes for each pixel, no row padding. */
export interface RgbaPixels extends Size {
  readonly data: Uint8Array;
}

/** Returns the image of a layer. A layer without an image is not drawn. */
export type ImageLookup = (source: ImageSource) => RasterImage | undefined;

export interface TextRun {
  readonly text: string;
  readonly fontWeight: FontWeight;
}

export interface Rasterizer {
  /**
   * Decodes a library photo with a long side of at most `maxSize`.
   * Rejects with an AppError whose code starts with `photo`.
   */
  decodePhoto(assetId: string, maxSize: number): Promise<DecodedPhoto>;
  /** Decodes the output of `renderJpeg`. */
  decodeJpeg(bytes: Uint8Array): Promise<RasterImage>;
  createImage(pixels: RgbaPixels): Promise<RasterImage>;
  /** Reduced images are filtered (mipmaps or better), because model input depends on it. */
  renderPixels(scene: Scene, getImage: ImageLookup): Promise<RgbaPixels>;
  /** `quality` is in 0..1. */
  renderJpeg(scene: Scene, getImage: ImageLookup, quality: number): Promise<Uint8Array>;
  /** Returns the advance width of each run at a font size of 1, without kerning. */
  measureText(runs: readonly TextRun[]): Promise<number[]>;
}

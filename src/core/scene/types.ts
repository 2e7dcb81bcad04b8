import type { Matrix, Rect, Size } from '../geometry/types';

export type FontWeight = 'medium' | 'bold';

/** Colours in a scene are `#RRGGBB` or `#RRGGBBAA`. */
export interface FillLayer {
  readonly type: 'fill';
  readonly color: string;
  readonly rect: Rect;
  readonly cornerRadius: number;
}

export interface ImageSource {
  readonly assetId: string;
  /** `blur` is the blurred 64 px copy of the photo. */
  readonly variant: 'photo' | 'blur';
}

export interface ImageLayer {
  readonly type: 'image';
  readonly source: ImageSource;
  /** Maps the image's unit square to scene pixels, so it holds at every decoded size. */
  readonly matrix: Matrix;
  /** Multiplies the sRGB-encoded colour channels, in [0.5, 2]. Defaults to 1. */
  readonly gain?: number;
}

/** One line in the bundled font. (`x`, `y`) is the left end of its baseline. */
export interface TextLayer {
  readonly type: 'text';
  readonly text: string;
  readonly x: number;
  readonly y: number;
  readonly fontSize: number;
  readonly fontWeight: FontWeight;
  readonly color: string;
}

export type Layer = FillLayer | ImageLayer | TextLayer;

/** Plain data. Layers are drawn in order over opaque black. */
export interface Scene extends Size {
  readonly layers: readonly Layer[];
}

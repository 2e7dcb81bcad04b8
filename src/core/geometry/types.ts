export type Point = readonly [x: number, y: number];

/** Two points in 0..1 of the upright photo. The first one maps to the left target. */
export type Anchors = readonly [Point, Point];

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rect extends Size {
  readonly x: number;
  readonly y: number;
}

/** Affine transform in Canvas order: x' = a x + c y + e, y' = b x + d y + f. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

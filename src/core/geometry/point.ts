import type { Point, Size } from './types';

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** Returns the clockwise angle in radians of the vector `from` -> `to`, with y pointing down. */
export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

export function getMidpoint(first: Point, second: Point): Point {
  return interpolatePoint(first, second, 0.5);
}

/** Converts a point in 0..1 to pixels of `size`. */
export function denormalizePoint([x, y]: Point, size: Size): Point {
  return [x * size.width, y * size.height];
}

/** Converts a point in pixels of `size` to 0..1. */
export function normalizePoint([x, y]: Point, size: Size): Point {
  return [x / size.width, y / size.height];
}

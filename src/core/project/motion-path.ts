import { normalizePoint } from '../geometry/point';
import { getPolylineLength, resamplePolyline } from '../geometry/polyline';
import type { Point, Size } from '../geometry/types';
import { clampNumber } from '../math';
import type { Project } from './schema';

type MotionPath = Project['motionPath'];

const POINT_COUNT = 65;
const MIN_STROKE_LENGTH = 12;

function createPathPoint([x, y]: Point): MotionPath[number] {
  const roundValue = (value: number): number => Math.round(clampNumber(value, 0, 1) * 1e4) / 1e4;
  return { x: roundValue(x), y: roundValue(y) };
}

/** Converts a stroke in the points of a view of `size`. Returns null for a tap. */
export function createMotionPath(stroke: readonly Point[], size: Size): MotionPath | null {
  if (getPolylineLength(stroke) < MIN_STROKE_LENGTH) return null;
  return resamplePolyline(stroke, POINT_COUNT).map((point) =>
    createPathPoint(normalizePoint(point, size)),
  );
}

/** Each curve maps a fraction in 0..1 to a point in 0..1. */
const PRESET_CURVES = {
  line: (fraction: number): Point => [0.3 + 0.4 * fraction, 0.42],
  wave: (fraction: number): Point => [
    0.3 + 0.4 * fraction,
    0.42 - 0.08 * Math.sin(2 * Math.PI * fraction),
  ],
  loop: (fraction: number): Point => [
    0.5 + 0.17 * Math.sin(2 * Math.PI * fraction),
    0.44 - 0.11 * Math.cos(2 * Math.PI * fraction),
  ],
};

export type MotionPreset = keyof typeof PRESET_CURVES;

export function createPresetPath(preset: MotionPreset): MotionPath {
  return Array.from({ length: POINT_COUNT }, (_, index) =>
    createPathPoint(PRESET_CURVES[preset](index / (POINT_COUNT - 1))),
  );
}

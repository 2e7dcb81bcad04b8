import { getDistance, interpolatePoint } from './point';
import type { Point } from './types';

function getSegments(points: readonly Point[]): { from: Point; to: Point; length: number }[] {
  return points.flatMap((to, index) => {
    const from = points[index - 1] ?? to;
    const length = getDistance(from, to);
    return length > 0 ? [{ from, to, length }] : [];
  });
}

export function getPolylineLength(points: readonly Point[]): number {
  return getSegments(points).reduce((sum, { length }) => sum + length, 0);
}

/** Returns `count` points at equal arc lengths, ends included, or none for a length of zero. */
export function resamplePolyline(points: readonly Point[], count: number): Point[] {
  const segments = getSegments(points);
  const spacing = getPolylineLength(points) / Math.max(1, count - 1);
  const samples: Point[] = [];
  let startLength = 0;
  for (const segment of segments) {
    const endLength = segment === segments.at(-1) ? Infinity : startLength + segment.length;
    while (samples.length < count && samples.length * spacing <= endLength) {
      const fraction = Math.min(1, (samples.length * spacing - startLength) / segment.length);
      samples.push(interpolatePoint(segment.from, segment.to, fraction));
    }
    startLength += segment.length;
  }
  return samples;
}

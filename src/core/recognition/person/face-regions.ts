import { getAngle } from '../../geometry/point';
import type { Size } from '../../geometry/types';
import type { CropRegion } from '../crop';
import type { FaceBox } from './detect-face-boxes';

const MIN_TILE_OVERLAP = 0.25;
const DUPLICATE_OVERLAP = 0.5;

/** Returns the square of `scale` face sizes around `face` in which the eyes are level. */
export function getFaceRegion({ center, size, eyes }: FaceBox, scale: number): CropRegion {
  return { center, width: size * scale, height: size * scale, angle: getAngle(...eyes) };
}

/** Covers `imageSize` with overlapping squares whose side is `fraction` of the long side. */
export function createTileRegions({ width, height }: Size, fraction: number): CropRegion[] {
  const side = fraction * Math.max(width, height);
  function getTileCenters(length: number): number[] {
    const stepCount = Math.ceil((length - side) / (side * (1 - MIN_TILE_OVERLAP)));
    if (stepCount <= 0) return [length / 2];
    const step = (length - side) / stepCount;
    return Array.from({ length: stepCount + 1 }, (_, index) => side / 2 + index * step);
  }
  return getTileCenters(height).flatMap((y) =>
    getTileCenters(width).map((x): CropRegion => ({
      center: [x, y],
      width: side,
      height: side,
      angle: 0,
    })),
  );
}

/** Compares the intersection with the smaller box, so a false face inside a real one counts too. */
export function isSameFace(first: FaceBox, second: FaceBox): boolean {
  const smallerSize = Math.min(first.size, second.size);
  function getOverlapFraction(axis: 0 | 1): number {
    const length =
      (first.size + second.size) / 2 - Math.abs(first.center[axis] - second.center[axis]);
    return Math.min(1, Math.max(0, length / smallerSize));
  }
  return getOverlapFraction(0) * getOverlapFraction(1) >= DUPLICATE_OVERLAP;
}

/** Non-maximum suppression. Returns the faces best first. */
export function removeDuplicateFaces<Face extends FaceBox>(faces: readonly Face[]): Face[] {
  const distinctFaces: Face[] = [];
  for (const face of [...faces].sort((first, second) => second.score - first.score)) {
    if (!distinctFaces.some((other) => isSameFace(face, other))) distinctFaces.push(face);
  }
  return distinctFaces;
}

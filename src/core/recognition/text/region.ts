import { invertMatrix, transformPoint } from '../../geometry/matrix';
import type { Matrix, Point, Rect } from '../../geometry/types';
import { type CropRegion, getCropMatrix } from '../crop';

/** Returns the image position of a point given in 0..1 of `region`. */
export function getRegionPoint(region: CropRegion, point: Point): Point {
  return transformPoint(getCropMatrix(region, { width: 1, height: 1 }), point);
}

export function getRegionCorners(region: CropRegion): Point[] {
  return [0, 1].flatMap((x) => [0, 1].map((y) => getRegionPoint(region, [x, y])));
}

function createRotation(angle: number, [x, y]: Point = [0, 0]): Matrix {
  return [Math.cos(angle), Math.sin(angle), -Math.sin(angle), Math.cos(angle), x, y];
}

/** Returns the offset in pixels of `point` from the centre of `region`, along its two axes. */
export function getLocalOffset(region: CropRegion, point: Point): Point {
  return transformPoint(invertMatrix(createRotation(region.angle, region.center)), point);
}

export function getBoundingRect(points: readonly Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    left = Math.min(left, point[0]);
    right = Math.max(right, point[0]);
    top = Math.min(top, point[1]);
    bottom = Math.max(bottom, point[1]);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the smallest region at `angle` that contains `points`. */
export function getBoundingRegion(points: readonly Point[], angle: number): CropRegion {
  const inverseRotation = createRotation(-angle);
  const { x, y, width, height } = getBoundingRect(
    points.map((point) => transformPoint(inverseRotation, point)),
  );
  const center = transformPoint(createRotation(angle), [x + width / 2, y + height / 2]);
  return { center, angle, width, height };
}

/** Returns the same area with its reading direction turned clockwise. */
export function rotateRegion(region: CropRegion, quarterTurnCount: number): CropRegion {
  const { width, height } = region;
  const size = quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
  return { ...size, center: region.center, angle: region.angle + (quarterTurnCount * Math.PI) / 2 };
}

export function containsPoint(region: CropRegion, point: Point): boolean {
  const [x, y] = getLocalOffset(region, point);
  return Math.abs(x) <= region.width / 2 && Math.abs(y) <= region.height / 2;
}

export function getArea({ width, height }: CropRegion): number {
  return width * height;
}

/** Whether either region contains the centre of the other. */
export function areOverlapping(first: CropRegion, second: CropRegion): boolean {
  return containsPoint(first, second.center) || containsPoint(second, first.center);
}

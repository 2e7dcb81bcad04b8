import type { Matrix, Point, Rect } from './types';

export function transformPoint([a, b, c, d, e, f]: Matrix, [x, y]: Point): Point {
  return [a * x + c * y + e, b * x + d * y + f];
}

/** Returns the transform that applies `inner` first and `outer` second. */
export function multiplyMatrices(outer: Matrix, inner: Matrix): Matrix {
  const [a, b, c, d] = outer;
  return [
    a * inner[0] + c * inner[1],
    b * inner[0] + d * inner[1],
    a * inner[2] + c * inner[3],
    b * inner[2] + d * inner[3],
    ...transformPoint(outer, [inner[4], inner[5]]),
  ];
}

export function invertMatrix(matrix: Matrix): Matrix {
  const [a, b, c, d, e, f] = matrix;
  const determinant = a * d - b * c;
  if (determinant === 0) throw new RangeError(`matrix must be invertible, got [${matrix}]`);
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

/** Maps the unit square onto `rect`. */
export function createRectMatrix({ x, y, width, height }: Rect): Matrix {
  return [width, 0, 0, height, x, y];
}

/** Returns the scale, rotation and translation that map both `sources` onto `targets`. */
export function solveSimilarity(
  sources: readonly [Point, Point],
  targets: readonly [Point, Point],
): Matrix {
  const [[x, y], [endX, endY]] = sources;
  const [sourceX, sourceY] = [endX - x, endY - y];
  const [targetX, targetY] = [targets[1][0] - targets[0][0], targets[1][1] - targets[0][1]];
  const squaredLength = sourceX ** 2 + sourceY ** 2;
  if (squaredLength === 0) throw new RangeError(`sources must differ, got [${x}, ${y}] twice`);
  const a = (sourceX * targetX + sourceY * targetY) / squaredLength;
  const b = (sourceX * targetY - sourceY * targetX) / squaredLength;
  return [a, b, -b, a, targets[0][0] - a * x + b * y, targets[0][1] - b * x - a * y];
}

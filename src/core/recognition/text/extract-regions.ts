import { transformPoint } from '../../geometry/matrix';
import type { Matrix, Point } from '../../geometry/types';
import type { CropRegion } from '../crop';
import { getArea, getBoundingRegion } from './region';

const MIN_PIXEL_COUNT = 10;
const MIN_MEAN_PROBABILITY = 0.5;
/** The detector marks a shrunk core of each line. The margin is this ratio x area / perimeter. */
const EXPANSION_RATIO = 2.1;
/** A component with a lower ratio between its principal axes has no reliable direction. */
const MIN_ELONGATION = 1.5;

/** The detector's thresholded probability map, run-length encoded in row order. */
export interface TextMask {
  /** Row, start column, row and exclusive end column of each run. */
  readonly runEdges: ArrayLike<number>;
  /** The row's cumulative probability at the start and at the end of each run. */
  readonly runSums: ArrayLike<number>;
}

interface Run {
  readonly row: number;
  readonly start: number;
  readonly end: number;
  readonly probabilitySum: number;
  /** The runs of the connected component. They all refer to this array. */
  component: Run[];
}

function mergeComponents(first: Run[], second: Run[]): void {
  if (first === second) return;
  const [source, target] = first.length < second.length ? [first, second] : [second, first];
  for (const run of source) {
    run.component = target;
    target.push(run);
  }
}

function findComponents({ runEdges, runSums }: TextMask): Run[][] {
  const runs: Run[] = [];
  for (let index = 0; index < runSums.length / 2; index++) {
    const run: Run = {
      row: runEdges[4 * index]!,
      start: runEdges[4 * index + 1]!,
      end: runEdges[4 * index + 3]!,
      probabilitySum: runSums[2 * index + 1]! - runSums[2 * index]!,
      component: [],
    };
    run.component.push(run);
    for (let otherIndex = index - 1; otherIndex >= 0; otherIndex--) {
      const other = runs[otherIndex]!;
      if (other.row < run.row - 1) break;
      if (other.start < run.end && other.end > run.start) {
        mergeComponents(other.component, run.component);
      }
    }
    runs.push(run);
  }
  return [...new Set(runs.map((run) => run.component))];
}

/** Returns the direction of the principal axis, from the second moments of the pixels. */
function getDirection(runs: readonly Run[], pixelCount: number): Point {
  const getMean = (getValue: (x: number, y: number, length: number) => number): number =>
    runs.reduce(
      (sum, { row, start, end }) =>
        sum + (end - start) * getValue((start + end) / 2, row, end - start),
      0,
    ) / pixelCount;
  const [meanX, meanY] = [getMean((x) => x), getMean((_, y) => y)];
  const varianceX = getMean((x, _, length) => (x - meanX) ** 2 + length ** 2 / 12);
  const varianceY = getMean((_, y) => (y - meanY) ** 2 + 1 / 12);
  const covariance = getMean((x, y) => (x - meanX) * (y - meanY));
  const trace = varianceX + varianceY;
  const eigenvalueGap = Math.hypot(varianceX - varianceY, 2 * covariance);
  if (trace + eigenvalueGap < MIN_ELONGATION ** 2 * (trace - eigenvalueGap)) return [1, 0];
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  return [Math.cos(angle), Math.sin(angle)];
}

/** Returns the text lines, largest first. `matrix` maps pixels of `mask` to image pixels. */
export function extractRegions(mask: TextMask, matrix: Matrix): CropRegion[] {
  const regions = findComponents(mask).flatMap((runs) => {
    const pixelCount = runs.reduce((sum, run) => sum + run.end - run.start, 0);
    const probabilitySum = runs.reduce((sum, run) => sum + run.probabilitySum, 0);
    if (pixelCount < MIN_PIXEL_COUNT || probabilitySum < MIN_MEAN_PROBABILITY * pixelCount)
      return [];
    const outline = runs.flatMap(({ row, start, end }) => [
      transformPoint(matrix, [start, row + 0.5]),
      transformPoint(matrix, [end, row + 0.5]),
    ]);
    const [a, b, c, d] = matrix;
    const [x, y] = transformPoint([a, b, c, d, 0, 0], getDirection(runs, pixelCount));
    const core = getBoundingRegion(outline, Math.atan2(y, x));
    if (Math.min(core.width, core.height) < Math.hypot(a, b)) return [];
    const padding = (EXPANSION_RATIO * core.width * core.height) / (core.width + core.height);
    return [{ ...core, width: core.width + padding, height: core.height + padding }];
  });
  return regions.sort((a, b) => getArea(b) - getArea(a));
}

import type { CropRegion } from '../crop';
import { getLocalOffset } from './region';
import type { Line } from './types';

const MAX_SEQUENCE_LENGTH = 3;
const MAX_ANGLE_DIFFERENCE = 0.35;
const MAX_HEIGHT_RATIO = 4;

/** Whether a text can continue from `first` in `second`: to its right, or on the line below. */
export function isContinuation(first: CropRegion, second: CropRegion): boolean {
  if (Math.cos(first.angle - second.angle) < Math.cos(MAX_ANGLE_DIFFERENCE)) return false;
  if (Math.abs(Math.log(first.height / second.height)) > Math.log(MAX_HEIGHT_RATIO)) return false;
  const [x, y] = getLocalOffset(first, second.center);
  const meanWidth = (first.width + second.width) / 2;
  const meanHeight = (first.height + second.height) / 2;
  if (Math.abs(y) < 0.35 * meanHeight) return x > meanWidth / 2 && x < meanWidth + 1.5 * meanHeight;
  return y > 0 && y < 1.8 * meanHeight && Math.abs(x) < 0.8 * meanWidth;
}

/** Returns each sequence in reading order that consists of `line` and any of `otherLines`. */
export function getLineSequences(line: Line, otherLines: readonly Line[]): Line[][] {
  function extendSequence(sequence: Line[], side: 'start' | 'end'): Line[][] {
    if (sequence.length === MAX_SEQUENCE_LENGTH) return [sequence];
    const longerSequences = otherLines.flatMap((other) => {
      if (sequence.includes(other)) return [];
      if (side === 'start') {
        return isContinuation(other.region, sequence[0]!.region) ? [[other, ...sequence]] : [];
      }
      return isContinuation(sequence.at(-1)!.region, other.region) ? [[...sequence, other]] : [];
    });
    return [sequence, ...longerSequences.flatMap((longer) => extendSequence(longer, side))];
  }
  return extendSequence([line], 'start').flatMap((sequence) => extendSequence(sequence, 'end'));
}

import type { Timing } from '../project/schema';
import { getMaxRepeatCount, getSlotsPerBar } from './timing';

export function getBarCount(timing: Timing, photoCount: number): number {
  return (photoCount * timing.repeatCount) / getSlotsPerBar(timing);
}

/** Returns the nearest allowed repeat count that ends on a bar (the larger on a tie), or null. */
export function roundRepeatCountToBar(timing: Timing, photoCount: number): number | null {
  const getOffset = (repeatCount: number): number => Math.abs(repeatCount - timing.repeatCount);
  const repeatCounts = Array.from(
    { length: getMaxRepeatCount(timing, photoCount) },
    (_, index) => index + 1,
  )
    .filter((repeatCount) => Number.isInteger(getBarCount({ ...timing, repeatCount }, photoCount)))
    .sort((first, second) => getOffset(first) - getOffset(second) || second - first);
  return repeatCounts[0] ?? null;
}

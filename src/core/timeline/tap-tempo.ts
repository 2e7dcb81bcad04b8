import { clampNumber } from '../math';
import { BPM_RANGE } from '../project/schema';

const RESET_INTERVAL_MS = 2000;
const MIN_TAP_COUNT = 3;

/** Appends a tap. A pause longer than `RESET_INTERVAL_MS` starts a new series. */
export function appendTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  const isNewSeries = timeMs - (tapTimesMs.at(-1) ?? -Infinity) > RESET_INTERVAL_MS;
  return isNewSeries ? [timeMs] : [...tapTimesMs, timeMs];
}

/** Returns the whole BPM of the least-squares line through the taps, or null for too few taps. */
export function estimateTapTempo(tapTimesMs: readonly number[]): number | null {
  if (tapTimesMs.length < MIN_TAP_COUNT) return null;
  const meanIndex = (tapTimesMs.length - 1) / 2;
  let covariance = 0;
  let variance = 0;
  tapTimesMs.forEach((timeMs, index) => {
    covariance += (index - meanIndex) * timeMs;
    variance += (index - meanIndex) ** 2;
  });
  return clampNumber(Math.round((60_000 * variance) / covariance), BPM_RANGE.min, BPM_RANGE.max);
}

import type { NumberRange } from '../math';
import { sampleAtLag } from './autocorrelation';
import { FRAME_RATE } from './spectrogram';
import { computeStandardDeviation, findMaximum } from './statistics';

export const LISTEN_BPM_RANGE: NumberRange = { min: 60, max: 200 };
export const FRAMES_PER_MINUTE = 60 * FRAME_RATE;

// The comb and the prior were fitted on GTZAN tracks outside the evaluation set.
const COMB_TEETH = [
  { beats: 1 / 4, weight: 0.067 },
  { beats: 1 / 3, weight: 0.003 },
  { beats: 1 / 2, weight: 0.195 },
  { beats: 2 / 3, weight: 0.134 },
  { beats: 3 / 4, weight: 0.109 },
  { beats: 1, weight: 0.593 },
  { beats: 3 / 2, weight: 0.174 },
  { beats: 2, weight: 0.708 },
  { beats: 3, weight: 0.307 },
  { beats: 4, weight: 0.73 },
  { beats: 6, weight: 0.537 },
  { beats: 8, weight: 0.675 },
];
const PRIOR = { centerBpm: 120, linear: -0.583, quadratic: -2.379 };

const SEARCH_STEP_COUNT = 480;
const REFINEMENT_RADIUS = 0.025;
const REFINEMENT_MAX_LAG = 6 * FRAME_RATE;

/** Maximises the correlation at every half period: the long lags give the precision. */
function refinePeriod(correlation: Float64Array, period: number): number {
  const lagCount = Math.floor((2 * REFINEMENT_MAX_LAG) / period);
  const radius = period * REFINEMENT_RADIUS;
  return findMaximum(period - radius, period + radius, SEARCH_STEP_COUNT, (candidate) => {
    let sum = 0;
    for (let index = 1; index <= lagCount; index++) {
      sum += sampleAtLag(correlation, (index * candidate) / 2);
    }
    return sum;
  }).argument;
}

/** Returns the best period in frames and its comb score, or null for a flat `correlation`. */
export function findBeatPeriod(
  correlation: Float64Array,
): { period: number; score: number } | null {
  const deviation = computeStandardDeviation(correlation.subarray(FRAME_RATE / 5, 4 * FRAME_RATE));
  if (!(deviation > 0)) return null;

  const getPeriod = (octave: number) => FRAMES_PER_MINUTE / (PRIOR.centerBpm * 2 ** octave);
  const best = findMaximum(
    Math.log2(LISTEN_BPM_RANGE.min / PRIOR.centerBpm),
    Math.log2(LISTEN_BPM_RANGE.max / PRIOR.centerBpm),
    SEARCH_STEP_COUNT,
    (octave) => {
      const period = getPeriod(octave);
      const response = COMB_TEETH.reduce(
        (sum, { beats, weight }) => sum + weight * sampleAtLag(correlation, beats * period),
        0,
      );
      return response / deviation + PRIOR.linear * octave + PRIOR.quadratic * octave ** 2;
    },
  );
  return { period: refinePeriod(correlation, getPeriod(best.argument)), score: best.score };
}

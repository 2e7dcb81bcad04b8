import { clampNumber, computeSigmoid } from '../math';
import { computeAutocorrelation } from './autocorrelation';
import { findBeatPeriod, FRAMES_PER_MINUTE, LISTEN_BPM_RANGE } from './beat-period';
import {
  computeOnsetEnvelopes,
  FLUX_LAG_FRAMES,
  hasSustainedOnsets,
  sumEnvelopes,
} from './onset-envelopes';
import { FRAME_RATE, WINDOW_SECONDS } from './spectrogram';
import { findMaximum } from './statistics';
import type { TempoEstimate } from './types';

/** The comb reaches 8 beats, which last 8 seconds at the lowest tempo. */
const MIN_FRAME_COUNT = 9 * FRAME_RATE - FLUX_LAG_FRAMES;
const CONFIDENCE_MODEL = { slope: 1.145, intercept: -5.103 };
/** A tempo this close to a limit is at that limit, so 59.98 BPM is not doubled. */
const FOLD_TOLERANCE = 0.001;

/** Halves or doubles `bpm` until it lies in `LISTEN_BPM_RANGE`. */
export function foldBpm(bpm: number): number {
  const { min, max } = LISTEN_BPM_RANGE;
  if (bpm < min * (1 - FOLD_TOLERANCE)) return foldBpm(bpm * 2);
  if (bpm > max * (1 + FOLD_TOLERANCE)) return foldBpm(bpm / 2);
  return clampNumber(bpm, min, max);
}

function findBeatPhaseMs(envelope: Float64Array, period: number): number {
  const best = findMaximum(0, period, Math.ceil(period), (phase) => {
    let sum = 0;
    for (let position = envelope.length - 1 - phase; position >= 0; position -= period) {
      sum += envelope[Math.round(position)]!;
    }
    return sum;
  });
  return 1000 * (best.argument / FRAME_RATE + WINDOW_SECONDS / 2);
}

/** Returns null when the spectrogram `frames` are constant, not finite or shorter than 9 s. */
export function estimateTempo(frames: readonly Float64Array[]): TempoEstimate | null {
  if (frames.length < MIN_FRAME_COUNT) return null;
  const envelopes = computeOnsetEnvelopes(frames);
  const beat = findBeatPeriod(computeAutocorrelation(envelopes));
  if (!beat) return null;

  const envelope = sumEnvelopes(envelopes);
  return {
    bpm: foldBpm(FRAMES_PER_MINUTE / beat.period),
    confidence: hasSustainedOnsets(envelope)
      ? computeSigmoid(CONFIDENCE_MODEL.slope * beat.score + CONFIDENCE_MODEL.intercept)
      : 0,
    beatPhaseMs: findBeatPhaseMs(envelope, beat.period),
  };
}

import { getMedian } from '../math';
import { BAND_COUNT, FRAME_RATE } from './spectrogram';
import { computeMean, computeRms } from './statistics';

export const FLUX_LAG_FRAMES = 3;
const BANDS_PER_ENVELOPE = 8;
const COMPRESSION = 10;
const TREND_RADIUS_FRAMES = FRAME_RATE / 2;
const SEGMENT_COUNT = 5;
const MIN_SEGMENT_RMS = 1.2;
const MIN_SEGMENT_RMS_RATIO = 0.25;

function subtractMovingAverage(values: Float64Array): Float64Array {
  const prefixSums = [0];
  values.forEach((value, index) => prefixSums.push(prefixSums[index]! + value));
  return values.map((value, index) => {
    const start = Math.max(0, index - TREND_RADIUS_FRAMES);
    const end = Math.min(values.length, index + TREND_RADIUS_FRAMES + 1);
    return value - (prefixSums[end]! - prefixSums[start]!) / (end - start);
  });
}

/** Returns the detrended log spectral flux of four frequency ranges, independent of the volume. */
export function computeOnsetEnvelopes(frames: readonly Float64Array[]): Float64Array[] {
  const gain = COMPRESSION / computeMean(frames.map(computeMean));
  const envelopes = Array.from(
    { length: BAND_COUNT / BANDS_PER_ENVELOPE },
    () => new Float64Array(frames.length - FLUX_LAG_FRAMES),
  );
  for (let band = 0; band < BAND_COUNT; band++) {
    const levels = frames.map((frame) => Math.log1p(gain * frame[band]!));
    const envelope = envelopes[Math.floor(band / BANDS_PER_ENVELOPE)]!;
    for (let index = FLUX_LAG_FRAMES; index < levels.length; index++) {
      const rise = levels[index]! - levels[index - FLUX_LAG_FRAMES]!;
      if (rise > 0) envelope[index - FLUX_LAG_FRAMES]! += rise;
    }
  }
  return envelopes.map(subtractMovingAverage);
}

export function sumEnvelopes(envelopes: readonly Float64Array[]): Float64Array {
  return envelopes.reduce((sum, envelope) => sum.map((value, index) => value + envelope[index]!));
}

/** False for a held chord or a few isolated clicks, which correlate well but have no beat. */
export function hasSustainedOnsets(envelope: Float64Array): boolean {
  const segmentLength = Math.floor(envelope.length / SEGMENT_COUNT);
  const levels = Array.from({ length: SEGMENT_COUNT }, (_, index) =>
    computeRms(envelope.subarray(index * segmentLength, (index + 1) * segmentLength)),
  );
  return (
    getMedian(levels) >= Math.max(MIN_SEGMENT_RMS, MIN_SEGMENT_RMS_RATIO * Math.max(...levels))
  );
}

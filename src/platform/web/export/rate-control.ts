import { clampNumber } from '@/core/math';

/** One segment may exceed its budget by this factor, which is within `MAX_BITRATE_RATIO`. */
const OVERSHOOT_RATIO = 1.15;
const MAX_ATTEMPT_COUNT = 6;
const MIN_BITRATE_RATIO = 1 / 64;

export interface RateController {
  getBitrate(): number;
  /** Returns false when the segment must be encoded again, at the new `getBitrate()`. */
  acceptSegment(byteCount: number, byteBudget: number): boolean;
}

/**
 * Keeps the file's size within its budget. An encoder cannot, because it sees each still once and
 * the file repeats its key frame. Bytes that earlier segments left unused go to later ones.
 */
export function createRateController(maxBitrate: number): RateController {
  const minBitrate = maxBitrate * MIN_BITRATE_RATIO;
  let bitrate = maxBitrate;
  let unusedByteCount = 0;
  let attemptCount = 0;
  return {
    getBitrate: () => bitrate,
    acceptSegment(byteCount, byteBudget) {
      attemptCount += 1;
      const isTooLarge = byteCount > byteBudget * OVERSHOOT_RATIO + unusedByteCount;
      if (isTooLarge && bitrate > minBitrate && attemptCount < MAX_ATTEMPT_COUNT) {
        const factor = clampNumber((byteBudget + unusedByteCount) / byteCount, 0.25, 0.7);
        bitrate = Math.max(minBitrate, bitrate * factor);
        return false;
      }
      if (attemptCount === 1 && byteCount < 0.7 * byteBudget) {
        bitrate = Math.min(maxBitrate, bitrate * Math.min(2, (0.9 * byteBudget) / byteCount));
      }
      unusedByteCount = Math.max(0, unusedByteCount + byteBudget - byteCount);
      attemptCount = 0;
      return true;
    },
  };
}

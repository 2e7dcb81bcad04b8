import { clampNumber } from '@/core/math';

/** The bitrate is lowered for a segment that exceeds its budget by more than this share. */
const SEGMENT_OVERSHOOT_RATIO = 0.15;
/** The same for all segments together. The rest of `MAX_BITRATE_RATIO` is for the container. */
const FILE_OVERSHOOT_RATIO = 0.2;
const MAX_ATTEMPT_COUNT = 6;
const MIN_BITRATE_RATIO = 1 / 64;
/** OpenH264 limits the quantizer of a key frame to 40. Beyond that, only less detail saves bytes. */
const LOW_PASS_RADII = [1, 1, 2, 3, 5, 8];

/** A number is the radius of a low-pass filter to apply to the still before the next attempt. */
export type SegmentResult = 'accepted' | 'bitrateLowered' | number;

export interface RateController {
  getBitrate(): number;
  /** Unless the segment is `accepted`, it must be encoded again at `getBitrate()`. */
  evaluateSegment(byteCount: number, byteBudget: number): SegmentResult;
}

/**
 * Keeps the file's size within its budget. An encoder cannot, because it sees each still once and
 * the file repeats its key frame. Bytes that earlier segments left unused go to later ones.
 */
export function createRateController(maxBitrate: number, fileByteBudget: number): RateController {
  const minBitrate = maxBitrate * MIN_BITRATE_RATIO;
  let bitrate = maxBitrate;
  let unusedByteCount = 0;
  let headroomByteCount = fileByteBudget * FILE_OVERSHOOT_RATIO;
  let attemptCount = 0;
  let lowPassCount = 0;
  return {
    getBitrate: () => bitrate,
    evaluateSegment(byteCount, byteBudget) {
      attemptCount += 1;
      const excessByteCount = byteCount - byteBudget;
      const exceedsCeiling = excessByteCount > headroomByteCount;
      const isTooLarge =
        exceedsCeiling || excessByteCount > byteBudget * SEGMENT_OVERSHOOT_RATIO + unusedByteCount;
      if (isTooLarge && bitrate > minBitrate && attemptCount < MAX_ATTEMPT_COUNT) {
        const factor = clampNumber((byteBudget + unusedByteCount) / byteCount, 0.25, 0.7);
        bitrate = Math.max(minBitrate, bitrate * factor);
        return 'bitrateLowered';
      }
      const radius = exceedsCeiling && LOW_PASS_RADII[lowPassCount++];
      if (radius) {
        bitrate = minBitrate;
        return radius;
      }
      if (attemptCount === 1 && byteCount < 0.7 * byteBudget) {
        bitrate = Math.min(maxBitrate, bitrate * Math.min(2, (0.9 * byteBudget) / byteCount));
      }
      unusedByteCount = Math.max(0, unusedByteCount - excessByteCount);
      headroomByteCount -= excessByteCount;
      attemptCount = 0;
      lowPassCount = 0;
      return 'accepted';
    },
  };
}

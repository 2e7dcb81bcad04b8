import { clampNumber } from '../math';
import { REPEAT_COUNT_RANGE, type Timing } from '../project/schema';

export const MAX_DURATION_MS = 10 * 60 * 1000;
export const PULSE_SCALE = 1.06;
const BEATS_PER_BAR = 4;

const SLOTS_PER_BEAT = { full: 1, half: 2, quarter: 4 } as const;
const DEFAULT_DURATION_MS = 10_000;

type SlotTiming = Pick<Timing, 'timingMode' | 'msPerPhoto' | 'bpm' | 'beatDivision'>;

export function getPhotoDurationMs({
  timingMode,
  msPerPhoto,
  bpm,
  beatDivision,
}: SlotTiming): number {
  return timingMode === 'ms' ? msPerPhoto : 60_000 / bpm / SLOTS_PER_BEAT[beatDivision];
}

/** Returns the slot count from one Pulse accent to the next. In `ms` mode a slot is a beat. */
export function getSlotsPerBar({ timingMode, beatDivision }: SlotTiming): number {
  return BEATS_PER_BAR * (timingMode === 'ms' ? 1 : SLOTS_PER_BEAT[beatDivision]);
}

export function getDurationMs(timing: Timing, photoCount: number): number {
  return photoCount * timing.repeatCount * getPhotoDurationMs(timing);
}

/** Returns the largest repeat count within `MAX_DURATION_MS`, or 1 when one cycle exceeds it. */
export function getMaxRepeatCount(timing: SlotTiming, photoCount: number): number {
  const cycleCount = MAX_DURATION_MS / (photoCount * getPhotoDurationMs(timing));
  return clampNumber(Math.floor(cycleCount), REPEAT_COUNT_RANGE.min, REPEAT_COUNT_RANGE.max);
}

export function getDefaultRepeatCount(timing: SlotTiming, photoCount: number): number {
  const cycleCount = DEFAULT_DURATION_MS / (photoCount * getPhotoDurationMs(timing));
  return clampNumber(Math.round(cycleCount), REPEAT_COUNT_RANGE.min, REPEAT_COUNT_RANGE.max);
}

/** BPM keeps one decimal. */
export function roundBpm(bpm: number): number {
  return Math.round(bpm * 10) / 10;
}

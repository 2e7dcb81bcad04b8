import type { Timing } from '../project/schema';
import { getPhotoDurationMs, getSlotsPerBar } from './timing';

/** What a still depends on, besides its composition. */
export interface Still {
  /** Index into the included photos. */
  readonly photoIndex: number;
  readonly isAccented: boolean;
}

/** One showing of one photo. */
export interface Slot extends Still {
  readonly startFrame: number;
  readonly frameCount: number;
}

/** Rounds the absolute cut time, so that no error accumulates over `slotIndex`. */
function getSlotStartFrame(timing: Timing, slotIndex: number, fps: number): number {
  return Math.round((slotIndex * getPhotoDurationMs(timing) * fps) / 1000);
}

export function getStill(timing: Timing, photoCount: number, slotIndex: number): Still {
  return {
    photoIndex: slotIndex % photoCount,
    isAccented: timing.pulse && slotIndex % getSlotsPerBar(timing) === 0,
  };
}

/** Returns the index of the slot that the video shows at `timeMs`. */
export function getSlotIndexAtTime(timing: Timing, timeMs: number, fps: number): number {
  const frameIndex = Math.floor((timeMs * fps) / 1000);
  let slotIndex = Math.floor((frameIndex * 1000) / fps / getPhotoDurationMs(timing));
  while (getSlotStartFrame(timing, slotIndex + 1, fps) <= frameIndex) slotIndex++;
  return slotIndex;
}

/** Returns the time of the middle of the first frame of slot `slotIndex`. */
export function getSlotTimeMs(timing: Timing, slotIndex: number, fps: number): number {
  return ((getSlotStartFrame(timing, slotIndex, fps) + 0.5) * 1000) / fps;
}

/** Returns false when a slot is shorter than a frame, which would drop photos. */
export function canShowEveryPhoto(timing: Timing, fps: number): boolean {
  return getPhotoDurationMs(timing) * fps >= 1000;
}

export function buildTimeline(timing: Timing, photoCount: number, fps: number): Slot[] {
  if (!canShowEveryPhoto(timing, fps)) {
    throw new RangeError(`fps ${fps} drops slots of ${getPhotoDurationMs(timing)} ms`);
  }
  return Array.from({ length: photoCount * timing.repeatCount }, (_, slotIndex) => {
    const startFrame = getSlotStartFrame(timing, slotIndex, fps);
    const frameCount = getSlotStartFrame(timing, slotIndex + 1, fps) - startFrame;
    return { ...getStill(timing, photoCount, slotIndex), startFrame, frameCount };
  });
}

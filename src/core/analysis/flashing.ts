import type { Timing } from '../project/schema';
import { buildScene } from '../scene/build-scene';
import type { Composition } from '../scene/composition';
import { createTimeSlicer } from '../scheduling';
import { getPhotoDurationMs } from '../timeline/timing';
import type { StatisticsMap } from './photo-statistics';
import { SAMPLE_COUNT, sampleSceneLuminance } from './scene-luminance';

// WCAG's general flash threshold. A flash is a pair of opposing transitions.
const MIN_LUMINANCE_CHANGE = 0.1;
const MAX_DARKER_LUMINANCE = 0.8;
const MAX_TRANSITIONS_PER_SECOND = 6;
/** WCAG's 0.006 steradians are 6% of a video that fills a phone at 30 cm. */
const MAX_FLASHING_AREA = 0.06;
const MIN_SAFE_DURATION_MS = 1000 / MAX_TRANSITIONS_PER_SECOND;

/** Returns false when the cuts are too slow to flash more than three times a second. */
export function canFlash(timing: Timing): boolean {
  return getPhotoDurationMs(timing) < MIN_SAFE_DURATION_MS;
}

/** Returns the smallest change of `timing` that cannot flash. The tempo is kept. */
export function getFlashSafeTiming(timing: Timing): Partial<Timing> {
  if (timing.timingMode === 'ms') return { msPerPhoto: Math.ceil(MIN_SAFE_DURATION_MS) };
  return { beatDivision: canFlash({ ...timing, beatDivision: 'half' }) ? 'full' : 'half' };
}

/** Returns a function that takes a point's next luminance and tells whether the point is flashing. */
function createFlashTracker(): (luminance: number, timeMs: number) => boolean {
  const transitionTimesMs: number[] = [];
  let extreme: number | undefined;
  let direction = 0;
  return (luminance, timeMs) => {
    extreme ??= luminance;
    const change = luminance - extreme;
    if (change * direction > 0) {
      extreme = luminance;
    } else if (
      Math.abs(change) >= MIN_LUMINANCE_CHANGE &&
      Math.min(luminance, extreme) < MAX_DARKER_LUMINANCE
    ) {
      extreme = luminance;
      direction = Math.sign(change);
      transitionTimesMs.push(timeMs);
    }
    while (timeMs - (transitionTimesMs[0] ?? timeMs) >= 1000) transitionTimesMs.shift();
    return transitionTimesMs.length > MAX_TRANSITIONS_PER_SECOND;
  };
}

/** Estimates whether the looping video exceeds the threshold. Returns false once `signal` aborts. */
export async function detectFlashing(
  composition: Composition,
  timing: Timing,
  statistics: StatisticsMap,
  signal?: AbortSignal,
): Promise<boolean> {
  if (!canFlash(timing)) return false;
  const { placements } = composition;
  const lumaGrids = new Map(
    placements.map(({ photo }) => [photo.assetId, statistics.get(photo.id)?.lumaGrid]),
  );
  const trackers = Array.from({ length: SAMPLE_COUNT }, createFlashTracker);
  const durationMs = getPhotoDurationMs(timing);
  const yieldIfDue = createTimeSlicer();
  // One cycle, and two seconds more for the flashes that span the loop point.
  const slotCount = placements.length + Math.ceil(2000 / durationMs);
  for (let slotIndex = 0; slotIndex < slotCount && !signal?.aborted; slotIndex++) {
    const scene = buildScene(composition, {
      photoIndex: slotIndex % placements.length,
      isAccented: false,
    });
    const luminances = sampleSceneLuminance(scene, lumaGrids);
    const flashingCount = trackers.filter((trackSample, index) =>
      trackSample(luminances[index]!, slotIndex * durationMs),
    ).length;
    if (flashingCount > MAX_FLASHING_AREA * SAMPLE_COUNT) return true;
    await yieldIfDue();
  }
  return false;
}

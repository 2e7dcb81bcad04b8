import fc from 'fast-check';

import { buildProject, timingArbitrary } from '../../../dev/testing/project-builders';
import { getBarCount, roundRepeatCountToBar } from './bars';
import { appendTap, estimateTapTempo } from './tap-tempo';
import { buildTimeline, canShowEveryPhoto, getSlotIndexAtTime } from './timeline';
import { getDurationMs, getMaxRepeatCount, getPhotoDurationMs, MAX_DURATION_MS } from './timing';

const fpsArbitrary = fc.constantFrom(24, 30, 60);

test('every cut of a 10-minute video is within half a frame of its exact time', () => {
  fc.assert(
    fc.property(timingArbitrary, fpsArbitrary, (timing, fps) => {
      fc.pre(canShowEveryPhoto(timing, fps));
      const framesPerSlot = (getPhotoDurationMs(timing) * fps) / 1000;
      const photoCount = Math.ceil(MAX_DURATION_MS / getDurationMs(timing, 1));
      const slots = buildTimeline(timing, photoCount, fps);
      const wrongSlots = slots.filter(
        ({ startFrame, frameCount, photoIndex }, index) =>
          Math.abs(startFrame - index * framesPerSlot) > 0.500001 ||
          Math.abs(startFrame + frameCount - (index + 1) * framesPerSlot) > 0.500001 ||
          frameCount < 1 ||
          photoIndex !== index % photoCount,
      );
      expect(slots).toHaveLength(photoCount * timing.repeatCount);
      expect(wrongSlots).toEqual([]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('the preview selects the exported slot at every frame', () => {
  fc.assert(
    fc.property(timingArbitrary, fpsArbitrary, (timing, fps) => {
      fc.pre(canShowEveryPhoto(timing, fps));
      const slots = buildTimeline(timing, 5, fps);
      const getIndex = (frame) => getSlotIndexAtTime(timing, (frame * 1000) / fps, fps);
      expect(
        slots.map(({ startFrame, frameCount }) => [
          getIndex(startFrame + 0.01),
          getIndex(startFrame + frameCount - 0.01),
        ]),
      ).toEqual(slots.map((_, index) => [index, index]));
    }),
    { seed: 2 },
  );
});

test('a frame rate that would drop a photo is refused', () => {
  const timing = buildProject(3, { timingMode: 'ms', msPerPhoto: 41 });
  expect(() => buildTimeline(timing, 3, 24)).toThrow('fps 24 drops slots of 41 ms');
  expect(canShowEveryPhoto({ ...timing, msPerPhoto: 42 }, 24)).toBe(true);
});

test.each([
  [{ beatDivision: 'full' }, [0, 4, 8, 12, 16, 20]],
  [{ beatDivision: 'half' }, [0, 8, 16]],
  [{ beatDivision: 'quarter' }, [0, 16]],
  [{ timingMode: 'ms', beatDivision: 'quarter' }, [0, 4, 8, 12, 16, 20]],
  [{ pulse: false }, []],
])('Pulse with %j accents slots %j across repeats', (settings, expectedIndices) => {
  const slots = buildTimeline(buildProject(7, { pulse: true, repeatCount: 3, ...settings }), 7, 30);
  expect(slots.flatMap(({ isAccented }, index) => (isAccented ? [index] : []))).toEqual(
    expectedIndices,
  );
});

test('the default repeat count comes nearest to 10 s, and the maximum stays within 10 minutes', () => {
  expect([1, 8, 10, 200].map((count) => buildProject(count).repeatCount)).toEqual([20, 5, 4, 1]);
  expect([10, 200, 2400, 3000].map((count) => getMaxRepeatCount(buildProject(0), count))).toEqual([
    20, 12, 1, 1,
  ]);
});

test('roundRepeatCountToBar returns the nearest count that ends on a bar', () => {
  const project = buildProject(10, { repeatCount: 5 });
  expect(getBarCount(project, 10)).toBe(6.25);
  expect(
    [4, 5, 6].map((repeatCount) => roundRepeatCountToBar({ ...project, repeatCount }, 10)),
  ).toEqual([4, 4, 8]);
  expect(roundRepeatCountToBar(project, 1001)).toBeNull();
});

test('tap tempo averages jitter and restarts after a pause', () => {
  const taps = [1000, 1510, 1985, 2520, 2990, 3505].reduce(appendTap, []);
  expect(estimateTapTempo(taps)).toBe(120);
  expect(estimateTapTempo(appendTap(taps, 9000))).toBeNull();
});

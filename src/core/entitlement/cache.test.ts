import fc from 'fast-check';

import {
  CLOCK_TOLERANCE_MS,
  createCachedEntitlement,
  getValidUntilMs,
  recordObservedTime,
} from './cache';

const DAY_MS = 86_400_000;
const CHECK_TIME_MS = Date.UTC(2026, 0, 1);

function createProCache(expiryDayCount: number | null) {
  const expiresAt =
    expiryDayCount === null
      ? null
      : new Date(CHECK_TIME_MS + expiryDayCount * DAY_MS).toISOString();
  return createCachedEntitlement({ tier: 'pro', expiresAt }, CHECK_TIME_MS);
}

test.each([
  { expiryDayCount: null, validDayCount: 7 },
  { expiryDayCount: 30, validDayCount: 7 },
  { expiryDayCount: 2, validDayCount: 2 },
])(
  'a cache that expires after $expiryDayCount days ends exactly $validDayCount days after its check',
  ({ expiryDayCount, validDayCount }) => {
    const cache = createProCache(expiryDayCount);
    const endTimeMs = CHECK_TIME_MS + validDayCount * DAY_MS;
    expect(getValidUntilMs(cache, endTimeMs - 1)).toBe(endTimeMs);
    expect(getValidUntilMs(cache, endTimeMs)).toBeNull();
  },
);

test('a clock correction within the tolerance keeps the tier, and a larger one suspends it', () => {
  const cache = createProCache(null);
  expect(getValidUntilMs(cache, CHECK_TIME_MS - CLOCK_TOLERANCE_MS)).not.toBeNull();
  expect(getValidUntilMs(cache, CHECK_TIME_MS - CLOCK_TOLERANCE_MS - 1)).toBeNull();
});

test('no sequence of clock changes revives a cache that has ended', () => {
  const endTimeMs = CHECK_TIME_MS + 7 * DAY_MS;
  const offsets = fc.array(fc.integer({ min: -20 * DAY_MS, max: DAY_MS }), { minLength: 1 });
  fc.assert(
    fc.property(offsets, (offsetsMs) => {
      let cache = recordObservedTime(createProCache(30), endTimeMs);
      for (const offsetMs of offsetsMs) {
        cache = recordObservedTime(cache, endTimeMs + offsetMs);
        expect(getValidUntilMs(cache, endTimeMs + offsetMs)).toBeNull();
      }
    }),
    { seed: 6, examples: [[[-1]]] },
  );
});

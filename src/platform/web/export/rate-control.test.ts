import fc from 'fast-check';

import { MAX_BITRATE_RATIO } from '@/core/export/types';

import { createRateController } from './rate-control';

const BYTE_BUDGET = 1000;

/** Models an encoder whose key frame has a minimum size, which a low-pass filter reduces. */
function encodeScenes(minByteCounts: number[]) {
  const controller = createRateController(4 * BYTE_BUDGET, minByteCounts.length * BYTE_BUDGET);
  const totals = { byteCount: 0, filterCount: 0 };
  function encodeScene(minByteCount: number): void {
    const byteCount = Math.max(minByteCount, controller.getBitrate());
    const result = controller.evaluateSegment(byteCount, BYTE_BUDGET);
    if (result === 'accepted') return void (totals.byteCount += byteCount);
    if (result === 'bitrateLowered') return encodeScene(minByteCount);
    totals.filterCount += 1;
    encodeScene(0.7 * minByteCount);
  }
  minByteCounts.forEach(encodeScene);
  return totals;
}

test('the file stays within the ceiling although the smallest key frames exceed it', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(8 * BYTE_BUDGET), { minLength: 1 }), (minByteCounts) => {
      const ceiling = MAX_BITRATE_RATIO * minByteCounts.length * BYTE_BUDGET;
      expect(encodeScenes(minByteCounts).byteCount).toBeLessThan(ceiling);
    }),
    { seed: 7 },
  );
});

test('a detailed first still is not filtered when the file has room for it', () => {
  expect(encodeScenes([2500, ...new Array(9).fill(300)]).filterCount).toBe(0);
});

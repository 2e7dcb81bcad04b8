import fc from 'fast-check';

import { createMemoryPhotoLibrary } from '../testing/memory-photo-library';
import { addSampleAlbums } from './add-sample-albums';
import type { SampleAsset } from './sample-assets';

test('any page lists the user’s photos and then the samples, with no gap or repeat', async () => {
  const createIds = (prefix: string, length: number) =>
    Array.from({ length }, (_, index) => `${prefix}-${index}`);
  await fc.assert(
    fc.asyncProperty(
      fc.nat(12),
      fc.nat(12),
      fc.nat(26),
      fc.integer({ min: 1, max: 9 }),
      async (ownCount, sampleCount, offset, limit) => {
        const sampleIds = createIds('sample', sampleCount);
        const catalog = new Map(
          sampleIds.map((id) => [id, { id, captureTimeMs: null } as SampleAsset]),
        );
        const library = addSampleAlbums(
          createMemoryPhotoLibrary(ownCount),
          async () => catalog,
          async () => '',
        );
        const page = await library.listAssets({
          albumId: null,
          order: 'oldestFirst',
          offset,
          limit,
        });
        const allIds = [...createIds('asset', ownCount), ...sampleIds];
        expect(page.map(({ id }) => id)).toEqual(allIds.slice(offset, offset + limit));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

import type { Album, AssetQuery, LibraryAsset, PhotoLibrary } from '@/services/photo-library';

import type { SampleAsset } from './sample-assets';

const ALBUM_ID_PREFIX = 'sample:';

const getAlbumId = (sample: SampleAsset): string => ALBUM_ID_PREFIX + sample.albumTitle;

function selectSamples(samples: SampleAsset[], query: AssetQuery): LibraryAsset[] {
  const { albumId, timeRange, order } = query;
  const isInRange = (timeMs: number | null): boolean =>
    !timeRange || (timeMs !== null && timeMs >= timeRange.startMs && timeMs <= timeRange.endMs);
  const assets = samples
    .filter((sample) => albumId === null || albumId === getAlbumId(sample))
    .filter((sample) => isInRange(sample.captureTimeMs))
    .map(({ id, captureTimeMs }) => ({ id, captureTimeMs }));
  return order === 'newestFirst' ? assets.reverse() : assets;
}

/** Lists the samples as albums of `library`, and after the user's own photos in the whole library. */
export function addSampleAlbums(
  library: PhotoLibrary,
  loadCatalog: () => Promise<ReadonlyMap<string, SampleAsset>>,
  getThumbnailUri: (sample: SampleAsset) => Promise<string>,
): PhotoLibrary {
  const { importer } = library;
  async function omitSamples(assetIds: readonly string[]): Promise<string[]> {
    const catalog = await loadCatalog();
    return assetIds.filter((assetId) => !catalog.has(assetId));
  }

  return {
    ...library,
    importer: importer && {
      ...importer,
      removeAssets: async (assetIds) => importer.removeAssets(await omitSamples(assetIds)),
    },
    async listAlbums() {
      const albums = new Map<string, Album>();
      for (const sample of (await loadCatalog()).values()) {
        const id = getAlbumId(sample);
        const assetCount = (albums.get(id)?.assetCount ?? 0) + 1;
        albums.set(id, { id, title: sample.albumTitle, assetCount, order: 'oldestFirst' });
      }
      return [...albums.values(), ...(await library.listAlbums())];
    },
    async listAssets(query) {
      const { albumId, offset, limit } = query;
      const isSampleAlbum = albumId?.startsWith(ALBUM_ID_PREFIX);
      const page = isSampleAlbum ? [] : await library.listAssets(query);
      if (page.length === limit) return page;
      const samples = selectSamples([...(await loadCatalog()).values()], query);
      if (isSampleAlbum) return samples.slice(offset, offset + limit);
      if (page.length > 0 || offset === 0) return [...page, ...samples].slice(0, limit);
      // The user's photos end before `offset`. Reading back to their end locates the page.
      const lookbackCount = Math.min(offset, samples.length + 1);
      const tail = await library.listAssets({
        ...query,
        offset: offset - lookbackCount,
        limit: lookbackCount,
      });
      return [...tail, ...samples].slice(lookbackCount, lookbackCount + limit);
    },
    async getThumbnailUri(assetId, signal) {
      const sample = (await loadCatalog()).get(assetId);
      return sample ? getThumbnailUri(sample) : library.getThumbnailUri(assetId, signal);
    },
    getMetadata: async (assetId) =>
      (await loadCatalog()).get(assetId)?.metadata ?? library.getMetadata(assetId),
    async getAvailability(assetIds) {
      const ownIds = await omitSamples(assetIds);
      const values = await library.getAvailability(ownIds);
      const valuesById = new Map(ownIds.map((assetId, index) => [assetId, values[index]]));
      return assetIds.map((assetId) => valuesById.get(assetId) ?? 'available');
    },
  };
}

import type { CacheStore } from '@/core/cache-store';
import { throwIfAborted } from '@/core/errors';
import type { PhotoLibrary } from '@/services/photo-library';
import { encodeJpegDataUrl } from '@/utils/data-url';

import { getPhotoDatabase, listAlbums, listAssets, readPhotoRecord } from './photo-database';
import { createPhotoImporter } from './photo-importer';
import { createPhotoWorkerPool } from './photo-worker-pool';
import { getThumbnailKey } from './thumbnail-key';

const CHANNEL_NAME = 'beatlock-photos';

/** The photos that the user added, kept in IndexedDB. A browser needs no permission for them. */
export function createPhotoLibrary(cacheStore: CacheStore): PhotoLibrary {
  const pool = createPhotoWorkerPool();
  // A message reaches every other channel object of this name, in this tab and in others.
  const publisher = new BroadcastChannel(CHANNEL_NAME);

  return {
    importer: createPhotoImporter(pool, cacheStore, () => publisher.postMessage('change')),
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    manageLimitedAccess: async () => undefined,
    listAlbums,
    listAssets,
    async getThumbnailUri(assetId, signal) {
      const bytes =
        (await cacheStore.read(getThumbnailKey(assetId))) ??
        (await pool.runTask(async (api) => {
          throwIfAborted(signal);
          return api.createThumbnail(assetId);
        }));
      return encodeJpegDataUrl(bytes);
    },
    getMetadata: async (assetId) => (await readPhotoRecord('assets', assetId)).metadata,
    async getAvailability(assetIds) {
      // One request: thousands of single reads would delay the preview's first image.
      const storedIds = new Set(await (await getPhotoDatabase()).getAllKeys('assets'));
      return assetIds.map((assetId) => (storedIds.has(assetId) ? 'available' : 'missing'));
    },
    downloadAsset: async () => undefined,
    subscribeToChanges(listener) {
      const subscriber = new BroadcastChannel(CHANNEL_NAME);
      subscriber.onmessage = () => listener();
      return () => subscriber.close();
    },
  };
}

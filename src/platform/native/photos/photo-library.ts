import { Asset, presentPermissionsPicker } from 'expo-media-library';
import pLimit from 'p-limit';

import { AppError } from '@/core/errors';
import type { AssetAvailability, PhotoLibrary, PhotoPermission } from '@/services/photo-library';

import { getAssetAvailability } from './asset-availability';
import { getAssetMetadata } from './asset-metadata';
import { getAssetRevision } from './asset-revision';
import { createChangeObserver } from './change-observer';
import { listAlbums, listAssets } from './library-queries';
import { getPhotoPermission, requestPhotoPermission } from './photo-permission';

const AVAILABILITY_CONCURRENCY = 8;

/** The camera roll. An asset id is a `ph:` URI on iOS and a `content:` URI on Android. */
export function createPhotoLibrary(): PhotoLibrary {
  const observer = createChangeObserver();
  const runLimited = pLimit(AVAILABILITY_CONCURRENCY);
  // A stale entry is harmless: the decoder downloads a photo that iOS has offloaded since.
  const localAssetIds = new Set<string>();

  async function checkAsset(
    assetId: string,
    permission: PhotoPermission,
  ): Promise<AssetAvailability> {
    const availability = await getAssetAvailability(
      assetId,
      permission,
      localAssetIds.has(assetId),
    );
    if (availability === 'available') localAssetIds.add(assetId);
    return availability;
  }

  return {
    importer: null,
    listAlbums,
    listAssets,
    getMetadata: getAssetMetadata,
    getRevision: getAssetRevision,
    subscribeToChanges: observer.subscribe,
    getPermission: async () => observer.updatePermission(await getPhotoPermission()),
    requestPermission: async () => observer.updatePermission(await requestPhotoPermission()),
    // expo-image loads both kinds of id at the size of its view.
    getThumbnailUri: async (assetId) => assetId,

    async manageLimitedAccess() {
      await presentPermissionsPicker(['photo']);
      // iOS resolves at once and sends a change event later. Android resolves after the selection.
      observer.updatePermission(await getPhotoPermission());
      observer.scheduleNotification();
    },

    async getAvailability(assetIds) {
      const permission = await getPhotoPermission();
      return Promise.all(assetIds.map((assetId) => runLimited(checkAsset, assetId, permission)));
    },

    async downloadAsset(assetId) {
      try {
        await new Asset(assetId).getUri();
      } catch (cause) {
        throw new AppError('photoUnavailable', `cannot download asset ${assetId}`, { cause });
      }
      localAssetIds.add(assetId);
    },
  };
}

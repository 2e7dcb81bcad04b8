import { Asset } from 'expo-media-library';

import type { AssetRevision } from '@/core/photo/revision';

import { canReadPhotos, getPhotoPermission } from './photo-permission';

/** Reads the library's index only, so it downloads nothing from iCloud. */
export async function getAssetRevision(assetId: string): Promise<AssetRevision | null> {
  try {
    if (!canReadPhotos(await getPhotoPermission())) return null;
    const asset = new Asset(assetId);
    const [shape, timeMs] = await Promise.all([asset.getShape(), asset.getModificationTime()]);
    return shape && { width: shape.width, height: shape.height, modificationTimeMs: timeMs ?? 0 };
  } catch {
    // `getAvailability` reports a deleted or inaccessible photo.
    return null;
  }
}

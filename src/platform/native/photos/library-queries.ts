import { Album as NativeAlbum, AssetField, MediaType, Query } from 'expo-media-library';
import { getAlbumsAsync } from 'expo-media-library/legacy';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import { clampNumber } from '@/core/math';
import type { Album, AssetQuery, LibraryAsset } from '@/services/photo-library';

import { canReadPhotos, getPhotoPermission } from './photo-permission';

const ALBUM_QUERY_CONCURRENCY = 4;
const MAX_TIME_MS = Date.UTC(3000, 0);

/** The native parameter is a 64-bit integer, which holds neither a fraction nor Infinity. */
function toQueryTime(timeMs: number): number {
  return Math.round(clampNumber(timeMs, -MAX_TIME_MS, MAX_TIME_MS));
}

async function queryAssets(options: AssetQuery): Promise<LibraryAsset[]> {
  const { albumId, timeRange } = options;
  const ascending = options.order === 'oldestFirst';
  // Each method modifies the query in place.
  const query = new Query();
  query.eq(AssetField.MEDIA_TYPE, MediaType.IMAGE);
  if (albumId !== null) query.album(new NativeAlbum(albumId));
  if (timeRange) {
    query.gte(AssetField.CREATION_TIME, toQueryTime(timeRange.startMs));
    query.lte(AssetField.CREATION_TIME, toQueryTime(timeRange.endMs));
  }
  query.orderBy({ key: AssetField.CREATION_TIME, ascending });
  // Keeps pages stable among photos without a capture time.
  query.orderBy({ key: AssetField.MODIFICATION_TIME, ascending });
  query.offset(options.offset);
  query.limit(options.limit);
  const assets = await query.exeForMetadata();
  return assets.map(({ id, creationTime }) => ({ id, captureTimeMs: creationTime ?? null }));
}

export async function listAssets(options: AssetQuery): Promise<LibraryAsset[]> {
  return canReadPhotos(await getPhotoPermission()) ? queryAssets(options) : [];
}

export async function listAlbums(): Promise<Album[]> {
  const permission = await getPhotoPermission();
  // iOS exposes no albums under limited access.
  if (!canReadPhotos(permission) || (permission === 'limited' && Platform.OS === 'ios')) return [];
  // Only the legacy call lists smart albums, such as Favorites and Selfies.
  const albums = (await getAlbumsAsync({ includeSmartAlbums: true }))
    .filter(({ title, assetCount }) => title && assetCount > 0)
    .map(({ id, title, assetCount }) => ({ id, title, assetCount }));
  // assetCount includes videos, so it does not show that an album has a photo.
  const runLimited = pLimit(ALBUM_QUERY_CONCURRENCY);
  const firstPages = await Promise.all(
    albums.map(({ id }) =>
      runLimited(() => queryAssets({ albumId: id, offset: 0, limit: 1, order: 'newestFirst' })),
    ),
  );
  return albums.filter((_, index) => firstPages[index]?.length === 1);
}

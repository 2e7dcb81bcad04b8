import type { DBSchema } from 'idb';

import { AppError } from '@/core/errors';
import { getCaptureTimeMs } from '@/core/photo/metadata';
import type { Album, AssetMetadata, AssetQuery, LibraryAsset } from '@/services/photo-library';

import { createDatabaseGetter, createPrefixRange } from '../indexed-db';

/** The album that holds every photo. A directory's name is never empty. */
const LIBRARY_ALBUM_ID = '';

/** A photo without a capture time has a `timeMs` of -Infinity and is ordered by its file name. */
type SortKey = [albumId: string, timeMs: number, paddedFileName: string];

interface PhotoSchema extends DBSchema {
  files: { key: string; value: Blob };
  assets: {
    key: string;
    /** `sortKeys` has one element for each album that lists the photo. */
    value: { metadata: AssetMetadata; byteCount: number; sortKeys: SortKey[] };
    indexes: { bySortKey: SortKey };
  };
  /** Running totals, because counting an index takes time in proportion to its size. */
  albums: { key: string; value: { id: string; assetCount: number; byteCount: number } };
}

export interface StoredPhoto {
  readonly blob: Blob;
  readonly metadata: AssetMetadata;
}

export const getPhotoDatabase = createDatabaseGetter<PhotoSchema>('beatlock-photos', (database) => {
  database.createObjectStore('files');
  database.createObjectStore('albums', { keyPath: 'id' });
  database.createObjectStore('assets').createIndex('bySortKey', 'sortKeys', { multiEntry: true });
});

/** Rejects with `photoMissing` when `storeName` has no record for `assetId`. */
export async function readPhotoRecord<StoreName extends 'files' | 'assets'>(
  storeName: StoreName,
  assetId: string,
): Promise<PhotoSchema[StoreName]['value']> {
  const record = await (await getPhotoDatabase()).get(storeName, assetId);
  if (!record) throw new AppError('photoMissing', `${storeName} has no assetId ${assetId}`);
  return record;
}

/** Stores a photo in one transaction. For a stored `assetId`, it only adds the album. */
export async function savePhoto(
  assetId: string,
  { blob, metadata }: StoredPhoto,
  { fileName, albumId }: { fileName: string; albumId: string | null },
): Promise<void> {
  const database = await getPhotoDatabase();
  const transaction = database.transaction(['files', 'assets', 'albums'], 'readwrite');
  const [assets, albums] = [transaction.objectStore('assets'), transaction.objectStore('albums')];
  const timeMs = getCaptureTimeMs(metadata.takenAt) ?? -Infinity;
  const paddedFileName = fileName.replace(/\d+/g, (digits) => digits.padStart(16, '0'));

  async function writeRecords(): Promise<void> {
    const existing = await assets.get(assetId);
    const record = existing ?? { metadata, byteCount: blob.size, sortKeys: [] as SortKey[] };
    for (const id of [LIBRARY_ALBUM_ID, albumId]) {
      if (id === null || record.sortKeys.some((key) => key[0] === id)) continue;
      record.sortKeys.push([id, timeMs, paddedFileName]);
      const { assetCount = 0, byteCount = 0 } = (await albums.get(id)) ?? {};
      await albums.put({ id, assetCount: assetCount + 1, byteCount: byteCount + record.byteCount });
    }
    await assets.put(record, assetId);
    if (!existing) await transaction.objectStore('files').put(blob, assetId);
  }
  await Promise.all([transaction.done, writeRecords()]);
}

export async function deletePhotos(assetIds: readonly string[]): Promise<void> {
  const database = await getPhotoDatabase();
  const transaction = database.transaction(['files', 'assets', 'albums'], 'readwrite');
  const [assets, albums] = [transaction.objectStore('assets'), transaction.objectStore('albums')];

  async function deleteRecords(): Promise<void> {
    const records = await Promise.all([...new Set(assetIds)].map((id) => assets.get(id)));
    for (const album of await albums.getAll()) {
      for (const record of records) {
        if (!record?.sortKeys.some((key) => key[0] === album.id)) continue;
        album.assetCount -= 1;
        album.byteCount -= record.byteCount;
      }
      await (album.assetCount > 0 ? albums.put(album) : albums.delete(album.id));
    }
    const files = transaction.objectStore('files');
    await Promise.all(assetIds.flatMap((id) => [assets.delete(id), files.delete(id)]));
  }
  await Promise.all([transaction.done, deleteRecords()]);
}

export async function listAssets(query: AssetQuery): Promise<LibraryAsset[]> {
  const albumId = query.albumId ?? LIBRARY_ALBUM_ID;
  const { startMs = -Infinity, endMs = Infinity } = query.timeRange ?? {};
  if (startMs > endMs) return [];
  const index = (await getPhotoDatabase()).transaction('assets').store.index('bySortKey');
  let cursor = await index.openKeyCursor(
    IDBKeyRange.bound([albumId, startMs], [albumId, endMs, []]),
    query.order === 'newestFirst' ? 'prev' : 'next',
  );
  if (cursor && query.offset > 0) cursor = await cursor.advance(query.offset);
  const assets: LibraryAsset[] = [];
  for (; cursor && assets.length < query.limit; cursor = await cursor.continue()) {
    const timeMs = cursor.key[1];
    assets.push({ id: cursor.primaryKey, captureTimeMs: Number.isFinite(timeMs) ? timeMs : null });
  }
  return assets;
}

export async function listAssetIds(): Promise<string[]> {
  const range = createPrefixRange(LIBRARY_ALBUM_ID);
  return (
    await (await getPhotoDatabase()).getAllKeysFromIndex('assets', 'bySortKey', range)
  ).reverse();
}

export async function listAlbums(): Promise<Album[]> {
  const albums = await (await getPhotoDatabase()).getAll('albums');
  return albums
    .filter(({ id }) => id !== LIBRARY_ALBUM_ID)
    .map(({ id, assetCount }) => ({ id, title: id, assetCount, order: 'oldestFirst' }));
}

export async function getLibraryByteCount(): Promise<number> {
  return (await (await getPhotoDatabase()).get('albums', LIBRARY_ALBUM_ID))?.byteCount ?? 0;
}

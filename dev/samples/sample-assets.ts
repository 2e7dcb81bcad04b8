import { Asset } from 'expo-asset';

import { getCaptureTimeMs } from '@/core/photo/metadata';
import type { LibraryAsset } from '@/services/photo-library';

import { DIRECTORY_INDEX_PATH, DIRECTORY_PATH, type DirectoryPhoto } from './directory-protocol';
import { SAMPLE_ALBUM_TITLES, SAMPLE_PHOTOS } from './sample-manifest';

export interface SampleAsset extends LibraryAsset, DirectoryPhoto {
  readonly uri: string;
  /** False for a photo of SAMPLE_PHOTOS_DIRECTORY, which can have any size and format. */
  readonly isBundled: boolean;
}

const photoModules = require.context('./photos', false, /\.jpg$/);

const getBundledUri = (id: string): string => Asset.fromModule(photoModules(`./${id}.jpg`)).uri;

function createSampleAsset(photo: DirectoryPhoto, uri: string, isBundled: boolean): SampleAsset {
  return { ...photo, uri, isBundled, captureTimeMs: getCaptureTimeMs(photo.metadata.takenAt) };
}

async function fetchDirectoryAssets(): Promise<SampleAsset[]> {
  // An exported build has no dev server.
  if (process.env.NODE_ENV === 'production') return [];
  // On a phone, the URL of a bundled asset has the dev server's origin. On web it is relative.
  const origin = /^https?:\/\/[^/]+/.exec(getBundledUri('person-01'))?.[0] ?? '';
  const photos: DirectoryPhoto[] = await (await fetch(origin + DIRECTORY_INDEX_PATH)).json();
  return photos.map((photo) => createSampleAsset(photo, origin + DIRECTORY_PATH + photo.id, false));
}

async function createCatalog(): Promise<ReadonlyMap<string, SampleAsset>> {
  const bundledAssets = SAMPLE_PHOTOS.map(({ id, albumId, width, height, takenAt, gps }) => {
    const [albumTitle, metadata] = [SAMPLE_ALBUM_TITLES[albumId], { width, height, takenAt, gps }];
    return createSampleAsset({ id, albumTitle, metadata }, getBundledUri(id), true);
  });
  const directoryAssets = await fetchDirectoryAssets().catch((error: unknown) => {
    console.warn('cannot list SAMPLE_PHOTOS_DIRECTORY', error);
    return [];
  });
  const getSortKey = (asset: SampleAsset): number => asset.captureTimeMs ?? Number.MIN_SAFE_INTEGER;
  const assets = [...bundledAssets, ...directoryAssets];
  assets.sort((first, second) => getSortKey(first) - getSortKey(second));
  return new Map(assets.map((asset) => [asset.id, asset]));
}

let catalog: ReturnType<typeof createCatalog> | undefined;

/** Returns every sample by asset id, oldest first. It downloads no photo. */
export function loadSampleCatalog(): ReturnType<typeof createCatalog> {
  return (catalog ??= createCatalog());
}

export async function findSample(assetId: string): Promise<SampleAsset | undefined> {
  return (await loadSampleCatalog()).get(assetId);
}

import type { AssetMetadata } from '@/services/photo-library';

/** The dev server serves each photo of SAMPLE_PHOTOS_DIRECTORY at this path plus its id. */
export const DIRECTORY_PATH = '/sample-photos/';
export const DIRECTORY_INDEX_PATH = `${DIRECTORY_PATH}index.json`;

export interface DirectoryPhoto {
  readonly id: string;
  readonly albumTitle: string;
  readonly metadata: AssetMetadata;
}

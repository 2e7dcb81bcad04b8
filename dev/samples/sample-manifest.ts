import type { Anchors } from '@/core/geometry/types';
import type { AssetMetadata } from '@/services/photo-library';

import manifest from './manifest.json';

export const SAMPLE_ALBUM_TITLES = {
  person: 'Sample person',
  pet: 'Sample pet',
  sign: 'Sample signs',
} as const;

export type SampleAlbumId = keyof typeof SAMPLE_ALBUM_TITLES;

export interface SamplePhoto extends AssetMetadata {
  /** The asset id. The file is `photos/<id>.jpg`. */
  readonly id: string;
  readonly albumId: SampleAlbumId;
  readonly kind: 'regular' | 'twoCandidates' | 'needsReview' | 'sideways' | 'noSubject';
  /** Where the generator put the subject. Null for `noSubject`. */
  readonly anchors: Anchors | null;
}

export const SAMPLE_PHOTOS = manifest.photos as unknown as readonly SamplePhoto[];

/** Returns an album's photos, oldest first. The first ten are `regular`. */
export function getSamplePhotos(albumId: SampleAlbumId): SamplePhoto[] {
  return SAMPLE_PHOTOS.filter((photo) => photo.albumId === albumId);
}

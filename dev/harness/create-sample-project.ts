import type { ProjectSettings } from '@/core/project/create-project';
import type { Services } from '@/services/services';
import type { Stores } from '@/stores/create-stores';

import {
  getSamplePhotos,
  SAMPLE_ALBUM_TITLES,
  type SampleAlbumId,
} from '../samples/sample-manifest';
import { createAlignedProject } from './create-aligned-project';

const SUBJECTS = {
  person: { subjectType: 'person' },
  pet: { subjectType: 'pet' },
  sign: { subjectType: 'text', subjectText: 'Cafe' },
} as const;

export interface SampleProjectOptions {
  readonly album?: SampleAlbumId;
  readonly photoCount?: number;
  /** Indices in the album. Defaults to the first `photoCount`. */
  readonly photoIndices?: readonly number[];
  /** `manual` takes the manifest's anchors and loads no model. `recognition` leaves photos pending. */
  readonly alignment?: 'manual' | 'recognition';
  readonly settings?: ProjectSettings;
}

/** Returns the id of a saved project with no undo step. */
export async function createSampleProject(
  context: { services: Services; stores: Stores },
  {
    album = 'person',
    photoCount = 5,
    photoIndices,
    alignment = 'manual',
    settings,
  }: SampleProjectOptions,
): Promise<string> {
  const albumPhotos = getSamplePhotos(album);
  const samples =
    photoIndices?.flatMap((index) => albumPhotos[index] ?? []) ?? albumPhotos.slice(0, photoCount);
  return createAlignedProject(
    context,
    samples.map(({ id, anchors }) => ({
      assetId: id,
      anchors: alignment === 'manual' ? anchors : null,
    })),
    { name: SAMPLE_ALBUM_TITLES[album], ...SUBJECTS[album], ...settings },
  );
}

import { saveManualAnchors } from '@/core/project/alignment-edits';
import type { ProjectSettings } from '@/core/project/create-project';
import type { Services } from '@/services/services';
import type { Stores } from '@/stores/create-stores';
import { readPhotoInputs } from '@/stores/photo-metadata';

import {
  getSamplePhotos,
  SAMPLE_ALBUM_TITLES,
  type SampleAlbumId,
} from '../samples/sample-manifest';

const METADATA_TIMEOUT_MS = 60_000;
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
  { services, stores }: { services: Services; stores: Stores },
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
  const assets = samples.map(({ id }) => ({ id, captureTimeMs: null }));
  const projectSettings = { name: SAMPLE_ALBUM_TITLES[album], ...SUBJECTS[album], ...settings };
  const projects = stores.projects.getState();
  const project = await projects.createProject(
    // Recognition does not start on a `custom` project.
    alignment === 'manual' ? { ...projectSettings, subjectType: 'custom' } : projectSettings,
    await readPhotoInputs(services, assets, METADATA_TIMEOUT_MS),
  );
  if (project === 'photoLimit') throw new RangeError(`the tier refuses ${samples.length} photos`);
  if (alignment === 'manual') {
    projects.applyBackgroundEdit(project.id, (created) =>
      created.photos.reduce(
        (edited, { id }, index) => {
          const anchors = samples[index]?.anchors;
          return anchors ? saveManualAnchors(edited, id, anchors) : edited;
        },
        { ...created, subjectType: projectSettings.subjectType },
      ),
    );
    await projects.flushSaves();
  }
  return project.id;
}

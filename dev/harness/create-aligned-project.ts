import type { Anchors } from '@/core/geometry/types';
import { resetToAutomatic, saveManualAnchors } from '@/core/project/alignment-edits';
import type { ProjectSettings } from '@/core/project/create-project';
import type { Services } from '@/services/services';
import type { Stores } from '@/stores/create-stores';
import { readPhotoInputs } from '@/stores/photo-metadata';

const METADATA_TIMEOUT_MS = 60_000;

export interface AlignedAsset {
  readonly assetId: string;
  /** A photo with anchors is `manual`, and the others go through recognition. */
  readonly anchors?: Anchors | null;
}

/** Returns the id of a saved project of library photos, with no undo step. */
export async function createAlignedProject(
  { services, stores }: { services: Services; stores: Stores },
  assets: readonly AlignedAsset[],
  { subjectType = 'person', ...settings }: ProjectSettings = {},
): Promise<string> {
  const { createProject, applyBackgroundEdit, flushSaves } = stores.projects.getState();
  const libraryAssets = assets.map(({ assetId }) => ({ id: assetId, captureTimeMs: null }));
  const inputs = await readPhotoInputs(services, libraryAssets, METADATA_TIMEOUT_MS);
  // `custom` has no recognizer, so no photo is decoded before it has its anchors.
  const project = await createProject({ ...settings, subjectType: 'custom' }, inputs);
  if (project === 'photoLimit')
    throw new RangeError(`${assets.length} photos exceed the tier's limit`);
  const photoIds = project.photos.map(({ id }) => id);
  applyBackgroundEdit(project.id, (current) =>
    photoIds.reduce(
      (edited, photoId, index) => {
        const anchors = assets[index]?.anchors;
        return anchors ? saveManualAnchors(edited, photoId, anchors) : edited;
      },
      resetToAutomatic({ ...current, subjectType }, photoIds),
    ),
  );
  await flushSaves();
  return project.id;
}

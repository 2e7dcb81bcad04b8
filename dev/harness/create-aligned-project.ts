import type { Anchors } from '@/core/geometry/types';
import { resetToAutomatic, saveManualAnchors } from '@/core/project/alignment-edits';
import type { ProjectSettings } from '@/core/project/create-project';
import type { Services } from '@/services/services';
import type { Stores } from '@/stores/create-stores';

import { waitForRecognition } from './wait-for-recognition';

export interface AlignedAsset {
  readonly assetId: string;
  /** A photo with anchors is `manual`, and the others go through recognition. */
  readonly anchors?: Anchors;
}

/** Creates and saves a project of library photos. Returns its id once no photo is pending. */
export async function createAlignedProject(
  { services, stores }: { services: Services; stores: Stores },
  assets: readonly AlignedAsset[],
  { subjectType = 'person', ...settings }: ProjectSettings = {},
): Promise<string> {
  const { createProject, applyBackgroundEdit, flushSaves } = stores.projects.getState();
  const inputs = await Promise.all(
    assets.map(async ({ assetId }) => ({
      ...(await services.photoLibrary.getMetadata(assetId)),
      assetId,
      placeName: null,
    })),
  );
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
  await waitForRecognition(stores, project.id);
  await flushSaves();
  return project.id;
}

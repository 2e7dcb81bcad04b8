import pLimit from 'p-limit';

import type { AssetRevision } from '@/core/photo/revision';
import { applyAssetRevisions } from '@/core/project/apply-asset-revisions';
import type { PhotoLibrary } from '@/services/photo-library';

import type { ProjectStore } from './project-store';

const READ_CONCURRENCY = 8;

/**
 * Applies the library's revisions to each loaded project, also after an undo restores older ones.
 * Returns the function that reads every revision again.
 */
export function trackAssetRevisions(
  getRevision: NonNullable<PhotoLibrary['getRevision']>,
  projectStore: ProjectStore,
): () => void {
  const revisions = new Map<string, AssetRevision | null>();
  const runExclusively = pLimit(1);
  const runLimited = pLimit(READ_CONCURRENCY);

  async function readRevision(assetId: string): Promise<void> {
    revisions.set(assetId, await getRevision(assetId));
  }

  async function updateProject(projectId: string): Promise<void> {
    const { projects, applyBackgroundEdit } = projectStore.getState();
    const photos = projects[projectId]?.photos ?? [];
    const unreadPhotos = photos.filter(({ assetId }) => !revisions.has(assetId));
    await Promise.all(unreadPhotos.map(({ assetId }) => runLimited(readRevision, assetId)));
    applyBackgroundEdit(projectId, (project) => applyAssetRevisions(project, revisions));
  }

  projectStore.subscribe(({ projects }, previous) => {
    for (const { id, photos } of Object.values(projects)) {
      if (photos !== previous.projects[id]?.photos) void runExclusively(updateProject, id);
    }
  });

  return () => {
    void runExclusively(() => revisions.clear());
    for (const projectId of Object.keys(projectStore.getState().projects)) {
      void runExclusively(updateProject, projectId);
    }
  };
}

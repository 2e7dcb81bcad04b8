import * as z from 'zod/mini';

import { resetToAutomatic } from '@/core/project/alignment-edits';
import type { RecognitionResult } from '@/core/recognition/types';
import { createStoredValue } from '@/db/stored-value';
import type { KeyValueStore } from '@/services/key-value-store';

import type { ProjectStore } from './project-store';

/** Photos that are `failed` only because they were in iCloud or behind withdrawn access. */
export interface UnavailablePhotos {
  recordResults(results: readonly RecognitionResult[]): Promise<void>;
  /** Makes those of a loaded project pending again. */
  requeuePhotos(projectId: string): Promise<void>;
}

export function trackUnavailablePhotos(
  keyValueStore: KeyValueStore,
  projectStore: ProjectStore,
): UnavailablePhotos {
  const storage = createStoredValue(keyValueStore, 'unavailable-photo-ids', z.array(z.string()));
  const loading = storage.read().then((photoIds) => new Set(photoIds));
  return {
    async recordResults(results) {
      const photoIds = await loading;
      const changes = results.filter(
        ({ photoId, isPhotoUnavailable = false }) => isPhotoUnavailable !== photoIds.has(photoId),
      );
      for (const { photoId } of changes) if (!photoIds.delete(photoId)) photoIds.add(photoId);
      if (changes.length > 0) await storage.write([...photoIds]);
    },
    async requeuePhotos(projectId) {
      const photoIds = await loading;
      if (photoIds.size === 0) return;
      projectStore.getState().applyBackgroundEdit(projectId, (project) => {
        const photos = project.photos.filter(
          ({ id, alignStatus }) => alignStatus === 'failed' && photoIds.has(id),
        );
        return resetToAutomatic(
          project,
          photos.map(({ id }) => id),
        );
      });
    },
  };
}

import { isAutomatic } from '../../project/alignment-edits';
import type { Project } from '../../project/schema';
import type { RecognitionResult } from '../types';
import { isConfirmed } from './reference-index';

/** Tracks the photos whose result is stale because the user's confirmations have changed. */
export interface RescoringTracker {
  /** Returns true when a confirmation was added, moved or withdrawn since the last call. */
  updateProject(project: Project): boolean;
  isStale(photoId: string): boolean;
  /** Ends the rescoring of the result's photo. Returns false for a result that must be dropped. */
  acceptResult(result: RecognitionResult): boolean;
}

/** Returns the serialised anchors by photo id. A confirmed word says nothing about other photos. */
function getConfirmations({ subjectType, photos }: Project): Map<string, string> {
  const confirmedPhotos = subjectType === 'text' ? [] : photos.filter(isConfirmed);
  return new Map(confirmedPhotos.map(({ id, anchors }) => [id, String(anchors)]));
}

export function createRescoringTracker(initialProject: Project): RescoringTracker {
  const stalePhotoIds = new Set<string>();
  /** Photos that became `auto` only because of a confirmation. */
  const promotedPhotoIds = new Set<string>();
  let confirmations = getConfirmations(initialProject);

  return {
    updateProject(project) {
      const previous = confirmations;
      confirmations = getConfirmations(project);
      const isAdded = [...confirmations].some(([id, anchors]) => previous.get(id) !== anchors);
      const isWithdrawn = project.photos.some(
        (photo) => previous.has(photo.id) && isAutomatic(photo),
      );
      for (const { id, alignStatus } of project.photos) {
        if (alignStatus !== 'needsReview' && alignStatus !== 'auto') stalePhotoIds.delete(id);
        else if (alignStatus === 'auto' ? isWithdrawn && promotedPhotoIds.has(id) : isAdded) {
          stalePhotoIds.add(id);
        }
      }
      return isAdded || isWithdrawn;
    },
    isStale: (photoId) => stalePhotoIds.has(photoId),
    acceptResult({ photoId, alignStatus }) {
      if (!stalePhotoIds.delete(photoId)) return true;
      if (alignStatus === 'auto') promotedPhotoIds.add(photoId);
      // A photo that is unavailable during rescoring keeps its anchors.
      return alignStatus !== 'failed';
    },
  };
}

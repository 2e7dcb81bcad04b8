import { getSubjectKey, isAutomatic } from '../../project/alignment-edits';
import type { Project } from '../../project/schema';
import type { RecognitionResult, SubjectRecognizer } from '../types';
import { isRecognizable } from './photo-detector';
import { recognizePhotos } from './recognize-photos';
import { createRescoringTracker } from './rescoring-tracker';

/** Each delivery renders the editor again, so results are collected for this long. */
const DELIVERY_INTERVAL_MS = 200;

export interface RecognitionQueueOptions {
  readonly recognizer: SubjectRecognizer;
  isPhotoHeld(photoId: string): boolean;
  onResults(subjectKey: string, results: readonly RecognitionResult[]): void;
  /** The queue stops after an error, and its photos stay pending until `resume`. */
  onError(error: unknown): void;
}

export interface RecognitionQueue {
  readonly subjectKey: string;
  /** Call it with the initial project and after every change that keeps the subject. */
  updateProject(project: Project): void;
  /** Delivers the results of photos that are no longer held. */
  deliverResults(): void;
  resume(): void;
  dispose(): void;
}

/** Recognises the pending photos of one project, for as long as its subject stays the same. */
export function createRecognitionQueue(
  initialProject: Project,
  { recognizer, isPhotoHeld, onResults, onError }: RecognitionQueueOptions,
): RecognitionQueue {
  const subjectKey = getSubjectKey(initialProject);
  const rescoring = createRescoringTracker(initialProject);
  const undeliveredResults = new Map<string, RecognitionResult>();
  let project = initialProject;
  let job: { controller: AbortController; remainingPhotoIds: Set<string> } | null = null;
  let deliveryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  /** Returns the photos that wait for a result. Any other photo's result has come too late. */
  function getWaitingPhotoIds(): Set<string> {
    const photos = project.photos.filter(
      (photo) =>
        photo.alignStatus === 'pending' || (isAutomatic(photo) && rescoring.isStale(photo.id)),
    );
    return new Set(photos.map(({ id }) => id));
  }

  function deliverResults(): void {
    clearTimeout(deliveryTimer);
    deliveryTimer = undefined;
    const results = [...undeliveredResults.values()].filter(({ photoId }) => !isPhotoHeld(photoId));
    for (const { photoId } of results) undeliveredResults.delete(photoId);
    onResults(subjectKey, results.filter(rescoring.acceptResult));
  }

  function stopJob(): void {
    job?.controller.abort();
    job = null;
  }

  async function runJob(photoIds: readonly string[]): Promise<void> {
    if (!isRecognizable(project)) return;
    job = { controller: new AbortController(), remainingPhotoIds: new Set(photoIds) };
    const {
      controller: { signal },
      remainingPhotoIds,
    } = job;
    try {
      await recognizePhotos(recognizer, project, new Set(photoIds), {
        signal,
        onResult(result) {
          if (!remainingPhotoIds.delete(result.photoId)) return;
          undeliveredResults.set(result.photoId, result);
          if (remainingPhotoIds.size === 0) deliverResults();
          else deliveryTimer ??= setTimeout(deliverResults, DELIVERY_INTERVAL_MS);
        },
      });
    } catch (error) {
      if (signal.aborted) return;
      isStopped = true;
      stopJob();
      deliverResults();
      onError(error);
    }
  }

  function updateProject(nextProject: Project): void {
    project = nextProject;
    const haveReferencesChanged = rescoring.updateProject(project);
    const waitingIds = getWaitingPhotoIds();
    for (const photoId of [...undeliveredResults.keys(), ...(job?.remainingPhotoIds ?? [])]) {
      if (waitingIds.has(photoId)) continue;
      undeliveredResults.delete(photoId);
      job?.remainingPhotoIds.delete(photoId);
    }
    const photoIds = [...waitingIds].filter((photoId) => !undeliveredResults.has(photoId));
    const hasNewPhotos = photoIds.some((photoId) => !job?.remainingPhotoIds.has(photoId));
    // Detections are cached, so a new job repeats little of the previous one.
    if (hasNewPhotos || haveReferencesChanged || photoIds.length === 0) stopJob();
    if (!job && !isStopped && photoIds.length > 0) void runJob(photoIds);
  }

  return {
    subjectKey,
    updateProject,
    deliverResults,
    resume() {
      isStopped = false;
      updateProject(project);
    },
    dispose() {
      stopJob();
      clearTimeout(deliveryTimer);
    },
  };
}

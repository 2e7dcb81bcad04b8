import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';

import { getSubjectKey } from '@/core/project/alignment-edits';
import type { Project } from '@/core/project/schema';
import { guardAgainstCrashes } from '@/core/recognition/queue/crash-guard';
import {
  createRecognitionQueue,
  type RecognitionQueue,
} from '@/core/recognition/queue/recognition-queue';
import type { SubjectRecognizer } from '@/core/recognition/types';
import { createStoredValue } from '@/db/stored-value';
import type { Services } from '@/services/services';

import { trackAssetRevisions } from './asset-revisions';
import type { ProjectState, ProjectStore } from './project-store';
import { trackUnavailablePhotos } from './unavailable-photos';

export interface RecognitionState {
  /** Projects whose recognition cannot run, usually for a missing model. Photos stay pending. */
  readonly stoppedProjectIds: readonly string[];
  /** The recognizer for long runs, which skips photos that crash the app. */
  readonly recognizer: SubjectRecognizer;
  retryRecognition(): void;
  handleForegroundChange(isForeground: boolean): void;
  /** Defers results for the photo until the returned function is called. */
  holdPhoto(projectId: string, photoId: string): () => void;
}

export type RecognitionStore = StoreApi<RecognitionState>;

interface RecognitionServices extends Pick<Services, 'keyValueStore' | 'subjectRecognizer'> {
  readonly photoLibrary: Pick<Services['photoLibrary'], 'getRevision'>;
}

const CRASH_COUNTS_KEY = 'recognition-crash-counts';

/** Recognises the pending photos of every loaded project in the background. */
export function createRecognitionStore(
  { keyValueStore, subjectRecognizer, photoLibrary: { getRevision } }: RecognitionServices,
  projectStore: ProjectStore,
): RecognitionStore {
  const crashCounts = createStoredValue(
    keyValueStore,
    CRASH_COUNTS_KEY,
    z.record(z.string(), z.int()),
  );
  const recognizer = guardAgainstCrashes(subjectRecognizer, crashCounts);
  const unavailablePhotos = trackUnavailablePhotos(keyValueStore, projectStore);
  const refreshRevisions = getRevision && trackAssetRevisions(getRevision, projectStore);
  const queues = new Map<string, RecognitionQueue>();
  const holds = new Set<{ projectId: string; photoId: string }>();

  const store = createStore<RecognitionState>((set) => ({
    stoppedProjectIds: [],
    recognizer,
    retryRecognition() {
      set({ stoppedProjectIds: [] });
      for (const queue of queues.values()) queue.resume();
    },
    handleForegroundChange(isForeground) {
      if (!isForeground) return recognizer.clearInProgressMarks();
      refreshRevisions?.();
      for (const projectId of queues.keys()) void unavailablePhotos.requeuePhotos(projectId);
    },
    holdPhoto(projectId, photoId) {
      const hold = { projectId, photoId };
      holds.add(hold);
      return () => {
        holds.delete(hold);
        queues.get(projectId)?.deliverResults();
      };
    },
  }));

  function addQueue(project: Project): RecognitionQueue {
    const queue = createRecognitionQueue(project, {
      recognizer,
      isPhotoHeld: (photoId) =>
        [...holds].some((hold) => hold.projectId === project.id && hold.photoId === photoId),
      onResults(subjectKey, results) {
        projectStore.getState().applyRecognitionResults(project.id, subjectKey, results);
        void unavailablePhotos.recordResults(results);
      },
      onError(error) {
        console.warn(`recognition stopped for project ${project.id}`, error);
        store.setState(({ stoppedProjectIds }) => ({
          stoppedProjectIds: [...stoppedProjectIds, project.id],
        }));
      },
    });
    queues.set(project.id, queue);
    void unavailablePhotos.requeuePhotos(project.id);
    return queue;
  }

  function syncQueues({ projects }: ProjectState, previousState?: ProjectState): void {
    if (projects === previousState?.projects) return;
    for (const [projectId, queue] of queues) {
      const project = projects[projectId];
      if (project && getSubjectKey(project) === queue.subjectKey) continue;
      queues.delete(projectId);
      queue.dispose();
      store.setState(({ stoppedProjectIds }) => ({
        stoppedProjectIds: stoppedProjectIds.filter((id) => id !== projectId),
      }));
    }
    for (const project of Object.values(projects)) {
      const queue = queues.get(project.id);
      if (queue && project.photos === previousState?.projects[project.id]?.photos) continue;
      (queue ?? addQueue(project)).updateProject(project);
    }
  }

  projectStore.subscribe(syncQueues);
  syncQueues(projectStore.getState());
  return store;
}

import { throwIfAborted } from '../../errors';
import { getMidpoint } from '../../geometry/point';
import type { SubjectRef } from '../../project/schema';
import { SUBJECT_MATCHERS } from '../subject-matchers';
import { findCandidateAt } from '../subject-ref';
import {
  CONFIDENCE_THRESHOLD,
  type Detection,
  type RecognitionResult,
  type SubjectMatch,
  type SubjectRecognizer,
} from '../types';
import { createPhotoDetector, type RecognizableProject } from './photo-detector';
import { processInOrder } from './process-in-order';
import { createReferenceIndex, getCaptureTimes } from './reference-index';

interface RecognitionOptions {
  readonly signal: AbortSignal;
  onResult(result: RecognitionResult): void;
}

interface Task {
  readonly photoId: string;
  readonly assetId: string;
  readonly timeMs: number;
}

/** False for a confidence of NaN, so a matching error never gives `auto`. */
function isConfident(match: SubjectMatch | null): boolean {
  return match !== null && match.confidence >= CONFIDENCE_THRESHOLD;
}

/** The user chose the subject in this photo, so only the quality of its anchors is in question. */
function matchChosenPhoto(
  detection: Detection,
  { anchors, embedding }: SubjectRef,
): SubjectMatch | null {
  const [x, y] = getMidpoint(...anchors);
  const candidate = embedding
    ? findCandidateAt(detection, [x, y])
    : { anchors, box: { x, y, width: 0, height: 0 }, confidence: 1 };
  return candidate && { candidate, confidence: candidate.confidence };
}

/**
 * Reports one result for each of `photoIds`. Photos are matched in capture order, outward from the
 * chosen one, and each accepted match becomes a reference for its neighbours: that follows a
 * subject whose looks change. Rejects as `createPhotoDetector` describes.
 */
export async function recognizePhotos(
  recognizer: SubjectRecognizer,
  project: RecognizableProject,
  photoIds: ReadonlySet<string>,
  { signal, onResult }: RecognitionOptions,
): Promise<void> {
  const { subjectType } = project;
  const subjectRef = project.subjectRef?.hasStaleAnchors ? null : project.subjectRef;
  const unavailableAssetIds = new Set<string>();
  const detectPhoto = createPhotoDetector(recognizer, project, signal, (assetId) =>
    unavailableAssetIds.add(assetId),
  );
  const referenceIndex = createReferenceIndex(project, detectPhoto, photoIds);
  const prefetchCount = 2 * recognizer.concurrency;

  async function findMatch(task: Task, detection: Detection): Promise<SubjectMatch | null> {
    if (task.assetId === subjectRef?.assetId) {
      return matchChosenPhoto(detection, subjectRef);
    }
    const references = await referenceIndex.getReferences(task.timeMs);
    return SUBJECT_MATCHERS[subjectType](detection.candidates, references);
  }

  function finishTask(task: Task, detection: Detection | null, match: SubjectMatch | null): void {
    throwIfAborted(signal);
    let alignStatus: RecognitionResult['alignStatus'] = match ? 'needsReview' : 'failed';
    if (detection && match && isConfident(match)) {
      alignStatus = 'auto';
      if (task.assetId !== subjectRef?.assetId) {
        referenceIndex.addReference(task.timeMs, detection, match.candidate);
      }
    }
    onResult({
      photoId: task.photoId,
      alignStatus,
      anchors: match?.candidate.anchors ?? null,
      photoSize: detection?.photoSize ?? null,
      isPhotoUnavailable: unavailableAssetIds.has(task.assetId),
    });
  }

  const { timedPhotos, originTimeMs } = getCaptureTimes(project);
  const getOffsetMs = ({ timeMs }: Task): number => Math.abs(timeMs - originTimeMs);
  const tasks = timedPhotos
    .filter(({ photo }) => photoIds.has(photo.id))
    .map(({ photo, timeMs }) => ({ photoId: photo.id, assetId: photo.assetId, timeMs }))
    .sort((first, second) => getOffsetMs(first) - getOffsetMs(second));

  const unmatchedTasks = new Map<Task, Detection>();
  async function tryStandardMatch(task: Task, detection: Detection | null): Promise<void> {
    const match = detection && (await findMatch(task, detection));
    if (detection && !isConfident(match)) {
      unmatchedTasks.set(task, detection);
    } else {
      unmatchedTasks.delete(task);
      finishTask(task, detection, match);
    }
  }
  await processInOrder(
    tasks,
    prefetchCount,
    (task) => detectPhoto(task.assetId, 'standard'),
    tryStandardMatch,
  );
  // References now exist on both sides of each unmatched photo.
  await processInOrder(
    [...unmatchedTasks.keys()],
    1,
    async (task) => unmatchedTasks.get(task)!,
    tryStandardMatch,
  );
  await processInOrder(
    [...unmatchedTasks],
    prefetchCount,
    async ([task, detection]) => (await detectPhoto(task.assetId, 'thorough')) ?? detection,
    async ([task], detection) => finishTask(task, detection, await findMatch(task, detection)),
  );
}

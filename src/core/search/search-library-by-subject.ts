import { throwIfAborted } from '../errors';
import type { Anchors, Size } from '../geometry/types';
import { areAnchorsValid } from '../project/alignment-edits';
import type { FaceIdentity } from '../recognition/person/face-reranker';
import { getSubjectDistance } from '../recognition/person/match-person';
import { createPhotoDetector, type RecognizableProject } from '../recognition/queue/photo-detector';
import { processInOrder } from '../recognition/queue/process-in-order';
import { createReferenceIndex, getCaptureTimes } from '../recognition/queue/reference-index';
import { SUBJECT_MATCHERS } from '../recognition/subject-matchers';
import { CONFIDENCE_THRESHOLD, type Detection, type SubjectRecognizer } from '../recognition/types';

export interface SearchAsset {
  readonly id: string;
  readonly captureTimeMs: number | null;
}

export interface SearchMatch {
  readonly asset: SearchAsset;
  readonly photoSize: Size;
  readonly anchors: Anchors;
  readonly confidence: number;
  /** Present for a person. */
  readonly face?: FaceIdentity;
  /** False for a match that is listed apart. `createMatchCollector` revises it for people. */
  readonly isCertain: boolean;
  readonly hasReliableAnchors: boolean;
}

export type SearchOutcome = SearchMatch | 'noMatch' | 'unreadable';

interface SearchOptions {
  readonly signal: AbortSignal;
  /** Called once for each asset, in order, so a search resumes at the number of calls. */
  onOutcome(outcome: SearchOutcome, asset: SearchAsset): void;
}

const MIN_LISTED_CONFIDENCES = { person: 0.52, pet: 0.3, text: 0.3 } as const;

/** Looks for the subject of `project` in `assets`. Rejects as `createPhotoDetector` describes. */
export async function searchLibraryBySubject(
  recognizer: SubjectRecognizer,
  project: RecognizableProject,
  assets: readonly SearchAsset[],
  { signal, onOutcome }: SearchOptions,
): Promise<void> {
  const detectPhoto = createPhotoDetector(recognizer, project, signal);
  // Matches add no references: one wrong match would bring in the rest of that person's photos.
  const referenceIndex = createReferenceIndex(project, detectPhoto);
  const { originTimeMs } = getCaptureTimes(project);
  const { subjectType } = project;

  async function matchAsset(
    asset: SearchAsset,
    { candidates, photoSize }: Detection,
  ): Promise<SearchOutcome> {
    if (candidates.length === 0) return 'noMatch';
    const references = await referenceIndex.getReferences(asset.captureTimeMs ?? originTimeMs);
    const subjectSpecies = references.flatMap(({ species }) => species ?? []);
    const match = SUBJECT_MATCHERS[subjectType](
      candidates.filter(
        ({ species }) =>
          !species || subjectSpecies.length === 0 || subjectSpecies.includes(species),
      ),
      references,
    );
    const isListed = match && match.confidence >= MIN_LISTED_CONFIDENCES[subjectType];
    if (!isListed || !areAnchorsValid(match.candidate.anchors, photoSize)) return 'noMatch';
    const { candidate, confidence } = match;
    const embedding = subjectType === 'person' ? candidate.embedding : undefined;
    return {
      asset,
      photoSize,
      confidence,
      anchors: candidate.anchors,
      face: embedding && { embedding, subjectDistance: getSubjectDistance(embedding, references) },
      // Appearance ranks pets, but does not identify one.
      isCertain: subjectType !== 'pet' && confidence >= CONFIDENCE_THRESHOLD,
      hasReliableAnchors: candidate.confidence >= CONFIDENCE_THRESHOLD,
    };
  }

  await processInOrder(
    assets,
    2 * recognizer.concurrency,
    (asset) => detectPhoto(asset.id, 'screening'),
    async (asset, detection) => {
      const outcome = detection ? await matchAsset(asset, detection) : 'unreadable';
      throwIfAborted(signal);
      onOutcome(outcome, asset);
    },
  );
}

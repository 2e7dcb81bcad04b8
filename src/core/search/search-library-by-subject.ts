import { throwIfAborted } from '../errors';
import type { Anchors, Size } from '../geometry/types';
import { areAnchorsValid } from '../project/alignment-edits';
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
  /** False for a match that is listed apart. */
  readonly isCertain: boolean;
  readonly hasReliableAnchors: boolean;
}

export type SearchOutcome = SearchMatch | 'noMatch' | 'unreadable';

interface SearchOptions {
  readonly signal: AbortSignal;
  /** Called once for each asset, in order, so a search resumes at the number of calls. */
  onOutcome(outcome: SearchOutcome, asset: SearchAsset): void;
}

/**
 * A library holds far more strangers than a selection does, so a certain person needs more than an
 * `auto` one. Appearance does not identify a pet, so no pet is certain.
 */
const MIN_CONFIDENCES = {
  person: { listed: 0.52, certain: 0.7 },
  pet: { listed: 0.3, certain: Infinity },
  text: { listed: 0.3, certain: CONFIDENCE_THRESHOLD },
} as const;

/** Looks for the subject of `project` in `assets`. Rejects with `aborted` or `modelUnavailable`. */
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
  const minConfidences = MIN_CONFIDENCES[project.subjectType];

  async function matchAsset(
    asset: SearchAsset,
    { candidates, photoSize }: Detection,
  ): Promise<SearchOutcome> {
    if (candidates.length === 0) return 'noMatch';
    const references = await referenceIndex.getReferences(asset.captureTimeMs ?? originTimeMs);
    const subjectSpecies = references.flatMap(({ species }) => species ?? []);
    const match = SUBJECT_MATCHERS[project.subjectType](
      candidates.filter(
        ({ species }) =>
          !species || subjectSpecies.length === 0 || subjectSpecies.includes(species),
      ),
      references,
    );
    const isListed = match && match.confidence >= minConfidences.listed;
    if (!isListed || !areAnchorsValid(match.candidate.anchors, photoSize)) return 'noMatch';
    const { candidate, confidence } = match;
    const isIdentityKnown = project.subjectType === 'text' || references.length > 0;
    return {
      asset,
      photoSize,
      confidence,
      anchors: candidate.anchors,
      isCertain: isIdentityKnown && confidence >= minConfidences.certain,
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

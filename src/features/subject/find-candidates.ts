import { getErrorCode } from '@/core/errors';
import {
  CONFIDENCE_THRESHOLD,
  type Detection,
  type DetectionRequest,
  type SubjectRecognizer,
} from '@/core/recognition/types';

/** Bounds the wait when the photos have no subject of the chosen type. */
export const MAX_SEARCHED_PHOTO_COUNT = 10;

export interface CandidateQuery {
  readonly subjectType: DetectionRequest['subjectType'];
  readonly startIndex: number;
  /** Number of photos from `startIndex` in which to look. */
  readonly photoCount: number;
}

export interface CandidateResult {
  readonly photoIndex: number;
  /** Null when no photo has a confident candidate. */
  readonly detection: Detection | null;
}

/** Finds the first photo with a confident candidate. Unreadable photos are skipped. */
export async function findCandidates(
  recognizer: SubjectRecognizer,
  assetIds: readonly string[],
  { subjectType, startIndex, photoCount }: CandidateQuery,
  signal?: AbortSignal,
): Promise<CandidateResult> {
  const attempts = [
    ...assetIds
      .slice(startIndex, startIndex + photoCount)
      .map((assetId) => ({ assetId, effort: 'standard' as const })),
    // The slow passes come last, because they also find more false candidates.
    ...assetIds
      .slice(startIndex, subjectType === 'text' ? 0 : startIndex + 1)
      .map((assetId) => ({ assetId, effort: 'thorough' as const })),
  ];
  for (const attempt of attempts) {
    const detection = await recognizer
      .detect({ ...attempt, subjectType, subjectText: null }, signal)
      .catch((error: unknown) => {
        if (getErrorCode(error)?.startsWith('photo')) return null;
        throw error;
      });
    if (detection?.candidates.some(({ confidence }) => confidence >= CONFIDENCE_THRESHOLD)) {
      return { photoIndex: assetIds.indexOf(attempt.assetId, startIndex), detection };
    }
  }
  return { photoIndex: startIndex, detection: null };
}

import { getErrorCode } from '@/core/errors';
import type { Detection, DetectionRequest, SubjectRecognizer } from '@/core/recognition/types';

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
  /** Null when no photo has a candidate. */
  readonly detection: Detection | null;
}

/** Finds the first photo with a candidate. Skips unreadable photos, and rejects on other errors. */
export async function findCandidates(
  recognizer: SubjectRecognizer,
  assetIds: readonly string[],
  { subjectType, startIndex, photoCount }: CandidateQuery,
  signal?: AbortSignal,
): Promise<CandidateResult> {
  for (const [offset, assetId] of assetIds.slice(startIndex, startIndex + photoCount).entries()) {
    const canUseSlowPasses = offset === 0 && subjectType !== 'text';
    const efforts = canUseSlowPasses
      ? (['standard', 'thorough'] as const)
      : (['standard'] as const);
    for (const effort of efforts) {
      const detection = await recognizer
        .detect({ assetId, subjectType, subjectText: null, effort }, signal)
        .catch((error: unknown) => {
          if (getErrorCode(error)?.startsWith('photo')) return null;
          throw error;
        });
      if (detection?.candidates.length) return { photoIndex: startIndex + offset, detection };
    }
  }
  return { photoIndex: startIndex, detection: null };
}

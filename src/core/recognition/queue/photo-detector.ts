import { getErrorCode, throwIfAborted } from '../../errors';
import type { Project } from '../../project/schema';
import type { Detection, DetectionRequest, SubjectRecognizer } from '../types';

export type RecognizableProject = Project & Pick<DetectionRequest, 'subjectType'>;

/** Resolves to null for a photo that cannot be processed. */
export type PhotoDetector = (
  assetId: string,
  effort: DetectionRequest['effort'],
) => Promise<Detection | null>;

const MAX_ATTEMPT_COUNT = 2;

export function isRecognizable(project: Project): project is RecognizableProject {
  return project.subjectType !== 'custom';
}

/** Only errors that concern every photo reject: `aborted`, `modelUnavailable`, `storageFull`. */
export function createPhotoDetector(
  recognizer: SubjectRecognizer,
  { subjectType, subjectText }: Pick<DetectionRequest, 'subjectType' | 'subjectText'>,
  signal: AbortSignal,
  onPhotoUnavailable?: (assetId: string) => void,
): PhotoDetector {
  return async (assetId, effort) => {
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
      try {
        const detection = await recognizer.detect(
          { assetId, subjectType, subjectText, effort },
          signal,
        );
        throwIfAborted(signal);
        return detection;
      } catch (error) {
        throwIfAborted(signal);
        const code = getErrorCode(error);
        if (code === 'modelUnavailable' || code === 'storageFull') throw error;
        if (code === 'photoUnavailable') onPhotoUnavailable?.(assetId);
        if (code?.startsWith('photo')) return null;
        console.warn(`detection failed for assetId ${assetId}`, error);
      }
    }
    return null;
  };
}

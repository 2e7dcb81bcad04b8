import { getMidpoint } from '@/core/geometry/point';
import type { ProjectPhoto, Subject } from '@/core/project/schema';
import { findCandidateAt } from '@/core/recognition/subject-ref';
import { foldText } from '@/core/recognition/text/fold-text';
import { validateSubjectText } from '@/core/recognition/text/validate-subject-text';
import { CONFIDENCE_THRESHOLD, type Detection } from '@/core/recognition/types';

const FACE_REASONS = {
  person: {
    notFound: 'No face found',
    ambiguous: 'Several faces: is this the one?',
    dissimilar: 'This may be someone else',
  },
  pet: {
    notFound: 'No dog or cat found',
    ambiguous: 'Several pets: is this the one?',
    dissimilar: 'This may be another pet',
  },
};
const UNKNOWN_REASON = 'Needs a look';

/** True when recognition finds the subject in no photo, so that the user places every marker. */
export function isManualSubject({ subjectType, subjectText }: Subject): boolean {
  if (subjectType !== 'text') return subjectType === 'custom';
  return validateSubjectText(subjectText ?? '').status !== 'readable';
}

function describeWordMatch(subjectText: string, detectedText = ''): string {
  const [expected, actual] = [foldText(subjectText), foldText(detectedText)];
  if (expected.includes(actual)) return 'The word is hard to read';
  return actual.includes(expected)
    ? `Only part of “${detectedText}”`
    : `This looks like “${detectedText}”`;
}

/**
 * Says why recognition flagged `photo`, or returns null when it did not. A project stores no
 * reason, so it is derived from `detections`, the result of `useDetections`.
 */
export function describeReviewReason(
  subject: Subject,
  { alignStatus, anchors }: Pick<ProjectPhoto, 'alignStatus' | 'anchors'>,
  [detection, wordDetection]: readonly Detection[],
): string | null {
  if ((alignStatus !== 'needsReview' && alignStatus !== 'failed') || isManualSubject(subject))
    return null;
  const word = subject.subjectType === 'text' ? subject.subjectText : null;
  const reasons = FACE_REASONS[subject.subjectType === 'pet' ? 'pet' : 'person'];
  if (!anchors) return word ? `“${word}” not found` : reasons.notFound;

  const midpoint = getMidpoint(...anchors);
  if (word && wordDetection)
    return describeWordMatch(word, findCandidateAt(wordDetection, midpoint)?.text);
  const candidate = detection && findCandidateAt(detection, midpoint);
  if (!candidate) return UNKNOWN_REASON;
  if (candidate.confidence < CONFIDENCE_THRESHOLD) return 'Not sure where the eyes are';
  return detection.candidates.length > 1 ? reasons.ambiguous : reasons.dissimilar;
}

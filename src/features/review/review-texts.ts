import { areAnchorsValid } from '@/core/project/alignment-edits';
import type { SubjectType } from '@/core/project/schema';

import type { MarkerDraft } from './marker-draft';
import type { ViewContext } from './viewport';

interface SubjectTexts {
  readonly markerLetters: readonly [string, string];
  readonly markerNames: readonly [string, string];
  readonly dragHint: string;
  readonly tapHints: readonly [first: string, second: string];
}

const FACE_TEXTS: SubjectTexts = {
  markerLetters: ['L', 'R'],
  markerNames: ['Left marker', 'Right marker'],
  dragHint: 'Drag each marker onto an eye',
  tapHints: ['Tap the eye on the left, or drag the markers', 'Now tap the other eye'],
};

export const SUBJECT_TEXTS: Record<SubjectType, SubjectTexts> = {
  person: FACE_TEXTS,
  pet: FACE_TEXTS,
  text: {
    ...FACE_TEXTS,
    dragHint: 'Drag a marker to each end of the word',
    tapHints: ['Tap where the word starts, or drag the markers', 'Now tap where it ends'],
  },
  custom: {
    markerLetters: ['1', '2'],
    markerNames: ['First marker', 'Second marker'],
    dragHint: 'Drag each marker onto its point',
    tapHints: ['Tap a point on the left of your subject', 'Now tap a point on its right'],
  },
};

export function getHint(
  { anchors, unplacedIndex, isModified }: MarkerDraft,
  { photo, subjectType }: ViewContext,
  { hasGuide, hasModelError }: { hasGuide: boolean; hasModelError: boolean },
): string {
  const { dragHint, tapHints } = SUBJECT_TEXTS[subjectType];
  if (!areAnchorsValid(anchors, photo)) return 'Move the markers apart to save';
  if (!isModified && photo.alignStatus === 'skipped') return 'This photo is left out of the video';
  if (photo.alignStatus === 'pending' && unplacedIndex === 0) {
    return isModified || hasModelError
      ? dragHint
      : 'Still aligning. You can place the markers yourself';
  }
  if (unplacedIndex === null) return dragHint;
  return subjectType === 'custom' && hasGuide
    ? `Tap point ${unplacedIndex + 1}, as in the previous photo`
    : tapHints[unplacedIndex];
}

import { useState } from 'react';

import { getMidpoint } from '@/core/geometry/point';
import type { Subject, SubjectType } from '@/core/project/schema';
import { createSubjectRef, findCandidateAt } from '@/core/recognition/subject-ref';
import { foldText } from '@/core/recognition/text/fold-text';
import {
  type SubjectTextValidation,
  validateSubjectText,
} from '@/core/recognition/text/validate-subject-text';
import type { Candidate, Detection } from '@/core/recognition/types';
import { playHaptic } from '@/utils/haptics';

import { MAX_SEARCHED_PHOTO_COUNT } from './find-candidates';
import { type CandidateSearch, useCandidateSearch } from './use-candidate-search';

const MAX_SUGGESTION_COUNT = 8;

export interface SubjectDraft {
  readonly subject: Subject;
  /** What continuing leads to. Null while the choice is incomplete. */
  readonly alignment: 'automatic' | 'manual' | null;
  readonly search: CandidateSearch;
  readonly photoIndex: number;
  readonly candidates: readonly Candidate[];
  readonly selectedCandidate: Candidate | undefined;
  readonly typedText: string;
  readonly textStatus: SubjectTextValidation['status'];
  setSubjectType(subjectType: SubjectType): void;
  setTypedText(text: string): void;
  selectCandidate(candidate: Candidate): void;
  openPhoto(photoIndex: number): void;
}

/** Keeps the most prominent occurrence of each word that can be a subject. */
function selectSuggestions(candidates: readonly Candidate[]): Candidate[] {
  const words = candidates.filter(
    ({ text = '' }) => validateSubjectText(text).status === 'readable',
  );
  const keys = words.map(({ text = '' }) => foldText(text));
  return words
    .filter(({ text = '' }, index) => keys.indexOf(foldText(text)) === index)
    .slice(0, MAX_SUGGESTION_COUNT);
}

function getAlignment(
  subject: Subject,
  textStatus: SubjectDraft['textStatus'],
  search: CandidateSearch,
): SubjectDraft['alignment'] {
  if (subject.subjectType === 'text') {
    if (textStatus === 'empty' || textStatus === 'tooLong') return null;
    return textStatus === 'readable' && !search.error ? 'automatic' : 'manual';
  }
  if (search.isSearching) return null;
  return subject.subjectRef ? 'automatic' : 'manual';
}

function findCurrentCandidate(
  { subjectRef }: Subject,
  assetId: string | undefined,
  detection: Detection,
): Candidate | null {
  if (!subjectRef || subjectRef.assetId !== assetId) return null;
  return findCandidateAt(detection, getMidpoint(...subjectRef.anchors));
}

/** Holds the choice on the screen. It starts from `currentSubject` in an existing project. */
export function useSubjectDraft(
  assetIds: readonly string[],
  currentSubject: Subject | null,
): SubjectDraft {
  const referenceIndex = assetIds.indexOf(currentSubject?.subjectRef?.assetId ?? '');
  const [subjectType, setSubjectType] = useState(currentSubject?.subjectType ?? 'person');
  const [typedText, setTypedText] = useState(currentSubject?.subjectText ?? '');
  const [openedIndex, setOpenedIndex] = useState(referenceIndex < 0 ? null : referenceIndex);
  const [tappedCandidate, setTappedCandidate] = useState<Candidate | null>(null);

  const isText = subjectType === 'text';
  const startIndex = openedIndex ?? 0;
  const photoCount = isText || openedIndex !== null ? 1 : MAX_SEARCHED_PHOTO_COUNT;
  const search = useCandidateSearch(
    assetIds,
    subjectType === 'custom' ? null : { subjectType, startIndex, photoCount },
  );
  const photoIndex = search.photoIndex ?? startIndex;
  const assetId = assetIds[photoIndex];
  const detected = search.detection?.candidates ?? [];
  const candidates = isText ? selectSuggestions(detected) : detected;
  const { text, status: textStatus } = validateSubjectText(typedText);

  const currentCandidate =
    search.detection && currentSubject?.subjectType === subjectType
      ? findCurrentCandidate(currentSubject, assetId, search.detection)
      : null;
  const selectedCandidate = isText
    ? candidates.find((word) => foldText(word.text ?? '') === foldText(text))
    : (candidates.find((candidate) => candidate === tappedCandidate) ??
      currentCandidate ??
      candidates[0]);
  const subjectRef =
    !isText && assetId && selectedCandidate ? createSubjectRef(assetId, selectedCandidate) : null;
  // A repeated detection can move the anchors slightly, which must not count as a new subject.
  const subject =
    currentSubject && currentCandidate === selectedCandidate
      ? currentSubject
      : { subjectType, subjectText: isText ? text : null, subjectRef };

  return {
    subject,
    alignment: getAlignment(subject, textStatus, search),
    search,
    photoIndex,
    candidates,
    selectedCandidate,
    typedText,
    textStatus,
    setSubjectType,
    setTypedText,
    selectCandidate(candidate) {
      playHaptic('selection');
      if (isText) setTypedText(candidate.text ?? '');
      else setTappedCandidate(candidate);
    },
    openPhoto: setOpenedIndex,
  };
}

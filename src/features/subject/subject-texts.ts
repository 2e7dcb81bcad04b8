import type { Candidate } from '@/core/recognition/types';

import type { SubjectDraft } from './use-subject-draft';

export const SUBJECT_OPTIONS = [
  { value: 'person', label: 'Person' },
  { value: 'pet', label: 'Pet' },
  { value: 'text', label: 'Text' },
  { value: 'custom', label: 'Anything' },
] as const;

export const TEXT_WARNINGS: Partial<Record<SubjectDraft['textStatus'], string>> = {
  symbolsOnly: 'Beatlock can’t find symbols on their own. You can place the markers yourself.',
  unreadableScript:
    'Beatlock reads Latin letters, digits and Chinese. For this word, you can place the markers yourself.',
};

const SPECIES_LABELS = { dog: 'Dog', cat: 'Cat' } as const;

export function getCandidateLabel({ text, species }: Candidate, index: number): string {
  return text ?? `${species ? SPECIES_LABELS[species] : 'Face'} ${index + 1}`;
}

/** Describes the state of a Person, Pet or Anything choice. */
export function getPrompt({ subject, search, candidates }: SubjectDraft): {
  title: string;
  message: string;
} {
  if (subject.subjectType === 'custom') {
    return {
      title: 'A cup, a door, the moon',
      message: 'Tap the same two points on each photo, and they stay in place.',
    };
  }
  const isPerson = subject.subjectType === 'person';
  if (search.isSearching) {
    return {
      title: isPerson ? 'Looking for faces…' : 'Looking for dogs and cats…',
      message: 'Your photos stay on this device.',
    };
  }
  if (candidates.length === 0) {
    return {
      title: isPerson ? 'No face found' : 'No dog or cat found',
      message: isPerson
        ? 'For a dog or cat, choose Pet above. Or try another photo, or mark the eyes yourself.'
        : 'Try another photo or subject, or mark the eyes yourself.',
    };
  }
  const noun = isPerson ? 'person' : 'pet';
  return {
    title: candidates.length > 1 ? `Tap the ${noun} to follow` : `Follow this ${noun}?`,
    message: search.hasSkippedPhotos
      ? `This is the first photo with a clear ${isPerson ? 'face' : 'pet'} in it.`
      : 'Their eyes stay in place in every photo.',
  };
}

import { matchPerson } from './person/match-person';
import { matchPet } from './pet/match-pet';
import type { DetectionRequest, SubjectMatcher } from './types';

/** For detectors that rank and score their candidates without a reference. */
const matchFirstCandidate: SubjectMatcher = ([candidate]) =>
  candidate ? { candidate, confidence: candidate.confidence } : null;

export const SUBJECT_MATCHERS: Readonly<Record<DetectionRequest['subjectType'], SubjectMatcher>> = {
  person: matchPerson,
  pet: matchPet,
  text: matchFirstCandidate,
};

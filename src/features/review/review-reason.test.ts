import type { Subject } from '@/core/project/schema';
import type { Candidate } from '@/core/recognition/types';

import { createFaceCandidate } from '../../../dev/testing/scripted-recognizer';
import { describeReviewReason } from './review-reason';

const [MARKED, OTHER] = [createFaceCandidate(0.25, [1, 0]), createFaceCandidate(0.75, [0, 1])];
const PERSON: Subject = { subjectType: 'person', subjectText: null, subjectRef: null };
const PET: Subject = { ...PERSON, subjectType: 'pet' };
const WORD: Subject = { ...PERSON, subjectType: 'text', subjectText: 'Café' };

test.each<[string, Subject, Candidate[][]]>([
  ['Needs a look', PERSON, []],
  ['Several faces: is this the one?', PERSON, [[OTHER, MARKED]]],
  ['This may be someone else', PERSON, [[MARKED]]],
  ['This may be another pet', PET, [[MARKED]]],
  ['Not sure where the eyes are', PET, [[OTHER, { ...MARKED, confidence: 0.5 }]]],
  ['Only part of “CAFETERIA”', WORD, [[MARKED], [{ ...MARKED, text: 'CAFETERIA' }]]],
  ['This looks like “Care”', WORD, [[MARKED], [{ ...MARKED, text: 'Care' }]]],
  ['The word is hard to read', WORD, [[MARKED], [{ ...OTHER, text: 'Bar' }]]],
])('a photo that needs review reads "%s"', (expected, subject, candidateLists) => {
  const photoSize = { width: 400, height: 300 };
  const detections = candidateLists.map((candidates) => ({ candidates, photoSize }));
  const photo = { alignStatus: 'needsReview', anchors: MARKED.anchors } as const;
  expect(describeReviewReason(subject, photo, detections)).toBe(expected);
});

test.each<[string | null, Subject]>([
  ['No face found', PERSON],
  ['“Café” not found', WORD],
  [null, { ...WORD, subjectText: 'Кафе' }],
  [null, { ...PERSON, subjectType: 'custom' }],
])('a failed photo has the reason %p', (expected, subject) => {
  expect(describeReviewReason(subject, { alignStatus: 'failed', anchors: null }, [])).toBe(
    expected,
  );
});

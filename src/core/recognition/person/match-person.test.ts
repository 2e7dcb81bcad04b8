import { createFaceCandidate } from '../../../../dev/testing/scripted-recognizer';
import { CONFIDENCE_THRESHOLD } from '../types';
import { matchPerson } from './match-person';

const SUBJECT = createFaceCandidate(0.5, [0, 0]);

test.each([[[NaN, 0]], [[0]], [[]]])('the corrupt embedding %j is never automatic', (values) => {
  const corrupt = createFaceCandidate(0.5, values);
  expect(matchPerson([SUBJECT], [SUBJECT])?.confidence).toBeGreaterThan(CONFIDENCE_THRESHOLD);
  expect(matchPerson([corrupt], [SUBJECT])?.confidence).toBe(0);
  expect(matchPerson([SUBJECT], [corrupt])?.confidence).toBe(0);
});

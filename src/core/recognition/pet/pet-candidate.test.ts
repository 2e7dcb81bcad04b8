import { CONFIDENCE_THRESHOLD } from '../types';
import { createPetCandidate } from './pet-candidate';

test('a profile, whose eyes coincide, gets two anchors from the head box and needs review', () => {
  const eye = [200, 100] as const;
  const { anchors, confidence } = createPetCandidate(
    {
      eyes: [eye, eye],
      center: eye,
      size: 100,
      score: 0.9,
      eyeScore: 0.9,
      eyeDisagreement: 0,
      dogProbability: 1,
      embedding: Float32Array.of(1),
    },
    { width: 400, height: 200 },
  );
  expect(anchors).toEqual([
    [183 / 400, 0.5],
    [217 / 400, 0.5],
  ]);
  expect(confidence).toBeLessThan(CONFIDENCE_THRESHOLD);
});

import { type Candidate, CONFIDENCE_THRESHOLD, type SubjectReference } from '../types';
import { matchPet } from './match-pet';

/** The similarity of two pets is the cosine of the difference of their `degrees`. */
function buildPet(species: 'cat' | 'dog', degrees: number, confidence = 0.9): Candidate {
  const angle = (degrees * Math.PI) / 180;
  return {
    anchors: [
      [0.4, 0.5],
      [0.6, 0.5],
    ],
    box: { x: 0.2, y: 0.2, width: 0.6, height: 0.6 },
    embedding: Float32Array.of(Math.cos(angle), Math.sin(angle)),
    species,
    confidence,
  };
}

const SUBJECT = buildPet('cat', 0);

function getOutcome(candidates: Candidate[], references: SubjectReference[] = [SUBJECT]) {
  const { candidate, confidence } = matchPet(candidates, references)!;
  return [
    candidates.indexOf(candidate),
    confidence >= CONFIDENCE_THRESHOLD ? 'auto' : 'needsReview',
  ];
}

test('a cat beside a more prominent dog of the same colour keeps the anchors', () => {
  expect(getOutcome([buildPet('dog', 0), buildPet('cat', 40)])).toEqual([1, 'auto']);
});

test('a dog is never automatic in a project about a cat', () => {
  expect(getOutcome([buildPet('dog', 0)])).toEqual([0, 'needsReview']);
});

test('two cats are told apart by appearance, and flagged when they look alike', () => {
  expect(getOutcome([buildPet('cat', 70), buildPet('cat', 30)])).toEqual([1, 'auto']);
  expect(getOutcome([buildPet('cat', 35), buildPet('cat', 30)])).toEqual([1, 'needsReview']);
});

test('a lone cat is flagged when it looks different or its eyes are uncertain', () => {
  expect(getOutcome([buildPet('cat', 85)])).toEqual([0, 'needsReview']);
  expect(getOutcome([buildPet('cat', 0, 0.5)])).toEqual([0, 'needsReview']);
});

test('a cat that was seen beside the subject is flagged when it appears alone', () => {
  const reference = { ...SUBJECT, otherCandidates: [buildPet('cat', 55)] };
  expect(getOutcome([buildPet('cat', 50)])).toEqual([0, 'auto']);
  expect(getOutcome([buildPet('cat', 50)], [reference])).toEqual([0, 'needsReview']);
});

test('without an embedding to compare, only a lone or unchosen pet is automatic', () => {
  const pets = [buildPet('dog', 0), SUBJECT];
  expect(getOutcome(pets, [])).toEqual([0, 'auto']);
  expect(getOutcome([SUBJECT], [{}])).toEqual([0, 'auto']);
  expect(getOutcome(pets, [{}])).toEqual([0, 'needsReview']);
});

test('a corrupt embedding is never automatic', () => {
  expect(getOutcome([buildPet('cat', NaN)])).toEqual([0, 'needsReview']);
  expect(getOutcome([SUBJECT, buildPet('cat', NaN)])[1]).toBe('needsReview');
});

test('the confidence ranks by appearance, not by the quality of the eyes', () => {
  const similar = matchPet([buildPet('cat', 10, 0.65)], [SUBJECT])!;
  const lessSimilar = matchPet([buildPet('cat', 40, 1)], [SUBJECT])!;
  expect(similar.confidence).toBeGreaterThan(lessSimilar.confidence);
});

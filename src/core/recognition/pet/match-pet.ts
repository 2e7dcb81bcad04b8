import { type Candidate, CONFIDENCE_THRESHOLD, type SubjectMatcher } from '../types';
import { type ConfidenceScale, mapToConfidence } from './pet-candidate';

type Reference = Pick<Candidate, 'embedding' | 'species'>;

const SIMILARITY_SCALE: ConfidenceScale = { threshold: 0.3, certain: 1 };
/** The lead over the second most similar animal in the photo. */
const MARGIN_SCALE: ConfidenceScale = { threshold: 0.15, certain: 0.4 };
/** Larger than any similarity, so the other species ranks last and is never automatic. */
const SPECIES_PENALTY = 1;

function computeDotProduct(first: Float32Array, second: Float32Array): number {
  return first.reduce((sum, value, index) => sum + value * (second[index] ?? 0), 0);
}

/** Averages the user's choice, which prevents drift, and the most similar reference. */
function getSimilarity(
  { embedding, species }: Candidate,
  references: readonly Reference[],
): number {
  const similarities = references.map((reference) =>
    embedding && reference.embedding ? computeDotProduct(embedding, reference.embedding) : 0,
  );
  const hasSpecies = references.some((reference) => reference.species === species);
  return (similarities[0]! + Math.max(...similarities)) / 2 - (hasSpecies ? 0 : SPECIES_PENALTY);
}

/** Among matches with reliable anchors, the confidence grows with the similarity in appearance. */
export const matchPet: SubjectMatcher = (candidates, allReferences) => {
  const [firstCandidate] = candidates;
  if (!firstCandidate) return null;
  const references = allReferences.filter(({ embedding }) => embedding);
  if (references.length === 0) {
    // A choice without an embedding, made with manual markers, cannot tell two animals apart.
    const isAmbiguous = allReferences.length > 0 && candidates.length > 1;
    const limit = isAmbiguous ? mapToConfidence(0, MARGIN_SCALE) : 1;
    return { candidate: firstCandidate, confidence: Math.min(limit, firstCandidate.confidence) };
  }

  const [best, runnerUp] = candidates
    .map((candidate) => ({ candidate, similarity: getSimilarity(candidate, references) }))
    .sort((first, second) => second.similarity - first.similarity);
  const { candidate, similarity } = best!;
  const limit = Math.min(
    candidate.confidence,
    runnerUp ? mapToConfidence(similarity - runnerUp.similarity, MARGIN_SCALE) : 1,
  );
  const confidence = mapToConfidence(similarity, SIMILARITY_SCALE);
  return {
    candidate,
    confidence: limit < CONFIDENCE_THRESHOLD ? Math.min(limit, confidence) : confidence,
  };
};

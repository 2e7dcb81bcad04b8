import {
  type Candidate,
  CONFIDENCE_THRESHOLD,
  type SubjectMatcher,
  type SubjectReference,
} from '../types';
import { type ConfidenceScale, mapToConfidence } from './confidence-scale';

const SIMILARITY_SCALE: ConfidenceScale = { threshold: 0.35, certain: 1 };
/** The lead over the second most similar animal in the photo. */
const MARGIN_SCALE: ConfidenceScale = { threshold: 0.15, certain: 0.4 };
/** The lead over the animals that were seen beside the subject in the reference photos. */
const KNOWN_ANIMAL_MARGIN_SCALE: ConfidenceScale = { threshold: -0.1, certain: 0.2 };
/** Finite, because the model gives the wrong species for about one head in twenty. */
const OTHER_SPECIES_PENALTY = 0.5;
const MAX_OTHER_SPECIES_CONFIDENCE = 0.25;

/** The cosine of two unit embeddings. */
function getAppearanceSimilarity(first: SubjectReference, second: SubjectReference): number {
  const { embedding } = second;
  return (
    first.embedding?.reduce((sum, value, index) => sum + value * (embedding?.[index] ?? 0), 0) ?? 0
  );
}

function hasSubjectSpecies(candidate: Candidate, references: readonly SubjectReference[]): boolean {
  return references.some(({ species }) => species === candidate.species);
}

/** Averages the user's choice, which prevents drift, and the most similar reference. */
function getSubjectSimilarity(
  candidate: Candidate,
  references: readonly SubjectReference[],
): number {
  const similarities = references.map((reference) => getAppearanceSimilarity(candidate, reference));
  const penalty = hasSubjectSpecies(candidate, references) ? 0 : OTHER_SPECIES_PENALTY;
  return (similarities[0]! + Math.max(...similarities)) / 2 - penalty;
}

/** Among unambiguous matches with reliable anchors, the confidence grows with the similarity. */
export const matchPet: SubjectMatcher = (candidates, allReferences) => {
  const [prominentCandidate] = candidates;
  if (!prominentCandidate) return null;
  const references = allReferences.filter(({ embedding }) => embedding);
  if (references.length === 0) {
    // A choice without an embedding, made with manual markers, cannot tell two animals apart.
    const isAmbiguous = allReferences.length > 0 && candidates.length > 1;
    return {
      candidate: prominentCandidate,
      confidence: isAmbiguous ? 0 : prominentCandidate.confidence,
    };
  }

  const [best, runnerUp] = candidates
    .map((candidate) => ({ candidate, similarity: getSubjectSimilarity(candidate, references) }))
    .sort((first, second) => second.similarity - first.similarity);
  const { candidate, similarity } = best!;
  const knownAnimals = references.flatMap(({ otherCandidates }) => otherCandidates ?? []);
  const limit = Math.min(
    candidate.confidence,
    hasSubjectSpecies(candidate, references) ? 1 : MAX_OTHER_SPECIES_CONFIDENCE,
    runnerUp ? mapToConfidence(similarity - runnerUp.similarity, MARGIN_SCALE) : 1,
    ...knownAnimals.map((animal) =>
      mapToConfidence(
        similarity - getAppearanceSimilarity(candidate, animal),
        KNOWN_ANIMAL_MARGIN_SCALE,
      ),
    ),
  );
  const confidence = mapToConfidence(similarity, SIMILARITY_SCALE);
  return {
    candidate,
    confidence: limit >= CONFIDENCE_THRESHOLD ? confidence : Math.min(limit, confidence),
  };
};

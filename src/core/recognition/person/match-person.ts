import { clampNumber, getMean } from '../../math';
import { CONFIDENCE_THRESHOLD, type SubjectMatcher, type SubjectReference } from '../types';

/** Between unit embeddings. dlib's usual limit is about 0.43 on this scale, and accepts relatives. */
export const MAX_DISTANCE = 0.38;
const MIN_MARGIN = 0.035;
const CONFIDENCE_PER_DISTANCE = 2;
const NEIGHBOR_COUNT = 3;
/** What a match loses when only one of the references supports it. */
const SINGLE_REFERENCE_PENALTY = 0.04;
/** A second face this close to the subject in one photo is a reflection or a picture of it. */
const MAX_DUPLICATE_DISTANCE = 0.3;

/** Returns Infinity for embeddings that cannot be compared. */
export function getEmbeddingDistance(first?: Float32Array, second?: Float32Array): number {
  if (!first || first.length !== second?.length) return Infinity;
  let squaredDistance = 0;
  for (let index = 0; index < first.length; index++) {
    const difference = first[index]! - second[index]!;
    squaredDistance += difference * difference;
  }
  return Number.isNaN(squaredDistance) ? Infinity : Math.sqrt(squaredDistance);
}

export function getSubjectDistance(
  embedding: Float32Array | undefined,
  references: readonly SubjectReference[],
): number {
  const distances = references
    .map((reference) => getEmbeddingDistance(embedding, reference.embedding))
    .filter(Number.isFinite)
    .sort((first, second) => first - second)
    .slice(0, NEIGHBOR_COUNT);
  if (distances[0] === undefined) return Infinity;
  return Math.min(getMean(distances), distances[0] + SINGLE_REFERENCE_PENALTY);
}

/** Returns the distance to the nearest of the people who were seen beside the subject. */
function getOtherPersonDistance(
  embedding: Float32Array | undefined,
  references: readonly SubjectReference[],
): number {
  const otherPeople = references.flatMap((reference) =>
    (reference.otherCandidates ?? []).filter(
      (other) =>
        getEmbeddingDistance(other.embedding, reference.embedding) > MAX_DUPLICATE_DISTANCE,
    ),
  );
  return Math.min(...otherPeople.map((other) => getEmbeddingDistance(embedding, other.embedding)));
}

/**
 * A match is confident when it is near the references, clearly nearer than every other face in the
 * photo, and not clearly nearer to someone else in the reference photos.
 */
export const matchPerson: SubjectMatcher = (candidates, references) => {
  const [prominentCandidate] = candidates;
  if (!prominentCandidate) return null;
  const [best, runnerUp] = candidates
    .map((candidate) => ({
      candidate,
      distance: getSubjectDistance(candidate.embedding, references),
    }))
    .filter(({ distance }) => Number.isFinite(distance))
    .sort((first, second) => first.distance - second.distance);
  if (!best) {
    const confidence = references.length === 0 ? prominentCandidate.confidence : 0;
    return { candidate: prominentCandidate, confidence };
  }

  const { candidate, distance } = best;
  const smallestMargin = Math.min(
    MAX_DISTANCE - distance,
    (runnerUp?.distance ?? Infinity) - distance - MIN_MARGIN,
    getOtherPersonDistance(candidate.embedding, references) - distance + MIN_MARGIN,
  );
  const identityConfidence = CONFIDENCE_THRESHOLD + CONFIDENCE_PER_DISTANCE * smallestMargin;
  return { candidate, confidence: clampNumber(identityConfidence, 0, candidate.confidence) };
};

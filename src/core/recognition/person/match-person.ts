import { clampNumber } from '../../math';
import { CONFIDENCE_THRESHOLD, type SubjectMatcher } from '../types';

const MAX_DISTANCE = 0.52;

export function getEmbeddingDistance(first: Float32Array, second: Float32Array): number {
  let squaredDistance = 0;
  for (let index = 0; index < first.length; index++) {
    squaredDistance += (first[index]! - second[index]!) ** 2;
  }
  return Math.sqrt(squaredDistance);
}

export const matchPerson: SubjectMatcher = (candidates, references) => {
  const reference = references[0]?.embedding;
  const matches = candidates.map((candidate) => {
    const { embedding } = candidate;
    const distance = reference && embedding ? getEmbeddingDistance(reference, embedding) : Infinity;
    return {
      candidate,
      confidence: clampNumber(CONFIDENCE_THRESHOLD + MAX_DISTANCE - distance, 0, 1),
    };
  });
  return matches.sort((first, second) => second.confidence - first.confidence)[0] ?? null;
};

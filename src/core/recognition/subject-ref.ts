import { denormalizePoint, getDistance, getMidpoint } from '../geometry/point';
import type { Point, Rect } from '../geometry/types';
import type { SubjectRef } from '../project/schema';
import type { Candidate, Detection } from './types';

export function createSubjectRef(assetId: string, candidate: Candidate): SubjectRef {
  return {
    assetId,
    anchors: candidate.anchors,
    embedding: candidate.embedding ? Array.from(candidate.embedding) : null,
    species: candidate.species ?? null,
  };
}

function containsPoint(box: Rect, [x, y]: Point): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

/** Of the candidates whose box contains `point`, returns the one with the nearest anchors. */
export function findCandidateAt(
  { candidates, photoSize }: Detection,
  point: Point,
): Candidate | null {
  const measureDistance = ({ anchors }: Candidate): number =>
    getDistance(
      denormalizePoint(getMidpoint(...anchors), photoSize),
      denormalizePoint(point, photoSize),
    );
  const hits = candidates.filter(({ box }) => containsPoint(box, point));
  return hits.sort((first, second) => measureDistance(first) - measureDistance(second))[0] ?? null;
}

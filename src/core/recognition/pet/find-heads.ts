import { getDistance, getMidpoint } from '../../geometry/point';
import type { RasterImage } from '../../scene/rasterizer';
import type { ModelContext } from '../person/detect-face-boxes';
import { CONFIDENCE_THRESHOLD } from '../types';
import { isHumanFace } from './human-face-veto';
import { getHeadConfidence } from './pet-candidate';
import type { PetHead } from './pet-model';
import { proposeHeads, type Search } from './propose-heads';
import { type RefinedHead, refineHead } from './refine-head';

const MIN_HEAD_SCORE = 0.3;
const DUPLICATE_DISTANCE_IN_HEAD_SIZES = 0.45;

export interface SearchPlan {
  readonly searches: readonly Search[];
  /** False ends the plan after the first search that gives a confident head. */
  readonly isExhaustive: boolean;
}

function isSameHead(first: PetHead, second: PetHead): boolean {
  const distance = getDistance(getMidpoint(...first.eyes), getMidpoint(...second.eyes));
  return distance < DUPLICATE_DISTANCE_IN_HEAD_SIZES * Math.max(first.size, second.size);
}

const isConfident = (head: RefinedHead) => getHeadConfidence(head) >= CONFIDENCE_THRESHOLD;

/** Returns the distinct pet heads in `image`, in no particular order. */
export async function findHeads(
  context: ModelContext,
  image: RasterImage,
  { searches, isExhaustive }: SearchPlan,
): Promise<RefinedHead[]> {
  let heads: RefinedHead[] = [];
  const humanFaces: PetHead[] = [];
  for (const search of searches) {
    for (const proposal of await proposeHeads(context, image, search)) {
      const resolvedHeads = [...heads.filter(isConfident), ...humanFaces];
      if (resolvedHeads.some((other) => isSameHead(proposal, other))) continue;

      const head = await refineHead(context, image, proposal);
      const duplicates = heads.filter((other) => isSameHead(head, other));
      if (head.score < Math.max(MIN_HEAD_SCORE, ...duplicates.map(({ score }) => score))) continue;

      heads = heads.filter((other) => !duplicates.includes(other));
      if (await isHumanFace(context, image, head)) humanFaces.push(head);
      else heads.push(head);
    }
    if (!isExhaustive && heads.some(isConfident)) break;
  }
  return heads;
}

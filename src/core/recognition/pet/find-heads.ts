import { getDistance, getMidpoint } from '../../geometry/point';
import type { RasterImage } from '../../scene/rasterizer';
import type { FaceBox, ModelContext } from '../person/detect-face-boxes';
import { findHumanFace } from './human-face-veto';
import { hasReliableEyes } from './pet-candidate';
import type { PetHead } from './pet-model';
import { proposeHeads, type Search } from './propose-heads';
import { type RefinedHead, refineEyes, refineHead } from './refine-head';
import { isUnambiguousPet, measureContextScore } from './verify-head';

const MIN_HEAD_SCORE = 0.48;
/** A head in profile scores low in its context crop. */
const MIN_PROFILE_SCORE = 0.38;
/** A weaker head is nearly always false when it is small, or beside a better head or a person. */
const MIN_STRONG_HEAD_SCORE = 0.64;
const MIN_WEAK_HEAD_SIZE_RATIO = 0.12;
const DUPLICATE_DISTANCE_IN_HEAD_SIZES = 0.45;

export interface SearchPlan {
  readonly searches: readonly Search[];
  /** False ends the plan after the first search that gives a head with reliable eyes. */
  readonly isExhaustive: boolean;
}

function isSameHead(first: FaceBox, second: FaceBox): boolean {
  const distance = getDistance(getMidpoint(...first.eyes), getMidpoint(...second.eyes));
  return distance < DUPLICATE_DISTANCE_IN_HEAD_SIZES * Math.max(first.size, second.size);
}

function isLargeHead({ size }: PetHead, { width, height }: RasterImage): boolean {
  return size >= MIN_WEAK_HEAD_SIZE_RATIO * Math.max(width, height);
}

/** Returns the refined head, scored in both its own crop and its context, or null if it is weak. */
async function examineProposal(
  context: ModelContext,
  image: RasterImage,
  proposal: PetHead,
): Promise<(RefinedHead & { isUnambiguous: boolean }) | null> {
  const head = await refineHead(context, image, proposal);
  if (!head || head.score < MIN_HEAD_SCORE) return null;
  const isUnambiguous = await isUnambiguousPet(context, image, proposal, head);
  const contextScore = isUnambiguous
    ? proposal.score
    : await measureContextScore(context, image, head);
  const score = Math.sqrt(head.score * contextScore);
  const isProfile =
    score >= MIN_PROFILE_SCORE && proposal.score >= MIN_HEAD_SCORE && isLargeHead(head, image);
  return score >= MIN_HEAD_SCORE || isProfile ? { ...head, score, isUnambiguous } : null;
}

/** Returns the distinct pet heads in `image`, best first. */
export async function findHeads(
  context: ModelContext,
  image: RasterImage,
  { searches, isExhaustive }: SearchPlan,
): Promise<RefinedHead[]> {
  let heads: RefinedHead[] = [];
  const humanFaces: FaceBox[] = [];
  for (const search of searches) {
    for (const proposal of await proposeHeads(context, image, search)) {
      const resolvedHeads = [...heads.filter(hasReliableEyes), ...humanFaces];
      if (resolvedHeads.some((other) => isSameHead(proposal, other))) continue;

      const head = await examineProposal(context, image, proposal);
      if (!head || humanFaces.some((face) => isSameHead(head, face))) continue;
      const duplicates = heads.filter((other) => isSameHead(head, other));
      if (duplicates.some(({ score }) => score >= head.score)) continue;

      heads = heads.filter((other) => !duplicates.includes(other));
      const humanFace = head.isUnambiguous ? null : await findHumanFace(context, image, head);
      if (humanFace) humanFaces.push(humanFace);
      else heads.push(await refineEyes(context, image, head));
    }
    if (!isExhaustive && heads.some(hasReliableEyes)) break;
  }
  heads.sort((first, second) => second.score - first.score);
  const strongHeads = heads.filter(({ score }) => score >= MIN_STRONG_HEAD_SCORE);
  if (strongHeads.length > 0 || humanFaces.length > 0) return strongHeads;
  return heads.filter((head) => isLargeHead(head, image)).slice(0, 1);
}

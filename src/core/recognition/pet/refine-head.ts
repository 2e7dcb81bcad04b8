import { getAngle, getDistance, getMidpoint } from '../../geometry/point';
import type { RasterImage } from '../../scene/rasterizer';
import type { CropRegion } from '../crop';
import type { ModelContext } from '../person/detect-face-boxes';
import { type PetHead, runPetModel } from './pet-model';

export interface RefinedHead extends PetHead {
  /** Mean distance between the eyes found in a crop and in its mirror, over the eye distance. */
  readonly mirrorError: number;
  /** Of unit length. */
  readonly embedding: Float32Array;
}

const INPUT_SIZE = { width: 128, height: 128 };
/** Side of the crop in head sizes, as in training. */
const CROP_MARGIN = 1.5;
const CENTER_PRIOR_SIGMA = 0.2;
const MAX_PASS_COUNT = 3;
const MIN_SCORE_TO_CONTINUE = 0.15;
/** The model can read an upside-down head as upright, with a lower score than this. */
const MIN_UPRIGHT_SCORE = 0.7;
const CONVERGENCE = { angle: 0.15, logScale: 0.15, shift: 0.06 };

function getHeadRegion({ eyes, size }: PetHead): CropRegion {
  const side = size * CROP_MARGIN;
  return { center: getMidpoint(...eyes), width: side, height: side, angle: getAngle(...eyes) };
}

function isSameRegion(first: CropRegion, second: CropRegion): boolean {
  return (
    Math.cos(first.angle - second.angle) > Math.cos(CONVERGENCE.angle) &&
    Math.abs(Math.log(first.width / second.width)) < CONVERGENCE.logScale &&
    getDistance(first.center, second.center) < CONVERGENCE.shift * first.width
  );
}

/** Prefers the centre, because the crop can include a second animal with a higher score. */
function selectCentralHead(heads: readonly PetHead[], region: CropRegion): PetHead {
  function getWeight({ eyes, score }: PetHead): number {
    const offset = getDistance(getMidpoint(...eyes), region.center) / region.width;
    return score * Math.exp(-0.5 * (offset / CENTER_PRIOR_SIGMA) ** 2);
  }
  return heads.reduce((best, head) => (getWeight(head) > getWeight(best) ? head : best));
}

/** Averages the results for `region` and for its mirror image. */
async function measureHead(
  context: ModelContext,
  image: RasterImage,
  region: CropRegion,
): Promise<RefinedHead> {
  const [directView, mirroredView] = await runPetModel(context, image, {
    region,
    inputSize: INPUT_SIZE,
    includesMirror: true,
  });
  const direct = selectCentralHead(directView!.heads, region);
  const mirrored = selectCentralHead(mirroredView!.heads, region);
  const getEye = (index: 0 | 1) => getMidpoint(direct.eyes[index], mirrored.eyes[index]);
  const getEyeError = (index: 0 | 1) => getDistance(direct.eyes[index], mirrored.eyes[index]);
  const sum = directView!.embedding.map((value, index) => value + mirroredView!.embedding[index]!);
  const norm = Math.hypot(...sum);
  return {
    score: (direct.score + mirrored.score) / 2,
    eyeScore: (direct.eyeScore + mirrored.eyeScore) / 2,
    dogProbability: (direct.dogProbability + mirrored.dogProbability) / 2,
    size: (direct.size + mirrored.size) / 2,
    center: getMidpoint(direct.center, mirrored.center),
    eyes: [getEye(0), getEye(1)],
    mirrorError:
      (getEyeError(0) + getEyeError(1)) / (2 * Math.max(1, getDistance(getEye(0), getEye(1)))),
    embedding: sum.map((value) => value / norm),
  };
}

/** Repeats the measurement on a levelled crop of the previous result until the crop is stable. */
async function convergeOnHead(
  context: ModelContext,
  image: RasterImage,
  region: CropRegion,
  remainingPassCount = MAX_PASS_COUNT,
): Promise<RefinedHead> {
  const head = await measureHead(context, image, region);
  const nextRegion = getHeadRegion(head);
  const isFinal =
    remainingPassCount === 1 ||
    head.score < MIN_SCORE_TO_CONTINUE ||
    isSameRegion(region, nextRegion);
  return isFinal ? head : convergeOnHead(context, image, nextRegion, remainingPassCount - 1);
}

export async function refineHead(
  context: ModelContext,
  image: RasterImage,
  proposal: PetHead,
): Promise<RefinedHead> {
  const head = await convergeOnHead(context, image, getHeadRegion(proposal));
  if (head.score < MIN_SCORE_TO_CONTINUE || head.score >= MIN_UPRIGHT_SCORE) return head;

  const region = getHeadRegion({ ...head, eyes: [head.eyes[1], head.eyes[0]] });
  const [view] = await runPetModel(context, image, { region, inputSize: INPUT_SIZE });
  const inverted = selectCentralHead(view!.heads, region);
  if (inverted.score <= head.score) return head;
  const alternative = await convergeOnHead(context, image, getHeadRegion(inverted));
  return alternative.score > head.score ? alternative : head;
}

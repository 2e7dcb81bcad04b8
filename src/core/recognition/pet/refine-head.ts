import { getDistance, getMidpoint } from '../../geometry/point';
import type { RasterImage } from '../../scene/rasterizer';
import type { CropRegion } from '../crop';
import type { ModelContext } from '../person/detect-face-boxes';
import {
  getHeadRegion,
  type PetHead,
  type RenderedPass,
  renderPass,
  runPetModel,
} from './pet-model';

export interface RefinedHead extends PetHead {
  /** Distance between the eyes found in two views, such as a crop and its mirror image. */
  readonly eyeDisagreement: number;
  /** Of unit length. */
  readonly embedding: Float32Array;
}

interface HeadView extends PetHead {
  readonly pass: RenderedPass;
  readonly embedding: Float32Array;
}

const INPUT_SIZE = { width: 128, height: 128 };
/** Side of the crop in head sizes, as in training. */
const CROP_MARGIN = 1.5;
const EYE_CROP_MARGIN = 1;
const MAX_EYE_CORRECTION = 0.2;
const CENTER_PRIOR_SIGMA = 0.2;
const MAX_PASS_COUNT = 3;
const MIN_SCORE_TO_CONTINUE = 0.3;
const CONVERGENCE = { angle: 0.15, logScale: 0.15, shift: 0.06 };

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

/** Returns the mean distance between corresponding eyes, over the mean eye distance. */
function getEyeDisagreement({ eyes: first }: PetHead, { eyes: second }: PetHead): number {
  const distanceSum = getDistance(first[0], second[0]) + getDistance(first[1], second[1]);
  return distanceSum / Math.max(1, getDistance(...first) + getDistance(...second));
}

function renderHead(
  context: ModelContext,
  image: RasterImage,
  head: PetHead,
  margin: number,
): Promise<RenderedPass> {
  return renderPass(context, image, { region: getHeadRegion(head, margin), inputSize: INPUT_SIZE });
}

async function measureView(
  context: ModelContext,
  pass: RenderedPass,
  isMirrored = false,
): Promise<HeadView> {
  const { heads, embedding } = await runPetModel(context, pass, isMirrored);
  return { ...selectCentralHead(heads, pass.region), embedding, pass };
}

/** Averages `direct` and the result for the mirror image of its region. */
async function addMirroredView(context: ModelContext, direct: HeadView): Promise<RefinedHead> {
  const mirrored = await measureView(context, direct.pass, true);
  const getEye = (index: 0 | 1) => getMidpoint(direct.eyes[index], mirrored.eyes[index]);
  const sum = direct.embedding.map((value, index) => value + mirrored.embedding[index]!);
  const norm = Math.hypot(...sum);
  return {
    score: (direct.score + mirrored.score) / 2,
    eyeScore: (direct.eyeScore + mirrored.eyeScore) / 2,
    dogProbability: (direct.dogProbability + mirrored.dogProbability) / 2,
    size: (direct.size + mirrored.size) / 2,
    center: getMidpoint(direct.center, mirrored.center),
    eyes: [getEye(0), getEye(1)],
    eyeDisagreement: getEyeDisagreement(direct, mirrored),
    embedding: sum.map((value) => value / norm),
  };
}

/**
 * Repeats the measurement on a levelled crop of the previous result until the crop is stable.
 * Returns null when a crop shows no head.
 */
export async function refineHead(
  context: ModelContext,
  image: RasterImage,
  estimate: PetHead,
  remainingPassCount = MAX_PASS_COUNT,
): Promise<RefinedHead | null> {
  const view = await measureView(context, await renderHead(context, image, estimate, CROP_MARGIN));
  if (view.score < MIN_SCORE_TO_CONTINUE) return null;
  return remainingPassCount === 1 ||
    isSameRegion(view.pass.region, getHeadRegion(view, CROP_MARGIN))
    ? addMirroredView(context, view)
    : refineHead(context, image, view, remainingPassCount - 1);
}

/** Locates the eyes again in a tight crop, which is more precise but less robust. */
export async function refineEyes(
  context: ModelContext,
  image: RasterImage,
  head: RefinedHead,
): Promise<RefinedHead> {
  const pass = await renderHead(context, image, head, EYE_CROP_MARGIN);
  const closeUp = await addMirroredView(context, await measureView(context, pass));
  const correction = getEyeDisagreement(head, closeUp);
  return correction <= MAX_EYE_CORRECTION
    ? { ...head, eyes: closeUp.eyes }
    : { ...head, eyeDisagreement: correction };
}

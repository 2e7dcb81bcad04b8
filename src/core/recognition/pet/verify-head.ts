import { transformPoint } from '../../geometry/matrix';
import { getDistance, getMidpoint } from '../../geometry/point';
import type { Point } from '../../geometry/types';
import { getMean } from '../../math';
import type { RasterImage } from '../../scene/rasterizer';
import { getCropMatrix } from '../crop';
import type { ModelContext } from '../person/detect-face-boxes';
import { findHumanFace } from './human-face-veto';
import { getHeadRegion, type PetHead, renderPass, runPetModel } from './pet-model';

const INPUT_SIZE = { width: 160, height: 160 };
const CROP_MARGIN = 3;
/** In 0..1 of the crop that is centred on the head. */
const SHIFTED_CENTER: Point = [0.7, 0.7];
const MAX_OFFSET_IN_HEAD_SIZES = 0.3;
const MAX_LOG_SCALE = 0.5;
const MIN_UNAMBIGUOUS_SCORES = { head: 0.8, eyes: 0.73 };

/** Whether `estimate`, from another view, has the position and the size of `head`. */
function matchesHead(estimate: PetHead, head: PetHead): boolean {
  const offset = getDistance(getMidpoint(...estimate.eyes), getMidpoint(...head.eyes));
  return (
    offset < MAX_OFFSET_IN_HEAD_SIZES * head.size &&
    Math.abs(Math.log(estimate.size / head.size)) < MAX_LOG_SCALE
  );
}

/** Whether `head` is strong in the whole photo and in its own crop, and unlike any human face. */
export async function isUnambiguousPet(
  context: ModelContext,
  image: RasterImage,
  proposal: PetHead,
  head: PetHead,
): Promise<boolean> {
  return (
    Math.min(proposal.score, head.score) >= MIN_UNAMBIGUOUS_SCORES.head &&
    head.eyeScore >= MIN_UNAMBIGUOUS_SCORES.eyes &&
    matchesHead(proposal, head) &&
    !(await findHumanFace(context, image, head, 0))
  );
}

/**
 * Returns the score of `head` in a wide crop where it is off centre. A refinement crop overrates
 * whatever is in its centre, such as a paw or a nose.
 */
export async function measureContextScore(
  context: ModelContext,
  image: RasterImage,
  head: PetHead,
): Promise<number> {
  const region = getHeadRegion(head, CROP_MARGIN);
  const center = transformPoint(getCropMatrix(region, { width: 1, height: 1 }), SHIFTED_CENTER);
  const pass = await renderPass(context, image, {
    region: { ...region, center },
    inputSize: INPUT_SIZE,
  });
  async function measureScore(isMirrored: boolean): Promise<number> {
    const { heads } = await runPetModel(context, pass, isMirrored);
    return heads.find((other) => matchesHead(other, head))?.score ?? 0;
  }
  return getMean([await measureScore(false), await measureScore(true)]);
}

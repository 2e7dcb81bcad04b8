import { transformPoint } from '../../geometry/matrix';
import { getDistance, getMidpoint } from '../../geometry/point';
import type { Point } from '../../geometry/types';
import type { RasterImage } from '../../scene/rasterizer';
import { getCropMatrix } from '../crop';
import type { ModelContext } from '../person/detect-face-boxes';
import { getHeadRegion, type PetHead, runPetModel } from './pet-model';

const INPUT_SIZE = { width: 160, height: 160 };
const CROP_MARGIN = 3;
/** In 0..1 of the crop that is centred on the head. */
const SHIFTED_CENTER: Point = [0.7, 0.7];
const MAX_OFFSET_IN_HEAD_SIZES = 0.3;
const MAX_LOG_SCALE = 0.5;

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
  const views = await runPetModel(context, image, {
    region: { ...region, center },
    inputSize: INPUT_SIZE,
    includesMirror: true,
  });
  const matchesHead = ({ eyes, size }: PetHead) =>
    getDistance(getMidpoint(...eyes), region.center) < MAX_OFFSET_IN_HEAD_SIZES * head.size &&
    Math.abs(Math.log(size / head.size)) < MAX_LOG_SCALE;
  return (
    views.reduce((sum, { heads }) => sum + (heads.find(matchesHead)?.score ?? 0), 0) / views.length
  );
}

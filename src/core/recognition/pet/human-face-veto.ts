import { getDistance } from '../../geometry/point';
import type { RasterImage } from '../../scene/rasterizer';
import type { CropRegion } from '../crop';
import { detectFaceBoxes, type FaceBox, type ModelContext } from '../person/detect-face-boxes';
import { getHeadRegion, type PetHead } from './pet-model';

const CROP_MARGIN = 2.6;
const MIN_FACE_SCORE = 0.5;
/** The face detector also responds to some pets, so a high pet score raises its threshold. */
const PET_SCORE_MARGIN = 0.12;
/** A weaker head can be part of a face, such as an eye, whose crop shows too little of it. */
const MIN_WHOLE_HEAD_SCORE = 0.78;
const MAX_OFFSET_IN_FACE_SIZES = 0.7;

/**
 * Returns the human face that the pet model took for `head`, or null when `head` is no person.
 * A `petScore` of 0 accepts every face that the detector reports.
 */
export async function findHumanFace(
  context: ModelContext,
  image: RasterImage,
  head: PetHead,
  petScore = head.score,
): Promise<FaceBox | null> {
  const headRegion = getHeadRegion(head, CROP_MARGIN);
  const side = Math.max(image.width, image.height);
  const photoRegion: CropRegion = {
    center: [image.width / 2, image.height / 2],
    width: side,
    height: side,
    angle: 0,
  };
  const minScore = Math.max(MIN_FACE_SCORE, petScore - PET_SCORE_MARGIN);
  const regions = head.score < MIN_WHOLE_HEAD_SCORE ? [headRegion, photoRegion] : [headRegion];
  for (const region of regions) {
    const face = (await detectFaceBoxes(context, image, region, minScore)).find(
      ({ center, size }) =>
        getDistance(center, headRegion.center) < MAX_OFFSET_IN_FACE_SIZES * size,
    );
    if (face) return face;
  }
  return null;
}

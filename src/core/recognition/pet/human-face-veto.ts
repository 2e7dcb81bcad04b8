import { getAngle, getDistance, getMidpoint } from '../../geometry/point';
import type { RasterImage } from '../../scene/rasterizer';
import { detectFaceBoxes, type ModelContext } from '../person/detect-face-boxes';
import type { PetHead } from './pet-model';

const CROP_MARGIN = 2.6;
const MIN_FACE_SCORE = 0.5;
const MAX_OFFSET_IN_FACE_SIZES = 0.6;

/** Whether the face detector finds a person at `head` with a higher score than the pet model's. */
export async function isHumanFace(
  context: ModelContext,
  image: RasterImage,
  head: PetHead,
): Promise<boolean> {
  const center = getMidpoint(...head.eyes);
  const side = head.size * CROP_MARGIN;
  const region = { center, width: side, height: side, angle: getAngle(...head.eyes) };
  const faces = await detectFaceBoxes(context, image, region, Math.max(MIN_FACE_SCORE, head.score));
  return faces.some(
    (face) => getDistance(face.center, center) < MAX_OFFSET_IN_FACE_SIZES * face.size,
  );
}

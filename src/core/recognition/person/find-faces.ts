import { getAngle, getDistance } from '../../geometry/point';
import type { Size } from '../../geometry/types';
import type { RasterImage } from '../../scene/rasterizer';
import type { CropRegion } from '../crop';
import { detectFaceBoxes, type FaceBox, type ModelContext } from './detect-face-boxes';
import { createTileRegions, getFaceRegion, isSameFace, removeDuplicateFaces } from './face-regions';
import { type Face, locateLandmarks } from './locate-landmarks';

const MIN_SCORE = 0.45;
const CONFIDENT_SCORE = 0.72;
const MIN_PRESENCE = 0.5;
const MAX_FACE_COUNT = 40;
/** Beside a face of this share of the long side, a face too small for one pass is a bystander. */
const PORTRAIT_FACE_FRACTION = 0.15;
/** The smallest share at which 2 x 2 tiles cover a photo. */
const COARSE_TILE_FRACTION = 0.58;
const FINE_TILE_FRACTION = 0.22;
/** A smaller tile is enlarged for the detector, which adds no detail. */
const MIN_TILE_SIZE_PX = 160;
const ROTATION_ANGLES = [90, -90, 180, 45, -45].map((degrees) => (degrees * Math.PI) / 180);
const MAX_ANGLE_DIFFERENCE = Math.PI / 9;
const MAX_EYE_DIFFERENCE = 0.15;
const CONVERGED_EYE_DIFFERENCE = 0.015;
const MAX_MESH_PASS_COUNT = 4;
/** The detector is most reliable on a crop of this many face sizes. */
const VERIFICATION_SCALE = 3.5;

const getLongSide = ({ width, height }: Size): number => Math.max(width, height);

function createDetailTiles(image: Size, fraction: number): CropRegion[] {
  return createTileRegions(image, fraction).filter(({ width }) => width >= MIN_TILE_SIZE_PX);
}

function createRotatedRegions(image: Size): CropRegion[] {
  return createTileRegions(image, 1).flatMap((region) =>
    ROTATION_ANGLES.map((angle) => ({ ...region, angle })),
  );
}

/** Returns the mean distance between corresponding eyes, in face sizes. */
function getEyeDifference({ eyes }: FaceBox, face: Face): number {
  return (
    (getDistance(eyes[0], face.eyes[0]) + getDistance(eyes[1], face.eyes[1])) / (2 * face.size)
  );
}

function haveSameEyes(box: FaceBox, face: Face): boolean {
  const angleDifference = getAngle(...box.eyes) - getAngle(...face.eyes);
  return (
    Math.cos(angleDifference) >= Math.cos(MAX_ANGLE_DIFFERENCE) &&
    getEyeDifference(box, face) <= MAX_EYE_DIFFERENCE
  );
}

/** Runs the mesh on its own previous result, twice or until the eyes stop moving. */
async function fitMesh(
  context: ModelContext,
  image: RasterImage,
  box: FaceBox,
): Promise<Face | null> {
  let face = await locateLandmarks(context, image, box);
  if (face.presence < MIN_PRESENCE) return null;
  for (let passCount = 1; passCount < MAX_MESH_PASS_COUNT; passCount++) {
    const previousFace = face;
    face = await locateLandmarks(context, image, previousFace);
    if (getEyeDifference(previousFace, face) <= CONVERGED_EYE_DIFFERENCE) break;
  }
  return face;
}

/**
 * The mesh fits a face to anything, also upside down. Unless it confirms a confident `box`, the
 * face gets the detector's score on a crop that is upright according to the mesh.
 */
async function refineFace(
  context: ModelContext,
  image: RasterImage,
  box: FaceBox,
): Promise<Face | null> {
  const face = await fitMesh(context, image, box);
  if (!face) return null;
  if (box.score >= CONFIDENT_SCORE && haveSameEyes(box, face)) return face;
  const uprightBoxes = await detectFaceBoxes(
    context,
    image,
    getFaceRegion(face, VERIFICATION_SCALE),
    MIN_SCORE,
  );
  const confirmation = uprightBoxes.find((uprightBox) => haveSameEyes(uprightBox, face));
  return confirmation ? { ...face, score: confirmation.score } : null;
}

/** One detector pass over the whole image. The mesh decides when the best score is weak. */
export async function containsFace(context: ModelContext, image: RasterImage): Promise<boolean> {
  const boxes = await detectFaceBoxes(context, image, createTileRegions(image, 1)[0]!, MIN_SCORE);
  for (const box of removeDuplicateFaces(boxes)) {
    if (box.score >= CONFIDENT_SCORE || (await refineFace(context, image, box))) return true;
  }
  return false;
}

/** Searches in stages of growing cost, and stops at a confident face unless `isThorough` is set. */
export async function findFaces(
  context: ModelContext,
  image: RasterImage,
  isThorough: boolean,
): Promise<Face[]> {
  let faces: Face[] = [];
  const getConfidentFaces = (): Face[] => faces.filter(({ score }) => score >= CONFIDENT_SCORE);

  async function searchRegions(regions: readonly CropRegion[]): Promise<void> {
    const boxes: FaceBox[] = [];
    for (const region of regions)
      boxes.push(...(await detectFaceBoxes(context, image, region, MIN_SCORE)));
    const isKnown = (box: FaceBox): boolean =>
      faces.some(
        (face) => isSameFace(box, face) && (box.score <= face.score || haveSameEyes(box, face)),
      );
    const newBoxes = removeDuplicateFaces(boxes).filter((box) => !isKnown(box));
    for (const box of newBoxes.slice(0, MAX_FACE_COUNT - faces.length)) {
      const face = await refineFace(context, image, box);
      if (face) faces.push(face);
    }
    faces = removeDuplicateFaces(faces);
  }

  await searchRegions(createTileRegions(image, 1));
  const minPortraitSize = PORTRAIT_FACE_FRACTION * getLongSide(image);
  if (isThorough || !getConfidentFaces().some(({ size }) => size >= minPortraitSize)) {
    await searchRegions(createDetailTiles(image, COARSE_TILE_FRACTION));
  }
  if (isThorough || getConfidentFaces().length === 0) {
    await searchRegions([...createTileRegions(image, 2), ...createRotatedRegions(image)]);
  }
  if (isThorough) await searchRegions(createDetailTiles(image, FINE_TILE_FRACTION));
  return faces;
}

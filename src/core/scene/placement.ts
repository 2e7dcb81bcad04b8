import {
  createRectMatrix,
  invertMatrix,
  multiplyMatrices,
  solveSimilarity,
  transformPoint,
} from '../geometry/matrix';
import { denormalizePoint, getDistance, getMidpoint } from '../geometry/point';
import { resamplePolyline } from '../geometry/polyline';
import { fitRect } from '../geometry/size';
import type { Anchors, Matrix, Point, Size } from '../geometry/types';
import type { Project, ProjectPhoto } from '../project/schema';

export interface PhotoGeometry extends Size {
  readonly anchors: Anchors;
  readonly rotation: ProjectPhoto['rotation'];
}

const ANCHOR_DIRECTIONS = { 0: [1, 0], 90: [0, 1], 180: [-1, 0], 270: [0, -1] } as const;

/** Returns the distance between the anchors in pixels of the original photo. */
export function getAnchorDistance(photo: PhotoGeometry): number {
  return getDistance(
    denormalizePoint(photo.anchors[0], photo),
    denormalizePoint(photo.anchors[1], photo),
  );
}

/** Maps the photo's unit square so that its anchors are `anchorDistance` apart around `center`. */
export function getAlignmentMatrix(
  photo: PhotoGeometry,
  center: Point,
  anchorDistance: number,
): Matrix {
  const [directionX, directionY] = ANCHOR_DIRECTIONS[photo.rotation];
  const getTarget = (offset: number): Point => [
    center[0] + offset * directionX,
    center[1] + offset * directionY,
  ];
  const similarity = solveSimilarity(
    [denormalizePoint(photo.anchors[0], photo), denormalizePoint(photo.anchors[1], photo)],
    [getTarget(-anchorDistance / 2), getTarget(anchorDistance / 2)],
  );
  return multiplyMatrices(similarity, [photo.width, 0, 0, photo.height, 0, 0]);
}

/** Maps the photo's unit square to the centre of the output, without alignment. */
export function getFitMatrix(photo: Size, size: Size, mode: 'contain' | 'cover'): Matrix {
  return createRectMatrix(fitRect(photo, size, mode));
}

/** Returns the smallest anchor distance in output pixels at which the photo leaves no border. */
export function getFillDistance(
  photo: PhotoGeometry,
  center: Point,
  { width, height }: Size,
): number {
  const outputToPhoto = invertMatrix(getAlignmentMatrix(photo, center, 1));
  const midpoint = getMidpoint(photo.anchors[0], photo.anchors[1]);
  // A corner's offset from the midpoint is inversely proportional to the anchor distance.
  const getAxisDistance = (position: number, origin: number): number =>
    Math.abs(position - origin) / Math.max(Number.EPSILON, position > origin ? 1 - origin : origin);
  const getCornerDistance = (x: number, y: number): number => {
    const position = transformPoint(outputToPhoto, [x, y]);
    return Math.max(
      getAxisDistance(position[0], midpoint[0]),
      getAxisDistance(position[1], midpoint[1]),
    );
  };
  return Math.max(
    getCornerDistance(0, 0),
    getCornerDistance(width, 0),
    getCornerDistance(0, height),
    getCornerDistance(width, height),
  );
}

export interface Placement {
  readonly photo: ProjectPhoto;
  /** Position of the anchors' midpoint in output pixels. */
  readonly center: Point;
}

export function placePhotos(
  { framing, motionPath }: Pick<Project, 'framing' | 'motionPath'>,
  photos: readonly ProjectPhoto[],
  size: Size,
): Placement[] {
  const fixedCenter = denormalizePoint([framing.centerX, framing.centerY], size);
  const pathCenters = resamplePolyline(
    motionPath.map(({ x, y }) => denormalizePoint([x, y], size)),
    photos.length,
  );
  return photos.map((photo, index) => ({ photo, center: pathCenters[index] ?? fixedCenter }));
}

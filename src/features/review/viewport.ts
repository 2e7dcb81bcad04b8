import { invertMatrix, multiplyMatrices, transformPoint } from '@/core/geometry/matrix';
import type { Anchors, Matrix, Point, Size } from '@/core/geometry/types';
import { clampNumber } from '@/core/math';
import type { ProjectPhoto, SubjectType } from '@/core/project/schema';
import { getAlignmentMatrix, getAnchorDistance } from '@/core/scene/placement';

/** A view is a matrix from the photo's unit square to points on the stage. */
export interface ViewContext {
  readonly photo: ProjectPhoto;
  readonly subjectType: SubjectType;
  readonly stageSize: Size;
}

/** The distance between the markers when a photo opens, as a share of the stage's short side. */
const MARKER_DISTANCES: Record<SubjectType, number> = {
  person: 0.24,
  pet: 0.24,
  text: 0.6,
  custom: 0.45,
};
const MAX_POINTS_PER_PIXEL = 12;
const MIN_FIT_RATIO = 0.7;
const EDGE_ANCHORS: Anchors = [
  [0, 0.5],
  [1, 0.5],
];

/** Returns the length on the stage of the photo's width. */
export function getViewWidth([a, b]: Matrix): number {
  return Math.hypot(a, b);
}

function getFittedWidth({ photo, stageSize: { width, height } }: ViewContext): number {
  const [maxWidth, maxHeight] = photo.rotation % 180 === 0 ? [width, height] : [height, width];
  return Math.min(maxWidth, (maxHeight * photo.width) / photo.height);
}

function limitViewWidth(viewWidth: number, context: ViewContext): number {
  const fittedWidth = getFittedWidth(context);
  const maxWidth = Math.max(fittedWidth, MAX_POINTS_PER_PIXEL * context.photo.width);
  return clampNumber(viewWidth, MIN_FIT_RATIO * fittedWidth, maxWidth);
}

/** Levels the photo on `anchors`, or shows all of it without them, and then applies its rotation. */
export function createView(context: ViewContext, anchors: Anchors | null): Matrix {
  const { photo, subjectType, stageSize } = context;
  const { width, height } = stageSize;
  if (!anchors) {
    return getAlignmentMatrix(
      { ...photo, anchors: EDGE_ANCHORS },
      [width / 2, height / 2],
      getFittedWidth(context),
    );
  }
  const geometry = { ...photo, anchors };
  const widthShare = getAnchorDistance(geometry) / photo.width;
  const viewWidth = (MARKER_DISTANCES[subjectType] * Math.min(width, height)) / widthShare;
  return getAlignmentMatrix(
    geometry,
    [width / 2, height * 0.48],
    limitViewWidth(viewWidth, context) * widthShare,
  );
}

/** Returns two points that are level on the stage, for a photo that has no anchors. */
export function getDefaultAnchors(photo: ProjectPhoto): Anchors {
  const pixelsToPhoto = invertMatrix(
    getAlignmentMatrix({ ...photo, anchors: EDGE_ANCHORS }, [0, 0], photo.width),
  );
  const offset = 0.18 * Math.min(photo.width, photo.height);
  return [transformPoint(pixelsToPhoto, [-offset, 0]), transformPoint(pixelsToPhoto, [offset, 0])];
}

/** Returns the point of the photo, in 0..1, that is nearest to `stagePoint`. */
export function getPhotoPoint(view: Matrix, stagePoint: Point): Point {
  const [x, y] = transformPoint(invertMatrix(view), stagePoint);
  return [clampNumber(x, 0, 1), clampNumber(y, 0, 1)];
}

/** Enlarges `view` by `factor` and moves what it shows at `source` to `target`. */
export function transformView(view: Matrix, factor: number, source: Point, target: Point): Matrix {
  return multiplyMatrices(
    [factor, 0, 0, factor, target[0] - factor * source[0], target[1] - factor * source[1]],
    view,
  );
}

/** The centre of the stage stays on the photo, so the photo cannot be moved out of sight. */
export function panView(view: Matrix, offset: Point, { stageSize }: ViewContext): Matrix {
  const center: Point = [stageSize.width / 2, stageSize.height / 2];
  const moved = transformView(view, 1, [0, 0], offset);
  return transformView(moved, 1, transformPoint(moved, getPhotoPoint(moved, center)), center);
}

export function zoomView(view: Matrix, factor: number, focus: Point, context: ViewContext): Matrix {
  const limitedFactor = limitViewWidth(getViewWidth(view) * factor, context) / getViewWidth(view);
  return panView(transformView(view, limitedFactor, focus, focus), [0, 0], context);
}

/** Keeps the same point of the photo in the centre of a resized stage. */
export function recenterView(view: Matrix, previousSize: Size, size: Size): Matrix {
  return transformView(
    view,
    1,
    [previousSize.width / 2, previousSize.height / 2],
    [size.width / 2, size.height / 2],
  );
}

import { transformPoint } from '@/core/geometry/matrix';
import { getDistance } from '@/core/geometry/point';
import type { Anchors, Matrix, Point } from '@/core/geometry/types';
import { clampNumber } from '@/core/math';
import { areAnchorsValid } from '@/core/project/alignment-edits';

import {
  createView,
  getDefaultAnchors,
  getPhotoPoint,
  transformView,
  type ViewContext,
  zoomView,
} from './viewport';

export const MARKER_RADIUS = 22;
const GRAB_RADIUS = 40;
const MIN_DRAG_DISTANCE = 2;
const ZOOM_STEP = 1.5;
/** A second tap this near the first one is a double tap, and places no marker. */
const DOUBLE_TAP_RADIUS = 10;

export type MarkerIndex = 0 | 1;
export const MARKER_INDICES: readonly MarkerIndex[] = [0, 1];

/** The unsaved markers of one photo. Functions here take points in stage coordinates. */
export interface MarkerDraft {
  readonly anchors: Anchors;
  readonly view: Matrix;
  readonly activeIndex: MarkerIndex;
  /** The marker that the next tap places, or null when both are in position. */
  readonly unplacedIndex: MarkerIndex | null;
  /** True once a tap has placed the second marker. */
  readonly isPlacedByTaps: boolean;
  readonly isModified: boolean;
  /** While the active marker is held: its offset from the pointer. */
  readonly grabOffset: Point | null;
  /** True once the current touch has pinched or dragged a marker. */
  readonly isTapCancelled: boolean;
}

export function createDraft(context: ViewContext, anchors = context.photo.anchors): MarkerDraft {
  return {
    anchors: anchors ?? getDefaultAnchors(context.photo),
    view: createView(context, anchors),
    activeIndex: 0,
    unplacedIndex: anchors ? null : 0,
    isModified: anchors !== context.photo.anchors,
    isPlacedByTaps: false,
    grabOffset: null,
    isTapCancelled: false,
  };
}

export function getMarkerPosition({ view, anchors }: MarkerDraft, index: MarkerIndex): Point {
  return transformPoint(view, anchors[index]);
}

/** Anything has no default markers: each appears where the user taps. */
export function getVisibleIndices(
  { unplacedIndex }: MarkerDraft,
  { subjectType }: ViewContext,
): readonly MarkerIndex[] {
  return MARKER_INDICES.slice(0, subjectType === 'custom' ? (unplacedIndex ?? 2) : 2);
}

export function canSaveDraft(draft: MarkerDraft, context: ViewContext): boolean {
  return (
    getVisibleIndices(draft, context).length === 2 && areAnchorsValid(draft.anchors, context.photo)
  );
}

export function findMarker(
  draft: MarkerDraft,
  point: Point,
  radius: number,
  indices = MARKER_INDICES,
): MarkerIndex | undefined {
  const measureDistance = (index: MarkerIndex): number =>
    getDistance(getMarkerPosition(draft, index), point);
  return indices
    .filter((index) => measureDistance(index) <= radius)
    .sort((a, b) => measureDistance(a) - measureDistance(b))[0];
}

function moveMarker(draft: MarkerDraft, index: MarkerIndex, point: Point): MarkerDraft {
  const anchor = getPhotoPoint(draft.view, point);
  const anchors: Anchors = index === 0 ? [anchor, draft.anchors[1]] : [draft.anchors[0], anchor];
  return { ...draft, anchors, activeIndex: index, isModified: true };
}

/** A touch near a marker holds it without moving it, so a thumb need not cover the target. */
export function beginTouch(draft: MarkerDraft, point: Point, context: ViewContext): MarkerDraft {
  const index = findMarker(draft, point, GRAB_RADIUS, getVisibleIndices(draft, context));
  if (index === undefined) return { ...draft, isTapCancelled: false };
  const [x, y] = getMarkerPosition(draft, index);
  return {
    ...draft,
    isTapCancelled: false,
    activeIndex: index,
    grabOffset: [x - point[0], y - point[1]],
  };
}

/** `distance` is how far the pointer is from where the touch began. */
export function dragMarker(draft: MarkerDraft, [x, y]: Point, distance: number): MarkerDraft {
  const { activeIndex, grabOffset, unplacedIndex, isTapCancelled } = draft;
  if (!grabOffset) return draft;
  return {
    ...moveMarker(draft, activeIndex, [x + grabOffset[0], y + grabOffset[1]]),
    isTapCancelled: isTapCancelled || (unplacedIndex === null && distance > MIN_DRAG_DISTANCE),
  };
}

/** Default markers that were dragged count as placed, so a later tap only corrects one of them. */
export function finishDrag(draft: MarkerDraft, context: ViewContext): MarkerDraft {
  const isPlaced = draft.grabOffset && getVisibleIndices(draft, context).length === 2;
  return isPlaced ? { ...draft, unplacedIndex: null } : draft;
}

/**
 * A tap on a marker selects it, and one beside it corrects it. Any other tap places the first
 * marker, and the following tap the second.
 */
export function applyTap(draft: MarkerDraft, point: Point): MarkerDraft {
  if (draft.unplacedIndex === 1) {
    if (getDistance(getMarkerPosition(draft, 0), point) <= DOUBLE_TAP_RADIUS) return draft;
    return { ...moveMarker(draft, 1, point), unplacedIndex: null, isPlacedByTaps: true };
  }
  if (draft.unplacedIndex === null) {
    const tappedIndex = findMarker(draft, point, MARKER_RADIUS);
    if (tappedIndex !== undefined) return { ...draft, activeIndex: tappedIndex };
    const markerDistance = getDistance(getMarkerPosition(draft, 0), getMarkerPosition(draft, 1));
    const nearIndex = findMarker(draft, point, markerDistance);
    if (nearIndex !== undefined) return moveMarker(draft, nearIndex, point);
  }
  return { ...moveMarker(draft, 0, point), unplacedIndex: 1 };
}

/** Activates a marker without a pointer, and pans as far as needed to show it. */
export function selectMarker(
  draft: MarkerDraft,
  index: MarkerIndex,
  context: ViewContext,
): MarkerDraft {
  const { stageSize } = context;
  const position = getMarkerPosition(draft, index);
  const visiblePosition: Point = [
    clampNumber(position[0], MARKER_RADIUS, stageSize.width - MARKER_RADIUS),
    clampNumber(position[1], MARKER_RADIUS, stageSize.height - MARKER_RADIUS),
  ];
  const view = transformView(draft.view, 1, position, visiblePosition);
  const isVisible = getVisibleIndices(draft, context).includes(index);
  return {
    ...draft,
    view,
    activeIndex: index,
    unplacedIndex: isVisible ? draft.unplacedIndex : null,
  };
}

export function nudgeMarker(
  draft: MarkerDraft,
  offset: Point,
  context: ViewContext,
  index = draft.activeIndex,
): MarkerDraft {
  const [x, y] = getMarkerPosition(draft, index);
  const moved = moveMarker(draft, index, [x + offset[0], y + offset[1]]);
  return selectMarker({ ...moved, unplacedIndex: null }, index, context);
}

export function swapMarkers(draft: MarkerDraft): MarkerDraft {
  const [first, second] = draft.anchors;
  return { ...draft, anchors: [second, first], unplacedIndex: null, isModified: true };
}

/** A negative `stepCount` zooms out. */
export function zoomOnMarker(
  draft: MarkerDraft,
  stepCount: number,
  context: ViewContext,
): MarkerDraft {
  const { width, height } = context.stageSize;
  const [x, y] = getMarkerPosition(draft, draft.activeIndex);
  const isInView = draft.unplacedIndex !== 0 && x > 0 && x < width && y > 0 && y < height;
  const focus: Point = isInView ? [x, y] : [width / 2, height / 2];
  return { ...draft, view: zoomView(draft.view, ZOOM_STEP ** stepCount, focus, context) };
}

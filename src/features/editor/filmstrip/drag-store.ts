import { createStore, type StoreApi } from 'zustand';

import { clampNumber } from '@/core/math';

import { getEdgeDepth, getIndexAtOffset, getItemOffset } from './metrics';

const EDGE_SPEED_PER_MS = 0.5;
/** The speed doubles in this time at an edge, so that a drag crosses thousands of photos. */
const DOUBLING_TIME_MS = 900;
const MAX_SPEED_FACTOR = 64;

export interface DragState {
  readonly scrollOffset: number;
  readonly viewportWidth: number;
  /** Null outside a drag. */
  readonly draggedPhotoId: string | null;
  readonly pointerX: number;
  readonly edgeDurationMs: number;
}

/** Gesture callbacks and the scroll loop read this state between renders. */
export function createDragStore(viewportWidth: number): StoreApi<DragState> {
  return createStore<DragState>(() => ({
    scrollOffset: 0,
    viewportWidth,
    draggedPhotoId: null,
    pointerX: 0,
    edgeDurationMs: 0,
  }));
}

export function getDropIndex({ scrollOffset, pointerX }: DragState, photoCount: number): number {
  return clampNumber(getIndexAtOffset(scrollOffset + pointerX), 0, photoCount - 1);
}

/** Returns the state after the pointer has stayed at its position for `elapsedMs`. */
export function advanceEdgeScroll(
  state: DragState,
  photoCount: number,
  elapsedMs: number,
): DragState {
  const depth = getEdgeDepth(state.pointerX, state.viewportWidth);
  const edgeDurationMs = depth === 0 ? 0 : state.edgeDurationMs + elapsedMs;
  const speed =
    depth *
    EDGE_SPEED_PER_MS *
    Math.min(MAX_SPEED_FACTOR, 2 ** (edgeDurationMs / DOUBLING_TIME_MS));
  const maxOffset = Math.max(0, getItemOffset(photoCount + 1) - state.viewportWidth);
  return {
    ...state,
    edgeDurationMs,
    scrollOffset: clampNumber(state.scrollOffset + speed * elapsedMs, 0, maxOffset),
  };
}

/** Returns the position of item `index` while item `draggedIndex` is held over `dropIndex`. */
export function getShiftedIndex(index: number, draggedIndex: number, dropIndex: number): number {
  if (index === draggedIndex) return dropIndex;
  if (index > draggedIndex && index <= dropIndex) return index - 1;
  return index < draggedIndex && index >= dropIndex ? index + 1 : index;
}

import { SPACING } from '@/constants/theme';
import { clampNumber } from '@/core/math';

export const STILL_WIDTH = 48;
export const STILL_HEIGHT = 64;
export const ITEM_PITCH = STILL_WIDTH + SPACING.sm;
export const HOLD_DURATION_MS = 300;

const EDGE_WIDTH = 56;

/** Returns the left edge of item `index` in the scroll content. */
export function getItemOffset(index: number): number {
  return SPACING.md + index * ITEM_PITCH;
}

/** Returns the index of the item at `contentX`. It is outside the photos before and after them. */
export function getIndexAtOffset(contentX: number): number {
  return Math.floor((contentX - SPACING.md + SPACING.sm / 2) / ITEM_PITCH);
}

/** Returns how far `pointerX` is inside the left (-1..0) or right (0..1) scrolling edge. */
export function getEdgeDepth(pointerX: number, viewportWidth: number): number {
  const overshoot = pointerX - clampNumber(pointerX, EDGE_WIDTH, viewportWidth - EDGE_WIDTH);
  return clampNumber(overshoot / EDGE_WIDTH, -1, 1);
}

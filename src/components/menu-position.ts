import type { Size } from '@/core/geometry/types';
import { clampNumber } from '@/core/math';

const MENU_WIDTH = 220;
const MARGIN = 8;

export interface MenuAnchor extends Size {
  readonly x: number;
  readonly y: number;
}

export interface MenuPosition {
  readonly left: number;
  readonly width: number;
  readonly maxHeight: number;
  readonly top?: number;
  readonly bottom?: number;
}

/** Opens below the anchor, or above it when the menu does not fit and there is more room there. */
export function getMenuPosition(
  anchor: MenuAnchor,
  menuHeight: number,
  windowSize: Size,
  insets: { readonly top: number; readonly bottom: number },
): MenuPosition {
  const isOnLeft = anchor.x + anchor.width / 2 < windowSize.width / 2;
  const alignedLeft = isOnLeft ? anchor.x : anchor.x + anchor.width - MENU_WIDTH;
  const left = clampNumber(alignedLeft, MARGIN, windowSize.width - MENU_WIDTH - MARGIN);
  const top = anchor.y + anchor.height;
  const heightBelow = windowSize.height - insets.bottom - top - MARGIN;
  const heightAbove = anchor.y - insets.top - MARGIN;
  return heightBelow >= Math.min(menuHeight, heightAbove)
    ? { left, width: MENU_WIDTH, top, maxHeight: heightBelow }
    : { left, width: MENU_WIDTH, bottom: windowSize.height - anchor.y, maxHeight: heightAbove };
}

import { getShortSide } from '../geometry/size';
import type { Rect, Size } from '../geometry/types';

// Shares of a 9:16 screen on which TikTok and Reels draw their own controls.
const TOP_BAR_BOTTOM = 0.11;
const DESCRIPTION_TOP = 0.8;
const ACTION_COLUMN_LEFT = 0.87;
const ACTION_COLUMN_TOP = 0.42;
const MARGIN = 0.02;

/** Converts a share of the screen's height to output pixels. Those apps centre a video at full width. */
function getOutputY({ width, height }: Size, screenY: number): number {
  return Math.min(height, Math.max(0, height / 2 + ((screenY - 0.5) * width * 16) / 9));
}

/** Returns the rectangles of the output that the controls cover. */
export function getCoveredAreas(size: Size): Rect[] {
  const createArea = (left: number, top: number, bottom: number): Rect => ({
    x: left * size.width,
    y: getOutputY(size, top),
    width: (1 - left) * size.width,
    height: getOutputY(size, bottom) - getOutputY(size, top),
  });
  return [
    createArea(0, 0, TOP_BAR_BOTTOM),
    createArea(ACTION_COLUMN_LEFT, ACTION_COLUMN_TOP, DESCRIPTION_TOP),
    createArea(0, DESCRIPTION_TOP, 1),
  ].filter(({ height }) => height > 0);
}

/** Returns the rectangle of the output that is clear of the controls and of the edges. */
export function getSafeArea(size: Size): Rect {
  const margin = MARGIN * getShortSide(size);
  const y = Math.max(margin, getOutputY(size, TOP_BAR_BOTTOM));
  const bottom = Math.min(size.height - margin, getOutputY(size, DESCRIPTION_TOP));
  return { x: margin, y, width: ACTION_COLUMN_LEFT * size.width - margin, height: bottom - y };
}

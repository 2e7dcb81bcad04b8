import type { Size } from '../../geometry/types';
import { rotateRegion } from './region';
import type { SearchPass } from './types';

const COARSE_SIZE = 512;
const MEDIUM_SIZE = 864;
const FINE_SIZE = 1280;
/** Joins letters that fill the photo or stand far apart. */
const OVERVIEW_SIZE = 256;
/** The detector misses different lines at each contrast, so the passes alternate. */
export const HIGH_CONTRAST = 2.2;
const MAX_SCALE = 2;
const MIN_TILED_IMAGE_SIZE = 1700;
const TILE_SHARE = 0.56;

/** Returns a pass over the whole image, resized to `longSide`. */
export function createPass({ width, height }: Size, longSide: number, contrast = 1): SearchPass {
  return {
    area: { center: [width / 2, height / 2], width, height, angle: 0 },
    scale: Math.min(MAX_SCALE, longSide / Math.max(width, height)),
    contrast,
  };
}

export function getStandardPasses(imageSize: Size): SearchPass[] {
  return [
    createPass(imageSize, COARSE_SIZE),
    createPass(imageSize, MEDIUM_SIZE),
    createPass(imageSize, FINE_SIZE, HIGH_CONTRAST),
  ];
}

/** Four overlapping tiles at full resolution need a third of the memory of one pass. */
function getTilePasses({ width, height }: Size): SearchPass[] {
  if (Math.max(width, height) < MIN_TILED_IMAGE_SIZE) return [];
  const tile = { width: TILE_SHARE * width, height: TILE_SHARE * height, angle: 0 };
  const positions = [TILE_SHARE / 2, 1 - TILE_SHARE / 2];
  return positions.flatMap((y) =>
    positions.map((x): SearchPass => ({
      area: { ...tile, center: [x * width, y * height] },
      scale: 1,
      contrast: 1,
    })),
  );
}

export function getThoroughPasses(imageSize: Size): SearchPass[] {
  const mediumPass = createPass(imageSize, MEDIUM_SIZE, HIGH_CONTRAST);
  return [
    ...getStandardPasses(imageSize),
    createPass(imageSize, OVERVIEW_SIZE, HIGH_CONTRAST),
    { ...mediumPass, area: rotateRegion(mediumPass.area, 1) },
    ...getTilePasses(imageSize),
  ];
}

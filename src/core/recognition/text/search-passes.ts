import type { Size } from '../../geometry/types';
import type { CropRegion } from '../crop';
import { rotateRegion } from './region';

const COARSE_SIZE = 512;
const FINE_SIZE = 1280;
const MEDIUM_SIZE = 864;
/** Joins letters that fill the photo or stand far apart. */
const OVERVIEW_SIZE = 256;
const MAX_SCALE = 2;
const MIN_TILED_IMAGE_SIZE = 1700;
const TILE_SHARE = 0.56;

export interface SearchPass {
  readonly area: CropRegion;
  /** Detector pixels for each image pixel. */
  readonly scale: number;
}

/** Returns a pass over the whole image, resized to `longSide`. */
export function createPass({ width, height }: Size, longSide: number): SearchPass {
  return {
    area: { center: [width / 2, height / 2], width, height, angle: 0 },
    scale: Math.min(MAX_SCALE, longSide / Math.max(width, height)),
  };
}

export function getStandardPasses(imageSize: Size): SearchPass[] {
  return [createPass(imageSize, COARSE_SIZE), createPass(imageSize, FINE_SIZE)];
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
    })),
  );
}

export function getThoroughPasses(imageSize: Size): SearchPass[] {
  const mediumPass = createPass(imageSize, MEDIUM_SIZE);
  return [
    ...getStandardPasses(imageSize),
    createPass(imageSize, OVERVIEW_SIZE),
    mediumPass,
    { ...mediumPass, area: rotateRegion(mediumPass.area, 1) },
    ...getTilePasses(imageSize),
  ];
}

import type { Matrix, Size } from '../geometry/types';
import type { Scene } from './types';

/** Returns a scene with a single image, which by default is stretched over the whole scene. */
export function createImageScene(
  { width, height }: Size,
  matrix: Matrix = [width, 0, 0, height, 0, 0],
): Scene {
  return {
    width,
    height,
    layers: [{ type: 'image', source: { assetId: '', variant: 'photo' }, matrix }],
  };
}

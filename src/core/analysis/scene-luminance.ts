import { colord } from 'colord';

import { invertMatrix, transformPoint } from '../geometry/matrix';
import type { Point } from '../geometry/types';
import type { Layer, Scene } from '../scene/types';
import { computeLuma, GRID_SIZE } from './photo-statistics';

const SAMPLE_GRID_SIZE = 8;
export const SAMPLE_COUNT = SAMPLE_GRID_SIZE ** 2;

/** Returns the luma of a layer at a point of the scene, or undefined where it draws nothing. */
type LumaSampler = (point: Point) => number | undefined;

function createSampler(
  layer: Layer,
  lumaGrids: ReadonlyMap<string, Uint8Array | undefined>,
): LumaSampler {
  if (layer.type === 'text') return () => undefined;
  if (layer.type === 'fill') {
    // The opaque fill is the background. Translucent ones belong to small, static labels.
    const { r, g, b, a } = colord(layer.color).toRgb();
    return () => (a === 1 ? computeLuma(r, g, b) : undefined);
  }
  const grid = lumaGrids.get(layer.source.assetId);
  const sceneToImage = invertMatrix(layer.matrix);
  return (point) => {
    const [x, y] = transformPoint(sceneToImage, point);
    if (!grid || x < 0 || x >= 1 || y < 0 || y >= 1) return undefined;
    return (
      grid[Math.floor(y * GRID_SIZE) * GRID_SIZE + Math.floor(x * GRID_SIZE)]! * (layer.gain ?? 1)
    );
  };
}

/** Estimates the relative luminance at `SAMPLE_COUNT` points, from the luma grids by asset id. */
export function sampleSceneLuminance(
  scene: Scene,
  lumaGrids: ReadonlyMap<string, Uint8Array | undefined>,
): Float32Array {
  const samplers = scene.layers.map((layer) => createSampler(layer, lumaGrids)).reverse();
  return new Float32Array(SAMPLE_COUNT).map((_, index) => {
    const point: Point = [
      (((index % SAMPLE_GRID_SIZE) + 0.5) * scene.width) / SAMPLE_GRID_SIZE,
      ((Math.floor(index / SAMPLE_GRID_SIZE) + 0.5) * scene.height) / SAMPLE_GRID_SIZE,
    ];
    const luma = samplers.reduce<number | undefined>(
      (result, sampleLuma) => result ?? sampleLuma(point),
      undefined,
    );
    const value = Math.min(1, (luma ?? 0) / 255);
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
}

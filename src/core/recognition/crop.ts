import { invertMatrix, multiplyMatrices } from '../geometry/matrix';
import type { Matrix, Point, Size } from '../geometry/types';
import { createImageScene } from '../scene/image-scene';
import type { RasterImage, Rasterizer } from '../scene/rasterizer';
import type { Tensor } from './types';

/** A rectangle in image pixels, turned clockwise by `angle` radians about its centre. */
export interface CropRegion extends Size {
  readonly center: Point;
  readonly angle: number;
  /** Shears it into a parallelogram: the shift along its width for each pixel of height. */
  readonly slant?: number;
}

/** Maps pixels of a crop of `cropSize` to image pixels. Pass a size of 1 x 1 for 0..1 input. */
export function getCropMatrix(region: CropRegion, cropSize: Size): Matrix {
  const [cos, sin] = [Math.cos(region.angle), Math.sin(region.angle)];
  const { width, height, slant = 0 } = region;
  return multiplyMatrices(
    [cos, sin, slant * cos - sin, slant * sin + cos, ...region.center],
    [width / cropSize.width, 0, 0, height / cropSize.height, -width / 2, -height / 2],
  );
}

/** Renders `region` as a model input of shape [1, H, W, 4]. Pixels outside the image are black. */
export async function renderCrop(
  rasterizer: Rasterizer,
  image: RasterImage,
  region: CropRegion,
  { width, height }: Size,
): Promise<Tensor> {
  const matrix = multiplyMatrices(invertMatrix(getCropMatrix(region, { width, height })), [
    image.width,
    0,
    0,
    image.height,
    0,
    0,
  ]);
  const { data } = await rasterizer.renderPixels(
    createImageScene({ width, height }, matrix),
    () => image,
  );
  return { data, dims: [1, height, width, 4] };
}

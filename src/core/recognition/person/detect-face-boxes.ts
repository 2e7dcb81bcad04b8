import { transformPoint } from '../../geometry/matrix';
import type { Point } from '../../geometry/types';
import type { RasterImage } from '../../scene/rasterizer';
import { type CropRegion, getCropMatrix, renderCrop } from '../crop';
import { getOutput } from '../model-output';
import type { DetectorContext, Tensor } from '../types';

/** A square around a face, in image pixels. It is level with `eyes`. */
export interface FaceBox {
  readonly center: Point;
  readonly size: number;
  /** The left and right eye as they appear in the upright face. */
  readonly eyes: readonly [Point, Point];
  readonly score: number;
}

export type ModelContext = Pick<DetectorContext, 'rasterizer' | 'modelRuntime'>;

const INPUT_SIZE = { width: 192, height: 192 };
const ROW_LENGTH = 9;

/** Reads the point at `offset`, given in 0..1 of `region`, and converts it to image pixels. */
export function readRegionPoint(region: CropRegion, data: Tensor['data'], offset: number): Point {
  const matrix = getCropMatrix(region, { width: 1, height: 1 });
  return transformPoint(matrix, [data[offset]!, data[offset + 1]!]);
}

/** Runs the face detector once on the square `region`. Returns its faces, best first. */
export async function detectFaceBoxes(
  { rasterizer, modelRuntime }: ModelContext,
  image: RasterImage,
  region: CropRegion,
  minScore: number,
): Promise<FaceBox[]> {
  const pixels = await renderCrop(rasterizer, image, region, INPUT_SIZE);
  const { data } = getOutput(await modelRuntime.runModel('faceDetector', { pixels }), 'faces');
  const boxes: FaceBox[] = [];
  for (let offset = 0; offset < data.length && data[offset]! >= minScore; offset += ROW_LENGTH) {
    boxes.push({
      score: data[offset]!,
      center: readRegionPoint(region, data, offset + 1),
      size: data[offset + 3]! * region.width,
      eyes: [readRegionPoint(region, data, offset + 5), readRegionPoint(region, data, offset + 7)],
    });
  }
  return boxes;
}

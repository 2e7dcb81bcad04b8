import type { Point } from '../../geometry/types';
import type { RasterImage } from '../../scene/rasterizer';
import { renderCrop } from '../crop';
import { getOutput } from '../model-output';
import { type FaceBox, type ModelContext, readRegionPoint } from './detect-face-boxes';
import { getFaceRegion } from './face-regions';

export interface Face extends FaceBox {
  /** The outer and inner corner of the left eye, those of the right eye, and the nose base. */
  readonly landmarks: readonly Point[];
  /** Low when the mesh found no face. It is also high for many things that are not faces. */
  readonly presence: number;
}

const INPUT_SIZE = { width: 192, height: 192 };
/** The mesh was trained on crops with a margin of a quarter of the face on each side. */
const CROP_SCALE = 1.5;

/** Runs the face mesh once around `box`, and returns the box that the mesh gives. */
export async function locateLandmarks(
  { rasterizer, modelRuntime }: ModelContext,
  image: RasterImage,
  box: FaceBox,
): Promise<Face> {
  const region = getFaceRegion(box, CROP_SCALE);
  const pixels = await renderCrop(rasterizer, image, region, INPUT_SIZE);
  const outputs = await modelRuntime.runModel('faceMesh', { pixels });
  const { data } = getOutput(outputs, 'points');
  const readPoint = (index: number): Point => readRegionPoint(region, data, 2 * index);
  return {
    eyes: [readPoint(0), readPoint(1)],
    landmarks: [2, 3, 4, 5, 6].map(readPoint),
    center: readPoint(7),
    size: getOutput(outputs, 'size').data[0]! * region.width,
    presence: getOutput(outputs, 'presence').data[0]!,
    score: box.score,
  };
}

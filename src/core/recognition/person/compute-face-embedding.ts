import type { Point } from '../../geometry/types';
import { getMean } from '../../math';
import type { RasterImage } from '../../scene/rasterizer';
import { type CropRegion, renderCrop } from '../crop';
import { getOutput } from '../model-output';
import type { ModelContext } from './detect-face-boxes';
import type { Face } from './locate-landmarks';

const INPUT_SIZE = { width: 150, height: 150 };
/** The chip is the template's unit square with a margin of 0.25 on each side. */
const CHIP_SCALE = 1.5;
/** Where dlib's face chip has each of `Face.landmarks`. */
const TEMPLATE: readonly Point[] = [
  [0.12058, 0.21373],
  [0.33409, 0.22906],
  [0.85957, 0.2135],
  [0.64606, 0.22897],
  [0.49011, 0.6278],
];

function getCentroid(points: readonly Point[]): Point {
  return [getMean(points.map(([x]) => x)), getMean(points.map(([, y]) => y))];
}

/** Fits the similarity transform from TEMPLATE to `landmarks` by least squares. */
function getChipRegion(landmarks: readonly Point[]): CropRegion {
  const [templateX, templateY] = getCentroid(TEMPLATE);
  const [faceX, faceY] = getCentroid(landmarks);
  let [dotSum, crossSum, squaredLengthSum] = [0, 0, 0];
  TEMPLATE.forEach((templatePoint, index) => {
    const [sourceX, sourceY] = [templatePoint[0] - templateX, templatePoint[1] - templateY];
    const [targetX, targetY] = landmarks[index]!;
    dotSum += sourceX * targetX + sourceY * targetY;
    crossSum += sourceX * targetY - sourceY * targetX;
    squaredLengthSum += sourceX ** 2 + sourceY ** 2;
  });
  const [scaledCos, scaledSin] = [dotSum / squaredLengthSum, crossSum / squaredLengthSum];
  const [offsetX, offsetY] = [0.5 - templateX, 0.5 - templateY];
  const side = CHIP_SCALE * Math.hypot(scaledCos, scaledSin);
  return {
    center: [
      faceX + scaledCos * offsetX - scaledSin * offsetY,
      faceY + scaledSin * offsetX + scaledCos * offsetY,
    ],
    width: side,
    height: side,
    angle: Math.atan2(scaledSin, scaledCos),
  };
}

/** Returns 128 numbers whose Euclidean distance is small between photos of one person. */
export async function computeFaceEmbedding(
  { rasterizer, modelRuntime }: ModelContext,
  image: RasterImage,
  face: Face,
): Promise<Float32Array> {
  const pixels = await renderCrop(rasterizer, image, getChipRegion(face.landmarks), INPUT_SIZE);
  const outputs = await modelRuntime.runModel('faceEmbedding', { pixels });
  return Float32Array.from(getOutput(outputs, 'embedding').data);
}

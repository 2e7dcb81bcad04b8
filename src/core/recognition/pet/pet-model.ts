import { transformPoint } from '../../geometry/matrix';
import { getAngle, getMidpoint } from '../../geometry/point';
import type { Point, Size } from '../../geometry/types';
import type { RasterImage } from '../../scene/rasterizer';
import { type CropRegion, getCropMatrix, renderCrop } from '../crop';
import { getOutput } from '../model-output';
import type { FaceBox, ModelContext } from '../person/detect-face-boxes';
import type { Tensor } from '../types';

export interface PetHead extends FaceBox {
  readonly dogProbability: number;
  /** The lower of the two eyes' scores. */
  readonly eyeScore: number;
}

export interface ModelPass {
  readonly region: CropRegion;
  /** Multiples of `INPUT_ALIGNMENT`, with the aspect ratio of `region`. */
  readonly inputSize: Size;
}

/** Mirroring happens in the graph, so both views share the pixels. */
export interface RenderedPass extends ModelPass {
  readonly pixels: Tensor;
}

export interface ViewResult {
  /** Best first, in image pixels. The count is fixed, so the last scores are near 0. */
  readonly heads: readonly PetHead[];
  /** Appearance of the centre of the region. */
  readonly embedding: Float32Array;
}

export const INPUT_ALIGNMENT = 32;

/** Returns the levelled square of `margin` head sizes that is centred between the eyes. */
export function getHeadRegion({ eyes, size }: PetHead, margin: number): CropRegion {
  const side = size * margin;
  return { center: getMidpoint(...eyes), width: side, height: side, angle: getAngle(...eyes) };
}

export async function renderPass(
  { rasterizer }: ModelContext,
  image: RasterImage,
  pass: ModelPass,
): Promise<RenderedPass> {
  return { ...pass, pixels: await renderCrop(rasterizer, image, pass.region, pass.inputSize) };
}

/** Results are never mirrored. training/pet_training/graph.py defines the tensors. */
export async function runPetModel(
  { modelRuntime }: ModelContext,
  { region, inputSize, pixels }: RenderedPass,
  isMirrored = false,
): Promise<ViewResult> {
  const outputs = await modelRuntime.runModel('pet', {
    pixels,
    mirrorFlags: { data: Uint8Array.of(Number(isMirrored)), dims: [1] },
  });
  const heads = getOutput(outputs, 'heads');
  const [, headCount = 0, rowLength = 0] = heads.dims;
  const matrix = getCropMatrix(region, inputSize);

  function readHead(rowIndex: number): PetHead {
    const readValue = (column: number) => heads.data[rowIndex * rowLength + column]!;
    const readPoint = (column: number): Point =>
      transformPoint(matrix, [readValue(column), readValue(column + 1)]);
    return {
      score: readValue(0),
      dogProbability: readValue(1),
      eyeScore: readValue(2),
      eyes: [readPoint(3), readPoint(5)],
      center: readPoint(7),
      size: (readValue(9) * region.width) / inputSize.width,
    };
  }

  return {
    heads: Array.from({ length: headCount }, (_, index) => readHead(index)),
    embedding: Float32Array.from(getOutput(outputs, 'embeddings').data),
  };
}

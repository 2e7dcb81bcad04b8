import { transformPoint } from '../../geometry/matrix';
import { getAngle, getMidpoint } from '../../geometry/point';
import type { Point, Size } from '../../geometry/types';
import type { RasterImage } from '../../scene/rasterizer';
import { type CropRegion, getCropMatrix, renderCrop } from '../crop';
import { getOutput } from '../model-output';
import type { FaceBox, ModelContext } from '../person/detect-face-boxes';

export interface PetHead extends FaceBox {
  readonly dogProbability: number;
  /** The lower of the two eyes' scores. */
  readonly eyeScore: number;
}

export interface ModelPass {
  readonly region: CropRegion;
  /** Multiples of `INPUT_ALIGNMENT`, with the aspect ratio of `region`. */
  readonly inputSize: Size;
  /** Adds a second view, the mirror image. */
  readonly includesMirror?: boolean;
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

/** Returns one result for each view. training/pet_training/graph.py defines the tensors. */
export async function runPetModel(
  { rasterizer, modelRuntime }: ModelContext,
  image: RasterImage,
  { region, inputSize, includesMirror }: ModelPass,
): Promise<ViewResult[]> {
  const mirrorFlags = includesMirror ? [0, 1] : [0];
  const outputs = await modelRuntime.runModel('pet', {
    pixels: await renderCrop(rasterizer, image, region, inputSize),
    mirrorFlags: { data: Uint8Array.from(mirrorFlags), dims: [mirrorFlags.length] },
  });
  const heads = getOutput(outputs, 'heads');
  const embeddings = getOutput(outputs, 'embeddings');
  const [, headCount = 0, rowLength = 0] = heads.dims;
  const [, embeddingSize = 0] = embeddings.dims;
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

  return mirrorFlags.map((_, viewIndex) => ({
    heads: Array.from({ length: headCount }, (_, index) => readHead(viewIndex * headCount + index)),
    embedding: Float32Array.from(
      embeddings.data.subarray(viewIndex * embeddingSize, (viewIndex + 1) * embeddingSize),
    ),
  }));
}

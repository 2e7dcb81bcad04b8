import type { Size } from '../../geometry/types';
import type { RasterImage } from '../../scene/rasterizer';
import type { ModelContext } from '../person/detect-face-boxes';
import {
  INPUT_ALIGNMENT,
  type ModelPass,
  type PetHead,
  renderPass,
  runPetModel,
} from './pet-model';

/** One run on the whole photo. The model finds heads of about 20 to 180 input pixels. */
export interface Search {
  /** Geometric mean of the input's sides, so that the cost is equal for every aspect ratio. */
  readonly meanSide: number;
  readonly quarterTurnCount: number;
  readonly minScore: number;
}

export const SCREENING_SEARCH: Search = { meanSide: 166, quarterTurnCount: 0, minScore: 0.2 };
export const PRIMARY_SEARCH: Search = { meanSide: 221, quarterTurnCount: 0, minScore: 0.2 };

/** For a close-up, a distant pet, and a sideways or upside-down one. */
export const FALLBACK_SEARCHES: readonly Search[] = [
  { meanSide: 111, quarterTurnCount: 0, minScore: 0.2 },
  { meanSide: 184, quarterTurnCount: 1, minScore: 0.3 },
  { meanSide: 184, quarterTurnCount: 3, minScore: 0.3 },
  { meanSide: 498, quarterTurnCount: 0, minScore: 0.35 },
];

export const THOROUGH_SEARCH: Search = { meanSide: 776, quarterTurnCount: 0, minScore: 0.45 };

/** Limits the long side of a panorama's input, in units of `meanSide`. */
const MAX_ELONGATION = 2.5;

function createPass({ width, height }: Size, { meanSide, quarterTurnCount }: Search): ModelPass {
  const scale =
    meanSide / Math.max(Math.sqrt(width * height), Math.max(width, height) / MAX_ELONGATION);
  const alignLength = (length: number) =>
    Math.max(1, Math.ceil(Math.round(length * scale) / INPUT_ALIGNMENT)) * INPUT_ALIGNMENT;
  const isSideways = quarterTurnCount % 2 === 1;
  const inputSize = {
    width: alignLength(isSideways ? height : width),
    height: alignLength(isSideways ? width : height),
  };
  return {
    inputSize,
    region: {
      center: [width / 2, height / 2],
      width: inputSize.width / scale,
      height: inputSize.height / scale,
      angle: (quarterTurnCount * Math.PI) / 2,
    },
  };
}

/** Returns approximate heads, best first. */
export async function proposeHeads(
  context: ModelContext,
  image: RasterImage,
  search: Search,
): Promise<PetHead[]> {
  const pass = await renderPass(context, image, createPass(image, search));
  const { heads } = await runPetModel(context, pass);
  return heads.filter(({ score }) => score >= search.minScore);
}

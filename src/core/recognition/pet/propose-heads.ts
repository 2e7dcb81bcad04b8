import type { Size } from '../../geometry/types';
import type { RasterImage } from '../../scene/rasterizer';
import type { ModelContext } from '../person/detect-face-boxes';
import { INPUT_ALIGNMENT, type ModelPass, type PetHead, runPetModel } from './pet-model';

/** One run on the whole photo. The model finds heads of about 20 to 180 input pixels. */
export interface Search {
  readonly longSide: number;
  readonly quarterTurnCount: number;
  readonly minScore: number;
}

export const SCREENING_SEARCH: Search = { longSide: 192, quarterTurnCount: 0, minScore: 0.2 };
export const PRIMARY_SEARCH: Search = { longSide: 256, quarterTurnCount: 0, minScore: 0.2 };

/** For a close-up, a distant pet, and a sideways or upside-down one. */
export const FALLBACK_SEARCHES: readonly Search[] = [
  { longSide: 128, quarterTurnCount: 0, minScore: 0.2 },
  { longSide: 224, quarterTurnCount: 1, minScore: 0.3 },
  { longSide: 224, quarterTurnCount: 3, minScore: 0.3 },
  { longSide: 576, quarterTurnCount: 0, minScore: 0.35 },
];

export const THOROUGH_SEARCH: Search = { longSide: 896, quarterTurnCount: 0, minScore: 0.45 };

function createPass({ width, height }: Size, { longSide, quarterTurnCount }: Search): ModelPass {
  const scale = longSide / Math.max(width, height);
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
  const views = await runPetModel(context, image, createPass(image, search));
  return views.flatMap(({ heads }) => heads).filter(({ score }) => score >= search.minScore);
}

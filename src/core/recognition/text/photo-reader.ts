import type { CacheKey } from '../../cache-store';
import type { Size } from '../../geometry/types';
import { decodeJson, encodeJson } from '../../json-bytes';
import { clampNumber } from '../../math';
import { type CropRegion, getCropMatrix, renderCrop } from '../crop';
import { getOutput } from '../model-output';
import type { DetectorContext, ModelName, PhotoLoader, Tensor } from '../types';
import { extractRegions } from './extract-regions';
import { BLANK, type Line, type SearchPass, type Step } from './types';

const DETECTOR_STRIDE = 32;
const LINE_HEIGHT = 48;
const DRAFT_HEIGHT = 32;
const PIXELS_PER_STEP = 8;
const MIN_STEP_COUNT = 5;
const MAX_STEP_COUNT = 200;
const MIN_CLASS_PROBABILITY = 0.001;
/** Increase it when a change of a model or of `extractRegions` makes stored readings stale. */
const READING_VERSION = 2;

/** The model results of one photo, keyed by the crop that produced them. */
interface Reading {
  readonly photoSize: Size;
  readonly imageSize: Size;
  readonly regions: Record<string, readonly CropRegion[]>;
  readonly steps: Record<string, readonly Step[]>;
}

/** Runs the text models on crops of one photo. Coordinates are pixels of `imageSize`. */
export interface PhotoReader extends Pick<Reading, 'photoSize' | 'imageSize'> {
  /** Returns the text lines, largest first. */
  detectRegions(pass: SearchPass): Promise<readonly CropRegion[]>;
  /** `stretch` multiplies the width of the crop. */
  readLine(region: CropRegion, stretch?: number): Promise<Line>;
  /** Costs less than half of `readLine`. */
  readDraft(region: CropRegion): Promise<Line>;
  saveReading(): Promise<void>;
}

function getCropKey({ center, width, height, angle, slant = 0 }: CropRegion, size: Size): string {
  return [...center, width, height, angle, slant, size.width, size.height].join();
}

function parseSteps(outputs: Record<string, Tensor>): Step[] {
  const codePoints = getOutput(outputs, 'codePoints').data;
  const { data: probabilities, dims } = getOutput(outputs, 'probabilities');
  const [, stepCount = 0, classCount = 0] = dims;
  return Array.from({ length: stepCount }, (_, stepIndex) => {
    const step: Record<string, number> = {};
    for (let index = stepIndex * classCount; index < (stepIndex + 1) * classCount; index++) {
      const [codePoint, probability] = [codePoints[index]!, probabilities[index]!];
      if (probability < MIN_CLASS_PROBABILITY) break;
      const character = codePoint === 0 ? BLANK : String.fromCodePoint(codePoint);
      step[character] = Number(((step[character] ?? 0) + probability).toFixed(4));
    }
    return step;
  });
}

/**
 * The cache only memoises model runs, so results do not depend on earlier searches.
 * The photo is decoded when the first crop is missing from it.
 */
export async function createPhotoReader(
  { rasterizer, modelRuntime, cacheStore }: DetectorContext,
  { namespace, assetId }: Omit<CacheKey, 'variant'>,
  loadPhoto: PhotoLoader,
  maxSize: number,
): Promise<PhotoReader> {
  async function createReading(): Promise<Reading> {
    const { width, height, originalSize } = await loadPhoto(maxSize);
    return { photoSize: originalSize, imageSize: { width, height }, regions: {}, steps: {} };
  }

  const cacheKey = { namespace, assetId, variant: `reading-${READING_VERSION}-${maxSize}` };
  const bytes = await cacheStore.read(cacheKey);
  const reading = (bytes && decodeJson<Reading>(bytes)) ?? (await createReading());
  let isModified = false;

  async function runModel(
    name: ModelName,
    region: CropRegion,
    size: Size,
    otherInputs?: Record<string, Tensor>,
  ): Promise<Record<string, Tensor>> {
    const pixels = await renderCrop(rasterizer, await loadPhoto(maxSize), region, size);
    isModified = true;
    return modelRuntime.runModel(name, { pixels, ...otherInputs });
  }

  async function runDetector({ area, contrast }: SearchPass, size: Size): Promise<CropRegion[]> {
    const outputs = await runModel('textDetector', area, size, {
      contrastPercent: { data: Uint8Array.of(Math.round(100 * contrast)), dims: [1] },
    });
    const mask = {
      runEdges: getOutput(outputs, 'runEdges').data,
      runSums: getOutput(outputs, 'runSums').data,
    };
    return extractRegions(mask, getCropMatrix(area, size));
  }

  async function readSteps(
    region: CropRegion,
    height: number,
    stretch: number,
  ): Promise<readonly Step[]> {
    const width = (stretch * height * region.width) / region.height;
    const stepCount = clampNumber(
      Math.round(width / PIXELS_PER_STEP),
      MIN_STEP_COUNT,
      MAX_STEP_COUNT,
    );
    const size = { width: stepCount * PIXELS_PER_STEP, height };
    return (reading.steps[getCropKey(region, size)] ??= parseSteps(
      await runModel('textRecognizer', region, size),
    ));
  }

  return {
    photoSize: reading.photoSize,
    imageSize: reading.imageSize,

    async detectRegions(pass) {
      const { area, scale, contrast } = pass;
      const getInputLength = (length: number): number =>
        DETECTOR_STRIDE * Math.max(1, Math.round((length * scale) / DETECTOR_STRIDE));
      const size = { width: getInputLength(area.width), height: getInputLength(area.height) };
      const key = `${getCropKey(area, size)},${contrast}`;
      return (reading.regions[key] ??= await runDetector(pass, size));
    },

    async readLine(region, stretch = 1) {
      return { region, steps: await readSteps(region, LINE_HEIGHT, stretch) };
    },

    async readDraft(region) {
      return { region, steps: await readSteps(region, DRAFT_HEIGHT, 1), isDraft: true };
    },

    async saveReading() {
      if (isModified) await cacheStore.write(cacheKey, encodeJson(reading));
    },
  };
}

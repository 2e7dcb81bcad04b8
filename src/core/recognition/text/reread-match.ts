import type { CropRegion } from '../crop';
import { isConfident, type Match } from './match-query';
import type { PhotoReader } from './photo-reader';
import { areOverlapping, rotateRegion } from './region';
import type { Line } from './types';

/** The height in detector pixels to which an uncertain word is enlarged or reduced. */
const DETECTION_TEXT_HEIGHT = 28;
/** Characters added to the width of a crop, so that the rest of a longer word stays visible. */
const CONTEXT_CHARACTER_COUNT = 3;
const MAX_SLANT = 0.8;

/** `characterAspect` is the width of one character as a share of the model input's height. */
const CROP_VARIANTS = [
  { heightFactor: 1.4, characterAspect: 0.55 },
  { heightFactor: 1.05, characterAspect: 0.7 },
  { heightFactor: 1.2, characterAspect: 0.42 },
];

/** Detects lines again around `word`, levelled and at the size that suits the detector best. */
async function redetectRegions(reader: PhotoReader, word: CropRegion): Promise<CropRegion[]> {
  const area = { ...word, width: word.width + 4 * word.height, height: 4 * word.height };
  const regions = await reader.detectRegions({
    area,
    scale: DETECTION_TEXT_HEIGHT / word.height,
    contrast: 1,
  });
  return regions
    .filter((region) => areOverlapping(word, region))
    .map((region) => (Math.cos(region.angle - word.angle) < 0 ? rotateRegion(region, 2) : region));
}

/** Reads an uncertain match again from other crops, and returns the best result. */
export async function rereadMatch(
  reader: PhotoReader,
  match: Match,
  characterCount: number,
  matchLine: (line: Line) => Match[],
): Promise<Match> {
  let best = match;
  async function rereadRegion(region: CropRegion, stretch?: number): Promise<void> {
    for (const other of matchLine(await reader.readLine(region, stretch))) {
      if (other.confidence > best.confidence) best = other;
    }
  }

  for (const region of await redetectRegions(reader, match.region)) await rereadRegion(region);
  for (const { heightFactor, characterAspect } of CROP_VARIANTS) {
    if (isConfident(best)) break;
    const word = best.region;
    const pitch = word.width / characterCount;
    const height = heightFactor * word.height;
    // On a sign seen from the side, the baseline is tilted but the stems stay vertical.
    const slant = Math.abs(Math.tan(word.angle)) < MAX_SLANT ? Math.tan(word.angle) : 0;
    await rereadRegion(
      { ...word, width: word.width + CONTEXT_CHARACTER_COUNT * pitch, height, slant },
      (characterAspect * height) / pitch,
    );
  }
  return best;
}

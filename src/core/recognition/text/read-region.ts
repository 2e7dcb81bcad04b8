import type { CropRegion } from '../crop';
import { getMeanProbability } from './ctc';
import type { PhotoReader } from './photo-reader';
import { containsPoint, getRegionCorners, rotateRegion } from './region';
import type { Line } from './types';
import { getCharacterTokens } from './word-geometry';

/** A line with this mean probability needs no reading in another direction. */
const MIN_CLEAR_PROBABILITY = 0.85;
const MIN_CERTAIN_PROBABILITY = 0.95;
const STEEP_ANGLE = Math.PI / 3;

/** Each character counts by how far its probability exceeds one half. */
function getEvidence(line: Line): number {
  return getCharacterTokens(line).reduce((sum, { probability }) => sum + probability - 0.5, 0);
}

export function isClearLine(line: Line): boolean {
  return getMeanProbability(getCharacterTokens(line)) > MIN_CLEAR_PROBABILITY;
}

function isCertainLine(line: Line): boolean {
  return (
    isClearLine(line) &&
    getCharacterTokens(line).every(({ probability }) => probability > MIN_CERTAIN_PROBABILITY)
  );
}

/**
 * Reads `region` in its most legible direction. The choice ignores the query, so that an upright
 * "6" or "ON" is never turned into "9" or "NO".
 */
export async function readRegion(
  reader: PhotoReader,
  region: CropRegion,
  { canBeUpsideDown, isDraft }: { canBeUpsideDown: boolean; isDraft?: boolean },
): Promise<Line> {
  const isSteep = Math.abs(Math.cos(region.angle)) < Math.cos(STEEP_ANGLE);
  const forward = Math.cos(region.angle) < 0 ? rotateRegion(region, 2) : region;
  const directions = isSteep || canBeUpsideDown ? [forward, rotateRegion(forward, 2)] : [forward];
  // One upright character is higher than wide, like a short word on its side.
  if (isSteep && region.width < 2.2 * region.height) {
    directions.unshift(rotateRegion(region, Math.sin(region.angle) > 0 ? -1 : 1));
  }
  // A draft of upside-down text can be clear.
  const isLegible = isDraft ? isCertainLine : isClearLine;
  const lines: Line[] = [];
  for (const direction of directions) {
    const line = await (isDraft ? reader.readDraft(direction) : reader.readLine(direction));
    if (Math.cos(direction.angle) > Math.cos(STEEP_ANGLE) && isLegible(line)) return line;
    lines.push(line);
  }
  return lines.reduce((best, line) => (getEvidence(line) > getEvidence(best) ? line : best));
}

/** Returns a line that covers all of `region` and leaves no doubt about any character. */
export function findCertainLine(lines: readonly Line[], region: CropRegion): Line | undefined {
  const { width, height } = region;
  const core = { ...region, width: Math.max(0, width - height / 2), height: height / 2 };
  return lines.find(
    (line) =>
      line.region.height < 1.5 * height &&
      line.region.width < width + height &&
      getRegionCorners(core).every((corner) => containsPoint(line.region, corner)) &&
      isCertainLine(line),
  );
}

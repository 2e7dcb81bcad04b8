import type { CropRegion } from '../crop';
import { isContinuation } from './line-sequences';
import { isConfident, type Match, matchQuery } from './match-query';
import type { PhotoReader } from './photo-reader';
import { isNearMatch, isPlausibleMatch, rankMatches } from './rank-matches';
import { isClearLine } from './read-region';
import { rereadMatch } from './reread-match';
import { scanRegions } from './scan-regions';
import { getStandardPasses, getThoroughPasses } from './search-passes';
import type { Line, SearchPass } from './types';

// These three limits apply to each pass.
const MAX_LINE_COUNT = 40;
const MAX_SLANTED_LINE_COUNT = 2;
const MAX_REREAD_COUNT = 2;
/** Straightens italic and script lettering. */
const ITALIC_SLANT = -0.4;
const ITALIC_STRETCH = 1.25;
/** The narrowest character, as a share of a region's height. */
const MIN_CHARACTER_ASPECT = 0.2;

/** Returns the regions that, with their neighbours, are long enough for the query, highest first. */
function selectRegions(allRegions: readonly CropRegion[], characterCount: number): CropRegion[] {
  const regions = allRegions.slice(0, MAX_LINE_COUNT);
  const getCapacity = (region: CropRegion): number =>
    regions
      .filter(
        (other) =>
          other === region || isContinuation(region, other) || isContinuation(other, region),
      )
      .reduce((sum, { width, height }) => sum + width / height / MIN_CHARACTER_ASPECT, 0);
  return regions
    .filter((region) => getCapacity(region) >= characterCount)
    .sort((a, b) => b.height - a.height);
}

/** Searches from coarse to fine for any of the folded `spellings`. The best match comes first. */
export async function findMatches(
  reader: PhotoReader,
  spellings: readonly string[],
  isThorough: boolean,
): Promise<Match[]> {
  const characterCount = Math.min(...spellings.map(({ length }) => length));
  const earlierLines: Line[] = [];
  const matchLines = (lines: readonly Line[]): Match[] =>
    spellings.flatMap((spelling) => matchQuery(lines, spelling));

  async function runPass(pass: SearchPass): Promise<Match[]> {
    const regions = selectRegions(await reader.detectRegions(pass), characterCount);
    const { lines, matches } = await scanRegions(reader, regions, {
      earlierLines,
      canBeUpsideDown: pass.area.angle !== 0,
      isExhaustive: isThorough,
      matchLines,
    });
    earlierLines.push(...lines);

    if (isThorough && !matches.some(isConfident)) {
      const unclearLines = lines.filter((line) => !isClearLine(line));
      for (const { region } of unclearLines.slice(0, MAX_SLANTED_LINE_COUNT)) {
        const line = await reader.readLine({ ...region, slant: ITALIC_SLANT }, ITALIC_STRETCH);
        matches.push(...matchLines([line]));
      }
    }

    // A near match can be more prominent than a confident one, so it is always read again.
    const uncertainMatches = rankMatches(
      matches.filter(matches.some(isConfident) ? isNearMatch : isPlausibleMatch),
    ).filter((match) => !isConfident(match) && match.lineCount === 1);
    for (const match of uncertainMatches.slice(0, MAX_REREAD_COUNT)) {
      matches.push(await rereadMatch(reader, match, characterCount, (line) => matchLines([line])));
    }
    return matches;
  }

  const matches: Match[] = [];
  const getPasses = isThorough ? getThoroughPasses : getStandardPasses;
  for (const pass of getPasses(reader.imageSize)) {
    matches.push(...(await runPass(pass)));
    if (matches.some(isConfident)) break;
  }
  return rankMatches(matches.filter(isNearMatch));
}

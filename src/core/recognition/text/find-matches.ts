import type { CropRegion } from '../crop';
import { getLineSequences, isContinuation } from './line-sequences';
import { isConfident, type Match, matchQuery } from './match-query';
import type { PhotoReader } from './photo-reader';
import { readRegion } from './read-region';
import { areOverlapping, getArea } from './region';
import { rereadMatch } from './reread-match';
import { getStandardPasses, getThoroughPasses, type SearchPass } from './search-passes';
import type { Line } from './types';

const MAX_LINE_COUNT = 40;
const MAX_REREAD_COUNT = 2;
/** The narrowest character, as a share of a region's height. */
const MIN_CHARACTER_ASPECT = 0.2;

const MAX_WORD_ERROR_RATE = 0.3;
const MAX_SUBSTRING_ERROR_RATE = 0.2;

function isNearMatch({ errorRate, isWholeWord }: Match): boolean {
  return errorRate <= (isWholeWord ? MAX_WORD_ERROR_RATE : MAX_SUBSTRING_ERROR_RATE);
}

/** Confident matches by size, then the others by confidence, with one entry for each word. */
function rankMatches(matches: readonly Match[]): Match[] {
  const distinct = [...matches]
    .sort((a, b) => b.confidence - a.confidence)
    .filter(
      (match, index, sorted) =>
        sorted.findIndex((other) => areOverlapping(match.region, other.region)) === index,
    );

  return [
    ...distinct.filter(isConfident).sort((a, b) => getArea(b.region) - getArea(a.region)),
    ...distinct.filter((match) => !isConfident(match)),
  ];
}

/** Returns the regions that, with their neighbours, are long enough for the query, largest first. */
function selectRegions(regions: readonly CropRegion[], characterCount: number): CropRegion[] {
  const getCapacity = (region: CropRegion): number =>
    regions
      .filter(
        (other) =>
          other === region || isContinuation(region, other) || isContinuation(other, region),
      )
      .reduce((sum, { width, height }) => sum + width / height / MIN_CHARACTER_ASPECT, 0);
  return regions
    .slice(0, MAX_LINE_COUNT)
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
  const matchLines = (lines: readonly Line[]): Match[] =>
    spellings.flatMap((spelling) => matchQuery(lines, spelling));

  async function runPass({ area, scale }: SearchPass): Promise<Match[]> {
    const lines: Line[] = [];
    const matches: Match[] = [];
    for (const region of selectRegions(await reader.detectRegions(area, scale), characterCount)) {
      const line = await readRegion(reader, region, area.angle !== 0);
      matches.push(...getLineSequences(line, lines).flatMap(matchLines));
      lines.push(line);
      // The remaining lines are smaller, so they hold no match that is more prominent.
      if (!isThorough && matches.some(isConfident)) break;
    }
    const uncertainMatches = rankMatches(
      matches.some(isConfident) ? matches.filter(isNearMatch) : matches,
    )
      .filter((match) => !isConfident(match) && match.lineCount === 1)
      .slice(0, MAX_REREAD_COUNT);
    for (const match of uncertainMatches) {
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

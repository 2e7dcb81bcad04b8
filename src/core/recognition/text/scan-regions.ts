import type { CropRegion } from '../crop';
import { getLineSequences } from './line-sequences';
import { isConfident, type Match } from './match-query';
import type { PhotoReader } from './photo-reader';
import { isPlausibleMatch } from './rank-matches';
import { findCertainLine, isClearLine, readRegion } from './read-region';
import type { Line } from './types';

interface ScanOptions {
  /** The lines of the earlier passes. */
  readonly earlierLines: readonly Line[];
  readonly canBeUpsideDown: boolean;
  /** False ends the scan at the first confident match. */
  readonly isExhaustive: boolean;
  matchLines(lines: readonly Line[]): Match[];
}

/** Reads a draft of each of `regions` in order, and in full those that resemble the query. */
export async function scanRegions(
  reader: PhotoReader,
  regions: readonly CropRegion[],
  { earlierLines, canBeUpsideDown, isExhaustive, matchLines }: ScanOptions,
): Promise<{ lines: Line[]; matches: Match[] }> {
  const lines: Line[] = [];
  const matches: Match[] = [];

  function storeLine(index: number, line: Line): void {
    const fullLines = lines.filter(({ isDraft }) => !isDraft);
    if (!line.isDraft) matches.push(...getLineSequences(line, fullLines).flatMap(matchLines));
    lines[index] = line;
  }

  const resemblesQuery = (sequence: readonly Line[]): boolean =>
    matchLines(sequence).some((match) => isPlausibleMatch(match) || !sequence.every(isClearLine));

  for (const [index, region] of regions.entries()) {
    // The most prominent line is the query so often that its draft would save nothing.
    const isDraft = index > 0 || earlierLines.length > 0;
    const line =
      findCertainLine(earlierLines, region) ??
      (await readRegion(reader, region, { canBeUpsideDown, isDraft }));
    const similarLines = getLineSequences(line, lines).filter(resemblesQuery).flat();
    storeLine(index, line);
    for (const [otherIndex, other] of lines.entries()) {
      if (!other.isDraft || !similarLines.includes(other)) continue;
      storeLine(otherIndex, await readRegion(reader, regions[otherIndex]!, { canBeUpsideDown }));
    }
    if (!isExhaustive && matches.some(isConfident)) break;
  }
  return { lines, matches };
}

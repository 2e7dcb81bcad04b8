import { MAX_SUBJECT_TEXT_LENGTH } from '../../project/schema';
import { getMeanProbability } from './ctc';
import type { PhotoReader } from './photo-reader';
import { readRegion } from './read-region';
import { areOverlapping, getArea } from './region';
import { getStandardPasses } from './search-passes';
import type { Line, Token, Word } from './types';
import { getCharacterTokens, getPitch, hasWordGap, locateTokens } from './word-geometry';

const MAX_LINE_COUNT = 12;
/** With fewer words than this, the next pass runs too. */
const MIN_WORD_COUNT = 3;
const MIN_PROBABILITY = 0.8;

function splitWords(line: Line): Word[] {
  const tokens = getCharacterTokens(line);
  const pitch = getPitch(line, tokens);
  const groups: Token[][] = [];
  tokens.forEach((token, index) => {
    if (index === 0 || hasWordGap(line, pitch, tokens[index - 1]!, token)) groups.push([]);
    groups.at(-1)!.push(token);
  });
  return groups.map((group) => ({
    region: locateTokens(line, group).region,
    text: group.map(({ character }) => character.toUpperCase()).join(''),
    confidence: getMeanProbability(group),
  }));
}

/** A single character is more often a pattern or a logo than a word. */
function isLegible({ text, confidence }: Word): boolean {
  return confidence >= MIN_PROBABILITY && text.length > 1 && text.length <= MAX_SUBJECT_TEXT_LENGTH;
}

/** Returns the legible words of the largest lines in upper case, the most prominent first. */
export async function listWords(reader: PhotoReader): Promise<Word[]> {
  const words: Word[] = [];
  for (const pass of getStandardPasses(reader.imageSize)) {
    const regions = await reader.detectRegions(pass);
    for (const region of regions.slice(0, MAX_LINE_COUNT)) {
      const line = await readRegion(reader, region, { canBeUpsideDown: true });
      for (const word of splitWords(line).filter(isLegible)) {
        if (!words.some((other) => areOverlapping(other.region, word.region))) words.push(word);
      }
    }
    if (words.length >= MIN_WORD_COUNT) break;
  }
  return words.sort((a, b) => getArea(b.region) - getArea(a.region));
}

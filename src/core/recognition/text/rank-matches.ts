import { isConfident, type Match } from './match-query';
import { areOverlapping, getArea } from './region';

const MAX_WORD_ERROR_RATE = 0.3;
const MAX_SUBSTRING_ERROR_RATE = 0.2;

/** A weaker match is not offered to the user. */
export function isNearMatch({ errorRate, isWholeWord }: Match): boolean {
  return errorRate <= (isWholeWord ? MAX_WORD_ERROR_RATE : MAX_SUBSTRING_ERROR_RATE);
}

/** Whether another reading can confirm `match`. A few letters of another word match by chance. */
export function isPlausibleMatch(match: Match): boolean {
  return match.isWholeWord || isNearMatch(match);
}

/** Confident matches by size, then the others by confidence, with one entry for each word. */
export function rankMatches(matches: readonly Match[]): Match[] {
  const distinct: Match[] = [];
  for (const match of [...matches].sort((a, b) => b.confidence - a.confidence)) {
    if (!distinct.some(({ region }) => areOverlapping(region, match.region))) distinct.push(match);
  }
  return [
    ...distinct.filter(isConfident).sort((a, b) => getArea(b.region) - getArea(a.region)),
    ...distinct.filter((match) => !isConfident(match)),
  ];
}

import type { CropRegion } from '../crop';
import { decodeTokens } from './ctc';
import { isHanCharacter } from './fold-text';
import { getRegionPoint } from './region';
import { type Line, SEPARATOR, type Token } from './types';

/** The margin of a detected region around its letters, as a share of its height. */
export const LINE_MARGIN = 0.15;
/** From the top of a detected region, as a share of its height. The detector marks lines low. */
const LETTER_CENTER = 0.475;
/** Position of a character's centre inside the step that emits it. */
const STEP_CENTER_OFFSET = 0.4;
/** Distance from the nominal edge of an outer character to the edge of the word, in pitches. */
const EDGE_MARGIN = 0.1;
/** In pitches. Other characters have a width of 1. */
const CHARACTER_WIDTHS: Readonly<Record<string, number>> = {
  i: 0.6,
  j: 0.6,
  l: 0.7,
  1: 0.7,
  m: 1.4,
  w: 1.4,
};
/** The pitch of a single character, as a share of the region's height. */
const DEFAULT_PITCH = 0.55;
/** The model often omits a space. A trace of it, or a gap of this many pitches, also ends a word. */
const MIN_SEPARATOR_PROBABILITY = 0.02;
const MIN_WORD_GAP = 0.4;

function getCenterStep({ startStep, endStep }: Token): number {
  return (startStep + endStep) / 2 + STEP_CENTER_OFFSET;
}

function getWidth({ character }: Token): number {
  return CHARACTER_WIDTHS[character] ?? 1;
}

/** Returns the distance in pitches between the centres of two adjacent characters of a word. */
function getSpacing(left: Token, right: Token): number {
  return (getWidth(left) + getWidth(right)) / 2;
}

/** Returns the width in steps of an average character among `tokens`. */
export function getPitch({ region, steps }: Line, tokens: readonly Token[]): number {
  if (tokens.length < 2) return (DEFAULT_PITCH * region.height * steps.length) / region.width;
  const spacingSum = tokens
    .slice(1)
    .reduce((sum, token, index) => sum + getSpacing(tokens[index]!, token), 0);
  return (getCenterStep(tokens.at(-1)!) - getCenterStep(tokens[0]!)) / spacingSum;
}

export function getCharacterTokens(line: Line): Token[] {
  return decodeTokens(line.steps).filter(({ character }) => character !== SEPARATOR);
}

export function hasWordGap(line: Line, pitch: number, left: Token, right: Token): boolean {
  return (
    getCenterStep(right) - getCenterStep(left) > (getSpacing(left, right) + MIN_WORD_GAP) * pitch ||
    line.steps
      .slice(left.endStep + 1, right.startStep)
      .some((step) => (step[SEPARATOR] ?? 0) >= MIN_SEPARATOR_PROBABILITY)
  );
}

/** A missing token is the end of the line. Chinese has no gaps between words. */
function isWordBoundary(line: Line, pitch: number, left?: Token, right?: Token): boolean {
  if (!left || !right) return true;
  return (
    [left, right].some(({ character }) => character === '&' || isHanCharacter(character)) ||
    hasWordGap(line, pitch, left, right)
  );
}

/** Returns the box of consecutive `tokens`, and whether a word starts and ends with them. */
export function locateTokens(
  line: Line,
  tokens: readonly Token[],
): { region: CropRegion; isWholeWord: boolean } {
  const { width, height, angle } = line.region;
  const [first, last] = [tokens[0]!, tokens.at(-1)!];
  const lineTokens = getCharacterTokens(line);
  const previous = lineTokens.filter(({ endStep }) => endStep < first.startStep).at(-1);
  const next = lineTokens.find(({ startStep }) => startStep > last.endStep);
  const pitch = getPitch(line, tokens);
  const stepWidth = width / line.steps.length;
  const margin = LINE_MARGIN * height;

  // At the end of a line, the detected edge is a second estimate of the word's edge.
  function getInset(token: Token, centerStepCount: number, neighbor?: Token): number {
    const inset = (centerStepCount - (getWidth(token) / 2 + EDGE_MARGIN) * pitch) * stepWidth;
    return !neighbor && inset - margin < pitch * stepWidth ? (inset + margin) / 2 : inset;
  }
  const left = getInset(first, getCenterStep(first), previous);
  const right = width - getInset(last, line.steps.length - getCenterStep(last), next);
  return {
    region: {
      center: getRegionPoint(line.region, [(left + right) / 2 / width, LETTER_CENTER]),
      width: Math.max(stepWidth, right - left),
      height: height - 2 * margin,
      angle,
    },
    isWholeWord:
      isWordBoundary(line, pitch, previous, first) && isWordBoundary(line, pitch, last, next),
  };
}

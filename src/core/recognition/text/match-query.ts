import type { CropRegion } from '../crop';
import { CONFIDENCE_THRESHOLD } from '../types';
import { type Alignment, alignQuery, getMeanProbability, MISMATCH_COST } from './ctc';
import { isContinuation } from './line-sequences';
import { getBoundingRegion, getRegionCorners } from './region';
import { type Line, SEPARATOR, type Token } from './types';
import { LINE_MARGIN, locateTokens } from './word-geometry';

const MAX_ERROR_RATE = 0.5;
const MAX_COST = 2.5;
const MAX_COST_PER_CHARACTER = 0.5;
const PARTIAL_MATCH_FACTOR = 0.55;

export interface Match {
  readonly region: CropRegion;
  readonly confidence: number;
  /** The cost as a share of the query's characters that were misread. */
  readonly errorRate: number;
  readonly isWholeWord: boolean;
  readonly lineCount: number;
}

export function isConfident({ confidence }: { confidence: number }): boolean {
  return confidence >= CONFIDENCE_THRESHOLD;
}

/**
 * The cost that maps to CONFIDENCE_THRESHOLD. A longer query is less likely to match by chance,
 * but the limit stays below the cost of one character that the model rules out.
 */
function getCostLimit(characterCount: number): number {
  return Math.min(MAX_COST, MAX_COST_PER_CHARACTER * characterCount);
}

function getConfidence({ tokens, cost }: Alignment): number {
  const odds = CONFIDENCE_THRESHOLD / (1 - CONFIDENCE_THRESHOLD);
  return Math.min(getMeanProbability(tokens), odds / (odds + cost / getCostLimit(tokens.length)));
}

/** Assigns tokens of the joined steps of `lines` to their lines. */
function splitTokens(lines: readonly Line[], tokens: readonly Token[]): Token[][] {
  let nextOffset = 0;
  return lines.map(({ steps }) => {
    const offset = nextOffset;
    nextOffset += steps.length + 1;
    return tokens
      .map((token) => ({
        ...token,
        startStep: token.startStep - offset,
        endStep: token.endStep - offset,
      }))
      .filter(({ startStep }) => startStep >= 0 && startStep < steps.length);
  });
}

function addLineMargin(region: CropRegion): CropRegion {
  return { ...region, height: region.height / (1 - 2 * LINE_MARGIN) };
}

/** Returns the occurrences of the folded `query` that have characters on each of `lines`. */
export function matchQuery(lines: readonly Line[], query: string): Match[] {
  const steps = lines.flatMap((line) => [...line.steps, { [SEPARATOR]: 1 }]).slice(0, -1);
  const worstCost = query.length * MISMATCH_COST;
  return alignQuery(steps, query, MAX_ERROR_RATE * worstCost).flatMap((alignment) => {
    const tokensByLine = splitTokens(lines, alignment.tokens);
    if (!tokensByLine.every((tokens) => tokens.some(({ probability }) => probability > 0.5)))
      return [];
    const parts = lines.map((line, index) => locateTokens(line, tokensByLine[index]!));
    const regions = parts.map(({ region }) => region);
    const isWholeWord = parts.every((part) => part.isWholeWord);
    if (lines.length > 1 && !isWholeWord) return [];
    // A phrase that wraps in a paragraph has parts at opposite ends, unlike a stacked wordmark.
    const isCompact = regions
      .slice(1)
      .every((region, index) =>
        isContinuation(addLineMargin(regions[index]!), addLineMargin(region)),
      );
    const { angle } = regions.reduce((a, b) => (b.width > a.width ? b : a));
    return {
      region: getBoundingRegion(regions.flatMap(getRegionCorners), angle),
      confidence: getConfidence(alignment) * (isWholeWord && isCompact ? 1 : PARTIAL_MATCH_FACTOR),
      errorRate: alignment.cost / worstCost,
      isWholeWord,
      lineCount: lines.length,
    };
  });
}

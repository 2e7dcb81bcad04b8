import { BLANK, SEPARATOR, type Step, type Token } from './types';

const MIN_PROBABILITY = 0.001;
/** The cost of one character that the model rules out. */
export const MISMATCH_COST = -Math.log(MIN_PROBABILITY);

/** Characters that many typefaces draw alike. Each lends a share of its probability. */
const HOMOGLYPHS: Readonly<Record<string, readonly string[]>> = {
  o: ['0'],
  0: ['o'],
  i: ['l', '1'],
  l: ['i', '1'],
  1: ['i', 'l'],
};
const HOMOGLYPH_WEIGHT = 0.15;

export interface Alignment {
  /** One token for each character of the query. */
  readonly tokens: readonly Token[];
  /** Log-likelihood ratio of the best path to this one: 0 when the model read the query. */
  readonly cost: number;
}

/** Returns the most probable reading, separators included. */
export function decodeTokens(steps: readonly Step[]): Token[] {
  const tokens: Token[] = [];
  steps.forEach((step, stepIndex) => {
    const [character, probability] = Object.entries(step).reduce(
      (best, entry) => (entry[1] > best[1] ? entry : best),
      [BLANK, 0],
    );
    if (character !== BLANK) appendStep(tokens, character, stepIndex, probability);
  });
  return tokens;
}

/** Applies the CTC rule that equal characters at consecutive steps are one token. */
function appendStep(
  tokens: Token[],
  character: string,
  stepIndex: number,
  probability: number,
): void {
  const last = tokens.at(-1);
  if (last?.character === character && last.endStep === stepIndex - 1) {
    tokens[tokens.length - 1] = {
      ...last,
      endStep: stepIndex,
      probability: Math.max(probability, last.probability),
    };
  } else {
    tokens.push({ character, startStep: stepIndex, endStep: stepIndex, probability });
  }
}

function getProbability(step: Step, character: string): number {
  if (character === BLANK) return (step[BLANK] ?? 0) + (step[SEPARATOR] ?? 0);
  let probability = step[character] ?? 0;
  for (const homoglyph of HOMOGLYPHS[character] ?? []) {
    probability += HOMOGLYPH_WEIGHT * (step[homoglyph] ?? 0);
  }
  return probability;
}

interface PathNode {
  readonly parent: PathNode | undefined;
  readonly character: string;
  readonly stepIndex: number;
  readonly probability: number;
  readonly cost: number;
}

function selectCheaper(first?: PathNode, second?: PathNode): PathNode | undefined {
  return !first || (second && second.cost < first.cost) ? second : first;
}

function traceTokens(end: PathNode): Token[] {
  const path: PathNode[] = [];
  for (let node: PathNode | undefined = end; node; node = node.parent) path.push(node);
  const tokens: Token[] = [];
  for (const { character, stepIndex, probability } of path.reverse()) {
    if (character !== BLANK) appendStep(tokens, character, stepIndex, probability);
  }
  return tokens;
}

/** Viterbi search. Returns the disjoint occurrences of `query` up to `maxCost`, cheapest first. */
export function alignQuery(steps: readonly Step[], query: string, maxCost: number): Alignment[] {
  const states = Array.from(query)
    .flatMap((character) => [BLANK, character])
    .slice(1);
  const ends: PathNode[] = [];
  let previous: (PathNode | undefined)[] = [];
  steps.forEach((step, stepIndex) => {
    const maxProbability = Math.max(getProbability(step, BLANK), ...Object.values(step));
    previous = states.map((character, index) => {
      let parent = selectCheaper(previous[index], previous[index - 1]);
      // Only different characters can follow each other without a blank.
      if (character !== states[index - 2]) parent = selectCheaper(parent, previous[index - 2]);
      if (index === 0 && parent?.cost !== 0) parent = undefined;
      else if (!parent) return undefined;
      const probability = Math.max(MIN_PROBABILITY, getProbability(step, character));
      const cost = (parent?.cost ?? 0) + Math.max(0, Math.log(maxProbability / probability));
      return cost > maxCost ? undefined : { parent, character, stepIndex, probability, cost };
    });
    const end = previous.at(-1);
    if (end) ends.push(end);
  });

  const alignments: Alignment[] = [];
  for (const end of ends.sort((a, b) => a.cost - b.cost || b.stepIndex - a.stepIndex)) {
    const tokens = traceTokens(end);
    const isOverlapping = alignments.some(
      (other) =>
        tokens[0]!.startStep <= other.tokens.at(-1)!.endStep &&
        end.stepIndex >= other.tokens[0]!.startStep,
    );
    if (!isOverlapping) alignments.push({ tokens, cost: end.cost });
  }
  return alignments;
}

export function getMeanProbability(tokens: readonly Token[]): number {
  return tokens.reduce((sum, { probability }) => sum + probability, 0) / tokens.length;
}

import fc from 'fast-check';

import type { Point } from '../../geometry/types';
import { getLineSequences } from './line-sequences';
import { isConfident, matchQuery } from './match-query';
import { BLANK, type Line, type Step } from './types';

const STEP_WIDTH = 8;

/** Each character takes three steps. A Step in `characters` is an uncertain reading. */
function createLine(characters: Iterable<string | Step>, center: Point = [500, 100]): Line {
  const steps = Array.from(characters).flatMap((character) => [
    { [BLANK]: 1 },
    typeof character === 'string' ? { [character]: 1 } : character,
    { [BLANK]: 1 },
  ]);
  return { steps, region: { center, width: steps.length * STEP_WIDTH, height: 48, angle: 0 } };
}

function hasConfidentMatch(lines: Line[], query: string): boolean {
  return matchQuery(lines, query).some(isConfident);
}

describe('matchQuery', () => {
  it('locates any word between two others', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-h2-9]{1,20}$/), (word) => {
        const [match] = matchQuery([createLine(`xyz ${word} zyx`)], word);
        expect(match?.confidence).toBe(1);
        expect(Math.abs(match!.region.center[0] - 500)).toBeLessThan(STEP_WIDTH);
        expect(Math.abs(match!.region.width / STEP_WIDTH - 3 * word.length)).toBeLessThan(2);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['cafeteria', 'cafe'],
    ['cafe', 'cafes'],
    ['coffee', 'cofee'],
    ['cofee', 'coffee'],
    ['care', 'cafe'],
  ])('flags %s as a match for %s', (text, query) => {
    const matches = matchQuery([createLine(text)], query);
    expect(matches.map(isConfident)).toEqual([false]);
  });

  it('accepts a letter that was the model’s second choice', () => {
    expect(hasConfidentMatch([createLine(['c', 'a', { e: 0.6, f: 0.4 }, 'e'])], 'cafe')).toBe(true);
  });

  it('accepts a zero that stands for the letter O', () => {
    expect(hasConfidentMatch([createLine('h0tel')], 'hotel')).toBe(true);
  });

  it('needs no gap around a Chinese word', () => {
    expect(hasConfidentMatch([createLine('上海咖啡馆')], '咖啡')).toBe(true);
  });

  it('flags a phrase that wraps from the end of a long line to the start of the next', () => {
    const lines = [
      createLine('we sell a very good burger'),
      createLine('king size and with fries', [500, 150]),
    ];
    expect(matchQuery(lines, 'burgerking').map(isConfident)).toEqual([false]);
  });
});

describe('getLineSequences', () => {
  it('joins three stacked lines in reading order, and no distant line', () => {
    const [top, middle, bottom, distant] = [100, 150, 200, 600].map((y) =>
      createLine('word', [500, y]),
    );
    expect(getLineSequences(middle!, [bottom!, distant!, top!])).toEqual([
      [middle],
      [middle, bottom],
      [top, middle],
      [top, middle, bottom],
    ]);
  });
});

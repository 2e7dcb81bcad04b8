import fc from 'fast-check';

import { foldText, getSpellings } from './fold-text';
import { validateSubjectText } from './validate-subject-text';

describe('validateSubjectText', () => {
  it.each([
    [
      'readable',
      ['CAFE', 'Café', 'M', '7', '&', 'Ben & Jerry’s', 'Łódź', 'Phở', '咖啡', 'ＳＯＮＹ'],
    ],
    ['empty', ['', '  \n', '\u200b']],
    ['tooLong', ['a'.repeat(41)]],
    ['symbolsOnly', ['?!', '☕', '®']],
    ['unreadableScript', ['Кафе', 'καφέ', 'مقهى', 'カフェ', '카페', 'कैफे', 'Cafe Москва']],
  ])('reports %s', (expectedStatus, inputs) => {
    expect(inputs.map((input) => validateSubjectText(input).status)).toEqual(
      inputs.map(() => expectedStatus),
    );
  });

  it('counts a decomposed letter as one character', () => {
    expect(validateSubjectText('e\u0301'.repeat(40))).toEqual({
      text: 'é'.repeat(40),
      status: 'readable',
    });
  });

  it('trims the text and collapses its spaces', () => {
    expect(validateSubjectText('  Burger \u00a0 King\n').text).toBe('Burger King');
  });
});

describe('foldText', () => {
  it.each([
    ['CAFÉ', 'cafe\u0301'],
    ['McDonald’s', 'mcdonalds'],
    ['Coca-Cola™', 'coca cola'],
    ['H & M', 'ｈ＆ｍ'],
    ['Straße', 'STRASSE'],
    ['İSTANBUL', 'ıstanbul'],
  ])('equates %s and %s', (first, second) => {
    expect(foldText(first)).toBe(foldText(second));
  });

  it('ignores the Unicode form and spacing of any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(foldText(` ${text.normalize('NFD')} `)).toBe(foldText(text.normalize('NFC')));
      }),
      { seed: 1 },
    );
  });

  it('also spells ß as the model reads it', () => {
    expect(getSpellings('Maß')).toEqual(['mass', 'mab']);
  });
});

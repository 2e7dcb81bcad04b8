/** Latin letters without a Unicode decomposition, mapped to the letters that the model reads. */
const LETTER_SUBSTITUTIONS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'p',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  ŋ: 'n',
};

/**
 * Returns the characters that matching compares: lower-case letters without accents, digits and
 * `&`. Spaces, punctuation and symbols are dropped.
 */
export function foldText(text: string): string {
  const significantText = text
    // NFKD would turn a trademark sign into the letters TM.
    .replace(/[™℠]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    // U+02B0..U+02FF holds apostrophes and accents that Unicode classifies as letters.
    .replace(/[^\p{L}\p{N}&]|[\u02b0-\u02ff]/gu, '');
  return Array.from(significantText, (letter) => LETTER_SUBSTITUTIONS[letter] ?? letter).join('');
}

/** Returns the folded forms under which `text` can be read. The model reads ß as B. */
export function getSpellings(text: string): string[] {
  return [...new Set([foldText(text), foldText(text.replace(/[ßẞ]/g, 'b'))])].filter(Boolean);
}

export function isHanCharacter(character: string): boolean {
  return /^[\u4e00-\u9fff]$/.test(character);
}

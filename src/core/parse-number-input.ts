import type { NumberRange } from './math';

export interface NumberInputFormat {
  readonly range: NumberRange;
  readonly decimalCount: number;
  /** Factor for each accepted lower-case suffix. */
  readonly unitFactors: ReadonlyMap<string, number>;
}

const INPUT_PATTERN = /^([+-]?[\d.,']+)([a-z]*)$/;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}([.,']\d{3})+$/;

/** Folds full-width and Arabic-Indic digits, letter case and white space. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.')
    .replace(/\s/g, '')
    .toLowerCase();
}

/**
 * Reads a typed number with a decimal point or comma and an optional unit. Of the two readings of
 * `1,000`, which differ by a factor of 1000, the one inside `range` is returned.
 */
export function parseNumberInput(
  text: string,
  { range, decimalCount, unitFactors }: NumberInputFormat,
): number | 'invalid' | 'outOfRange' {
  const [, digits = '', unit = ''] = INPUT_PATTERN.exec(normalizeText(text)) ?? [];
  const factor = unit === '' ? 1 : unitFactors.get(unit);
  const readings = [
    ...(DECIMAL_PATTERN.test(digits) ? [digits.replace(',', '.')] : []),
    ...(GROUPED_PATTERN.test(digits) ? [digits.replace(/[.,']/g, '')] : []),
  ];
  if (factor === undefined || readings.length === 0) return 'invalid';
  const scale = 10 ** decimalCount;
  const values = readings.map((reading) => Math.round(Number(reading) * factor * scale) / scale);
  return values.find((value) => value >= range.min && value <= range.max) ?? 'outOfRange';
}

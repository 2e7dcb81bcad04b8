import { COLORS, type ThemeColor } from './theme';

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'accentText',
  'successText',
  'warningText',
  'dangerText',
] as const;
const PAIRS: [ThemeColor, readonly ThemeColor[]][] = [
  ['background', TEXT_COLORS],
  ['elevated', TEXT_COLORS],
  ['surface', TEXT_COLORS],
  ['control', ['text', 'accentText']],
  ['controlSelected', ['text']],
  ['accentTint', ['text', 'accentText']],
  ['warningTint', ['text', 'accentText']],
  ['dangerTint', ['text', 'accentText']],
  ['accent', ['onAccent']],
  ['destructive', ['onAccent']],
];

function parseColor(color: string): number[] {
  return color.startsWith('#')
    ? [...Buffer.from(color.slice(1), 'hex'), 1]
    : color.match(/[\d.]+/g)!.map(Number);
}

/** WCAG relative luminance of `color` composited over `fill`. */
function computeLuminance(color: string, fill: string): number {
  const [top, bottom] = [parseColor(color), parseColor(fill)];
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = (top[index]! * top[3]! + bottom[index]! * (1 - top[3]!)) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

test.each(Object.entries(COLORS))('%s text has a contrast of 4.5:1 on its fills', (_, colors) => {
  const failingPairs = PAIRS.flatMap(([fill, textColors]) =>
    textColors.flatMap((text) => {
      const values = [text, fill].map(
        (name) => computeLuminance(colors[name], colors[fill]) + 0.05,
      );
      return Math.max(...values) / Math.min(...values) < 4.5 ? `${text} on ${fill}` : [];
    }),
  );
  expect(failingPairs).toEqual([]);
});

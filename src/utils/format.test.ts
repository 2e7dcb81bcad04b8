import {
  formatByteCount,
  formatDuration,
  formatPreciseDuration,
  formatRelativeDate,
} from './format';

test.each([
  [0, '0:00', '0:00.0'],
  [250, '0:01', '0:00.3'],
  [9999.9999, '0:10', '0:10.0'],
  [10_500, '0:10', '0:10.5'],
  [59_960, '0:59', '1:00.0'],
  [600_000, '10:00', '10:00.0'],
])('%d ms reads %s and %s', (durationMs, expected, expectedPrecise) => {
  expect(formatDuration(durationMs)).toBe(expected);
  expect(formatPreciseDuration(durationMs)).toBe(expectedPrecise);
});

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [1_440_000, '1.4 MB'],
  [16_400_000, '16 MB'],
  [999_900_000, '1 GB'],
])('%d bytes read %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected.replace(' ', '\u00A0'));
});

test.each([
  ['2026-03-02T00:05', 'Today, 0:05'],
  ['2026-03-01T23:55', 'Yesterday'],
  ['2026-02-28T12:00', '28 Feb'],
  ['2025-12-28T12:00', '28 Dec 2025'],
])('%s reads %s by calendar day', (date, expected) => {
  expect(formatRelativeDate(date, new Date('2026-03-02T00:10'))).toBe(expected);
});

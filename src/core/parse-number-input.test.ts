import { parseNumberInput } from './parse-number-input';
import { BPM_FORMAT, MS_PER_PHOTO_FORMAT } from './timeline/input-formats';

test.each([
  ['120,5', 120.5],
  [' 120 bpm', 120],
  ['120.56BPM', 120.6],
  ['\u00a0１２８\u00a0', 128],
  ['١٢٠٫٥', 120.5],
  ['120,', 120],
  ['120,500', 120.5],
  ['39.9', 'outOfRange'],
  ['-120', 'outOfRange'],
  ['120 ms', 'invalid'],
  ['1e2', 'invalid'],
  ['1.2.3', 'invalid'],
  ['120constructor', 'invalid'],
  ['', 'invalid'],
])('BPM text %j gives %j', (text, expected) => {
  expect(parseNumberInput(text, BPM_FORMAT)).toBe(expected);
});

test.each([
  ['250 MS', 250],
  ['0,5 s', 500],
  ['1.250s', 1250],
  ['1,000', 1000],
  ['1.000', 1000],
  ['1 000', 1000],
  ['5001', 'outOfRange'],
  ['0.5', 'outOfRange'],
])('duration text %j gives %j', (text, expected) => {
  expect(parseNumberInput(text, MS_PER_PHOTO_FORMAT)).toBe(expected);
});

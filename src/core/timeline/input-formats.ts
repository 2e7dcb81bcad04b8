import type { NumberInputFormat } from '../parse-number-input';
import { BPM_RANGE, MS_PER_PHOTO_RANGE } from '../project/schema';

export const BPM_FORMAT: NumberInputFormat = {
  range: BPM_RANGE,
  decimalCount: 1,
  unitFactors: new Map([['bpm', 1]]),
};

export const MS_PER_PHOTO_FORMAT: NumberInputFormat = {
  range: MS_PER_PHOTO_RANGE,
  decimalCount: 0,
  unitFactors: new Map([
    ...['ms', 'msec', 'millisecond', 'milliseconds'].map((unit) => [unit, 1] as const),
    ...['s', 'sec', 'secs', 'second', 'seconds'].map((unit) => [unit, 1000] as const),
  ]),
};

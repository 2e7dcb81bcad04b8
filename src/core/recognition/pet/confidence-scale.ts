import { clampNumber } from '../../math';
import { CONFIDENCE_THRESHOLD } from '../types';

/** The values of a measure that map to a confidence of `CONFIDENCE_THRESHOLD` and of 1. */
export interface ConfidenceScale {
  readonly threshold: number;
  readonly certain: number;
}

export function mapToConfidence(value: number, { threshold, certain }: ConfidenceScale): number {
  const fraction = (value - threshold) / (certain - threshold);
  return clampNumber(CONFIDENCE_THRESHOLD + (1 - CONFIDENCE_THRESHOLD) * fraction, 0, 1);
}

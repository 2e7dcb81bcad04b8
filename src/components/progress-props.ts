import type { ViewProps } from 'react-native';

import { clampNumber } from '@/core/math';

export interface ProgressProps {
  /** The finished share in 0..1. */
  readonly fraction: number;
  /** The accessible name. */
  readonly label: string;
}

/** Rounds down, so that 100 means complete. */
export function getWholePercent(fraction: number): number {
  return Math.floor(clampNumber(fraction, 0, 1) * 100 + 1e-9);
}

export function getProgressAccessibilityProps(label: string, percent: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}

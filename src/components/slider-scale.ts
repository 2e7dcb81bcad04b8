import { clampNumber, type NumberRange } from '@/core/math';

export const THUMB_SIZE = 24;

/** Props of the transparent, platform-specific layer that operates a slider. */
export interface SliderInputProps {
  readonly label: string;
  readonly value: number;
  readonly valueText: string;
  readonly range: NumberRange;
  readonly step: number;
  readonly disabled: boolean;
  /** `isFinal` is false while a drag continues. */
  onInput(value: number, isFinal: boolean): void;
}

export function snapToStep(value: number, { min, max }: NumberRange, step: number): number {
  const snappedValue = min + Math.round((value - min) / step) * step;
  return clampNumber(Number(snappedValue.toFixed(6)), min, max);
}

export function getRangeFraction(value: number, { min, max }: NumberRange): number {
  return max > min ? clampNumber((value - min) / (max - min), 0, 1) : 0;
}

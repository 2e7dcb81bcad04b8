export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns the smallest element that is at least as large as the share `quantile` of `values`. */
export function getQuantile(values: ArrayLike<number>, quantile: number): number {
  const index = Math.max(0, Math.ceil(quantile * values.length) - 1);
  const value = Float64Array.from(values).sort()[index];
  if (value === undefined)
    throw new RangeError(`no quantile ${quantile} in ${values.length} values`);
  return value;
}

export function getMedian(values: ArrayLike<number>): number {
  return getQuantile(values, 0.5);
}

export function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeSigmoid(value: number): number {
  return 1 / (1 + Math.exp(-value));
}

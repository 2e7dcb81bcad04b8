export function computeSum(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index]!;
  return sum;
}

export function computeMean(values: ArrayLike<number>): number {
  return computeSum(values) / values.length;
}

export function computeRms(values: ArrayLike<number>): number {
  let energy = 0;
  for (let index = 0; index < values.length; index++) energy += values[index]! * values[index]!;
  return Math.sqrt(energy / values.length);
}

export function computeStandardDeviation(values: ArrayLike<number>): number {
  return Math.sqrt(computeRms(values) ** 2 - computeMean(values) ** 2);
}

/** Maximises `getScore` over `stepCount + 1` evenly spaced arguments from `start` to `end`. */
export function findMaximum(
  start: number,
  end: number,
  stepCount: number,
  getScore: (argument: number) => number,
): { argument: number; score: number } {
  let best = { argument: start, score: -Infinity };
  for (let step = 0; step <= stepCount; step++) {
    const argument = start + ((end - start) * step) / stepCount;
    const score = getScore(argument);
    if (score > best.score) best = { argument, score };
  }
  return best;
}

import type { Tensor } from './types';

export function getOutput(outputs: Record<string, Tensor>, name: string): Tensor {
  const tensor = outputs[name];
  if (!tensor) throw new RangeError(`name must be one of ${Object.keys(outputs)}, got ${name}`);
  return tensor;
}

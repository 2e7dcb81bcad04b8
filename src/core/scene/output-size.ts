import type { Size } from '../geometry/types';
import type { Aspect } from '../project/schema';

const ASPECT_RATIOS: Record<Aspect, number> = {
  '9:16': 9 / 16,
  '4:5': 4 / 5,
  '1:1': 1,
  '16:9': 16 / 9,
};

export function getOutputSize(aspect: Aspect, shortSide: number): Size {
  const ratio = ASPECT_RATIOS[aspect];
  return ratio < 1
    ? { width: shortSide, height: Math.round(shortSide / ratio) }
    : { width: Math.round(shortSide * ratio), height: shortSide };
}

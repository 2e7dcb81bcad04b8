import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_SIZE = { width: 360, height: 700 };

/** Whether the window is as narrow or as short as a small phone. */
export function useIsCompact(dimension: 'width' | 'height'): boolean {
  return useWindowDimensions()[dimension] < MIN_REGULAR_SIZE[dimension];
}

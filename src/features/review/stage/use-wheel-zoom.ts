import type { View } from 'react-native';

import type { Point } from '@/core/geometry/types';

export type ZoomHandler = (factor: number, focus: Point) => void;

/** Phones zoom by pinching. */
export function useWheelZoom(_view: View | null, _onZoom: ZoomHandler): void {}

import type { View } from 'react-native';

import type { ZoomHandler } from './zoom-handler';

/** Phones zoom by pinching. */
export function useWheelZoom(_view: View | null, _onZoom: ZoomHandler): void {}

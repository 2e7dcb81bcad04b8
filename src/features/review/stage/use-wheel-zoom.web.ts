import { useEffect, useEffectEvent } from 'react';
import type { View } from 'react-native';

import { clampNumber } from '@/core/math';

import type { ZoomHandler } from './zoom-handler';

const WHEEL_ZOOM_RATE = 0.002;
/** Browsers report a trackpad pinch as a wheel event with `ctrlKey` and small deltas. */
const PINCH_ZOOM_RATE = 0.01;
const MAX_ZOOM_EXPONENT = 0.3;

export function useWheelZoom(view: View | null, onZoom: ZoomHandler): void {
  const handleWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const { left, top } = (event.currentTarget as Element).getBoundingClientRect();
    const exponent = -event.deltaY * (event.ctrlKey ? PINCH_ZOOM_RATE : WHEEL_ZOOM_RATE);
    const factor = Math.exp(clampNumber(exponent, -MAX_ZOOM_EXPONENT, MAX_ZOOM_EXPONENT));
    onZoom(factor, [event.clientX - left, event.clientY - top]);
  });

  useEffect(() => {
    const element = view as unknown as HTMLElement | null;
    element?.addEventListener('wheel', handleWheel, { passive: false });
    return () => element?.removeEventListener('wheel', handleWheel);
  }, [view]);
}

import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { ScrollView } from 'react-native';

/** Lets a mouse wheel scroll the strip, and keeps the browser from taking over a touch drag. */
export function useScrollInput(
  scrollViewRef: RefObject<ScrollView | null>,
  isDragging: boolean,
): void {
  const handleTouchMove = useEffectEvent((event: TouchEvent) => {
    if (isDragging) event.preventDefault();
  });

  useEffect(() => {
    const element = scrollViewRef.current?.getScrollableNode() as HTMLElement | undefined;
    const controller = new AbortController();
    const { signal } = controller;
    element?.addEventListener('touchmove', handleTouchMove, { passive: false, signal });
    element?.addEventListener('wheel', ({ deltaY }) => element.scrollBy(deltaY, 0), {
      passive: true,
      signal,
    });
    return () => controller.abort();
  }, [scrollViewRef]);
}

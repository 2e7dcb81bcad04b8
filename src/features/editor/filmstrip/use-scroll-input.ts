import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** Phones need no adaptation: an active drag gesture cancels the native scroll. */
export function useScrollInput(
  _scrollViewRef: RefObject<ScrollView | null>,
  _isDragging: boolean,
): void {}

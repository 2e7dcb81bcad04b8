import { useState } from 'react';
import { Platform } from 'react-native';

import { useKeyboardShortcuts } from '@/hooks/use-keyboard-shortcuts';

interface GridFocus {
  readonly focusedIndex: number | null;
  setFocusedIndex(index: number | null): void;
  setFirstVisibleIndex(index: number): void;
  getTabIndex(index: number): 0 | -1 | undefined;
}

/** Makes the grid one tab stop, in which arrow keys move the focus. Phones move it themselves. */
export function useGridFocus(cellCount: number, columnCount: number): GridFocus {
  const [focusedIndex, setFocusedIndex] = useState<number | null>(null);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const tabStopIndex = Math.min(focusedIndex ?? firstVisibleIndex, cellCount - 1);

  function moveFocus(offset: number): void {
    const index = tabStopIndex + offset;
    if (index >= 0 && index < cellCount) setFocusedIndex(index);
  }

  useKeyboardShortcuts(
    focusedIndex === null
      ? {}
      : {
          arrowleft: () => moveFocus(-1),
          arrowright: () => moveFocus(1),
          arrowup: () => moveFocus(-columnCount),
          arrowdown: () => moveFocus(columnCount),
        },
  );

  return {
    focusedIndex,
    setFocusedIndex,
    setFirstVisibleIndex,
    getTabIndex(index) {
      if (Platform.OS !== 'web') return undefined;
      return index === tabStopIndex ? 0 : -1;
    },
  };
}

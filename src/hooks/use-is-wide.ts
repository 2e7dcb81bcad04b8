import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 820;
/** A zoomed or landscape window this short has no room for one pane above the other. */
const SHORT_WINDOW = { minWidth: 660, maxHeight: 520 };

/** Whether the window lays two panes out side by side. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= (height <= SHORT_WINDOW.maxHeight ? SHORT_WINDOW.minWidth : MIN_WIDE_WIDTH);
}

import type { Point } from '@/core/geometry/types';
import type { KeyboardShortcuts } from '@/hooks/keyboard-shortcuts';
import { useKeyboardShortcuts } from '@/hooks/use-keyboard-shortcuts';

import {
  type MarkerIndex,
  nudgeMarker,
  selectMarker,
  swapMarkers,
  zoomOnMarker,
} from '../marker-draft';
import type { MarkerEditor } from '../use-marker-editor';

export function useMarkerShortcuts({ context, updateDraft }: MarkerEditor): void {
  const bindNudge = (offset: Point) => () =>
    updateDraft((draft) => nudgeMarker(draft, offset, context));
  const bindSelection = (index: MarkerIndex) => () =>
    updateDraft((draft) => selectMarker(draft, index, context));
  const bindZoom = (stepCount: number) => () =>
    updateDraft((draft) => zoomOnMarker(draft, stepCount, context));
  const bindArrows = (modifier: string, distance: number): KeyboardShortcuts => ({
    [`${modifier}arrowleft`]: bindNudge([-distance, 0]),
    [`${modifier}arrowright`]: bindNudge([distance, 0]),
    [`${modifier}arrowup`]: bindNudge([0, -distance]),
    [`${modifier}arrowdown`]: bindNudge([0, distance]),
  });
  useKeyboardShortcuts({
    ...bindArrows('', 1),
    ...bindArrows('shift+', 10),
    l: bindSelection(0),
    r: bindSelection(1),
    '1': bindSelection(0),
    '2': bindSelection(1),
    s: () => updateDraft(swapMarkers),
    '-': bindZoom(-1),
    '=': bindZoom(1),
    '+': bindZoom(1),
    'shift++': bindZoom(1),
  });
}

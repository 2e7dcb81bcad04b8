import { type RefObject, useEffect, useState } from 'react';
import { type ScrollView, useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type StoreApi, useStore } from 'zustand';

import { movePhoto } from '@/core/project/photo-edits';
import { startAnimationLoop } from '@/utils/animation-loop';
import { playHaptic } from '@/utils/haptics';

import type { EditorProps } from '../editor-props';
import { advanceEdgeScroll, createDragStore, type DragState, getDropIndex } from './drag-store';
import { getIndexAtOffset, HOLD_DURATION_MS } from './metrics';
import { useScrollInput } from './use-scroll-input';

/** One gesture serves the whole strip, so items need no handlers of their own. */
export function useFilmstripDrag(
  { project, editor }: EditorProps,
  scrollViewRef: RefObject<ScrollView | null>,
): { dragStore: StoreApi<DragState>; dragGesture: PanGesture } {
  const { width } = useWindowDimensions();
  const [dragStore] = useState(() => createDragStore(width));
  const isDragging = useStore(dragStore, (state) => state.draggedPhotoId !== null);
  const photoCount = project.photos.length;
  useScrollInput(scrollViewRef, isDragging);

  useEffect(() => {
    if (!isDragging) return;
    return startAnimationLoop((elapsedMs) => {
      dragStore.setState((state) => advanceEdgeScroll(state, photoCount, elapsedMs));
      scrollViewRef.current?.scrollTo({ x: dragStore.getState().scrollOffset, animated: false });
    });
  }, [dragStore, isDragging, photoCount, scrollViewRef]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(({ x }) => {
      const photo = project.photos[getIndexAtOffset(dragStore.getState().scrollOffset + x)];
      if (!photo) return;
      playHaptic('lift');
      dragStore.setState({ draggedPhotoId: photo.id, pointerX: x, edgeDurationMs: 0 });
    })
    .onUpdate(({ x }) => dragStore.setState({ pointerX: x }))
    .onEnd((_event, hasEnded) => {
      const { draggedPhotoId } = dragStore.getState();
      const dropIndex = getDropIndex(dragStore.getState(), photoCount);
      dragStore.setState({ draggedPhotoId: null });
      if (!hasEnded || draggedPhotoId === null) return;
      playHaptic('drop');
      editor.editProject((current) => movePhoto(current, draggedPhotoId, dropIndex));
    });

  return { dragStore, dragGesture };
}

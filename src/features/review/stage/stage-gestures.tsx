import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Point } from '@/core/geometry/types';
import { findCandidateAt } from '@/core/recognition/subject-ref';
import type { Candidate } from '@/core/recognition/types';
import { playHaptic } from '@/utils/haptics';

import {
  applyTap,
  beginTouch,
  createDraft,
  dragMarker,
  findMarker,
  finishDrag,
  MARKER_RADIUS,
  type MarkerDraft,
} from '../marker-draft';
import type { MarkerEditor } from '../use-marker-editor';
import { getPhotoPoint, panView, zoomView } from '../viewport';
import { useWheelZoom } from './use-wheel-zoom';

const MAX_TAP_DISTANCE = 8;

interface StageGesturesProps {
  readonly editor: MarkerEditor;
  /** A tap on one of these moves both markers to it. */
  readonly candidates: readonly Candidate[];
  readonly isLocked: boolean;
  readonly children: ReactNode;
}

export function StageGestures({
  editor,
  candidates,
  isLocked,
  children,
}: StageGesturesProps): ReactElement {
  const { context, updateDraft } = editor;
  const [surface, setSurface] = useState<View | null>(null);

  function zoomAtPoint(factor: number, focus: Point): void {
    updateDraft((draft) => ({
      ...draft,
      view: zoomView(draft.view, factor, focus, context),
      grabOffset: null,
      isTapCancelled: true,
    }));
  }

  function handleTap(point: Point): void {
    function resolveTap(draft: MarkerDraft): MarkerDraft {
      if (draft.isTapCancelled) return draft;
      const candidate = findCandidateAt(
        { candidates, photoSize: context.photo },
        getPhotoPoint(draft.view, point),
      );
      const isOnMarker = findMarker(draft, point, MARKER_RADIUS) !== undefined;
      return candidate && !isOnMarker && draft.unplacedIndex === null
        ? createDraft(context, candidate.anchors)
        : applyTap(draft, point);
    }
    playHaptic('selection');
    updateDraft(resolveTap);
  }

  useWheelZoom(surface, zoomAtPoint);
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(1)
    .onBegin(({ x, y }) => updateDraft((draft) => beginTouch(draft, [x, y], context)))
    .onChange(({ x, y, changeX, changeY, translationX, translationY, numberOfPointers }) =>
      updateDraft((draft) =>
        draft.grabOffset && numberOfPointers === 1
          ? dragMarker(draft, [x, y], Math.hypot(translationX, translationY))
          : { ...draft, grabOffset: null, view: panView(draft.view, [changeX, changeY], context) },
      ),
    )
    .onEnd(({ translationX, translationY }) => {
      if (Math.hypot(translationX, translationY) <= MAX_TAP_DISTANCE) return;
      if (editor.draft.grabOffset) playHaptic('drop');
      updateDraft((draft) => finishDrag(draft, context));
    })
    .onFinalize(() => updateDraft((draft) => ({ ...draft, grabOffset: null })));
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      if (Number.isFinite(scaleChange)) zoomAtPoint(scaleChange, [focalX, focalY]);
    });
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDuration(2000)
    .onEnd(({ x, y }, isSuccess) => {
      if (isSuccess && !isLocked) handleTap([x, y]);
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(panGesture, pinchGesture, tapGesture)}>
      <View
        ref={setSurface}
        role="group"
        aria-label="Photo"
        aria-busy={isLocked}
        collapsable={false}
        style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Size } from '@/core/geometry/types';
import { moveSubject, resizeSubject } from '@/core/project/framing-edits';
import { PREVIEW_RESOLUTION } from '@/hooks/use-preview';

import type { EditorProps } from '../editor-props';

const GROUP_KEY = 'framingGesture';

export function FramingGestures({
  editor,
  preview,
  size,
}: EditorProps & { readonly size: Size }): ReactElement {
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(2)
    // The pan begins with the first finger, so a drag and a pinch in one touch are one undo step.
    .onBegin(editor.endEditGroup)
    .onChange(({ changeX, changeY }) => {
      editor.editProject(
        (project) =>
          moveSubject(
            project,
            project.framing.centerX + changeX / size.width,
            project.framing.centerY + changeY / size.height,
          ),
        GROUP_KEY,
      );
    });

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      const anchorDistance = preview.getState().source?.composition.anchorDistance;
      if (anchorDistance === undefined || !Number.isFinite(scaleChange)) return;
      editor.editProject(
        (project) =>
          resizeSubject(
            project,
            (project.framing.subjectSize ?? anchorDistance / PREVIEW_RESOLUTION) * scaleChange,
          ),
        GROUP_KEY,
      );
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(panGesture, pinchGesture)}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

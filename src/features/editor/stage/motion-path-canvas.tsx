import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { createStore, useStore } from 'zustand';

import { denormalizePoint } from '@/core/geometry/point';
import type { Point, Size } from '@/core/geometry/types';
import { createMotionPath } from '@/core/project/motion-path';
import { type Placement, placePhotos } from '@/core/scene/placement';
import { useTheme } from '@/hooks/use-theme';
import { playHaptic } from '@/utils/haptics';

import type { EditorProps } from '../editor-props';

const STROKE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
/** More dots than this merge into the line. */
const MAX_DOT_COUNT = 120;

const formatPoint = ([x, y]: Point): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

function CurrentDot({
  preview,
  placements,
}: Pick<EditorProps, 'preview'> & { readonly placements: Placement[] }): ReactElement | null {
  const { colors } = useTheme();
  const photoId = useStore(preview, (state) => state.still?.photoId);
  const center = placements.find(({ photo }) => photo.id === photoId)?.center;
  return center ? (
    <Circle
      cx={center[0]}
      cy={center[1]}
      r={6}
      fill={colors.accent}
      stroke={colors.onMedia}
      strokeWidth={2}
    />
  ) : null;
}

/** Records a stroke as the motion path, and shows where each photo lands on it. */
export function MotionPathCanvas({
  project,
  photos,
  editor,
  preview,
  size,
}: EditorProps & { readonly size: Size }): ReactElement {
  const { colors } = useTheme();
  // A store, because the end of a gesture needs points that React has not rendered yet.
  const [strokeStore] = useState(() => createStore<readonly Point[]>(() => []));
  const stroke = useStore(strokeStore);

  const drawGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({ x, y }) => strokeStore.setState([[x, y]], true))
    .onUpdate(({ x, y }) => strokeStore.setState((points) => [...points, [x, y]], true))
    .onFinalize((_event, hasEnded) => {
      const motionPath = hasEnded ? createMotionPath(strokeStore.getState(), size) : null;
      strokeStore.setState([], true);
      if (!motionPath) return;
      playHaptic('drop');
      editor.setFields({ motionPath });
    });

  const isDrawing = stroke.length > 1;
  const linePoints = isDrawing
    ? stroke
    : project.motionPath.map(({ x, y }) => denormalizePoint([x, y], size));
  const placements = isDrawing ? [] : placePhotos(project, photos, size);
  const lineData = `M${linePoints.map(formatPoint).join('L')}`;
  const dotData =
    placements.length > MAX_DOT_COUNT
      ? ''
      : placements.map(({ center }) => `M${formatPoint(center)}h0.01`).join('');

  return (
    <GestureDetector gesture={drawGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {linePoints.length > 1 && (
          <View aria-hidden style={styles.drawing}>
            <Svg {...size}>
              <Path {...STROKE_PROPS} d={lineData} stroke={colors.scrim} strokeWidth={4} />
              <Path {...STROKE_PROPS} d={dotData} stroke={colors.scrim} strokeWidth={9} />
              <Path {...STROKE_PROPS} d={lineData} stroke={colors.onMedia} strokeWidth={2} />
              <Path {...STROKE_PROPS} d={dotData} stroke={colors.onMedia} strokeWidth={7} />
              <CurrentDot preview={preview} placements={placements} />
            </Svg>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });

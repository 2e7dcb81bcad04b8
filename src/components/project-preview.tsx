import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RADIUS } from '@/constants/theme';
import type { Size } from '@/core/geometry/types';
import { useTheme } from '@/hooks/use-theme';
import { useServices } from '@/services/services-context';
import type { PreviewStore } from '@/stores/preview-store';

interface ProjectPreviewProps {
  /** The result of `usePreview`. */
  readonly preview: PreviewStore;
  /** Layout size in points, in the project's aspect. */
  readonly size: Size;
  /** Drawn over the video. */
  readonly children?: ReactNode;
}

export function ProjectPreview({ preview, size, children }: ProjectPreviewProps): ReactElement {
  const { SceneView } = useServices();
  const { colors } = useTheme();
  const scene = useStore(preview, (state) => state.still?.scene);
  const getImage = useStore(preview, (state) => state.getImage);
  const [width, height] = [Math.round(size.width), Math.round(size.height)];
  return (
    <View style={[styles.frame, { width, height, backgroundColor: colors.surface }]}>
      <View accessible role="img" aria-label="Video preview" style={StyleSheet.absoluteFill}>
        {scene && width > 0 && height > 0 && (
          <SceneView scene={scene} getImage={getImage} size={{ width, height }} />
        )}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.border }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.button, overflow: 'hidden' },
  // Shows the video's edge when its background equals the screen's.
  outline: {
    borderRadius: RADIUS.button,
    borderWidth: StyleSheet.hairlineWidth,
    pointerEvents: 'none',
  },
});

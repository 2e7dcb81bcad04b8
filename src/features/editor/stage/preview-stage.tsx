import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/components/photo-thumbnail';
import { ProjectPreview } from '@/components/project-preview';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { fitRect } from '@/core/geometry/size';
import type { Size } from '@/core/geometry/types';
import type { ProjectPhoto } from '@/core/project/schema';
import { getOutputSize } from '@/core/scene/output-size';
import { PREVIEW_RESOLUTION } from '@/hooks/use-preview';
import { useTheme } from '@/hooks/use-theme';

import type { TabName } from '../control-panel';
import type { EditorProps } from '../editor-props';
import { ToolColumn } from '../tools/tool-column';
import { CoveredAreas } from './covered-areas';
import { FramingGestures } from './framing-gestures';
import { MotionPathCanvas } from './motion-path-canvas';

const TOOL_COLUMN_WIDTH = 72;

interface PreviewStageProps extends EditorProps {
  /** Null while a photo is selected. */
  readonly tabName: TabName | null;
  readonly areSafeAreasVisible: boolean;
  /** The selected photo when it is not in the video. It replaces the preview. */
  readonly excludedPhoto: ProjectPhoto | undefined;
}

export function PreviewStage({
  tabName,
  areSafeAreasVisible,
  excludedPhoto,
  ...editorProps
}: PreviewStageProps): ReactElement {
  const { project, photos, preview } = editorProps;
  const { colors } = useTheme();
  const [stageSize, setStageSize] = useState<Size>({ width: 0, height: 0 });
  const { width, height } = fitRect(
    getOutputSize(project.aspect, PREVIEW_RESOLUTION),
    {
      width: Math.max(0, stageSize.width - TOOL_COLUMN_WIDTH - SPACING.md),
      height: stageSize.height,
    },
    'contain',
  );
  const size = { width: Math.floor(width), height: Math.floor(height) };

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}>
      <View style={[StyleSheet.absoluteFill, styles.row]}>
        <View style={styles.leadingSpace} />
        <ProjectPreview preview={preview} size={size}>
          {areSafeAreasVisible && <CoveredAreas size={size} />}
          {tabName === 'motion' && <MotionPathCanvas {...editorProps} size={size} />}
          {tabName === 'frame' && <FramingGestures {...editorProps} size={size} />}
          {excludedPhoto && (
            <PhotoThumbnail assetId={excludedPhoto.assetId} style={StyleSheet.absoluteFill} />
          )}
          {(excludedPhoto || photos.length === 0) && (
            <View
              style={[StyleSheet.absoluteFill, styles.message, { backgroundColor: colors.scrim }]}>
              <ThemedText variant="subheadline" weight="semibold" color="onMedia" align="center">
                {excludedPhoto
                  ? 'Not in the video'
                  : project.photos.length > 0
                    ? 'No photo is lined up yet. Tap one below to adjust it.'
                    : 'Add photos to see your video.'}
              </ThemedText>
            </View>
          )}
        </ProjectPreview>
        <View style={styles.trailingSpace}>
          <ToolColumn {...editorProps} width={TOOL_COLUMN_WIDTH} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  leadingSpace: { flex: 1, minWidth: SPACING.md },
  trailingSpace: {
    flex: 1,
    minWidth: TOOL_COLUMN_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
  },
  message: { justifyContent: 'center', padding: SPACING.sm },
});

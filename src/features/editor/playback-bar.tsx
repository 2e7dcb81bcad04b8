import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/icon-button';
import { Slider } from '@/components/slider';
import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { countPhotosByStatus } from '@/core/project/photos';
import { useNavigate } from '@/hooks/use-navigate';
import { formatPreciseDuration } from '@/utils/format';

import type { EditorProps } from './editor-props';

const TIME_STEP_MS = 50;
/** A narrower bar has no room for both the duration and Review. */
const MIN_REGULAR_WIDTH = 360;

interface ScrubberProps extends Pick<EditorProps, 'preview'> {
  readonly isDurationVisible: boolean;
}

/** The only component that renders on the clock. */
function Scrubber({ preview, isDurationVisible }: ScrubberProps): ReactElement {
  const timeMs = useStore(
    preview,
    (state) => Math.floor(state.timeMs / TIME_STEP_MS) * TIME_STEP_MS,
  );
  const durationMs = useStore(preview, (state) => state.durationMs);

  function scrubToTime(nextTimeMs: number): void {
    preview.getState().setPlaying(false);
    preview.getState().seekToTime(nextTimeMs);
  }

  return (
    <>
      <Slider
        label="Position"
        variant="scrubber"
        value={timeMs}
        range={{ min: 0, max: durationMs }}
        step={TIME_STEP_MS}
        disabled={durationMs === 0}
        formatValue={formatPreciseDuration}
        onChange={scrubToTime}
        style={styles.scrubber}
      />
      <ThemedText variant="footnote" color="textSecondary" isTabular maxFontSizeMultiplier={1.2}>
        {formatPreciseDuration(timeMs)}
        {isDurationVisible && ` / ${formatPreciseDuration(durationMs)}`}
      </ThemedText>
    </>
  );
}

export function PlaybackBar({
  project,
  preview,
  onPlay,
}: EditorProps & { onPlay(): void }): ReactElement {
  const { push } = useNavigate();
  const [isCompact, setIsCompact] = useState(false);
  const isPlaying = useStore(preview, (state) => state.isPlaying);
  const counts = countPhotosByStatus(project.photos);
  const reviewCount = counts.needsReview + counts.failed;

  function startPlayback(): void {
    onPlay();
    preview.getState().setPlaying(true);
  }

  function restartPlayback(): void {
    preview.getState().seekToTime(0);
    startPlayback();
  }

  return (
    <View
      style={styles.bar}
      onLayout={({ nativeEvent }) => setIsCompact(nativeEvent.layout.width < MIN_REGULAR_WIDTH)}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={isPlaying ? () => preview.getState().setPlaying(false) : startPlayback}
      />
      <IconButton icon="restart" label="Restart preview" size={36} onPress={restartPlayback} />
      <Scrubber preview={preview} isDurationVisible={!isCompact || reviewCount === 0} />
      {reviewCount > 0 && (
        <Touchable
          onPress={() => push(`/project/${project.id}/review`)}
          style={styles.reviewButton}>
          <ThemedText
            variant="footnote"
            weight="semibold"
            color="warningText"
            maxFontSizeMultiplier={1.2}>
            Review {reviewCount}
          </ThemedText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  scrubber: { flex: 1 },
  reviewButton: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingLeft: SPACING.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/progress-ring';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { CAPTURE_DURATION_MS } from '@/core/tempo/capture-tempo';

import { LevelMeter } from './level-meter';

interface CaptureViewProps {
  readonly elapsedMs: number;
  readonly levels: readonly number[];
}

export function CaptureView({ elapsedMs, levels }: CaptureViewProps): ReactElement {
  const remainingSeconds = Math.max(1, Math.ceil((CAPTURE_DURATION_MS - elapsedMs) / 1000));
  return (
    <>
      <ProgressRing label="Listening" fraction={elapsedMs / CAPTURE_DURATION_MS}>
        <ThemedText variant="largeTitle" isTabular>
          {remainingSeconds}
        </ThemedText>
      </ProgressRing>
      <View style={styles.text}>
        <ThemedText role="heading" aria-level={2} variant="title3" align="center">
          {levels.length > 0 ? 'Listening…' : 'Waiting for the microphone…'}
        </ThemedText>
        <ThemedText variant="subheadline" color="textSecondary" align="center">
          A steady part of the song works best. Skip intros, drops and quiet passages.
        </ThemedText>
      </View>
      <LevelMeter levels={levels} />
    </>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: 300, gap: SPACING.sm },
});

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Pill } from '@/components/pill';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { BPM_RANGE } from '@/core/project/schema';
import { roundBpm } from '@/core/timeline/timing';

import { BeatDot } from './beat-dot';
import { ListenLayout } from './listen-layout';
import type { ListenResult } from './use-listen-session';

const FACTOR_OPTIONS = [
  { label: 'Half', factor: 0.5 },
  { label: 'Double', factor: 2 },
];

interface ResultViewProps {
  readonly result: ListenResult;
  onApply(bpm: number): void;
  onRetry(): void;
  onClose(): void;
}

const isValidBpm = (bpm: number) => bpm >= BPM_RANGE.min && bpm <= BPM_RANGE.max;

export function ResultView({ result, onApply, onRetry, onClose }: ResultViewProps): ReactElement {
  const [selectedFactor, setSelectedFactor] = useState(1);
  const [isRounded, setIsRounded] = useState(false);
  const preciseBpm = roundBpm(result.bpm * selectedFactor);
  const wholeBpm = Math.round(preciseBpm);
  const bpm = isRounded ? wholeBpm : preciseBpm;
  const confidenceText = `${Math.floor(result.confidence * 100)}% confidence`;

  return (
    <ListenLayout
      announcement={`${roundBpm(result.bpm)} BPM, ${confidenceText}`}
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          <Button label="Retry" variant="secondary" onPress={onRetry} style={styles.retry} />
          <Button label="Apply" onPress={() => onApply(bpm)} style={styles.apply} />
        </View>
      }>
      <BeatDot bpm={bpm} beatTimeMs={result.beatTimeMs} />
      <View>
        <ThemedText
          variant="largeTitle"
          align="center"
          isTabular
          allowFontScaling={false}
          style={styles.bpm}>
          {bpm}
          <ThemedText variant="title3" color="textSecondary">
            {' BPM'}
          </ThemedText>
        </ThemedText>
        <ThemedText variant="subheadline" color="textSecondary" align="center">
          {confidenceText}
        </ThemedText>
      </View>
      <View style={styles.adjustments}>
        <View style={styles.pills}>
          {FACTOR_OPTIONS.map(({ label, factor }) => (
            <Pill
              key={label}
              label={label}
              isSelected={factor === selectedFactor}
              disabled={!isValidBpm(roundBpm(result.bpm * factor))}
              onPress={() => setSelectedFactor(factor === selectedFactor ? 1 : factor)}
            />
          ))}
          <Pill
            label={`Round to ${wholeBpm}`}
            isSelected={bpm !== preciseBpm}
            disabled={wholeBpm === preciseBpm}
            onPress={() => setIsRounded(!isRounded)}
          />
        </View>
        <ThemedText variant="footnote" color="textSecondary" align="center">
          The dot should pulse with your music. If it’s too fast or too slow, try Half or Double.
        </ThemedText>
      </View>
    </ListenLayout>
  );
}

const styles = StyleSheet.create({
  bpm: { fontSize: 56, lineHeight: 64 },
  adjustments: { maxWidth: 320, gap: SPACING.sm },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  retry: { flex: 1 },
  apply: { flex: 2 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ProgressBar } from '@/components/progress-bar';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { formatCount } from '@/utils/format';

import type { ImportProgress } from './use-photo-import';

interface ImportStatusProps extends ImportProgress {
  onStop(): void;
}

export function ImportStatus({
  finishedCount,
  totalCount,
  onStop,
}: ImportStatusProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <ThemedText variant="subheadline" isTabular>
          Added {finishedCount.toLocaleString('en-US')} of {formatCount(totalCount, 'photo')}…
        </ThemedText>
        <ProgressBar label="Adding photos" fraction={finishedCount / totalCount} />
      </View>
      <Button label="Stop" variant="secondary" onPress={onStop} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progress: { flex: 1, gap: SPACING.sm },
});

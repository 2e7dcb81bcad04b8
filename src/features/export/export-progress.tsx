import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { ProgressRing } from '@/components/progress-ring';
import { Screen } from '@/components/screen';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';

import { ExportHeader } from './export-header';

interface ExportProgressProps {
  readonly projectId: string;
  readonly fraction: number;
  readonly title: string;
  readonly message: string;
  onCancel(): unknown;
}

export function ExportProgress({
  projectId,
  fraction,
  title,
  message,
  onCancel,
}: ExportProgressProps): ReactElement {
  return (
    <Screen
      header={<ExportHeader projectId={projectId} />}
      isScrollable
      contentStyle={styles.content}>
      <ProgressRing fraction={fraction} label={title} />
      <ThemedText aria-live="polite" variant="title3" align="center" style={styles.spaced}>
        {title}
      </ThemedText>
      <ThemedText variant="subheadline" color="textSecondary" align="center">
        {message}
      </ThemedText>
      <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.spaced} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The padding keeps Cancel away from the position of Export video, which may be tapped twice.
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
  spaced: { minWidth: 160, marginTop: SPACING.lg },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThemeColor } from '@/constants/theme';

import { ThemedText } from './themed-text';

interface RowLabelsProps {
  readonly label: string;
  readonly detail?: string;
  readonly color?: ThemeColor;
}

export function RowLabels({ label, detail, color }: RowLabelsProps): ReactElement {
  return (
    <View style={styles.labels}>
      <ThemedText color={color}>{label}</ThemedText>
      {detail ? (
        <ThemedText variant="footnote" color="textSecondary">
          {detail}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ labels: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 } });

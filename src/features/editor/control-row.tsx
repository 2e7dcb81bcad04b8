import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';

interface ControlRowProps {
  readonly label?: string;
  /** True moves the first and the last child to the edges. */
  readonly isSpread?: boolean;
  readonly children: ReactNode;
}

/** A row of a panel. It wraps on narrow screens and with large text. */
export function ControlRow({ label, isSpread = false, children }: ControlRowProps): ReactElement {
  return (
    <View style={[styles.row, isSpread && styles.spreadRow]}>
      {label ? <ThemedText style={styles.label}>{label}</ThemedText> : null}
      {children}
    </View>
  );
}

export function ControlHint({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <ThemedText variant="footnote" color="textSecondary" style={styles.hint}>
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
  },
  spreadRow: { justifyContent: 'space-between' },
  label: { minWidth: 56 },
  hint: { flexShrink: 1, paddingVertical: SPACING.xs },
});

import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** In a shorter window the list would take space from the Frame tab. */
const MIN_WINDOW_HEIGHT = 860;
const SHORTCUTS = {
  'Play or pause': 'Space',
  'Select a photo': '← →',
  'Move the photo': 'Shift + ← →',
  'Remove the photo': 'Delete',
};

export function ShortcutList(): ReactElement | null {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  if (Platform.OS !== 'web' || height < MIN_WINDOW_HEIGHT) return null;
  return (
    <View
      role="list"
      aria-label="Keyboard shortcuts"
      style={[styles.list, { borderColor: colors.border }]}>
      {Object.entries(SHORTCUTS).map(([action, keys]) => (
        <View key={action} role="listitem" style={styles.row}>
          <ThemedText variant="footnote" color="textSecondary">
            {action}
          </ThemedText>
          <ThemedText variant="footnote" weight="medium">
            {keys}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Covers the grid while files are dragged over the window. */
export function DropOverlay(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.overlay, { backgroundColor: colors.background }]}>
      <View style={[styles.target, { borderColor: colors.accentText }]}>
        <EmptyState
          icon="addPhoto"
          title="Drop photos or folders"
          message="They stay on this device."
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, paddingHorizontal: SPACING.md, pointerEvents: 'none' },
  target: { flex: 1, borderWidth: 2, borderStyle: 'dashed', borderRadius: RADIUS.card },
});

import { StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, type ThemeColors } from '@/constants/theme';

export function getCardStyle(colors: ThemeColors): ViewStyle {
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };
}

export const cardStyles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  body: { flex: 1, gap: SPACING.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  poster: {
    width: 72,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Separator } from './separator';
import { ThemedText } from './themed-text';
import { Touchable } from './touchable';

export interface MenuItem {
  readonly label: string;
  /** Secondary text at the trailing edge, such as a count. */
  readonly value?: string;
  readonly icon?: IconName;
  readonly isSelected?: boolean;
  readonly isDestructive?: boolean;
  readonly disabled?: boolean;
  onPress(): void;
}

interface MenuRowProps {
  readonly item: MenuItem;
  readonly hasSeparator: boolean;
  onPress(): void;
}

export function MenuRow({ item, hasSeparator, onPress }: MenuRowProps): ReactElement {
  const color = item.isDestructive ? 'dangerText' : 'text';
  const icon = item.isSelected ? 'check' : item.icon;
  return (
    <>
      {hasSeparator && <Separator style={styles.separator} />}
      <Touchable
        role="menuitem"
        aria-current={item.isSelected}
        accessibilityState={{ selected: item.isSelected }}
        disabled={item.disabled}
        onPress={onPress}
        style={styles.row}
        highlightColor="surfacePressed">
        <ThemedText
          color={color}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          style={styles.label}>
          {item.label}
        </ThemedText>
        {item.value ? (
          <ThemedText variant="footnote" color="textSecondary" isTabular>
            {item.value}
          </ThemedText>
        ) : null}
        {icon && <Icon name={icon} size={18} color={color} />}
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card - SPACING.xs,
    outlineOffset: -2,
  },
  separator: { marginHorizontal: 12, opacity: 0.5 },
  label: { flex: 1 },
});

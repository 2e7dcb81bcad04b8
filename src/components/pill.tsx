import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, MIN_TARGET_SIZE, RADIUS } from '@/constants/theme';
import { useAsyncPress } from '@/hooks/use-async-press';
import { useTheme } from '@/hooks/use-theme';

import type { ButtonProps } from './button';
import { Icon } from './icon';
import { ThemedText } from './themed-text';
import { Touchable } from './touchable';

interface PillProps extends Omit<ButtonProps, 'variant' | 'isCompact'> {
  /** When defined, the pill is a toggle button. */
  readonly isSelected?: boolean;
  /** Marks the main action of a row of pills. */
  readonly isPrimary?: boolean;
}

export function Pill({
  label,
  icon,
  isSelected,
  isPrimary = false,
  isLoading = false,
  disabled,
  accessibilityLabel,
  style,
  onPress,
}: PillProps): ReactElement {
  const { colors } = useTheme();
  const { isBusy, handlePress } = useAsyncPress(onPress, isLoading);
  const isAccented = isPrimary || isSelected;
  const contentColor = isAccented ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      // Browsers read `aria-pressed`, and phones `accessibilityState`.
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.target, style]}>
      <View style={[styles.pill, { backgroundColor: isAccented ? colors.accent : colors.control }]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden size={16} color={colors[contentColor]} />
        ) : (
          icon && <Icon name={icon} size={16} color={contentColor} />
        )}
        <ThemedText
          variant="subheadline"
          weight="medium"
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          style={styles.label}>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
});

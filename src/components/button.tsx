import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING, type ThemeColor } from '@/constants/theme';
import { useAsyncPress } from '@/hooks/use-async-press';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { ThemedText } from './themed-text';
import { Touchable } from './touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ThemeColor; content: ThemeColor }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surface', content: 'text' },
  destructive: { fill: 'destructive', content: 'onAccent' },
  plain: { content: 'accentText' },
};

export interface Action {
  readonly label: string;
  /** While a returned promise is pending, the control shows a spinner and ignores presses. */
  onPress(): unknown;
}

export interface ButtonProps extends Action {
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  readonly isCompact?: boolean;
  readonly isLoading?: boolean;
  readonly disabled?: boolean;
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  disabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isBusy, handlePress } = useAsyncPress(onPress, isLoading);
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.target, style]}>
      <View
        style={[
          styles.shape,
          isCompact && styles.compactShape,
          fill && { backgroundColor: colors[fill] },
        ]}>
        <View style={[styles.content, isBusy && styles.hidden]}>
          {icon && <Icon name={icon} size={isCompact ? 16 : 20} color={content} />}
          <ThemedText
            variant={isCompact ? 'subheadline' : 'body'}
            weight="semibold"
            color={content}
            align="center"
            style={styles.label}>
            {label}
          </ThemedText>
        </View>
        {isBusy && (
          <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', borderRadius: RADIUS.button },
  shape: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    borderCurve: 'continuous',
  },
  compactShape: { minHeight: 36, borderRadius: RADIUS.full },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});

import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, type ThemeColor } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { GlassContainer } from './glass-container';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

type IconButtonVariant = 'plain' | 'filled' | 'accent' | 'glass';

const VARIANT_COLORS: Record<IconButtonVariant, { fill?: ThemeColor; content: ThemeColor }> = {
  plain: { content: 'text' },
  filled: { fill: 'surface', content: 'text' },
  accent: { fill: 'accent', content: 'onAccent' },
  glass: { content: 'onMedia' },
};

interface IconButtonProps {
  readonly icon: IconName;
  /** The accessible name. */
  readonly label: string;
  readonly variant?: IconButtonVariant;
  /** Diameter of the circle. The target is never smaller than 44. */
  readonly size?: number;
  readonly color?: ThemeColor;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 40,
  color,
  disabled,
  style,
  onPress,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  const Circle = variant === 'glass' ? GlassContainer : View;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.circle, styles.target, style]}
      pressedStyle={styles.pressed}>
      <Circle
        style={[
          styles.circle,
          { width: size, height: size },
          fill && { backgroundColor: colors[fill] },
        ]}>
        <Icon name={icon} size={Math.max(16, size / 2)} color={color ?? content} />
      </Circle>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  pressed: { transform: [{ scale: 0.94 }] },
});

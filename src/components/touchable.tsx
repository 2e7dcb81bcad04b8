import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { OPACITY, type ThemeColor } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { getControlKeyProps } from './control-keys';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  readonly ref?: Ref<View>;
  readonly style?: StyleProp<ViewStyle>;
  /** The fill of a row while it is pressed or hovered. It replaces the pressed opacity. */
  readonly highlightColor?: ThemeColor;
  /** Added to the pressed appearance. */
  readonly pressedStyle?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed and disabled appearance. */
export function Touchable({
  style,
  highlightColor,
  pressedStyle,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      {...getControlKeyProps(pressableProps.role)}
      {...pressableProps}
      style={({ pressed, hovered }) => [
        style,
        highlightColor
          ? (pressed || hovered) && { backgroundColor: colors[highlightColor] }
          : pressed && { opacity: OPACITY.pressed },
        pressed && pressedStyle,
        pressableProps.disabled && { opacity: OPACITY.disabled },
      ]}
    />
  );
}

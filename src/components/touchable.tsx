import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { OPACITY } from '@/constants/theme';

import { getControlKeyProps } from './control-keys';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  readonly ref?: Ref<View>;
  readonly style?: StyleProp<ViewStyle>;
  /** Replaces the pressed opacity. Rows pass a fill. */
  readonly pressedStyle?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed and disabled appearance. */
export function Touchable({
  style,
  pressedStyle,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...getControlKeyProps(pressableProps.role)}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && (pressedStyle ?? { opacity: OPACITY.pressed }),
        pressableProps.disabled && { opacity: OPACITY.disabled },
      ]}
    />
  );
}

import { type ReactElement, useEffect } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { FLOATING_SHADOW, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The surface of dialogs, menus and toasts. It scales in, except under Reduce Motion. */
export function FloatingPanel({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const scale = useSharedValue(0.95);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withTiming(1, { duration: 160, easing: Easing.out(Easing.cubic) }));
  }, [scale]);

  return (
    <Animated.View
      {...viewProps}
      style={[
        styles.panel,
        { backgroundColor: colors.elevated, borderColor: colors.border },
        style,
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden',
  },
});

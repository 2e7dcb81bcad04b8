import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import {
  getProgressAccessibilityProps,
  getWholePercent,
  type ProgressProps,
} from './progress-props';

interface ProgressBarProps extends ProgressProps {
  readonly style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, label, style }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = getWholePercent(fraction);
  return (
    <View
      {...getProgressAccessibilityProps(label, percent)}
      style={[styles.bar, { backgroundColor: colors.control }, style]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, alignSelf: 'stretch', borderRadius: RADIUS.full },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { MAX_FONT_SCALE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import {
  getProgressAccessibilityProps,
  getWholePercent,
  type ProgressProps,
} from './progress-props';
import { ThemedText } from './themed-text';

const SIZE = 140;
const STROKE_WIDTH = 10;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;

/** `children` replace the percentage in the centre. */
export function ProgressRing({
  fraction,
  label,
  children,
}: PropsWithChildren<ProgressProps>): ReactElement {
  const { colors } = useTheme();
  const percent = getWholePercent(fraction);
  return (
    <View {...getProgressAccessibilityProps(label, percent)} style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.control} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * (1 - percent / 100)}
          />
        </Svg>
      </View>
      {children ?? (
        <ThemedText
          variant="title1"
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          isTabular>{`${percent}%`}</ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

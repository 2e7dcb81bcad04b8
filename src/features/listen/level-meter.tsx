import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getProgressAccessibilityProps, getWholePercent } from '@/components/progress-props';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const BAR_COUNT = 32;
const BAR_WIDTH = 4;
const HEIGHT = 72;

/** Shows the most recent `levels`, each in 0..1, with the newest on the right. */
export function LevelMeter({ levels }: { readonly levels: readonly number[] }): ReactElement {
  const { colors } = useTheme();
  const percent = getWholePercent(levels.at(-1) ?? 0);
  return (
    <View {...getProgressAccessibilityProps('Sound level', percent)} style={styles.meter}>
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const level = levels.at(index - BAR_COUNT);
        const height = BAR_WIDTH + (HEIGHT - BAR_WIDTH) * (level ?? 0);
        const backgroundColor = level === undefined ? colors.control : colors.accent;
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: HEIGHT, flexDirection: 'row', alignItems: 'center', gap: BAR_WIDTH },
  bar: { width: BAR_WIDTH, borderRadius: RADIUS.full },
});

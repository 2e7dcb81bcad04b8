import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { clampNumber, type NumberRange } from '@/core/math';
import { useTheme } from '@/hooks/use-theme';
import { playHaptic } from '@/utils/haptics';

import { IconButton } from './icon-button';
import { ThemedText } from './themed-text';

interface StepperProps {
  /** Names the buttons: "Decrease {label}" and "Increase {label}". */
  readonly label: string;
  readonly value: number;
  readonly range: NumberRange;
  readonly step?: number;
  /** Replaces the formatted value, for example with an input. */
  readonly children?: ReactNode;
  formatValue?(value: number): string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  range,
  step = 1,
  children,
  formatValue = String,
  onChange,
}: StepperProps): ReactElement {
  const { colors } = useTheme();

  function addToValue(delta: number): void {
    playHaptic('selection');
    onChange(clampNumber(Number((value + delta).toFixed(6)), range.min, range.max));
  }

  return (
    <View style={styles.stepper}>
      <View style={[styles.track, { backgroundColor: colors.control }]} />
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        size={34}
        disabled={value <= range.min}
        onPress={() => addToValue(-step)}
      />
      <View>
        {children ?? (
          <ThemedText variant="subheadline" weight="semibold" isTabular aria-live="polite">
            {formatValue(value)}
          </ThemedText>
        )}
      </View>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        size={34}
        disabled={value >= range.max}
        onPress={() => addToValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  track: { position: 'absolute', top: 5, bottom: 5, left: 0, right: 0, borderRadius: RADIUS.full },
});

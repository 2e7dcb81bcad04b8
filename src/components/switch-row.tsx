import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { playHaptic } from '@/utils/haptics';

import { RowLabels } from './row-labels';
import { SwitchIndicator } from './switch-indicator';
import { Touchable } from './touchable';

interface SwitchRowProps {
  readonly label: string;
  readonly detail?: string;
  readonly value: boolean;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that its label is part of the target. */
export function SwitchRow({
  label,
  detail,
  value,
  disabled,
  style,
  onChange,
}: SwitchRowProps): ReactElement {
  function toggleValue(): void {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={toggleValue}
      style={[styles.row, style]}>
      <RowLabels label={label} detail={detail} />
      <View aria-hidden style={styles.indicator}>
        <SwitchIndicator isOn={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
  indicator: { pointerEvents: 'none' },
});

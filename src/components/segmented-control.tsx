import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MAX_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { playHaptic } from '@/utils/haptics';

import { Icon } from './icon';
import { ThemedText } from './themed-text';
import { Touchable } from './touchable';

export interface SegmentOption<Value> {
  readonly value: Value;
  readonly label: string;
  /** Shows a lock, and calls `onLockedPress` instead of `onChange`. */
  readonly isLocked?: boolean;
  readonly disabled?: boolean;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  readonly label: string;
  readonly options: readonly SegmentOption<Value>[];
  readonly value: Value;
  readonly style?: StyleProp<ViewStyle>;
  onChange(value: Value): void;
  onLockedPress?(value: Value): void;
}

export function SegmentedControl<const Value extends string | number | null>({
  label,
  options,
  value,
  style,
  onChange,
  onLockedPress,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();

  function selectOption(option: SegmentOption<Value>): void {
    if (option.isLocked) {
      onLockedPress?.(option.value);
    } else if (option.value !== value) {
      playHaptic('selection');
      onChange(option.value);
    }
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      <View style={[styles.track, { backgroundColor: colors.control }]} />
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-label={option.isLocked ? `${option.label}, locked` : option.label}
          aria-checked={option.value === value}
          disabled={option.disabled}
          onPress={() => selectOption(option)}
          style={styles.target}>
          <View
            style={[
              styles.segment,
              option.value === value && { backgroundColor: colors.controlSelected },
            ]}>
            {option.isLocked && <Icon name="lock" size={13} />}
            <ThemedText
              variant="subheadline"
              weight="medium"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
              adjustsFontSizeToFit
              style={styles.label}>
              {option.label}
            </ThemedText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

// The track is drawn 34 high inside targets that are 44 high.
const TRACK_INSET = 5;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: SPACING.xxs },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: RADIUS.md,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: TRACK_INSET + SPACING.xxs,
    borderRadius: RADIUS.md,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: RADIUS.sm,
  },
  label: { flexShrink: 1, fontSize: 14 },
});

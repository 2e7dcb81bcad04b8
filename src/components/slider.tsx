import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, OPACITY, RADIUS } from '@/constants/theme';
import type { NumberRange } from '@/core/math';
import { useTheme } from '@/hooks/use-theme';

import { SliderInput } from './slider-input';
import { getRangeFraction, THUMB_SIZE } from './slider-scale';

interface SliderProps {
  /** The accessible name. It is not drawn. */
  readonly label: string;
  readonly value: number;
  readonly range: NumberRange;
  /** Defaults to a hundredth of the range. */
  readonly step?: number;
  /** `scrubber` is a track in the text colour without a thumb. */
  readonly variant?: 'standard' | 'scrubber';
  /** Draws the track as these colours in equal steps, without a fill. */
  readonly trackColors?: readonly string[];
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  /** Formats the value for screen readers. */
  formatValue?(value: number): string;
  onChange?(value: number): void;
  /** Follows `onChange` at the end of a drag, and after each key press. */
  onCommit?(value: number): void;
}

export function Slider({
  label,
  value,
  range,
  step,
  variant = 'standard',
  trackColors,
  disabled = false,
  style,
  formatValue = String,
  onChange,
  onCommit,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const [dragValue, setDragValue] = useState<number | null>(null);
  const currentValue = dragValue ?? value;
  const offset = `${getRangeFraction(currentValue, range) * 100}%` as const;
  const fillColor = variant === 'scrubber' ? colors.text : colors.accent;

  function handleInput(nextValue: number, isFinal: boolean): void {
    setDragValue(isFinal ? null : nextValue);
    if (nextValue !== dragValue) onChange?.(nextValue);
    if (isFinal) onCommit?.(nextValue);
  }

  return (
    <View style={[styles.slider, disabled && { opacity: OPACITY.disabled }, style]}>
      <View style={[styles.track, { backgroundColor: colors.control }]}>
        {trackColors ? (
          <View style={[styles.gradient, { borderColor: colors.border }]}>
            {trackColors.map((backgroundColor, index) => (
              <View key={index} style={{ flex: 1, backgroundColor }} />
            ))}
          </View>
        ) : (
          <View style={[styles.fill, { width: offset, backgroundColor: fillColor }]} />
        )}
        {variant === 'standard' && (
          <View style={[styles.thumb, { left: offset, backgroundColor: colors.onAccent }]} />
        )}
      </View>
      <SliderInput
        label={label}
        value={currentValue}
        valueText={formatValue(currentValue)}
        range={range}
        step={step ?? ((range.max - range.min) / 100 || 1)}
        disabled={disabled}
        onInput={handleInput}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: {
    height: 4,
    marginHorizontal: THUMB_SIZE / 2,
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  fill: { height: '100%', borderRadius: RADIUS.full },
  gradient: {
    height: 16,
    flexDirection: 'row',
    marginHorizontal: -THUMB_SIZE / 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADIUS.full,
    boxShadow: '0 1px 4px rgba(0,0,0,0.35)',
  },
});

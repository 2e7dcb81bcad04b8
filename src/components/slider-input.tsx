import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { type SliderInputProps, snapToStep, THUMB_SIZE } from './slider-scale';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const MAX_ACCESSIBILITY_STEP_COUNT = 20;

export function SliderInput(props: SliderInputProps): ReactElement {
  const { label, value, valueText, range, step, disabled, onInput } = props;
  const [width, setWidth] = useState(0);
  const span = range.max - range.min;

  function getValueAt(x: number): number {
    const fraction = (x - THUMB_SIZE / 2) / Math.max(1, width - THUMB_SIZE);
    return snapToStep(range.min + fraction * span, range, step);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const distance = Math.max(step, span / MAX_ACCESSIBILITY_STEP_COUNT);
    const delta = nativeEvent.actionName === 'increment' ? distance : -distance;
    if (!disabled) onInput(snapToStep(value + delta, range, step), true);
  }

  // Only a horizontal movement activates the pan, so a parent ScrollView keeps vertical drags.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => onInput(getValueAt(x), false))
    .onEnd(({ x }) => onInput(getValueAt(x), true));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled)
    .maxDistance(8)
    .onStart(({ x }) => onInput(getValueAt(x), true));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-disabled={disabled}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}

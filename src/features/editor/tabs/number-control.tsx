import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import { Stepper } from '@/components/stepper';
import { FONT_FAMILY, ThemedText } from '@/components/themed-text';
import { MIN_TARGET_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { type NumberInputFormat, parseNumberInput } from '@/core/parse-number-input';
import { useTheme } from '@/hooks/use-theme';

import { ControlRow } from '../control-row';

interface NumberControlProps {
  readonly label: string;
  readonly unit: string;
  readonly value: number;
  readonly step: number;
  readonly format: NumberInputFormat;
  /** Shown at the end of the row. */
  readonly children?: ReactNode;
  onChange(value: number): void;
}

/** A stepper whose value can be typed. Text is applied when the field loses focus or unmounts. */
export function NumberControl({
  label,
  unit,
  value,
  step,
  format,
  children,
  onChange,
}: NumberControlProps): ReactElement {
  const { colors } = useTheme();
  const [draft, setDraft] = useState<{
    text: string;
    baseValue: number;
    isRejected: boolean;
  } | null>(null);
  // Undo or another control changed the value, which replaces the typed text.
  if (draft && draft.baseValue !== value) setDraft(null);

  function commitDraft(): void {
    if (!draft) return;
    const result = parseNumberInput(draft.text, format);
    if (typeof result === 'number') onChange(result);
    setDraft(
      typeof result === 'number' || draft.text.trim() === ''
        ? null
        : { ...draft, isRejected: true },
    );
  }

  const commitLatestDraft = useEffectEvent(commitDraft);
  useEffect(() => {
    // Android's Back hides the keyboard without a blur event.
    const subscription = Keyboard.addListener('keyboardDidHide', () => commitLatestDraft());
    return () => {
      subscription.remove();
      commitLatestDraft();
    };
  }, []);

  return (
    <View>
      <ControlRow isSpread>
        <Stepper
          label={label.toLowerCase()}
          value={value}
          range={format.range}
          step={step}
          onChange={onChange}>
          <View style={styles.field}>
            <TextInput
              aria-label={`${label} in ${unit}`}
              aria-invalid={draft?.isRejected}
              value={draft?.text ?? String(value)}
              inputMode="decimal"
              enterKeyHint="done"
              maxLength={24}
              maxFontSizeMultiplier={1.2}
              selectTextOnFocus
              onChangeText={(text) => setDraft({ text, baseValue: value, isRejected: false })}
              onBlur={commitDraft}
              onSubmitEditing={commitDraft}
              style={[styles.input, { color: draft?.isRejected ? colors.dangerText : colors.text }]}
            />
            <ThemedText aria-hidden variant="footnote" color="textSecondary">
              {unit}
            </ThemedText>
          </View>
        </Stepper>
        {children}
      </ControlRow>
      {draft?.isRejected && (
        <ThemedText role="alert" variant="footnote" color="dangerText">
          Enter a number from {format.range.min} to {format.range.max} {unit}.
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.xs },
  input: {
    width: 62,
    height: MIN_TARGET_SIZE,
    padding: 0,
    borderRadius: RADIUS.sm,
    fontFamily: FONT_FAMILY,
    fontSize: TYPOGRAPHY.title3.fontSize,
    fontWeight: '700',
    textAlign: 'center',
  },
});

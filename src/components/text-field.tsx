import { type ReactElement, type ReactNode, type Ref, useId, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { FONT_FAMILY, ThemedText } from './themed-text';

/** Above the limit of every field, so that a field can still explain its own. */
const DEFAULT_MAX_LENGTH = 500;

export interface TextFieldProps extends TextInputProps {
  readonly ref?: Ref<TextInput>;
  readonly label: string;
  /** Replaces `hint` below the field. */
  readonly error?: string | null;
  readonly hint?: string;
  /** An icon button at the trailing edge of the input. */
  readonly accessory?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const messageId = useId();
  const message = error || hint;
  const validBorderColor = isFocused ? colors.accent : colors.surface;
  return (
    <View style={styles.field}>
      <ThemedText aria-hidden variant="footnote" weight="semibold" color="textSecondary">
        {label}
      </ThemedText>
      <View style={styles.inputRow}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={message ? messageId : undefined}
          accessibilityHint={message}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE.body}
          maxLength={DEFAULT_MAX_LENGTH}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: colors.text, backgroundColor: colors.surface },
            { borderColor: error ? colors.danger : validBorderColor },
            Boolean(accessory) && styles.inputWithAccessory,
            style,
          ]}
        />
        <View style={styles.accessory}>{accessory}</View>
      </View>
      {message ? (
        <ThemedText
          id={messageId}
          role={error ? 'alert' : undefined}
          variant="footnote"
          color={error ? 'dangerText' : 'textSecondary'}>
          {message}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inputRow: { justifyContent: 'center' },
  inputWithAccessory: { paddingRight: MIN_TARGET_SIZE + SPACING.xs },
  accessory: { position: 'absolute', right: SPACING.xs },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.button,
    fontFamily: FONT_FAMILY,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

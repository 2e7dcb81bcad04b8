import { type ReactElement, type Ref, useId, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { FONT_FAMILY, ThemedText } from './themed-text';

export interface TextFieldProps extends TextInputProps {
  readonly ref?: Ref<TextInput>;
  readonly label: string;
  /** Replaces `hint` below the field. */
  readonly error?: string | null;
  readonly hint?: string;
  readonly containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  containerStyle,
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
    <View style={[styles.field, containerStyle]}>
      <ThemedText aria-hidden variant="footnote" weight="semibold" color="textSecondary">
        {label}
      </ThemedText>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={message ? messageId : undefined}
        accessibilityHint={message}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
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
          style,
        ]}
      />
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

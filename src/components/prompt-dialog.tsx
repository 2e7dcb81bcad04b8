import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAsyncPress } from '@/hooks/use-async-press';
import { describeError } from '@/utils/describe-error';

import { Button } from './button';
import { Dialog } from './dialog';
import { TextField } from './text-field';

interface PromptDialogProps {
  readonly title: string;
  readonly message?: string;
  readonly label: string;
  readonly initialValue?: string;
  readonly submitLabel?: string;
  readonly inputProps?: TextInputProps;
  /** Returns the message for an invalid text. Receives the trimmed text. */
  validate?(text: string): string | null;
  /** The dialog closes when this resolves. A rejection is shown below the field. */
  onSubmit(text: string): unknown;
  onClose(): void;
}

/** Asks for one line of text. Open while it is mounted. */
export function PromptDialog({
  label,
  initialValue = '',
  submitLabel = 'Save',
  inputProps,
  validate,
  onSubmit,
  ...dialogProps
}: PromptDialogProps): ReactElement {
  const { onClose } = dialogProps;
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const trimmedText = text.trim();

  const { isBusy, handlePress: submitText } = useAsyncPress(async () => {
    const validationMessage = trimmedText ? validate?.(trimmedText) : 'This can’t be empty.';
    setErrorMessage(validationMessage ?? null);
    if (validationMessage) return;
    try {
      await onSubmit(trimmedText);
      onClose();
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  });

  return (
    <Dialog
      {...dialogProps}
      isDismissible={false}
      // Android shows no keyboard for an input that takes focus before its window does.
      onShow={() => inputRef.current?.focus()}
      footer={
        <View style={styles.buttons}>
          <Button label="Cancel" variant="secondary" onPress={onClose} style={styles.button} />
          <Button
            label={submitLabel}
            isLoading={isBusy}
            onPress={submitText}
            style={styles.button}
          />
        </View>
      }>
      <TextField
        ref={inputRef}
        selectTextOnFocus
        enterKeyHint="done"
        {...inputProps}
        label={label}
        value={text}
        error={errorMessage}
        onChangeText={(nextText) => {
          setText(nextText);
          setErrorMessage(null);
        }}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});

import { type ReactElement, useRef, useState } from 'react';
import { type TextInput, type TextInputProps } from 'react-native';

import { useAsyncPress } from '@/hooks/use-async-press';
import { describeError } from '@/utils/describe-error';

import { FormDialog } from './form-dialog';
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
    <FormDialog
      {...dialogProps}
      unsavedInput={trimmedText !== '' && trimmedText !== initialValue && 'text'}
      // Android shows no keyboard for an input that takes focus before its window does.
      onShow={() => inputRef.current?.focus()}
      submitButton={{ label: submitLabel, isLoading: isBusy, onPress: submitText }}>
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
    </FormDialog>
  );
}

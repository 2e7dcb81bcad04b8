import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useUnloadGuard } from '@/hooks/use-unload-guard';

import { Button, type ButtonProps } from './button';
import { Dialog, type DialogProps } from './dialog';
import { getDiscardProps, type UnsavedInput } from './discard-dialog';

interface FormDialogProps extends Omit<DialogProps, 'footer' | 'isDismissible'> {
  /** What closing would lose. Back and Escape then ask first, and Cancel does not. */
  readonly unsavedInput: UnsavedInput | false;
  readonly submitButton: ButtonProps;
}

/** A dialog with input, Cancel and a submit button. Open while it is mounted. */
export function FormDialog({
  unsavedInput,
  submitButton,
  ...dialogProps
}: FormDialogProps): ReactElement {
  const { onClose } = dialogProps;
  const [isDiscarding, setIsDiscarding] = useState(false);
  useUnloadGuard(unsavedInput !== false);

  // iOS does not dismiss a modal that is presenting another one, so the question replaces the form.
  if (isDiscarding && unsavedInput) {
    const onCancel = (): void => setIsDiscarding(false);
    return <Dialog {...getDiscardProps({ unsavedInput, onDiscard: onClose, onCancel })} />;
  }
  return (
    <Dialog
      {...dialogProps}
      isDismissible={false}
      onClose={unsavedInput ? () => setIsDiscarding(true) : onClose}
      footer={
        <View style={styles.buttons}>
          <Button label="Cancel" variant="secondary" onPress={onClose} style={styles.button} />
          <Button {...submitButton} style={styles.button} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // With large text the buttons stack, the submit button first.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '48%' },
});

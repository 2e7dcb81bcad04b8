import type { ReactElement } from 'react';

import { Button } from './button';
import { Dialog, type DialogProps } from './dialog';

const TEXTS = {
  text: {
    title: 'Discard what you typed?',
    message: 'It hasn’t been saved.',
    cancelLabel: 'Keep editing',
  },
  color: {
    title: 'Discard this colour?',
    message: 'The background stays as it was.',
    cancelLabel: 'Keep editing',
  },
  selection: {
    title: 'Discard your selection?',
    message: 'Nothing is deleted from your library.',
    cancelLabel: 'Keep selecting',
  },
};

export type UnsavedInput = keyof typeof TEXTS;

interface DiscardDialogProps {
  readonly unsavedInput: UnsavedInput;
  onDiscard(): void;
  onCancel(): void;
}

/** A dialog that shows these props in place of its own asks the question in the same modal. */
export function getDiscardProps({
  unsavedInput,
  onDiscard,
  onCancel,
}: DiscardDialogProps): DialogProps {
  const { cancelLabel, ...texts } = TEXTS[unsavedInput];
  return {
    ...texts,
    isDismissible: false,
    onClose: onCancel,
    footer: (
      <>
        <Button label="Discard" variant="destructive" onPress={onDiscard} />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </>
    ),
  };
}

/** Open while it is mounted. */
export function DiscardDialog(props: DiscardDialogProps): ReactElement {
  return <Dialog {...getDiscardProps(props)} />;
}

import { type ReactElement, type ReactNode, useRef } from 'react';

import { Button, type ButtonProps } from './button';
import { Dialog } from './dialog';

export type DialogAction = Pick<ButtonProps, 'label' | 'variant' | 'disabled' | 'onPress'>;

interface ConfirmDialogProps {
  readonly title: string;
  readonly message?: string;
  /** A press calls `onClose` and then the action. The dialog adds Cancel itself. */
  readonly actions: readonly DialogAction[];
  readonly cancelLabel?: string;
  readonly children?: ReactNode;
  onClose(): void;
}

/** Open while it is mounted. */
export function ConfirmDialog({
  actions,
  cancelLabel = 'Cancel',
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const lastActionRef = useRef<DialogAction | null>(null);

  function runAction(action: DialogAction): void {
    // A second press can arrive before React unmounts the dialog.
    if (lastActionRef.current === action) return;
    lastActionRef.current = action;
    dialogProps.onClose();
    action.onPress();
  }

  return (
    <Dialog
      {...dialogProps}
      isDismissible={false}
      footer={
        <>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              label={action.label}
              variant={action.variant ?? (index === 0 ? 'primary' : 'secondary')}
              disabled={action.disabled}
              onPress={() => runAction(action)}
            />
          ))}
          <Button label={cancelLabel} variant="secondary" onPress={dialogProps.onClose} />
        </>
      }
    />
  );
}

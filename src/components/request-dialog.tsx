import type { ReactElement, ReactNode } from 'react';

import { useRequest } from '@/hooks/use-request';
import { describeError } from '@/utils/describe-error';

import { Banner } from './banner';
import { Button } from './button';
import { Dialog } from './dialog';

interface RequestActionsProps {
  readonly confirmLabel: string;
  readonly disabled?: boolean;
  readonly isDestructive?: boolean;
  sendRequest(): Promise<unknown>;
  onClose(): void;
}

/** The footer of a dialog that confirms a call to the server. */
export function RequestActions({
  confirmLabel,
  disabled,
  isDestructive = true,
  sendRequest,
  onClose,
}: RequestActionsProps): ReactElement {
  const { error, runRequest } = useRequest(() => sendRequest().then(onClose));
  return (
    <>
      {error !== null && <Banner tone="error" message={describeError(error)} />}
      <Button
        label={error === null ? confirmLabel : 'Retry'}
        variant={isDestructive ? 'destructive' : 'primary'}
        disabled={disabled}
        onPress={runRequest}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
}

interface RequestDialogProps extends RequestActionsProps {
  readonly title: string;
  readonly message: string;
  readonly children?: ReactNode;
}

/** Confirms a call to the server. Stays open until it succeeds, and offers Retry after a failure. */
export function RequestDialog({
  title,
  message,
  children,
  ...actionProps
}: RequestDialogProps): ReactElement {
  return (
    <Dialog
      title={title}
      message={message}
      isDismissible={false}
      footer={<RequestActions {...actionProps} />}
      onClose={actionProps.onClose}>
      {children}
    </Dialog>
  );
}

import type { ReactElement, ReactNode } from 'react';

import { useRequest } from '@/hooks/use-request';
import { describeError } from '@/utils/describe-error';

import { Banner } from './banner';
import { Button } from './button';
import { Dialog } from './dialog';

interface RequestDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly disabled?: boolean;
  readonly isDestructive?: boolean;
  readonly children?: ReactNode;
  sendRequest(): Promise<unknown>;
  onClose(): void;
}

/** Confirms a call to the server. Stays open until it succeeds, and offers Retry after a failure. */
export function RequestDialog({
  confirmLabel,
  disabled,
  isDestructive = true,
  children,
  sendRequest,
  ...dialogProps
}: RequestDialogProps): ReactElement {
  const { onClose } = dialogProps;
  const { error, runRequest } = useRequest(() => sendRequest().then(onClose));
  return (
    <Dialog
      {...dialogProps}
      isDismissible={false}
      footer={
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
      }>
      {children}
    </Dialog>
  );
}

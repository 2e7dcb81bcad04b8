import type { ReactElement } from 'react';

import type { FileReceiverProps } from './file-receiver-props';

/** Phones read the system's library, so they import no files. */
export function FileReceiver(_props: FileReceiverProps): ReactElement | null {
  return null;
}

import type { ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';

/** Browsers withhold video encoding, file storage and the microphone from an insecure origin. */
export function InsecureOriginScreen(): ReactElement {
  return (
    <Screen isScrollable>
      <EmptyState
        icon="lock"
        title="Beatlock needs a secure address"
        message="Your browser only lets a page make videos over HTTPS or on localhost. Open Beatlock with https://, or at http://localhost on the computer that runs it."
      />
    </Screen>
  );
}

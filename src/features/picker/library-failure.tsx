import type { ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';

export function LibraryFailure({ onRetry }: { onRetry(): unknown }): ReactElement {
  return (
    <EmptyState
      icon="error"
      title="Your photos couldn’t be loaded"
      message="Nothing was lost. Try again in a moment."
      action={{ label: 'Retry', variant: 'secondary', onPress: onRetry }}
    />
  );
}

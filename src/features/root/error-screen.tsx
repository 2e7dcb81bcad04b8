import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen isScrollable>
      <EmptyState
        icon="warning"
        title="Something went wrong"
        message="Your projects are still saved on this device."
        action={{ label: 'Retry', onPress: retry }}
      />
    </Screen>
  );
}

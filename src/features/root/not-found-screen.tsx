import type { ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useNavigate } from '@/hooks/use-navigate';

export function NotFoundScreen(): ReactElement {
  const { dismissTo } = useNavigate();
  return (
    <Screen isScrollable>
      <EmptyState
        icon="search"
        title="Page not found"
        message="This link doesn’t lead anywhere in Beatlock."
        action={{ label: 'Go to projects', onPress: () => dismissTo('/') }}
      />
    </Screen>
  );
}

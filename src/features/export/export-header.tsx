import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { HeaderAction } from '@/components/header-action';
import { ScreenHeader } from '@/components/screen-header';
import { useNavigate } from '@/hooks/use-navigate';
import { useStores } from '@/stores/stores-context';

export function ExportHeader({
  projectId,
  title = 'Export',
}: {
  readonly projectId: string;
  readonly title?: string;
}): ReactElement {
  const { push } = useNavigate();
  const hasVideos = useStore(useStores().exports, ({ videos }) =>
    videos.some((video) => video.projectId === projectId),
  );
  return (
    <ScreenHeader title={title} fallbackHref={`/project/${projectId}`}>
      {hasVideos && (
        <HeaderAction
          icon="film"
          label="Videos"
          onPress={() => push(`/project/${projectId}/videos`)}
        />
      )}
    </ScreenHeader>
  );
}

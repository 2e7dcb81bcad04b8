import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { ExportJob } from '@/core/export/job';
import { useServices } from '@/services/services-context';

/** Opens the share sheet once, when `job` is done. */
export function useAutomaticShare(job: ExportJob | undefined): void {
  const { videoFileStore } = useServices();
  const navigation = useNavigation();
  const finishedJobId = job?.state === 'done' ? job.id : null;

  const shareVideo = useEffectEvent(async () => {
    if (!job || !videoFileStore.canShare || !navigation.isFocused()) return;
    const uri = await videoFileStore.getUri(job.fileName);
    if (uri) await videoFileStore.shareVideo(uri, job.title);
  });

  useEffect(() => {
    if (finishedJobId === null) return;
    // A browser refuses when the user's tap is too long ago. The Share button remains for that.
    shareVideo().catch((error: unknown) => console.warn('automatic share failed', error));
  }, [finishedJobId]);
}

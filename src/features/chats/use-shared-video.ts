import { useEffect, useState } from 'react';

import type { ButtonProps } from '@/components/button';
import type { SharedCopy } from '@/core/chat/records';
import { runWithTimeout } from '@/core/chat/run-with-timeout';
import { useSaveVideo } from '@/hooks/use-save-video';
import { useShowToast } from '@/hooks/use-show-toast';
import { useServices } from '@/services/services-context';
import { requireVideoStore } from '@/stores/chat/chat-operations';
import { describeError } from '@/utils/describe-error';
import { formatDate } from '@/utils/format';

interface PlayableUrl {
  readonly url?: string;
  readonly error?: unknown;
}

/** Has neither field while it loads. Remount the caller to try again. */
export function usePlayableUrl(storagePath: string): PlayableUrl {
  const services = useServices();
  const [result, setResult] = useState<PlayableUrl>({});
  useEffect(() => {
    runWithTimeout(() => requireVideoStore(services).getPlayableUrl(storagePath)).then(
      (url) => setResult({ url }),
      (error: unknown) => setResult({ error }),
    );
  }, [services, storagePath]);
  return result;
}

/** Returns the handler of a Save button, which reports its result in a toast. */
export function useSaveCopy(copy: SharedCopy): ButtonProps['onPress'] {
  const services = useServices();
  const { saveVideo } = useSaveVideo();
  const showToast = useShowToast();
  const title = `Video from ${copy.senderHandle} ${formatDate(copy.createdAt)}`;
  return function saveCopy(): Promise<void> {
    return requireVideoStore(services)
      .download(copy.storagePath)
      .then(
        (localUri) => saveVideo(localUri, title),
        (error: unknown) =>
          showToast(`Not saved. ${describeError(error)}`, { label: 'Retry', onPress: saveCopy }),
      );
  };
}

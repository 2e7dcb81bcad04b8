import { CHAT_LIMITS } from '@/core/chat/limits';
import type { ExportJob } from '@/core/export/job';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStores } from '@/stores/stores-context';
import { describeError } from '@/utils/describe-error';

export const NO_STORE_MESSAGE =
  'Sending and watching videos isn’t available in this version of Beatlock.';

/** The returned function reports whether the send started. */
export function useSendVideo(): (chatId: string, video: ExportJob) => boolean {
  const { chatSends } = useStores();
  const showToast = useShowToast();
  return (chatId, video) => {
    // Rounding to whole frames can make a video of the maximum length a few milliseconds longer.
    const durationSec = Math.min(video.durationMs / 1000, CHAT_LIMITS.maxDurationSec);
    try {
      chatSends.getState().startSend(chatId, { ...video, durationSec });
      return true;
    } catch (error) {
      showToast(describeError(error));
      return false;
    }
  };
}

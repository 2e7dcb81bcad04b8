import { useShowToast } from '@/hooks/use-show-toast';
import { useStores } from '@/stores/stores-context';
import { describeError } from '@/utils/describe-error';

/** Cancels an active job, dismisses a failed one or deletes a video. A failure appears in a toast. */
export function useDeleteExport(): (jobId: string) => Promise<void> {
  const { deleteExport } = useStores().exports.getState();
  const showToast = useShowToast();
  return (jobId) => deleteExport(jobId).catch((error: unknown) => showToast(describeError(error)));
}

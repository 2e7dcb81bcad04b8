import type { IconName } from '@/components/icon';
import type { ExportJob } from '@/core/export/job';
import { useNavigate } from '@/hooks/use-navigate';
import { useSaveVideo } from '@/hooks/use-save-video';
import { useShowToast } from '@/hooks/use-show-toast';
import { useServices } from '@/services/services-context';
import { describeError } from '@/utils/describe-error';

export const MISSING_FILE_MESSAGE = 'This video is no longer on this device. Export it again.';

interface VideoAction {
  readonly label: string;
  readonly icon: IconName;
  onPress(): unknown;
}

/** Save, Share where the platform can share files, and Send to chat. Failures appear in a toast. */
export function useVideoActions({ id, fileName, title }: ExportJob): VideoAction[] {
  const { videoFileStore } = useServices();
  const { saveLabel, saveVideo } = useSaveVideo();
  const { push } = useNavigate();
  const showToast = useShowToast();

  const passFile = (consumeFile: (uri: string, title: string) => Promise<void>): Promise<void> =>
    videoFileStore
      .getUri(fileName)
      .then((uri) => (uri ? consumeFile(uri, title) : showToast(MISSING_FILE_MESSAGE)))
      .catch((error: unknown) => showToast(describeError(error)));

  const shareAction: VideoAction = {
    label: 'Share',
    icon: 'share',
    onPress: () => passFile(videoFileStore.shareVideo),
  };
  return [
    { label: saveLabel, icon: 'download', onPress: () => passFile(saveVideo) },
    ...(videoFileStore.canShare ? [shareAction] : []),
    { label: 'Send to chat', icon: 'send', onPress: () => push(`/chats?sendExportId=${id}`) },
  ];
}

import { openSettings } from 'expo-linking';

import { getErrorCode } from '@/core/errors';
import { useServices } from '@/services/services-context';
import { describeError } from '@/utils/describe-error';

import { useShowToast } from './use-show-toast';

const WORDING = {
  photos: { label: 'Save to Photos', successMessage: 'Saved to Photos.' },
  // A page is not told whether its download completes.
  download: { label: 'Download', successMessage: 'Download started.' },
} as const;

interface VideoSaver {
  readonly saveLabel: string;
  /** Reports success or failure in a toast, and never rejects. */
  saveVideo(localUri: string, title: string): Promise<void>;
}

export function useSaveVideo(): VideoSaver {
  const { videoFileStore } = useServices();
  const showToast = useShowToast();
  const { label, successMessage } = WORDING[videoFileStore.saveTarget];

  function showFailure(error: unknown): void {
    if (getErrorCode(error) === 'permissionDenied') {
      const action = { label: 'Settings', onPress: () => void openSettings() };
      showToast('Not saved. Allow Beatlock to add to Photos, or use Share.', action);
    } else {
      showToast(`Not saved. ${describeError(error)}`);
    }
  }

  return {
    saveLabel: label,
    saveVideo: (localUri, title) =>
      videoFileStore.saveVideo(localUri, title).then(() => showToast(successMessage), showFailure),
  };
}

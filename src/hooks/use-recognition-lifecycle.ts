import { useStores } from '@/stores/stores-context';

import { useForegroundChange } from './use-foreground-change';

/** Keeps a reload, or an app that is closed in the background, from counting as a crash. */
export function useRecognitionLifecycle(): void {
  const { recognition } = useStores();
  useForegroundChange((isForeground) => {
    if (!isForeground) recognition.getState().recognizer.clearInProgressMarks();
  });
}

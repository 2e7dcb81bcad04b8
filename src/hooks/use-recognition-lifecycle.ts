import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from '@/stores/stores-context';

/** Keeps a reload, or an app that is closed in the background, from counting as a crash. */
export function useRecognitionLifecycle(): void {
  const { recognition } = useStores();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') recognition.getState().recognizer.clearInProgressMarks();
    });
    return () => subscription.remove();
  }, [recognition]);
}

import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useBrowserBack } from './use-browser-back';

/** While `hasUnsavedChanges`, Back calls `onExitRequest`, and the browser asks before an unload. */
export function useExitGuard(hasUnsavedChanges: boolean, onExitRequest: () => void): void {
  const isFocused = useIsFocused();
  useBrowserBack(hasUnsavedChanges && isFocused ? onExitRequest : undefined);

  useEffect(() => {
    if (!hasUnsavedChanges) return;
    const requestConfirmation = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [hasUnsavedChanges]);
}

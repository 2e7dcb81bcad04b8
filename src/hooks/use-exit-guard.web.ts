import { useIsFocused } from 'expo-router';

import { useBrowserBack } from './use-browser-back';
import { useUnloadGuard } from './use-unload-guard';

/** While `hasUnsavedChanges`, Back calls `onExitRequest`, and the browser asks before an unload. */
export function useExitGuard(hasUnsavedChanges: boolean, onExitRequest: () => void): void {
  const isFocused = useIsFocused();
  useBrowserBack(hasUnsavedChanges && isFocused ? onExitRequest : undefined);
  useUnloadGuard(hasUnsavedChanges);
}

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useAndroidBack } from './use-android-back';

/** While `hasUnsavedChanges`, Android's Back and the iOS back swipe call `onExitRequest` instead. */
export function useExitGuard(hasUnsavedChanges: boolean, onExitRequest: () => void): void {
  const navigation = useNavigation();
  useAndroidBack(hasUnsavedChanges ? onExitRequest : undefined);
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    // The swipe dispatches POP. Every other action is the app's own, after a save or a confirmation.
    if (action.type === 'POP') onExitRequest();
    else navigation.dispatch(action);
  });
}

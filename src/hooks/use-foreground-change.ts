import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` when the app or browser tab enters or leaves the foreground. */
export function useForegroundChange(listener: (isForeground: boolean) => void): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      notifyListener(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

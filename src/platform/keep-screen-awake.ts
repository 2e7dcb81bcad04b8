import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

/** `task` neither waits for the wake lock nor depends on it: a hidden tab is refused one. */
export function keepScreenAwake<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = task();

  async function holdWakeLock(): Promise<void> {
    const tag = randomUUID();
    await activateKeepAwakeAsync(tag);
    await Promise.allSettled([result]);
    await deactivateKeepAwake(tag);
  }

  const requestWakeLock = (): void => void Promise.allSettled([holdWakeLock()]);
  requestWakeLock();
  // A browser releases the lock when its tab is hidden, and does not restore it.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') requestWakeLock();
  });
  return result.finally(() => subscription.remove());
}

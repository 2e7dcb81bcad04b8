import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** `task` neither waits for the wake lock nor depends on it: a hidden tab is refused one. */
export function keepScreenAwake<Result>(task: () => Promise<Result>): Promise<Result> {
  const tag = randomUUID();
  const result = task();

  async function holdWakeLock(): Promise<void> {
    await activateKeepAwakeAsync(tag);
    await Promise.allSettled([result]);
    await deactivateKeepAwake(tag);
  }

  void Promise.allSettled([holdWakeLock()]);
  return result;
}

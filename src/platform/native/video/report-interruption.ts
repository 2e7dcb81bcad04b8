import { AppState } from 'react-native';

import { AppError, getErrorCode } from '@/core/errors';

/**
 * Both systems can take the encoder from an app in the background, often with a generic error.
 * Such a failure of `runTask` becomes `interrupted`. A task that survives is left to finish.
 */
export async function reportInterruption(runTask: () => Promise<void>): Promise<void> {
  let wasInBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    wasInBackground ||= state === 'background';
  });
  try {
    await runTask();
  } catch (cause) {
    if (!wasInBackground || getErrorCode(cause) !== 'encodingFailed') throw cause;
    throw new AppError('interrupted', 'encoding failed after the app left the foreground', {
      cause,
    });
  } finally {
    subscription.remove();
  }
}

import { AppError } from '../errors';
import { CALL_TIMEOUT_MS } from './limits';

/** Rejects with `chatTimeout` when `runTask` neither settles nor calls `resetTimeout` in time. */
export async function runWithTimeout<Result>(
  runTask: (resetTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<Result>((resolve, reject) => {
      const resetTimeout = (): void => {
        clearTimeout(timer);
        timer = setTimeout(
          () => reject(new AppError('chatTimeout', `no response within ${CALL_TIMEOUT_MS} ms`)),
          CALL_TIMEOUT_MS,
        );
      };
      resetTimeout();
      runTask(resetTimeout).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
  }
}

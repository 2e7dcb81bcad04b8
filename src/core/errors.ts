import type { ChatErrorCode } from './chat/error-codes';

/** Failures that screens explain to the user. `utils/describe-error` holds the wording. */
export type ErrorCode =
  | ChatErrorCode
  | 'aborted'
  | 'photoMissing'
  | 'photoUnavailable'
  | 'photoUnreadable'
  | 'photoTooLarge'
  | 'modelUnavailable'
  | 'workerCrashed'
  | 'storageFull'
  | 'storageBlocked'
  | 'shareRefused'
  | 'encoderUnsupported'
  | 'encodingFailed'
  | 'exportEmpty'
  | 'exportOverLimit'
  | 'exportTooLong'
  | 'microphoneMissing'
  | 'microphoneBusy'
  | 'interrupted'
  | 'billingUnreachable'
  | 'purchaseCancelled'
  | 'permissionDenied';

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof AppError ? error.code : null;
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('aborted', 'signal was aborted');
}

/** Rejects with `aborted` as soon as `signal` aborts. The work behind `promise` is not stopped. */
export function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new AppError('aborted', 'signal was aborted'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    void promise.then(resolve, reject).then(() => signal.removeEventListener('abort', handleAbort));
  });
}

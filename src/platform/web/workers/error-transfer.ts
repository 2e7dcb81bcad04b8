import { transferHandlers } from 'comlink';

import { AppError, type ErrorCode, getErrorCode } from '@/core/errors';

interface SerializedError {
  readonly code: ErrorCode | null;
  readonly error: Error;
}

/** Replaces Comlink's handler for thrown values, which drops the code of an AppError. */
export function registerErrorTransfer(): void {
  const defaultHandler = transferHandlers.get('throw');
  if (!defaultHandler) throw new Error('Comlink has no transfer handler named "throw"');
  transferHandlers.set('throw', {
    canHandle: defaultHandler.canHandle,
    serialize({ value }: { value: unknown }): [SerializedError, Transferable[]] {
      const error = value instanceof Error ? value : new Error(String(value));
      return [{ code: getErrorCode(value), error }, []];
    },
    deserialize({ code, error }: SerializedError): never {
      throw code ? new AppError(code, error.message, { cause: error }) : error;
    },
  });
}

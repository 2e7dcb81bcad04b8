import { transferHandlers } from 'comlink';

import { AppError, type ErrorCode, getErrorCode } from '@/core/errors';

/** Plain data: an Error whose `cause` cannot be cloned would lose its code. */
interface SerializedError extends Pick<Error, 'name' | 'message' | 'stack'> {
  readonly code: ErrorCode | null;
}

/** Replaces Comlink's handler for thrown values, which drops the code of an AppError. */
export function registerErrorTransfer(): void {
  const defaultHandler = transferHandlers.get('throw');
  if (!defaultHandler) throw new Error('Comlink has no transfer handler named "throw"');
  transferHandlers.set('throw', {
    canHandle: defaultHandler.canHandle,
    serialize({ value }: { value: unknown }): [SerializedError, Transferable[]] {
      const { name, message, stack } = value instanceof Error ? value : new Error(String(value));
      return [{ code: getErrorCode(value), name, message, stack }, []];
    },
    deserialize({ code, message, ...fields }: SerializedError): never {
      throw Object.assign(code ? new AppError(code, message) : new Error(message), fields);
    },
  });
}

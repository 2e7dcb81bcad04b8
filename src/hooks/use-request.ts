import { useState } from 'react';

import { type ErrorCode, getErrorCode } from '@/core/errors';

const TRANSIENT_CODES: (ErrorCode | null)[] = [
  'chatTimeout',
  'chatUnreachable',
  'emailNotSent',
  null,
];

/** True when the same request may succeed if the user sends it again. */
export function isTransientError(error: unknown): boolean {
  return error !== null && TRANSIENT_CODES.includes(getErrorCode(error));
}

interface Request {
  /** The rejection of the latest run, or null. */
  readonly error: unknown;
  /** Never rejects. */
  runRequest(): Promise<void>;
  clearError(): void;
}

export function useRequest(sendRequest: () => Promise<unknown>): Request {
  const [error, setError] = useState<unknown>(null);
  return {
    error,
    clearError: () => setError(null),
    async runRequest() {
      setError(null);
      await sendRequest().catch(setError);
    },
  };
}

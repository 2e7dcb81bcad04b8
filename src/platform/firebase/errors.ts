import * as z from 'zod/mini';

import { type ChatErrorCode, REFUSAL_REASONS } from '@/core/chat/error-codes';
import { runWithTimeout } from '@/core/chat/run-with-timeout';
import { AppError } from '@/core/errors';

const firebaseErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.optional(z.object({ reason: z.enum(REFUSAL_REASONS) })),
});

const CODES_BY_FIREBASE_CODE: Partial<Record<string, ChatErrorCode>> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'invalidInput',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-token-expired': 'sessionExpired',
  'auth/invalid-refresh-token': 'sessionExpired',
  'auth/network-request-failed': 'chatUnreachable',
  'functions/unauthenticated': 'sessionExpired',
  'functions/deadline-exceeded': 'chatTimeout',
  'functions/unavailable': 'chatUnreachable',
  // The SDK also reports a failed connection as `internal`.
  'functions/internal': 'chatUnreachable',
  // Firestore's codes have no prefix.
  'permission-denied': 'notMember',
  unauthenticated: 'sessionExpired',
  unavailable: 'chatUnreachable',
};

/** Returns `error` itself when the app has no explanation for it. */
export function convertFirebaseError(error: unknown): unknown {
  const { data } = firebaseErrorSchema.safeParse(error);
  const code = data && (data.details?.reason ?? CODES_BY_FIREBASE_CODE[data.code]);
  return code ? new AppError(code, data.message, { cause: error }) : error;
}

export async function runRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await runWithTimeout(sendRequest);
  } catch (error) {
    throw convertFirebaseError(error);
  }
}

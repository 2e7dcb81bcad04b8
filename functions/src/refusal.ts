import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

import type { RefusalReason } from '@/core/chat/error-codes';

const STATUS_BY_REASON: Record<RefusalReason, FunctionsErrorCode> = {
  invalidInput: 'invalid-argument',
  sessionExpired: 'unauthenticated',
  accountDisabled: 'permission-denied',
  emailUnverified: 'permission-denied',
  emailNotSent: 'unavailable',
  codeIncorrect: 'permission-denied',
  codeExpired: 'failed-precondition',
  rateLimited: 'resource-exhausted',
  handleRequired: 'failed-precondition',
  handleTaken: 'already-exists',
  handleAlreadySet: 'failed-precondition',
  userNotFound: 'not-found',
  notMember: 'permission-denied',
  notOwner: 'permission-denied',
  notSender: 'permission-denied',
  idConflict: 'already-exists',
  videoNotFound: 'not-found',
  memberLimitReached: 'resource-exhausted',
  chatLimitReached: 'resource-exhausted',
  blockLimitReached: 'resource-exhausted',
};

export function createRefusal(reason: RefusalReason, message: string): HttpsError {
  return new HttpsError(STATUS_BY_REASON[reason], message, { reason });
}

import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';
import { defineSecret } from 'firebase-functions/params';

import { SIGN_IN_CODE } from '@/core/chat/limits';

import { firestore } from './admin';
import { signInCodes } from './collections';
import { checkRateLimits } from './rate-limits';
import { createRefusal } from './refusal';

export const codeSecret = defineSecret('SIGN_IN_CODE_SECRET');

const { digitCount, lifetimeMinutes, maxAttemptCount } = SIGN_IN_CODE;

/** Also derives document ids, so that Firestore holds no e-mail or IP address. */
function computeHmac(...parts: string[]): string {
  return createHmac('sha256', codeSecret.value()).update(JSON.stringify(parts)).digest('hex');
}

/** Returns a new code for `email`, which replaces any earlier one. */
export async function issueCode(email: string, clientKey: string): Promise<string> {
  const code = String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
  const emailHmac = computeHmac(email);
  await firestore.runTransaction(async (transaction) => {
    const countRequest = await checkRateLimits(
      transaction,
      ['codeRequestsPerEmail', emailHmac],
      ['codeRequestsPerClient', computeHmac(clientKey)],
    );
    countRequest();
    transaction.set(signInCodes.doc(emailHmac), {
      codeHmac: computeHmac(email, code),
      attemptCount: 0,
      expiresAt: Timestamp.fromMillis(Date.now() + lifetimeMinutes * 60_000),
    });
  });
  return code;
}

/** Deletes the stored code of `email` when `code` matches it, and refuses the call otherwise. */
export async function redeemCode(email: string, code: string, clientKey: string): Promise<void> {
  const emailHmac = computeHmac(email);
  const reference = signInCodes.doc(emailHmac);
  // The refusal is returned, because throwing it would roll back the attempt counters.
  const refusal = await firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    const countFailure = await checkRateLimits(
      transaction,
      ['failedAttemptsPerEmail', emailHmac],
      ['failedAttemptsPerClient', computeHmac(clientKey)],
    );
    if (
      !stored ||
      stored.expiresAt.toMillis() <= Date.now() ||
      stored.attemptCount >= maxAttemptCount
    ) {
      countFailure();
      return createRefusal('codeExpired', 'email has no active code');
    }
    if (!timingSafeEqual(Buffer.from(stored.codeHmac), Buffer.from(computeHmac(email, code)))) {
      countFailure();
      transaction.update(reference, { attemptCount: stored.attemptCount + 1 });
      return createRefusal('codeIncorrect', 'code does not match');
    }
    transaction.delete(reference);
    return null;
  });
  if (refusal) throw refusal;
}

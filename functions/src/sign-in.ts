import type { UserRecord } from 'firebase-admin/auth';

import { auth, hasErrorCode } from './admin';
import { definePublicFunction, findCaller } from './callable';
import { mailSecrets, sendCodeMessage } from './mail';
import { getClientKey } from './rate-limits';
import { createRefusal } from './refusal';
import { codeSecret, issueCode, redeemCode } from './sign-in-codes';

async function findUserByEmail(email: string): Promise<UserRecord | null> {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if (hasErrorCode(error, 'auth/user-not-found')) return null;
    throw error;
  }
}

/** Returns the verified account of `email`, for a caller who has just proved control of it. */
async function resolveVerifiedUser(email: string, callerId?: string): Promise<UserRecord> {
  const user = await findUserByEmail(email);
  if (user) {
    if (user.disabled) throw createRefusal('accountDisabled', `user ${user.uid} is disabled`);
    if (user.emailVerified) return user;
    if (user.uid === callerId) return auth.updateUser(user.uid, { emailVerified: true });
    // Someone else may have registered this address. An unverified account owns no data, and
    // deleting it removes its password, linked providers and tokens in one step.
    // `revokeRefreshTokens` would spare a token issued in the same second.
    await auth.deleteUser(user.uid);
  }
  return auth.createUser({ email, emailVerified: true });
}

/** Never reads accounts, so neither the reply nor its timing reveals whether one exists. */
export const requestSignInCode = definePublicFunction(
  'requestSignInCode',
  { secrets: [codeSecret, ...mailSecrets] },
  async ({ email }, request) => {
    await sendCodeMessage(email, await issueCode(email, getClientKey(request)));
    return null;
  },
);

export const verifySignInCode = definePublicFunction(
  'verifySignInCode',
  { secrets: [codeSecret] },
  async ({ email, code, newPassword }, request) => {
    const caller = await findCaller(request);
    await redeemCode(email, code, getClientKey(request));
    const { uid } = await resolveVerifiedUser(email, caller?.uid);
    // Firebase revokes the tokens of an account whose password changes.
    if (newPassword) await auth.updateUser(uid, { password: newPassword });
    return { customToken: await auth.createCustomToken(uid) };
  },
);

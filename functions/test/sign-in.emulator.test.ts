import { setTimeout } from 'node:timers/promises';

import { HOURLY_LIMITS, SIGN_IN_CODE } from '@/core/chat/limits';

import { getAdmin } from '../../dev/chat/server/admin';
import { TEST_PASSWORD } from '../../dev/chat/test-logins';
import {
  callAuth,
  callFunction,
  createUser,
  generateClientAddress,
  generateLogin,
  getOutcome,
  readCode,
} from '../../dev/chat/testing/backend-client';

const { auth, firestore } = getAdmin();

async function requestCode(email = generateLogin().email) {
  expect(await getOutcome({}, 'requestSignInCode', { email })).toBe('ok');
  const code = await readCode(email);
  return {
    correct: { email, code },
    incorrect: { email, code: code === '000000' ? '000001' : '000000' },
  };
}

const verifyCode = (input: object) => getOutcome({}, 'verifySignInCode', input);

async function acceptsPassword(email: string, password = TEST_PASSWORD): Promise<boolean> {
  return 'idToken' in (await callAuth('signInWithPassword', { email, password }));
}

/** Returns the number of calls before the first `rateLimited`. */
async function countAdmittedCalls(sendCall: (callIndex: number) => Promise<string>) {
  let callCount = 0;
  while (callCount < 50 && (await sendCall(callCount)) !== 'rateLimited') callCount++;
  return callCount;
}

async function readNewestDocument(collection: string) {
  const { docs } = await firestore
    .collection(collection)
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .get();
  return docs[0]!;
}

describe('codes', () => {
  it('creates a verified account from an address and a code as people type them', async () => {
    const { email } = generateLogin();
    await callFunction({}, 'requestSignInCode', { email: ` ${email.toUpperCase()} ` });
    const code = (await readCode(email)).replace(/^.../, '$& ');
    const { result } = await callFunction({}, 'verifySignInCode', { email: `@${email}`, code });
    const { idToken } = await callAuth('signInWithCustomToken', { token: result.customToken });
    expect(await auth.verifyIdToken(idToken)).toMatchObject({ email, email_verified: true });
  });

  it('stores only an HMAC, which expires after 10 minutes', async () => {
    const { correct } = await requestCode();
    const stored = await readNewestDocument('signInCodes');
    expect(stored.id).toMatch(/^[0-9a-f]{64}$/);
    expect(stored.data()).toEqual({
      codeHmac: expect.stringMatching(/^[0-9a-f]{64}$/),
      attemptCount: 0,
      expiresAt: expect.anything(),
    });
    expect((stored.get('expiresAt').seconds - stored.createTime.seconds) / 60).toBeCloseTo(10, 0);
    await stored.ref.update({ expiresAt: new Date(Date.now() - 1) });
    expect(await verifyCode(correct)).toBe('codeExpired');
  });

  it('accepts the correct code at the last attempt, and only once', async () => {
    const { correct, incorrect } = await requestCode();
    for (let attemptCount = 1; attemptCount < SIGN_IN_CODE.maxAttemptCount; attemptCount++) {
      expect(await verifyCode(incorrect)).toBe('codeIncorrect');
    }
    expect([await verifyCode(correct), await verifyCode(correct)]).toEqual(['ok', 'codeExpired']);
  });

  it('replies alike with and without an account', async () => {
    async function getReplies(email: string) {
      const withoutCode = await verifyCode({ email, code: '123456' });
      return [withoutCode, await verifyCode((await requestCode(email)).incorrect)];
    }
    expect(await getReplies((await createUser()).email)).toEqual(
      await getReplies(generateLogin().email),
    );
  });
});

describe('rate limits', () => {
  it('limits requests and failed attempts for one address across clients', async () => {
    const { email } = generateLogin();
    expect(await countAdmittedCalls(() => verifyCode({ email, code: '123456' }))).toBe(
      HOURLY_LIMITS.failedAttemptsPerEmail,
    );
    expect(await countAdmittedCalls(() => getOutcome({}, 'requestSignInCode', { email }))).toBe(
      HOURLY_LIMITS.codeRequestsPerEmail,
    );
    expect(await verifyCode({ email, code: await readCode(email) })).toBe('rateLimited');
  });

  it.each([
    ['requestSignInCode', {}, HOURLY_LIMITS.codeRequestsPerClient],
    ['verifySignInCode', { code: '123456' }, HOURLY_LIMITS.failedAttemptsPerClient],
  ] as const)('limits %s for one client, whatever header it sends', async (name, input, limit) => {
    const address = generateClientAddress();
    const sendCall = (callIndex: number) =>
      getOutcome({ forwardedFor: `127.0.0.${callIndex}, ${address}` }, name, {
        ...input,
        email: generateLogin().email,
      });
    expect(await countAdmittedCalls(sendCall)).toBe(limit);
  });
});

describe('passwords', () => {
  async function signUp() {
    const { email, handle } = generateLogin();
    return { ...(await callAuth('signUp', { email, password: TEST_PASSWORD })), email, handle };
  }

  it('verifies a sign-up by code and keeps its password', async () => {
    const user = await signUp();
    expect(await getOutcome(user, 'reserveHandle', { handle: user.handle })).toBe(
      'emailUnverified',
    );
    expect(await getOutcome(user, 'createChat', { chatId: 'a', title: 'A' })).toBe(
      'emailUnverified',
    );
    expect(
      await getOutcome(user, 'verifySignInCode', (await requestCode(user.email)).correct),
    ).toBe('ok');
    expect((await auth.getUser(user.localId)).emailVerified).toBe(true);
    expect(await acceptsPassword(user.email)).toBe(true);
  });

  it('ends the password and tokens of whoever registered an address without verifying it', async () => {
    const registrant = await signUp();
    expect(await verifyCode((await requestCode(registrant.email)).correct)).toBe('ok');
    expect(await acceptsPassword(registrant.email)).toBe(false);
    expect(await getOutcome(registrant, 'deleteAccount')).toBe('sessionExpired');
    expect((await auth.getUserByEmail(registrant.email)).uid).not.toBe(registrant.localId);
  });

  it('keeps a verified password at a code sign-in, and revokes older sessions at a reset', async () => {
    const user = await createUser();
    expect(await verifyCode((await requestCode(user.email)).correct)).toBe('ok');
    expect(await acceptsPassword(user.email)).toBe(true);
    // Revocation times have a resolution of one second.
    await setTimeout(1000);
    expect(
      await verifyCode({ ...(await requestCode(user.email)).correct, newPassword: 'new password' }),
    ).toBe('ok');
    expect(await acceptsPassword(user.email)).toBe(false);
    expect(await acceptsPassword(user.email, 'new password')).toBe(true);
    expect(await getOutcome(user, 'createChat', { chatId: 'a', title: 'A' })).toBe(
      'sessionExpired',
    );
  });

  it('refuses a disabled account', async () => {
    const user = await createUser();
    await auth.updateUser(user.id, { disabled: true });
    expect(await verifyCode((await requestCode(user.email)).correct)).toBe('accountDisabled');
    expect(await getOutcome(user, 'createChat', { chatId: 'a', title: 'A' })).toBe(
      'sessionExpired',
    );
  });
});

// The Functions emulator runs one call at a time, so these tests run the server's code in this
// process, against the Auth and Firestore emulators.
import { randomUUID } from 'node:crypto';

import type { CallableFunction, CallableRequest } from 'firebase-functions/https';

import { SIGN_IN_CODE } from '@/core/chat/limits';

import { createUser, generateLogin, readDocument } from '../../dev/chat/testing/backend-client';
import { reserveHandle } from '../src/accounts';
import { profiles } from '../src/collections';
import { issueCode, redeemCode } from '../src/sign-in-codes';

process.env.SIGN_IN_CODE_SECRET = randomUUID();

function getOutcomes(calls: Promise<unknown>[]): Promise<string[]> {
  return Promise.all(
    calls.map((call) =>
      call.then(
        () => 'ok',
        (error) => error.details?.reason ?? error.message,
      ),
    ),
  );
}

const countOutcome = (outcomes: string[], expected: string) =>
  outcomes.filter((outcome) => outcome === expected).length;

it('gives one winner among twenty concurrent claims of a handle', async () => {
  const { handle } = generateLogin();
  const users = await Promise.all(
    Array.from({ length: 20 }, () => createUser({ hasHandle: false })),
  );
  const spellings = [handle, ` @${handle.toUpperCase()} `];
  const { run } = reserveHandle as CallableFunction<unknown, Promise<unknown>>;
  const outcomes = await getOutcomes(
    users.map(({ idToken }, index) =>
      run({
        data: { handle: spellings[index % 2] },
        auth: { rawToken: idToken },
      } as CallableRequest),
    ),
  );
  expect([countOutcome(outcomes, 'ok'), countOutcome(outcomes, 'handleTaken')]).toEqual([1, 19]);
  expect(await readDocument(`handles/${handle}`)).toEqual({
    userId: users[outcomes.indexOf('ok')]?.id,
  });
  expect((await profiles.where('handle', '==', handle).get()).size).toBe(1);
});

it('redeems a code once under concurrent calls', async () => {
  const { email } = generateLogin();
  const code = await issueCode(email, randomUUID());
  const outcomes = await getOutcomes(
    Array.from({ length: 5 }, () => redeemCode(email, code, randomUUID())),
  );
  expect([countOutcome(outcomes, 'ok'), countOutcome(outcomes, 'codeExpired')]).toEqual([1, 4]);
});

it('compares five of eight concurrent guesses, and then refuses the correct code', async () => {
  const { email } = generateLogin();
  const code = await issueCode(email, randomUUID());
  const outcomes = await getOutcomes(
    Array.from({ length: 8 }, (_, index) => redeemCode(email, `guess${index}`, randomUUID())),
  );
  expect(countOutcome(outcomes, 'codeIncorrect')).toBe(SIGN_IN_CODE.maxAttemptCount);
  expect(await getOutcomes([redeemCode(email, code, randomUUID())])).toEqual(['codeExpired']);
});

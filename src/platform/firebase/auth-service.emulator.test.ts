import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';

import type { AuthService } from '@/services/auth-service';

import { DEMO_FIREBASE_CONFIG, getProxiedEndpoints } from '../../../dev/chat/backend-api';
import { TEST_PASSWORD } from '../../../dev/chat/test-logins';
import {
  generateLogin,
  getBackendUrl,
  getOutcome,
  readCode,
} from '../../../dev/chat/testing/backend-client';
import { createAuthService } from './auth-service';

const deleteApps = () => Promise.all(getApps().map(deleteApp));

afterEach(deleteApps);

/** Apps of the same name share `inMemoryPersistence`, so a later call restores the session. */
async function launchAuthService(): Promise<AuthService> {
  await deleteApps();
  const app = initializeApp(DEMO_FIREBASE_CONFIG);
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  const { authUrl } = getProxiedEndpoints(getBackendUrl());
  connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  return createAuthService(auth);
}

test('a session restored after a lost reply of verifySignInCode has a verified token', async () => {
  const { email, handle } = generateLogin();
  const firstService = await launchAuthService();
  await firstService.signUp(email, TEST_PASSWORD);
  const caller = { idToken: await firstService.getIdToken() };
  expect(await getOutcome(caller, 'requestSignInCode', { email })).toBe('ok');
  const code = await readCode(email);
  expect(await getOutcome(caller, 'verifySignInCode', { email, code })).toBe('ok');

  const restoredService = await launchAuthService();
  const user = await new Promise((next, error) => restoredService.watchUser({ next, error }));
  expect(user).toMatchObject({ email, isVerified: true });
  const idToken = await restoredService.getIdToken();
  expect(await getOutcome({ idToken }, 'reserveHandle', { handle })).toBe('ok');
});

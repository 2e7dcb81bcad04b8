import {
  type Auth,
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { AppError } from '@/core/errors';
import type { AuthService } from '@/services/auth-service';
import type { Unsubscribe } from '@/services/observer';

import { runRequest } from './errors';

/**
 * Restoring a session reloads `emailVerified` but keeps the ID token for up to an hour. Rules and
 * functions read the token, so they would refuse an address that was verified after it was issued.
 */
async function refreshStaleToken(auth: Auth): Promise<void> {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user?.emailVerified) return;
  const { claims } = await user.getIdTokenResult();
  if (!claims.email_verified) await user.getIdToken(true);
}

export function createAuthService(auth: Auth): AuthService {
  return {
    watchUser(observer) {
      let isActive = true;
      let unsubscribe: Unsubscribe | undefined;
      // The restored session is also reported when the refresh fails, as it does offline.
      void Promise.allSettled([runRequest(() => refreshStaleToken(auth))]).then(() => {
        if (!isActive) return;
        // Verifying an address keeps the user id, so `onAuthStateChanged` would not report it.
        unsubscribe = onIdTokenChanged(auth, (user) =>
          observer.next(
            user && { id: user.uid, email: user.email ?? '', isVerified: user.emailVerified },
          ),
        );
      });
      return () => {
        isActive = false;
        unsubscribe?.();
      };
    },
    getIdToken: () =>
      runRequest(async () => {
        await auth.authStateReady();
        if (!auth.currentUser) throw new AppError('sessionExpired', 'no user is signed in');
        return auth.currentUser.getIdToken();
      }),
    async signUp(email, password) {
      await runRequest(() => createUserWithEmailAndPassword(auth, email, password));
    },
    async signInWithPassword(email, password) {
      await runRequest(() => signInWithEmailAndPassword(auth, email, password));
    },
    async signInWithCustomToken(customToken) {
      await runRequest(() => signInWithCustomToken(auth, customToken));
    },
    signOut: () => runRequest(() => auth.signOut()),
  };
}

import {
  type Auth,
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { AppError } from '@/core/errors';
import type { AuthService } from '@/services/auth-service';

import { runRequest } from './errors';

export function createAuthService(auth: Auth): AuthService {
  return {
    // Verifying an address keeps the user id, so `onAuthStateChanged` would not report it.
    watchUser: (observer) =>
      onIdTokenChanged(auth, (user) =>
        observer.next(
          user && { id: user.uid, email: user.email ?? '', isVerified: user.emailVerified },
        ),
      ),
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

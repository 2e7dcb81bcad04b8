import type { FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { type FirestoreSettings, initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { ChatClient } from '@/services/chat-service';

import { createAuthService } from './auth-service';
import { createChatService } from './chat-service';
import type { FirebaseEndpoints } from './config';

function getFirestoreSettings({ firestoreUrl }: FirebaseEndpoints): FirestoreSettings {
  const { host, protocol } = new URL(firestoreUrl);
  return { host, ssl: protocol === 'https:' };
}

export function createChatClient(
  app: FirebaseApp,
  persistence: Persistence,
  endpoints?: FirebaseEndpoints,
): ChatClient {
  // Unlike `getAuth`, this loads no pop-up resolver, which would fetch a script from Google.
  const auth = initializeAuth(app, { persistence });
  if (endpoints) connectAuthEmulator(auth, endpoints.authUrl, { disableWarnings: true });
  const firestore = initializeFirestore(app, endpoints ? getFirestoreSettings(endpoints) : {});
  const functions = getFunctions(app, endpoints?.functionsUrl);
  return {
    authService: createAuthService(auth),
    chatService: createChatService(auth, firestore, functions),
  };
}

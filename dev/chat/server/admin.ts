import { getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { DEMO_FIREBASE_CONFIG } from '../backend-api';
import { TEST_PASSWORD } from '../test-logins';
import type { EmulatorHosts } from './emulator-project';

/** The Admin SDK reads these variables, in this process and in its children. */
export function setAdminEnvironment(hosts: EmulatorHosts): void {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.GCLOUD_PROJECT = DEMO_FIREBASE_CONFIG.projectId;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = hosts.auth;
  process.env.FIRESTORE_EMULATOR_HOST = hosts.firestore;
}

export function getAdmin(): { auth: Auth; firestore: Firestore } {
  if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('FIRESTORE_EMULATOR_HOST is not set');
  const app = getApps()[0] ?? initializeApp();
  return { auth: getAuth(app), firestore: getFirestore(app) };
}

export interface Login {
  readonly id: string;
  readonly handle: string;
  readonly email: string;
}

/** Creates a verified account with TEST_PASSWORD. An empty `handle` reserves none. */
export async function createLogin({ id, handle, email }: Login): Promise<void> {
  const { auth, firestore } = getAdmin();
  await auth.createUser({ uid: id, email, password: TEST_PASSWORD, emailVerified: true });
  if (!handle) return;
  await firestore
    .batch()
    .set(firestore.doc(`handles/${handle}`), { userId: id })
    .set(firestore.doc(`profiles/${id}`), { handle, blockedUsers: [] })
    .commit();
}

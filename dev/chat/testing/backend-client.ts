import { randomInt, randomUUID } from 'node:crypto';

import type { FunctionName } from '../../../src/core/chat/functions';
import type { Chat, SharedCopy } from '../../../src/core/chat/records';
import { formatStoragePath } from '../../../src/core/chat/storage-path';
import { DEMO_FIREBASE_CONFIG, fetchBackendStatus } from '../backend-api';
import { createLogin, getAdmin, type Login } from '../server/admin';
import { TEST_PASSWORD } from '../test-logins';

export interface Caller {
  readonly idToken?: string;
  /** The X-Forwarded-For header, which Google's front end sets in production. */
  readonly forwardedFor?: string;
}

export interface TestUser extends Login {
  readonly idToken: string;
}

const { apiKey, projectId } = DEMO_FIREBASE_CONFIG;

export function getBackendUrl(): string {
  if (!process.env.CHAT_BACKEND_URL) throw new Error('CHAT_BACKEND_URL is not set');
  return process.env.CHAT_BACKEND_URL;
}

/** Suites share one backend, so each test makes its own identities. */
export function generateLogin(): Login {
  const id = randomUUID();
  const handle = `user${id.slice(0, 8)}`;
  return { id, handle, email: `${id}@example.com` };
}

export function generateClientAddress(): string {
  return `127.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
}

async function postJson(path: string, body: unknown, headers = {}) {
  const response = await fetch(getBackendUrl() + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Calls the Auth REST API. The result has either `idToken` or `error`. */
export function callAuth(method: string, body: object) {
  const path = `/identitytoolkit.googleapis.com/v1/accounts:${method}?key=${apiKey}`;
  return postJson(path, { ...body, returnSecureToken: true });
}

/** Sends `data` without the client's validation. `outcome` is `ok` or the reason for the refusal. */
export async function callFunction(caller: Caller, name: FunctionName, data: unknown = {}) {
  const { result, error } = await postJson(
    `/${projectId}/us-central1/${name}`,
    { data },
    {
      'X-Forwarded-For': caller.forwardedFor ?? generateClientAddress(),
      ...(caller.idToken && { Authorization: `Bearer ${caller.idToken}` }),
    },
  );
  return { outcome: (error ? (error.details?.reason ?? error.status) : 'ok') as string, result };
}

export async function getOutcome(...call: Parameters<typeof callFunction>): Promise<string> {
  return (await callFunction(...call)).outcome;
}

export async function createUser({ hasHandle = true } = {}): Promise<TestUser> {
  const login = generateLogin();
  await createLogin(hasHandle ? login : { ...login, handle: '' });
  const credentials = { email: login.email, password: TEST_PASSWORD };
  return { ...login, idToken: (await callAuth('signInWithPassword', credentials)).idToken };
}

/** Returns the code in the newest message that the SMTP sink received for `email`. */
export async function readCode(email: string): Promise<string> {
  const { messages } = await fetchBackendStatus(getBackendUrl());
  const code = messages.find(({ recipient }) => recipient === email)?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`the SMTP sink has no code for ${email}`);
  return code;
}

export async function readDocument(path: string) {
  return (await getAdmin().firestore.doc(path).get()).data();
}

export async function readCopies(chatId: string): Promise<SharedCopy[]> {
  const { docs } = await getAdmin().firestore.collection(`chats/${chatId}/copies`).get();
  return docs.map((copy) => copy.data() as SharedCopy);
}

/** Writes a chat without calling a function. Returns its id. */
export async function insertChat(owner: Login, ...others: Login[]): Promise<string> {
  const members = [owner, ...others].map(({ id, handle }) => ({ id, handle }));
  const chat: Chat = {
    id: randomUUID(),
    title: 'Family',
    ownerId: owner.id,
    memberIds: members.map(({ id }) => id),
    members,
    createdAt: new Date().toISOString(),
    latestCopy: null,
  };
  await getAdmin().firestore.doc(`chats/${chat.id}`).set(chat);
  return chat.id;
}

/** Writes records without files. Each run of three shares one `createdAt`. */
export async function insertCopies(
  chatId: string,
  sender: Login,
  copyCount: number,
): Promise<SharedCopy[]> {
  const { firestore } = getAdmin();
  const batch = firestore.batch();
  const copies = Array.from({ length: copyCount }, (_, index): SharedCopy => {
    const id = randomUUID();
    return {
      id,
      chatId,
      senderId: sender.id,
      senderHandle: sender.handle,
      storagePath: formatStoragePath({ chatId, senderId: sender.id, copyId: id }),
      durationSec: 8,
      createdAt: new Date(Date.UTC(2026, 0, 1, 0, Math.floor(index / 3))).toISOString(),
    };
  });
  copies.forEach((copy) => batch.set(firestore.doc(`chats/${chatId}/copies/${copy.id}`), copy));
  await batch.commit();
  return copies;
}

/** Returns a valid input of `registerSharedCopy`. */
export function createRegistration(
  chatId: string,
  senderId: string,
  copyId: string = randomUUID(),
) {
  return {
    chatId,
    copyId,
    storagePath: formatStoragePath({ chatId, senderId, copyId }),
    durationSec: 8,
  };
}

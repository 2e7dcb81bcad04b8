import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { DEMO_FIREBASE_CONFIG } from '../../dev/chat/backend-api';
import {
  callFunction,
  createUser,
  insertChat,
  insertCopies,
} from '../../dev/chat/testing/backend-client';

type Database = ReturnType<ReturnType<RulesTestEnvironment['unauthenticatedContext']>['firestore']>;

let environment: RulesTestEnvironment;
let databasesByRole: Record<string, Database>;
let ownerId: string, ownerHandle: string, chatPath: string, copyPath: string;

beforeAll(async () => {
  setLogLevel('silent');
  // The emulator has loaded firestore.rules.
  environment = await initializeTestEnvironment({ projectId: DEMO_FIREBASE_CONFIG.projectId });
  const [owner, member, removed] = await Promise.all([createUser(), createUser(), createUser()]);
  const chatId = await insertChat(owner, member, removed);
  const [copy] = await insertCopies(chatId, removed, 1);
  await callFunction(owner, 'removeMember', { chatId, userId: removed.id });
  const connectAs = (userId: string, isVerified = true) =>
    environment.authenticatedContext(userId, { email_verified: isVerified }).firestore();
  databasesByRole = {
    owner: connectAs(owner.id),
    member: connectAs(member.id),
    removed: connectAs(removed.id),
    stranger: connectAs('stranger'),
    unverifiedOwner: connectAs(owner.id, false),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
  ({ id: ownerId, handle: ownerHandle } = owner);
  chatPath = `chats/${chatId}`;
  copyPath = `${chatPath}/copies/${copy?.id}`;
});

afterAll(() => environment.cleanup());

async function getAdmittedRoles(runOperation: (database: Database) => Promise<unknown>) {
  const roles = await Promise.all(
    Object.entries(databasesByRole).map(([role, database]) =>
      runOperation(database).then(
        () => [role],
        (error) => {
          expect(error.code).toBe('permission-denied');
          return [];
        },
      ),
    ),
  );
  return roles.flat();
}

const getReaders = (path: string) => getAdmittedRoles((database) => database.doc(path).get());
const getListers = (path: string) =>
  getAdmittedRoles((database) => database.collection(path).get());
const getWriters = (path: string, data: object) =>
  getAdmittedRoles((database) => database.doc(path).set(data, { merge: true }));
const getDeleters = (path: string) => getAdmittedRoles((database) => database.doc(path).delete());

it('shows a chat and its copies to its members alone', async () => {
  expect(await getReaders(chatPath)).toEqual(['owner', 'member']);
  expect(await getReaders(copyPath)).toEqual(['owner', 'member']);
  expect(await getListers(`${chatPath}/copies`)).toEqual(['owner', 'member']);
});

it('allows no query beyond the own chats of a user', async () => {
  const queryChats = (database: Database) =>
    database.collection('chats').where('memberIds', 'array-contains', ownerId).get();
  expect(await getAdmittedRoles(queryChats)).toEqual(['owner']);
  expect(await getAdmittedRoles((database) => database.collectionGroup('copies').get())).toEqual(
    [],
  );
  for (const path of ['chats', 'users', 'profiles']) expect(await getListers(path)).toEqual([]);
});

it('lets no client write a chat, a copy or a profile', async () => {
  for (const path of [
    chatPath,
    'chats/new',
    copyPath,
    `${chatPath}/copies/new`,
    `profiles/${ownerId}`,
  ]) {
    expect(await getWriters(path, { ownerId, senderId: ownerId, memberIds: [ownerId] })).toEqual(
      [],
    );
    expect(await getDeleters(path)).toEqual([]);
  }
});

it('gives a user document and a profile to their owner alone', async () => {
  expect(await getWriters(`users/${ownerId}`, { readTimes: {} })).toEqual(['owner']);
  expect(await getReaders(`users/${ownerId}`)).toEqual(['owner']);
  expect(await getReaders(`profiles/${ownerId}`)).toEqual(['owner']);
  expect(await getDeleters(`users/${ownerId}`)).toEqual(['owner']);
});

it.each([{ handle: 'admin' }, { role: 'admin' }, { tier: 'pro' }, { readTimes: 'text' }])(
  'refuses %j in a user document',
  async (fields) => {
    expect(await getWriters(`users/${ownerId}`, { readTimes: {}, ...fields })).toEqual([]);
  },
);

it.each(['handles', 'signInCodes', 'rateLimits', 'copyTombstones', 'reports', 'unknown'])(
  'closes %s to clients',
  async (collection) => {
    expect(await getReaders(`${collection}/${ownerHandle}`)).toEqual([]);
    expect(await getListers(collection)).toEqual([]);
    expect(await getWriters(`${collection}/${ownerHandle}`, { userId: ownerId })).toEqual([]);
  },
);

import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { onSnapshot } from 'firebase/firestore';

import { COPY_PAGE_SIZE } from '@/core/chat/limits';
import { createChatClient } from '@/platform/firebase/chat-client';

import { DEMO_FIREBASE_CONFIG, getProxiedEndpoints } from '../../../dev/chat/backend-api';
import { fileTransfer } from '../../../dev/chat/file-transfer.web';
import { getAdmin } from '../../../dev/chat/server/admin';
import { TEST_PASSWORD } from '../../../dev/chat/test-logins';
import {
  createUser,
  getBackendUrl,
  insertChat,
  insertCopies,
  readCopies,
} from '../../../dev/chat/testing/backend-client';
import { createFakeSharedVideoStore } from '../../../dev/sharedVideoStore.fake';
import { createTestServices } from '../../../dev/testing/create-test-services';
import { deleteAccount, deleteCopy, leaveChat } from './chat-operations';
import { createCopyFeedStore } from './copy-feed-store';
import { createSendStore } from './send-store';
import { createChatSessionStore } from './session-store';

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return { ...firestore, onSnapshot: jest.fn(firestore.onSnapshot) };
});

const VIDEO = { fileName: 'export.mp4', title: 'Puppy year', durationSec: 8, byteCount: 5 };

afterEach(() => Promise.all(getApps().map(deleteApp)));

async function waitUntil(condition: () => unknown): Promise<void> {
  while (!condition()) await setTimeout(20);
}

/** The app's stores and Firebase adapter, signed in to an account that has one chat. */
async function createDevice() {
  const [user, friend] = await Promise.all([createUser(), createUser()]);
  const chatId = await insertChat(user, friend);
  const origin = getBackendUrl();
  // In Node, Firestore uses gRPC, which the proxy does not forward.
  const endpoints = {
    ...getProxiedEndpoints(origin),
    firestoreUrl: `http://${process.env.FIRESTORE_EMULATOR_HOST}`,
  };
  const chatClient = createChatClient(
    initializeApp(DEMO_FIREBASE_CONFIG, randomUUID()),
    inMemoryPersistence,
    endpoints,
  );
  const sharedVideoStore = createFakeSharedVideoStore(origin, chatClient.authService, fileTransfer);
  const services = createTestServices({ chatClient, sharedVideoStore });
  services.videoFileStore.getUri = async () => URL.createObjectURL(new Blob(['video']));
  const session = createChatSessionStore(services);
  const sends = createSendStore(services, session);
  await session.getState().startSession();
  await chatClient.authService.signInWithPassword(user.email, TEST_PASSWORD);
  await waitUntil(() => session.getState().chats && session.getState().profile);

  /** Returns the send if it failed. */
  async function sendVideo(targetChatId = chatId) {
    sends.getState().startSend(targetChatId, VIDEO);
    await waitUntil(() => sends.getState().sends[0]?.status !== 'sending');
    return sends.getState().sends[0];
  }
  return { ...chatClient, user, chatId, services, session, sends, sharedVideoStore, sendVideo };
}

async function countStored(chatId: string) {
  const directory = join(process.env.CHAT_VIDEO_DIRECTORY!, 'chats', chatId);
  const entries = existsSync(directory)
    ? readdirSync(directory, { recursive: true, withFileTypes: true })
    : [];
  return {
    copyCount: (await readCopies(chatId)).length,
    fileCount: entries.filter((entry) => entry.isFile()).length,
  };
}

/** The server handles each `registerSharedCopy`, but the client sees a network failure. */
function dropRegistrationReplies() {
  const sendRequest = fetch;
  return jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    if (String(url).endsWith('/registerSharedCopy')) throw new TypeError('fetch failed');
    return response;
  });
}

it.each([
  ['retrySend', 1],
  ['discardSend', 0],
] as const)('after a lost reply, %s leaves %i copy', async (action, expectedCount) => {
  const { chatId, sends, sendVideo } = await createDevice();
  const fetchSpy = dropRegistrationReplies();
  const failedSend = await sendVideo();
  expect(
    fetchSpy.mock.calls.filter(([url]) => String(url).endsWith('/registerSharedCopy')),
  ).toHaveLength(1);
  fetchSpy.mockRestore();
  expect(failedSend).toMatchObject({ status: 'failed', error: { code: 'chatUnreachable' } });

  await sends.getState()[action](failedSend!.copyId);
  expect(sends.getState().sends).toEqual([]);
  expect(await countStored(chatId)).toEqual({ copyCount: expectedCount, fileCount: expectedCount });
});

it('deletes the file with its copy, its chat or its account', async () => {
  const { user, chatId, services, session, sendVideo } = await createDevice();
  const emptyCounts = { copyCount: 0, fileCount: 0 };
  await sendVideo();
  await deleteCopy(services, (await readCopies(chatId))[0]!);
  expect(await countStored(chatId)).toEqual(emptyCounts);

  const soloChatId = await insertChat(user);
  await sendVideo(soloChatId);
  await leaveChat(services, soloChatId);
  expect(await countStored(soloChatId)).toEqual(emptyCounts);

  await sendVideo();
  expect(await countStored(chatId)).toEqual({ copyCount: 1, fileCount: 1 });
  await deleteAccount(services, []);
  expect(await countStored(chatId)).toEqual(emptyCounts);
  expect(session.getState()).toMatchObject({ user: null, chats: undefined });
});

it('deletes the files of former members with the account of the last member', async () => {
  const [former, last] = await Promise.all([createDevice(), createDevice()]);
  const chatId = await insertChat(last.user, former.user);
  await former.sendVideo(chatId);
  await leaveChat(former.services, chatId);
  expect(await countStored(chatId)).toEqual({ copyCount: 1, fileCount: 1 });

  const getChats = () => last.session.getState().chats!;
  await waitUntil(() => getChats().some(({ memberIds }) => memberIds.length === 1));
  await deleteAccount(last.services, getChats());
  expect(await countStored(chatId)).toEqual({ copyCount: 0, fileCount: 0 });
});

it('opens a chat with 1,000 copies with the same number of reads as one with 30', async () => {
  const { user, chatService } = await createDevice();
  const callSpy = jest.spyOn(chatService, 'callFunction');

  async function countReads(copyCount: number): Promise<number> {
    const chatId = await insertChat(user);
    await insertCopies(chatId, user, copyCount);
    let readCount = 0;
    (onSnapshot as jest.Mock).mockImplementationOnce((query, options, observer) =>
      jest
        .requireActual('firebase/firestore')
        .onSnapshot(query, options, (snapshot: { docChanges(): unknown[] }) => {
          readCount += snapshot.docChanges().length;
          observer.next(snapshot);
        }),
    );
    const feed = createCopyFeedStore(chatService, chatId);
    const unsubscribe = feed.getState().watchCopies();
    await waitUntil(() => feed.getState().page);
    unsubscribe();
    return readCount;
  }

  expect([await countReads(30), await countReads(1000)]).toEqual([COPY_PAGE_SIZE, COPY_PAGE_SIZE]);
  expect(callSpy).not.toHaveBeenCalled();
});

it('removes a copy that was deleted beyond the newest page, and keeps the loaded pages', async () => {
  const { user, chatId, session, chatService } = await createDevice();
  await insertCopies(chatId, user, 4 * COPY_PAGE_SIZE);
  const feed = createCopyFeedStore(chatService, chatId);
  const unsubscribe = feed.getState().watchCopies();
  await waitUntil(() => feed.getState().page);
  await feed.getState().loadOlderCopies();
  await feed.getState().loadOlderCopies();
  const { copies, nextCursor } = feed.getState().page!;
  const copyId = copies[2 * COPY_PAGE_SIZE + 5]!.id;

  await chatService.callFunction('deleteSharedCopy', { chatId, copyId });
  await waitUntil(() => session.getState().chats?.[0]?.deletionCount === 1);
  await feed.getState().removeDeletedCopies();
  unsubscribe();
  expect(feed.getState().page).toEqual({
    copies: copies.filter(({ id }) => id !== copyId),
    nextCursor,
  });
});

it('reports a record that it cannot parse as an error of the listener', async () => {
  const { chatId, chatService } = await createDevice();
  await getAdmin().firestore.doc(`chats/${chatId}/copies/a`).set({ id: 'a', createdAt: 1 });
  const feed = createCopyFeedStore(chatService, chatId);
  const unsubscribe = feed.getState().watchCopies();
  await waitUntil(() => feed.getState().failure);
  unsubscribe();
  expect(feed.getState().failure?.error).toMatchObject({ name: '$ZodError' });
});

it('reports the reason of a refusal, and signs out when the session has ended', async () => {
  const { user, chatId, session, authService, chatService } = await createDevice();
  await expect(authService.signInWithPassword(user.email, 'incorrect')).rejects.toMatchObject({
    code: 'wrongCredentials',
  });
  await expect(authService.signUp(user.email, TEST_PASSWORD)).rejects.toMatchObject({
    code: 'emailInUse',
  });
  const inviteUser = () => chatService.callFunction('inviteByHandle', { chatId, handle: 'nobody' });
  await expect(inviteUser()).rejects.toMatchObject({ code: 'userNotFound' });
  await getAdmin().auth.deleteUser(user.id);
  await expect(inviteUser()).rejects.toMatchObject({ code: 'sessionExpired' });
  await waitUntil(() => session.getState().user === null);
});

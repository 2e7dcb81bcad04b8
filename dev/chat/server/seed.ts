import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { BufferSource, Input, MP4 } from 'mediabunny';

import type { Chat, SharedCopy } from '../../../src/core/chat/records';
import { formatStoragePath } from '../../../src/core/chat/storage-path';
import { ROOT_DIRECTORY } from '../../harness/environment';
import { TEST_LOGINS } from '../test-logins';
import { createLogin, getAdmin } from './admin';

const VIDEO_PATH = join(ROOT_DIRECTORY, 'assets/videos/welcome.mp4');

/** Adds the test logins and a chat between them with one video, unless any account exists. */
export async function seedBackend(videoDirectory: string): Promise<void> {
  const { auth, firestore } = getAdmin();
  if ((await auth.listUsers(1)).users.length > 0) return;
  await Promise.all(TEST_LOGINS.map(createLogin));

  const [{ id: senderId, handle: senderHandle }] = TEST_LOGINS;
  const [chatId, copyId] = ['sample-chat', 'sample-video'];
  const createdAt = new Date().toISOString();
  const video = new Input({ source: new BufferSource(readFileSync(VIDEO_PATH)), formats: [MP4] });
  const chat: Chat = {
    id: chatId,
    title: 'Weekend crew',
    ownerId: senderId,
    memberIds: TEST_LOGINS.map(({ id }) => id),
    members: TEST_LOGINS.map(({ id, handle }) => ({ id, handle })),
    createdAt,
    latestCopy: { senderId, createdAt },
  };
  const copy: SharedCopy = {
    id: copyId,
    chatId,
    senderId,
    senderHandle,
    storagePath: formatStoragePath({ chatId, senderId, copyId }),
    durationSec: await video.computeDuration(),
    createdAt,
  };
  cpSync(VIDEO_PATH, join(videoDirectory, copy.storagePath));
  await firestore.doc(`chats/${chatId}`).set(chat);
  await firestore.doc(`chats/${chatId}/copies/${copyId}`).set(copy);
}

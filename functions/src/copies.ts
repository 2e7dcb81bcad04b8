import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { createCopyPage } from '@/core/chat/copy-pages';
import { COPY_PAGE_SIZE } from '@/core/chat/limits';
import { hasBlocked } from '@/core/chat/records';
import { formatStoragePath } from '@/core/chat/storage-path';

import { firestore } from './admin';
import { defineVerifiedFunction } from './callable';
import {
  chats,
  copyTombstones,
  getCopies,
  queryNewestCopies,
  querySentCopies,
  requireMembership,
  requireProfile,
} from './collections';
import { createRefusal } from './refusal';

const SENT_VIDEO_PAGE_SIZE = 500;
const TOMBSTONE_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** A tombstone stops a delayed registration from restoring a copy whose file is deleted. */
function getTombstone(senderId: string, copyId: string) {
  return copyTombstones.doc(`${senderId}:${copyId}`);
}

export function recordCopyDeletion(chatId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const copy = (await transaction.get(queryNewestCopies(chatId).limit(1))).docs[0]?.data();
    const latestCopy = copy ? { senderId: copy.senderId, createdAt: copy.createdAt } : null;
    transaction.update(chats.doc(chatId), { latestCopy, deletionCount: FieldValue.increment(1) });
  });
}

export const registerSharedCopy = defineVerifiedFunction(
  'registerSharedCopy',
  ({ chatId, copyId, storagePath, durationSec }, senderId) =>
    firestore.runTransaction(async (transaction) => {
      await requireMembership(transaction, chatId, senderId);
      const expectedPath = formatStoragePath({ chatId, senderId, copyId });
      if (storagePath !== expectedPath) {
        throw createRefusal('invalidInput', `storagePath must be ${expectedPath}`);
      }
      const reference = getCopies(chatId).doc(copyId);
      const existingCopy = (await transaction.get(reference)).data();
      if (existingCopy?.senderId === senderId) return null;
      if (existingCopy) throw createRefusal('idConflict', `copyId ${copyId} is in use`);
      if ((await transaction.get(getTombstone(senderId, copyId))).exists) {
        throw createRefusal('videoNotFound', `copy ${copyId} was deleted`);
      }
      const { handle: senderHandle } = await requireProfile(transaction, senderId);
      const createdAt = new Date().toISOString();
      transaction.create(reference, {
        id: copyId,
        chatId,
        senderId,
        senderHandle,
        storagePath,
        durationSec,
        createdAt,
      });
      transaction.update(chats.doc(chatId), { latestCopy: { senderId, createdAt } });
      return null;
    }),
);

export const listCopies = defineVerifiedFunction('listCopies', ({ chatId, cursor }, callerId) =>
  firestore.runTransaction(
    async (transaction) => {
      await requireMembership(transaction, chatId, callerId);
      const profile = await requireProfile(transaction, callerId);
      const query = queryNewestCopies(chatId).limit(COPY_PAGE_SIZE);
      const { docs } = await transaction.get(
        cursor ? query.startAfter(cursor.createdAt, cursor.id) : query,
      );
      const { copies, nextCursor } = createCopyPage(docs.map((copy) => copy.data()));
      return { copies: copies.filter((copy) => !hasBlocked(profile, copy.senderId)), nextCursor };
    },
    { readOnly: true },
  ),
);

/** Lets the client delete the caller's files before `deleteAccount` ends its access to them. */
export const listSentVideos = defineVerifiedFunction(
  'listSentVideos',
  async ({ cursor }, callerId) => {
    const query = querySentCopies(callerId).limit(SENT_VIDEO_PAGE_SIZE);
    const { docs } = await query.startAfter(cursor ?? '').get();
    const storagePaths = docs.map((copy) => copy.data().storagePath);
    return { storagePaths, nextCursor: storagePaths[SENT_VIDEO_PAGE_SIZE - 1] ?? null };
  },
);

export const deleteSharedCopy = defineVerifiedFunction(
  'deleteSharedCopy',
  async ({ chatId, copyId }, callerId) => {
    await firestore.runTransaction(async (transaction) => {
      await requireMembership(transaction, chatId, callerId);
      const reference = getCopies(chatId).doc(copyId);
      const copy = (await transaction.get(reference)).data();
      if (copy && copy.senderId !== callerId) {
        throw createRefusal('notSender', `caller did not send copy ${copyId}`);
      }
      transaction.delete(reference);
      transaction.set(getTombstone(callerId, copyId), {
        expiresAt: Timestamp.fromMillis(Date.now() + TOMBSTONE_LIFETIME_MS),
      });
    });
    await recordCopyDeletion(chatId);
    return null;
  },
);

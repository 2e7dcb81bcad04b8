import type { Transaction } from 'firebase-admin/firestore';

import { CHAT_LIMITS } from '@/core/chat/limits';
import type { Chat, Member } from '@/core/chat/records';

import { firestore } from './admin';
import { chats, getCopies, queryJoinedChats, requireMembership } from './collections';
import { createRefusal } from './refusal';

export async function checkChatLimit(transaction: Transaction, userId: string): Promise<void> {
  const { count } = (await transaction.get(queryJoinedChats(userId).count())).data();
  if (count >= CHAT_LIMITS.maxChatCount) {
    throw createRefusal('chatLimitReached', `the user is already in ${count} chats`);
  }
}

/**
 * The earliest of `members` owns the chat. A chat without members stays as an empty document, so
 * that nobody can create its id again and gain access to its storage paths.
 */
export function writeMembers(transaction: Transaction, chat: Chat, members: Member[]): void {
  const memberIds = members.map(({ id }) => id);
  const [ownerId] = memberIds;
  const reference = firestore.doc(chats.doc(chat.id).path);
  transaction.set(reference, ownerId ? { ...chat, ownerId, members, memberIds } : { memberIds });
}

/** The last member's departure deletes every copy. Returns the storage paths of those copies. */
export async function endMembership(chatId: string, userId: string): Promise<string[]> {
  const remainingCount = await firestore.runTransaction(async (transaction) => {
    const chat = await requireMembership(transaction, chatId, userId);
    const members = chat.members.filter(({ id }) => id !== userId);
    writeMembers(transaction, chat, members);
    return members.length;
  });
  if (remainingCount > 0) return [];
  const copies = await getCopies(chatId).get();
  await firestore.recursiveDelete(getCopies(chatId));
  return copies.docs.map((copy) => copy.data().storagePath);
}

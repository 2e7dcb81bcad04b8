import type { CollectionReference, Query, Timestamp, Transaction } from 'firebase-admin/firestore';

import type { Chat, Profile, SharedCopy } from '@/core/chat/records';

import { firestore } from './admin';
import { createRefusal } from './refusal';

/** A TTL policy in firestore.indexes.json deletes such a document some time after `expiresAt`. */
interface Expiring {
  expiresAt: Timestamp;
}

function getCollection<Data>(path: string): CollectionReference<Data> {
  return firestore.collection(path) as CollectionReference<Data>;
}

export const users = firestore.collection('users');
export const reports = firestore.collection('reports');
export const profiles = getCollection<Profile>('profiles');
export const handles = getCollection<{ userId: string }>('handles');
export const chats = getCollection<Chat>('chats');
export const copyTombstones = getCollection<Expiring>('copyTombstones');
export const rateLimits = getCollection<Expiring & { eventCount: number }>('rateLimits');
export const signInCodes = getCollection<Expiring & { codeHmac: string; attemptCount: number }>(
  'signInCodes',
);

export function getCopies(chatId: string): CollectionReference<SharedCopy> {
  return getCollection(`chats/${chatId}/copies`);
}

export function queryNewestCopies(chatId: string): Query<SharedCopy> {
  return getCopies(chatId).orderBy('createdAt', 'desc').orderBy('id', 'desc');
}

export function querySentCopies(senderId: string): Query<SharedCopy> {
  const allCopies = firestore.collectionGroup('copies') as Query as Query<SharedCopy>;
  return allCopies.where('senderId', '==', senderId).orderBy('storagePath');
}

export function queryJoinedChats(userId: string): Query<Chat> {
  return chats.where('memberIds', 'array-contains', userId);
}

export async function requireProfile(transaction: Transaction, userId: string): Promise<Profile> {
  const profile = (await transaction.get(profiles.doc(userId))).data();
  if (!profile) throw createRefusal('handleRequired', `user ${userId} has no handle`);
  return profile;
}

/** Gives the same refusal for a missing chat, so that a stranger learns nothing about `chatId`. */
export async function requireMembership(
  transaction: Transaction,
  chatId: string,
  userId: string,
): Promise<Chat> {
  const chat = (await transaction.get(chats.doc(chatId))).data();
  if (!chat?.memberIds.includes(userId)) {
    throw createRefusal('notMember', `user ${userId} is not a member of chat ${chatId}`);
  }
  return chat;
}

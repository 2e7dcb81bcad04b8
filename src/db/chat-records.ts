import * as z from 'zod/mini';

import { chatSchema, profileSchema, readTimesSchema } from '@/core/chat/records';
import type { KeyValueStore } from '@/services/key-value-store';

import { createStoredValue, type StoredValue } from './stored-value';

const cachedSessionSchema = z.object({
  user: z.object({ id: z.string(), email: z.string(), isVerified: z.boolean() }),
  profile: profileSchema,
  chats: z.array(chatSchema),
  readTimes: z.optional(readTimesSchema),
});

const storedSendSchema = z.object({
  copyId: z.string(),
  chatId: z.string(),
  senderId: z.string(),
  /** Name of the exported video in the VideoFileStore. */
  fileName: z.string(),
  /** Shown on this device only. */
  title: z.string(),
  durationSec: z.number(),
  isUploaded: z.boolean(),
});

export type CachedSession = z.infer<typeof cachedSessionSchema>;
export type StoredSend = z.infer<typeof storedSendSchema>;

/** The last chat list, for offline display. Firestore's own cache ends with the session. */
export function createSessionCache(store: KeyValueStore): StoredValue<CachedSession | null> {
  return createStoredValue(store, 'chat-session', z.nullable(cachedSessionSchema));
}

/** Unfinished sends, so that the user can retry or discard them after a restart. */
export function createStoredSends(store: KeyValueStore): StoredValue<StoredSend[]> {
  return createStoredValue(store, 'chat-sends', z.array(storedSendSchema));
}

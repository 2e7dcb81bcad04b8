import * as z from 'zod/mini';

import { idSchema, timestampSchema } from './fields';

/** All that one user learns about another. */
export const memberSchema = z.object({ id: idSchema, handle: z.string() });

/** `profiles/{uid}`: the part of an account that only functions write. */
export const profileSchema = z.object({ handle: z.string(), blockedUsers: z.array(memberSchema) });

/** `chats/{chatId}` */
export const chatSchema = z.object({
  id: idSchema,
  title: z.string(),
  ownerId: idSchema,
  /** The ids of `members`, for rules and queries. */
  memberIds: z.array(idSchema),
  /** In the order of joining. */
  members: z.array(memberSchema),
  createdAt: timestampSchema,
  latestCopy: z.nullable(z.object({ senderId: idSchema, createdAt: timestampSchema })),
  /** Increases after each deletion of copies. Absent before the first. */
  deletionCount: z.optional(z.int()),
});

/** `chats/{chatId}/copies/{copyId}` */
export const sharedCopySchema = z.object({
  id: idSchema,
  chatId: idSchema,
  senderId: idSchema,
  senderHandle: z.string(),
  storagePath: z.string(),
  durationSec: z.number(),
  createdAt: timestampSchema,
});

/** The last copy of a page. Copies are ordered by `createdAt`, then by `id`, both descending. */
export const copyCursorSchema = z.pick(sharedCopySchema, { createdAt: true, id: true });

export const copyPageSchema = z.object({
  copies: z.array(sharedCopySchema),
  nextCursor: z.nullable(copyCursorSchema),
});

/** `users/{uid}.readTimes`: for each chat id, `createdAt` of the latest copy that the user saw. */
export const readTimesSchema = z.record(idSchema, timestampSchema);

export type Member = z.infer<typeof memberSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Chat = z.infer<typeof chatSchema>;
export type SharedCopy = z.infer<typeof sharedCopySchema>;
export type CopyCursor = z.infer<typeof copyCursorSchema>;
export type CopyPage = z.infer<typeof copyPageSchema>;
export type ReadTimes = z.infer<typeof readTimesSchema>;

/** Returns a new chat whose only member is `owner`. */
export function createChatRecord(id: string, title: string, owner: Member): Chat {
  return {
    id,
    title,
    ownerId: owner.id,
    memberIds: [owner.id],
    members: [{ id: owner.id, handle: owner.handle }],
    createdAt: new Date().toISOString(),
    latestCopy: null,
  };
}

export function hasBlocked(profile: Profile, userId: string): boolean {
  return profile.blockedUsers.some(({ id }) => id === userId);
}

export function getActivityTime(chat: Chat): string {
  return chat.latestCopy?.createdAt ?? chat.createdAt;
}

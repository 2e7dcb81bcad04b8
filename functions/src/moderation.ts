import { CHAT_LIMITS } from '@/core/chat/limits';
import { hasBlocked } from '@/core/chat/records';

import { firestore } from './admin';
import { defineVerifiedFunction } from './callable';
import { getCopies, profiles, reports, requireMembership, requireProfile } from './collections';
import { createRefusal } from './refusal';

export const blockUser = defineVerifiedFunction('blockUser', ({ userId }, callerId) =>
  firestore.runTransaction(async (transaction) => {
    if (userId === callerId) throw createRefusal('invalidInput', 'userId must not be the caller');
    const profile = await requireProfile(transaction, callerId);
    if (hasBlocked(profile, userId)) return null;
    const { blockedUsers } = profile;
    if (blockedUsers.length >= CHAT_LIMITS.maxBlockedUserCount) {
      throw createRefusal('blockLimitReached', `caller has blocked ${blockedUsers.length} users`);
    }
    const handle = (await transaction.get(profiles.doc(userId))).data()?.handle;
    if (!handle) throw createRefusal('userNotFound', `user ${userId} does not exist`);
    transaction.update(profiles.doc(callerId), {
      blockedUsers: [...blockedUsers, { id: userId, handle }],
    });
    return null;
  }),
);

export const unblockUser = defineVerifiedFunction('unblockUser', ({ userId }, callerId) =>
  firestore.runTransaction(async (transaction) => {
    const { blockedUsers } = await requireProfile(transaction, callerId);
    transaction.update(profiles.doc(callerId), {
      blockedUsers: blockedUsers.filter(({ id }) => id !== userId),
    });
    return null;
  }),
);

export const reportSharedCopy = defineVerifiedFunction(
  'reportSharedCopy',
  ({ chatId, copyId, reason }, reporterId) =>
    firestore.runTransaction(async (transaction) => {
      await requireMembership(transaction, chatId, reporterId);
      const copy = (await transaction.get(getCopies(chatId).doc(copyId))).data();
      if (!copy) throw createRefusal('videoNotFound', `copy ${copyId} does not exist`);
      // One report for each reporter and copy. It embeds the record, which the sender can delete.
      transaction.set(reports.doc(`${chatId}:${copyId}:${reporterId}`), {
        copy,
        reporterId,
        reason,
        createdAt: new Date().toISOString(),
      });
      return null;
    }),
);

import { CHAT_LIMITS } from '@/core/chat/limits';
import { createChatRecord, hasBlocked } from '@/core/chat/records';

import { firestore } from './admin';
import { defineVerifiedFunction } from './callable';
import { chats, handles, requireMembership, requireProfile } from './collections';
import { checkChatLimit, endMembership, writeMembers } from './membership';
import { checkRateLimits } from './rate-limits';
import { createRefusal } from './refusal';

export const createChat = defineVerifiedFunction('createChat', ({ chatId, title }, callerId) =>
  firestore.runTransaction(async (transaction) => {
    const { handle } = await requireProfile(transaction, callerId);
    const existingChat = (await transaction.get(chats.doc(chatId))).data();
    if (existingChat) {
      if (existingChat.ownerId !== callerId) {
        throw createRefusal('idConflict', `chatId ${chatId} is in use`);
      }
      // The user can edit the title before retrying a call whose reply was lost.
      transaction.update(chats.doc(chatId), { title });
      return null;
    }
    await checkChatLimit(transaction, callerId);
    transaction.create(
      chats.doc(chatId),
      createChatRecord(chatId, title, { id: callerId, handle }),
    );
    return null;
  }),
);

export const inviteByHandle = defineVerifiedFunction(
  'inviteByHandle',
  async ({ chatId, handle }, callerId) => {
    // Counted in its own transaction, so that refused look-ups count too.
    await firestore.runTransaction(async (transaction) => {
      const countInvite = await checkRateLimits(transaction, ['invitesPerUser', callerId]);
      countInvite();
    });
    return firestore.runTransaction(async (transaction) => {
      const chat = await requireMembership(transaction, chatId, callerId);
      const inviteeId = (await transaction.get(handles.doc(handle))).data()?.userId;
      if (inviteeId && chat.memberIds.includes(inviteeId)) return null;
      // One refusal for both cases, so that it does not disclose a block.
      if (!inviteeId || hasBlocked(await requireProfile(transaction, inviteeId), callerId)) {
        throw createRefusal('userNotFound', `no user with handle ${handle} can be invited`);
      }
      if (chat.members.length >= CHAT_LIMITS.maxMemberCount) {
        throw createRefusal('memberLimitReached', `chat has ${chat.members.length} members`);
      }
      await checkChatLimit(transaction, inviteeId);
      writeMembers(transaction, chat, [...chat.members, { id: inviteeId, handle }]);
      return null;
    });
  },
);

export const leaveChat = defineVerifiedFunction('leaveChat', async ({ chatId }, callerId) => ({
  orphanedStoragePaths: await endMembership(chatId, callerId),
}));

export const removeMember = defineVerifiedFunction('removeMember', ({ chatId, userId }, callerId) =>
  firestore.runTransaction(async (transaction) => {
    const chat = await requireMembership(transaction, chatId, callerId);
    if (chat.ownerId !== callerId) throw createRefusal('notOwner', 'caller does not own the chat');
    if (userId === callerId) throw createRefusal('invalidInput', 'userId must not be the caller');
    const members = chat.members.filter(({ id }) => id !== userId);
    writeMembers(transaction, chat, members);
    return null;
  }),
);

import { randomUUID } from 'node:crypto';

import type { FunctionName } from '@/core/chat/functions';
import { CHAT_LIMITS } from '@/core/chat/limits';
import type { CopyPage } from '@/core/chat/records';

import { getAdmin } from '../../dev/chat/server/admin';
import {
  callFunction,
  createRegistration,
  createUser,
  generateLogin,
  getOutcome,
  insertChat,
  insertCopies,
  readCopies,
  readDocument,
  type TestUser,
} from '../../dev/chat/testing/backend-client';

let owner: TestUser, member: TestUser, other: TestUser, chatId: string;

beforeEach(async () => {
  [owner, member, other] = await Promise.all([createUser(), createUser(), createUser()]);
  chatId = await insertChat(owner, member);
});

const readChat = () => readDocument(`chats/${chatId}`);
const inviteUser = (caller: TestUser, handle: string) =>
  getOutcome(caller, 'inviteByHandle', { chatId, handle });

describe('access', () => {
  type CreateInput = (callerId: string, copyId?: string) => object;

  it.each<[FunctionName, string, string, CreateInput]>([
    ['inviteByHandle', 'ok', 'ok', () => ({ handle: member.handle })],
    ['registerSharedCopy', 'ok', 'ok', (callerId) => createRegistration(chatId, callerId)],
    ['listCopies', 'ok', 'ok', () => ({})],
    ['reportSharedCopy', 'ok', 'ok', (_, copyId) => ({ copyId, reason: 'spam' })],
    ['deleteSharedCopy', 'notSender', 'ok', (_, copyId) => ({ copyId })],
    ['removeMember', 'ok', 'notOwner', () => ({ userId: other.id })],
    ['leaveChat', 'ok', 'ok', () => ({})],
  ])(
    '%s: owner %s, member %s, nobody else',
    async (name, ownerOutcome, memberOutcome, createInput) => {
      chatId = await insertChat(owner, member, other);
      const [copy] = await insertCopies(chatId, member, 1);
      await callFunction(owner, 'removeMember', { chatId, userId: other.id });
      const callers = {
        removed: other,
        stranger: await createUser(),
        signedOut: { ...owner, idToken: '' },
        owner,
        member,
      };
      const outcomes: Record<string, string> = {};
      for (const [role, caller] of Object.entries(callers)) {
        outcomes[role] = await getOutcome(caller, name, {
          chatId,
          ...createInput(caller.id, copy?.id),
        });
      }
      expect(outcomes).toEqual({
        removed: 'notMember',
        stranger: 'notMember',
        signedOut: 'sessionExpired',
        owner: ownerOutcome,
        member: memberOutcome,
      });
    },
  );

  it.each<FunctionName>([
    'reserveHandle',
    'deleteAccount',
    'createChat',
    'listSentVideos',
    'blockUser',
    'unblockUser',
  ])('%s requires a sign-in', async (name) => {
    expect(await getOutcome({}, name)).toBe('sessionExpired');
  });
});

describe('membership', () => {
  it('creates a chat once, invites once, and records no address', async () => {
    chatId = randomUUID();
    for (let callIndex = 0; callIndex < 2; callIndex++) {
      expect(await getOutcome(owner, 'createChat', { chatId, title: ' <b>Trip</b>\n2027 ' })).toBe(
        'ok',
      );
      expect(await inviteUser(owner, ` @${member.handle.toUpperCase()}`)).toBe('ok');
    }
    expect(await getOutcome(other, 'createChat', { chatId, title: 'Mine' })).toBe('idConflict');
    expect(await inviteUser(owner, generateLogin().handle)).toBe('userNotFound');
    expect(await readChat()).toEqual({
      id: chatId,
      title: '<b>Trip</b> 2027',
      ownerId: owner.id,
      memberIds: [owner.id, member.id],
      members: [owner, member].map(({ id, handle }) => ({ id, handle })),
      createdAt: expect.any(String),
      latestCopy: null,
    });
  });

  it('passes ownership to the earliest member, and erases the chat after the last', async () => {
    const [copy] = await insertCopies(chatId, owner, 1);
    await inviteUser(member, other.handle);
    await callFunction(owner, 'leaveChat', { chatId });
    expect(await readChat()).toMatchObject({
      ownerId: member.id,
      memberIds: [member.id, other.id],
    });
    await callFunction(member, 'leaveChat', { chatId });
    expect((await callFunction(other, 'leaveChat', { chatId })).result).toEqual({
      orphanedStoragePaths: [copy?.storagePath],
    });
    expect([await readChat(), await readCopies(chatId)]).toEqual([{ memberIds: [] }, []]);
    expect(await getOutcome(owner, 'createChat', { chatId, title: 'Again' })).toBe('idConflict');
  });

  it('refuses a member or a chat past the limit', async () => {
    chatId = await insertChat(
      owner,
      ...Array.from({ length: CHAT_LIMITS.maxMemberCount - 1 }, generateLogin),
    );
    expect(await inviteUser(owner, member.handle)).toBe('memberLimitReached');
    await Promise.all(Array.from({ length: CHAT_LIMITS.maxChatCount }, () => insertChat(other)));
    expect(await getOutcome(other, 'createChat', { chatId: randomUUID(), title: 'A' })).toBe(
      'chatLimitReached',
    );
    chatId = await insertChat(owner);
    expect(await inviteUser(owner, other.handle)).toBe('chatLimitReached');
  });
});

describe('copies', () => {
  it('registers a copy once, and never again after its deletion', async () => {
    const input = createRegistration(chatId, member.id);
    expect(await getOutcome(member, 'registerSharedCopy', input)).toBe('ok');
    const copies = await readCopies(chatId);
    expect(copies).toMatchObject([
      { senderId: member.id, storagePath: `chats/${chatId}/${member.id}/${input.copyId}.mp4` },
    ]);
    expect(await getOutcome(member, 'registerSharedCopy', input)).toBe('ok');
    expect(
      await getOutcome(
        owner,
        'registerSharedCopy',
        createRegistration(chatId, owner.id, input.copyId),
      ),
    ).toBe('idConflict');
    expect(await readCopies(chatId)).toEqual(copies);

    await callFunction(member, 'deleteSharedCopy', { chatId, copyId: input.copyId });
    expect(await getOutcome(member, 'registerSharedCopy', input)).toBe('videoNotFound');
    expect([await readCopies(chatId), (await readChat())?.latestCopy]).toEqual([[], null]);
  });

  it('refuses a foreign path, an invalid duration and any extra field', async () => {
    const input = createRegistration(chatId, member.id);
    for (const change of [
      { storagePath: input.storagePath.replace(member.id, owner.id) },
      { storagePath: input.storagePath.replace('.mp4', '.json') },
      { copyId: '../other' },
      { durationSec: 0 },
      { durationSec: CHAT_LIMITS.maxDurationSec + 1 },
      { durationSec: '8' },
      { anchors: [] },
    ]) {
      expect(await getOutcome(member, 'registerSharedCopy', { ...input, ...change })).toBe(
        'invalidInput',
      );
    }
    expect(await readCopies(chatId)).toEqual([]);
  });

  it('pages through each copy once, newest first, also across equal times', async () => {
    const copies = await insertCopies(chatId, member, 45);
    const pages: CopyPage[] = [];
    do {
      pages.push(
        (await callFunction(owner, 'listCopies', { chatId, cursor: pages.at(-1)?.nextCursor }))
          .result,
      );
    } while (pages.at(-1)?.nextCursor);
    expect(pages.map((page) => page.copies.length)).toEqual([20, 20, 5]);
    const getKeys = (list: typeof copies) => list.map(({ createdAt, id }) => createdAt + id);
    expect(getKeys(pages.flatMap((page) => page.copies))).toEqual(getKeys(copies).sort().reverse());
  });
});

describe('moderation', () => {
  it('hides the copies of a blocked user and refuses their invitations, until unblocked', async () => {
    const copies = await insertCopies(chatId, owner, 2);
    const input = { chatId };
    chatId = await insertChat(owner);
    await callFunction(member, 'blockUser', { userId: owner.id });
    expect((await callFunction(member, 'listCopies', input)).result.copies).toEqual([]);
    expect(await inviteUser(owner, member.handle)).toBe('userNotFound');

    await callFunction(member, 'unblockUser', { userId: owner.id });
    expect((await callFunction(member, 'listCopies', input)).result.copies).toHaveLength(
      copies.length,
    );
    expect(await inviteUser(owner, member.handle)).toBe('ok');
  });

  it('keeps one report for each reporter and copy', async () => {
    const [copy] = await insertCopies(chatId, owner, 1);
    for (const reason of ['spam', 'harassment']) {
      await callFunction(member, 'reportSharedCopy', { chatId, copyId: copy?.id, reason });
    }
    const { docs } = await getAdmin()
      .firestore.collection('reports')
      .where('reporterId', '==', member.id)
      .get();
    expect(docs.map((report) => report.data())).toMatchObject([{ copy, reason: 'harassment' }]);
  });
});

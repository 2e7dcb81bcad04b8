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
} from '../../dev/chat/testing/backend-client';

const { auth, firestore } = getAdmin();

it('requires a handle for a chat, and gives an account one handle', async () => {
  const user = await createUser({ hasHandle: false });
  const reserveHandle = (handle: string) => getOutcome(user, 'reserveHandle', { handle });
  expect(await getOutcome(user, 'createChat', { chatId: user.id, title: 'A' })).toBe(
    'handleRequired',
  );
  expect(await reserveHandle('__name__')).toBe('invalidInput');
  expect(await reserveHandle((await createUser()).handle)).toBe('handleTaken');
  expect([await reserveHandle(user.handle), await reserveHandle(user.handle)]).toEqual([
    'ok',
    'ok',
  ]);
  const { handle: secondHandle } = generateLogin();
  expect(await reserveHandle(secondHandle)).toBe('handleAlreadySet');
  expect(await readDocument(`handles/${secondHandle}`)).toBeUndefined();
});

it('deletes an account with its handle, memberships and copies, also in chats that it left', async () => {
  const [user, friend] = await Promise.all([createUser(), createUser()]);
  const [chatId, leftChatId] = [await insertChat(user, friend), await insertChat(friend)];
  const friendCopies = await insertCopies(chatId, friend, 1);
  const registration = createRegistration(chatId, user.id);
  await callFunction(user, 'registerSharedCopy', registration);
  const sentCopies = [registration, ...(await insertCopies(leftChatId, user, 2))];
  await callFunction(friend, 'blockUser', { userId: user.id });
  await firestore.doc(`users/${user.id}`).set({ readTimes: {} });

  expect((await callFunction(user, 'listSentVideos')).result).toEqual({
    storagePaths: sentCopies.map(({ storagePath }) => storagePath).sort(),
    nextCursor: null,
  });
  expect(await getOutcome(user, 'deleteAccount')).toBe('ok');

  await expect(auth.getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  for (const path of [`users/${user.id}`, `profiles/${user.id}`, `handles/${user.handle}`]) {
    expect(await readDocument(path)).toBeUndefined();
  }
  expect([...(await readCopies(chatId)), ...(await readCopies(leftChatId))]).toEqual(friendCopies);
  const remainingDocuments = [
    await readDocument(`chats/${chatId}`),
    await readDocument(`profiles/${friend.id}`),
  ];
  expect(remainingDocuments[0]).toMatchObject({ ownerId: friend.id });
  expect(JSON.stringify(remainingDocuments)).not.toContain(user.id);
});

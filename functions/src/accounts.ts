import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';

import { auth, firestore, hasErrorCode } from './admin';
import { definePublicFunction, defineVerifiedFunction, requireCaller } from './callable';
import { handles, profiles, queryJoinedChats, querySentCopies, users } from './collections';
import { recordCopyDeletion } from './copies';
import { endMembership } from './membership';
import { createRefusal } from './refusal';

export const reserveHandle = defineVerifiedFunction('reserveHandle', async ({ handle }, userId) => {
  try {
    // `create` fails for an existing document, so concurrent claims need no lock.
    await firestore
      .batch()
      .create(handles.doc(handle), { userId })
      .create(profiles.doc(userId), { handle, blockedUsers: [] })
      .commit();
  } catch (error) {
    if (!hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    const ownHandle = (await profiles.doc(userId).get()).data()?.handle;
    if (!ownHandle) throw createRefusal('handleTaken', `handle ${handle} is in use`);
    if (ownHandle !== handle) throw createRefusal('handleAlreadySet', `handle is ${ownHandle}`);
  }
  return null;
});

async function deleteSentCopies(userId: string): Promise<void> {
  const { docs } = await querySentCopies(userId).get();
  const writer = firestore.bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
  const chatIds = new Set(docs.map((copy) => copy.data().chatId));
  await Promise.all([...chatIds].map(recordCopyDeletion));
}

async function deleteProfile(userId: string): Promise<void> {
  const batch = firestore.batch().delete(users.doc(userId)).delete(profiles.doc(userId));
  const handle = (await profiles.doc(userId).get()).data()?.handle;
  if (handle) {
    const member = { id: userId, handle };
    const blockers = await profiles.where('blockedUsers', 'array-contains', member).get();
    blockers.forEach(({ ref }) =>
      batch.update(ref, { blockedUsers: FieldValue.arrayRemove(member) }),
    );
    batch.delete(handles.doc(handle));
  }
  await batch.commit();
}

/** Admits unverified callers too. The login is deleted last, so a failed call can be repeated. */
export const deleteAccount = definePublicFunction(
  'deleteAccount',
  { timeoutSeconds: 300 },
  async (_input, request) => {
    const { uid } = await requireCaller(request);
    const joinedChats = await queryJoinedChats(uid).get();
    await Promise.all(joinedChats.docs.map(({ id }) => endMembership(id, uid)));
    await deleteSentCopies(uid);
    await deleteProfile(uid);
    await auth.deleteUser(uid);
    return null;
  },
);

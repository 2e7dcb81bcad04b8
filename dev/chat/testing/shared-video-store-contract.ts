import { randomBytes, randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from '@jest/globals';

import type { SharedVideoStore } from '@/core/chat/shared-video-store';
import { formatStoragePath } from '@/core/chat/storage-path';

import { callFunction, createUser, insertChat, type TestUser } from './backend-client';

export interface StoreUnderTest {
  /** Returns the store of a device on which `user` is signed in, or nobody. */
  createStore(user: TestUser | null): SharedVideoStore;
  writeLocalFile(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  readLocalFile(localUri: string): Promise<ArrayBuffer>;
}

/** Declares the tests that every SharedVideoStore must pass. Users and chats are on the emulators. */
export function describeSharedVideoStore(name: string, subject: StoreUnderTest): void {
  const { createStore } = subject;
  const bytes = new Uint8Array(randomBytes(4096));
  let sender: TestUser, member: TestUser, stranger: TestUser;

  async function prepareUpload() {
    const location = {
      chatId: await insertChat(sender, member),
      senderId: sender.id,
      copyId: randomUUID(),
    };
    const localUri = await subject.writeLocalFile(bytes);
    const controller = new AbortController();
    const uploadAs = (user: TestUser, onProgress = (_fraction: number): unknown => undefined) =>
      createStore(user).upload(localUri, location.chatId, onProgress, {
        ...location,
        signal: controller.signal,
      });
    return {
      chatId: location.chatId,
      storagePath: formatStoragePath(location),
      controller,
      uploadAs,
    };
  }

  async function expectUnreadable(user: TestUser | null, storagePath: string, code: string) {
    await expect(createStore(user).getPlayableUrl(storagePath)).rejects.toMatchObject({ code });
    await expect(createStore(user).download(storagePath)).rejects.toMatchObject({ code });
  }

  describe(`${name} meets the SharedVideoStore contract`, () => {
    beforeAll(async () => {
      [sender, member, stranger] = await Promise.all([createUser(), createUser(), createUser()]);
    });

    it('gives a member the uploaded bytes, by download and by ranged playback', async () => {
      const { storagePath, uploadAs } = await prepareUpload();
      const fractions: number[] = [];
      expect(await uploadAs(sender, (fraction) => fractions.push(fraction))).toEqual({
        storagePath,
      });
      expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
      expect(fractions.at(-1)).toBe(1);
      expect(await uploadAs(sender)).toEqual({ storagePath });

      const localUri = await createStore(member).download(storagePath);
      expect(new Uint8Array(await subject.readLocalFile(localUri))).toEqual(bytes);
      const url = await createStore(member).getPlayableUrl(storagePath);
      const response = await fetch(url, { headers: { Range: 'bytes=100-199' } });
      expect(new Uint8Array(await response.arrayBuffer())).toEqual(bytes.slice(100, 200));
    });

    it('admits no stranger, removed member or signed-out device', async () => {
      const { chatId, storagePath, uploadAs } = await prepareUpload();
      await uploadAs(sender);
      await callFunction(sender, 'removeMember', { chatId, userId: member.id });
      await expectUnreadable(member, storagePath, 'notMember');
      await expectUnreadable(stranger, storagePath, 'notMember');
      await expectUnreadable(null, storagePath, 'sessionExpired');
    });

    it('stores nothing for another sender or for a sender who has left', async () => {
      const { chatId, storagePath, uploadAs } = await prepareUpload();
      await expect(uploadAs(member)).rejects.toThrow();
      await callFunction(sender, 'leaveChat', { chatId });
      await expect(uploadAs(sender)).rejects.toMatchObject({ code: 'notMember' });
      await expectUnreadable(member, storagePath, 'videoNotFound');
    });

    it('stores nothing after an abort', async () => {
      const { storagePath, controller, uploadAs } = await prepareUpload();
      await expect(uploadAs(sender, () => controller.abort())).rejects.toMatchObject({
        code: 'aborted',
      });
      await expectUnreadable(sender, storagePath, 'videoNotFound');
    });

    it('lets the sender alone delete a video, also twice', async () => {
      const { storagePath, uploadAs } = await prepareUpload();
      await uploadAs(sender);
      await expect(createStore(member).deleteVideo(storagePath)).rejects.toThrow();
      await createStore(member).download(storagePath);
      await createStore(sender).deleteVideo(storagePath);
      await createStore(sender).deleteVideo(storagePath);
      await expectUnreadable(member, storagePath, 'videoNotFound');
    });

    it('lets the last member to leave delete the remaining videos', async () => {
      const { chatId, storagePath, uploadAs } = await prepareUpload();
      await uploadAs(sender);
      await callFunction(sender, 'leaveChat', { chatId });
      await callFunction(member, 'leaveChat', { chatId });
      await expect(createStore(member).deleteVideo(storagePath)).resolves.toBeUndefined();
    });
  });
}

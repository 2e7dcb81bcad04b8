import pLimit from 'p-limit';

import type { Chat, SharedCopy } from '@/core/chat/records';
import { runWithTimeout } from '@/core/chat/run-with-timeout';
import type { SharedVideoStore } from '@/core/chat/shared-video-store';
import type { ChatClient } from '@/services/chat-service';
import type { Services } from '@/services/services';

const DELETE_CONCURRENCY = 4;

export function requireChatClient({ chatClient }: Services): ChatClient {
  if (!chatClient) throw new Error('services.chatClient is null');
  return chatClient;
}

export function requireVideoStore({ sharedVideoStore }: Services): SharedVideoStore {
  if (!sharedVideoStore) throw new Error('services.sharedVideoStore is null');
  return sharedVideoStore;
}

export async function deleteVideos(
  { sharedVideoStore }: Services,
  storagePaths: readonly string[],
): Promise<void> {
  if (!sharedVideoStore) return;
  const limit = pLimit(DELETE_CONCURRENCY);
  await Promise.all(
    storagePaths.map((path) => limit(runWithTimeout, () => sharedVideoStore.deleteVideo(path))),
  ).finally(limit.clearQueue);
}

/** Deletes the file first: after a failure, the record is still there to try again from. */
export async function deleteCopy(services: Services, copy: SharedCopy): Promise<void> {
  const { chatService } = requireChatClient(services);
  await deleteVideos(services, [copy.storagePath]);
  await chatService.callFunction('deleteSharedCopy', { chatId: copy.chatId, copyId: copy.id });
}

export async function leaveChat(services: Services, chatId: string): Promise<void> {
  const { chatService } = requireChatClient(services);
  const { orphanedStoragePaths } = await chatService.callFunction('leaveChat', { chatId });
  await deleteVideos(services, orphanedStoragePaths);
}

/** Deletes the user's files while the session can still authorise that, then the account. */
export async function deleteAccount(services: Services, chats: readonly Chat[]): Promise<void> {
  const { authService, chatService } = requireChatClient(services);
  async function deleteSentVideos(cursor: string | null): Promise<void> {
    const page = await chatService.callFunction('listSentVideos', { cursor });
    await deleteVideos(services, page.storagePaths);
    if (page.nextCursor) await deleteSentVideos(page.nextCursor);
  }
  await deleteSentVideos(null);
  // A chat ends with its last member, and the files of former members go with it.
  for (const { id, memberIds } of chats) {
    if (memberIds.length === 1) await leaveChat(services, id);
  }
  await chatService.callFunction('deleteAccount', {});
  await authService.signOut();
}

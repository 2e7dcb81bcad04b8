import { createStore, type StoreApi } from 'zustand';

import { CHAT_LIMITS } from '@/core/chat/limits';
import { runWithTimeout } from '@/core/chat/run-with-timeout';
import { formatStoragePath } from '@/core/chat/storage-path';
import { AppError, getErrorCode, throwIfAborted } from '@/core/errors';
import { createStoredSends, type StoredSend } from '@/db/chat-records';
import type { Services } from '@/services/services';

import { deleteVideos, requireChatClient, requireVideoStore } from './chat-operations';
import type { ChatSessionStore } from './session-store';

export interface Send extends StoredSend {
  readonly status: 'sending' | 'failed' | 'discarding';
  /** The uploaded share in 0..1. */
  readonly progress: number;
  readonly error?: unknown;
}

export interface LocalVideo extends Pick<StoredSend, 'fileName' | 'title' | 'durationSec'> {
  readonly byteCount: number;
}

interface SendState {
  /** Unfinished sends, newest first. A send leaves the list once its copy is registered. */
  readonly sends: readonly Send[];
  /** Throws `videoTooLarge`. Does nothing while the same video is on its way to `chatId`. */
  startSend(chatId: string, video: LocalVideo): void;
  /** Reuses the copy's id, so it cannot create a duplicate. */
  retrySend(copyId: string): Promise<void>;
  /** Stops the send and removes whatever of it reached the server. */
  discardSend(copyId: string): Promise<void>;
  /** Ends the sends whose copies exist on the server, although their replies may be lost. */
  confirmSends(copyIds: readonly string[]): void;
}

export type SendStore = StoreApi<SendState>;

export function createSendStore(services: Services, session: ChatSessionStore): SendStore {
  const storedSends = createStoredSends(services.keyValueStore);
  const controllersByCopyId = new Map<string, AbortController>();

  function findSend(copyId: string): Send | undefined {
    return store.getState().sends.find((send) => send.copyId === copyId);
  }

  function updateSend(copyId: string, changes: Partial<Send>): void {
    store.setState(({ sends }) => ({
      sends: sends.map((send) => (send.copyId === copyId ? { ...send, ...changes } : send)),
    }));
  }

  function saveSends(): void {
    const { sends } = store.getState();
    void storedSends.write(sends.map(({ status, progress, error, ...stored }) => stored));
  }

  function removeSend(copyId: string): void {
    controllersByCopyId.delete(copyId);
    store.setState(({ sends }) => ({ sends: sends.filter((send) => send.copyId !== copyId) }));
    saveSends();
  }

  async function uploadVideo(send: Send, signal: AbortSignal): Promise<void> {
    const { chatId, senderId, copyId, fileName } = send;
    const localUri = await services.videoFileStore.getUri(fileName);
    if (!localUri) throw new AppError('videoNotFound', `file ${fileName} does not exist`);
    await runWithTimeout((resetTimeout) => {
      const reportProgress = (progress: number): void => {
        if (signal.aborted || progress <= (findSend(copyId)?.progress ?? 1)) return;
        resetTimeout();
        updateSend(copyId, { progress });
      };
      const options = { senderId, copyId, signal };
      return requireVideoStore(services).upload(localUri, chatId, reportProgress, options);
    });
    throwIfAborted(signal);
    updateSend(copyId, { isUploaded: true });
    saveSends();
  }

  async function runSend(send: Send): Promise<void> {
    const { chatId, copyId, durationSec, isUploaded } = send;
    const controller = new AbortController();
    controllersByCopyId.set(copyId, controller);
    updateSend(copyId, { status: 'sending', progress: isUploaded ? 1 : 0, error: undefined });
    try {
      if (!isUploaded) await uploadVideo(send, controller.signal);
      const input = { chatId, copyId, storagePath: formatStoragePath(send), durationSec };
      await requireChatClient(services).chatService.callFunction('registerSharedCopy', input);
      if (!controller.signal.aborted) removeSend(copyId);
    } catch (error) {
      if (!controller.signal.aborted) updateSend(copyId, { status: 'failed', error });
      // Stops a stalled upload.
      controller.abort();
    }
  }

  /** The registration may have succeeded without a reply, so the record is deleted first. */
  async function deleteUpload(send: Send): Promise<void> {
    const { chatService } = requireChatClient(services);
    try {
      await chatService.callFunction('deleteSharedCopy', {
        chatId: send.chatId,
        copyId: send.copyId,
      });
    } catch (error) {
      if (getErrorCode(error) !== 'notMember') throw error;
    }
    await deleteVideos(services, [formatStoragePath(send)]);
  }

  const store = createStore<SendState>((set, get) => ({
    sends: [],

    startSend(chatId, { byteCount, fileName, title, durationSec }) {
      if (byteCount > CHAT_LIMITS.maxVideoByteCount) {
        throw new AppError('videoTooLarge', `byteCount ${byteCount} exceeds maxVideoByteCount`);
      }
      const senderId = session.getState().user?.id;
      if (!senderId) throw new AppError('sessionExpired', 'no user is signed in');
      const { sends, retrySend } = get();
      const existingSend = sends.find(
        (send) =>
          send.chatId === chatId && send.senderId === senderId && send.fileName === fileName,
      );
      if (existingSend) return void retrySend(existingSend.copyId);
      const ids = { copyId: services.createId(), chatId, senderId };
      const state = { isUploaded: false, status: 'sending', progress: 0 } as const;
      const send: Send = { ...ids, fileName, title, durationSec, ...state };
      set({ sends: [send, ...sends] });
      saveSends();
      void runSend(send);
    },

    async retrySend(copyId) {
      const send = findSend(copyId);
      if (send?.status === 'failed') await runSend(send);
    },

    async discardSend(copyId) {
      const send = findSend(copyId);
      if (!send || send.status === 'discarding') return;
      controllersByCopyId.get(copyId)?.abort();
      // An unfinished upload can be discarded offline. It may still have stored the file.
      if (send.isUploaded) updateSend(copyId, { status: 'discarding' });
      else removeSend(copyId);
      try {
        await deleteUpload(send);
        removeSend(copyId);
      } catch (error) {
        updateSend(copyId, { status: 'failed', error });
      }
    },

    confirmSends(copyIds) {
      for (const { copyId, status } of get().sends) {
        if (status !== 'discarding' && copyIds.includes(copyId)) removeSend(copyId);
      }
    },
  }));

  void storedSends.read().then((interruptedSends) => {
    const error = new AppError('interrupted', 'the app stopped during the send');
    const failure = { status: 'failed', progress: 0, error } as const;
    const failedSends = (interruptedSends ?? []).map((send) => ({ ...send, ...failure }));
    store.setState(({ sends }) => ({ sends: [...sends, ...failedSends] }));
  });
  return store;
}

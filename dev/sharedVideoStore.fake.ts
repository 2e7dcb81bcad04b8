import { createStore, type StoreApi } from 'zustand';

import type { ChatErrorCode } from '@/core/chat/error-codes';
import { runWithTimeout } from '@/core/chat/run-with-timeout';
import type { SharedVideoStore } from '@/core/chat/shared-video-store';
import { formatStoragePath } from '@/core/chat/storage-path';
import { AppError, throwIfAborted } from '@/core/errors';
import type { AuthService } from '@/services/auth-service';

import { VIDEOS_PATH } from './chat/backend-api';

export type UploadMode = 'normal' | 'fail' | 'stall';

export interface FakeSharedVideoStore extends SharedVideoStore {
  readonly controls: StoreApi<{ uploadMode: UploadMode }>;
}

/** Moves files between the device and the dev server. */
export interface FileTransfer {
  /** Returns the HTTP status. */
  putFile(
    url: string,
    localUri: string,
    options: { headers: Record<string, string>; signal: AbortSignal },
  ): Promise<number>;
  /** Returns the local URI. */
  downloadFile(url: string): Promise<string>;
}

const PROGRESS_INTERVAL_MS = 100;
const STEP_COUNT_BEFORE_TRANSFER = 5;
const CODES_BY_STATUS: Partial<Record<number, ChatErrorCode>> = {
  401: 'sessionExpired',
  403: 'notMember',
  404: 'videoNotFound',
  413: 'videoTooLarge',
};

function checkStatus(status: number): void {
  if (status < 300) return;
  throw new AppError(CODES_BY_STATUS[status] ?? 'chatUnreachable', `HTTP status ${status}`);
}

/** Keeps videos in a directory of the dev server at `origin`, which all its clients share. */
export function createFakeSharedVideoStore(
  origin: string,
  authService: Pick<AuthService, 'getIdToken'>,
  fileTransfer: FileTransfer,
): FakeSharedVideoStore {
  const controls = createStore<{ uploadMode: UploadMode }>(() => ({ uploadMode: 'normal' }));
  const getUrl = (storagePath: string): string => `${origin}${VIDEOS_PATH}/${storagePath}`;
  const getHeaders = async () => ({ Authorization: `Bearer ${await authService.getIdToken()}` });

  async function sendRequest(method: 'POST' | 'DELETE', storagePath: string): Promise<string> {
    const headers = await getHeaders();
    const response = await fetch(getUrl(storagePath), { method, headers }).catch(
      (cause: unknown) => {
        throw new AppError('chatUnreachable', `${method} ${storagePath} failed`, { cause });
      },
    );
    checkStatus(response.status);
    return response.text();
  }

  async function getPlayableUrl(storagePath: string): Promise<string> {
    return origin + (await sendRequest('POST', storagePath));
  }

  return {
    controls,
    getPlayableUrl,
    download: async (storagePath) =>
      fileTransfer.downloadFile(await runWithTimeout(() => getPlayableUrl(storagePath))),
    deleteVideo: async (storagePath) => void (await sendRequest('DELETE', storagePath)),

    async upload(localUri, chatId, onProgress, { senderId, copyId, signal }) {
      const storagePath = formatStoragePath({ chatId, senderId, copyId });
      const { uploadMode } = controls.getState();
      let fraction = 0;
      const simulateProgress = (): void => onProgress((fraction += (1 - fraction) * 0.15));

      for (let step = 0; step < STEP_COUNT_BEFORE_TRANSFER || uploadMode === 'stall'; step++) {
        await new Promise((resolve) => setTimeout(resolve, PROGRESS_INTERVAL_MS));
        throwIfAborted(signal);
        if (step < STEP_COUNT_BEFORE_TRANSFER) simulateProgress();
      }
      if (uploadMode === 'fail') throw new AppError('uploadFailed', 'uploadMode is "fail"');

      const headers = { ...(await getHeaders()), 'Content-Type': 'video/mp4' };
      const timer = setInterval(simulateProgress, PROGRESS_INTERVAL_MS);
      const status = await fileTransfer
        .putFile(getUrl(storagePath), localUri, { headers, signal })
        .catch((cause: unknown) => {
          throwIfAborted(signal);
          throw new AppError('uploadFailed', `PUT ${storagePath} failed`, { cause });
        })
        .finally(() => clearInterval(timer));
      checkStatus(status);
      onProgress(1);
      return { storagePath };
    },
  };
}

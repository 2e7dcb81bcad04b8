import { jest } from '@jest/globals';

import { type Chat, createChatRecord, type SharedCopy } from '@/core/chat/records';
import type { AuthService } from '@/services/auth-service';
import type { ChatService } from '@/services/chat-service';
import type { Observer, Unsubscribe } from '@/services/observer';

import { createFakeSharedVideoStore } from '../sharedVideoStore.fake';

export const MAYA = { id: 'maya-id', handle: 'maya' };
export const LEO = { id: 'leo-id', handle: 'leo' };
export const MAYA_USER = { id: MAYA.id, email: 'maya@example.com', isVerified: true };

export const CHAT: Chat = {
  ...createChatRecord('chat-1', 'Weekend crew', MAYA),
  memberIds: [MAYA.id, LEO.id],
  members: [MAYA, LEO],
  latestCopy: { senderId: LEO.id, createdAt: '2026-01-02T12:00:00.000Z' },
};

export const LEO_COPY: SharedCopy = {
  id: 'copy-1',
  chatId: CHAT.id,
  senderId: LEO.id,
  senderHandle: LEO.handle,
  storagePath: 'chats/chat-1/leo-id/copy-1.mp4',
  durationSec: 8,
  createdAt: '2026-01-02T12:00:00.000Z',
};

type Topic = 'user' | 'connectivity' | 'profile' | 'chats' | 'readTimes' | 'copies';

/** Chat services for store and screen tests. Calls are mocks, and the test emits each snapshot. */
export function createScriptedChatServices() {
  const observers = new Map<Topic, Pick<Observer<never>, 'next'>>();

  function subscribe(topic: Topic, observer: Pick<Observer<never>, 'next'>): Unsubscribe {
    observers.set(topic, observer);
    return () => observers.delete(topic);
  }

  const emitValue = (topic: Topic, value: unknown) => observers.get(topic)?.next(value as never);
  const emitSnapshot = (topic: Topic, value: unknown, isFromCache = false) =>
    emitValue(topic, { value, isFromCache });

  const callFunction = jest.fn(async (_name: string, _input: unknown): Promise<unknown> => null);
  const authService: AuthService = {
    watchUser: (observer) => subscribe('user', observer),
    getIdToken: async () => 'token',
    signUp: jest.fn(async () => emitValue('user', { ...MAYA_USER, isVerified: false })),
    signInWithPassword: jest.fn(async () => emitValue('user', MAYA_USER)),
    signInWithCustomToken: jest.fn(async () => emitValue('user', MAYA_USER)),
    signOut: async () => emitValue('user', null),
  };
  const chatService: ChatService = {
    callFunction: callFunction as ChatService['callFunction'],
    watchProfile: (_id, observer) => subscribe('profile', observer),
    watchChats: (_id, observer) => subscribe('chats', observer),
    watchReadTimes: (_id, observer) => subscribe('readTimes', observer),
    watchLatestCopies: (_id, observer) => subscribe('copies', observer),
    saveReadTimes: jest.fn(async () => undefined),
  };
  const fileTransfer = {
    putFile: jest.fn(async () => 204),
    downloadFile: async () => 'file:///download.mp4',
  };
  const sharedVideoStore = {
    ...createFakeSharedVideoStore('', authService, fileTransfer),
    getPlayableUrl: async (storagePath: string) => `/${storagePath}`,
    download: fileTransfer.downloadFile,
    deleteVideo: jest.fn(async (_storagePath: string) => undefined),
  };

  return {
    services: {
      chatClient: { authService, chatService },
      sharedVideoStore,
      watchConnectivity: (next: (isOnline: boolean) => void) => subscribe('connectivity', { next }),
    },
    callFunction,
    fileTransfer,
    emitValue,
    emitSnapshot,
    /** Signs Maya in and delivers her data. */
    emitSession(): void {
      emitValue('user', MAYA_USER);
      emitSnapshot('profile', { handle: MAYA.handle, blockedUsers: [] });
      emitSnapshot('chats', [CHAT]);
      emitSnapshot('readTimes', {});
    },
  };
}

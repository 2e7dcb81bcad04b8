import { runWithTimeout } from '@/core/chat/run-with-timeout';
import { AppError } from '@/core/errors';
import type { ChatClient } from '@/services/chat-service';
import type { Observer, Unsubscribe } from '@/services/observer';

import type { FirebaseConfig } from './config';

/** Imports the Firebase SDK at the first call, so that making a video never loads it. */
export function createLazyChatClient(config: FirebaseConfig): ChatClient {
  let clientPromise: Promise<ChatClient> | undefined;

  function loadClient(): Promise<ChatClient> {
    clientPromise ??= import('./persistent-chat-client').then(
      ({ createPersistentChatClient }) => createPersistentChatClient(config),
      (cause: unknown) => {
        clientPromise = undefined;
        throw new AppError('chatUnreachable', 'failed to import the Firebase SDK', { cause });
      },
    );
    return clientPromise;
  }

  function subscribeAfterLoad(
    observer: Observer<never>,
    subscribe: (client: ChatClient) => Unsubscribe,
  ): Unsubscribe {
    let isActive = true;
    let unsubscribe: Unsubscribe | undefined;
    loadClient().then(
      (client) => {
        if (isActive) unsubscribe = subscribe(client);
      },
      (error: unknown) => {
        if (isActive) observer.error(error);
      },
    );
    return () => {
      isActive = false;
      unsubscribe?.();
    };
  }

  // A call times out on a slow download of the SDK. A subscription waits for it.
  const loadAuth = async () => (await runWithTimeout(loadClient)).authService;
  const loadChat = async () => (await runWithTimeout(loadClient)).chatService;

  return {
    authService: {
      watchUser: (observer) =>
        subscribeAfterLoad(observer, ({ authService }) => authService.watchUser(observer)),
      getIdToken: async () => (await loadAuth()).getIdToken(),
      signUp: async (email, password) => (await loadAuth()).signUp(email, password),
      signInWithPassword: async (email, password) =>
        (await loadAuth()).signInWithPassword(email, password),
      signInWithCustomToken: async (token) => (await loadAuth()).signInWithCustomToken(token),
      signOut: async () => (await loadAuth()).signOut(),
    },
    chatService: {
      callFunction: async (name, input) => (await loadChat()).callFunction(name, input),
      saveReadTimes: async (userId, readTimes) =>
        (await loadChat()).saveReadTimes(userId, readTimes),
      watchProfile: (id, observer) =>
        subscribeAfterLoad(observer, ({ chatService }) => chatService.watchProfile(id, observer)),
      watchChats: (id, observer) =>
        subscribeAfterLoad(observer, ({ chatService }) => chatService.watchChats(id, observer)),
      watchReadTimes: (id, observer) =>
        subscribeAfterLoad(observer, ({ chatService }) => chatService.watchReadTimes(id, observer)),
      watchLatestCopies: (id, observer) =>
        subscribeAfterLoad(observer, ({ chatService }) =>
          chatService.watchLatestCopies(id, observer),
        ),
    },
  };
}

import { createStore, type StoreApi } from 'zustand';

import type { Chat, Profile, ReadTimes } from '@/core/chat/records';
import { createSessionCache } from '@/db/chat-records';
import type { AuthUser } from '@/services/auth-service';
import type { Snapshot } from '@/services/chat-service';
import type { Observer, Unsubscribe } from '@/services/observer';
import type { Services } from '@/services/services';

/** Firestore also reports a cached snapshot for a moment while it resolves a removed document. */
export const UNREACHABLE_DELAY_MS = 1500;

/** In each field, undefined means not loaded yet. */
interface SessionData {
  readonly user: AuthUser | null | undefined;
  readonly profile: Profile | null | undefined;
  readonly chats: Chat[] | undefined;
  readonly readTimes: ReadTimes | undefined;
}

export interface ChatSessionState extends SessionData {
  readonly isStarted: boolean;
  readonly isOnline: boolean;
  readonly isReachable: boolean;
  /** Loads Firebase, so only the screens of Chats and Account call it. Later calls do nothing. */
  startSession(): Promise<void>;
  reconnect(): void;
  /** Shows a chat that the server has created, until the listener reports it. */
  addChat(chat: Chat): void;
  markChatRead(chatId: string): void;
}

export type ChatSessionStore = StoreApi<ChatSessionState>;

const NO_USER_DATA = { profile: undefined, chats: undefined, readTimes: undefined };

export function selectIsConnected({ isOnline, isReachable }: ChatSessionState): boolean {
  return isOnline && isReachable;
}

export function createChatSessionStore(services: Services): ChatSessionStore {
  const { chatClient } = services;
  const cache = createSessionCache(services.keyValueStore);
  let stopWatchingUser: Unsubscribe | undefined;
  let dataSubscriptions: Unsubscribe[] = [];
  let unreachableTimer: ReturnType<typeof setTimeout> | undefined;

  const reportUnreachable = (): void => store.setState({ isReachable: false });

  /** Cached snapshots are dropped: an empty one would erase the list that was stored earlier. */
  function observeServer<Value>(applyValue: (value: Value) => void): Observer<Snapshot<Value>> {
    return {
      next({ value, isFromCache }) {
        clearTimeout(unreachableTimer);
        if (isFromCache) {
          unreachableTimer = setTimeout(reportUnreachable, UNREACHABLE_DELAY_MS);
          return;
        }
        store.setState({ isReachable: true });
        applyValue(value);
        const { user, profile, chats, readTimes } = store.getState();
        if (user && profile && chats) void cache.write({ user, profile, chats, readTimes });
      },
      error: reportUnreachable,
    };
  }

  function applyProfile(profile: Profile | null): void {
    // Only the deletion of the account removes a profile.
    if (store.getState().profile && !profile) {
      chatClient?.authService.signOut().catch(reportUnreachable);
    } else {
      store.setState({ profile });
    }
  }

  function stopWatchingData(): void {
    clearTimeout(unreachableTimer);
    dataSubscriptions.forEach((unsubscribe) => unsubscribe());
    dataSubscriptions = [];
  }

  function applyUser(user: AuthUser | null): void {
    if (!user?.isVerified || user.id !== store.getState().user?.id) {
      stopWatchingData();
      store.setState({ user, ...NO_USER_DATA, isReachable: true });
      void cache.write(null);
    } else {
      store.setState({ user });
    }
    if (!chatClient || !user?.isVerified || dataSubscriptions.length > 0) return;
    const { watchProfile, watchChats, watchReadTimes } = chatClient.chatService;
    const chatsObserver = observeServer((chats: Chat[]) => store.setState({ chats }));
    const readObserver = observeServer((readTimes: ReadTimes) => store.setState({ readTimes }));
    dataSubscriptions = [
      watchProfile(user.id, observeServer(applyProfile)),
      watchChats(user.id, chatsObserver),
      watchReadTimes(user.id, readObserver),
    ];
  }

  const store = createStore<ChatSessionState>((set, get) => ({
    user: undefined,
    ...NO_USER_DATA,
    isStarted: false,
    isOnline: true,
    isReachable: true,

    async startSession() {
      if (get().isStarted || !chatClient) return;
      set({ isStarted: true });
      set((await cache.read()) ?? {});
      services.watchConnectivity((isOnline) => {
        const wasOnline = get().isOnline;
        set({ isOnline });
        if (isOnline && !wasOnline) get().reconnect();
      });
      get().reconnect();
    },

    reconnect() {
      stopWatchingUser?.();
      stopWatchingData();
      stopWatchingUser = chatClient?.authService.watchUser({
        next: applyUser,
        error: reportUnreachable,
      });
    },

    addChat(chat) {
      const { chats = [] } = get();
      if (!chats.some(({ id }) => id === chat.id)) set({ chats: [...chats, chat] });
    },

    markChatRead(chatId) {
      const { user, chats, readTimes: previousTimes } = get();
      const readTime = chats?.find(({ id }) => id === chatId)?.latestCopy?.createdAt;
      if (!user || !previousTimes || !readTime || previousTimes[chatId] === readTime) return;
      const readTimes = Object.fromEntries([
        ...Object.entries(previousTimes).filter(([key]) => chats.some(({ id }) => id === key)),
        [chatId, readTime],
      ]);
      set({ readTimes });
      chatClient?.chatService
        .saveReadTimes(user.id, readTimes)
        .catch((error: unknown) => console.warn('failed to save readTimes', error));
    },
  }));
  return store;
}

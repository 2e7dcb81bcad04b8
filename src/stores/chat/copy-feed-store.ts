import { createStore, type StoreApi } from 'zustand';

import { appendOlderPage, isOlderThan, mergeLatestPage } from '@/core/chat/copy-pages';
import { COPY_PAGE_SIZE } from '@/core/chat/limits';
import type { CopyCursor, CopyPage, SharedCopy } from '@/core/chat/records';
import type { ChatService } from '@/services/chat-service';
import type { Unsubscribe } from '@/services/observer';

export interface CopyFeedState {
  /** Every loaded copy, newest first. Null until the server has answered. */
  readonly page: CopyPage | null;
  readonly isLoadingOlder: boolean;
  readonly failure: { readonly error: unknown; retry(): unknown } | null;
  watchCopies(): Unsubscribe;
  /** Does nothing after a failure, until the user retries it. */
  loadOlderCopies(): Promise<void>;
  removeCopy(copyId: string): void;
  /** The listener covers the newest page only, so call this when `deletionCount` changes. */
  removeDeletedCopies(): Promise<void>;
}

/** The copies of one open chat. */
export function createCopyFeedStore(
  chatService: ChatService,
  chatId: string,
): StoreApi<CopyFeedState> {
  let unsubscribe: Unsubscribe | undefined;

  /** Lists the pages of `copies` after the first again, and returns the ids that they lack. */
  async function findDeletedIds(copies: readonly SharedCopy[]): Promise<Set<string>> {
    const deletedIds = new Set(copies.slice(COPY_PAGE_SIZE).map(({ id }) => id));
    const oldestCopy = copies.at(-1);
    let cursor: CopyCursor | null = copies[COPY_PAGE_SIZE - 1] ?? null;
    while (cursor && oldestCopy && isOlderThan(oldestCopy, cursor)) {
      const page: CopyPage = await chatService.callFunction('listCopies', { chatId, cursor });
      for (const { id } of page.copies) deletedIds.delete(id);
      cursor = page.nextCursor;
    }
    return deletedIds;
  }

  return createStore<CopyFeedState>((set, get) => {
    function reportFailure(error: unknown, runAgain: () => unknown): void {
      const retry = (): unknown => {
        set({ failure: null });
        return runAgain();
      };
      set({ failure: { error, retry } });
    }

    return {
      page: null,
      isLoadingOlder: false,
      failure: null,

      watchCopies() {
        set({ failure: null });
        unsubscribe?.();
        unsubscribe = chatService.watchLatestCopies(chatId, {
          next({ value, isFromCache }) {
            if (!isFromCache) set({ page: mergeLatestPage(get().page, value) });
          },
          error: (error) => reportFailure(error, get().watchCopies),
        });
        return () => unsubscribe?.();
      },

      async loadOlderCopies() {
        const cursor = get().page?.nextCursor;
        if (!cursor || get().isLoadingOlder || get().failure) return;
        set({ isLoadingOlder: true });
        try {
          const olderPage = await chatService.callFunction('listCopies', { chatId, cursor });
          set(({ page }) => ({ page: page && appendOlderPage(page, cursor, olderPage) }));
        } catch (error) {
          reportFailure(error, get().loadOlderCopies);
        }
        set({ isLoadingOlder: false });
      },

      removeCopy: (copyId) =>
        set(({ page }) => ({
          page: page && { ...page, copies: page.copies.filter(({ id }) => id !== copyId) },
        })),

      async removeDeletedCopies() {
        try {
          for (const id of await findDeletedIds(get().page?.copies ?? [])) get().removeCopy(id);
        } catch (error) {
          reportFailure(error, get().removeDeletedCopies);
        }
      },
    };
  });
}

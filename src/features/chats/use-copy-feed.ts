import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Chat } from '@/core/chat/records';
import { useChatClient } from '@/hooks/use-chat-session';
import { type CopyFeedState, createCopyFeedStore } from '@/stores/chat/copy-feed-store';
import { useStores } from '@/stores/stores-context';

/** Watches the copies of `chat` and marks them as read. Remount the caller for another chat. */
export function useCopyFeed(chat: Chat): CopyFeedState {
  const { chatService } = useChatClient();
  const { chatSends, chatSession } = useStores();
  const [feedStore] = useState(() => createCopyFeedStore(chatService, chat.id));
  const feed = useStore(feedStore);
  const hasReadTimes = useStore(chatSession, (state) => state.readTimes !== undefined);
  const isOnline = useStore(chatSession, (state) => state.isOnline);
  const { page, watchCopies, removeDeletedCopies } = feed;

  useEffect(() => (isOnline ? watchCopies() : undefined), [isOnline, watchCopies]);

  useEffect(() => void removeDeletedCopies(), [chat.deletionCount, removeDeletedCopies]);

  useEffect(() => {
    if (!page) return;
    chatSends.getState().confirmSends(page.copies.map(({ id }) => id));
    if (hasReadTimes) chatSession.getState().markChatRead(chat.id);
  }, [page, chat, hasReadTimes, chatSends, chatSession]);

  return feed;
}

import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { ChatClient } from '@/services/chat-service';
import { useServices } from '@/services/services-context';
import { requireChatClient } from '@/stores/chat/chat-operations';
import type { ChatSessionState } from '@/stores/chat/session-store';
import { useStores } from '@/stores/stores-context';

/** Starts the session, which loads Firebase. */
export function useChatSession(): ChatSessionState {
  const session = useStore(useStores().chatSession);
  const { startSession } = session;
  useEffect(() => void startSession(), [startSession]);
  return session;
}

/** For components that render only in a build with a Firebase project. */
export function useChatClient(): ChatClient {
  return requireChatClient(useServices());
}

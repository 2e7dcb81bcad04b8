import type { Services } from '@/services/services';

import { readFirebaseConfig } from './firebase/config';
import { createLazyChatClient } from './firebase/lazy-chat-client';

type ChatServices = Pick<Services, 'chatClient' | 'sharedVideoStore'>;

/** The same on every platform. docs/chat.md says how to add a SharedVideoStore here. */
export function createChatServices(): ChatServices {
  const config = readFirebaseConfig();
  return {
    chatClient: config && createLazyChatClient(config),
    sharedVideoStore: null,
  };
}

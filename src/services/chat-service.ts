import type { FunctionInput, FunctionName, FunctionOutput } from '@/core/chat/functions';
import type { Chat, CopyPage, Profile, ReadTimes } from '@/core/chat/records';

import type { AuthService } from './auth-service';
import type { Observer, Unsubscribe } from './observer';

export interface Snapshot<Value> {
  readonly value: Value;
  /** True when the server has not confirmed `value`, which may then be incomplete or empty. */
  readonly isFromCache: boolean;
}

export interface ChatService {
  /** Sends one request. Rejects with an AppError, at the latest after CALL_TIMEOUT_MS. */
  callFunction<Name extends FunctionName>(
    name: Name,
    input: FunctionInput<Name>,
  ): Promise<FunctionOutput<Name>>;
  /** Reports null until the user has a handle. */
  watchProfile(userId: string, observer: Observer<Snapshot<Profile | null>>): Unsubscribe;
  watchChats(userId: string, observer: Observer<Snapshot<Chat[]>>): Unsubscribe;
  /** Reports the newest page. `listCopies` returns the older ones. */
  watchLatestCopies(chatId: string, observer: Observer<Snapshot<CopyPage>>): Unsubscribe;
  watchReadTimes(userId: string, observer: Observer<Snapshot<ReadTimes>>): Unsubscribe;
  saveReadTimes(userId: string, readTimes: ReadTimes): Promise<void>;
}

export interface ChatClient {
  readonly authService: AuthService;
  readonly chatService: ChatService;
}

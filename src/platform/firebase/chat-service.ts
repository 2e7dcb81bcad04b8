import type { Auth } from 'firebase/auth';
import {
  collection,
  doc,
  type DocumentSnapshot,
  type Firestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  type QuerySnapshot,
  setDoc,
  where,
} from 'firebase/firestore';
import { type Functions, httpsCallable } from 'firebase/functions';

import { createCopyPage } from '@/core/chat/copy-pages';
import { FUNCTION_SCHEMAS, type FunctionOutput } from '@/core/chat/functions';
import { CALL_TIMEOUT_MS, COPY_PAGE_SIZE } from '@/core/chat/limits';
import { chatSchema, profileSchema, readTimesSchema, sharedCopySchema } from '@/core/chat/records';
import { getErrorCode } from '@/core/errors';
import type { ChatService, Snapshot } from '@/services/chat-service';
import type { Observer } from '@/services/observer';

import { convertFirebaseError, runRequest } from './errors';

// Without this, Firestore does not report that the connection was lost or restored.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function adaptObserver<Source extends DocumentSnapshot | QuerySnapshot, Value>(
  observer: Observer<Snapshot<Value>>,
  parseValue: (snapshot: Source) => Value,
): Observer<Source> {
  return {
    next(snapshot) {
      // Firestore calls this from a timer, where an exception ends the app on a phone.
      try {
        observer.next({ value: parseValue(snapshot), isFromCache: snapshot.metadata.fromCache });
      } catch (error) {
        observer.error(error);
      }
    },
    error: (error) => observer.error(convertFirebaseError(error)),
  };
}

export function createChatService(
  auth: Auth,
  firestore: Firestore,
  functions: Functions,
): ChatService {
  return {
    async callFunction(name, input) {
      try {
        const { data } = await runRequest(async () => {
          // When a token refresh fails, `httpsCallable` sends no token instead of failing.
          await auth.authStateReady();
          await auth.currentUser?.getIdToken();
          return httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MS })(input);
        });
        return FUNCTION_SCHEMAS[name].output.parse(data) as FunctionOutput<typeof name>;
      } catch (error) {
        if (getErrorCode(error) === 'sessionExpired') await auth.signOut();
        throw error;
      }
    },
    watchProfile: (userId, observer) =>
      onSnapshot(
        doc(firestore, 'profiles', userId),
        LISTEN_OPTIONS,
        adaptObserver(observer, (snapshot: DocumentSnapshot) =>
          snapshot.exists() ? profileSchema.parse(snapshot.data()) : null,
        ),
      ),
    watchChats: (userId, observer) =>
      onSnapshot(
        query(collection(firestore, 'chats'), where('memberIds', 'array-contains', userId)),
        LISTEN_OPTIONS,
        adaptObserver(observer, ({ docs }: QuerySnapshot) =>
          docs.map((chat) => chatSchema.parse(chat.data())),
        ),
      ),
    watchLatestCopies: (chatId, observer) =>
      onSnapshot(
        query(
          collection(firestore, 'chats', chatId, 'copies'),
          orderBy('createdAt', 'desc'),
          orderBy('id', 'desc'),
          limit(COPY_PAGE_SIZE),
        ),
        LISTEN_OPTIONS,
        adaptObserver(observer, ({ docs }: QuerySnapshot) =>
          createCopyPage(docs.map((copy) => sharedCopySchema.parse(copy.data()))),
        ),
      ),
    watchReadTimes: (userId, observer) =>
      onSnapshot(
        doc(firestore, 'users', userId),
        LISTEN_OPTIONS,
        adaptObserver(observer, (snapshot: DocumentSnapshot) =>
          readTimesSchema.parse(snapshot.get('readTimes') ?? {}),
        ),
      ),
    saveReadTimes: (userId, readTimes) => setDoc(doc(firestore, 'users', userId), { readTimes }),
  };
}

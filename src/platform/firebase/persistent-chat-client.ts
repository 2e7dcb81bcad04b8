import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { Platform } from 'react-native';

import type { ChatClient } from '@/services/chat-service';

import { createChatClient } from './chat-client';
import type { FirebaseConfig } from './config';

// The SDK's React Native build exports this function, but its default typings omit it.
declare module 'firebase/auth' {
  function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keeps the session in AsyncStorage, which on web is localStorage. */
export function createPersistentChatClient({ endpoints, ...options }: FirebaseConfig): ChatClient {
  const persistence =
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  return createChatClient(initializeApp(options), persistence, endpoints);
}

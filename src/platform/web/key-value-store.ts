import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/services/key-value-store';

export function createKeyValueStore(): KeyValueStore {
  return {
    ...AsyncStorage,
    subscribeToExternalChanges(listener) {
      const handleStorageEvent = ({ key }: StorageEvent): void => {
        if (key !== null) listener(key);
      };
      window.addEventListener('storage', handleStorageEvent);
      return () => window.removeEventListener('storage', handleStorageEvent);
    },
  };
}

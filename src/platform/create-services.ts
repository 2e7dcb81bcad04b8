import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

export function createServices(): Services {
  return {
    createId: randomUUID,
    billing: null,
    // A phone runs one instance of the app, so no other writer exists.
    keyValueStore: { ...AsyncStorage, subscribeToExternalChanges: () => () => undefined },
  };
}

import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

import { createKeyValueStore } from './web/key-value-store';

export function createServices(): Services {
  return {
    createId: randomUUID,
    keyValueStore: createKeyValueStore(),
  };
}

import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

import { createCacheStore } from './web/cache-store';
import { createKeyValueStore } from './web/key-value-store';
import { createPhotoLibrary } from './web/photos/photo-library';

export function createServices(): Services {
  const cacheStore = createCacheStore();
  return {
    createId: randomUUID,
    keyValueStore: createKeyValueStore(),
    cacheStore,
    photoLibrary: createPhotoLibrary(cacheStore),
  };
}

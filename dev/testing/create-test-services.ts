import { randomUUID } from 'node:crypto';

import type { Services } from '@/services/services';

import { createFakeBilling } from '../billing.fake';
import { createFakeMicrophone } from '../microphone.fake';
import { createBlankRasterizer } from './blank-rasterizer';
import { createMemoryCacheStore } from './memory-cache-store';
import { createMemoryKeyValueStore } from './memory-key-value-store';
import { createMemoryPhotoLibrary } from './memory-photo-library';
import { createMemoryVideoServices } from './memory-video-services';

/** In-memory services for store and screen tests. The default recognizer finds no candidate. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  const { photoLibrary = createMemoryPhotoLibrary() } = overrides;
  return {
    createId: () => randomUUID(),
    billing: createFakeBilling(),
    legalLinks: [],
    chatClient: null,
    sharedVideoStore: null,
    watchConnectivity: () => () => undefined,
    keyValueStore: createMemoryKeyValueStore(),
    cacheStore: createMemoryCacheStore(),
    photoLibrary,
    findPlaceName: async () => null,
    rasterizer: createBlankRasterizer(photoLibrary),
    SceneView: () => null,
    subjectRecognizer: {
      concurrency: 1,
      async detect({ assetId }) {
        const { width, height } = await photoLibrary.getMetadata(assetId);
        return { photoSize: { width, height }, candidates: [] };
      },
    },
    microphone: createFakeMicrophone({ type: 'silence' }),
    ...createMemoryVideoServices(),
    keepScreenAwake: (task) => task(),
    ...overrides,
  };
}

import { randomUUID } from 'expo-crypto';

import { createPlaceFinder } from '@/core/places/place-finder';
import type { Services } from '@/services/services';

import { createChatServices } from './create-chat-services';
import { keepScreenAwake } from './keep-screen-awake';
import { createLegalLinks } from './legal-links';
import { createCacheStore } from './web/cache-store';
import { watchBrowserConnectivity } from './web/connectivity';
import { createVideoFileStore } from './web/export/video-file-store';
import { createVideoWriter } from './web/export/video-writer';
import { createKeyValueStore } from './web/key-value-store';
import { createMicrophone } from './web/microphone';
import { createPhotoLibrary } from './web/photos/photo-library';
import { loadPlaceTable } from './web/place-table';
import { createPooledRecognizer } from './web/recognition/pooled-recognizer';
import { createPooledRasterizer } from './web/scene/pooled-rasterizer';
import { SceneView } from './web/scene/scene-view';

export function createServices(): Services {
  const cacheStore = createCacheStore();
  return {
    createId: randomUUID,
    billing: null,
    legalLinks: createLegalLinks(),
    ...createChatServices(),
    watchConnectivity: watchBrowserConnectivity,
    keyValueStore: createKeyValueStore(),
    cacheStore,
    photoLibrary: createPhotoLibrary(cacheStore),
    findPlaceName: createPlaceFinder(loadPlaceTable),
    rasterizer: createPooledRasterizer(),
    SceneView,
    subjectRecognizer: createPooledRecognizer(),
    microphone: createMicrophone(),
    videoWriter: createVideoWriter(),
    videoFileStore: createVideoFileStore(),
    keepScreenAwake,
  };
}

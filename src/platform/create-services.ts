import AsyncStorage from '@react-native-async-storage/async-storage';
import { AudioModule } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import { createPlaceFinder } from '@/core/places/place-finder';
import { createSubjectRecognizer } from '@/core/recognition/create-subject-recognizer';
import type { Services } from '@/services/services';

import { watchConnectivity } from './connectivity';
import { createChatServices } from './create-chat-services';
import { keepScreenAwake } from './keep-screen-awake';
import { readBundledAsset } from './native/bundled-assets';
import { createLegalLinks } from './legal-links';
import { createCacheStore } from './native/cache-store';
import { createMicrophone } from './native/microphone';
import { createNativeModelRuntime } from './native/model-runtime';
import { createPhotoDecoder, type PhotoUriResolver } from './native/photos/photo-decoder';
import { createPhotoLibrary } from './native/photos/photo-library';
import { createSkiaServices } from './native/skia/create-skia-services';
import { createVideoServices } from './native/video/create-video-services';

export interface ServiceOptions {
  /** Needed by an entry whose photo library has ids that are not URIs. */
  readonly resolvePhotoUri?: PhotoUriResolver;
}

export function createServices({
  resolvePhotoUri = async (assetId) => assetId,
}: ServiceOptions = {}): Services {
  const cacheStore = createCacheStore();
  const { rasterizer, SceneView } = createSkiaServices(createPhotoDecoder(resolvePhotoUri));
  const modelRuntime = createNativeModelRuntime();
  return {
    createId: randomUUID,
    billing: null,
    legalLinks: createLegalLinks(),
    ...createChatServices(),
    watchConnectivity,
    // A phone runs one instance of the app, so no other writer exists.
    keyValueStore: { ...AsyncStorage, subscribeToExternalChanges: () => () => undefined },
    cacheStore,
    photoLibrary: createPhotoLibrary(),
    findPlaceName: createPlaceFinder(() =>
      readBundledAsset(require('@/assets/generated/places.bin')),
    ),
    rasterizer,
    SceneView,
    subjectRecognizer: createSubjectRecognizer({ rasterizer, modelRuntime, cacheStore }),
    ...createVideoServices(rasterizer),
    keepScreenAwake,
    microphone: createMicrophone({ audioModule: AudioModule, appState: AppState, openSettings }),
  };
}

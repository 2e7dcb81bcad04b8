import type { ModelRuntime } from '@/core/recognition/types';

import { createModelRuntime } from '../create-model-runtime';
import { MODEL_ASSETS } from '../model-assets';
import { downloadBundledAsset } from './bundled-assets';

/** Leaves cores for the JavaScript, UI and rasterizer threads. */
const INFERENCE_THREAD_COUNT = 2;

export function createNativeModelRuntime(): ModelRuntime {
  return createModelRuntime({
    // The import loads the native library, so it is deferred until a model is needed.
    loadRuntime: () => import('onnxruntime-react-native'),
    // The runtime removes the `file://` prefix but does not decode the path.
    getModelUri: async (name) => decodeURI(await downloadBundledAsset(MODEL_ASSETS[name])),
    sessionOptions: { intraOpNumThreads: INFERENCE_THREAD_COUNT },
  });
}

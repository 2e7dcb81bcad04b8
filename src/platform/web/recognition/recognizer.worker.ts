import { createSubjectRecognizer } from '@/core/recognition/create-subject-recognizer';
import type { DetectionRequest } from '@/core/recognition/types';

import { createModelRuntime, type OnnxRuntime } from '../../create-model-runtime';
import { MODEL_ASSETS } from '../../model-assets';
import { createCacheStore } from '../cache-store';
import { decodePhoto } from '../decode-photo';
import { createCanvasRasterizer } from '../scene/canvas-rasterizer';
import { exposeWorkerApi } from '../workers/expose-worker-api';

declare function importScripts(url: string): void;
/** Defined by the runtime's script. */
declare const ort: typeof import('onnxruntime-web');

const RUNTIME_DIRECTORY_URL = `${location.origin}/generated/onnxruntime/`;

let runtime: OnnxRuntime | undefined;

function importRuntime(): OnnxRuntime {
  importScripts(`${RUNTIME_DIRECTORY_URL}ort.wasm.min.js`);
  ort.env.wasm.wasmPaths = RUNTIME_DIRECTORY_URL;
  // More threads need cross-origin isolation, which a plain static host does not provide.
  ort.env.wasm.numThreads = 1;
  ort.env.logLevel = 'error';
  return ort;
}

const recognizer = createSubjectRecognizer({
  rasterizer: createCanvasRasterizer(decodePhoto),
  cacheStore: createCacheStore(),
  modelRuntime: createModelRuntime({
    loadRuntime: () => (runtime ??= importRuntime()),
    // On the web, a Metro asset is the path of its file.
    getModelUri: (name) => new URL(String(MODEL_ASSETS[name]), location.origin).href,
  }),
});

const api = {
  /** Its reply shows that the worker's script has loaded. */
  confirmStart: () => undefined,
  detect: (request: DetectionRequest) => recognizer.detect(request),
};

export type RecognizerWorkerApi = typeof api;

exposeWorkerApi(api);

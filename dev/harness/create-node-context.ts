import { join } from 'node:path';

import type { DetectorContext, ModelName, ModelRuntime } from '@/core/recognition/types';
import { createModelRuntime, type OnnxRuntime } from '@/platform/create-model-runtime';
import type { SkiaRasterizer } from '@/platform/native/skia/rasterizer';

import { createMemoryCacheStore } from '../testing/memory-cache-store';
import { createNodeRasterizer } from './create-node-rasterizer';
import { ROOT_DIRECTORY } from './environment';

export function loadRuntime(): OnnxRuntime {
  // Node's own loader is required, because Jest's rejects the runtime's dynamic import.
  const requireModule = process.getBuiltinModule('node:module').createRequire(__filename);
  const runtime: typeof import('onnxruntime-web') = requireModule('onnxruntime-web');
  runtime.env.wasm.numThreads = 1;
  runtime.env.logLevel = 'error';
  return runtime;
}

function getModelUri(name: ModelName): string {
  const fileName = name.replace(/[A-Z]/g, '-$&').toLowerCase();
  return join(ROOT_DIRECTORY, `assets/generated/models/${fileName}.onnx`);
}

function createNodeModelRuntime(): ModelRuntime {
  return createModelRuntime({ loadRuntime, getModelUri });
}

/** The phones' rasterizer and the web's runtime on one thread. An `assetId` is a file path. */
export async function createNodeContext(): Promise<
  DetectorContext & { rasterizer: SkiaRasterizer }
> {
  return {
    rasterizer: await createNodeRasterizer(),
    modelRuntime: createNodeModelRuntime(),
    cacheStore: createMemoryCacheStore(),
  };
}

import type { InferenceSession, InferenceSessionFactory, TensorConstructor } from 'onnxruntime-web';

import { AppError } from '@/core/errors';
import type { ModelName, ModelRuntime, Tensor } from '@/core/recognition/types';

/** The API that onnxruntime-web and onnxruntime-react-native share. */
export interface OnnxRuntime {
  readonly InferenceSession: InferenceSessionFactory;
  readonly Tensor: TensorConstructor;
}

export interface ModelRuntimeOptions {
  /** Called when a model is first needed, and again after a failure. */
  loadRuntime(): OnnxRuntime | Promise<OnnxRuntime>;
  /** Returns a URL on the web, and a local file elsewhere. */
  getModelUri(name: ModelName): string | Promise<string>;
  readonly sessionOptions?: InferenceSession.SessionOptions;
}

interface LoadedModel {
  readonly runtime: OnnxRuntime;
  readonly session: InferenceSession;
}

export function createModelRuntime(options: ModelRuntimeOptions): ModelRuntime {
  const models = new Map<ModelName, Promise<LoadedModel>>();

  async function loadModel(name: ModelName): Promise<LoadedModel> {
    const runtime = await options.loadRuntime();
    const uri = await options.getModelUri(name);
    return { runtime, session: await runtime.InferenceSession.create(uri, options.sessionOptions) };
  }

  function getModel(name: ModelName): Promise<LoadedModel> {
    const model =
      models.get(name) ??
      loadModel(name).catch((cause: unknown) => {
        models.delete(name);
        throw new AppError('modelUnavailable', `model ${name} failed to load: ${cause}`, { cause });
      });
    models.set(name, model);
    return model;
  }

  return {
    async runModel(name, inputs) {
      const { runtime, session } = await getModel(name);
      const feeds = Object.entries(inputs).map(([inputName, { data, dims }]) => {
        // onnxruntime-react-native reads from the start of the buffer, whatever the byteOffset.
        const ownData = data.byteOffset === 0 ? data : data.slice();
        return [inputName, new runtime.Tensor(ownData as Uint8Array, dims)] as const;
      });
      // CPU tensors are plain typed arrays in both runtimes, so they need no disposal.
      const outputs = await session.run(Object.fromEntries(feeds));
      return outputs as Record<string, unknown> as Record<string, Tensor>;
    },
  };
}

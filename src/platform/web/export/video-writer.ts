import { proxy, type Remote } from 'comlink';

import { AppError, getErrorCode, rejectOnAbort } from '@/core/errors';
import type { VideoWriter } from '@/core/export/types';

import { loadSceneFonts } from '../scene/canvas-fonts';
import { createWorkerPool } from '../workers/worker-pool';
import { findEncoderConfig } from './encoder-config';
import type { EncoderApi, OutputRequest } from './encoder.worker';
import { createRendererPool } from './renderer-pool';
import { getSegmentFileName, removeVideoEntry } from './video-directory';
import { writeScenes } from './write-scenes';

/** `signal` aborts when the attempt ends for any reason. */
type AddFrames = (encoder: Remote<EncoderApi>, signal: AbortSignal) => Promise<void>;

/** Its workers stay alive between exports, so that an export needs no network after `prepare`. */
export function createVideoWriter(): VideoWriter {
  const rendererPool = createRendererPool();
  const encoderPool = createWorkerPool<EncoderApi>(
    () => new Worker(new URL('./encoder.worker', window.location.href)),
    1,
  );

  /** Writes the file from its start. */
  async function writeFile(
    request: OutputRequest,
    signal: AbortSignal,
    addFrames: AddFrames,
  ): Promise<void> {
    const attempt = new AbortController();
    try {
      await encoderPool.runTask(async (encoder) => {
        try {
          await encoder.openOutput(request);
          await rejectOnAbort(addFrames(encoder, attempt.signal), signal);
          await encoder.finalize();
        } finally {
          await encoder.closeOutput();
        }
      });
    } finally {
      attempt.abort();
      rendererPool.notifyWorkers((renderer) => renderer.releaseMemory());
    }
    await removeVideoEntry(getSegmentFileName(request.fileName));
  }

  return {
    async prepare() {
      // What fails to load here is loaded again by the export, which reports the failure.
      await Promise.allSettled([
        loadSceneFonts(),
        encoderPool.runTask((encoder) => encoder.loadSceneFonts()),
        ...Array.from({ length: rendererPool.size }, () =>
          rendererPool.runTask((renderer) => renderer.loadSceneFonts()),
        ),
      ]);
    },
    canEncode: async (settings) => (await findEncoderConfig(settings)) !== null,
    async writeVideo(plan, options) {
      const config = await findEncoderConfig(plan.settings);
      if (!config) {
        throw new AppError('encoderUnsupported', `no encoder for ${JSON.stringify(plan.settings)}`);
      }
      const request = { fileName: options.fileName, plan, config };
      try {
        await writeFile(request, options.signal, (encoder, signal) =>
          writeScenes(plan, rendererPool, encoder, { ...options, signal }),
        );
      } catch (error) {
        if (getErrorCode(error) !== 'encodingFailed') throw error;
        // The encoder's packets cannot be reused: it reorders frames or varies its parameter sets.
        const onProgress = proxy((fraction: number) => options.onProgress(fraction));
        await writeFile(request, options.signal, (encoder) => encoder.encodeSequence(onProgress));
      }
    },
  };
}

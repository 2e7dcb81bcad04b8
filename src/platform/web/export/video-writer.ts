import { proxy } from 'comlink';

import { AppError, getErrorCode, rejectOnAbort } from '@/core/errors';
import type { VideoWriter } from '@/core/export/types';

import { createWorkerPool } from '../workers/worker-pool';
import { findEncoderConfig } from './encoder-config';
import type { EncoderApi, OutputRequest } from './encoder.worker';
import { createRendererPool } from './renderer-pool';
import { getSegmentFileName, removeVideoEntry } from './video-directory';
import { type EncoderConnection, writeScenes } from './write-scenes';

/** Writes the file from its start in a new worker, to which `addFrames` adds every frame. */
async function writeFile(
  request: OutputRequest,
  addFrames: (connection: EncoderConnection) => Promise<void>,
): Promise<void> {
  const pool = createWorkerPool<EncoderApi>(
    () => new Worker(new URL('./encoder.worker', window.location.href)),
    1,
  );
  try {
    await pool.runTask(async (encoder) => {
      const ready = encoder.openOutput(request);
      try {
        await addFrames({ encoder, ready });
        await encoder.finalize();
      } finally {
        await Promise.allSettled([ready]);
        await encoder.closeFiles();
      }
    });
  } finally {
    pool.terminateWorkers();
  }
  await removeVideoEntry(getSegmentFileName(request.fileName));
}

export function createVideoWriter(): VideoWriter {
  return {
    canEncode: async (settings) => (await findEncoderConfig(settings)) !== null,
    async writeVideo(plan, options) {
      const config = await findEncoderConfig(plan.settings);
      if (!config) {
        throw new AppError('encoderUnsupported', `no encoder for ${JSON.stringify(plan.settings)}`);
      }
      const request = { fileName: options.fileName, plan, config };
      const pool = createRendererPool(plan);
      try {
        await writeFile(request, (connection) => writeScenes(plan, pool, connection, options));
      } catch (error) {
        // A crash of the encoder's worker leaves `writeScenes` waiting for it.
        pool.terminateWorkers();
        if (getErrorCode(error) !== 'encodingFailed') throw error;
        // The encoder's packets cannot be reused: it reorders frames or varies its parameter sets.
        await writeFile(request, async ({ encoder, ready }) => {
          await ready;
          const onProgress = proxy((fraction: number) => options.onProgress(fraction));
          await rejectOnAbort(encoder.encodeSequence(onProgress), options.signal);
        });
      }
    },
  };
}

import { proxy } from 'comlink';

import { AppError, getErrorCode, rejectOnAbort } from '@/core/errors';
import type { ExportPlan, VideoWriter } from '@/core/export/types';

import { createWorkerPool } from '../workers/worker-pool';
import { createEncoderPool, encodeSegments, type MuxerConnection } from './encode-segments';
import { findEncoderConfig } from './encoder-config';
import type { MuxerApi } from './muxer.worker';
import { getSegmentFileName, removeVideoEntry } from './video-directory';

/** Writes `fileName` from its start with a new muxer, to which `addFrames` adds every frame. */
async function writeFile(
  plan: ExportPlan,
  fileName: string,
  addFrames: (connection: MuxerConnection) => Promise<void>,
): Promise<void> {
  const pool = createWorkerPool<MuxerApi>(
    () => new Worker(new URL('./muxer.worker', window.location.href)),
    1,
  );
  try {
    await pool.runTask(async (muxer) => {
      const ready = muxer.openOutput(fileName, plan);
      try {
        await addFrames({ muxer, ready });
        await muxer.finalize();
      } finally {
        await Promise.allSettled([ready]);
        await muxer.closeFiles();
      }
    });
  } finally {
    pool.terminateWorkers();
  }
  await removeVideoEntry(getSegmentFileName(fileName));
}

export function createVideoWriter(): VideoWriter {
  return {
    canEncode: async (settings) => (await findEncoderConfig(settings)) !== null,
    async writeVideo(plan, options) {
      const { fileName, signal, onProgress } = options;
      const config = await findEncoderConfig(plan.settings);
      if (!config) {
        throw new AppError('encoderUnsupported', `no encoder for ${JSON.stringify(plan.settings)}`);
      }
      const encoderPool = createEncoderPool(plan);
      try {
        await writeFile(plan, fileName, (connection) =>
          encodeSegments(plan, config, { ...connection, encoderPool }, options),
        );
      } catch (error) {
        // A crash of the muxer leaves `encodeSegments` waiting for it.
        encoderPool.terminateWorkers();
        // The encoder reorders frames, varies its parameter sets or allows a single session.
        if (getErrorCode(error) !== 'encodingFailed') throw error;
        await writeFile(plan, fileName, async ({ muxer, ready }) => {
          await ready;
          await rejectOnAbort(
            muxer.encodeSequence(
              config,
              proxy((fraction) => onProgress(fraction)),
            ),
            signal,
          );
        });
      }
    },
  };
}

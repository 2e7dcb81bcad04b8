import { type Remote, transfer } from 'comlink';
import pLimit from 'p-limit';

import { rejectOnAbort, throwIfAborted } from '@/core/errors';
import type { ExportPlan, WriteVideoOptions } from '@/core/export/types';

import type { EncoderApi } from './encoder.worker';
import { getRenderSchedule, type RendererPool } from './renderer-pool';
import type { StillRendererApi } from './still-renderer.worker';

/** Stills that may wait for the encoder before the renderers pause. */
const MAX_QUEUED_STILL_COUNT = 4;
/** Time to write one slot, in units of the time to draw and encode one scene. */
const SLOT_COST = 0.02;

/** Draws the scenes in parallel, encodes each one once, and writes the slots that show it. */
export async function writeScenes(
  plan: ExportPlan,
  pool: RendererPool,
  encoder: Remote<EncoderApi>,
  { signal, onProgress }: WriteVideoOptions,
): Promise<void> {
  const { scenes, slots } = plan;
  const { workerCount, batchSize } = getRenderSchedule(plan, pool.size);
  const queuedWrites: Promise<void>[] = [];
  let encodedSceneCount = 0;
  let writtenSlotCount = 0;

  async function writeSlots(): Promise<void> {
    throwIfAborted(signal);
    writtenSlotCount = await encoder.writeSlots();
    const finishedCost = encodedSceneCount + SLOT_COST * writtenSlotCount;
    onProgress(finishedCost / (scenes.length + SLOT_COST * slots.length));
  }

  async function writeStill(sceneIndex: number, still: VideoFrame): Promise<void> {
    // After an abort, `encoder` may already serve the next export.
    if (signal.aborted) return still.close();
    await encoder.addStill(sceneIndex, transfer(still, [still]));
    encodedSceneCount += 1;
    await writeSlots();
  }

  async function renderBatch(
    renderer: Remote<StillRendererApi>,
    startIndex: number,
  ): Promise<void> {
    for (const [offset, scene] of scenes.slice(startIndex, startIndex + batchSize).entries()) {
      throwIfAborted(signal);
      const write = writeStill(startIndex + offset, await renderer.renderStill(scene));
      // Marks a rejection as handled. It is thrown when the write leaves the queue.
      void Promise.allSettled([write]);
      if (queuedWrites.push(write) > MAX_QUEUED_STILL_COUNT) {
        // Comlink never settles a call to a crashed encoder, and this task holds `renderer`.
        await rejectOnAbort(queuedWrites.shift()!, signal);
      }
    }
  }

  const runLimited = pLimit(workerCount);
  const tasks = Array.from({ length: Math.ceil(scenes.length / batchSize) }, (_, index) =>
    runLimited(() => {
      throwIfAborted(signal);
      return pool.runTask((renderer) => renderBatch(renderer, index * batchSize));
    }),
  );
  await Promise.all([encoder.prepareEncoder(), ...tasks]);
  await Promise.all(queuedWrites);
  while (writtenSlotCount < slots.length) await writeSlots();
}

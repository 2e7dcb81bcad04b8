import { type Remote, transfer } from 'comlink';

import { rejectOnAbort } from '@/core/errors';
import type { ExportPlan, WriteVideoOptions } from '@/core/export/types';

import type { EncoderApi } from './encoder.worker';
import type { RendererPool } from './renderer-pool';
import type { StillRendererApi } from './still-renderer.worker';

/** Stills that may wait for the encoder before the renderers pause. */
const MAX_QUEUED_STILL_COUNT = 4;
/** Time to write one slot, in units of the time to draw and encode one scene. */
const SLOT_COST = 0.02;

export interface EncoderConnection {
  readonly encoder: Remote<EncoderApi>;
  /** Resolves when the output is open and `encoder` accepts calls. */
  readonly ready: Promise<void>;
}

/** Draws the scenes in parallel, encodes each one once, and writes the slots that show it. */
export async function writeScenes(
  { scenes, slots }: ExportPlan,
  pool: RendererPool,
  { encoder, ready }: EncoderConnection,
  { signal, onProgress }: WriteVideoOptions,
): Promise<void> {
  const queuedWrites: Promise<void>[] = [];
  let encodedSceneCount = 0;
  let writtenSlotCount = 0;

  async function writeSlots(): Promise<void> {
    writtenSlotCount = await encoder.writeSlots();
    const finishedCost = encodedSceneCount + SLOT_COST * writtenSlotCount;
    onProgress(finishedCost / (scenes.length + SLOT_COST * slots.length));
  }

  async function writeStill(sceneIndex: number, still: VideoFrame): Promise<void> {
    await ready;
    await encoder.addStill(sceneIndex, transfer(still, [still]));
    encodedSceneCount += 1;
    await writeSlots();
  }

  async function renderBatch(
    renderer: Remote<StillRendererApi>,
    startIndex: number,
  ): Promise<void> {
    for (const [offset, scene] of scenes.slice(startIndex, startIndex + pool.batchSize).entries()) {
      const write = writeStill(startIndex + offset, await renderer.renderStill(scene));
      // Marks a rejection as handled. It is thrown when the write leaves the queue.
      void Promise.allSettled([write]);
      if (queuedWrites.push(write) > MAX_QUEUED_STILL_COUNT) await queuedWrites.shift();
    }
  }

  try {
    const tasks = Array.from({ length: Math.ceil(scenes.length / pool.batchSize) }, (_, index) =>
      pool.runTask((renderer) => renderBatch(renderer, index * pool.batchSize)),
    );
    await rejectOnAbort(
      Promise.all([ready.then(() => encoder.prepareEncoder()), ...tasks]),
      signal,
    );
    await rejectOnAbort(Promise.all(queuedWrites), signal);
  } finally {
    pool.terminateWorkers();
  }
  while (writtenSlotCount < slots.length) await rejectOnAbort(writeSlots(), signal);
}

import { type Remote, transfer } from 'comlink';

import { rejectOnAbort } from '@/core/errors';
import { getDecodeSizes } from '@/core/export/scene-images';
import { getFrameCount } from '@/core/export/slots';
import type { ExportPlan, WriteVideoOptions } from '@/core/export/types';
import { clampNumber } from '@/core/math';

import { createWorkerPool, getWorkerCount, type WorkerPool } from '../workers/worker-pool';
import type { EncoderConfig } from './encoder-config';
import type { MuxerApi } from './muxer.worker';
import type { SegmentEncoderApi, SegmentRequest } from './segment-encoder.worker';
import { KEY_FRAME_COST } from './still-encoder';

/** Hardware encoders allow few concurrent sessions. */
const MAX_WORKER_COUNT = 4;
/** Memory of all workers together. A worker holds buffers and an encoder, and a scene's photos. */
const MEMORY_BYTE_BUDGET = 1.2e9;
const WORKER_BYTES_PER_PIXEL = 24;
const PHOTO_BYTES_PER_PIXEL = 10;
/** Time to write one slot, in units of the time to draw and encode one scene. */
const SLOT_COST = 0.02;

interface EncoderPool extends WorkerPool<SegmentEncoderApi> {
  /** Adjacent scenes of a stacked background share photos, so one worker takes a run of them. */
  readonly batchSize: number;
}

export interface MuxerConnection {
  readonly muxer: Remote<MuxerApi>;
  /** Resolves when the output is open and `muxer` accepts calls. */
  readonly ready: Promise<void>;
}

function createRequests({ scenes, slots, settings }: ExportPlan): SegmentRequest[] {
  const byteCount = (settings.bitrateMbps * 1e6 * getFrameCount(slots)) / settings.fps / 8;
  const requests = scenes.map((scene, sceneIndex) => ({
    sceneIndex,
    scene,
    frameCounts: [] as number[],
  }));
  for (const { sceneIndex, frameCount } of slots)
    requests[sceneIndex]?.frameCounts.push(frameCount);
  return requests.map((request) => ({
    ...request,
    byteBudget: (byteCount * request.frameCounts.length) / slots.length,
  }));
}

export function createEncoderPool({ scenes, settings }: ExportPlan): EncoderPool {
  const photoCount = scenes.reduce((max, scene) => Math.max(max, getDecodeSizes(scene).size), 1);
  const workerByteCount =
    settings.width *
    settings.height *
    (WORKER_BYTES_PER_PIXEL + PHOTO_BYTES_PER_PIXEL * photoCount);
  const workerCount = getWorkerCount(
    clampNumber(Math.floor(MEMORY_BYTE_BUDGET / workerByteCount), 1, MAX_WORKER_COUNT),
  );
  const batchSize = Math.min(1 + 8 * (photoCount - 1), Math.ceil(scenes.length / workerCount));
  const createWorker = (): Worker =>
    new Worker(new URL('./segment-encoder.worker', window.location.href));
  return { ...createWorkerPool<SegmentEncoderApi>(createWorker, workerCount), batchSize };
}

/** Encodes each scene once, in parallel, while the muxer starts and then writes the slots. */
export async function encodeSegments(
  plan: ExportPlan,
  baseConfig: EncoderConfig,
  { muxer, ready, encoderPool }: MuxerConnection & { encoderPool: EncoderPool },
  { signal, onProgress }: WriteVideoOptions,
): Promise<void> {
  const { scenes, slots } = plan;
  // Each slot starts with a key frame, which short slots can afford only at a lower request.
  const bitrateRatio = Math.min(1, getFrameCount(slots) / slots.length / KEY_FRAME_COST);
  const config = { ...baseConfig, bitrate: Math.round(baseConfig.bitrate * bitrateRatio) };
  let encodedSceneCount = 0;
  let writtenSlotCount = 0;

  async function writeSlots(): Promise<void> {
    writtenSlotCount = await muxer.writeSlots();
    onProgress(
      (encodedSceneCount + SLOT_COST * writtenSlotCount) /
        (scenes.length + SLOT_COST * slots.length),
    );
  }

  async function encodeBatch(
    encoder: Remote<SegmentEncoderApi>,
    batch: SegmentRequest[],
  ): Promise<void> {
    for (const request of batch) {
      const [encodedScene] = await Promise.all([encoder.encodeScene(config, request), ready]);
      await muxer.addScene(transfer(encodedScene, [encodedScene.segment.data.buffer]));
      encodedSceneCount += 1;
      await writeSlots();
    }
  }

  try {
    const { batchSize } = encoderPool;
    const requests = createRequests(plan);
    const batches = Array.from({ length: Math.ceil(requests.length / batchSize) }, (_, index) =>
      requests.slice(index * batchSize, (index + 1) * batchSize),
    );
    const tasks = batches.map((batch) =>
      encoderPool.runTask((encoder) => encodeBatch(encoder, batch)),
    );
    await rejectOnAbort(Promise.all(tasks), signal);
  } finally {
    encoderPool.terminateWorkers();
  }
  while (writtenSlotCount < slots.length) await rejectOnAbort(writeSlots(), signal);
}

import { getDecodeSizes } from '@/core/export/scene-images';
import type { ExportPlan } from '@/core/export/types';
import { clampNumber } from '@/core/math';

import { createWorkerPool, getWorkerCount, type WorkerPool } from '../workers/worker-pool';
import type { StillRendererApi } from './still-renderer.worker';

/** More workers would wait for the encoder. */
const MAX_WORKER_COUNT = 6;
/** Memory of all workers together. A worker holds a canvas, its copies and a scene's photos. */
const MEMORY_BYTE_BUDGET = 800e6;
const CANVAS_BYTES_PER_PIXEL = 13;
const PHOTO_BYTES_PER_PIXEL = 9;

export interface RendererPool extends WorkerPool<StillRendererApi> {
  readonly size: number;
}

interface RenderSchedule {
  readonly workerCount: number;
  /** Adjacent scenes of a stacked background share photos, so one worker takes a run of them. */
  readonly batchSize: number;
}

export function createRendererPool(): RendererPool {
  const size = getWorkerCount(MAX_WORKER_COUNT);
  const createWorker = (): Worker =>
    new Worker(new URL('./still-renderer.worker', window.location.href));
  return { ...createWorkerPool<StillRendererApi>(createWorker, size), size };
}

export function getRenderSchedule(
  { scenes, settings }: ExportPlan,
  poolSize: number,
): RenderSchedule {
  const photoCount = scenes.reduce((max, scene) => Math.max(max, getDecodeSizes(scene).size), 1);
  const bytesPerPixel = CANVAS_BYTES_PER_PIXEL + PHOTO_BYTES_PER_PIXEL * photoCount;
  const capacity = MEMORY_BYTE_BUDGET / (settings.width * settings.height * bytesPerPixel);
  const workerCount = clampNumber(Math.floor(capacity), 1, poolSize);
  const batchSize = Math.min(1 + 8 * (photoCount - 1), Math.ceil(scenes.length / workerCount));
  return { workerCount, batchSize };
}

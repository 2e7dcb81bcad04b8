import { createWorkerPool, getWorkerCount, type WorkerPool } from '../workers/worker-pool';
import type { PhotoWorkerApi } from './photo.worker';

const MAX_WORKER_COUNT = 4;

export function getPhotoWorkerCount(): number {
  return getWorkerCount(MAX_WORKER_COUNT);
}

export function createPhotoWorkerPool(): WorkerPool<PhotoWorkerApi> {
  return createWorkerPool(
    () => new Worker(new URL('./photo.worker', window.location.href)),
    getPhotoWorkerCount(),
  );
}

import { AppError, getErrorCode, throwIfAborted } from '@/core/errors';
import type { Detection, DetectionRequest, SubjectRecognizer } from '@/core/recognition/types';

import { createWorkerPool, getWorkerCount } from '../workers/worker-pool';
import type { RecognizerWorkerApi } from './recognizer.worker';

const MAX_WORKER_COUNT = 4;
/** A worker holds its models in WebAssembly memory, which is freed only when the worker ends. */
const IDLE_TIMEOUT_MS = 60_000;

const createWorker = (): Worker => new Worker(new URL('./recognizer.worker', window.location.href));

/** Runs `createSubjectRecognizer` in workers, and leaves one core to the page. */
export function createPooledRecognizer(): SubjectRecognizer {
  const concurrency = Math.max(1, getWorkerCount(MAX_WORKER_COUNT + 1) - 1);
  const pool = createWorkerPool<RecognizerWorkerApi>(createWorker, concurrency);
  const activeDetections = new Map<string, Promise<Detection>>();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  async function detectInWorker(
    request: DetectionRequest,
    signal?: AbortSignal,
  ): Promise<Detection> {
    let hasStarted = false;
    try {
      return await pool.runTask(async (api) => {
        throwIfAborted(signal);
        await api.confirmStart();
        hasStarted = true;
        return api.detect(request);
      });
    } catch (cause) {
      const code = getErrorCode(cause);
      const isLoadFailure =
        code === 'modelUnavailable' || (code === 'workerCrashed' && !hasStarted);
      // ONNX Runtime refuses to initialise again after a failure, so a retry needs new workers.
      if (isLoadFailure) pool.terminateWorkers();
      throwIfAborted(signal);
      // Without an aborted signal, `aborted` means that another request's load failure ended the pool.
      if (!isLoadFailure && code !== 'aborted') throw cause;
      throw new AppError('modelUnavailable', `recognition could not start: ${cause}`, { cause });
    }
  }

  return {
    concurrency,
    async detect(request, signal) {
      clearTimeout(idleTimer);
      const requestKey = JSON.stringify(Object.entries(request).sort());
      // A repeated request waits and then reads the cached result, instead of starting a worker.
      const detection = Promise.allSettled([activeDetections.get(requestKey)]).then(() =>
        detectInWorker(request, signal),
      );
      activeDetections.set(requestKey, detection);
      try {
        return await detection;
      } finally {
        if (activeDetections.get(requestKey) === detection) activeDetections.delete(requestKey);
        if (activeDetections.size === 0)
          idleTimer = setTimeout(pool.terminateWorkers, IDLE_TIMEOUT_MS);
      }
    },
  };
}

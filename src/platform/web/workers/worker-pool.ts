import { type Remote, wrap } from 'comlink';
import pLimit from 'p-limit';

import { AppError } from '@/core/errors';

import { registerErrorTransfer } from './error-transfer';

export interface WorkerPool<Api> {
  /**
   * Calls `task` with exclusive use of one worker, in first-in first-out order. Rejects with
   * `workerCrashed` when that worker fails to load or throws outside a call.
   */
  runTask<Result>(task: (api: Remote<Api>) => Promise<Result>): Promise<Result>;
  /** Calls each started worker, busy or idle, and ignores the results. */
  notifyWorkers(call: (api: Remote<Api>) => Promise<void>): void;
  /** Rejects running and queued tasks with `aborted`. A later task starts a new worker. */
  terminateWorkers(): void;
}

interface PooledWorker<Api> {
  readonly worker: Worker;
  readonly api: Remote<Api>;
  /** Null while the worker is idle. */
  rejectTask: ((error: AppError) => void) | null;
}

/** Returns the number of logical cores, limited to `maxCount`. */
export function getWorkerCount(maxCount: number): number {
  return Math.min(maxCount, navigator.hardwareConcurrency);
}

/** Starts up to `size` workers on demand. Each worker module calls `exposeWorkerApi`. */
export function createWorkerPool<Api>(createWorker: () => Worker, size: number): WorkerPool<Api> {
  registerErrorTransfer();
  const limitConcurrency = pLimit(size);
  const workers = new Set<PooledWorker<Api>>();
  let generation = 0;

  function removeWorker(pooledWorker: PooledWorker<Api>, error: AppError): void {
    workers.delete(pooledWorker);
    pooledWorker.worker.terminate();
    pooledWorker.rejectTask?.(error);
  }

  function addWorker(): PooledWorker<Api> {
    const worker = createWorker();
    const pooledWorker: PooledWorker<Api> = { worker, api: wrap<Api>(worker), rejectTask: null };
    worker.addEventListener('error', (event) => {
      event.preventDefault();
      const reason = event.message ?? 'script did not load';
      removeWorker(pooledWorker, new AppError('workerCrashed', `worker failed: ${reason}`));
    });
    workers.add(pooledWorker);
    return pooledWorker;
  }

  return {
    runTask<Result>(task: (api: Remote<Api>) => Promise<Result>) {
      const taskGeneration = generation;
      return limitConcurrency(async () => {
        if (taskGeneration !== generation) throw new AppError('aborted', 'pool was terminated');
        const pooledWorker = [...workers].find(({ rejectTask }) => !rejectTask) ?? addWorker();
        try {
          return await new Promise<Result>((resolve, reject) => {
            pooledWorker.rejectTask = reject;
            task(pooledWorker.api).then(resolve, reject);
          });
        } finally {
          pooledWorker.rejectTask = null;
        }
      });
    },
    notifyWorkers: (call) => void Promise.allSettled([...workers].map(({ api }) => call(api))),
    terminateWorkers() {
      generation += 1;
      for (const pooledWorker of workers) {
        removeWorker(pooledWorker, new AppError('aborted', 'pool was terminated'));
      }
    },
  };
}

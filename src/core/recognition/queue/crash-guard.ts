import pLimit from 'p-limit';

import { AppError, throwIfAborted } from '../../errors';
import type { Detection, DetectionRequest, SubjectRecognizer } from '../types';

const MAX_CRASH_COUNT = 2;

/** By asset id: the number of consecutive launches that ended while the photo was in progress. */
export type CrashCounts = Record<string, number>;

export interface CrashCountStorage {
  read(): Promise<CrashCounts | null>;
  write(crashCounts: CrashCounts): Promise<void>;
}

export interface GuardedRecognizer extends SubjectRecognizer {
  /** Call it when the app is hidden: a reload or a closed app is not a crash. */
  clearInProgressMarks(): void;
}

/** Rejects a photo that was in progress at two consecutive crashes, for the rest of this launch. */
export function guardAgainstCrashes(
  recognizer: SubjectRecognizer,
  storage: CrashCountStorage,
): GuardedRecognizer {
  const crashCounts = new Map<string, number>();
  const loading = storage.read().then((stored) => {
    for (const [assetId, count] of Object.entries(stored ?? {})) crashCounts.set(assetId, count);
  });
  const runningRequests = new Set<DetectionRequest>();
  const runLimited = pLimit(recognizer.concurrency);
  // Photos of one crash run one after another, so that the next crash counts against one of them.
  const runSequentially = pLimit(1);

  /** Stores the counts that apply if the app ends now. */
  function writeCrashCounts(): Promise<void> {
    const entries = [...crashCounts].filter(([, count]) => count < MAX_CRASH_COUNT);
    for (const { assetId } of runningRequests) {
      entries.push([assetId, (crashCounts.get(assetId) ?? 0) + 1]);
    }
    return storage.write(Object.fromEntries(entries));
  }

  async function runRequest(request: DetectionRequest, signal?: AbortSignal): Promise<Detection> {
    throwIfAborted(signal);
    runningRequests.add(request);
    try {
      await writeCrashCounts();
      return await recognizer.detect(request, signal);
    } finally {
      runningRequests.delete(request);
      crashCounts.delete(request.assetId);
      await writeCrashCounts();
    }
  }

  return {
    concurrency: recognizer.concurrency,
    async detect(request, signal) {
      await loading;
      const crashCount = crashCounts.get(request.assetId) ?? 0;
      if (crashCount >= MAX_CRASH_COUNT) {
        throw new AppError(
          'photoUnreadable',
          `assetId ${request.assetId} crashed ${crashCount} times`,
        );
      }
      const startRequest = (): Promise<Detection> => runLimited(runRequest, request, signal);
      return crashCount > 0 ? runSequentially(startRequest) : startRequest();
    },
    clearInProgressMarks() {
      if (runningRequests.size === 0) return;
      runningRequests.clear();
      void writeCrashCounts();
    },
  };
}

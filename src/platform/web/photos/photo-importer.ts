import pLimit from 'p-limit';

import type { CacheStore } from '@/core/cache-store';
import type { ImportFailure, LibraryAsset, PhotoImporter } from '@/services/photo-library';

import type { WorkerPool } from '../workers/worker-pool';
import { deletePhotos, getLibraryByteCount, listAssetIds } from './photo-database';
import { getPhotoWorkerCount } from './photo-worker-pool';
import type { PhotoWorkerApi } from './photo.worker';

/** The interval doubles after each change, because every reload of the grid decodes thumbnails. */
const INITIAL_CHANGE_INTERVAL_MS = 1000;

function getDirectoryPath(file: File): string | null {
  return file.webkitRelativePath.split('/').slice(0, -1).join('/') || null;
}

export function createPhotoImporter(
  pool: WorkerPool<PhotoWorkerApi>,
  cacheStore: CacheStore,
  publishChange: () => void,
): PhotoImporter {
  // Files wait here and not in the pool, so that thumbnails are served during an import.
  const limitConcurrency = pLimit(getPhotoWorkerCount());

  return {
    async importFiles(files, { signal, onProgress } = {}) {
      // Not awaited: Firefox resolves it only when the user answers a prompt.
      void navigator.storage.persist();
      let finishedCount = 0;
      let publishTimeMs = Date.now();
      let changeIntervalMs = INITIAL_CHANGE_INTERVAL_MS;

      async function importFile(file: File): Promise<(LibraryAsset | ImportFailure)[]> {
        if (signal?.aborted) return [];
        const outcome = await pool
          .runTask<LibraryAsset | ImportFailure>((api) =>
            api.importFile(file, getDirectoryPath(file)),
          )
          .catch((): ImportFailure => ({ fileName: file.name, reason: 'interrupted' }));
        finishedCount += 1;
        onProgress?.(finishedCount);
        if (Date.now() - publishTimeMs >= changeIntervalMs) {
          publishTimeMs = Date.now();
          changeIntervalMs *= 2;
          publishChange();
        }
        return [outcome];
      }

      const tasks = files.map((file) => limitConcurrency(importFile, file));
      const outcomes = (await Promise.all(tasks)).flat();
      publishChange();
      return {
        assets: outcomes.filter((outcome) => 'id' in outcome),
        failures: outcomes.filter((outcome) => 'reason' in outcome),
      };
    },
    listAssetIds,
    async removeAssets(assetIds) {
      await deletePhotos(assetIds);
      publishChange();
      await cacheStore.deleteAssets(assetIds);
    },
    getByteCount: getLibraryByteCount,
  };
}

import { useEffect, useRef, useState } from 'react';

import { useShowToast } from '@/hooks/use-show-toast';
import type { ImportResult, LibraryAsset } from '@/services/photo-library';
import { useServices } from '@/services/services-context';
import { describeError } from '@/utils/describe-error';
import { formatCount } from '@/utils/format';

const PROGRESS_STEP_COUNT = 200;

export interface ImportProgress {
  readonly finishedCount: number;
  readonly totalCount: number;
}

export interface PhotoImport {
  readonly progress: ImportProgress | null;
  /** The last result, while it has failures that the user has not dismissed. */
  readonly failedResult: ImportResult | null;
  importFiles(files: readonly File[]): void;
  /** Keeps the photos that are added already. */
  stopImport(): void;
  dismissFailures(): void;
}

export function usePhotoImport(onImport: (assets: readonly LibraryAsset[]) => void): PhotoImport {
  const { importer } = useServices().photoLibrary;
  const showToast = useShowToast();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [failedResult, setFailedResult] = useState<ImportResult | null>(null);

  useEffect(
    () => () => {
      controllerRef.current?.abort();
      controllerRef.current = null;
    },
    [],
  );

  function importFiles(files: readonly File[]): void {
    if (controllerRef.current) return showToast('Still adding photos. Try again when that’s done.');
    if (!importer || files.length === 0) return showToast('No photos were found there.');
    const controller = new AbortController();
    controllerRef.current = controller;
    const totalCount = files.length;
    const onProgress = (finishedCount: number): void => {
      const isStep = finishedCount % Math.ceil(totalCount / PROGRESS_STEP_COUNT) === 0;
      if (isStep) setProgress({ finishedCount, totalCount });
    };
    onProgress(0);
    importer
      .importFiles(files, { signal: controller.signal, onProgress })
      .then((result) => {
        if (controllerRef.current !== controller) return;
        if (result.failures.length > 0) setFailedResult(result);
        if (result.assets.length === 0) return;
        // The failure dialog states the count itself.
        if (result.failures.length === 0)
          showToast(
            `Added ${formatCount(new Set(result.assets.map(({ id }) => id)).size, 'photo')}.`,
          );
        onImport(result.assets);
      })
      .catch((error: unknown) => showToast(describeError(error)))
      .finally(() => {
        controllerRef.current = null;
        setProgress(null);
      });
  }

  return {
    progress,
    failedResult,
    importFiles,
    stopImport: () => controllerRef.current?.abort(),
    dismissFailures: () => setFailedResult(null),
  };
}

import { useEffect, useState } from 'react';

import {
  getLoadedStatistics,
  loadAllStatistics,
  type StatisticsMap,
} from '@/core/analysis/photo-statistics';
import { isIncluded } from '@/core/project/photos';
import type { ProjectPhoto } from '@/core/project/schema';
import { useServices } from '@/services/services-context';
import { describeError } from '@/utils/describe-error';

import { useShowToast } from './use-show-toast';

const NO_STATISTICS: StatisticsMap = new Map();
const UPDATE_INTERVAL_MS = 700;

/** Measures the aligned photos in the background. The result grows until it covers them all. */
export function usePhotoStatistics(
  photos: readonly ProjectPhoto[],
  isEnabled: boolean,
): StatisticsMap {
  const services = useServices();
  const showToast = useShowToast();
  const [statistics, setStatistics] = useState(NO_STATISTICS);

  useEffect(() => {
    if (!isEnabled) return;
    const alignedPhotos = photos.filter(isIncluded);
    const controller = new AbortController();
    const timer = setInterval(
      () => setStatistics(getLoadedStatistics(alignedPhotos)),
      UPDATE_INTERVAL_MS,
    );
    loadAllStatistics(services, alignedPhotos, { signal: controller.signal })
      .then(setStatistics, (error: unknown) => {
        if (!controller.signal.aborted) showToast(describeError(error));
      })
      .finally(() => clearInterval(timer));
    return () => {
      clearInterval(timer);
      controller.abort();
    };
  }, [services, photos, isEnabled, showToast]);

  return isEnabled ? statistics : NO_STATISTICS;
}

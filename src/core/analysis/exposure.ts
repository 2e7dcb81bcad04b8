import { clampNumber, getMedian } from '../math';
import type { StatisticsMap } from './photo-statistics';

const MIN_GAIN = 0.5;
const MAX_GAIN = 2;

/** Returns, by photo id, the gain that brings the subject's luma to the median of all photos. */
export function getExposureGains(statistics: StatisticsMap): Map<string, number> {
  if (statistics.size === 0) return new Map();
  const medianLuma = getMedian([...statistics.values()].map(({ subjectLuma }) => subjectLuma));
  return new Map(
    [...statistics].map(([photoId, { subjectLuma }]) => [
      photoId,
      clampNumber(medianLuma / Math.max(1, subjectLuma), MIN_GAIN, MAX_GAIN),
    ]),
  );
}

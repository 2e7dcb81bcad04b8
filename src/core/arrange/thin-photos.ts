import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { StatisticsMap } from '../analysis/photo-statistics';
import { parseCaptureDay } from '../project/capture-date';
import { skipPhotos } from '../project/photo-edits';
import { type AlignedPhoto, getIncludedPhotos } from '../project/photos';
import type { Project } from '../project/schema';
import { getAnchorDistance } from '../scene/placement';

export type Period = 'day' | 'week' | 'month';

const STATUS_RANKS: Partial<Record<AlignedPhoto['alignStatus'], number>> = { manual: 2, auto: 1 };

/** Higher for a subject that is sharp, large in pixels and well exposed. */
function scoreQuality(photo: AlignedPhoto, statistics: StatisticsMap): number {
  const { sharpness = 0, subjectLuma = 0 } = statistics.get(photo.id) ?? {};
  return (
    Math.log(1 + sharpness) +
    Math.log(getAnchorDistance(photo)) / 2 -
    Math.abs(subjectLuma - 128) / 128
  );
}

/**
 * Skips all but the best included photo of each group: manual before automatic before uncertain,
 * then by quality. A photo whose key is undefined belongs to no group.
 */
function keepBestOfGroups(
  project: Project,
  statistics: StatisticsMap,
  getGroupKey: (photo: AlignedPhoto) => string | undefined,
): Project {
  const rankedPhotos = getIncludedPhotos(project)
    .map((photo) => ({
      photo,
      rank: statistics.has(photo.id) ? (STATUS_RANKS[photo.alignStatus] ?? 0) : -1,
      score: scoreQuality(photo, statistics),
    }))
    .sort((first, second) => second.rank - first.rank || second.score - first.score);
  const keptKeys = new Set<string>();
  const skippedIds: string[] = [];
  for (const { photo } of rankedPhotos) {
    const key = getGroupKey(photo);
    if (key === undefined) continue;
    if (keptKeys.has(key)) skippedIds.push(photo.id);
    keptKeys.add(key);
  }
  return skipPhotos(project, skippedIds);
}

/** `groupIds` is the result of `groupNearDuplicates`. */
export function skipNearDuplicates(
  project: Project,
  statistics: StatisticsMap,
  groupIds: ReadonlyMap<string, string>,
): Project {
  return keepBestOfGroups(project, statistics, ({ id }) => groupIds.get(id));
}

/** Weeks start on Monday. Undated photos are kept. */
export function keepBestPerPeriod(
  project: Project,
  statistics: StatisticsMap,
  period: Period,
): Project {
  return keepBestOfGroups(project, statistics, ({ takenAt }) => {
    if (takenAt === null) return undefined;
    if (period === 'week') return startOfISOWeek(parseCaptureDay(takenAt)).toDateString();
    return takenAt.slice(0, period === 'day' ? 'yyyy-MM-dd'.length : 'yyyy-MM'.length);
  });
}

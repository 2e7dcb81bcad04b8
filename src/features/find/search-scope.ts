import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import { throwIfAborted } from '@/core/errors';
import { parseCaptureDay } from '@/core/project/capture-date';
import type { Project } from '@/core/project/schema';
import type { Album, AssetQuery, LibraryAsset, PhotoLibrary } from '@/services/photo-library';

const PAGE_SIZE = 500;

export interface SearchScope {
  /** Null selects the whole library. */
  readonly album: Album | null;
  /** Two days as `yyyy-MM-dd`, inclusive and in either order. Null selects any date. */
  readonly days: readonly [string, string] | null;
}

function getTimeRange({ days }: SearchScope): AssetQuery['timeRange'] {
  if (!days) return undefined;
  const timesMs = days.map((day) => parseCaptureDay(day).getTime());
  return {
    startMs: startOfDay(Math.min(...timesMs)).getTime(),
    endMs: endOfDay(Math.max(...timesMs)).getTime(),
  };
}

/** Returns the photos in `scope` that are not in `project`, newest first. */
export async function listScopeAssets(
  photoLibrary: PhotoLibrary,
  scope: SearchScope,
  project: Project,
  signal: AbortSignal,
): Promise<LibraryAsset[]> {
  const query = { albumId: scope.album?.id ?? null, timeRange: getTimeRange(scope) };
  // A photo that is added during paging shifts the offsets, and would otherwise repeat another.
  const assets = new Map<string, LibraryAsset>();
  for (let offset = 0, hasNextPage = true; hasNextPage; offset += PAGE_SIZE) {
    const page = await photoLibrary.listAssets({
      ...query,
      offset,
      limit: PAGE_SIZE,
      order: 'newestFirst',
    });
    throwIfAborted(signal);
    for (const asset of page) assets.set(asset.id, asset);
    hasNextPage = page.length === PAGE_SIZE;
  }
  for (const { assetId } of project.photos) assets.delete(assetId);
  return [...assets.values()];
}

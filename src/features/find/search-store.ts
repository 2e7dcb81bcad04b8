import { createStore, type StoreApi } from 'zustand';

import { AppError } from '@/core/errors';
import type { RecognizableProject } from '@/core/recognition/queue/photo-detector';
import type { SubjectRecognizer } from '@/core/recognition/types';
import { createMatchCollector } from '@/core/search/match-collector';
import {
  type SearchAsset,
  searchLibraryBySubject,
  type SearchMatch,
  type SearchOutcome,
} from '@/core/search/search-library-by-subject';
import type { Services } from '@/services/services';

import { listScopeAssets, type SearchScope } from './search-scope';

export interface SearchState {
  readonly status: 'searching' | 'paused' | 'failed' | 'done';
  /** The cause while `status` is `failed`. */
  readonly error: unknown;
  /** Null until the photos are listed. */
  readonly totalCount: number | null;
  readonly searchedCount: number;
  readonly unreadableCount: number;
  /** Photos in iCloud, which are downloaded only on request. */
  readonly remoteCount: number;
  readonly matches: readonly SearchMatch[];
  /** Starts the search, or continues it after a pause or a failure. */
  resumeSearch(): void;
  pauseSearch(): void;
  searchRemotePhotos(): void;
}

export type SearchStore = StoreApi<SearchState>;

/** One search of `scope`. It is paused until the first `resumeSearch`. */
export function createSearchStore(
  { photoLibrary, keepScreenAwake }: Pick<Services, 'photoLibrary' | 'keepScreenAwake'>,
  recognizer: SubjectRecognizer,
  project: RecognizableProject,
  scope: SearchScope,
): SearchStore {
  const collectMatch = createMatchCollector();
  const remoteAssetIds = new Set<string>();
  let skippedRemoteAssets: SearchAsset[] = [];
  let assets: SearchAsset[] | null = null;
  let isDownloadAllowed = false;
  let controller: AbortController | null = null;

  const localRecognizer: SubjectRecognizer = {
    concurrency: recognizer.concurrency,
    async detect(request, signal) {
      const { assetId, effort } = request;
      const [availability] =
        effort === 'screening' ? await photoLibrary.getAvailability([assetId]) : [];
      if (availability === 'remote') {
        remoteAssetIds.add(assetId);
        if (!isDownloadAllowed)
          throw new AppError('photoUnavailable', `assetId ${assetId} is remote`);
        await photoLibrary.downloadAsset(assetId);
      }
      remoteAssetIds.delete(assetId);
      return recognizer.detect(request, signal);
    },
  };

  return createStore<SearchState>((set, get) => {
    function recordOutcome(outcome: SearchOutcome, asset: SearchAsset): void {
      const isRemote = remoteAssetIds.has(asset.id);
      if (isRemote) skippedRemoteAssets.push(asset);
      set(({ searchedCount, unreadableCount, matches }) => ({
        searchedCount: searchedCount + 1,
        unreadableCount: unreadableCount + (outcome === 'unreadable' && !isRemote ? 1 : 0),
        remoteCount: skippedRemoteAssets.length,
        matches: typeof outcome === 'string' ? matches : collectMatch(outcome),
      }));
    }

    async function runSearch(signal: AbortSignal): Promise<void> {
      try {
        assets ??= await listScopeAssets(photoLibrary, scope, project, signal);
        set({ totalCount: assets.length });
        await searchLibraryBySubject(localRecognizer, project, assets.slice(get().searchedCount), {
          signal,
          onOutcome: recordOutcome,
        });
        if (!signal.aborted) set({ status: 'done' });
      } catch (error) {
        if (!signal.aborted) set({ status: 'failed', error });
      }
    }

    return {
      status: 'paused',
      error: null,
      totalCount: null,
      searchedCount: 0,
      unreadableCount: 0,
      remoteCount: 0,
      matches: [],
      resumeSearch() {
        if (get().status === 'searching') return;
        controller?.abort();
        controller = new AbortController();
        const { signal } = controller;
        set({ status: 'searching', error: null });
        void keepScreenAwake(() => runSearch(signal));
      },
      pauseSearch() {
        controller?.abort();
        if (get().status === 'searching') set({ status: 'paused' });
      },
      searchRemotePhotos() {
        if (get().status !== 'done') return;
        [assets, skippedRemoteAssets, isDownloadAllowed] = [skippedRemoteAssets, [], true];
        set({ searchedCount: 0, remoteCount: 0 });
        get().resumeSearch();
      },
    };
  });
}

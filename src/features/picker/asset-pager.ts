import { createStore, type StoreApi } from 'zustand';

import type { AssetQuery, LibraryAsset, PhotoLibrary } from '@/services/photo-library';

import { mergeAssets } from './selection-edits';

export const PAGE_SIZE = 180;

export interface AssetPages {
  readonly assets: readonly LibraryAsset[];
  readonly status: 'loading' | 'partial' | 'complete' | 'failed';
  loadNextPage(): Promise<void>;
  /** Replaces the loaded photos in one step, so that the grid keeps its scroll position. */
  reloadPages(): Promise<void>;
}

export function createAssetPager(
  library: Pick<PhotoLibrary, 'listAssets'>,
  query: Pick<AssetQuery, 'albumId' | 'order'>,
): StoreApi<AssetPages> {
  let endOffset = 0;
  let latestRequestId = 0;

  return createStore<AssetPages>((set, get) => {
    async function loadRange(offset: number, limit: number): Promise<void> {
      const requestId = ++latestRequestId;
      set({ status: 'loading' });
      const page = await library.listAssets({ ...query, offset, limit }).catch(() => null);
      if (requestId !== latestRequestId) return;
      if (!page) return set({ status: 'failed' });
      endOffset = offset + limit;
      set({
        // A photo that is added between two pages shifts the offsets and repeats another photo.
        assets: mergeAssets(offset === 0 ? [] : get().assets, page),
        status: page.length < limit ? 'complete' : 'partial',
      });
    }
    return {
      assets: [],
      status: 'loading',
      async loadNextPage() {
        if (get().status === 'partial') await loadRange(endOffset, PAGE_SIZE);
      },
      reloadPages: () => loadRange(0, Math.max(endOffset, PAGE_SIZE)),
    };
  });
}

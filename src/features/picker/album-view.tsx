import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/banner';
import { LoadingState } from '@/components/loading-state';
import { SPACING } from '@/constants/theme';
import { useShowToast } from '@/hooks/use-show-toast';
import type { AssetQuery, LibraryAsset } from '@/services/photo-library';
import { useServices } from '@/services/services-context';

import { createAssetPager } from './asset-pager';
import { LibraryFailure } from './library-failure';
import { PhotoGrid } from './photo-grid';
import { mergeAssets } from './selection-edits';
import type { PhotoSelection } from './use-photo-selection';

/** The end of a range that the next tap sets. */
export type RangeStep = 'first' | 'last' | null;

interface AlbumViewProps {
  /** Read once: give the view a new key when it changes. */
  readonly query: Pick<AssetQuery, 'albumId' | 'order'>;
  /** Shown before the photos of `query`. */
  readonly pinnedAssets: readonly LibraryAsset[];
  readonly selection: PhotoSelection;
  readonly rangeStep: RangeStep;
  readonly emptyState: ReactElement;
  onRangeStepChange(step: RangeStep): void;
}

export function AlbumView({
  query,
  pinnedAssets,
  selection,
  rangeStep,
  emptyState,
  onRangeStepChange,
}: AlbumViewProps): ReactElement {
  const { photoLibrary } = useServices();
  const showToast = useShowToast();
  const [pager] = useState(() => createAssetPager(photoLibrary, query));
  const { assets: pagedAssets, status, loadNextPage, reloadPages } = useStore(pager);
  const assets = pinnedAssets.length > 0 ? mergeAssets(pinnedAssets, pagedAssets) : pagedAssets;
  const lastTappedIdRef = useRef<string | null>(null);

  useEffect(() => {
    void reloadPages();
    return photoLibrary.subscribeToChanges(reloadPages);
  }, [photoLibrary, reloadPages]);

  function selectCell(index: number, isRangeEnd: boolean): void {
    const asset = assets[index];
    if (!asset) return;
    const previousId = lastTappedIdRef.current;
    lastTappedIdRef.current = asset.id;
    onRangeStepChange(rangeStep === 'first' ? 'last' : null);
    if (rangeStep === 'first') return selection.selectAssets([asset]);
    if (rangeStep === 'last' || isRangeEnd) {
      const previousIndex = assets.findIndex(({ id }) => id === previousId);
      const startIndex = previousIndex < 0 ? index : previousIndex;
      const range = assets.slice(Math.min(startIndex, index), Math.max(startIndex, index) + 1);
      return selection.selectRange(query.order === 'newestFirst' ? range.reverse() : range);
    }
    if (selection.projectAssetIds.has(asset.id))
      showToast('That photo is already in this project.');
    else selection.toggleAsset(asset);
  }

  if (assets.length === 0) {
    if (status === 'failed') return <LibraryFailure onRetry={reloadPages} />;
    return status === 'loading' ? <LoadingState /> : emptyState;
  }
  return (
    <>
      <PhotoGrid
        assets={assets}
        selection={selection}
        onSelect={selectCell}
        onEndReached={loadNextPage}
      />
      {status === 'failed' && (
        <Banner
          tone="error"
          message="More photos couldn’t be loaded."
          action={{ label: 'Retry', onPress: () => reloadPages().then(loadNextPage) }}
          style={{ marginHorizontal: SPACING.md, marginTop: SPACING.sm }}
        />
      )}
    </>
  );
}

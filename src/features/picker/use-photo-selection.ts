import { useState } from 'react';
import { useStore } from 'zustand';

import { getPhotoLimit } from '@/core/entitlement/limits';
import type { Project } from '@/core/project/schema';
import { useNavigate } from '@/hooks/use-navigate';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTier } from '@/hooks/use-tier';
import type { LibraryAsset } from '@/services/photo-library';
import { useServices } from '@/services/services-context';
import { getSelectedAssets } from '@/stores/selection-store';
import { useStores } from '@/stores/stores-context';
import { describeError } from '@/utils/describe-error';
import { formatCount } from '@/utils/format';
import { playHaptic } from '@/utils/haptics';

import { extendSelection } from './selection-edits';
import { useAssetDeletion } from './use-asset-deletion';

export interface PhotoSelection {
  readonly assets: readonly LibraryAsset[];
  /** Photos that are in the project already. They count towards `limit`. */
  readonly projectAssetIds: ReadonlySet<string>;
  readonly totalCount: number;
  readonly limit: number;
  readonly isLimitPromptOpen: boolean;
  setIsLimitPromptOpen(isOpen: boolean): void;
  toggleAsset(asset: LibraryAsset): void;
  /** Adds photos oldest first, and tells the user when the limit stops it. */
  selectAssets(additions: readonly LibraryAsset[]): void;
  /** Like `selectAssets`, but also renumbers the photo that was tapped to start the range. */
  selectRange(range: readonly LibraryAsset[]): void;
  selectAll(): Promise<void>;
  clearAssets(): void;
}

/** Edits the selection for `project`, or for a new project when it is null. */
export function usePhotoSelection(project: Project | null): PhotoSelection {
  const { photoLibrary } = useServices();
  const { selection } = useStores();
  const { push } = useNavigate();
  const showToast = useShowToast();
  const tier = useTier();
  const projectId = project?.id ?? null;
  const assets = useStore(selection, (state) => getSelectedAssets(state, projectId));
  const [isLimitPromptOpen, setIsLimitPromptOpen] = useState(false);
  const projectPhotos = project?.photos ?? [];
  const projectAssetIds = new Set(projectPhotos.map(({ assetId }) => assetId));
  const limit = getPhotoLimit(tier);

  // Callbacks read the store, because an import or a query can finish after further taps.
  const getAssets = (): readonly LibraryAsset[] =>
    getSelectedAssets(selection.getState(), projectId);
  const setAssets = (nextAssets: readonly LibraryAsset[]): void =>
    selection.getState().updateSelection({ projectId, assets: nextAssets });

  function selectAssets(additions: readonly LibraryAsset[]): void {
    const current = getAssets();
    const candidates = additions.filter(({ id }) => !projectAssetIds.has(id));
    const result = extendSelection(current, candidates, limit - projectPhotos.length);
    const isBlocked = result.isTruncated && result.assets.length === current.length;
    playHaptic(isBlocked ? 'warning' : 'selection');
    if (isBlocked) return setIsLimitPromptOpen(true);
    setAssets(result.assets);
    if (!result.isTruncated) return;
    const upgrade = { label: 'See Pro', onPress: () => push('/paywall?reason=photoLimit') };
    const message = `Selected the oldest, up to the limit of ${formatCount(limit, 'photo')}.`;
    showToast(message, tier === 'free' ? upgrade : undefined);
  }

  useAssetDeletion(assets, (deletedIds) =>
    setAssets(getAssets().filter(({ id }) => !deletedIds.has(id))),
  );

  return {
    assets,
    projectAssetIds,
    totalCount: projectPhotos.length + assets.length,
    limit,
    isLimitPromptOpen,
    setIsLimitPromptOpen,
    selectAssets,
    toggleAsset(asset) {
      const otherAssets = getAssets().filter(({ id }) => id !== asset.id);
      if (otherAssets.length === getAssets().length) return selectAssets([asset]);
      playHaptic('selection');
      setAssets(otherAssets);
    },
    selectRange(range) {
      const lastId = getAssets().at(-1)?.id;
      const isFull = projectPhotos.length + getAssets().length >= limit;
      if (!isFull && range.some(({ id }) => id === lastId)) setAssets(getAssets().slice(0, -1));
      selectAssets(range);
    },
    selectAll() {
      const albumId = selection.getState().album?.id ?? null;
      // One photo more than the limit shows whether the album exceeds it.
      return photoLibrary
        .listAssets({ albumId, order: 'oldestFirst', offset: 0, limit: limit + 1 })
        .then((albumAssets) => {
          selectAssets(albumAssets);
          // Only the oldest photos fit, and they must be in view.
          if (albumAssets.length > limit)
            selection.getState().updateSelection({ order: 'oldestFirst' });
        })
        .catch((error: unknown) => showToast(describeError(error)));
    },
    clearAssets: () => setAssets([]),
  };
}

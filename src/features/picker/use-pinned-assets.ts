import { useState } from 'react';

import type { LibraryAsset } from '@/services/photo-library';

import { mergeAssets, sortOldestFirst } from './selection-edits';
import { useAssetDeletion } from './use-asset-deletion';

interface PinnedAssets {
  /** The latest import first, each in the order in which its photos are numbered. */
  readonly pinnedAssets: readonly LibraryAsset[];
  readonly importCount: number;
  pinAssets(assets: readonly LibraryAsset[]): void;
}

/** Holds the photos imported on this screen, whose capture times could sort them out of view. */
export function usePinnedAssets(): PinnedAssets {
  const [pinnedAssets, setPinnedAssets] = useState<readonly LibraryAsset[]>([]);
  const [importCount, setImportCount] = useState(0);

  useAssetDeletion(pinnedAssets, (deletedIds) =>
    setPinnedAssets((current) => current.filter(({ id }) => !deletedIds.has(id))),
  );

  return {
    pinnedAssets,
    importCount,
    pinAssets(assets) {
      setPinnedAssets((current) => mergeAssets([], [...sortOldestFirst(assets), ...current]));
      setImportCount((count) => count + 1);
    },
  };
}

import { useEffect, useEffectEvent } from 'react';

import type { LibraryAsset } from '@/services/photo-library';
import { useServices } from '@/services/services-context';

/** Reports those of `assets` that are no longer in the library, on mount and after each change. */
export function useAssetDeletion(
  assets: readonly LibraryAsset[],
  onDelete: (deletedIds: ReadonlySet<string>) => void,
): void {
  const { photoLibrary } = useServices();

  const reportDeletedAssets = useEffectEvent(async () => {
    if (assets.length === 0) return;
    const assetIds = assets.map(({ id }) => id);
    const availability = await photoLibrary.getAvailability(assetIds);
    const deletedIds = new Set(assetIds.filter((_, index) => availability[index] === 'missing'));
    if (deletedIds.size > 0) onDelete(deletedIds);
  });

  useEffect(() => {
    const checkAssets = (): void => void reportDeletedAssets().catch(console.warn);
    checkAssets();
    return photoLibrary.subscribeToChanges(checkAssets);
  }, [photoLibrary]);
}

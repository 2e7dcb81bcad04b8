import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { readAvailability } from '@/core/photo/availability';
import type { ProjectPhoto } from '@/core/project/schema';
import type { AssetAvailability } from '@/services/photo-library';
import { useServices } from '@/services/services-context';

/** By asset id. Assets that are `available` have no entry. */
export type AvailabilityMap = ReadonlyMap<string, AssetAvailability>;

/** Follows the library, because availability is never stored in a project. */
export function useAssetAvailability(photos: readonly ProjectPhoto[]): AvailabilityMap {
  const { photoLibrary } = useServices();
  const [availability, setAvailability] = useState<AvailabilityMap>(new Map());
  // A string, so that edits that keep the set of assets cause no new query.
  const assetIdsJson = JSON.stringify(photos.map(({ assetId }) => assetId).sort());

  useEffect(() => {
    const assetIds = JSON.parse(assetIdsJson) as string[];
    let latestRequestId = 0;
    async function refreshAvailability(): Promise<void> {
      const requestId = (latestRequestId += 1);
      const next = await readAvailability(photoLibrary, assetIds);
      if (requestId !== latestRequestId) return;
      setAvailability((previous) => (previous.size + next.size === 0 ? previous : next));
    }
    void refreshAvailability();
    const unsubscribe = photoLibrary.subscribeToChanges(refreshAvailability);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshAvailability();
    });
    return () => {
      latestRequestId += 1;
      unsubscribe();
      subscription.remove();
    };
  }, [assetIdsJson, photoLibrary]);

  return availability;
}

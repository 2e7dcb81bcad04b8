import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/stores/stores-context';

import { useForegroundChange } from './use-foreground-change';

/** Refreshes the entitlement on return to the foreground and when the cached one expires. */
export function useEntitlementRefresh(): void {
  const { validUntilMs, refreshEntitlement } = useStore(useStores().entitlement);

  useForegroundChange((isForeground) => {
    if (isForeground) void refreshEntitlement();
  });

  useEffect(() => {
    if (validUntilMs === null) return;
    // The extra second covers a timer that fires early.
    const timeout = setTimeout(refreshEntitlement, validUntilMs - Date.now() + 1000);
    return () => clearTimeout(timeout);
  }, [validUntilMs, refreshEntitlement]);
}

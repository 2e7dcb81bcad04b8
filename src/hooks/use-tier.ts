import { useStore } from 'zustand';

import type { Tier } from '@/core/entitlement/limits';
import { useStores } from '@/stores/stores-context';

export function useTier(): Tier {
  return useStore(useStores().entitlement, (state) => state.tier);
}

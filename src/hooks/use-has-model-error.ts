import { useStore } from 'zustand';

import { useStores } from '@/stores/stores-context';

export function useHasModelError(projectId: string): boolean {
  return useStore(useStores().recognition, (state) => state.stoppedProjectIds.includes(projectId));
}

import { useStore } from 'zustand';

import { useStores } from '@/stores/stores-context';
import type { Toast } from '@/stores/toast-store';

export function useShowToast(): (message: string, action?: Toast['action']) => void {
  return useStore(useStores().toasts, (state) => state.showToast);
}

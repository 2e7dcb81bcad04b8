import type { Services } from '@/services/services';

import { createToastStore, type ToastStore } from './toast-store';

export interface Stores {
  readonly toasts: ToastStore;
}

export function createStores(_services: Services): Stores {
  return { toasts: createToastStore() };
}

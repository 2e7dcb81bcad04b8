import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  readonly id: number;
  readonly message: string;
  readonly action?: { readonly label: string; onPress(): void };
}

interface ToastState {
  /** A new toast replaces the current one. */
  readonly toast: Toast | null;
  /** Toast regions of open dialogs, oldest first. The last one is in front and shows the toast. */
  readonly regionIds: readonly string[];
  /** Returns the function that removes the region. */
  addRegion(regionId: string): () => void;
  showToast(message: string, action?: Toast['action']): void;
  dismissToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let nextId = 0;
  return createStore<ToastState>((set) => ({
    toast: null,
    regionIds: [],
    addRegion(regionId) {
      set(({ regionIds }) => ({ regionIds: [...regionIds, regionId] }));
      return () =>
        set(({ regionIds }) => ({ regionIds: regionIds.filter((id) => id !== regionId) }));
    },
    showToast: (message, action) => set({ toast: { id: nextId++, message, action } }),
    dismissToast: () => set({ toast: null }),
  }));
}

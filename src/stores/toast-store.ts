import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  readonly id: number;
  readonly message: string;
  readonly action?: { readonly label: string; onPress(): void };
}

interface ToastState {
  /** A new toast replaces the current one. */
  readonly toast: Toast | null;
  showToast(message: string, action?: Toast['action']): void;
  dismissToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let nextId = 0;
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (message, action) => set({ toast: { id: nextId++, message, action } }),
    dismissToast: () => set({ toast: null }),
  }));
}

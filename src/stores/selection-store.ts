import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';

import { createStoredValue } from '@/db/stored-value';
import type { LibraryAsset } from '@/services/photo-library';
import type { Services } from '@/services/services';

const NO_ASSETS: readonly LibraryAsset[] = [];

const selectionSchema = z.object({
  /** The project that `assets` will join. Null is a new project. */
  projectId: z.nullable(z.string()),
  /** In the order of selection. */
  assets: z.readonly(z.array(z.object({ id: z.string(), captureTimeMs: z.nullable(z.number()) }))),
  /** The album that the picker shows. Null is the whole library. */
  album: z.nullable(z.object({ id: z.string(), title: z.string() })),
  order: z.enum(['newestFirst', 'oldestFirst']),
});

export type Selection = Readonly<z.infer<typeof selectionSchema>>;

interface SelectionState extends Selection {
  readonly isLoaded: boolean;
  updateSelection(fields: Partial<Selection>): void;
  resetSelection(): void;
}

export type SelectionStore = StoreApi<SelectionState>;

const EMPTY_SELECTION: Selection = {
  projectId: null,
  assets: NO_ASSETS,
  album: null,
  order: 'newestFirst',
};

/** Returns no photo when the selection was made for another project. */
export function getSelectedAssets(
  selection: Selection,
  projectId: string | null,
): readonly LibraryAsset[] {
  return selection.projectId === projectId ? selection.assets : NO_ASSETS;
}

/** Holds the picker's state until its photos join a project, also across restarts. */
export function createSelectionStore({
  keyValueStore,
}: Pick<Services, 'keyValueStore'>): SelectionStore {
  const storedSelection = createStoredValue(keyValueStore, 'selection', selectionSchema);
  return createStore<SelectionState>((set, get) => {
    void storedSelection.read().then((selection) => {
      if (!get().isLoaded) set({ ...selection, isLoaded: true });
    });
    return {
      ...EMPTY_SELECTION,
      isLoaded: false,
      updateSelection(fields) {
        set({ ...fields, isLoaded: true });
        const { projectId, assets, album, order } = get();
        void storedSelection.write({ projectId, assets, album, order });
      },
      resetSelection: () => get().updateSelection(EMPTY_SELECTION),
    };
  });
}

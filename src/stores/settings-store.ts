import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';

import { createStoredValue } from '@/db/stored-value';
import type { Services } from '@/services/services';

const settingsSchema = z.object({
  themePreference: z.enum(['system', 'light', 'dark']),
  hasSeenWelcome: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

interface SettingsState extends Settings {
  readonly isLoaded: boolean;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({
  keyValueStore,
}: Pick<Services, 'keyValueStore'>): SettingsStore {
  const storedSettings = createStoredValue(keyValueStore, 'settings', settingsSchema);
  const store: SettingsStore = createStore<SettingsState>((set, get) => ({
    themePreference: 'system',
    hasSeenWelcome: false,
    isLoaded: false,
    async updateSettings(changes) {
      if (!get().isLoaded) await loading;
      set(changes);
      await storedSettings.write(settingsSchema.parse(get()));
    },
  }));
  const loading = storedSettings
    .read()
    .then((settings) => store.setState({ ...settings, isLoaded: true }));
  return store;
}

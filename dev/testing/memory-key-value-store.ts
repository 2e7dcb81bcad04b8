import type { KeyValueStore } from '@/services/key-value-store';

export function createMemoryKeyValueStore(records: Record<string, string> = {}): KeyValueStore {
  const entries = new Map(Object.entries(records));
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
    subscribeToExternalChanges: () => () => undefined,
  };
}

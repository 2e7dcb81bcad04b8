import type { CacheKey, CacheStore } from '@/core/cache-store';

export function createMemoryCacheStore(): CacheStore {
  const entries = new Map<string, { key: CacheKey; bytes: Uint8Array }>();
  const getEntryId = ({ namespace, assetId, variant }: CacheKey): string =>
    JSON.stringify([namespace, assetId, variant]);
  async function deleteEntries(isMatch: (key: CacheKey) => boolean): Promise<void> {
    for (const [entryId, { key }] of entries) if (isMatch(key)) entries.delete(entryId);
  }
  return {
    read: async (key) => entries.get(getEntryId(key))?.bytes ?? null,
    write: async (key, bytes) => void entries.set(getEntryId(key), { key, bytes }),
    deleteAssets: (assetIds) => deleteEntries(({ assetId }) => assetIds.includes(assetId)),
    clear: (namespace) => deleteEntries((key) => key.namespace === namespace),
    getByteCount: async (namespace) =>
      [...entries.values()]
        .filter(({ key }) => key.namespace === namespace)
        .reduce((byteCount, { bytes }) => byteCount + bytes.length, 0),
  };
}

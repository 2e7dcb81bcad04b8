import type { CacheKey, CacheStore } from '../cache-store';

const pendingReadsByStore = new WeakMap<CacheStore, Map<string, Promise<Uint8Array>>>();

/** Returns the entry of `key`, computing and storing it on a miss. Concurrent calls share the work. */
export function readThroughCache(
  cacheStore: CacheStore,
  key: CacheKey,
  computeBytes: () => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const pendingReads =
    pendingReadsByStore.get(cacheStore) ?? new Map<string, Promise<Uint8Array>>();
  pendingReadsByStore.set(cacheStore, pendingReads);
  const entryId = JSON.stringify([key.namespace, key.assetId, key.variant]);

  async function readOrCompute(): Promise<Uint8Array> {
    const cachedBytes = await cacheStore.read(key);
    if (cachedBytes) return cachedBytes;
    const bytes = await computeBytes();
    await cacheStore.write(key, bytes);
    return bytes;
  }

  const pendingRead =
    pendingReads.get(entryId) ?? readOrCompute().finally(() => pendingReads.delete(entryId));
  pendingReads.set(entryId, pendingRead);
  return pendingRead;
}

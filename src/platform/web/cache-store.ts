import type { DBSchema } from 'idb';

import { CACHE_NAMESPACES, type CacheKey, type CacheStore } from '@/core/cache-store';

import { createDatabaseGetter, createPrefixRange, isQuotaError } from './indexed-db';

interface CacheSchema extends DBSchema {
  entries: {
    key: string[];
    value: { namespace: string; byteCount: number; bytes: Uint8Array };
    /** Lets `getByteCount` sum the sizes without reading any entry. */
    indexes: { bySize: [namespace: string, byteCount: number] };
  };
}

const serializeKey = (key: CacheKey): string[] => [key.namespace, key.assetId, key.variant];

/** Works on the main thread and in workers. The database is opened on first use. */
export function createCacheStore(): CacheStore {
  const getDatabase = createDatabaseGetter<CacheSchema>('beatlock-cache', (database) =>
    database.createObjectStore('entries').createIndex('bySize', ['namespace', 'byteCount']),
  );

  return {
    async read(key) {
      const entry = await (await getDatabase()).get('entries', serializeKey(key));
      return entry?.bytes ?? null;
    },
    async write(key, bytes) {
      // Cloning a view stores its whole buffer, so the viewed range is copied first.
      const entry = { namespace: key.namespace, byteCount: bytes.length, bytes: bytes.slice() };
      try {
        await (await getDatabase()).put('entries', entry, serializeKey(key));
      } catch (error) {
        if (!isQuotaError(error)) throw error;
      }
    },
    async deleteAssets(assetIds) {
      const { store, done } = (await getDatabase()).transaction('entries', 'readwrite');
      const ranges = CACHE_NAMESPACES.flatMap((namespace) =>
        assetIds.map((assetId) => createPrefixRange(namespace, assetId)),
      );
      await Promise.all([...ranges.map((range) => store.delete(range)), done]);
    },
    async clear(namespace) {
      await (await getDatabase()).delete('entries', createPrefixRange(namespace));
    },
    async getByteCount(namespace) {
      const index = (await getDatabase()).transaction('entries').store.index('bySize');
      let byteCount = 0;
      let cursor = await index.openKeyCursor(createPrefixRange(namespace));
      for (; cursor; cursor = await cursor.continue()) byteCount += cursor.key[1];
      return byteCount;
    },
  };
}

import { CACHE_NAMESPACES, type CacheNamespace } from '@/core/cache-store';
import type { Services } from '@/services/services';

export type CacheCategory = 'previews' | 'recognition';

const CACHE_CATEGORIES: Record<CacheNamespace, CacheCategory> = {
  proxies: 'previews',
  thumbnails: 'previews',
  statistics: 'previews',
  detections: 'recognition',
  search: 'recognition',
};

const listNamespaces = (category: CacheCategory): CacheNamespace[] =>
  CACHE_NAMESPACES.filter((namespace) => CACHE_CATEGORIES[namespace] === category);

export async function measureStorageUsage({
  cacheStore,
  photoLibrary,
}: Services): Promise<Record<CacheCategory | 'photos', number>> {
  const usage = {
    photos: (await photoLibrary.importer?.getByteCount()) ?? 0,
    previews: 0,
    recognition: 0,
  };
  for (const namespace of CACHE_NAMESPACES) {
    usage[CACHE_CATEGORIES[namespace]] += await cacheStore.getByteCount(namespace);
  }
  return usage;
}

export async function clearCache({ cacheStore }: Services, category: CacheCategory): Promise<void> {
  await Promise.all(listNamespaces(category).map((namespace) => cacheStore.clear(namespace)));
}

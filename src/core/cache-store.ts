/** `detections` holds face data and recognised text, and `search` the results of Find more. */
export const CACHE_NAMESPACES = [
  'proxies',
  'thumbnails',
  'statistics',
  'detections',
  'search',
] as const;

export type CacheNamespace = (typeof CACHE_NAMESPACES)[number];

export interface CacheKey {
  readonly namespace: CacheNamespace;
  readonly assetId: string;
  /** Distinguishes entries of one photo, for example a size or a model version. */
  readonly variant: string;
}

/** Data derived from photos. Every entry can be rebuilt, and the system may evict any of them. */
export interface CacheStore {
  read(key: CacheKey): Promise<Uint8Array | null>;
  /** Resolves without storing the entry when the device has no space for it. */
  write(key: CacheKey, bytes: Uint8Array): Promise<void>;
  deleteAssets(assetIds: readonly string[]): Promise<void>;
  clear(namespace: CacheNamespace): Promise<void>;
  getByteCount(namespace: CacheNamespace): Promise<number>;
}

import type { CacheKey } from '@/core/cache-store';

/** Long side in pixels. The short side of a 4:3 photo then fills a grid cell at 3x. */
export const THUMBNAIL_SIZE = 504;

export function getThumbnailKey(assetId: string): CacheKey {
  return { namespace: 'thumbnails', assetId, variant: `grid-${THUMBNAIL_SIZE}` };
}

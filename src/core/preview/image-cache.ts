import type { ImageLookup, RasterImage } from '../scene/rasterizer';
import type { ImageSource } from '../scene/types';

const LOAD_CONCURRENCY = 3;

export interface ImageCache {
  readonly getImage: ImageLookup;
  /** Returns true when the load of `source` has succeeded or failed. */
  isSettled(source: ImageSource): boolean;
  /** Replaces the images that are loaded and exempt from eviction. The most urgent comes first. */
  requestImages(sources: readonly ImageSource[]): void;
  /** Disposes every image, including those still loading. The cache stays usable. */
  releaseImages(): void;
}

const getSourceKey = ({ assetId, variant }: ImageSource): string => `${variant}:${assetId}`;
const getByteCount = (image: RasterImage | null): number =>
  image ? 4 * image.width * image.height : 0;

/**
 * Evicts the most recently requested image first. In a repeating sequence that one is needed last,
 * whereas LRU would never hit once the sequence exceeds `byteBudget`.
 */
export function createImageCache(
  loadImage: (source: ImageSource) => Promise<RasterImage>,
  byteBudget: number,
  onSettle: () => void,
): ImageCache {
  // In order of their last request. Null marks a failed load.
  const images = new Map<string, RasterImage | null>();
  const loadingKeys = new Set<string>();
  let requestedSources = new Map<string, ImageSource>();
  let byteCount = 0;

  function evictImages(maxByteCount: number): void {
    if (byteCount <= maxByteCount) return;
    for (const [key, image] of [...images].reverse()) {
      if (requestedSources.has(key)) continue;
      images.delete(key);
      byteCount -= getByteCount(image);
      image?.dispose();
      if (byteCount <= maxByteCount) return;
    }
  }

  async function loadSource(key: string, source: ImageSource): Promise<void> {
    loadingKeys.add(key);
    const image = await loadImage(source).catch(() => null);
    loadingKeys.delete(key);
    if (requestedSources.size === 0) return image?.dispose();
    images.set(key, image);
    byteCount += getByteCount(image);
    evictImages(byteBudget);
    startLoads();
    onSettle();
  }

  function startLoads(): void {
    for (const [key, source] of requestedSources) {
      if (loadingKeys.size >= LOAD_CONCURRENCY) return;
      if (!images.has(key) && !loadingKeys.has(key)) void loadSource(key, source);
    }
  }

  return {
    getImage: (source) => images.get(getSourceKey(source)) ?? undefined,
    isSettled: (source) => images.has(getSourceKey(source)),
    requestImages(sources) {
      requestedSources = new Map(sources.map((source) => [getSourceKey(source), source]));
      for (const key of requestedSources.keys()) {
        const image = images.get(key);
        if (image && images.delete(key)) images.set(key, image);
      }
      startLoads();
    },
    releaseImages() {
      requestedSources.clear();
      evictImages(-1);
    },
  };
}

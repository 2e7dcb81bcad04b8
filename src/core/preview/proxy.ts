import type { CacheKey, CacheStore } from '../cache-store';
import { limitSize } from '../geometry/size';
import { BLUR_SIZE, renderBlurPixels } from '../scene/blur';
import { createImageScene } from '../scene/image-scene';
import type { RasterImage, Rasterizer } from '../scene/rasterizer';
import type { ImageSource } from '../scene/types';
import { readThroughCache } from './read-through-cache';

export const PROXY_SIZE = 1280;
const PROXY_QUALITY = 0.86;

export interface ImageContext {
  readonly rasterizer: Rasterizer;
  readonly cacheStore: CacheStore;
}

const getProxyKey = (assetId: string): CacheKey => ({
  namespace: 'proxies',
  assetId,
  variant: `${PROXY_SIZE}`,
});

async function consumeImage<Result>(
  image: RasterImage,
  readImage: (image: RasterImage) => Promise<Result>,
): Promise<Result> {
  try {
    return await readImage(image);
  } finally {
    image.dispose();
  }
}

function encodeProxy(rasterizer: Rasterizer, photo: RasterImage): Promise<Uint8Array> {
  return rasterizer.renderJpeg(
    createImageScene(limitSize(photo, PROXY_SIZE)),
    () => photo,
    PROXY_QUALITY,
  );
}

/** Stores the proxy of a photo that is already decoded at `PROXY_SIZE` or more, unless it exists. */
export async function storeProxy(
  { rasterizer, cacheStore }: ImageContext,
  assetId: string,
  photo: RasterImage,
): Promise<void> {
  await readThroughCache(cacheStore, getProxyKey(assetId), () => encodeProxy(rasterizer, photo));
}

/** Decodes the reduced copy of a photo. Only the first call decodes the original. */
export async function loadProxy(
  { rasterizer, cacheStore }: ImageContext,
  assetId: string,
): Promise<RasterImage> {
  const bytes = await readThroughCache(cacheStore, getProxyKey(assetId), async () =>
    consumeImage(await rasterizer.decodePhoto(assetId, PROXY_SIZE), (photo) =>
      encodeProxy(rasterizer, photo),
    ),
  );
  return rasterizer.decodeJpeg(bytes);
}

/** Returns the cached bytes of `key`, which `deriveBytes` computes from the proxy on a miss. */
export function deriveFromProxy(
  context: ImageContext,
  key: CacheKey,
  deriveBytes: (proxy: RasterImage) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  return readThroughCache(context.cacheStore, key, async () =>
    consumeImage(await loadProxy(context, key.assetId), deriveBytes),
  );
}

export async function loadPreviewImage(
  context: ImageContext,
  { assetId, variant }: ImageSource,
): Promise<RasterImage> {
  if (variant === 'photo') return loadProxy(context, assetId);
  const data = await deriveFromProxy(
    context,
    { namespace: 'proxies', assetId, variant },
    async (proxy) => (await renderBlurPixels(context.rasterizer, proxy)).data,
  );
  return context.rasterizer.createImage({ ...BLUR_SIZE, data });
}

import { transfer } from 'comlink';

import type { ImageLookup, Rasterizer } from '@/core/scene/rasterizer';
import type { ImageSource, Scene } from '@/core/scene/types';

import { createWorkerPool, getWorkerCount } from '../workers/worker-pool';
import { getBitmap } from './bitmap-image';
import { createCanvasRasterizer } from './canvas-rasterizer';
import type { RasterizerWorkerApi, RenderRequest } from './rasterizer.worker';

const MAX_DECODE_WORKER_COUNT = 3;

const createWorker = (): Worker => new Worker(new URL('./rasterizer.worker', window.location.href));

/** Transfers second handles to the images, which costs less than cloning their pixels. */
async function createRenderRequest(scene: Scene, getImage: ImageLookup): Promise<RenderRequest> {
  const sources = scene.layers.flatMap((layer) => (layer.type === 'image' ? [layer.source] : []));
  const bitmaps = new Map<ImageSource, ImageBitmap>();
  await Promise.all(
    [...new Set(sources)].map(async (source) => {
      const image = getImage(source);
      if (image) bitmaps.set(source, await createImageBitmap(getBitmap(image)));
    }),
  );
  return transfer({ scene, bitmaps }, [...bitmaps.values()]);
}

/**
 * The page's rasterizer. Its images live on the main thread; workers decode and encode. The page
 * reads pixels of small scenes only, and drawing those costs less than sending their images.
 */
export function createPooledRasterizer(): Rasterizer {
  const decodeWorkerCount = getWorkerCount(MAX_DECODE_WORKER_COUNT);
  const decodePool = createWorkerPool<RasterizerWorkerApi>(createWorker, decodeWorkerCount);
  // A separate queue: behind pending decodes, a render would keep its images alive for long.
  const renderPool = createWorkerPool<RasterizerWorkerApi>(createWorker, 1);
  return {
    ...createCanvasRasterizer((assetId, maxSize) =>
      decodePool.runTask((api) => api.decodePhoto(assetId, maxSize)),
    ),
    async renderJpeg(scene, getImage, quality) {
      const request = await createRenderRequest(scene, getImage);
      return renderPool.runTask((api) => api.renderJpeg(request, quality));
    },
  };
}

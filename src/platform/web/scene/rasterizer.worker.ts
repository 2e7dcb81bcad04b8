import { transfer } from 'comlink';

import type { ImageLookup } from '@/core/scene/rasterizer';
import type { ImageSource, Scene } from '@/core/scene/types';

import { decodePhoto } from '../decode-photo';
import { exposeWorkerApi } from '../workers/expose-worker-api';
import { BitmapImage } from './bitmap-image';
import { createCanvasRasterizer } from './canvas-rasterizer';

/** Structured cloning keeps identity within one message, so the keys are the layers' sources. */
export interface RenderRequest {
  readonly scene: Scene;
  /** Owned by the worker, which closes them. */
  readonly bitmaps: ReadonlyMap<ImageSource, ImageBitmap>;
}

const rasterizer = createCanvasRasterizer(decodePhoto);

async function consumeBitmaps<Result>(
  bitmaps: RenderRequest['bitmaps'],
  render: (getImage: ImageLookup) => Promise<Result>,
): Promise<Result> {
  try {
    return await render((source) => {
      const bitmap = bitmaps.get(source);
      return bitmap && new BitmapImage(bitmap);
    });
  } finally {
    for (const bitmap of bitmaps.values()) bitmap.close();
  }
}

const api = {
  async decodePhoto(assetId: string, maxSize: number) {
    const photo = await decodePhoto(assetId, maxSize);
    return transfer(photo, [photo.bitmap]);
  },
  async renderPixels({ scene, bitmaps }: RenderRequest) {
    const pixels = await consumeBitmaps(bitmaps, (getImage) =>
      rasterizer.renderPixels(scene, getImage),
    );
    return transfer(pixels, [pixels.data.buffer]);
  },
  renderJpeg: ({ scene, bitmaps }: RenderRequest, quality: number) =>
    consumeBitmaps(bitmaps, (getImage) => rasterizer.renderJpeg(scene, getImage, quality)),
};

export type RasterizerWorkerApi = typeof api;

exposeWorkerApi(api);

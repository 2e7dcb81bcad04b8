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

const api = {
  async decodePhoto(assetId: string, maxSize: number) {
    const photo = await decodePhoto(assetId, maxSize);
    return transfer(photo, [photo.bitmap]);
  },
  async renderJpeg({ scene, bitmaps }: RenderRequest, quality: number) {
    const getImage: ImageLookup = (source) => {
      const bitmap = bitmaps.get(source);
      return bitmap && new BitmapImage(bitmap);
    };
    try {
      return await rasterizer.renderJpeg(scene, getImage, quality);
    } finally {
      for (const bitmap of bitmaps.values()) bitmap.close();
    }
  },
};

export type RasterizerWorkerApi = typeof api;

exposeWorkerApi(api);

import { createSceneImageLoader } from '@/core/export/scene-images';
import type { Size } from '@/core/geometry/types';
import type { Scene } from '@/core/scene/types';

import { decodePhotoNearSize } from '../decode-photo';
import { loadRequiredFonts } from '../scene/canvas-fonts';
import { createCanvasRasterizer } from '../scene/canvas-rasterizer';
import { drawScene } from '../scene/draw-scene';
import { convertToI420 } from './i420';

/**
 * Returns a function that draws a scene into the I420 `planes`. The canvas uses the GPU where the
 * browser has one, and is read into one buffer, which `getImageData` would allocate each time.
 */
export function createStillRenderer(
  { width, height }: Size,
  planes: Uint8Array,
): (scene: Scene) => Promise<void> {
  const imageLoader = createSceneImageLoader(createCanvasRasterizer(decodePhotoNearSize));
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: false,
  });
  if (!context) throw new Error(`no 2D context for a canvas of ${width} x ${height}`);
  const data = new Uint8Array(width * height * 4);

  return async (scene) => {
    const [getImage] = await Promise.all([imageLoader.loadImages(scene), loadRequiredFonts(scene)]);
    drawScene(context, scene, getImage);
    const frame = new VideoFrame(context.canvas, { timestamp: 0 });
    try {
      const isBgr = frame.format?.startsWith('BGR');
      await frame.copyTo(data, isBgr || frame.format?.startsWith('RGB') ? {} : { format: 'RGBA' });
      convertToI420({ data, width, height }, isBgr ? 'bgr' : 'rgb', planes);
    } finally {
      frame.close();
    }
  };
}

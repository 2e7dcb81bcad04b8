import { transfer } from 'comlink';
import pLimit from 'p-limit';

import { createSceneImageLoader } from '@/core/export/scene-images';
import type { Size } from '@/core/geometry/types';
import type { Scene } from '@/core/scene/types';

import { decodePhotoNearSize } from '../decode-photo';
import { loadRequiredFonts, loadSceneFonts } from '../scene/canvas-fonts';
import { createCanvasRasterizer } from '../scene/canvas-rasterizer';
import { drawScene } from '../scene/draw-scene';
import { exposeWorkerApi } from '../workers/expose-worker-api';
import { convertToI420, createI420Frame } from './i420';

/**
 * The canvas uses the GPU where the browser has one. It is read through a VideoFrame into one
 * buffer, which `getImageData` would allocate for each still.
 */
function createStillRenderer({ width, height }: Size) {
  const imageLoader = createSceneImageLoader(createCanvasRasterizer(decodePhotoNearSize));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: false });
  if (!context) throw new Error(`no 2D context for a canvas of ${width} x ${height}`);
  const pixels = { data: new Uint8Array(width * height * 4), width, height };
  const planes = new Uint8Array(width * height * 1.5);

  const renderStill = async (scene: Scene): Promise<VideoFrame> => {
    const [getImage] = await Promise.all([imageLoader.loadImages(scene), loadRequiredFonts(scene)]);
    drawScene(context, scene, getImage);
    const frame = new VideoFrame(canvas, { timestamp: 0 });
    try {
      const isBgr = frame.format?.startsWith('BGR');
      const isRgb = frame.format?.startsWith('RGB');
      await frame.copyTo(pixels.data, isBgr || isRgb ? {} : { format: 'RGBA' });
      convertToI420(pixels, isBgr ? 'bgr' : 'rgb', planes);
    } finally {
      frame.close();
    }
    return createI420Frame(planes, pixels);
  };

  function dispose(): void {
    imageLoader.dispose();
    canvas.width = 0;
  }

  return { renderStill, dispose };
}

const runExclusively = pLimit(1);
let renderer: ReturnType<typeof createStillRenderer> | undefined;

const api = {
  loadSceneFonts,
  /** Every scene must have the same size until `releaseMemory`. */
  renderStill: (scene: Scene) =>
    runExclusively(async () => {
      renderer ??= createStillRenderer(scene);
      const still = await renderer.renderStill(scene);
      return transfer(still, [still]);
    }),
  releaseMemory: () =>
    runExclusively(() => {
      renderer?.dispose();
      renderer = undefined;
    }),
};

export type StillRendererApi = typeof api;

exposeWorkerApi(api);

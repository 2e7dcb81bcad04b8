import type { Size } from '@/core/geometry/types';
import type { Rasterizer } from '@/core/scene/rasterizer';

import { BitmapImage } from './bitmap-image';
import { loadRequiredFonts, loadSceneFonts, setCanvasFont } from './canvas-fonts';
import { drawScene } from './draw-scene';

/** Large enough that rounding of glyph advances is negligible. */
const MEASUREMENT_FONT_SIZE = 1000;

export type PhotoDecoder = (
  assetId: string,
  maxSize: number,
) => Promise<{ readonly bitmap: ImageBitmap; readonly originalSize: Size }>;

/** Draws on the calling thread. Workers use it directly; the page uses `createPooledRasterizer`. */
export function createCanvasRasterizer(decodePhoto: PhotoDecoder): Rasterizer {
  const canvas = new OffscreenCanvas(1, 1);

  /** Every call shares one canvas, so a caller reads its result before the next `await`. */
  function getContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
    if (canvas.width !== width) canvas.width = width;
    if (canvas.height !== height) canvas.height = height;
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error(`no 2D context for a canvas of ${width} x ${height}`);
    return context;
  }

  return {
    async decodePhoto(assetId, maxSize) {
      const { bitmap, originalSize } = await decodePhoto(assetId, maxSize);
      return Object.assign(new BitmapImage(bitmap), { originalSize });
    },
    async decodeJpeg(bytes) {
      return new BitmapImage(await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>])));
    },
    async createImage({ data, width, height }) {
      const imageData = new ImageData(new Uint8ClampedArray(data), width, height);
      return new BitmapImage(await createImageBitmap(imageData));
    },
    async renderPixels(scene, getImage) {
      await loadRequiredFonts(scene);
      const context = getContext(scene);
      drawScene(context, scene, getImage);
      const { data, width, height } = context.getImageData(0, 0, canvas.width, canvas.height);
      return { data: new Uint8Array(data.buffer), width, height };
    },
    async renderJpeg(scene, getImage, quality) {
      await loadRequiredFonts(scene);
      drawScene(getContext(scene), scene, getImage);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return new Uint8Array(await blob.arrayBuffer());
    },
    async measureText(runs) {
      if (runs.length > 0) await loadSceneFonts();
      const context = getContext(canvas);
      return runs.map(({ text, fontWeight }) => {
        setCanvasFont(context, fontWeight, MEASUREMENT_FONT_SIZE);
        return context.measureText(text).width / MEASUREMENT_FONT_SIZE;
      });
    },
  };
}

import type { SkData, SkImage } from '@shopify/react-native-skia';

import { AppError } from '@/core/errors';
import type { Size } from '@/core/geometry/types';
import type { ImageLookup, Rasterizer } from '@/core/scene/rasterizer';
import type { Scene } from '@/core/scene/types';

import { createFont, getLayerImages } from './draw-scene';
import { decodeImage, getRgbaImageInfo, renderSceneJpeg, renderScenePixels } from './render-tasks';
import type { SceneResources, SkiaApi, SkiaRasterImage, Typefaces } from './types';

const MEASUREMENT_FONT_SIZE = 256;

/** Converts a photo of any format to an upright JPEG with a long side of at most `maxSize`. */
export type PhotoDecoder = (
  assetId: string,
  maxSize: number,
) => Promise<{ readonly jpegBytes: Uint8Array; readonly originalSize: Size }>;

export type WorkletRunner = <Parameters extends unknown[], Result>(
  worklet: (...parameters: Parameters) => Result,
  ...parameters: Parameters
) => Promise<Result>;

export interface SkiaRasterizerOptions {
  readonly skia: SkiaApi;
  readonly decodePhoto: PhotoDecoder;
  readonly getTypefaces: () => Promise<Typefaces>;
  readonly runWorklet: WorkletRunner;
}

export interface SkiaRasterizer extends Rasterizer {
  /** Number of images that were created and not yet disposed. */
  getLiveImageCount(): number;
}

export function createSkiaRasterizer(options: SkiaRasterizerOptions): SkiaRasterizer {
  const { skia, getTypefaces, runWorklet } = options;
  let liveImageCount = 0;

  async function createRasterImage(
    bytes: Uint8Array,
    createSkImage: (data: SkData) => SkImage | null | Promise<SkImage | null>,
  ): Promise<SkiaRasterImage> {
    // The native fromBytes copies the whole underlying buffer, regardless of the view's range.
    const isPartialView = bytes.byteLength !== bytes.buffer.byteLength;
    const data = skia.Data.fromBytes(isPartialView ? new Uint8Array(bytes) : bytes);
    try {
      const skImage = await createSkImage(data);
      if (!skImage) throw new AppError('photoUnreadable', `no image in ${bytes.length} bytes`);
      liveImageCount += 1;
      return {
        skImage,
        width: skImage.width(),
        height: skImage.height(),
        dispose() {
          liveImageCount -= 1;
          skImage.dispose();
        },
      };
    } finally {
      data.dispose();
    }
  }

  function decodeJpeg(bytes: Uint8Array): Promise<SkiaRasterImage> {
    return createRasterImage(bytes, (data) => runWorklet(decodeImage, skia, data));
  }

  async function getResources(scene: Scene, getImage: ImageLookup): Promise<SceneResources> {
    return { layerImages: getLayerImages(scene, getImage), typefaces: await getTypefaces() };
  }

  return {
    decodeJpeg,
    getLiveImageCount: () => liveImageCount,

    async decodePhoto(assetId, maxSize) {
      const { jpegBytes, originalSize } = await options.decodePhoto(assetId, maxSize);
      return { ...(await decodeJpeg(jpegBytes)), originalSize };
    },

    createImage(pixels) {
      return createRasterImage(pixels.data, (data) =>
        skia.Image.MakeImage(getRgbaImageInfo(pixels), data, pixels.width * 4),
      );
    },

    async renderPixels(scene, getImage) {
      const resources = await getResources(scene, getImage);
      const data = await runWorklet(renderScenePixels, skia, scene, resources);
      return { width: scene.width, height: scene.height, data };
    },

    async renderJpeg(scene, getImage, quality) {
      return runWorklet(renderSceneJpeg, skia, scene, await getResources(scene, getImage), quality);
    },

    async measureText(runs) {
      const typefaces = await getTypefaces();
      return runs.map(({ text, fontWeight }) => {
        const font = createFont(skia, typefaces[fontWeight], MEASUREMENT_FONT_SIZE);
        // The native getTextWidth truncates each advance to an integer.
        const advances = text === '' ? [] : font.getGlyphWidths(font.getGlyphIDs(text));
        font.dispose();
        return advances.reduce((sum, advance) => sum + advance, 0) / MEASUREMENT_FONT_SIZE;
      });
    },
  };
}

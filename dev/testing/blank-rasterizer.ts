import type { Size } from '@/core/geometry/types';
import type { RasterImage, Rasterizer } from '@/core/scene/rasterizer';
import type { PhotoLibrary } from '@/services/photo-library';

const createImage = ({ width, height }: Size): RasterImage => ({
  width,
  height,
  dispose: () => undefined,
});

/** Returns images of the right sizes without drawing. For pixels, use `createNodeRasterizer`. */
export function createBlankRasterizer(photoLibrary: PhotoLibrary): Rasterizer {
  return {
    async decodePhoto(assetId, maxSize) {
      const { width, height } = await photoLibrary.getMetadata(assetId);
      const scale = Math.min(1, maxSize / Math.max(width, height));
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      return { ...createImage(size), originalSize: { width, height } };
    },
    decodeJpeg: async (bytes) => createImage(JSON.parse(Buffer.from(bytes).toString())),
    createImage: async (pixels) => createImage(pixels),
    renderPixels: async ({ width, height }) => ({
      width,
      height,
      data: new Uint8Array(width * height * 4),
    }),
    renderJpeg: async ({ width, height }) => Buffer.from(JSON.stringify({ width, height })),
    measureText: async (runs) => runs.map(({ text }) => text.length / 2),
  };
}

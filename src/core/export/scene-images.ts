import { createBlurImage } from '../scene/blur';
import type { ImageLookup, RasterImage, Rasterizer } from '../scene/rasterizer';
import type { Scene } from '../scene/types';

/** Long side that is enough for the blurred copy. */
const MIN_DECODE_SIZE = 128;
/** Bounds one decoded 4:3 photo to 113 MB. */
const MAX_DECODE_SIZE = 6144;

export interface SceneImageLoader {
  /** The lookup is valid until the next call. Calls must not overlap. */
  loadImages(scene: Scene): Promise<ImageLookup>;
  dispose(): void;
}

interface LoadedPhoto {
  readonly decodeSize: number;
  readonly photo: RasterImage;
  blur?: RasterImage;
}

/** Returns, by asset id, the long side at which one photo pixel covers one scene pixel. */
export function getDecodeSizes({ layers }: Scene): Map<string, number> {
  const sizes = new Map<string, number>();
  for (const layer of layers) {
    if (layer.type !== 'image') continue;
    const { assetId, variant } = layer.source;
    const [a, b, c, d] = layer.matrix;
    const drawnSize = variant === 'photo' ? Math.max(Math.hypot(a, b), Math.hypot(c, d)) : 0;
    const size = Math.max(Math.ceil(drawnSize), sizes.get(assetId) ?? MIN_DECODE_SIZE);
    sizes.set(assetId, Math.min(size, MAX_DECODE_SIZE));
  }
  return sizes;
}

/**
 * Decodes originals one at a time and holds the images of one scene. Those that the next scene
 * shares are kept, so a stacked background costs one decode for each scene.
 */
export function createSceneImageLoader(rasterizer: Rasterizer): SceneImageLoader {
  const loadedPhotos = new Map<string, LoadedPhoto>();

  function disposeUnusedImages(decodeSizes: ReadonlyMap<string, number>): void {
    for (const [assetId, { decodeSize, photo, blur }] of loadedPhotos) {
      if (decodeSize >= (decodeSizes.get(assetId) ?? Infinity)) continue;
      loadedPhotos.delete(assetId);
      photo.dispose();
      blur?.dispose();
    }
  }

  return {
    async loadImages(scene) {
      const decodeSizes = getDecodeSizes(scene);
      disposeUnusedImages(decodeSizes);
      for (const [assetId, decodeSize] of decodeSizes) {
        if (loadedPhotos.has(assetId)) continue;
        const photo = await rasterizer.decodePhoto(assetId, decodeSize);
        loadedPhotos.set(assetId, { decodeSize, photo });
      }
      for (const layer of scene.layers) {
        if (layer.type !== 'image' || layer.source.variant !== 'blur') continue;
        const images = loadedPhotos.get(layer.source.assetId);
        if (images) images.blur ??= await createBlurImage(rasterizer, images.photo);
      }
      return ({ assetId, variant }) => loadedPhotos.get(assetId)?.[variant];
    },
    dispose: () => disposeUnusedImages(new Map()),
  };
}

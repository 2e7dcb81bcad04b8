import { throwIfAborted } from '../errors';
import type { Rasterizer, RgbaPixels } from '../scene/rasterizer';
import { createSceneImageLoader } from './scene-images';
import { getLastSlotIndexes } from './slots';
import type { ExportPlan } from './types';

/** Holds 12 stills at 1080p, which covers a project of the free tier. */
const STILL_CACHE_BYTE_COUNT = 100e6;

export interface EncodeStillsOptions {
  readonly rasterizer: Rasterizer;
  readonly signal?: AbortSignal;
  /** Called for one slot at a time. `pixels` may be passed again, so it must stay unchanged. */
  appendFrames(pixels: RgbaPixels, frameCount: number): Promise<void>;
  onProgress(fraction: number): void;
}

/**
 * Feeds every slot to an encoder in order, and draws the next still meanwhile. The first stills that
 * fit the cache stay in it until their last slot: LRU would never hit on a repeating sequence.
 */
export async function encodeStills(
  { scenes, slots }: ExportPlan,
  { rasterizer, signal, appendFrames, onProgress }: EncodeStillsOptions,
): Promise<void> {
  const imageLoader = createSceneImageLoader(rasterizer);
  const lastSlotIndexes = getLastSlotIndexes(slots);
  const cachedStills = new Map<number, RgbaPixels>();

  async function renderStill(sceneIndex: number): Promise<RgbaPixels> {
    const scene = scenes[sceneIndex];
    if (!scene)
      throw new RangeError(`sceneIndex must be below ${scenes.length}, got ${sceneIndex}`);
    const getImage = await imageLoader.loadImages(scene);
    throwIfAborted(signal);
    return rasterizer.renderPixels(scene, getImage);
  }

  let encoding = Promise.resolve();
  try {
    for (const [slotIndex, { sceneIndex, frameCount }] of slots.entries()) {
      throwIfAborted(signal);
      const pixels = cachedStills.get(sceneIndex) ?? (await renderStill(sceneIndex));
      if (lastSlotIndexes.get(sceneIndex) === slotIndex) {
        cachedStills.delete(sceneIndex);
      } else if ((cachedStills.size + 1) * pixels.data.length <= STILL_CACHE_BYTE_COUNT) {
        cachedStills.set(sceneIndex, pixels);
      }
      await encoding;
      encoding = appendFrames(pixels, frameCount).then(() =>
        onProgress((slotIndex + 1) / slots.length),
      );
      // Marks a rejection as handled. It is thrown once the next still is drawn.
      void Promise.allSettled([encoding]);
    }
    await encoding;
  } finally {
    imageLoader.dispose();
  }
}

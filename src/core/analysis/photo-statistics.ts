import pLimit from 'p-limit';

import { getErrorCode, throwIfAborted } from '../errors';
import { createRectMatrix } from '../geometry/matrix';
import { deriveFromProxy, type ImageContext } from '../preview/proxy';
import type { AlignedPhoto } from '../project/photos';
import { getAlignmentMatrix } from '../scene/placement';
import type { RasterImage, Rasterizer } from '../scene/rasterizer';
import type { Scene } from '../scene/types';

/** Side of the luma grid of a whole photo. */
export const GRID_SIZE = 16;
const SUBJECT_CROP_SIZE = 48;
/** Centre-weighted metering, so that the background at the crop's edge counts little. */
const CENTER_WEIGHTS = Array.from({ length: SUBJECT_CROP_SIZE }, (_, index) =>
  Math.sin((Math.PI * (index + 0.5)) / SUBJECT_CROP_SIZE),
);
const LOAD_CONCURRENCY = 3;

/** Luma values are in 0..255. */
export interface PhotoStatistics {
  readonly subjectLuma: number;
  /** Mean absolute Laplacian around the subject, in arbitrary units. */
  readonly sharpness: number;
  readonly lumaGrid: Uint8Array;
}

/** Statistics by photo id. */
export type StatisticsMap = ReadonlyMap<string, PhotoStatistics>;

export function computeLuma(red: number, green: number, blue: number): number {
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** One scene holds both parts, so that the proxy's mipmaps are built once. */
function buildMeasurementScene(photo: AlignedPhoto): Scene {
  const side = SUBJECT_CROP_SIZE;
  const source = { assetId: photo.assetId, variant: 'photo' } as const;
  const matrices = [
    // The crop is 3.2 anchor distances wide, and centred slightly below the anchors, as a face is.
    getAlignmentMatrix({ ...photo, rotation: 0 }, [side / 2, side * 0.47], side / 3.2),
    createRectMatrix({ x: 0, y: side, width: GRID_SIZE, height: GRID_SIZE }),
  ];
  return {
    width: side,
    height: side + GRID_SIZE,
    layers: matrices.map((matrix) => ({ type: 'image', source, matrix })),
  };
}

/** Returns [subjectLuma, sharpness, ...lumaGrid]. */
async function measurePhoto(
  rasterizer: Rasterizer,
  photo: AlignedPhoto,
  proxy: RasterImage,
): Promise<Uint8Array> {
  const side = SUBJECT_CROP_SIZE;
  const { data } = await rasterizer.renderPixels(buildMeasurementScene(photo), () => proxy);
  const lumas = new Uint8ClampedArray(data.length / 4).map((_, index) =>
    computeLuma(data[4 * index]!, data[4 * index + 1]!, data[4 * index + 2]!),
  );
  const grid = lumas.subarray(side * side).filter((_, index) => index % side < GRID_SIZE);

  let [lumaSum, laplacianSum, weightSum] = [0, 0, 0];
  for (let row = 1; row < side - 1; row++) {
    for (let column = 1; column < side - 1; column++) {
      const index = row * side + column;
      const luma = lumas[index]!;
      // Pixels outside the photo are black.
      if (luma === 0) continue;
      const weight = CENTER_WEIGHTS[row]! * CENTER_WEIGHTS[column]!;
      const neighborSum =
        lumas[index - 1]! + lumas[index + 1]! + lumas[index - side]! + lumas[index + side]!;
      weightSum += weight;
      lumaSum += weight * luma;
      laplacianSum += weight * Math.abs(4 * luma - neighborSum);
    }
  }
  return new Uint8Array(
    Uint8ClampedArray.of(lumaSum / weightSum, (3 * laplacianSum) / weightSum, ...grid),
  );
}

// Photos are immutable, so an entry is valid for as long as its photo object exists.
const statisticsByPhoto = new WeakMap<AlignedPhoto, PhotoStatistics>();

async function loadStatistics(context: ImageContext, photo: AlignedPhoto): Promise<void> {
  try {
    const bytes = await deriveFromProxy(
      context,
      { namespace: 'statistics', assetId: photo.assetId, variant: photo.anchors.flat().join('_') },
      (proxy) => measurePhoto(context.rasterizer, photo, proxy),
    );
    statisticsByPhoto.set(photo, {
      subjectLuma: bytes[0]!,
      sharpness: bytes[1]!,
      lumaGrid: bytes.subarray(2),
    });
  } catch (error) {
    if (!getErrorCode(error)?.startsWith('photo')) throw error;
  }
}

export interface StatisticsOptions {
  readonly signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Returns the statistics that are in memory, without loading any. */
export function getLoadedStatistics(photos: readonly AlignedPhoto[]): StatisticsMap {
  const statisticsById = new Map<string, PhotoStatistics>();
  for (const photo of photos) {
    const statistics = statisticsByPhoto.get(photo);
    if (statistics) statisticsById.set(photo.id, statistics);
  }
  return statisticsById;
}

/** A photo that cannot be decoded has no entry in the result. */
export async function loadAllStatistics(
  context: ImageContext,
  photos: readonly AlignedPhoto[],
  { signal, onProgress }: StatisticsOptions = {},
): Promise<StatisticsMap> {
  const unloadedPhotos = photos.filter((photo) => !statisticsByPhoto.has(photo));
  let loadedCount = photos.length - unloadedPhotos.length;
  const runLimited = pLimit(LOAD_CONCURRENCY);
  await Promise.all(
    unloadedPhotos.map((photo) =>
      runLimited(async () => {
        if (signal?.aborted) return;
        await loadStatistics(context, photo);
        onProgress?.(++loadedCount / photos.length);
      }),
    ),
  );
  throwIfAborted(signal);
  return getLoadedStatistics(photos);
}

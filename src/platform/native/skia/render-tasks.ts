// Synchronous Skia work. Each function is a worklet, so that a phone runs it on a background thread.
// Surfaces are CPU-backed because a GPU image is valid only on the thread that created it.
import type {
  AlphaType,
  ColorType,
  ImageFormat,
  ImageInfo,
  SkData,
  SkImage,
  SkSurface,
} from '@shopify/react-native-skia';

import type { Size } from '@/core/geometry/types';
import type { Scene } from '@/core/scene/types';

import { drawScene } from './draw-scene';
import type { SceneResources, SkiaApi } from './types';

const RGBA_8888: ColorType.RGBA_8888 = 4;
const PREMULTIPLIED_ALPHA: AlphaType.Premul = 2;
const JPEG_FORMAT: ImageFormat.JPEG = 3;

export function getRgbaImageInfo({ width, height }: Size): ImageInfo {
  'worklet';
  return { width, height, colorType: RGBA_8888, alphaType: PREMULTIPLIED_ALPHA };
}

function runWithSurface<Result>(
  skia: SkiaApi,
  { width, height }: Size,
  getResult: (surface: SkSurface) => Result,
): Result {
  'worklet';
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`cannot allocate a surface of ${width} x ${height}`);
  try {
    return getResult(surface);
  } finally {
    surface.dispose();
  }
}

/** Returns null when `data` is not an image. */
export function decodeImage(skia: SkiaApi, data: SkData): SkImage | null {
  'worklet';
  const source = skia.Image.MakeImageFromEncoded(data);
  if (!source) return null;
  let isSourceDisposed = false;
  try {
    return runWithSurface(skia, { width: source.width(), height: source.height() }, (surface) => {
      // Drawing decodes the image on this thread and converts its colour profile to sRGB.
      surface.getCanvas().drawImage(source, 0, 0);
      // A snapshot can copy the pixels, and three copies of 12 MP take 146 MB.
      source.dispose();
      isSourceDisposed = true;
      return surface.makeImageSnapshot();
    });
  } finally {
    if (!isSourceDisposed) source.dispose();
  }
}

export function renderScenePixels(
  skia: SkiaApi,
  scene: Scene,
  resources: SceneResources,
): Uint8Array {
  'worklet';
  return runWithSurface(skia, scene, (surface) => {
    const canvas = surface.getCanvas();
    drawScene(skia, canvas, scene, resources);
    const pixels = canvas.readPixels(0, 0, getRgbaImageInfo(scene));
    if (!pixels) throw new Error(`cannot read ${scene.width} x ${scene.height} pixels`);
    return pixels as Uint8Array;
  });
}

export function renderSceneJpeg(
  skia: SkiaApi,
  scene: Scene,
  resources: SceneResources,
  quality: number,
): Uint8Array {
  'worklet';
  return runWithSurface(skia, scene, (surface) => {
    drawScene(skia, surface.getCanvas(), scene, resources);
    const snapshot = surface.makeImageSnapshot();
    try {
      return snapshot.encodeToBytes(JPEG_FORMAT, Math.round(quality * 100));
    } finally {
      snapshot.dispose();
    }
  });
}

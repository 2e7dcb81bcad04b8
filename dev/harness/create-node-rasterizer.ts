import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
import sharp from 'sharp';

import { AppError } from '@/core/errors';
import { loadTypefaces } from '@/platform/native/skia/load-typefaces';
import {
  createSkiaRasterizer,
  type PhotoDecoder,
  type SkiaRasterizer,
  type WorkletRunner,
} from '@/platform/native/skia/rasterizer';
import type { SkiaApi, Typefaces } from '@/platform/native/skia/types';

const FONT_PATHS = {
  medium: require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  bold: require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};

/** Stands in for the system decoder of a phone, including its intermediate JPEG. */
const decodePhotoFile: PhotoDecoder = async (filePath, maxSize) => {
  if (!existsSync(filePath)) throw new AppError('photoMissing', `no file at ${filePath}`);
  try {
    const image = sharp(filePath, { autoOrient: true, failOn: 'error' });
    const side = Math.round(maxSize);
    return {
      originalSize: (await image.metadata()).autoOrient,
      jpegBytes: await image
        .resize(side, side, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: 95, optimiseCoding: false })
        .toBuffer(),
    };
  } catch (cause) {
    throw new AppError('photoUnreadable', `cannot decode ${filePath}`, { cause });
  }
};

/** As on a phone, a snapshot shares this surface's pixels. One of CanvasKit.MakeSurface copies them. */
function createSurface(width: number, height: number) {
  const parent = CanvasKit.MakeSurface(1, 1);
  const surface = parent?.makeSurface({
    width,
    height,
    colorType: CanvasKit.ColorType.RGBA_8888,
    alphaType: CanvasKit.AlphaType.Premul,
    colorSpace: CanvasKit.ColorSpace.SRGB,
  });
  parent?.dispose();
  return surface;
}

async function loadNodeSkia(): Promise<{ skia: SkiaApi; typefaces: Typefaces }> {
  await LoadSkiaWeb();
  // The CommonJS build declares the same types a second time.
  const skia = JsiSkApi(
    Object.create(CanvasKit, { MakeSurface: { value: createSurface } }),
  ) as unknown as SkiaApi;
  const typefaces = await loadTypefaces(skia, (fontWeight) => readFile(FONT_PATHS[fontWeight]));
  return { skia, typefaces };
}

/** Returns the phones' rasterizer on CanvasKit. An `assetId` is a file path. */
export async function createNodeRasterizer(
  runWorklet: WorkletRunner = async (worklet, ...parameters) => worklet(...parameters),
): Promise<SkiaRasterizer> {
  const { skia, typefaces } = await loadNodeSkia();
  return createSkiaRasterizer({
    skia,
    decodePhoto: decodePhotoFile,
    getTypefaces: async () => typefaces,
    runWorklet,
  });
}

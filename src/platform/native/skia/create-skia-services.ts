import { Skia } from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import type { Services } from '@/services/services';

import { SCENE_FONT_ASSETS } from '../../scene-fonts';
import { readBundledAsset } from '../bundled-assets';
import { loadTypefaces } from './load-typefaces';
import { createSkiaRasterizer, type PhotoDecoder } from './rasterizer';
import { createSceneView } from './scene-view';
import type { Typefaces } from './types';

export function createSkiaServices(
  decodePhoto: PhotoDecoder,
): Pick<Services, 'rasterizer' | 'SceneView'> {
  // Skia calls are synchronous. On a thread of their own, they delay neither touches nor the preview.
  const runtime = createWorkletRuntime({ name: 'rasterizer' });
  let typefaces: Promise<Typefaces> | null = null;

  function getTypefaces(): Promise<Typefaces> {
    typefaces ??= loadTypefaces(Skia, (fontWeight) =>
      readBundledAsset(SCENE_FONT_ASSETS[fontWeight]),
    ).catch((error: unknown) => {
      typefaces = null;
      throw error;
    });
    return typefaces;
  }

  return {
    rasterizer: createSkiaRasterizer({
      skia: Skia,
      decodePhoto,
      getTypefaces,
      runWorklet: (worklet, ...parameters) => runOnRuntimeAsync(runtime, worklet, ...parameters),
    }),
    SceneView: createSceneView(getTypefaces),
  };
}

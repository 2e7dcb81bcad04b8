import type { FontWeight, Scene } from '@/core/scene/types';

import { SCENE_FONT_ASSETS } from '../../scene-fonts';

const getFontFamily = (fontWeight: string): string => `scene-${fontWeight}`;

let pendingLoad: Promise<unknown> | null = null;

/** Registers the bundled font in this page or worker. A failed load is repeated by the next call. */
export async function loadSceneFonts(): Promise<void> {
  const { fonts } = globalThis.document ?? globalThis;
  pendingLoad ??= Promise.all(
    Object.entries(SCENE_FONT_ASSETS).map(async ([fontWeight, url]) =>
      fonts.add(await new FontFace(getFontFamily(fontWeight), `url("${url}")`).load()),
    ),
  );
  try {
    await pendingLoad;
  } catch (error) {
    pendingLoad = null;
    throw error;
  }
}

export async function loadRequiredFonts(scene: Scene): Promise<void> {
  if (scene.layers.some((layer) => layer.type === 'text')) await loadSceneFonts();
}

/** Turns off kerning and contextual glyphs, which Skia's `drawText` does not apply either. */
export function setCanvasFont(
  context: CanvasTextDrawingStyles,
  fontWeight: FontWeight,
  fontSize: number,
): void {
  context.font = `${fontSize}px ${getFontFamily(fontWeight)}, sans-serif`;
  context.fontKerning = 'none';
  context.textRendering = 'optimizeSpeed';
}

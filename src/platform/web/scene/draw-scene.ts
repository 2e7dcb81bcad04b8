import type { ImageLookup } from '@/core/scene/rasterizer';
import type { ImageLayer, Layer, Scene } from '@/core/scene/types';

import { getBitmap } from './bitmap-image';
import { setCanvasFont } from './canvas-fonts';

type Context = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

/** Above this scale the nearest mipmap level is the image itself, so building levels is wasted. */
const MAX_MIPMAP_SCALE = Math.SQRT1_2;

function drawBitmap(context: Context, bitmap: ImageBitmap, { matrix, gain = 1 }: ImageLayer): void {
  context.transform(...matrix);
  const { a, b, c, d } = context.getTransform();
  const scale = Math.min(Math.hypot(a, b) / bitmap.width, Math.hypot(c, d) / bitmap.height);
  context.imageSmoothingQuality = scale < MAX_MIPMAP_SCALE ? 'medium' : 'low';
  context.drawImage(bitmap, 0, 0, 1, 1);
  // Safari has no Canvas `filter`, so compositing applies the gain.
  context.globalAlpha = Math.abs(gain - 1);
  if (gain < 1) {
    context.fillRect(0, 0, 1, 1);
  } else if (gain > 1) {
    context.globalCompositeOperation = 'lighter';
    context.drawImage(bitmap, 0, 0, 1, 1);
  }
}

function drawLayer(context: Context, layer: Layer, getImage: ImageLookup): void {
  if (layer.type === 'image') {
    const image = getImage(layer.source);
    if (image) drawBitmap(context, getBitmap(image), layer);
    return;
  }
  context.fillStyle = layer.color;
  if (layer.type === 'text') {
    setCanvasFont(context, layer.fontWeight, layer.fontSize);
    context.fillText(layer.text, layer.x, layer.y);
    return;
  }
  const { x, y, width, height } = layer.rect;
  context.beginPath();
  context.roundRect(x, y, width, height, layer.cornerRadius);
  context.fill();
}

/** Draws `scene` scaled to the context's canvas. Text layers require `loadSceneFonts` first. */
export function drawScene(context: Context, scene: Scene, getImage: ImageLookup): void {
  const { width, height } = context.canvas;
  context.fillStyle = '#000000';
  context.fillRect(0, 0, width, height);
  for (const layer of scene.layers) {
    context.save();
    try {
      context.scale(width / scene.width, height / scene.height);
      drawLayer(context, layer, getImage);
    } finally {
      context.restore();
    }
  }
}

import type {
  FilterMode,
  FontHinting,
  MipmapMode,
  SkCanvas,
  SkFont,
  SkImage,
  SkPaint,
  SkTypeface,
} from '@shopify/react-native-skia';

import type { ImageLookup } from '@/core/scene/rasterizer';
import type { ImageLayer, Scene } from '@/core/scene/types';

import type { SceneResources, SkiaApi, SkiaRasterImage } from './types';

// The package's enums cannot be imported in Node. The annotations verify each value.
const LINEAR_FILTER: FilterMode.Linear = 1;
const LINEAR_MIPMAP: MipmapMode.Linear = 2;
const NO_HINTING: FontHinting.None = 0;

export function getLayerImages(scene: Scene, getImage: ImageLookup): (SkImage | null)[] {
  return scene.layers.map((layer) => {
    const image = layer.type === 'image' ? getImage(layer.source) : undefined;
    return image ? (image as SkiaRasterImage).skImage : null;
  });
}

/** Advances are proportional to `fontSize`, so one measurement holds at every output size. */
export function createFont(skia: SkiaApi, typeface: SkTypeface, fontSize: number): SkFont {
  'worklet';
  const font = skia.Font(typeface, fontSize);
  font.setHinting(NO_HINTING);
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  return font;
}

function drawImageLayer(
  skia: SkiaApi,
  canvas: SkCanvas,
  { matrix, gain }: ImageLayer,
  image: SkImage,
  paint: SkPaint,
): void {
  'worklet';
  if (gain !== undefined && gain !== 1) {
    // prettier-ignore
    const colorFilter = skia.ColorFilter.MakeMatrix([
      gain, 0, 0, 0, 0,
      0, gain, 0, 0, 0,
      0, 0, gain, 0, 0,
      0, 0, 0, 1, 0,
    ]);
    paint.setColorFilter(colorFilter);
    colorFilter.dispose();
  }
  const [a, b, c, d, e, f] = matrix;
  canvas.save();
  canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
  canvas.scale(1 / image.width(), 1 / image.height());
  // drawImageRectOptions uses a strict source rectangle, which disables mipmaps.
  canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, LINEAR_MIPMAP, paint);
  canvas.restore();
}

export function drawScene(
  skia: SkiaApi,
  canvas: SkCanvas,
  scene: Scene,
  { typefaces, layerImages }: SceneResources,
): void {
  'worklet';
  canvas.drawColor(skia.Color('#000000'));
  scene.layers.forEach((layer, layerIndex) => {
    const paint = skia.Paint();
    if (layer.type === 'image') {
      const image = layerImages[layerIndex];
      if (image) drawImageLayer(skia, canvas, layer, image, paint);
    } else if (layer.type === 'fill') {
      paint.setColor(skia.Color(layer.color));
      canvas.drawRRect(skia.RRectXY(layer.rect, layer.cornerRadius, layer.cornerRadius), paint);
    } else {
      const font = createFont(skia, typefaces[layer.fontWeight], layer.fontSize);
      paint.setColor(skia.Color(layer.color));
      canvas.drawText(layer.text, layer.x, layer.y, paint, font);
      font.dispose();
    }
    paint.dispose();
  });
}

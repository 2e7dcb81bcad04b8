import type { SkTypeface } from '@shopify/react-native-skia';

import type { FontWeight } from '@/core/scene/types';

import type { SkiaApi, Typefaces } from './types';

export async function loadTypefaces(
  skia: SkiaApi,
  readFont: (fontWeight: FontWeight) => Promise<Uint8Array>,
): Promise<Typefaces> {
  async function loadTypeface(fontWeight: FontWeight): Promise<SkTypeface> {
    const data = skia.Data.fromBytes(await readFont(fontWeight));
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new Error(`cannot parse the font of fontWeight ${fontWeight}`);
    return typeface;
  }

  const [medium, bold] = await Promise.all([loadTypeface('medium'), loadTypeface('bold')]);
  return { medium, bold };
}

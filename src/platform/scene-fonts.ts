import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

import type { FontWeight } from '@/core/scene/types';

/** Metro assets of the font that text layers use: a module id on phones, a URL on the web. */
export const SCENE_FONT_ASSETS: Record<FontWeight, number> = {
  medium: Inter_500Medium,
  bold: Inter_700Bold,
};

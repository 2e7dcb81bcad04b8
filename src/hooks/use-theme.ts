import { createContext, use } from 'react';

import { COLORS, type ColorScheme, type ThemeColors } from '@/constants/theme';

export interface Theme {
  readonly scheme: ColorScheme;
  readonly colors: ThemeColors;
}

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}

import { Appearance } from 'react-native';

import type { ColorScheme } from '@/constants/theme';

/** Applies the theme to the views that the system draws, such as the keyboard and share sheet. */
export function setSystemColorScheme(preference: ColorScheme | 'system'): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}

import type { ColorScheme } from '@/constants/theme';

/** Applies the theme to the controls that the browser draws, such as scroll bars and focus rings. */
export function setSystemColorScheme(preference: ColorScheme | 'system'): void {
  document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
}

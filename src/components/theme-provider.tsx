import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { COLORS } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/use-theme';
import { useStores } from '@/stores/stores-context';
import { setSystemColorScheme } from '@/utils/system-color-scheme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useStore(useStores().settings, (state) => state.themePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => setSystemColorScheme(preference), [preference]);
  useEffect(() => void setBackgroundColorAsync(COLORS[scheme].background), [scheme]);

  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}

import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { ToastHost } from '@/components/toast-host';
import { useEntitlementRefresh } from '@/hooks/use-entitlement-refresh';
import { useForegroundChange } from '@/hooks/use-foreground-change';
import { useRecognitionLifecycle } from '@/hooks/use-recognition-lifecycle';
import { useTheme } from '@/hooks/use-theme';
import { useStores } from '@/stores/stores-context';

import { InsecureOriginScreen } from './insecure-origin-screen';
import { useDoubleClickGuard } from './use-double-click-guard';

// These slide up but stay in the stack: iOS cannot present a native modal while a dialog closes.
const MODAL_ROUTE_PATTERN = /(^|\/)(picker|paywall|review|listen|find|export)$/;

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement {
  const { scheme, colors } = useTheme();
  const stores = useStores();
  const hasSettings = useStore(stores.settings, (state) => state.isLoaded);
  const hasEntitlement = useStore(stores.entitlement, (state) => state.isLoaded);
  const isReady = hasSettings && hasEntitlement;
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useDoubleClickGuard();
  useEntitlementRefresh();
  useRecognitionLifecycle();
  useForegroundChange((isForeground) => {
    // The system can end a background app or discard a hidden tab without notice.
    if (!isForeground) void stores.projects.getState().flushSaves();
  });
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // Undefined on phones.
  if ((globalThis as { isSecureContext?: boolean }).isSecureContext === false)
    return <InsecureOriginScreen />;
  return (
    <GestureHandlerRootView>
      <ThemeProvider
        value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <Stack
          // The navigator mounts at once, so that it keeps the URL that opened the app.
          screenLayout={({ children }) => <>{isReady && children}</>}
          screenOptions={({ route }) => ({
            headerShown: false,
            // The swipe-back gesture would compete with drags on markers, sliders and paths.
            fullScreenGestureEnabled: false,
            // An edge swipe would skip the question before unsaved markers or a selection are lost.
            gestureEnabled: !MODAL_ROUTE_PATTERN.test(route.name),
            animation: MODAL_ROUTE_PATTERN.test(route.name) ? 'slide_from_bottom' : 'default',
          })}
        />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

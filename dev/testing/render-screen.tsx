import { renderAsync } from '@testing-library/react-native';
import { ExpoRoot, Stack, useUnstableGlobalHref } from 'expo-router';
import { type ComponentType, type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/toast-host';
import { ServicesContext } from '@/services/services-context';
import { StoresContext } from '@/stores/stores-context';

import { createTestApp, type TestApp } from './create-test-app';

interface RenderScreenOptions {
  readonly app?: TestApp;
  /** The route's file in src/app without its extension, such as `project/[projectId]/review`. */
  readonly route?: string;
  /** Defaults to the path of `route`. */
  readonly url?: string;
}

interface RenderedScreen extends TestApp {
  /** Returns the current path and query. Every other route renders nothing. */
  getUrl(): string;
}

/** Renders a screen in the real router and providers. Query it with Testing Library's `screen`. */
export async function renderScreen(
  ScreenComponent: ComponentType,
  { app, route = 'index', url = `/${route.replace(/\/?index$/, '')}` }: RenderScreenOptions = {},
): Promise<RenderedScreen> {
  const testApp = app ?? (await createTestApp());
  let currentUrl = url;

  function TestLayout(): ReactElement {
    const href = useUnstableGlobalHref();
    useEffect(() => {
      currentUrl = href;
    }, [href]);
    return (
      <GestureHandlerRootView>
        <Stack screenOptions={{ headerShown: false }} />
        <ToastHost />
      </GestureHandlerRootView>
    );
  }

  const components: Record<string, ComponentType> = {
    './_layout.tsx': TestLayout,
    './index.tsx': () => null,
    './[...unmatched].tsx': () => null,
    [`./${route}.tsx`]: ScreenComponent,
  };
  const routeContext = Object.assign((path: string) => ({ default: components[path] }), {
    id: 'test',
    keys: () => Object.keys(components),
    resolve: (path: string) => path,
  });

  await renderAsync(
    <ServicesContext value={testApp.services}>
      <StoresContext value={testApp.stores}>
        <ExpoRoot context={routeContext} location={url} />
      </StoresContext>
    </ServicesContext>,
  );
  return { ...testApp, getUrl: () => currentUrl };
}

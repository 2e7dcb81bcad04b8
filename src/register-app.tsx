import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ThemeProvider } from '@/components/theme-provider';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { createStores, type Stores } from '@/stores/create-stores';
import { StoresContext } from '@/stores/stores-context';

const routeContext = require.context('./app');

interface AppOptions {
  /** Rendered above every screen, inside the providers. */
  readonly overlay?: ReactNode;
}

export function registerApp(services: Services, { overlay }: AppOptions = {}): Stores {
  const stores = createStores(services);
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <ThemeProvider>
          <ExpoRoot context={routeContext} />
          {overlay}
        </ThemeProvider>
      </StoresContext>
    </ServicesContext>
  ));
  return stores;
}

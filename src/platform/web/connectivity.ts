import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from '@/services/observer';

import { watchConnectivity } from '../connectivity';

/**
 * In Chromium, NetInfo reads `navigator.onLine` only at a change of `navigator.connection`, which
 * can precede the new value: https://github.com/react-native-netinfo/react-native-netinfo/issues/756
 */
export function watchBrowserConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  const controller = new AbortController();
  const { signal } = controller;
  signal.addEventListener('abort', watchConnectivity(listener));
  for (const type of ['online', 'offline']) {
    window.addEventListener(type, () => void NetInfo.refresh(), { signal });
  }
  return () => controller.abort();
}

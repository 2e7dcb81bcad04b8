import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from '@/services/observer';

let isConfigured = false;

export function watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  // The default reachability test polls a Google host. `configure` drops existing listeners.
  if (!isConfigured) NetInfo.configure({ reachabilityShouldRun: () => false });
  isConfigured = true;
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

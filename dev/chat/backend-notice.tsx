import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Dialog } from '@/components/dialog';
import { useStores } from '@/stores/stores-context';

import { fetchBackendStatus } from './backend-api';

/** Says what the dev server's backend lacks when Chats is first opened. */
export function BackendNotice(): ReactElement | null {
  const isStarted = useStore(useStores().chatSession, (state) => state.isStarted);
  const [problem, setProblem] = useState<string | null>(null);

  useEffect(() => {
    if (isStarted)
      void fetchBackendStatus(location.origin).then((status) => setProblem(status.problem));
  }, [isStarted]);

  return problem ? (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <Dialog title="Chats isn’t running" message={problem} onClose={() => setProblem(null)} />
    </SafeAreaProvider>
  ) : null;
}

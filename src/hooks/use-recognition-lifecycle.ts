import { useStore } from 'zustand';

import { useStores } from '@/stores/stores-context';

import { useForegroundChange } from './use-foreground-change';

export function useRecognitionLifecycle(): void {
  useForegroundChange(useStore(useStores().recognition, (state) => state.handleForegroundChange));
}

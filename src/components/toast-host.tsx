import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/stores/stores-context';

import { ToastRegion } from './toast-region';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;
const READING_MS_PER_CHARACTER = 55;

/** Announces and times the current toast. The root layout mounts it once. */
export function ToastHost(): ReactElement {
  const { toast, dismissToast } = useStore(useStores().toasts);

  useEffect(() => {
    if (!toast) return;
    // Does nothing in a browser, which announces the status region instead.
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = Math.max(
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
      toast.message.length * READING_MS_PER_CHARACTER,
    );
    const timeout = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);

  return <ToastRegion />;
}

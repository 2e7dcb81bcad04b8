import { useEffect, useEffectEvent } from 'react';

/** As on Android, only the newest listener runs: a dialog's before its screen's. */
const listeners = new Set<(event: NavigateEvent) => void>();

/**
 * The browser's Back and Forward run `onBack`, if given, instead of navigating. A browser lets a
 * page cancel one traversal for each user interaction, so a second press in a row navigates.
 */
export function useBrowserBack(onBack: (() => void) | undefined): void {
  const isEnabled = onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isEnabled) return;
    function handleNavigate(event: NavigateEvent): void {
      const isUserTraversal = event.navigationType === 'traverse' && event.userInitiated;
      if (!isUserTraversal || !event.cancelable || [...listeners].at(-1) !== handleNavigate) return;
      event.preventDefault();
      handleBack();
    }
    listeners.add(handleNavigate);
    window.navigation?.addEventListener('navigate', handleNavigate);
    return () => {
      listeners.delete(handleNavigate);
      window.navigation?.removeEventListener('navigate', handleNavigate);
    };
  }, [isEnabled]);
}

import { type Href, router, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

// The router queues an action, so the screen stays focused for a moment after it navigates.
const LOCK_DURATION_MS = 500;

export interface Navigate {
  push(href: Href): void;
  replace(href: Href): void;
  /** Pops to `href`, or replaces this screen when `href` is not in the stack. */
  dismissTo(href: Href): void;
  /** Opens `fallbackHref` when there is no previous screen, as after a reload. */
  goBack(fallbackHref?: Href): void;
}

/** Router actions that are ignored once this screen has navigated, until it has focus again. */
export function useNavigate(): Navigate {
  const navigation = useNavigation();
  const unlockTimeMsRef = useRef(0);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        unlockTimeMsRef.current = 0;
      }),
    [navigation],
  );

  function runOnce(navigate: () => void): void {
    if (!navigation.isFocused() || performance.now() < unlockTimeMsRef.current) return;
    unlockTimeMsRef.current = performance.now() + LOCK_DURATION_MS;
    navigate();
  }

  return {
    push: (href) => runOnce(() => router.push(href)),
    replace: (href) => runOnce(() => router.replace(href)),
    dismissTo: (href) => runOnce(() => router.dismissTo(href)),
    goBack: (fallbackHref = '/') =>
      runOnce(() => (router.canGoBack() ? router.back() : router.replace(fallbackHref))),
  };
}

import { useRef, useState } from 'react';

interface AsyncPress {
  readonly isBusy: boolean;
  handlePress(): void;
}

/** Ignores presses while `isLoading` is true or the promise that `onPress` returned is pending. */
export function useAsyncPress(onPress: () => unknown, isLoading = false): AsyncPress {
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before React commits `isPending`.
  const isPendingRef = useRef(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress(): void {
    if (isLoading || isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    void result.finally(() => updatePending(false));
  }

  return { isBusy: isLoading || isPending, handlePress };
}

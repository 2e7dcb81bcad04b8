import { useEffect, useEffectEvent, useState } from 'react';

interface AsyncValue<Value> {
  /** The last loaded value. It stays during a reload. */
  readonly value: Value | undefined;
  readonly hasFailed: boolean;
  reload(): void;
}

/** Calls `loadValue` on mount, when `key` changes and on `reload`. Stale results are dropped. */
export function useAsyncValue<Value>(
  loadValue: () => Promise<Value>,
  key?: unknown,
): AsyncValue<Value> {
  const [value, setValue] = useState<Value>();
  const [hasFailed, setHasFailed] = useState(false);
  const [reloadCount, setReloadCount] = useState(0);
  const startLoading = useEffectEvent(loadValue);

  useEffect(() => {
    let isCurrent = true;
    function setResult(loadedValue: Value | undefined, isFailure: boolean): void {
      if (!isCurrent) return;
      setValue(() => loadedValue);
      setHasFailed(isFailure);
    }
    startLoading().then(
      (loadedValue) => setResult(loadedValue, false),
      () => setResult(undefined, true),
    );
    return () => {
      isCurrent = false;
    };
  }, [key, reloadCount]);

  function reload(): void {
    setHasFailed(false);
    setReloadCount((count) => count + 1);
  }

  return { value, hasFailed, reload };
}

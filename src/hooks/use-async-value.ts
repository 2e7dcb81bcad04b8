import { useEffect, useEffectEvent, useState } from 'react';

interface AsyncValue<Value> {
  /** The last loaded value. It stays during a reload and after a failed one. */
  readonly value?: Value;
  readonly hasFailed: boolean;
  reload(): void;
}

/** Calls `loadValue` on mount, when `key` changes and on `reload`. Stale results are dropped. */
export function useAsyncValue<Value>(
  loadValue: () => Promise<Value>,
  key?: unknown,
): AsyncValue<Value> {
  const [result, setResult] = useState<{ value?: Value; hasFailed: boolean }>({ hasFailed: false });
  const [reloadCount, setReloadCount] = useState(0);
  const startLoading = useEffectEvent(loadValue);

  useEffect(() => {
    let isCurrent = true;
    startLoading().then(
      (value) => isCurrent && setResult({ value, hasFailed: false }),
      () => isCurrent && setResult(({ value }) => ({ value, hasFailed: true })),
    );
    return () => {
      isCurrent = false;
    };
  }, [key, reloadCount]);

  function reload(): void {
    setResult(({ value }) => ({ value, hasFailed: false }));
    setReloadCount((count) => count + 1);
  }

  return { ...result, reload };
}

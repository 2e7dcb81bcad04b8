import { useEffect, useState } from 'react';

import type { PhotoLibrary } from '@/services/photo-library';
import { useServices } from '@/services/services-context';

export interface LibraryQuery<Value> {
  /** The latest value. A failed refresh keeps it. */
  readonly value?: Value;
  readonly hasFailed: boolean;
  refreshValue(): void;
}

/** Runs `readValue`, a module-level function, now and after each change of the library. */
export function useLibraryQuery<Value>(
  readValue: (library: PhotoLibrary) => Promise<Value>,
): LibraryQuery<Value> {
  const { photoLibrary } = useServices();
  const [revision, setRevision] = useState(0);
  const [result, setResult] = useState<{ value?: Value; hasFailed: boolean }>({ hasFailed: false });

  useEffect(
    () => photoLibrary.subscribeToChanges(() => setRevision((previous) => previous + 1)),
    [photoLibrary],
  );

  useEffect(() => {
    let isCurrent = true;
    readValue(photoLibrary).then(
      (value) => isCurrent && setResult({ value, hasFailed: false }),
      () => isCurrent && setResult((previous) => ({ ...previous, hasFailed: true })),
    );
    return () => {
      isCurrent = false;
    };
  }, [photoLibrary, readValue, revision]);

  return { ...result, refreshValue: () => setRevision((previous) => previous + 1) };
}

import { useEffect, useEffectEvent } from 'react';

import type { PhotoLibrary } from '@/services/photo-library';
import { useServices } from '@/services/services-context';

import { useAsyncValue } from './use-async-value';

export type LibraryQuery<Value> = ReturnType<typeof useAsyncValue<Value>>;

/** Runs `readValue` on mount and after each change of the library. */
export function useLibraryQuery<Value>(
  readValue: (library: PhotoLibrary) => Promise<Value>,
): LibraryQuery<Value> {
  const { photoLibrary } = useServices();
  const query = useAsyncValue(() => readValue(photoLibrary));
  const reloadValue = useEffectEvent(query.reload);
  useEffect(() => photoLibrary.subscribeToChanges(() => reloadValue()), [photoLibrary]);
  return query;
}

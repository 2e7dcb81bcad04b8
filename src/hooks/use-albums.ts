import type { Album, PhotoLibrary } from '@/services/photo-library';

import { useLibraryQuery } from './use-library-query';

const listAlbums = (library: PhotoLibrary): Promise<Album[]> => library.listAlbums();

/** Returns undefined until the albums are loaded. */
export function useAlbums(): readonly Album[] | undefined {
  return useLibraryQuery(listAlbums).value;
}

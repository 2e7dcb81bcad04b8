import type { PhotoLibrary, PhotoPermission } from '@/services/photo-library';

import { type LibraryQuery, useLibraryQuery } from './use-library-query';

const getPermission = (library: PhotoLibrary): Promise<PhotoPermission> => library.getPermission();

export function usePhotoPermission(): LibraryQuery<PhotoPermission> {
  return useLibraryQuery(getPermission);
}

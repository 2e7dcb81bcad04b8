import type { Project, ProjectPhoto } from '../project/schema';

export type PhotoOrder = 'date' | 'reverse' | 'shuffle';

/** Undated photos come last and keep their order. */
function compareCaptureTimes(
  { takenAt: first }: ProjectPhoto,
  { takenAt: second }: ProjectPhoto,
): number {
  if (first === second) return 0;
  return second === null || (first !== null && first < second) ? -1 : 1;
}

function orderPhotos(photos: readonly ProjectPhoto[], order: PhotoOrder): ProjectPhoto[] {
  switch (order) {
    case 'date':
      return [...photos].sort(compareCaptureTimes);
    case 'reverse':
      return [...photos].reverse();
    case 'shuffle':
      return photos
        .map((photo) => ({ photo, rank: Math.random() }))
        .sort((first, second) => first.rank - second.rank)
        .map(({ photo }) => photo);
  }
}

/** Returns `project` itself when it has that order. A shuffle of two or more photos always differs. */
export function sortPhotos(project: Project, order: PhotoOrder): Project {
  const photos = orderPhotos(project.photos, order);
  if (photos.some((photo, index) => photo !== project.photos[index])) return { ...project, photos };
  return order === 'shuffle' && photos.length > 1 ? sortPhotos(project, order) : project;
}

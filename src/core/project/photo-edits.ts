import { createProjectPhoto } from './photos';
import type { PhotoInput, Project, ProjectPhoto } from './schema';

const NEXT_ROTATIONS = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

/** Returns `project` itself when `updatePhoto` changes no photo. */
export function updatePhotos(
  project: Project,
  photoIds: Iterable<string>,
  updatePhoto: (photo: ProjectPhoto) => ProjectPhoto,
): Project {
  const selectedIds = new Set(photoIds);
  const photos = project.photos.map((photo) =>
    selectedIds.has(photo.id) ? updatePhoto(photo) : photo,
  );
  return photos.every((photo, index) => photo === project.photos[index])
    ? project
    : { ...project, photos };
}

/** Appends the inputs whose asset is not in the project yet. */
export function addPhotos(
  project: Project,
  inputs: readonly PhotoInput[],
  createId: () => string,
): Project {
  const existingAssetIds = new Set(project.photos.map(({ assetId }) => assetId));
  const addedPhotos = inputs
    .filter(({ assetId }) => !existingAssetIds.has(assetId))
    .map((input) => createProjectPhoto(createId(), input, project.subjectType));
  return addedPhotos.length > 0
    ? { ...project, photos: [...project.photos, ...addedPhotos] }
    : project;
}

export function removePhoto(project: Project, photoId: string): Project {
  const photos = project.photos.filter(({ id }) => id !== photoId);
  return photos.length < project.photos.length ? { ...project, photos } : project;
}

/** Moves a photo so that its index becomes `targetIndex`. */
export function movePhoto(project: Project, photoId: string, targetIndex: number): Project {
  const sourceIndex = project.photos.findIndex(({ id }) => id === photoId);
  if (sourceIndex < 0 || sourceIndex === targetIndex || !project.photos[targetIndex])
    return project;
  const photos = [...project.photos];
  photos.splice(targetIndex, 0, ...photos.splice(sourceIndex, 1));
  return { ...project, photos };
}

export function rotatePhoto(project: Project, photoId: string): Project {
  return updatePhotos(project, [photoId], (photo) => ({
    ...photo,
    rotation: NEXT_ROTATIONS[photo.rotation],
  }));
}

export function skipPhotos(project: Project, photoIds: Iterable<string>): Project {
  return updatePhotos(project, photoIds, (photo) =>
    photo.alignStatus === 'skipped'
      ? photo
      : { ...photo, alignStatus: 'skipped', statusBeforeSkip: photo.alignStatus },
  );
}

export function unskipPhotos(project: Project, photoIds: Iterable<string>): Project {
  return updatePhotos(project, photoIds, (photo) => {
    const { statusBeforeSkip, ...otherFields } = photo;
    return statusBeforeSkip ? { ...otherFields, alignStatus: statusBeforeSkip } : photo;
  });
}

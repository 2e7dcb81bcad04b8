import type { Anchors } from '../geometry/types';
import type { AlignStatus, PhotoInput, Project, ProjectPhoto, SubjectType } from './schema';

export type AlignedPhoto = ProjectPhoto & { anchors: Anchors };

export function isIncluded(photo: ProjectPhoto): photo is AlignedPhoto {
  const { alignStatus, anchors } = photo;
  return (
    anchors !== null &&
    (alignStatus === 'auto' || alignStatus === 'manual' || alignStatus === 'needsReview')
  );
}

/** Returns the photos of the exported video, in order. */
export function getIncludedPhotos(
  project: Project,
  excludedAssetIds?: ReadonlySet<string>,
): AlignedPhoto[] {
  return project.photos.filter(isIncluded).filter(({ assetId }) => !excludedAssetIds?.has(assetId));
}

/** Returns the included photos and those that still wait for recognition. */
export function getPreviewPhotos(
  photos: readonly ProjectPhoto[],
  excludedAssetIds?: ReadonlySet<string>,
): ProjectPhoto[] {
  return photos.filter(
    (photo) =>
      (photo.alignStatus === 'pending' || isIncluded(photo)) &&
      !excludedAssetIds?.has(photo.assetId),
  );
}

export function countPhotosByStatus(photos: readonly ProjectPhoto[]): Record<AlignStatus, number> {
  const counts = { pending: 0, auto: 0, needsReview: 0, manual: 0, failed: 0, skipped: 0 };
  for (const { alignStatus } of photos) counts[alignStatus]++;
  return counts;
}

/** No recognizer exists for `custom`, so its photos are `failed` until the user places markers. */
export function getUnalignedStatus(subjectType: SubjectType): 'pending' | 'failed' {
  return subjectType === 'custom' ? 'failed' : 'pending';
}

export function createProjectPhoto(
  id: string,
  input: PhotoInput,
  subjectType: SubjectType,
): ProjectPhoto {
  // Fields are listed so that other library metadata, such as coordinates, is never stored.
  const { assetId, width, height, takenAt, placeName, isMetadataPending } = input;
  const alignStatus = getUnalignedStatus(subjectType);
  return {
    id,
    assetId,
    width,
    height,
    takenAt,
    placeName,
    ...(isMetadataPending && { isMetadataPending }),
    rotation: 0,
    alignStatus,
    anchors: null,
  };
}

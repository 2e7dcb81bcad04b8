import { type AssetRevision, formatRevision, hasRevisionSize } from '../photo/revision';
import { replaceActiveAlignment } from './alignment-edits';
import { updatePhotos } from './photo-edits';
import { getUnalignedStatus } from './photos';
import type { Project, ProjectPhoto } from './schema';

/**
 * Records the revision of each photo's asset. Where it has changed, an automatic alignment is
 * discarded. A manual one is kept for review, because a new revision can have the same pixels.
 */
export function applyAssetRevisions(
  project: Project,
  revisionsByAssetId: ReadonlyMap<string, AssetRevision | null>,
): Project {
  const changedAssetIds = new Set<string>();

  function applyRevision(photo: ProjectPhoto): ProjectPhoto {
    const revision = revisionsByAssetId.get(photo.assetId);
    if (!revision) return photo;
    const assetRevision = formatRevision(revision);
    if (photo.assetRevision === assetRevision) return photo;
    if (photo.assetRevision === undefined) return { ...photo, assetRevision };
    changedAssetIds.add(photo.assetId);
    // An aligned photo has its decoded size, which is more reliable than the library's.
    const { width, height } = hasRevisionSize(photo.assetRevision, revision) ? photo : revision;
    const fields = { assetRevision, width, height };
    if (photo.hasManualAnchors || (photo.statusBeforeSkip ?? photo.alignStatus) === 'manual') {
      return replaceActiveAlignment(photo, 'needsReview', { ...fields, hasManualAnchors: true });
    }
    const status = getUnalignedStatus(project.subjectType);
    return replaceActiveAlignment(photo, status, { ...fields, anchors: null });
  }

  const photoIds = project.photos.map(({ id }) => id);
  const updated = updatePhotos(project, photoIds, applyRevision);
  if (changedAssetIds.size === 0) return updated;
  const { subjectRef } = project;
  const isSubjectRefStale = subjectRef && changedAssetIds.has(subjectRef.assetId);
  return {
    ...updated,
    subjectRef: isSubjectRefStale ? { ...subjectRef, hasStaleAnchors: true } : subjectRef,
    // Share reuses an exported video until `updatedAt` changes.
    updatedAt: new Date().toISOString(),
  };
}

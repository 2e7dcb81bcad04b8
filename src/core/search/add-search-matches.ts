import { acceptPhotos, applyRecognitionResults, getSubjectKey } from '../project/alignment-edits';
import { addPhotos } from '../project/photo-edits';
import type { PhotoInput, Project } from '../project/schema';
import { CONFIDENCE_THRESHOLD, type RecognitionResult } from '../recognition/types';
import type { SearchMatch } from './search-library-by-subject';

/**
 * Appends `inputs` with the anchors of their `matches`. Ticking a weak match counts like Accept
 * all: it settles the photo and adds no identity reference.
 */
export function addSearchMatches(
  project: Project,
  matches: readonly SearchMatch[],
  inputs: readonly PhotoInput[],
  createId: () => string,
): Project {
  const matchesByAssetId = new Map(matches.map((match) => [match.asset.id, match]));
  const extendedProject = addPhotos(project, inputs, createId);
  const results: RecognitionResult[] = [];
  const reliablePhotoIds: string[] = [];
  for (const { id: photoId, assetId } of extendedProject.photos.slice(project.photos.length)) {
    const match = matchesByAssetId.get(assetId);
    if (!match) continue;
    const alignStatus = match.confidence >= CONFIDENCE_THRESHOLD ? 'auto' : 'needsReview';
    results.push({ photoId, alignStatus, anchors: match.anchors, photoSize: match.photoSize });
    if (match.hasReliableAnchors) reliablePhotoIds.push(photoId);
  }
  const alignedProject = applyRecognitionResults(extendedProject, getSubjectKey(project), results);
  return acceptPhotos(alignedProject, reliablePhotoIds);
}

import { denormalizePoint, getDistance } from '../geometry/point';
import type { Anchors, Size } from '../geometry/types';
import type { RecognitionResult } from '../recognition/types';
import { updatePhotos } from './photo-edits';
import { getUnalignedStatus } from './photos';
import type { Project, ProjectPhoto, Subject } from './schema';

const MIN_ANCHOR_DISTANCE_PX = 2;

/** Returns false for coincident or non-finite anchors, which define no transform. */
export function areAnchorsValid([left, right]: Anchors, photoSize: Size): boolean {
  const distance = getDistance(
    denormalizePoint(left, photoSize),
    denormalizePoint(right, photoSize),
  );
  return Number.isFinite(distance) && distance >= MIN_ANCHOR_DISTANCE_PX;
}

/** Returns true when recognition may write the photo's alignment. */
export function isAutomatic({ alignStatus, hasManualAnchors }: ProjectPhoto): boolean {
  return alignStatus !== 'manual' && alignStatus !== 'skipped' && !hasManualAnchors;
}

/** Identifies the subject that a recognition result was computed for. */
export function getSubjectKey({ subjectType, subjectText, subjectRef }: Subject): string {
  return JSON.stringify([subjectType, subjectText, subjectRef?.assetId, subjectRef?.anchors]);
}

function replaceAlignment(photo: ProjectPhoto, fields: Partial<ProjectPhoto>): ProjectPhoto {
  const { statusBeforeSkip, isBulkAccepted, hasManualAnchors, ...otherFields } = photo;
  return { ...otherFields, ...fields };
}

/** A skipped photo stays skipped, and has `status` when it is included again. */
export function replaceActiveAlignment(
  photo: ProjectPhoto,
  status: NonNullable<ProjectPhoto['statusBeforeSkip']>,
  fields: Partial<ProjectPhoto>,
): ProjectPhoto {
  const fieldName = photo.alignStatus === 'skipped' ? 'statusBeforeSkip' : 'alignStatus';
  return replaceAlignment(photo, { ...fields, [fieldName]: status });
}

/** Markers define upright, so the rotation is reset. `photoSize` corrects the library's size. */
export function saveManualAnchors(
  project: Project,
  photoId: string,
  anchors: Anchors,
  photoSize?: Size,
): Project {
  return updatePhotos(project, [photoId], (photo) => {
    const { width, height } = photoSize ?? photo;
    if (!areAnchorsValid(anchors, { width, height })) {
      throw new RangeError(
        `anchors must be ${MIN_ANCHOR_DISTANCE_PX} px apart, got ${JSON.stringify(anchors)}`,
      );
    }
    return replaceAlignment(photo, { alignStatus: 'manual', anchors, rotation: 0, width, height });
  });
}

/** Confirms the suggested anchors of `needsReview` photos. */
export function acceptPhotos(project: Project, photoIds: Iterable<string>): Project {
  return updatePhotos(project, photoIds, (photo) =>
    photo.alignStatus === 'needsReview'
      ? replaceAlignment(photo, { alignStatus: 'manual', isBulkAccepted: true })
      : photo,
  );
}

export function resetToAutomatic(project: Project, photoIds: Iterable<string>): Project {
  const alignStatus = getUnalignedStatus(project.subjectType);
  return updatePhotos(project, photoIds, (photo) =>
    replaceAlignment(photo, { alignStatus, anchors: null }),
  );
}

/** Discards every alignment and the subject size. Skipped photos stay skipped. */
export function changeSubject(project: Project, subject: Subject): Project {
  if (getSubjectKey(subject) === getSubjectKey(project)) return project;
  const status = getUnalignedStatus(subject.subjectType);
  const photos = project.photos.map((photo) =>
    replaceActiveAlignment(photo, status, { anchors: null }),
  );
  return { ...project, ...subject, framing: { ...project.framing, subjectSize: null }, photos };
}

/** Six decimals are 0.01 px in a 100 MP photo, and halve the stored size of the anchors. */
function roundAnchors([left, right]: Anchors): Anchors {
  const roundValue = (value: number): number => Math.round(value * 1e6) / 1e6;
  return [
    [roundValue(left[0]), roundValue(left[1])],
    [roundValue(right[0]), roundValue(right[1])],
  ];
}

/** Ignores results for another subject and for manual, skipped or removed photos. */
export function applyRecognitionResults(
  project: Project,
  subjectKey: string,
  results: readonly RecognitionResult[],
): Project {
  if (subjectKey !== getSubjectKey(project)) return project;
  const resultsById = new Map(results.map((result) => [result.photoId, result]));
  return updatePhotos(project, resultsById.keys(), (photo) => {
    const result = resultsById.get(photo.id);
    if (!result || !isAutomatic(photo)) return photo;
    const { width, height } = result.photoSize ?? photo;
    return result.anchors && areAnchorsValid(result.anchors, { width, height })
      ? {
          ...photo,
          width,
          height,
          alignStatus: result.alignStatus,
          anchors: roundAnchors(result.anchors),
        }
      : { ...photo, width, height, alignStatus: 'failed', anchors: null };
  });
}

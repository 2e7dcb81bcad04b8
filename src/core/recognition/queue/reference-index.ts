import { getMidpoint } from '../../geometry/point';
import type { Anchors } from '../../geometry/types';
import type { Project, ProjectPhoto } from '../../project/schema';
import { findCandidateAt } from '../subject-ref';
import type { Candidate, Detection, SubjectReference } from '../types';
import type { PhotoDetector } from './photo-detector';

const AUTOMATIC_REFERENCE_COUNT = 8;
const CONFIRMED_REFERENCE_COUNT = 4;

interface Entry {
  readonly timeMs: number;
  loadReference(): Promise<SubjectReference | null>;
}

/** The appearances of a project's subject, by capture time. */
export interface ReferenceIndex {
  /** Returns the user's choice, then confirmed and automatic references nearest to `timeMs`. */
  getReferences(timeMs: number): Promise<SubjectReference[]>;
  addReference(timeMs: number, detection: Detection, candidate: Candidate): void;
}

/** True when the user placed or checked the markers of this one photo. */
export function isConfirmed({ alignStatus, isBulkAccepted }: ProjectPhoto): boolean {
  return alignStatus === 'manual' && !isBulkAccepted;
}

/** A photo without a date counts as taken with the chosen one. The project's order breaks ties. */
export function getCaptureTimes({ photos, subjectRef }: Project): {
  timedPhotos: { photo: ProjectPhoto; timeMs: number }[];
  originTimeMs: number;
} {
  const originIndex = Math.max(
    0,
    photos.findIndex(({ assetId }) => assetId === subjectRef?.assetId),
  );
  const defaultTimeMs = Date.parse(photos[originIndex]?.takenAt ?? '') || 0;
  return {
    timedPhotos: photos.map((photo, index) => ({
      photo,
      timeMs: (Date.parse(photo.takenAt ?? '') || defaultTimeMs) + index,
    })),
    originTimeMs: defaultTimeMs + originIndex,
  };
}

function createReference({ candidates }: Detection, candidate: Candidate): SubjectReference {
  const { embedding, species } = candidate;
  return { embedding, species, otherCandidates: candidates.filter((other) => other !== candidate) };
}

/** Binary search in `entries`, which are sorted by time. */
function findInsertionIndex(entries: readonly Entry[], timeMs: number): number {
  let [startIndex, endIndex] = [0, entries.length];
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (entries[middleIndex]!.timeMs < timeMs) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return startIndex;
}

function insertEntry(entries: Entry[], timeMs: number, load: Entry['loadReference']): void {
  let loading: Promise<SubjectReference | null> | undefined;
  entries.splice(findInsertionIndex(entries, timeMs), 0, {
    timeMs,
    loadReference: () => (loading ??= load()),
  });
}

function findNearestEntries(entries: readonly Entry[], timeMs: number, count: number): Entry[] {
  const index = findInsertionIndex(entries, timeMs);
  return entries
    .slice(Math.max(0, index - count), index + count)
    .sort((first, second) => Math.abs(first.timeMs - timeMs) - Math.abs(second.timeMs - timeMs))
    .slice(0, count);
}

/**
 * Indexes the project's `auto` and confirmed photos, except `excludedPhotoIds`. A project stores no
 * embedding for them, so each is read from its cached detection when it is first needed.
 */
export function createReferenceIndex(
  project: Project,
  detectPhoto: PhotoDetector,
  excludedPhotoIds?: ReadonlySet<string>,
): ReferenceIndex {
  // A word has no appearance to compare.
  if (project.subjectType === 'text') {
    return { getReferences: async () => [], addReference: () => undefined };
  }

  async function findReference(
    assetId: string,
    anchors: Anchors,
  ): Promise<SubjectReference | null> {
    for (const effort of ['standard', 'thorough'] as const) {
      const detection = await detectPhoto(assetId, effort);
      if (!detection) return null;
      const candidate = findCandidateAt(detection, getMidpoint(...anchors));
      if (candidate) return createReference(detection, candidate);
    }
    return null;
  }

  const [chosenEntries, confirmedEntries, automaticEntries]: [Entry[], Entry[], Entry[]] = [
    [],
    [],
    [],
  ];
  const { subjectRef } = project;
  if (subjectRef) {
    const { assetId, anchors, embedding, species, hasStaleAnchors } = subjectRef;
    insertEntry(chosenEntries, 0, async () => ({
      ...(!hasStaleAnchors && (await findReference(assetId, anchors))),
      ...(embedding && { embedding: Float32Array.from(embedding) }),
      ...(species && { species }),
    }));
  }
  for (const { photo, timeMs } of getCaptureTimes(project).timedPhotos) {
    const { id, assetId, anchors, alignStatus } = photo;
    if (!anchors || excludedPhotoIds?.has(id)) continue;
    const loadReference = (): Promise<SubjectReference | null> => findReference(assetId, anchors);
    if (isConfirmed(photo)) insertEntry(confirmedEntries, timeMs, loadReference);
    else if (alignStatus === 'auto' && assetId !== subjectRef?.assetId) {
      insertEntry(automaticEntries, timeMs, loadReference);
    }
  }

  return {
    async getReferences(timeMs) {
      const entries = [
        ...chosenEntries,
        ...findNearestEntries(confirmedEntries, timeMs, CONFIRMED_REFERENCE_COUNT),
        ...findNearestEntries(automaticEntries, timeMs, AUTOMATIC_REFERENCE_COUNT),
      ];
      const references = await Promise.all(entries.map((entry) => entry.loadReference()));
      return references.filter((reference) => reference !== null);
    },
    addReference(timeMs, detection, candidate) {
      insertEntry(automaticEntries, timeMs, async () => createReference(detection, candidate));
    },
  };
}

import { getSubjectKey, isAutomatic } from './alignment-edits';
import type { Project } from './schema';

const MAX_STEP_COUNT = 100;

export interface History {
  readonly undoStack: readonly Project[];
  readonly redoStack: readonly Project[];
  /** Consecutive edits with this key form one step. */
  readonly groupKey: string | null;
}

export const EMPTY_HISTORY: History = { undoStack: [], redoStack: [], groupKey: null };

export function recordEdit(history: History, previous: Project, groupKey: string | null): History {
  if (groupKey !== null && groupKey === history.groupKey) return history;
  return {
    undoStack: [...history.undoStack, previous].slice(-MAX_STEP_COUNT),
    redoStack: [],
    groupKey,
  };
}

/** Returns the snapshot to restore and the history after that, or null at the end of the stack. */
export function stepHistory(
  { undoStack, redoStack }: History,
  current: Project,
  direction: 'undo' | 'redo',
): { snapshot: Project; history: History } | null {
  const snapshot = (direction === 'undo' ? undoStack : redoStack).at(-1);
  if (!snapshot) return null;
  const stacks =
    direction === 'undo'
      ? { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, current] }
      : { undoStack: [...undoStack, current], redoStack: redoStack.slice(0, -1) };
  return { snapshot, history: { ...stacks, groupKey: null } };
}

/** Restores the user's edits of `snapshot` and keeps what background work has added to `current`. */
export function restoreSnapshot(current: Project, snapshot: Project): Project {
  const hasSameSubject = getSubjectKey(current) === getSubjectKey(snapshot);
  const currentPhotos = new Map(current.photos.map((photo) => [photo.id, photo]));
  const photos = snapshot.photos.map((photo) => {
    const currentPhoto = currentPhotos.get(photo.id);
    if (!currentPhoto || currentPhoto === photo) return photo;
    const { width, height, takenAt, placeName, alignStatus, anchors } = currentPhoto;
    const hasNewerResult =
      hasSameSubject &&
      isAutomatic(photo) &&
      isAutomatic(currentPhoto) &&
      alignStatus !== 'pending';
    return {
      ...photo,
      width,
      height,
      takenAt,
      placeName,
      ...(hasNewerResult && { alignStatus, anchors }),
    };
  });
  return { ...snapshot, photos };
}

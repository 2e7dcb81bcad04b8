import type { Project } from '@/core/project/schema';

const SAVE_INTERVAL_MS = 400;
const RETRY_INTERVAL_MS = 3000;

export type ProjectEdit = (project: Project) => Project;

export interface ProjectAutosave {
  /** Saves at once, or at the end of the interval that the previous save started. */
  scheduleSave(projectId: string, edit: ProjectEdit): void;
  /** Edits that storage lacks, to be applied again to a record that another tab wrote. */
  getUnsavedEdits(projectId: string): readonly ProjectEdit[];
  flushSaves(): Promise<void>;
}

export function createProjectAutosave(
  saveProject: (projectId: string) => Promise<void>,
  onResult: (hasFailed: boolean) => void,
): ProjectAutosave {
  const unsavedEdits = new Map<string, readonly ProjectEdit[]>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const getUnsavedEdits = (projectId: string): readonly ProjectEdit[] =>
    unsavedEdits.get(projectId) ?? [];

  function startTimer(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      timer = undefined;
      void flushSaves();
    }, delayMs);
  }

  async function flushSaves(): Promise<void> {
    if (unsavedEdits.size === 0) return;
    const entries = [...unsavedEdits];
    unsavedEdits.clear();
    startTimer(SAVE_INTERVAL_MS);
    const results = await Promise.allSettled(entries.map(([projectId]) => saveProject(projectId)));
    const failedEntries = entries.filter((_, index) => results[index]?.status === 'rejected');
    for (const [projectId, edits] of failedEntries) {
      unsavedEdits.set(projectId, [...edits, ...getUnsavedEdits(projectId)]);
    }
    if (failedEntries.length > 0) startTimer(RETRY_INTERVAL_MS);
    onResult(failedEntries.length > 0);
  }

  return {
    getUnsavedEdits,
    flushSaves,
    scheduleSave(projectId, edit) {
      unsavedEdits.set(projectId, [...getUnsavedEdits(projectId), edit]);
      if (timer === undefined) void flushSaves();
    },
  };
}

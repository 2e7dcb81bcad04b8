import { createStore, type StoreApi } from 'zustand';

import { getPhotoLimit, type Tier } from '@/core/entitlement/limits';
import { AppError } from '@/core/errors';
import { applyRecognitionResults } from '@/core/project/alignment-edits';
import { createProject, type ProjectSettings } from '@/core/project/create-project';
import {
  EMPTY_HISTORY,
  type History,
  recordEdit,
  restoreSnapshot,
  stepHistory,
} from '@/core/project/history';
import { truncateProjectName } from '@/core/project/name';
import { type PhotoInput, type Project, projectSchema } from '@/core/project/schema';
import { type ProjectSummary, summarizeProject } from '@/core/project/summary';
import type { RecognitionResult } from '@/core/recognition/types';
import {
  deleteProjectRecord,
  getProjectIdFromKey,
  listProjectIds,
  type ProjectReadFailure,
  readProject,
  readSummary,
  writeProject,
} from '@/db/projects';
import type { Services } from '@/services/services';

import { createProjectAutosave, type ProjectEdit } from './project-autosave';

/** `photoLimit` means that nothing changed, because the project would grow past the tier's limit. */
export type EditOutcome = 'applied' | 'unchanged' | 'photoLimit';

export interface ProjectState {
  readonly isListLoaded: boolean;
  /** Most recently updated first. */
  readonly summaries: readonly ProjectSummary[];
  /** By project id. A `corrupt` or `newerVersion` record stays in storage until it is deleted. */
  readonly readFailures: Readonly<Record<string, ProjectReadFailure>>;
  /** Loaded projects by id. Those with pending photos are loaded at launch. */
  readonly projects: Readonly<Record<string, Project>>;
  readonly histories: Readonly<Record<string, History>>;
  /** True while edits exist only in memory because storage refuses them. */
  readonly hasSaveFailed: boolean;
  loadProject(projectId: string): Promise<Project | null>;
  /** Rejects with `storageFull`. */
  createProject(
    settings: ProjectSettings,
    photos: readonly PhotoInput[],
  ): Promise<Project | 'photoLimit'>;
  /** Rejects with `storageFull`. Returns null when the source cannot be read. */
  duplicateProject(projectId: string): Promise<Project | 'photoLimit' | null>;
  deleteProject(projectId: string): Promise<void>;
  /** Edits a loaded project. Edits with one `groupKey` are one undo step until `endEditGroup`. */
  editProject(projectId: string, edit: ProjectEdit, groupKey?: string): EditOutcome;
  endEditGroup(projectId: string): void;
  stepHistory(projectId: string, direction: 'undo' | 'redo'): EditOutcome;
  /** Applies the result of background work: no undo step, and `updatedAt` stays. */
  applyBackgroundEdit(projectId: string, edit: ProjectEdit): void;
  /** `subjectKey` is `getSubjectKey` of the project when the recognition started. */
  applyRecognitionResults(
    projectId: string,
    subjectKey: string,
    results: readonly RecognitionResult[],
  ): void;
  flushSaves(): Promise<void>;
}

export type ProjectStore = StoreApi<ProjectState>;

function omitKey<Value>(
  record: Readonly<Record<string, Value>>,
  key: string,
): Record<string, Value> {
  if (!(key in record)) return record;
  const { [key]: omittedValue, ...otherEntries } = record;
  return otherEntries;
}

function sortSummaries(summaries: ProjectSummary[]): ProjectSummary[] {
  return summaries.sort((first, second) =>
    first.updatedAt + first.id < second.updatedAt + second.id ? 1 : -1,
  );
}

/** Throws for an edit whose result could not be read back. Only changed photos are parsed. */
function validateEdit(previous: Project, next: Project): void {
  const previousPhotos = new Set(previous.photos === next.photos ? [] : previous.photos);
  const photos =
    previous.photos === next.photos
      ? []
      : next.photos.filter((photo) => !previousPhotos.has(photo));
  projectSchema.parse({ ...next, photos });
}

export function createProjectStore(
  { keyValueStore, createId }: Pick<Services, 'keyValueStore' | 'createId'>,
  getTier: () => Tier,
): ProjectStore {
  return createStore<ProjectState>((set, get) => {
    const autosave = createProjectAutosave(
      async (projectId) => {
        const project = get().projects[projectId];
        if (project) await writeProject(keyValueStore, project);
      },
      (hasSaveFailed) => set({ hasSaveFailed }),
    );

    function setRecord(
      projectId: string,
      record: Project | ProjectReadFailure,
      history?: History,
    ): void {
      const { projects, histories, readFailures } = get();
      const summaries = get().summaries.filter(({ id }) => id !== projectId);
      set({
        histories: history ? { ...histories, [projectId]: history } : histories,
        ...(typeof record === 'string'
          ? {
              summaries,
              projects: omitKey(projects, projectId),
              readFailures: { ...readFailures, [projectId]: record },
            }
          : {
              summaries: sortSummaries([summarizeProject(record), ...summaries]),
              projects: { ...projects, [projectId]: record },
              readFailures: omitKey(readFailures, projectId),
            }),
      });
    }

    /** `history` is given for a user's edit and omitted for background work. */
    function commitEdit(project: Project, edit: ProjectEdit, history?: History): EditOutcome {
      const edited = edit(project);
      if (edited === project) return 'unchanged';
      if (edited.photos.length > Math.max(project.photos.length, getPhotoLimit(getTier())))
        return 'photoLimit';
      validateEdit(project, edited);
      setRecord(
        project.id,
        history ? { ...edited, updatedAt: new Date().toISOString() } : edited,
        history,
      );
      autosave.scheduleSave(project.id, edit);
      return 'applied';
    }

    async function insertProject(project: Project): Promise<Project | 'photoLimit'> {
      if (project.photos.length > getPhotoLimit(getTier())) return 'photoLimit';
      projectSchema.parse(project);
      try {
        await writeProject(keyValueStore, project);
      } catch (cause) {
        await deleteProjectRecord(keyValueStore, project.id);
        throw new AppError('storageFull', `cannot write project ${project.id}`, { cause });
      }
      setRecord(project.id, project);
      return project;
    }

    async function loadList(): Promise<void> {
      const projectIds = await listProjectIds(keyValueStore);
      const records = await Promise.all(
        projectIds.map(async (id) => [id, await readSummary(keyValueStore, id)] as const),
      );
      const [summaries, readFailures] = [[...get().summaries], { ...get().readFailures }];
      for (const [projectId, record] of records) {
        if (projectId in get().projects || projectId in readFailures) continue;
        if (typeof record === 'string') readFailures[projectId] = record;
        else summaries.push(record);
      }
      set({ isListLoaded: true, summaries: sortSummaries(summaries), readFailures });
      for (const { id, hasPendingPhotos } of summaries) {
        if (hasPendingPhotos) await get().loadProject(id);
      }
    }

    /** Undo would revert the other tab's work, so the history is cleared. */
    async function mergeExternalChange(key: string): Promise<void> {
      const projectId = getProjectIdFromKey(key);
      if (projectId === null) return;
      const record = await readProject(keyValueStore, projectId);
      const merged =
        typeof record === 'string'
          ? record
          : autosave.getUnsavedEdits(projectId).reduce((project, edit) => edit(project), record);
      setRecord(projectId, merged, EMPTY_HISTORY);
    }

    void loadList();
    keyValueStore.subscribeToExternalChanges((key) => void mergeExternalChange(key));

    const getHistory = (projectId: string): History => get().histories[projectId] ?? EMPTY_HISTORY;

    return {
      isListLoaded: false,
      summaries: [],
      readFailures: {},
      projects: {},
      histories: {},
      hasSaveFailed: false,
      flushSaves: autosave.flushSaves,
      async loadProject(projectId) {
        if (!get().projects[projectId]) {
          const record = await readProject(keyValueStore, projectId);
          // A concurrent call may have loaded and edited the project during the read.
          if (!get().projects[projectId]) setRecord(projectId, record);
        }
        return get().projects[projectId] ?? null;
      },
      createProject: (settings, photos) => insertProject(createProject(settings, photos, createId)),
      async duplicateProject(projectId) {
        const source = await get().loadProject(projectId);
        if (!source) return null;
        const name = truncateProjectName(source.name, ' copy');
        const createdAt = new Date().toISOString();
        return insertProject({ ...source, id: createId(), name, createdAt, updatedAt: createdAt });
      },
      async deleteProject(projectId) {
        // Unloading comes first, so that no pending save or late result writes the record again.
        setRecord(projectId, 'notFound', EMPTY_HISTORY);
        await deleteProjectRecord(keyValueStore, projectId);
      },
      editProject(projectId, edit, groupKey) {
        const project = get().projects[projectId];
        if (!project) return 'unchanged';
        return commitEdit(
          project,
          edit,
          recordEdit(getHistory(projectId), project, groupKey ?? null),
        );
      },
      endEditGroup(projectId) {
        set({
          histories: {
            ...get().histories,
            [projectId]: { ...getHistory(projectId), groupKey: null },
          },
        });
      },
      stepHistory(projectId, direction) {
        const project = get().projects[projectId];
        const step = project && stepHistory(getHistory(projectId), project, direction);
        if (!project || !step) return 'unchanged';
        return commitEdit(
          project,
          (current) => restoreSnapshot(current, step.snapshot),
          step.history,
        );
      },
      applyBackgroundEdit(projectId, edit) {
        const project = get().projects[projectId];
        if (project) commitEdit(project, edit);
      },
      applyRecognitionResults(projectId, subjectKey, results) {
        get().applyBackgroundEdit(projectId, (project) =>
          applyRecognitionResults(project, subjectKey, results),
        );
      },
    };
  });
}

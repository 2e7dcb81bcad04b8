import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { Tier } from '@/core/entitlement/limits';
import { type ExportJob, isJobActive } from '@/core/export/job';
import {
  createExportJob,
  type ExportContext,
  runExportJob,
  type RunExportOptions,
} from '@/core/export/run-export-job';
import type { RequestedSettings } from '@/core/export/summary';
import {
  deleteExportJob,
  getJobIdFromKey,
  listExportJobs,
  readExportJob,
  writeExportJob,
} from '@/db/export-jobs';
import { listProjectIds } from '@/db/projects';
import type { Services } from '@/services/services';

import type { ProjectStore } from './project-store';

export interface ExportState {
  readonly isLoaded: boolean;
  /** Newest first. A failed job stays until it is deleted or its project is exported again. */
  readonly jobs: readonly ExportJob[];
  /** The jobs that are `done`. */
  readonly videos: readonly ExportJob[];
  /** The user's choices in this session, before the tier's limits. */
  readonly requestedSettings: RequestedSettings;
  updateSettings(settings: RequestedSettings): void;
  /**
   * Exports a loaded project with `requestedSettings`, and resolves with the finished job in any
   * state. Jobs run one at a time. A project that has an active job gets that job.
   */
  startExport(projectId: string, excludedAssetIds?: readonly string[]): Promise<ExportJob>;
  /** Cancels the job if it is active, then deletes its file and its record. */
  deleteExport(jobId: string): Promise<void>;
}

export type ExportStore = StoreApi<ExportState>;

type ExportServices = ExportContext &
  Pick<Services, 'createId' | 'keyValueStore' | 'keepScreenAwake'>;

interface ActiveExport {
  readonly projectId: string;
  readonly controller: AbortController;
  readonly result: Promise<ExportJob>;
}

export function createExportStore(
  services: ExportServices,
  projectStore: ProjectStore,
  getTier: () => Tier,
): ExportStore {
  const { keyValueStore, videoFileStore } = services;
  const activeExports = new Map<string, ActiveExport>();
  const runExclusively = pLimit(1);

  return createStore<ExportState>((set, get) => {
    function setJobs(jobs: ExportJob[]): void {
      jobs.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
      set({ jobs, videos: jobs.filter(({ state }) => state === 'done') });
    }

    const getOtherJobs = (jobId: string): ExportJob[] =>
      get().jobs.filter(({ id }) => id !== jobId);
    const putJob = (job: ExportJob): void => setJobs([job, ...getOtherJobs(job.id)]);

    /** A job whose deletion fails keeps its record, so the next launch deletes it. */
    async function deleteMatchingJobs(predicate: (job: ExportJob) => boolean): Promise<void> {
      await Promise.allSettled(
        get()
          .jobs.filter(predicate)
          .map(({ id }) => get().deleteExport(id)),
      );
    }

    /** The record is written before the file exists, so that no crash leaves an unlisted file. */
    async function runRecordedJob(
      queuedJob: ExportJob,
      options: RunExportOptions,
    ): Promise<ExportJob> {
      if (options.signal.aborted) return { ...queuedJob, state: 'cancelled' };
      try {
        await writeExportJob(keyValueStore, queuedJob);
        const job = await runExportJob(services, queuedJob, options);
        await writeExportJob(keyValueStore, job);
        return job;
      } catch (error) {
        await Promise.allSettled([videoFileStore.deleteFile(queuedJob.fileName)]);
        return {
          ...queuedJob,
          state: 'failed',
          errorCode: 'storageFull',
          errorMessage: String(error),
        };
      }
    }

    async function loadJobs(): Promise<void> {
      const records = await listExportJobs(keyValueStore);
      const projectIds = new Set(await listProjectIds(keyValueStore));
      const storedJobs = records
        .filter((record) => !get().jobs.some(({ id }) => id === record.id))
        .map((job): ExportJob =>
          isJobActive(job) ? { ...job, state: 'failed', errorCode: 'interrupted' } : job,
        );
      setJobs([...get().jobs, ...storedJobs]);
      set({ isLoaded: true });
      // The file of a job that runs in another browser tab is locked, so it is not deleted.
      const failedJobs = storedJobs.filter(({ state }) => state === 'failed');
      await Promise.allSettled(
        failedJobs.map(({ fileName }) => videoFileStore.deleteFile(fileName)),
      );
      await deleteMatchingJobs(
        (job) =>
          storedJobs.includes(job) && (job.state === 'cancelled' || !projectIds.has(job.projectId)),
      );
    }

    async function mergeExternalChange(key: string): Promise<void> {
      const jobId = getJobIdFromKey(key);
      if (jobId === null || activeExports.has(jobId)) return;
      const job = await readExportJob(keyValueStore, jobId);
      setJobs([...(job?.state === 'done' ? [job] : []), ...getOtherJobs(jobId)]);
    }

    void loadJobs();
    keyValueStore.subscribeToExternalChanges((key) => void mergeExternalChange(key));
    projectStore.subscribe(({ readFailures }, previous) => {
      if (readFailures === previous.readFailures) return;
      void deleteMatchingJobs(({ projectId }) => readFailures[projectId] === 'notFound');
    });

    return {
      isLoaded: false,
      jobs: [],
      videos: [],
      requestedSettings: {},
      updateSettings: (settings) =>
        set({ requestedSettings: { ...get().requestedSettings, ...settings } }),
      startExport(projectId, excludedAssetIds) {
        for (const active of activeExports.values()) {
          if (active.projectId === projectId && !active.controller.signal.aborted)
            return active.result;
        }
        const project = projectStore.getState().projects[projectId];
        if (!project) throw new RangeError(`projectId ${projectId} is not loaded`);
        void deleteMatchingJobs((job) => job.projectId === projectId && job.state === 'failed');

        const request = { project, tier: getTier(), requestedSettings: get().requestedSettings };
        const queuedJob = createExportJob(services.createId(), request);
        const controller = new AbortController();
        const options = { request, excludedAssetIds, signal: controller.signal, onUpdate: putJob };
        const result = runExclusively(async () => {
          const job = await services.keepScreenAwake(() => runRecordedJob(queuedJob, options));
          activeExports.delete(job.id);
          if (!controller.signal.aborted) putJob(job);
          return job;
        });
        activeExports.set(queuedJob.id, { projectId, controller, result });
        putJob(queuedJob);
        return result;
      },
      async deleteExport(jobId) {
        const job = get().jobs.find(({ id }) => id === jobId);
        if (!job) return;
        const active = activeExports.get(jobId);
        if (active) {
          active.controller.abort();
          putJob({ ...job, state: 'cancelled' });
          await active.result;
        }
        await videoFileStore.deleteFile(job.fileName);
        await deleteExportJob(keyValueStore, jobId);
        setJobs(getOtherJobs(jobId));
      },
    };
  });
}

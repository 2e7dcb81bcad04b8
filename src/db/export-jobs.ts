import { type ExportJob, exportJobSchema } from '@/core/export/job';
import type { KeyValueStore } from '@/services/key-value-store';

import { parseRecord } from './parse-record';

const JOB_PREFIX = 'export:';

export function getJobIdFromKey(key: string): string | null {
  return key.startsWith(JOB_PREFIX) ? key.slice(JOB_PREFIX.length) : null;
}

/** Returns null for an absent or invalid record. An invalid record stays in storage. */
export async function readExportJob(
  store: KeyValueStore,
  jobId: string,
): Promise<ExportJob | null> {
  return parseRecord(exportJobSchema, await store.getItem(JOB_PREFIX + jobId));
}

export async function listExportJobs(store: KeyValueStore): Promise<ExportJob[]> {
  const jobIds = (await store.getAllKeys()).flatMap((key) => getJobIdFromKey(key) ?? []);
  const jobs = await Promise.all(jobIds.map((jobId) => readExportJob(store, jobId)));
  return jobs.filter((job) => job !== null);
}

export function writeExportJob(store: KeyValueStore, job: ExportJob): Promise<void> {
  return store.setItem(JOB_PREFIX + job.id, JSON.stringify(job));
}

export function deleteExportJob(store: KeyValueStore, jobId: string): Promise<void> {
  return store.removeItem(JOB_PREFIX + jobId);
}

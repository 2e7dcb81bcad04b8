import * as z from 'zod/mini';

import { type Project, projectSchema, SCHEMA_VERSION } from '@/core/project/schema';
import {
  type ProjectSummary,
  projectSummarySchema,
  summarizeProject,
} from '@/core/project/summary';
import type { KeyValueStore } from '@/services/key-value-store';

import { parseRecord } from './parse-record';

const PROJECT_PREFIX = 'project:';
// One key for each summary: two tabs never write the same index entry for different projects.
const SUMMARY_PREFIX = 'project-summary:';

const newerRecordSchema = z.object({ schemaVersion: z.number().check(z.gt(SCHEMA_VERSION)) });

export type ProjectReadFailure = 'notFound' | 'corrupt' | 'newerVersion';

export function getProjectIdFromKey(key: string): string | null {
  return key.startsWith(PROJECT_PREFIX) ? key.slice(PROJECT_PREFIX.length) : null;
}

export async function listProjectIds(store: KeyValueStore): Promise<string[]> {
  return (await store.getAllKeys()).flatMap((key) => getProjectIdFromKey(key) ?? []);
}

export async function readProject(
  store: KeyValueStore,
  projectId: string,
): Promise<Project | ProjectReadFailure> {
  // Android rejects the read of a damaged or oversized row.
  const text = await store.getItem(PROJECT_PREFIX + projectId).catch(() => '');
  if (text === null) return 'notFound';
  const project = parseRecord(projectSchema, text);
  if (project?.id === projectId) return project;
  return parseRecord(newerRecordSchema, text) ? 'newerVersion' : 'corrupt';
}

/** Derives the summary from the project when its index entry is absent or invalid. */
export async function readSummary(
  store: KeyValueStore,
  projectId: string,
): Promise<ProjectSummary | ProjectReadFailure> {
  const summary = parseRecord(
    projectSummarySchema,
    await store.getItem(SUMMARY_PREFIX + projectId),
  );
  if (summary) return summary;
  const project = await readProject(store, projectId);
  return typeof project === 'string' ? project : summarizeProject(project);
}

export async function writeProject(store: KeyValueStore, project: Project): Promise<void> {
  await store.setItem(PROJECT_PREFIX + project.id, JSON.stringify(project));
  await store.setItem(SUMMARY_PREFIX + project.id, JSON.stringify(summarizeProject(project)));
}

export async function deleteProjectRecord(store: KeyValueStore, projectId: string): Promise<void> {
  await store.removeItem(PROJECT_PREFIX + projectId);
  await store.removeItem(SUMMARY_PREFIX + projectId);
}

import * as z from 'zod/mini';

import { getDurationMs } from '../timeline/timing';
import { getPreviewPhotos, isIncluded } from './photos';
import { photoSchema, type Project, projectSchema } from './schema';

export const projectSummarySchema = z.extend(
  z.pick(projectSchema, {
    schemaVersion: true,
    id: true,
    name: true,
    updatedAt: true,
    subjectType: true,
  }),
  {
    photoCount: z.number(),
    durationMs: z.number(),
    hasPendingPhotos: z.boolean(),
    coverPhoto: z.nullable(photoSchema),
  },
);

/** What the project list needs, so that it reads no whole project. */
export type ProjectSummary = z.infer<typeof projectSummarySchema>;

export function summarizeProject(project: Project): ProjectSummary {
  const { schemaVersion, id, name, updatedAt, subjectType, photos } = project;
  return {
    schemaVersion,
    id,
    name,
    updatedAt,
    subjectType,
    photoCount: photos.length,
    durationMs: getDurationMs(project, getPreviewPhotos(photos).length),
    hasPendingPhotos: photos.some(({ alignStatus }) => alignStatus === 'pending'),
    coverPhoto: photos.find(isIncluded) ?? photos[0] ?? null,
  };
}

// Usage: npm run render -- --job JOB.json --output VIDEO.mp4. See docs/export.md.
import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import * as z from 'zod/mini';

import { FRAME_RATES, RESOLUTIONS } from '@/core/export/types';
import { projectSchema } from '@/core/project/schema';

import { createProjectFromFiles } from './create-project-from-files';
import { downloadVideo, exportProject, IDLE_ROUTE } from './export-project';
import { runInBrowser } from './run-in-browser';

const pointSchema = z.tuple([z.number(), z.number()]);
const jobSchema = z.object({
  tier: z._default(z.enum(['free', 'trial', 'pro']), 'free'),
  resolution: z.optional(z.literal(RESOLUTIONS)),
  fps: z.optional(z.literal(FRAME_RATES)),
  bitrateMbps: z.optional(z.number()),
  project: z.optional(
    z.partial(
      z.omit(projectSchema, {
        schemaVersion: true,
        id: true,
        createdAt: true,
        updatedAt: true,
        photos: true,
      }),
    ),
  ),
  photos: z
    .array(z.object({ file: z.string(), anchors: z.optional(z.tuple([pointSchema, pointSchema])) }))
    .check(z.minLength(1)),
});

async function renderJob(): Promise<void> {
  const { job: jobPath, output: outputPath } = parseArgs({
    options: { job: { type: 'string' }, output: { type: 'string' } },
  }).values;
  if (!jobPath || !outputPath) throw new Error('usage: render --job JOB.json --output VIDEO.mp4');
  z.config(z.locales.en());
  const result = jobSchema.safeParse(JSON.parse(readFileSync(jobPath, 'utf8')));
  if (!result.success) throw new Error(`invalid job ${jobPath}:\n${z.prettifyError(result.error)}`);
  const { tier, project, photos, ...settings } = result.data;

  await runInBrowser(async (page) => {
    await page.evaluate((jobTier) => harness.setTier(jobTier), tier);
    const files = photos.map((photo) => ({
      ...photo,
      file: resolve(dirname(jobPath), photo.file),
    }));
    const projectId = await createProjectFromFiles(page, files, project);
    const { job, exportMs } = await exportProject(page, projectId, settings);
    await downloadVideo(page, job, outputPath);
    console.log(JSON.stringify({ exportMs: Math.round(exportMs) }));
  }, IDLE_ROUTE);
}

renderJob().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

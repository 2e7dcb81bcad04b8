import type { Page } from '@playwright/test';

import type { ExportJob } from '@/core/export/job';
import type { RequestedSettings } from '@/core/export/summary';

/** A route that shows no photo, so that nothing is decoded before or during a timed export. */
export const IDLE_ROUTE = '/settings';

/** Exports a loaded project through the export store. Throws unless the job is `done`. */
export async function exportProject(
  page: Page,
  projectId: string,
  settings: RequestedSettings = {},
): Promise<{ job: ExportJob; exportMs: number }> {
  const result = await page.evaluate(
    async (input) => {
      const { updateSettings, startExport } = harness.stores.exports.getState();
      updateSettings(input.settings);
      // The app does this when a project opens.
      await harness.services.videoWriter.prepare?.();
      const startTimeMs = performance.now();
      const job = await startExport(input.projectId);
      return { job, exportMs: performance.now() - startTimeMs };
    },
    { projectId, settings },
  );
  const { state, errorCode, errorMessage } = result.job;
  if (state !== 'done') throw new Error(`export ${state} with ${errorCode}: ${errorMessage}`);
  return result;
}

/** Saves the job's file as the Download button does. */
export async function downloadVideo(page: Page, job: ExportJob, outputPath: string): Promise<void> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.evaluate(async ({ fileName, title }) => {
      const { videoFileStore } = harness.services;
      const uri = await videoFileStore.getUri(fileName);
      if (!uri) throw new Error(`file ${fileName} does not exist`);
      await videoFileStore.saveVideo(uri, title);
    }, job),
  ]);
  await download.saveAs(outputPath);
}

import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { createSampleProject, getSamplePath } from '../../e2e/support/samples';

interface Activity {
  readonly name: string;
  /** The kill comes at a random time within this duration. */
  readonly durationMs: number;
  /** Resolves once the work is under way. */
  startActivity(page: Page, projectId: string): Promise<unknown>;
}

export const ACTIVITIES: readonly Activity[] = [
  {
    name: 'import',
    durationMs: 500,
    startActivity: (page) =>
      page.evaluate(
        async (base64) => {
          const blob = await (await fetch(`data:image/jpeg;base64,${base64}`)).blob();
          // Trailing bytes make the files distinct.
          const files = Array.from(
            { length: 30 },
            (_, index) => new File([blob, String(index)], `${index}.jpg`),
          );
          void harness.services.photoLibrary.importer!.importFiles(files);
        },
        readFileSync(getSamplePath('sign-01'), 'base64'),
      ),
  },
  {
    name: 'recognition',
    durationMs: 2500,
    startActivity: (page) =>
      createSampleProject(page, { photoCount: 10, alignment: 'recognition' }),
  },
  {
    name: 'editing',
    durationMs: 2500,
    startActivity: (page, projectId) =>
      page.evaluate(async (id) => {
        const { editProject } = harness.stores.projects.getState();
        // The name records the time of the last edit that reached storage.
        await new Promise((resolve) =>
          setInterval(
            () => resolve(editProject(id, (project) => ({ ...project, name: String(Date.now()) }))),
            30,
          ),
        );
      }, projectId),
  },
  {
    name: 'export',
    durationMs: 1200,
    startActivity: (page, projectId) =>
      page.evaluate((id) => void harness.stores.exports.getState().startExport(id), projectId),
  },
];

import type { Page } from '@playwright/test';

import type { Anchors } from '@/core/geometry/types';
import type { ProjectSettings } from '@/core/project/create-project';

import { importFiles } from './import-files';

export interface PhotoFile {
  readonly file: string;
  /** A photo without anchors goes through recognition. */
  readonly anchors?: Anchors;
}

/** Imports `photos` and returns the id of their project, once none of them is pending. */
export async function createProjectFromFiles(
  page: Page,
  photos: readonly PhotoFile[],
  settings: ProjectSettings = {},
): Promise<string> {
  const assetIds = await importFiles(
    page,
    photos.map(({ file }) => file),
  );
  const assets = assetIds.map((assetId, index) => ({ assetId, anchors: photos[index]?.anchors }));
  const projectId = await page.evaluate(
    (input) => harness.createAlignedProject(input.assets, input.settings),
    { assets, settings },
  );
  await page.evaluate((id) => harness.waitForRecognition(id), projectId);
  return projectId;
}

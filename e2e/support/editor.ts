import type { Locator, Page } from '@playwright/test';

import type { SampleProjectOptions } from '../../dev/harness/create-sample-project';
import { openApp } from './open-app';
import { createSampleProject } from './samples';

export const getButton = (parent: Page | Locator, name: string | RegExp) =>
  parent.getByRole('button', { name, exact: true });
export const getRadio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true });
export const getMenuItem = (page: Page, name: string) => page.getByRole('menuitem', { name });
export const getFilmstripItem = (page: Page, position: number) =>
  getButton(page, new RegExp(`^Photo ${position},`));
export const getPreview = (page: Page) => page.getByRole('img', { name: 'Video preview' });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Reduce Motion makes the preview start paused. */
export async function openEditor(page: Page, projectId: string) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto(`/project/${projectId}`);
  await getPreview(page).locator('canvas').waitFor();
}

export async function openSampleEditor(page: Page, options: SampleProjectOptions) {
  await openApp(page, '/', { tier: 'trial' });
  await openEditor(page, await createSampleProject(page, options));
}

/** Returns the project of the current route. */
export function readOpenProject(page: Page) {
  return page.evaluate(() =>
    harness.stores.projects.getState().loadProject(location.pathname.split('/')[2]!),
  );
}

/** Drags through `points`, which are in 0..1 of the preview. */
export async function dragOnPreview(page: Page, points: [number, number][]) {
  const box = (await getPreview(page).boundingBox())!;
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: index ? 8 : 1 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

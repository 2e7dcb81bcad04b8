import { expect, type Page } from '@playwright/test';

import type { Point } from '@/core/geometry/types';

import { getButton } from './editor';

export function readPhotos(page: Page, projectId: string) {
  return page.evaluate(async (id) => {
    const project = await harness.stores.projects.getState().loadProject(id);
    return project?.photos ?? [];
  }, projectId);
}

export async function expectStatuses(page: Page, projectId: string, expected: string[]) {
  await expect
    .poll(async () => (await readPhotos(page, projectId)).map(({ alignStatus }) => alignStatus))
    .toEqual(expected);
}

export async function getMarkerCenter(page: Page, name: string): Promise<Point> {
  const box = await getButton(page, `${name} marker`).boundingBox();
  if (!box) throw new Error(`marker ${name} is not visible`);
  return [box.x + box.width / 2, box.y + box.height / 2];
}

/** Leaves the mouse button down. */
export async function startMarkerDrag(page: Page, name: string, target: Point) {
  await page.mouse.move(...(await getMarkerCenter(page, name)));
  await page.mouse.down();
  await page.mouse.move(...target, { steps: 4 });
}

export async function expectMarkerAt(page: Page, name: string, [x, y]: Point) {
  await expect
    .poll(() => getMarkerCenter(page, name))
    .toEqual([expect.closeTo(x, 0), expect.closeTo(y, 0)]);
}

/** Resolves once the photo is shown and accepts taps. */
export async function waitForStage(page: Page) {
  await expect(page.getByRole('group', { name: 'Photo', exact: true })).toHaveAttribute(
    'aria-busy',
    'false',
  );
}

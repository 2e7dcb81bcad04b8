import type { Page } from '@playwright/test';

import { importFiles } from '../dev/harness/import-files';
import { getButton, getMenuItem } from './support/editor';
import { expectAccessible } from './support/expect-accessible';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { getSamplePath } from './support/samples';

const getAvailability = (page: Page, assetIds: string[]) =>
  page.evaluate((ids) => harness.services.photoLibrary.getAvailability(ids), assetIds);

/** The `custom` subject starts no recognition. */
function createProjects(page: Page, names: string[], assetIds: string[]) {
  const photos = assetIds.map((assetId) => ({
    assetId,
    width: 900,
    height: 1200,
    takenAt: null,
    placeName: null,
  }));
  return page.evaluate(
    async (request) => {
      const { createProject } = harness.stores.projects.getState();
      for (const name of request.names) {
        await createProject({ name, subjectType: 'custom' }, request.photos);
      }
    },
    { names, photos },
  );
}

test('Welcome shows on the first launch only', async ({ page }) => {
  await page.goto('/');
  await page.waitForFunction(() => document.querySelector('video')?.currentTime);
  await getButton(page, 'Pause video').click();
  await expect(getButton(page, 'Play video')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Start').press('Enter');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await page.goto('/welcome');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(page).toHaveTitle('Beatlock');
});

test('acceptance 12: a project is deleted after confirmation and its photos stay', async ({
  page,
}) => {
  await openApp(page);
  const assetIds = await importFiles(page, ['pet-01', 'pet-02'].map(getSamplePath));
  await createProjects(page, ['Puppy year', 'Park days'], assetIds);

  await getButton(page, 'Options for Puppy year').press('Enter');
  await getMenuItem(page, 'Delete').press('Enter');
  await expect(page.getByRole('dialog', { name: 'Delete “Puppy year”?' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectAccessible(page);

  const { y } = (await getButton(page, /^Puppy year/).boundingBox())!;
  // The first swipe returns to its start, and must neither open nor delete the project.
  for (const endX of [300, 120]) {
    await page.mouse.move(300, y + 30);
    await page.mouse.down();
    for (const x of [200, endX]) await page.mouse.move(x, y + 30, { steps: 5 });
    await page.mouse.up();
  }
  await getButton(page, 'Delete').click();
  await expect(getButton(page, /^Park days/)).toBeVisible();
  await expect(page.getByText('Puppy year')).toHaveCount(0);

  await page.reload();
  await expect(getButton(page, /^Park days/)).toBeVisible();
  await expect(page.getByText('Puppy year')).toHaveCount(0);
  expect(await getAvailability(page, assetIds)).toEqual(['available', 'available']);
});

test('a list of 200 projects mounts only the rows near the viewport', async ({ page }) => {
  await openApp(page, '/unknown');
  const names = Array.from({ length: 200 }, (_, index) => `Project ${index}`);
  await createProjects(page, names, ['sign-01']);
  await getButton(page, 'Go to projects').click();
  const cards = getButton(page, /^Project \d+/);
  await expect(cards.nth(7)).toBeVisible();
  expect(await cards.count()).toBeLessThan(30);

  // This row is too low for a menu below it.
  await getButton(page, /^Options for/)
    .nth(7)
    .click();
  await expect(getMenuItem(page, 'Delete')).toBeInViewport({ ratio: 0.9 });
});

test('removing an added photo names the projects that use it', async ({ page }) => {
  await openApp(page, '/settings');
  const assetIds = await importFiles(page, [getSamplePath('pet-01')]);
  await createProjects(page, ['Puppy <b>year</b>'], assetIds);
  await createProjects(page, ['Signs'], ['sign-01']);
  await getButton(page, /^Added photos/).click();
  await page.getByRole('checkbox').press('Space');
  await getButton(page, 'Remove 1 photo').click();
  await expect(page.getByRole('dialog')).toContainText('missing from “Puppy <b>year</b>”.');
  await getButton(page, 'Remove').click();
  await expect(page.getByText('No added photos')).toBeVisible();
  expect(await getAvailability(page, assetIds)).toEqual(['missing']);
});

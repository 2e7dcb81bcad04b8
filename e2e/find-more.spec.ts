import { getButton, getMenuItem } from './support/editor';
import { expectAccessible } from './support/expect-accessible';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { createSampleProject, getSamplePhotos } from './support/samples';

test('Find more adds aligned matches up to the free limit, with retry, pause, cache and undo', async ({
  page,
  context,
}) => {
  const loadedModels = new Set();
  let areModelsAvailable = false;
  await context.route('**/*.onnx', (route) => {
    loadedModels.add(
      route
        .request()
        .url()
        .match(/models\/([a-z-]+)/)[1],
    );
    return areModelsAvailable ? route.continue() : route.abort();
  });
  await openApp(page);
  const projectId = await createSampleProject(page, { photoCount: 8 });
  await page.goto(`/project/${projectId}/find`);

  // These dates hold two regular photos, one of two people and one with two equal faces.
  const [firstDay, lastDay] = [8, 11].map((index) =>
    getSamplePhotos('person')[index].takenAt.slice(0, 10),
  );
  await getButton(page, 'Look in, All photos').click();
  await getMenuItem(page, 'Sample person').click();
  await page.getByRole('switch', { name: 'Only between two dates' }).click();
  await page.getByLabel('From', { exact: true }).fill(firstDay);
  await page.getByLabel('To', { exact: true }).fill(lastDay);
  await expectAccessible(page);
  await getButton(page, 'Search').click();

  await expect(page.getByText('The search couldn’t start.')).toBeVisible();
  areModelsAvailable = true;
  await getButton(page, 'Retry').click();
  await getButton(page, 'Pause').click();
  await expect(page.getByText(/^Paused at \d of 4 photos$/)).toBeVisible();
  await getButton(page, 'Resume').click();
  await page.getByText('Searched 4 photos').waitFor({ timeout: 120_000 });
  await expect(page.getByRole('checkbox', { name: /^Matches/ })).toHaveCount(3);
  await expect(page.getByRole('checkbox', { name: /^Not sure/ })).toHaveCount(1);
  expect([...loadedModels].sort()).toEqual(['face-detector', 'face-embedding', 'face-mesh']);
  expect(
    await page.evaluate(() => harness.services.cacheStore.getByteCount('search')),
  ).toBeGreaterThan(0);
  await expectAccessible(page);

  await getButton(page, 'Select all, Matches').click();
  await expect(page.getByText('Free projects hold 10 photos')).toBeVisible();
  await getButton(page, 'Not now').click();
  await getButton(page, 'Add 2 photos').dblclick();
  await expect(page).toHaveURL(`/project/${projectId}`);
  const getAddedPhotos = () =>
    page.evaluate(
      (id) => harness.stores.projects.getState().projects[id].photos.slice(8),
      projectId,
    );
  expect(await getAddedPhotos()).toMatchObject(
    getSamplePhotos('person')
      .slice(9, 11)
      .map(({ id, anchors }) => ({
        assetId: id,
        alignStatus: 'auto',
        anchors: anchors.map((point) => point.map((value) => expect.closeTo(value, 2))),
      })),
  );
  await getButton(page, 'Undo').last().click();
  expect(await getAddedPhotos()).toEqual([]);
});

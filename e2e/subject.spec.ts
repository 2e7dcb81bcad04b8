import { getButton, getRadio } from './support/editor';
import { expectAccessible } from './support/expect-accessible';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { getPhotoCell, getSamplePhotos, openAlbum } from './support/samples';

test('the face tapped on the first photo that has one becomes the subject of a new project', async ({
  page,
}) => {
  await openApp(page, '/');
  await getButton(page, /^New/).first().click();
  await openAlbum(page, 'Sample person');
  for (const position of [14, 11, 2]) await getPhotoCell(page, position).click();
  await getButton(page, 'Next').click();

  await expect(page.getByText('Tap the person to follow')).toBeVisible();
  await expect(page.getByText('Photo 2 of 3')).toBeVisible();
  const photo = page.getByRole('radiogroup', { name: 'Photo 2' });
  const { width, height } = (await photo.boundingBox())!;
  const [x, y] = getSamplePhotos('person')[10]!.anchors![0];
  await photo.click({ position: { x: x * width, y: y * height } });
  await expectAccessible(page);
  await getButton(page, 'Continue').dblclick();

  await page.waitForURL(/\/project\/[^/]+$/);
  const project = await page.evaluate(() =>
    harness.waitForRecognition(location.pathname.replace('/project/', '')),
  );
  expect(project.photos.map(({ alignStatus, placeName }) => [alignStatus, placeName])).toEqual([
    ['failed', 'Tucson'],
    ['auto', 'Innsbruck'],
    ['auto', 'Lisbon'],
  ]);
  expect(project.photos[1]!.anchors![0][0]).toBeCloseTo(x, 2);
  expect(JSON.stringify(project)).not.toMatch(/latitude|gps/);
  expect(await page.evaluate(() => harness.stores.projects.getState().summaries.length)).toBe(1);
  const editorUrl = page.url();
  await page.goForward();
  await expect(page.getByText('No photos selected')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(editorUrl);
  await expect(getButton(page, 'Export')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/');
});

test('Anything opens Review, from which Back leads to the editor and then to Projects', async ({
  page,
}) => {
  await openApp(page, '/');
  await getButton(page, /^New/).first().click();
  await getPhotoCell(page, 1).click();
  await getButton(page, 'Next').click();
  await getRadio(page, 'Anything').click();
  await getButton(page, 'Place markers').click();
  await expect(page).toHaveURL(/\/review\?photoId=/);
  await page.goBack();
  await expect(page).toHaveURL(/\/project\/[^/]+$/);
  await page.goBack();
  await expect(page).toHaveURL('/');
});

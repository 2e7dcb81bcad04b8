import { probeStreams } from '../dev/testing/video-file';
import {
  getButton,
  getFilmstripItem,
  getRadio,
  openSampleEditor,
  readOpenProject,
} from './support/editor';
import { exportThroughScreen } from './support/export';
import { expect, test } from './support/fixtures';

test('an edit under a full storage quota is reported, and saved once there is space', async ({
  page,
}) => {
  await openSampleEditor(page, { photoCount: 1 });
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(length));
      } catch (error) {
        if (error.name !== 'QuotaExceededError') throw error;
      }
    }
  });
  await getRadio(page, 'Quarter').click();
  const message = page.getByText('your latest changes aren’t saved');
  await expect(message).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('filler'));
  await expect(message).toBeHidden();
  await page.reload();
  await expect(getRadio(page, 'Quarter')).toBeChecked();
});

test('two tabs edit one project without losing an edit, beside a corrupt and a newer record', async ({
  page,
  context,
}) => {
  await openSampleEditor(page, { photoCount: 2 });
  const records = {
    'project:corrupt': '{"schemaVersion":1,"pho',
    'project:newer': '{"schemaVersion":2}',
  };
  await page.evaluate((values) => void Object.assign(localStorage, values), records);
  const otherPage = await context.newPage();
  await otherPage.goto(page.url());
  await getRadio(otherPage, 'Full beat').click();
  await getFilmstripItem(page, 2).click();
  await getButton(page, 'Skip').click();
  await expect(getButton(otherPage, 'Photo 2, Skipped')).toBeVisible();
  expect(await readOpenProject(page)).toMatchObject({ beatDivision: 'full' });

  await otherPage.goto('/project/newer');
  await expect(
    otherPage.getByRole('heading', { name: 'Update Beatlock to open this' }),
  ).toBeVisible();
  await getButton(otherPage, 'Go to projects').click();
  await expect(getButton(otherPage, /^Sample person/)).toBeVisible();
  await expect(otherPage.getByText(/can’t be opened/)).toBeVisible();
  expect(await otherPage.evaluate(() => ({ ...localStorage }))).toMatchObject(records);
});

test('a project is edited and exported after the network drops', async ({ page, context }) => {
  await openSampleEditor(page, { photoCount: 2, settings: { aspect: '1:1', repeatCount: 1 } });
  await page.evaluate(() => harness.services.videoWriter.prepare());
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await getRadio(page, 'Full beat').click();
  await getButton(page, 'Export').click();
  expect(probeStreams(await exportThroughScreen(page))).toMatchObject([{ nb_frames: '30' }]);
});

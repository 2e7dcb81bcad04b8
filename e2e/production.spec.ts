import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { buildWebApp } from '../dev/harness/build-web-app';
import { probeStreams } from '../dev/testing/video-file';
import { getButton, getRadio } from './support/editor';
import { expect, test } from './support/fixtures';
import { getSamplePath } from './support/samples';

const MAX_TAB_COUNT = 60;

test.use({
  buildDirectory: [
    async ({}, provide) => provide(buildWebApp('production')),
    { scope: 'test', timeout: 0 },
  ],
});

async function activateByKeyboard(control, key = 'Enter') {
  await expect(control).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await control.page().keyboard.press(key);
}

test('the production build starts with at most 1 MB of JavaScript and makes a video by keyboard alone', async ({
  page,
  buildDirectory,
}) => {
  const scriptPaths = new Set();
  page.on(
    'request',
    (request) => request.url().endsWith('.js') && scriptPaths.add(new URL(request.url()).pathname),
  );
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  await activateByKeyboard(getButton(page, 'Start'));
  await page.getByText('No projects yet').waitFor();
  const byteCount = [...scriptPaths].reduce(
    (sum, path) => sum + gzipSync(readFileSync(buildDirectory + path)).length,
    0,
  );
  console.log(`compressed JavaScript of the first screen: ${byteCount} bytes`);
  expect(byteCount).toBeLessThanOrEqual(1e6);
  expect(await page.evaluate(() => 'harness' in globalThis)).toBe(false);

  await activateByKeyboard(getButton(page, 'Pro'));
  await expect(page.getByText(/Purchases (are not|aren’t) available/)).toBeVisible();
  await page.keyboard.press('Escape');
  await activateByKeyboard(getButton(page, 'New project').first());
  const fileChooser = page.waitForEvent('filechooser');
  await activateByKeyboard(getButton(page, 'Choose photos'));
  await (await fileChooser).setFiles(['person-01', 'person-02'].map(getSamplePath));
  await page.getByText('2/10').waitFor();
  await activateByKeyboard(getButton(page, 'Next'));
  await activateByKeyboard(getRadio(page, 'Face 1'), 'Space');
  await activateByKeyboard(getButton(page, 'Continue'));
  await expect(getButton(page, /^Photo \d, Aligned$/)).toHaveCount(2);
  await activateByKeyboard(getButton(page, 'Export'));
  await activateByKeyboard(getButton(page, 'Export video'));
  const download = page.waitForEvent('download', { timeout: 0 });
  await activateByKeyboard(getButton(page, 'Download'));
  expect(probeStreams(await (await download).path())).toMatchObject([
    { codec_name: 'h264', width: 1080, height: 1920, nb_frames: '300' },
  ]);
});

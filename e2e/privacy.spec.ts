import { readFileSync } from 'node:fs';

import type { Request } from '@playwright/test';

import { ROOT_DIRECTORY } from '../dev/harness/environment';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { createProjectThroughScreens } from './support/samples';

test('making a video only reads from the app’s own origin, and never loads Firebase', async ({
  page,
  context,
  baseURL,
}) => {
  const requests: Request[] = [];
  context.on('request', (request) => requests.push(request));
  const getUrls = () =>
    requests
      .map((request) => new URL(request.url()))
      .filter(({ protocol }) => protocol !== 'data:');
  const hasLoadedFirebase = () =>
    getUrls()
      .filter(({ pathname }) => pathname.endsWith('.js'))
      .some(({ pathname }) =>
        readFileSync(`${ROOT_DIRECTORY}/dev/dist${pathname}`).includes('@firebase/'),
      );

  await openApp(page, '/picker');
  await createProjectThroughScreens(page, { photoCount: 2 });
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await page.getByRole('radio', { name: '720p' }).click();
  await page.getByRole('button', { name: 'Export video' }).click();
  await page.getByRole('button', { name: 'Send to chat' }).waitFor();

  expect(new Set(getUrls().map(({ origin }) => origin))).toEqual(new Set([baseURL]));
  expect(new Set(requests.map((request) => request.method()))).toEqual(new Set(['GET']));
  expect(hasLoadedFirebase()).toBe(false);
  await page.getByRole('button', { name: 'Send to chat' }).click();
  await expect.poll(hasLoadedFirebase).toBe(true);
});

import { test as baseTest, expect } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/harness/environment';
import { serveDirectory } from '../../dev/harness/serve-directory';

/** Serves the dev build, and fails a test whose page throws an uncaught exception. */
export const test = baseTest.extend({
  baseURL: async ({}, provide) => {
    const server = await serveDirectory(`${ROOT_DIRECTORY}/dev/dist`);
    await provide(server.url);
    server.close();
  },
  page: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

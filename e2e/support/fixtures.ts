import { test as baseTest, expect } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/harness/environment';
import { serveDirectory } from '../../dev/harness/serve-directory';

/** Serves a web build, and fails a test whose page throws an uncaught exception. */
export const test = baseTest.extend({
  buildDirectory: [`${ROOT_DIRECTORY}/dev/dist`, { option: true }],
  baseURL: async ({ buildDirectory }, provide) => {
    const server = await serveDirectory(buildDirectory);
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

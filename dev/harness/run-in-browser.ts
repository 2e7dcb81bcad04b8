import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';
import type { RequestHandler } from 'express';

import { buildWebApp } from './build-web-app';
import { CHROMIUM_LAUNCH_OPTIONS } from './environment';
import { openApp } from './open-app';
import { serveDirectory } from './serve-directory';

/**
 * Opens `path` of the dev build with empty storage and calls `runTask` with its page.
 * The context is persistent because Playwright's default one keeps stored files in memory.
 */
export async function runInBrowser<Result>(
  runTask: (page: Page) => Promise<Result>,
  path = '/',
  middleware: RequestHandler[] = [],
): Promise<Result> {
  const server = await serveDirectory(buildWebApp('dev'), middleware);
  const profileDirectory = mkdtempSync(join(tmpdir(), 'beatlock-profile-'));
  try {
    const context = await chromium.launchPersistentContext(profileDirectory, {
      ...CHROMIUM_LAUNCH_OPTIONS,
      baseURL: server.url,
      viewport: { width: 390, height: 844 },
    });
    try {
      const page = await context.newPage();
      page.on('pageerror', (error) => console.error(error));
      await openApp(page, path);
      return await runTask(page);
    } finally {
      await context.close();
    }
  } finally {
    server.close();
    rmSync(profileDirectory, { recursive: true, force: true });
  }
}

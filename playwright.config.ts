import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './dev/harness/environment';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 45_000 },
  projects: [
    // Listed first, so that its long tests start early. One worker starts at most one backend.
    { name: 'emulator', testMatch: '*.emulator.spec.ts', workers: 1 },
    { name: 'app', testIgnore: '*.emulator.spec.ts' },
  ],
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});

import type { Page } from '@playwright/test';

import type { Tier } from '@/core/entitlement/limits';

/** Opens `path` with Welcome already seen. `tier` applies to the context's first page load only. */
export async function openApp(
  page: Page,
  path = '/',
  { tier = 'free' }: { tier?: Tier } = {},
): Promise<void> {
  await page.addInitScript(
    (records) => {
      for (const [key, value] of Object.entries(records)) {
        if (origin !== 'null' && localStorage.getItem(key) === null) {
          localStorage.setItem(key, JSON.stringify(value));
        }
      }
    },
    { settings: { themePreference: 'system', hasSeenWelcome: true }, 'dev:billing': { tier } },
  );
  await page.goto(path);
  await page.waitForFunction('globalThis.harness');
  await page.evaluate(() => harness.stores.entitlement.getState().refreshEntitlement());
}

export async function setTier(page: Page, tier: Tier): Promise<void> {
  await page.evaluate((nextTier) => harness.setTier(nextTier), tier);
}

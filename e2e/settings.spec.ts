import { expectAccessible } from './support/expect-accessible';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';

test('the theme, the dev panel and a purchase survive a reload', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Settings' }).dblclick();
  await page.getByRole('radio', { name: 'Light' }).press('ArrowRight');
  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('radio', { name: 'JPY' }).click();
  await page.getByRole('switch', { name: 'Eligible for a trial' }).press('Space');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Plan, Free' }).click();
  await expect(page.getByRole('radio', { name: /5,400 a year Save 43%/ })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByRole('button', { name: 'Plan, Pro' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByText('No projects yet')).toBeVisible();

  await page.goto('/settings/licenses');
  await page.getByRole('button', { name: /^@babel\/runtime/ }).click();
  await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).dblclick({ delay: 100 });
  await expect(page.getByRole('button', { name: 'Plan, Pro' })).toBeVisible();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Dev panel' }).click();
  await expect(page.getByRole('radio', { name: 'JPY' })).toBeChecked();
});

test('an insecure origin is told to use localhost or HTTPS', async ({ page, baseURL }) => {
  const insecureOrigin = 'http://beatlock.test';
  // The test's own server answers every request, so the name is never resolved.
  await page.route(`${insecureOrigin}/**`, async (route) => {
    const url = route.request().url().replace(insecureOrigin, baseURL!);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await page.goto(insecureOrigin);
  await expect(page.getByText(/over HTTPS or on localhost/)).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
});

import { getButton, getRadio } from './support/editor';
import { expectAccessible } from './support/expect-accessible';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';

test('the theme, the dev panel and a purchase survive a reload', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Settings').dblclick();
  await getRadio(page, 'Light').press('ArrowRight');
  await getButton(page, 'Dev panel').click();
  await getRadio(page, 'JPY').click();
  await page.getByRole('switch', { name: 'Eligible for a trial' }).press('Space');
  await page.keyboard.press('Escape');

  await getButton(page, 'Plan, Free').click();
  await expect(getRadio(page, /Save 43% .5,400 a year/)).toBeChecked();
  await expectAccessible(page);
  await getButton(page, 'Subscribe').click();
  await expect(getButton(page, 'Plan, Pro')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByText('No projects yet')).toBeVisible();

  await page.goto('/settings/licenses');
  await getButton(page, /^@babel\/runtime/).click();
  await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').dblclick({ delay: 100 });
  await expect(getButton(page, 'Plan, Pro')).toBeVisible();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await expectAccessible(page);
  await getButton(page, 'Dev panel').click();
  await expect(getRadio(page, 'JPY')).toBeChecked();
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

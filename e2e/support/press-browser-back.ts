import type { Page } from '@playwright/test';

/** Unlike `page.goBack`, does not wait for a navigation, which the page may cancel. */
export async function pressBrowserBack(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });
}

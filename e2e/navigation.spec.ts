import { getButton, getFilmstripItem, getRadio } from './support/editor';
import { listVideoFiles } from './support/export';
import { expect, test } from './support/fixtures';
import { pressBrowserBack } from './support/press-browser-back';
import { getPhotoCell, openAlbum } from './support/samples';

test('every link between the screens leads there and back, and a double tap acts once', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  // Both presses reach the same control, as when the second tap comes before the next screen.
  async function followLink(name, expectedUrl) {
    await expect(getButton(page, name).first()).toBeEnabled();
    await getButton(page, name)
      .first()
      .evaluate((button) => [button.click(), button.click()]);
    await expect(page).toHaveURL(expectedUrl);
  }
  async function visitAndReturn(name, expectedUrl) {
    const originUrl = page.url();
    await followLink(name, expectedUrl);
    await followLink(/^(Close|Back)$/, originUrl);
  }

  await page.goto('/');
  await followLink('Start', '/');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await visitAndReturn('Pro', '/paywall');
  await followLink('Chats', '/chats');
  await visitAndReturn('Sign in or sign up', '/account?intent=signIn');
  await followLink('Sign in or sign up', '/account?intent=signIn');
  await page.getByLabel('Email', { exact: true }).fill('maya@');
  await pressBrowserBack(page);
  await followLink('Discard', '/chats');
  await followLink('Back', '/');
  await followLink('Settings', '/settings');
  await visitAndReturn(/^Plan/, '/paywall');
  await visitAndReturn('Chat account', '/account');
  await visitAndReturn(/^Added photos/, '/settings/photos');
  await visitAndReturn('Licences and credits', '/settings/licenses');
  await followLink('Back', '/');
  await followLink('New project', '/picker');
  await openAlbum(page, 'Sample person');
  for (const position of [1, 2]) await getPhotoCell(page, position).click();
  await visitAndReturn('Next', '/subject');
  await followLink('Next', '/subject');
  await getRadio(page, 'Face 1').click();
  await followLink('Continue', /\/project\/[^/]+$/);

  await getFilmstripItem(page, 1).click();
  await visitAndReturn('Adjust', /\/review\?photoId=/);
  const editorUrl = page.url();
  for (const name of ['Skip', 'Save']) {
    await followLink('Adjust', /\/review/);
    await followLink(name, editorUrl);
  }
  await getButton(page, 'Done').click();
  await visitAndReturn('Add photos', /\/picker\?projectId=/);
  await visitAndReturn('Listen', /\/listen$/);
  await visitAndReturn('Find more', /\/find$/);
  await followLink('Export', /\/export$/);
  await visitAndReturn(/^Frame rate/, '/paywall?reason=frameRate');
  await getRadio(page, '720p').click();
  await followLink('Export video', /\/export/);
  await getButton(page, 'Download').waitFor();
  await visitAndReturn('Videos', /\/videos$/);
  await visitAndReturn('Send to chat', /\/chats\?sendExportId=/);
  await followLink('Close', editorUrl);
  await followLink('Share', /\/export/);
  await expect(getButton(page, 'Download')).toBeVisible();
  await followLink('Close', editorUrl);
  expect(await listVideoFiles(page)).toHaveLength(1);

  await followLink('Back', '/');
  await expect(getButton(page, /2 photos/)).toHaveCount(1);
  await visitAndReturn(/2 photos/, editorUrl);
});

import { mkdirSync, writeFileSync } from 'node:fs';

import { getButton, getMenuItem } from './support/editor';
import { expectAccessible } from './support/expect-accessible';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { createDatedJpeg, createOversizedPng } from './support/photo-files';
import { getPhotoCell, openAlbum } from './support/samples';

const expectNumber = (page, position: number, number: number) =>
  expect(getPhotoCell(page, position)).toHaveAccessibleName(new RegExp(`number ${number}$`));

test('acceptance 1: an 11th photo is blocked with an offer of the Paywall, and the selection is kept', async ({
  page,
}) => {
  await openApp(page, '/picker');
  for (let position = 1; position <= 11; position++) await getPhotoCell(page, position).click();
  await getButton(
    page.getByRole('dialog', { name: 'Free projects hold 10 photos' }),
    'See Pro',
  ).click();
  await expect(page).toHaveURL('/paywall?reason=photoLimit');
  await page.goBack();
  await expect(page.getByText('10/10')).toBeVisible();
  await expect(getPhotoCell(page, 11)).not.toBeChecked();

  await openAlbum(page, 'Sample pet');
  await page.reload();
  await openAlbum(page, 'Recents');
  await expectNumber(page, 10, 10);
  await expectAccessible(page);

  await getPhotoCell(page, 1).focus();
  await page.keyboard.press('ArrowDown');
  await expect(getPhotoCell(page, 4)).toBeFocused();
  await page.keyboard.press('Space');
  await expectNumber(page, 10, 9);

  await getButton(page, 'Clear').click();
  await getPhotoCell(page, 2).click();
  await getPhotoCell(page, 5).click({ modifiers: ['Shift'] });
  await expectNumber(page, 5, 1);
  await expectNumber(page, 2, 4);
});

test('a dropped directory becomes an album in capture order, and each bad file is named', async ({
  page,
  context,
}) => {
  const newest = await createDatedJpeg('newest', '2024:06:01 00:30:00');
  const files = {
    'a.jpg': newest,
    'b.jpg': await createDatedJpeg('oldest', '2024:05:31 23:30:00'),
    'copy of a.jpg': newest,
    'undated.jpg': await createDatedJpeg('undated'),
    'truncated.jpg': newest.subarray(0, newest.length - 150),
    'empty.jpg': '',
    '<b>notes.jpg': 'plain text',
    'huge.png': await createOversizedPng(),
    '.DS_Store': 'ignored',
  };
  const directory = test.info().outputPath('Holiday');
  mkdirSync(directory);
  for (const [name, content] of Object.entries(files))
    writeFileSync(`${directory}/${name}`, content);
  const otherPage = await context.newPage();
  await openApp(otherPage, '/picker');
  await openApp(page, '/picker');
  await expect(getPhotoCell(page, 1)).toBeVisible();

  const session = await context.newCDPSession(page);
  const data = { items: [], files: [directory], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await session.send('Input.dispatchDragEvent', { type, x: 200, y: 400, data });
  }
  const dialog = page.getByRole('dialog', { name: '4 files couldn’t be added' });
  await expect(dialog).toContainText(
    /<b>notes\.jpg.*isn’t a JPEG.*empty\.jpg.*is empty.*huge\.png.*250 megapixels.*truncated\.jpg.*damaged/,
  );
  await getButton(dialog, 'OK').click();
  await expect(page.getByText('3/10')).toBeVisible();
  await expect(getPhotoCell(page, 1)).toHaveAccessibleName('Photo 1, number 1');
  await expect(getPhotoCell(page, 2)).toHaveAccessibleName('Photo 2, 31 May 2024, number 2');
  await expect(getPhotoCell(page, 3)).toHaveAccessibleName('Photo 3, 1 Jun 2024, number 3');
  await expect(getPhotoCell(otherPage, 1)).toHaveAccessibleName('Photo 1, 1 Jun 2024');

  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photos').click();
  // This photo is older than the others, and is shown first all the same.
  const buffer = await createDatedJpeg('chosen', '2001:01:01 12:00:00');
  await (await chooser).setFiles({ name: 'chosen.jpg', mimeType: 'image/jpeg', buffer });
  await expectNumber(page, 1, 4);

  await openAlbum(page, 'Holiday');
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await getButton(page, 'Options').click();
  await getMenuItem(page, 'Remove selected').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('0/10')).toBeVisible();
  await expect(getButton(page, 'Album: Recents')).toBeVisible();
});

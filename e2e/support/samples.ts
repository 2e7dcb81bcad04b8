import { expect, type Page } from '@playwright/test';

import type { SampleProjectOptions } from '../../dev/harness/create-sample-project';
import { ROOT_DIRECTORY } from '../../dev/harness/environment';
import { SAMPLE_ALBUM_TITLES, type SampleAlbumId } from '../../dev/samples/sample-manifest';
import { getButton, getMenuItem, getRadio } from './editor';

export { getSamplePhotos } from '../../dev/samples/sample-manifest';

export function getSamplePath(sampleId: string) {
  return `${ROOT_DIRECTORY}/dev/samples/photos/${sampleId}.jpg`;
}

/** Creates a project without the screens, and returns its id. It does not navigate. */
export function createSampleProject(page: Page, options: SampleProjectOptions = {}) {
  return page.evaluate((request) => harness.createSampleProject(request), options);
}

/** `position` counts from 1 in the picker's grid. */
export function getPhotoCell(page: Page, position: number) {
  return page.getByRole('checkbox', { name: new RegExp(`^Photo ${position}(,|$)`) });
}

export async function openAlbum(page: Page, title: string) {
  await getButton(page, /^Album:/).click();
  await getMenuItem(page, title).click();
  await expect(getButton(page, `Album: ${title}`)).toBeVisible();
}

/** Goes from an open Photo Picker through Subject Choice to the editor. Returns the project's id. */
export async function createProjectThroughScreens(
  page: Page,
  {
    album = 'person',
    photoCount = 5,
    word = 'CAFE',
  }: { album?: SampleAlbumId; photoCount?: number; word?: string } = {},
) {
  await openAlbum(page, SAMPLE_ALBUM_TITLES[album]);
  for (let position = 1; position <= photoCount; position++) {
    await getPhotoCell(page, position).click();
  }
  await getButton(page, 'Next').click();
  const subjectLabel = { person: 'Person', pet: 'Pet', sign: 'Text' }[album];
  await getRadio(page, subjectLabel).click();
  if (album === 'sign') await page.getByRole('textbox', { name: 'Word or brand name' }).fill(word);
  else await getRadio(page, /^(Face|Cat|Dog) 1$/).click();
  await getButton(page, 'Continue').click();
  await page.waitForURL(/\/project\/[^/]+$/);
  return new URL(page.url()).pathname.replace('/project/', '');
}

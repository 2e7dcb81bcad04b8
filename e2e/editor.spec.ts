import { createProjectFromFiles } from '../dev/harness/create-project-from-files';
import {
  dragOnPreview,
  getButton,
  getFilmstripItem,
  getMenuItem,
  getPreview,
  getRadio,
  openEditor,
  openSampleEditor,
  openTab,
  readOpenProject,
} from './support/editor';
import { expectAccessible } from './support/expect-accessible';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { getSamplePath, getSamplePhotos } from './support/samples';

const readSampleNumbers = async (page) =>
  (await readOpenProject(page)).photos.map(({ assetId }) => Number(assetId.slice(-2)));

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function createTouchInput(page) {
  const session = await page.context().newCDPSession(page);
  return (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

test.use({ hasTouch: true });

test('acceptance 2: 8 photos at 120 BPM and repeat 2 last 4 s in half beats and 8 s in full beats', async ({
  page,
}) => {
  await openSampleEditor(page, {
    photoCount: 8,
    settings: { bpm: 90, beatDivision: 'full', repeatCount: 1 },
  });
  const tempoField = page.getByRole('textbox', { name: 'Tempo in BPM' });
  async function enterTempo(text) {
    await tempoField.fill(text);
    await tempoField.press('Enter');
  }
  await enterTempo(' 120 bpm');
  await getRadio(page, 'Half').click();
  await getButton(page, 'Increase repeat').click();
  await expect(page.getByText('0:00.0 / 0:04.0')).toBeVisible();
  await getRadio(page, 'Full beat').click();
  await expect(page.getByText('0:00.0 / 0:08.0')).toBeVisible();

  await enterTempo('300');
  await expect(page.getByText('Enter a number from 40 to 240 BPM.')).toBeVisible();
  await expectAccessible(page);
  await enterTempo('120,5');
  await page.keyboard.press('Control+z');
  await expect(tempoField).toHaveValue('120');
  await getButton(page, 'Redo').click();
  await page.reload();
  await expect(tempoField).toHaveValue('120.5');
  await getButton(page, 'Restart preview').click();
  await expect(page.getByText(/^0:0[1-7]\.\d \/ 0:08\.0/)).toBeVisible();
});

test('the filmstrip reorders by touch, mouse and menu, scrolls at its edge, rotates and removes', async ({
  page,
}) => {
  await openSampleEditor(page, { photoCount: 10 });
  const dispatchTouch = await createTouchInput(page);
  const start = await getCenter(getFilmstripItem(page, 2));
  await dispatchTouch('touchStart', start);
  await page.getByTestId('dragged-still').waitFor();
  for (const offset of [20, 60, 112])
    await dispatchTouch('touchMove', { ...start, x: start.x + offset });
  await dispatchTouch('touchEnd');
  await expect.poll(() => readSampleNumbers(page)).toEqual([1, 3, 4, 2, 5, 6, 7, 8, 9, 10]);
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Undo')).toBeDisabled();

  await getFilmstripItem(page, 1).hover();
  await page.mouse.down();
  await page.getByTestId('dragged-still').waitFor();
  await page.mouse.move(385, start.y, { steps: 5 });
  await expect(getButton(page, 'Add photos')).toBeInViewport();
  await page.mouse.up();
  await expect.poll(() => readSampleNumbers(page)).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10, 1]);

  await getFilmstripItem(page, 9).click();
  await getButton(page, 'Rotate').click();
  await getButton(page, 'Move').click();
  await getMenuItem(page, 'Move to start').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('9 photos', { exact: true })).toBeVisible();
  await getButton(page, 'Undo').last().click();
  expect((await readOpenProject(page)).photos[0]).toMatchObject({
    assetId: 'person-10',
    rotation: 90,
  });
});

test('a drawn path, a drag and a pinch on the preview are one undo step each', async ({ page }) => {
  await openSampleEditor(page, {
    photoCount: 3,
    settings: { framing: { centerX: 0.5, centerY: 0.42, subjectSize: 0.1 } },
  });
  await openTab(page, 'Motion');
  await dragOnPreview(page, [[0.5, 0.5]]);
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await dragOnPreview(page, [
    [0.2, 0.3],
    [0.5, 0.5],
    [0.7, 0.3],
  ]);
  const { motionPath } = await readOpenProject(page);
  const expectNear = (x, y) => ({ x: expect.closeTo(x, 1.5), y: expect.closeTo(y, 1.5) });
  expect([motionPath[0], motionPath.at(-1)]).toEqual([expectNear(0.2, 0.3), expectNear(0.7, 0.3)]);

  await openTab(page, 'Frame');
  await dragOnPreview(page, [
    [0.5, 0.5],
    [0.6, 0.6],
  ]);
  expect((await readOpenProject(page)).motionPath[0]).toEqual(expectNear(0.3, 0.4));
  const dispatchTouch = await createTouchInput(page);
  const { x, y } = await getCenter(getPreview(page));
  for (const offset of [30, 50, 70, 90, 120]) {
    await dispatchTouch(
      offset === 30 ? 'touchStart' : 'touchMove',
      { x, y: y - offset, id: 0 },
      { x, y: y + offset, id: 1 },
    );
  }
  await dispatchTouch('touchEnd');
  await expect
    .poll(async () => (await readOpenProject(page)).framing.subjectSize)
    .toBeGreaterThan(0.15);
  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo').click();
  expect(await readOpenProject(page)).toMatchObject({
    motionPath,
    framing: { centerX: 0.5, subjectSize: 0.1 },
  });

  await getRadio(page, 'Colour').click();
  await getButton(page, 'Custom colour').click();
  await page.getByRole('textbox', { name: 'Hex code' }).fill(' 1a9 ');
  await getButton(page, 'Apply').click();
  await page.getByRole('switch', { name: 'Show covered areas' }).click();
  await expect(page.getByTestId('covered-area')).toHaveCount(3);
  await expectAccessible(page);
  expect((await readOpenProject(page)).background).toEqual({ type: 'color', color: '#11AA99' });

  await test.step('at 320 points the title is whole, and Redo is in More', async () => {
    await page.setViewportSize({ width: 320, height: 568 });
    await expect(getButton(page, 'Redo')).toBeHidden();
    const overflow = await page
      .getByRole('heading', { name: /^Sample/ })
      .evaluate((title) => [
        title.scrollWidth - title.clientWidth,
        title.scrollHeight - title.clientHeight,
      ]);
    expect(overflow).toEqual([0, 0]);
    await getButton(page, 'Undo').click();
    await getButton(page, 'More').click();
    await getMenuItem(page, 'Redo').click();
    expect((await readOpenProject(page)).background.color).toBe('#11AA99');
  });
});

test('an over-enlarged photo is skipped in one tap, and a deleted one is flagged and excluded', async ({
  page,
}) => {
  await openApp(page);
  const photos = getSamplePhotos('sign')
    .slice(0, 3)
    .map(({ id, anchors }) => ({ file: getSamplePath(id), anchors }));
  photos[1].anchors = [
    [0.49, 0.5],
    [0.51, 0.5],
  ];
  await openEditor(page, await createProjectFromFiles(page, photos));
  await openTab(page, 'Frame');
  await getButton(page, 'Fill the frame').click();
  await expect(page.getByText('1 photo is enlarged more than 4×')).toBeVisible();
  await getButton(page, 'Skip').click();
  await expect(getButton(page, 'Photo 2, Skipped')).toBeVisible();

  const { assetId } = (await readOpenProject(page)).photos[2];
  await page.evaluate((id) => harness.services.photoLibrary.importer.removeAssets([id]), assetId);
  await expect(getButton(page, 'Photo 3, Missing')).toBeVisible();
  await expect(page.getByText('1 of 3 photos')).toBeVisible();
});

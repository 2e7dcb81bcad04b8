import sharp from 'sharp';

import { importFiles } from '../dev/harness/import-files';
import { getButton } from './support/editor';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { getSamplePath, getSamplePhotos } from './support/samples';

/** For EXIF orientations 1 to 8: where a stored point is in the upright photo. */
const ORIENTATIONS = [
  { isMirrored: false, mapPoint: ([x, y]) => [x, y] },
  { isMirrored: true, mapPoint: ([x, y]) => [1 - x, y] },
  { isMirrored: false, mapPoint: ([x, y]) => [1 - x, 1 - y] },
  { isMirrored: true, mapPoint: ([x, y]) => [x, 1 - y] },
  { isMirrored: true, mapPoint: ([x, y]) => [y, x] },
  { isMirrored: false, mapPoint: ([x, y]) => [1 - y, x] },
  { isMirrored: true, mapPoint: ([x, y]) => [1 - y, 1 - x] },
  { isMirrored: false, mapPoint: ([x, y]) => [y, 1 - x] },
];

test('recognition survives two reloads and a failed download, and finds the eyes in 8 EXIF orientations', async ({
  page,
  context,
}, testInfo) => {
  const [sample] = getSamplePhotos('person');
  const paths = ORIENTATIONS.map((_, index) => testInfo.outputPath(`orientation-${index + 1}.jpg`));
  for (const [index, path] of paths.entries()) {
    await sharp(getSamplePath(sample.id))
      .resize(600)
      .withMetadata({ orientation: index + 1 })
      .toFile(path);
  }
  let handleRuntimeRequest = () => undefined;
  await context.route('**/onnxruntime/*.wasm', (route) => handleRuntimeRequest(route));

  await openApp(page);
  const { id: projectId } = await page.evaluate(
    (assetIds) =>
      harness.stores.projects.getState().createProject(
        {},
        assetIds.map((assetId) => ({
          assetId,
          width: 600,
          height: 800,
          takenAt: null,
          placeName: null,
        })),
      ),
    await importFiles(page, paths),
  );
  // The runtime's download stalls, so the same photos are in progress at each reload.
  const waitUntilInProgress = () =>
    page.waitForFunction(() => /\d}/.test(localStorage.getItem('recognition-crash-counts')));
  await waitUntilInProgress();
  await page.reload();
  await waitUntilInProgress();
  handleRuntimeRequest = (route) => route.abort();
  await page.goto(`/project/${projectId}`);

  await expect(page.getByText('Automatic alignment couldn’t start')).toBeVisible();
  handleRuntimeRequest = (route) => route.continue();
  await getButton(page, 'Retry').click();

  const { photos } = await page.evaluate((id) => harness.waitForRecognition(id), projectId);
  expect(photos).toMatchObject(
    ORIENTATIONS.map(({ isMirrored, mapPoint }) => {
      const anchors = sample.anchors.map((point) =>
        mapPoint(point).map((value) => expect.closeTo(value, 1.8)),
      );
      return { alignStatus: 'auto', anchors: isMirrored ? anchors.reverse() : anchors };
    }),
  );
});

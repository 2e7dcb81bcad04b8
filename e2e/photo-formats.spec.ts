import { copyFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';

import sharp from 'sharp';

import { createProjectFromFiles } from '../dev/harness/create-project-from-files';
import { importFiles } from '../dev/harness/import-files';
import { decodeVideo } from '../dev/testing/video-file';
import { exportToFile } from './support/export';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { createOrientedFile, createQuadrantImage, QUADRANT_COLORS } from './support/photo-files';
import { getSamplePath, getSamplePhotos } from './support/samples';

const FORMATS = ['jpeg', 'png', 'webp', 'avif'] as const;
const getFixturePath = (name: string) => `${__dirname}/fixtures/photos/${name}.heic`;

function getDifferences(actual: ArrayLike<number>, expected: ArrayLike<number>) {
  return Array.from(expected, (value, index) => Math.abs(value - actual[index]!));
}

function getMeanDifference(actual: ArrayLike<number>, expected: ArrayLike<number>) {
  return getDifferences(actual, expected).reduce((sum, value) => sum + value) / expected.length;
}

function reduceImage(input: Buffer | string) {
  return sharp(input).resize(12, 16, { fit: 'fill' }).removeAlpha().raw().toBuffer();
}

/** Exports a project with two frames for each photo, and returns the first of each as RGB. */
async function exportStills(page, projectId: string, stillCount: number, filter: string) {
  const { videoPath } = await exportToFile(page, projectId, { resolution: 720 });
  const bytes = decodeVideo(videoPath, `framestep=2,format=rgb24,${filter}`, 'rgb24');
  const length = bytes.length / stillCount;
  return Array.from({ length: stillCount }, (_, index) =>
    bytes.subarray(index * length, (index + 1) * length),
  );
}

async function readThumbnails(page, assetIds: string[]): Promise<Buffer[]> {
  const uris = await page.evaluate(
    (ids) => Promise.all(ids.map((id) => harness.services.photoLibrary.getThumbnailUri(id))),
    assetIds,
  );
  return uris.map((uri) => Buffer.from(uri.split(',')[1], 'base64'));
}

const TWO_FRAME_TIMING = { timingMode: 'ms', msPerPhoto: 67, repeatCount: 1 } as const;

test('every format decodes upright in all eight orientations, whatever its extension', async ({
  page,
}) => {
  const paths = await Promise.all(
    FORMATS.flatMap((format) =>
      [1, 2, 3, 4, 5, 6, 7, 8].map(async (orientation) => {
        const path = test.info().outputPath(`${format}-${orientation}.HEIC`);
        writeFileSync(path, await createOrientedFile(format, orientation));
        return path;
      }),
    ),
  );
  await openApp(page);
  const assetIds = await importFiles(page, paths);
  const listedAssets = await page.evaluate(
    (query) => harness.services.photoLibrary.listAssets(query),
    { albumId: null, offset: 0, limit: paths.length, order: 'oldestFirst' } as const,
  );
  expect(
    listedAssets.map(({ id }) => paths[assetIds.indexOf(id)]),
    'photos without a capture time are in the order of their names',
  ).toEqual([...paths].sort());
  const thumbnails = await readThumbnails(page, assetIds);
  for (const [index, thumbnail] of thumbnails.entries()) {
    const name = basename(paths[index]!);
    expect.soft(await sharp(thumbnail).metadata(), name).toMatchObject({ width: 96, height: 64 });
    const pixels = await sharp(thumbnail).raw().toBuffer();
    const colors = [16 * 96 + 24, 16 * 96 + 72, 48 * 96 + 24, 48 * 96 + 72].flatMap((offset) => [
      ...pixels.subarray(3 * offset, 3 * offset + 3),
    ]);
    expect.soft(Math.max(...getDifferences(colors, QUADRANT_COLORS.flat())), name).toBeLessThan(8);
  }
});

test('Display P3 and sRGB files of one colour match in the exported video', async ({ page }) => {
  const [srgbPath, p3Path] = [test.info().outputPath('srgb.jpg'), test.info().outputPath('p3.jpg')];
  await createQuadrantImage().jpeg({ quality: 95 }).toFile(srgbPath);
  // Large enough for the reduced JPEG decode, which has its own colour handling.
  await createQuadrantImage()
    .resize(3000)
    .withIccProfile('p3')
    .jpeg({ quality: 95 })
    .toFile(p3Path);
  const files = [
    srgbPath,
    p3Path,
    ...['quadrants-p3-icc', 'quadrants-p3-nclx'].map(getFixturePath),
  ];
  // The anchors centre the first quadrant.
  const anchors = [
    [0.1, 0.25],
    [0.4, 0.25],
  ] as const;
  await openApp(page);
  const projectId = await createProjectFromFiles(
    page,
    files.map((file) => ({ file, anchors })),
    {
      ...TWO_FRAME_TIMING,
      framing: { centerX: 0.5, centerY: 0.5, subjectSize: 0.3 },
    },
  );
  for (const [index, color] of (await exportStills(page, projectId, 4, 'crop=1:1')).entries()) {
    expect
      .soft(Math.max(...getDifferences(color, QUADRANT_COLORS[0]!)), files[index])
      .toBeLessThan(8);
  }
});

test('every format passes thumbnail, recognition, review and export', async ({ page }) => {
  const files = ['heic', ...FORMATS].map((format) => test.info().outputPath(`${format}.jpg`));
  copyFileSync(getFixturePath('person-01'), files[0]!);
  for (const [index, format] of FORMATS.entries()) {
    const options = format === 'avif' ? { effort: 0 } : {};
    await sharp(getSamplePath('person-01'))
      .resize(480)
      .toFormat(format, options)
      .toFile(files[index + 1]!);
  }
  const expectedPixels = await reduceImage(getSamplePath('person-01'));
  await openApp(page);
  const projectId = await createProjectFromFiles(
    page,
    files.map((file) => ({ file })),
    TWO_FRAME_TIMING,
  );
  const { photos } = await page.evaluate((id) => harness.waitForRecognition(id), projectId);

  const expectedAnchors = getSamplePhotos('person')[0]!.anchors!.flat();
  for (const { alignStatus, anchors } of photos) {
    expect(alignStatus).toBe('auto');
    expect(getMeanDifference(anchors!.flat(), expectedAnchors)).toBeLessThan(0.005);
  }
  for (const thumbnail of await readThumbnails(
    page,
    photos.map(({ assetId }) => assetId),
  )) {
    expect(getMeanDifference(await reduceImage(thumbnail), expectedPixels)).toBeLessThan(4);
  }
  const stills = await exportStills(page, projectId, files.length, 'scale=9:16');
  for (const still of stills) expect(getMeanDifference(still, stills[1]!)).toBeLessThan(4);
  expect(Math.max(...stills[0]!)).toBeGreaterThan(200);

  await page.evaluate(() => harness.stores.projects.getState().flushSaves());
  await page.goto(`/project/${projectId}/review?photoId=${photos[0]!.id}`);
  const stage = page.getByRole('group', { name: 'Photo', exact: true });
  const measureSkyShare = async () => {
    const pixels = await reduceImage(await stage.screenshot());
    const isSky = (blue: number, index: number) =>
      index % 3 === 2 && blue - pixels[index - 2]! > 50;
    return (3 * pixels.filter(isSky).length) / pixels.length;
  };
  await expect.poll(measureSkyShare, 'Review shows the HEIC photo').toBeGreaterThan(0.15);
});

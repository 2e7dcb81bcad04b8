import type { Page } from '@playwright/test';

import { downloadVideo } from '../dev/harness/export-project';
import { probeStreams } from '../dev/testing/video-file';
import {
  createColorProject,
  exportToFile,
  getExpectedColorIndexes,
  listVideoFiles,
  readColorIndexes,
} from './support/export';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';

const SETTINGS = { resolution: 720 } as const;

/** Runs `script` at the start of the encoder's worker. */
function patchEncoderWorker(page: Page, script: () => void) {
  return page.route('**/encoder-*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: `(${script})();${await response.text()}` });
  });
}

function startExport(page: Page, projectId: string) {
  return page.evaluate((id) => harness.stores.exports.getState().startExport(id), projectId);
}

test('an export that follows a cancellation at 30% is whole, and needs no network, timer or animation frame', async ({
  page,
  context,
}) => {
  await openApp(page);
  const projectId = await createColorProject(page, 8, { repeatCount: 2 });
  await page.evaluate(() => harness.services.videoWriter.prepare());
  await context.setOffline(true);
  const { job, cancelledJob, progressValues } = await page.evaluate(async (id) => {
    // A hidden tab delays these for up to a minute.
    Object.assign(window, {
      setTimeout: () => 0,
      setInterval: () => 0,
      requestAnimationFrame: () => 0,
    });
    const store = harness.stores.exports;
    store.getState().updateSettings({ resolution: 720 });
    const firstResult = store.getState().startExport(id);
    const firstJobId = store.getState().jobs[0].id;
    await new Promise((resolve) =>
      store.subscribe(({ jobs }) => jobs[0]?.progress >= 0.3 && resolve()),
    );
    void store.getState().deleteExport(firstJobId);
    const secondResult = store.getState().startExport(id);
    const values = [];
    store.subscribe(({ jobs }) => values.push(jobs.find((job) => job.id !== firstJobId).progress));
    return { job: await secondResult, cancelledJob: await firstResult, progressValues: values };
  }, projectId);

  expect(cancelledJob.state).toBe('cancelled');
  expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
  expect(progressValues.indexOf(1)).toBe(progressValues.length - 1);
  expect(await listVideoFiles(page)).toEqual([job.fileName]);
  const videoPath = test.info().outputPath(job.fileName);
  await downloadVideo(page, job, videoPath);
  expect(readColorIndexes(videoPath)).toEqual(getExpectedColorIndexes(16));
});

test('a crashed worker, a full quota, a private window and a reload each fail the job and leave no file', async ({
  page,
  context,
  baseURL,
}) => {
  await openApp(page);
  const projectId = await createColorProject(page, 1);

  await patchEncoderWorker(page, () => {
    throw new Error('injected crash');
  });
  expect(await startExport(page, projectId)).toMatchObject({
    state: 'failed',
    errorCode: 'workerCrashed',
  });
  expect(await listVideoFiles(page)).toEqual([]);
  await page.unrouteAll();

  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1000 });
  // The check before the job passes, as it does when another app fills the disk later.
  await page.evaluate(
    () => void (harness.services.videoFileStore.getFreeByteCount = async () => Infinity),
  );
  expect(await startExport(page, projectId)).toMatchObject({
    state: 'failed',
    errorCode: 'storageFull',
  });
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  expect(await listVideoFiles(page)).toEqual([]);

  const encoderWorker = page.workers().findLast((worker) => worker.url().includes('/encoder-'));
  await encoderWorker.evaluate(() => {
    navigator.storage.getDirectory = async () => {
      delete navigator.storage.getDirectory;
      throw new DOMException('injected failure', 'SecurityError');
    };
  });
  expect(await startExport(page, projectId)).toMatchObject({ errorCode: 'storageBlocked' });

  await encoderWorker.evaluate(
    () => void (VideoEncoder.prototype.flush = () => new Promise(() => undefined)),
  );
  await page.evaluate((id) => void harness.stores.exports.getState().startExport(id), projectId);
  await expect.poll(() => listVideoFiles(page)).toHaveLength(2);
  await page.goto(`/project/${projectId}/export`);
  await expect(page.getByText('That was interrupted.')).toBeVisible();
  await expect.poll(() => listVideoFiles(page)).toEqual([]);

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: 'Download' })).toBeVisible();
});

test('an encoder without High profile whose packets cannot be reused still gives a correct file', async ({
  page,
}) => {
  await openApp(page);
  const projectId = await createColorProject(page, 4, { repeatCount: 2 });
  await page.evaluate(() => {
    VideoEncoder.isConfigSupported = async (config) => ({
      config,
      supported: config.codec.startsWith('avc1.42') && config.width <= 720,
    });
  });
  expect(await startExport(page, projectId)).toMatchObject({ errorCode: 'encoderUnsupported' });

  await patchEncoderWorker(page, () => {
    const { encode } = VideoEncoder.prototype;
    // Ignores requests for a key frame.
    VideoEncoder.prototype.encode = function (frame) {
      encode.call(this, frame);
    };
  });
  const { videoPath } = await exportToFile(page, projectId, SETTINGS);
  expect(probeStreams(videoPath)).toMatchObject([{ profile: 'Constrained Baseline' }]);
  expect(readColorIndexes(videoPath)).toEqual(getExpectedColorIndexes(8));
});

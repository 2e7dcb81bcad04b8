import { createMemoryPhotoLibrary } from '../../../dev/testing/memory-photo-library';
import { createTestServices } from '../../../dev/testing/create-test-services';
import { buildProject, LEVEL_ANCHORS } from '../../../dev/testing/project-builders';
import { AppError } from '../errors';
import { saveManualAnchors } from '../project/alignment-edits';
import { getImageSources } from '../scene/build-scene';
import { createExportJob, runExportJob } from './run-export-job';

function createExport({ availability = {}, downloadAsset = async () => undefined } = {}) {
  const photoLibrary = {
    ...createMemoryPhotoLibrary(),
    downloadAsset,
    getAvailability: async (assetIds) => assetIds.map((id) => availability[id] ?? 'available'),
  };
  const services = createTestServices({ photoLibrary });
  const { writeVideo: writeFile } = services.videoWriter;
  const writeVideo = jest.spyOn(services.videoWriter, 'writeVideo');
  const controller = new AbortController();
  const updates = [];
  function runJob(project = buildProject(3), excludedAssetIds = []) {
    const request = { project, tier: 'pro', requestedSettings: {} };
    const options = {
      request,
      excludedAssetIds,
      signal: controller.signal,
      onUpdate: (job) => updates.push(job),
    };
    return runExportJob(services, createExportJob('job', request), options);
  }
  const getExportedAssetIds = () => [
    ...new Set(
      writeVideo.mock.lastCall[0].scenes.flatMap(getImageSources).map(({ assetId }) => assetId),
    ),
  ];
  return { ...services, writeFile, writeVideo, controller, updates, runJob, getExportedAssetIds };
}

test('progress never decreases and reaches 1 only with the finished file', async () => {
  const { writeFile, writeVideo, updates, runJob } = createExport();
  const now = jest.spyOn(Date, 'now');
  writeVideo.mockImplementation((plan, options) => {
    for (const [index, fraction] of [0.2, 0.1, 0.6].entries()) {
      now.mockReturnValue(index * 1000);
      options.onProgress(fraction);
    }
    return writeFile(plan, options);
  });
  expect(await runJob()).toMatchObject({ state: 'done', progress: 1, byteCount: 1e6 });
  now.mockRestore();
  expect([...new Set(updates.map(({ progress }) => Math.floor(100 * progress)))]).toEqual([
    0, 19, 59, 99,
  ]);
  expect(updates.at(-2).remainingMs).toBeCloseTo(2000);
});

test('skipped, failed and deleted photos are absent, also from a stacked background', async () => {
  const { runJob, getExportedAssetIds } = createExport({ availability: { 'asset-3': 'missing' } });
  const photos = [
    {},
    { alignStatus: 'skipped' },
    { alignStatus: 'failed', anchors: null },
    {},
    { alignStatus: 'needsReview' },
  ];
  const job = await runJob(buildProject(photos, { background: { type: 'stack' }, repeatCount: 2 }));
  expect(job).toMatchObject({ state: 'done', photoCount: 2, durationMs: 1000 });
  expect(getExportedAssetIds().sort()).toEqual(['asset-0', 'asset-4']);
});

test('a failed photo is exported once its markers are saved', async () => {
  const { runJob, getExportedAssetIds } = createExport();
  const project = buildProject([{}, { alignStatus: 'failed', anchors: null }]);
  await runJob(saveManualAnchors(project, 'photo-1', LEVEL_ANCHORS));
  expect(getExportedAssetIds()).toEqual(['asset-0', 'asset-1']);
});

test('a plan holds each distinct still once', async () => {
  const { runJob, writeVideo } = createExport();
  await runJob(buildProject(4, { pulse: true, repeatCount: 4 }));
  const [{ scenes, slots }] = writeVideo.mock.lastCall;
  expect(scenes).toHaveLength(5);
  expect(slots.map(({ sceneIndex }) => sceneIndex).join('')).toBe('0123412301234123');
});

test.each(['remote', 'inaccessible'])(
  'an unavailable %s photo is left out only on request',
  async (value) => {
    const { runJob, getExportedAssetIds } = createExport({
      availability: { 'asset-0': 'remote', 'asset-1': value },
      downloadAsset: async (assetId) =>
        assetId === 'asset-1' && Promise.reject(new Error('offline')),
    });
    const job = await runJob();
    expect(job).toMatchObject({
      state: 'failed',
      errorCode: 'photoUnavailable',
      unavailableAssetIds: ['asset-1'],
    });
    expect(await runJob(buildProject(3), job.unavailableAssetIds)).toMatchObject({ state: 'done' });
    expect(getExportedAssetIds()).toEqual(['asset-0', 'asset-2']);
  },
);

test('cancellation does not wait for a stalled download', async () => {
  const { runJob, controller, updates } = createExport({
    availability: { 'asset-0': 'remote' },
    downloadAsset: () => new Promise(() => controller.abort()),
  });
  expect(await runJob()).toMatchObject({ state: 'cancelled' });
  expect(updates.at(-1).remainingDownloadCount).toBe(1);
});

test('limits, encoder support and free space are checked before any encoding', async () => {
  const { runJob, writeVideo, videoWriter, videoFileStore } = createExport();
  const timing = { timingMode: 'ms', msPerPhoto: 5000, repeatCount: 20 };
  expect(await runJob(buildProject(0))).toMatchObject({ errorCode: 'exportEmpty' });
  expect(await runJob(buildProject(7, timing))).toMatchObject({ errorCode: 'exportTooLong' });
  jest.spyOn(videoWriter, 'canEncode').mockResolvedValueOnce(false);
  expect(await runJob()).toMatchObject({ errorCode: 'encoderUnsupported' });
  jest.spyOn(videoFileStore, 'getFreeByteCount').mockResolvedValueOnce(1e9);
  expect(await runJob(buildProject(6, timing))).toMatchObject({
    errorCode: 'storageFull',
    missingByteCount: 510e6,
  });
  expect(writeVideo).not.toHaveBeenCalled();
  expect(await runJob(buildProject(6, timing))).toMatchObject({
    state: 'done',
    durationMs: 600_000,
  });
});

test('a failed write leaves no file, and a write without a file is a failure', async () => {
  const { runJob, writeFile, writeVideo, videoFileStore } = createExport();
  writeVideo.mockImplementationOnce(async (plan, options) => {
    await writeFile(plan, options);
    throw new AppError('storageFull', 'injected');
  });
  expect(await runJob()).toMatchObject({ state: 'failed', errorCode: 'storageFull' });
  expect(await videoFileStore.listFiles()).toEqual([]);
  writeVideo.mockResolvedValueOnce(undefined);
  expect(await runJob()).toMatchObject({ state: 'failed', errorCode: 'encodingFailed' });
});

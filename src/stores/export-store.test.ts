import { setImmediate as waitForTasks } from 'node:timers/promises';

import fc from 'fast-check';

import { skipPhotos, unskipPhotos } from '@/core/project/photo-edits';
import { getIncludedPhotos } from '@/core/project/photos';
import { getImageSources } from '@/core/scene/build-scene';
import { writeProject } from '@/db/projects';

import { createTestApp } from '../../dev/testing/create-test-app';
import { buildProject } from '../../dev/testing/project-builders';
import { createStores } from './create-stores';

async function createApp(photoCount = 3) {
  const app = await createTestApp();
  await writeProject(app.services.keyValueStore, buildProject(photoCount, { repeatCount: 1 }));
  await app.stores.projects.getState().loadProject('project');
  const listExportKeys = async () =>
    (await app.services.keyValueStore.getAllKeys()).filter((key) => key.startsWith('export:'));
  return { ...app, ...app.stores.exports.getState(), listExportKeys };
}

/** Makes the next write create its file and then wait until it is aborted. */
function stallNextWrite({ videoWriter }) {
  const { writeVideo } = videoWriter;
  jest.spyOn(videoWriter, 'writeVideo').mockImplementationOnce(async (plan, options) => {
    await writeVideo(plan, options);
    await new Promise((_, reject) => options.signal.addEventListener('abort', reject));
  });
}

test('a double tap starts one job, which keeps the screen awake and survives a restart', async () => {
  const { services, startExport } = await createApp();
  const keepScreenAwake = jest.spyOn(services, 'keepScreenAwake');
  const [job, secondJob] = await Promise.all([startExport('project'), startExport('project')]);
  expect(secondJob).toBe(job);
  expect(keepScreenAwake).toHaveBeenCalledTimes(1);
  const restarted = createStores(services);
  await waitForTasks();
  expect(restarted.exports.getState().videos).toEqual([job]);
});

test('a job that was killed with the app is failed at the next launch and does not restart', async () => {
  const { services, startExport } = await createApp();
  stallNextWrite(services);
  void startExport('project');
  await waitForTasks();
  expect(await services.videoFileStore.listFiles()).toHaveLength(1);

  const restarted = createStores(services);
  await waitForTasks();
  expect(restarted.exports.getState().jobs).toMatchObject([
    { state: 'failed', errorCode: 'interrupted' },
  ]);
  expect(await services.videoFileStore.listFiles()).toEqual([]);
  expect(services.videoWriter.writeVideo).toHaveBeenCalledTimes(1);
});

test('deleting a project cancels its job and deletes its videos', async () => {
  const { services, stores, startExport, listExportKeys } = await createApp();
  await startExport('project');
  stallNextWrite(services);
  const result = startExport('project');
  await waitForTasks();
  await stores.projects.getState().deleteProject('project');
  expect(await result).toMatchObject({ state: 'cancelled' });
  await waitForTasks();
  expect(stores.exports.getState().jobs).toEqual([]);
  expect(await services.videoFileStore.listFiles()).toEqual([]);
  expect(await listExportKeys()).toEqual([]);
});

test('a video whose record cannot be stored is a failure and leaves no file', async () => {
  const { services, startExport } = await createApp();
  jest
    .spyOn(services.keyValueStore, 'setItem')
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('quota'));
  expect(await startExport('project')).toMatchObject({ state: 'failed', errorCode: 'storageFull' });
  expect(await services.videoFileStore.listFiles()).toEqual([]);
});

test('no sequence of edits, settings and tier changes exports beyond the tier', async () => {
  const photoIds = fc.subarray(
    buildProject(14).photos.map(({ id }) => id),
    { maxLength: 6 },
  );
  const createEditStep = (edit) => (app) =>
    app.stores.projects.getState().editProject('project', edit);
  const stepArbitrary = fc.oneof(
    fc.constantFrom('free', 'trial', 'pro').map((tier) => (app) => {
      app.billingControls.setState({ tier });
      return app.stores.entitlement.getState().refreshEntitlement();
    }),
    fc
      .record({
        resolution: fc.constantFrom(720, 1080, 2160),
        fps: fc.constantFrom(24, 30, 60),
        bitrateMbps: fc.integer({ min: 0, max: 99 }),
      })
      .map((settings) => (app) => app.updateSettings(settings)),
    fc
      .constantFrom('none', 'photoStory', 'details')
      .map((signatureKind) => createEditStep((project) => ({ ...project, signatureKind }))),
    photoIds.map((ids) => createEditStep((project) => skipPhotos(project, ids))),
    photoIds.map((ids) => createEditStep((project) => unskipPhotos(project, ids))),
    fc
      .constantFrom('undo', 'redo')
      .map(
        (direction) => (app) => app.stores.projects.getState().stepHistory('project', direction),
      ),
  );

  async function checkSequence(steps) {
    const app = await createApp(14);
    const writeVideo = jest.spyOn(app.services.videoWriter, 'writeVideo');
    for (const runStep of steps) {
      await runStep(app);
      writeVideo.mockClear();
      const { tier } = app.billingControls.getState();
      const project = app.stores.projects.getState().projects.project;
      const job = await app.startExport('project');
      if (tier === 'free' && getIncludedPhotos(project).length > 10) {
        expect([job.errorCode, writeVideo.mock.calls]).toEqual(['exportOverLimit', []]);
      } else if (getIncludedPhotos(project).length > 0) {
        const [{ scenes, settings }] = writeVideo.mock.lastCall;
        const assetIds = new Set(scenes.flatMap(getImageSources).map(({ assetId }) => assetId));
        expect(assetIds.size).toBe(getIncludedPhotos(project).length);
        const hasSignature = scenes.every(({ layers }) =>
          layers.some(({ type }) => type === 'text'),
        );
        expect(hasSignature).toBe(tier !== 'pro' || project.signatureKind !== 'none');
        const { width, fps, bitrateMbps } = settings;
        if (tier === 'pro') expect(bitrateMbps >= 4 && bitrateMbps <= 50).toBe(true);
        else expect(['720 30 8', '1080 30 16']).toContain(`${width} ${fps} ${bitrateMbps}`);
      }
    }
    await app.stores.projects.getState().flushSaves();
  }

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 20 }), checkSequence),
    { seed: 6, numRuns: 25 },
  );
}, 60_000);

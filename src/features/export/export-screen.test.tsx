import { act, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '@/core/errors';
import { writeProject } from '@/db/projects';

import { createTestApp } from '../../../dev/testing/create-test-app';
import { pressControl } from '../../../dev/testing/press-control';
import { buildProject } from '../../../dev/testing/project-builders';
import { renderScreen } from '../../../dev/testing/render-screen';
import { createScriptedRecognizer } from '../../../dev/testing/scripted-recognizer';
import { ExportScreen } from './export-screen';
import { VideosScreen } from './videos-screen';

async function createApp(project = buildProject(8, { repeatCount: 4 }), overrides = {}) {
  const app = await createTestApp(overrides);
  await writeProject(app.services.keyValueStore, project);
  await app.stores.projects.getState().loadProject(project.id);
  return { ...app, getVideos: () => app.stores.exports.getState().videos };
}

const openExportScreen = (app, query = '') =>
  renderScreen(ExportScreen, {
    app,
    route: 'project/[projectId]/export',
    url: `/project/project/export${query}`,
  });

test('after low storage and Retry, a denied save shows no success and keeps Share', async () => {
  const app = await createApp();
  const { videoFileStore } = app.services;
  jest.spyOn(videoFileStore, 'getFreeByteCount').mockResolvedValueOnce(5e6);
  jest
    .spyOn(videoFileStore, 'saveVideo')
    .mockRejectedValueOnce(new AppError('permissionDenied', 'denied'));
  const { getUrl } = await openExportScreen(app);
  await screen.findByText('8 photos · 0:08 · up to 16 MB');
  await pressControl('Export video');
  await screen.findByText(/Not enough space. Free up 25 MB/);
  await pressControl('Retry');

  await screen.findByText(/no sound. Add your 120 BPM song/);
  await pressControl('Save to Photos');
  expect(app.stores.toasts.getState().toast.message).toMatch(/^Not saved/);
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  await pressControl('Send to chat');
  expect(getUrl()).toBe(`/chats?sendExportId=${app.getVideos()[0].id}`);
});

test('waits for pending photos, says what is left out, and asks about photos that need a look', async () => {
  let finishDetection;
  const detection = new Promise((resolve) => (finishDetection = resolve));
  const photos = [
    {},
    { alignStatus: 'pending', anchors: null },
    { alignStatus: 'needsReview' },
    { assetId: 'deleted' },
  ];
  const app = await createApp(buildProject(photos, { subjectType: 'text', subjectText: 'Cafe' }), {
    subjectRecognizer: createScriptedRecognizer(() => detection),
  });
  await openExportScreen(app);
  await pressControl('Export video');
  await screen.findByText('1 photo left. Your export starts next.');
  await act(async () => finishDetection([]));

  await screen.findByText('1 photo needs a look');
  expect(
    screen.getByText('2 photos are left out: 1 not aligned, 1 no longer in your library.', {
      includeHiddenElements: true,
    }),
  ).toBeTruthy();
  expect(app.stores.exports.getState().jobs).toEqual([]);
  await pressControl('Leave out');
  await screen.findByText('Your video is ready');
  expect(app.getVideos()).toMatchObject([{ photoCount: 1 }]);
});

test('a large project on the free tier exports after choosing 10 photos, and keeps the others', async () => {
  const app = await createApp(buildProject(12));
  await openExportScreen(app);
  await screen.findByRole('button', { name: 'Upgrade to Pro' });
  expect(screen.queryByRole('button', { name: 'Export video' })).toBeNull();
  await pressControl('Choose 10 photos');
  await pressControl('Use 10 photos');
  await screen.findByText('2 photos are left out: skipped.');
  await pressControl('Export video');
  await waitFor(() => expect(app.getVideos()).toMatchObject([{ photoCount: 10 }]));
  expect(app.stores.projects.getState().projects.project.photos).toHaveLength(12);
});

test('gives the reason for each option that is disabled', async () => {
  const app = await createApp(buildProject(3, { timingMode: 'ms', msPerPhoto: 40 }), {
    tier: 'pro',
  });
  jest
    .spyOn(app.services.videoWriter, 'canEncode')
    .mockImplementation(async ({ width }) => width <= 1080);
  await openExportScreen(app);
  await screen.findByText(/can’t make 4K at 30 fps. 24 fps is too slow/);
  expect(screen.getByRole('radio', { name: '4K' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: '24' })).toBeDisabled();
  expect(screen.getByText(/need at least 7 Mbps/)).toBeTruthy();
  expect(screen.getByText(/Reels needs at least 3 seconds/)).toBeTruthy();
});

test.each([false, true])(
  'Share exports again only after an edit (edited: %s)',
  async (isEdited) => {
    const app = await createApp({ ...buildProject(3), updatedAt: '2024-01-01T00:00:00.000Z' });
    const shareVideo = jest.spyOn(app.services.videoFileStore, 'shareVideo');
    await app.stores.exports.getState().startExport('project');
    if (isEdited)
      app.stores.projects
        .getState()
        .editProject('project', (project) => ({ ...project, pulse: true }));
    await openExportScreen(app, '?intent=share');
    await waitFor(() => expect(shareVideo).toHaveBeenCalled());
    expect(app.getVideos()).toHaveLength(isEdited ? 2 : 1);
    expect(shareVideo.mock.calls).toEqual([[`file:///${app.getVideos()[0].fileName}`, 'Untitled']]);
  },
);

test('the list plays an exported video', async () => {
  const app = await createApp();
  const job = await app.stores.exports.getState().startExport('project');
  const { getUrl } = await renderScreen(VideosScreen, {
    app,
    route: 'project/[projectId]/videos',
    url: '/project/project/videos',
  });
  await pressControl(/^Play video, Today.*1080p · 30 fps · 0:08 · 1 MB$/);
  await screen.findByLabelText('Exported video');
  expect(getUrl()).toBe(`/project/project/videos?exportId=${job.id}`);
});

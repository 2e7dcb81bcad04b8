import { act, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '@/core/errors';
import type { ExportJob } from '@/core/export/job';
import type { Services } from '@/services/services';

import { createTestApp } from '../../../dev/testing/create-test-app';
import { pressControl } from '../../../dev/testing/press-control';
import { renderScreen } from '../../../dev/testing/render-screen';
import {
  CHAT,
  createScriptedChatServices,
  LEO,
  LEO_COPY,
} from '../../../dev/testing/scripted-chat-services';
import { ChatScreen } from './chat-screen';
import { ChatsScreen } from './chats-screen';

const VIDEO = {
  id: 'export-1',
  title: 'Puppy year',
  fileName: 'export.mp4',
  createdAt: CHAT.createdAt,
  durationMs: 8000,
  byteCount: 1e6,
} as ExportJob;
const CHAT_URL = `/chats/${CHAT.id}`;

async function renderSignedIn(url: string, overrides: Partial<Services> = {}) {
  const server = createScriptedChatServices();
  const app = await createTestApp({ ...server.services, ...overrides });
  app.services.videoFileStore.getUri = async (fileName) => `file:///${fileName}`;
  const { getUrl } =
    url === CHAT_URL
      ? await renderScreen(ChatScreen, { app, route: 'chats/[chatId]', url })
      : await renderScreen(ChatsScreen, { app, route: 'chats/index', url });
  await act(async () => {
    app.stores.exports.setState({ videos: [VIDEO] });
    server.emitSession();
  });
  await act(async () => server.emitSnapshot('copies', { copies: [LEO_COPY], nextCursor: null }));
  return { server, app, getUrl };
}

test('a build without Firebase says that Chats is unavailable', async () => {
  await renderScreen(ChatsScreen);
  expect(screen.getByText('Chats isn’t available')).toBeVisible();
});

test('the list shows the own handle, and sends an exported video to the chosen chat', async () => {
  const { server, getUrl } = await renderSignedIn(`/chats?sendExportId=${VIDEO.id}`);
  expect(screen.getByRole('button', { name: 'Account, @maya' })).toBeVisible();
  await pressControl('Send to Weekend crew, @leo, new video');
  expect(getUrl()).toBe(CHAT_URL);
  await waitFor(
    () => expect(server.callFunction).toHaveBeenCalledWith('registerSharedCopy', expect.anything()),
    { timeout: 30_000 },
  );
});

test('a chat plays and saves a copy, and hides it once its sender is blocked', async () => {
  const { server, app } = await renderSignedIn(CHAT_URL);
  const saveVideo = jest.spyOn(app.services.videoFileStore, 'saveVideo');
  await pressControl(/^Play video from @leo/);
  expect(await screen.findByLabelText('Shared video')).toBeVisible();
  await pressControl('Save to Photos');
  expect(saveVideo).toHaveBeenCalledWith('file:///download.mp4', expect.stringContaining('leo'));
  await pressControl('Close');

  await pressControl(/^More for video/);
  await pressControl('Block @leo', 'menuitem');
  server.callFunction.mockRejectedValueOnce(new AppError('chatTimeout', 'no reply'));
  await pressControl('Block');
  await pressControl('Retry');
  expect(server.callFunction.mock.calls).toEqual(Array(2).fill(['blockUser', { userId: LEO.id }]));
  await act(async () => server.emitSnapshot('profile', { handle: 'maya', blockedUsers: [LEO] }));
  expect(screen.getByText('No videos yet')).toBeVisible();
});

test('a send shows progress and can be cancelled, and Send is disabled offline', async () => {
  const { server } = await renderSignedIn(CHAT_URL);
  server.services.sharedVideoStore.controls.setState({ uploadMode: 'stall' });
  await pressControl('Send a video');
  await pressControl(/^Send Puppy year/);
  expect(screen.getByRole('progressbar', { name: 'Sending Puppy year' })).toBeVisible();
  await pressControl('Cancel');
  expect(screen.queryByText('Puppy year')).toBeNull();

  await act(async () => server.emitValue('connectivity', false));
  expect(screen.getByText(/You’re offline/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send a video' })).toBeDisabled();
});

test('without a video store, Send is disabled and says why', async () => {
  await renderSignedIn(CHAT_URL, { sharedVideoStore: null });
  expect(screen.getByText(/isn’t available in this version/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send a video' })).toBeDisabled();
});

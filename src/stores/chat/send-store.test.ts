import { CALL_TIMEOUT_MS, CHAT_LIMITS } from '@/core/chat/limits';

import { createTestServices } from '../../../dev/testing/create-test-services';
import {
  CHAT,
  createScriptedChatServices,
  MAYA,
} from '../../../dev/testing/scripted-chat-services';
import { createSendStore } from './send-store';
import { createChatSessionStore } from './session-store';

jest.useFakeTimers();

const VIDEO = { fileName: 'export.mp4', title: 'Puppy year', durationSec: 8, byteCount: 1000 };

async function createDevice() {
  const server = createScriptedChatServices();
  const services = createTestServices(server.services);
  services.videoFileStore.getUri = async (fileName) => `file:///${fileName}`;
  const session = createChatSessionStore(services);
  const store = createSendStore(services, session);
  await session.getState().startSession();
  server.emitSession();
  return {
    ...server,
    ...server.services.sharedVideoStore,
    getState: store.getState,
    relaunchApp: () => createSendStore(services, session),
  };
}

test.each([
  ['fail', 'uploadFailed'],
  ['stall', 'chatTimeout'],
] as const)(
  'in mode %s nothing is registered or retried until the user retries',
  async (uploadMode, code) => {
    const { getState, controls, callFunction } = await createDevice();
    controls.setState({ uploadMode });
    getState().startSend(CHAT.id, VIDEO);
    await jest.advanceTimersByTimeAsync(1000);
    controls.setState({ uploadMode: 'normal' });
    await jest.runAllTimersAsync();
    expect(getState().sends).toMatchObject([{ status: 'failed', error: { code } }]);
    expect(callFunction).not.toHaveBeenCalled();

    const { copyId } = getState().sends[0]!;
    void getState().retrySend(copyId);
    await jest.runAllTimersAsync();
    const storagePath = `chats/${CHAT.id}/${MAYA.id}/${copyId}.mp4`;
    expect(callFunction.mock.calls).toEqual([
      ['registerSharedCopy', { chatId: CHAT.id, copyId, storagePath, durationSec: 8 }],
    ]);
    expect(getState().sends).toEqual([]);
  },
);

test('an upload that progresses may outlast the timeout, and a double tap sends once', async () => {
  const { getState, fileTransfer, callFunction } = await createDevice();
  fileTransfer.putFile.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, CALL_TIMEOUT_MS + 2000, 204)),
  );
  getState().startSend(CHAT.id, VIDEO);
  getState().startSend(CHAT.id, VIDEO);
  await jest.runAllTimersAsync();
  expect(callFunction).toHaveBeenCalledTimes(1);
  expect(getState().sends).toEqual([]);
});

test('cancelling stops the upload and registers nothing', async () => {
  const { getState, fileTransfer, callFunction } = await createDevice();
  getState().startSend(CHAT.id, VIDEO);
  await jest.advanceTimersByTimeAsync(250);
  expect(getState().sends[0]?.progress).toBeGreaterThan(0);
  void getState().discardSend(getState().sends[0]!.copyId);
  expect(getState().sends).toEqual([]);
  await jest.runAllTimersAsync();
  expect(fileTransfer.putFile).not.toHaveBeenCalled();
  expect(callFunction).not.toHaveBeenCalledWith('registerSharedCopy', expect.anything());
});

test('a send that a restart interrupted waits as failed', async () => {
  const { getState, relaunchApp } = await createDevice();
  getState().startSend(CHAT.id, VIDEO);
  const store = relaunchApp();
  await jest.advanceTimersByTimeAsync(0);
  expect(store.getState().sends).toMatchObject([
    { copyId: getState().sends[0]?.copyId, status: 'failed', error: { code: 'interrupted' } },
  ]);
});

test('a video past the size limit is refused before any upload', async () => {
  const { getState } = await createDevice();
  const video = { ...VIDEO, byteCount: CHAT_LIMITS.maxVideoByteCount + 1 };
  expect(() => getState().startSend(CHAT.id, video)).toThrow('maxVideoByteCount');
  expect(getState().sends).toEqual([]);
});

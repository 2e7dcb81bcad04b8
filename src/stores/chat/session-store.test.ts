import { createTestServices } from '../../../dev/testing/create-test-services';
import {
  CHAT,
  createScriptedChatServices,
  MAYA_USER,
} from '../../../dev/testing/scripted-chat-services';
import { createChatSessionStore, UNREACHABLE_DELAY_MS } from './session-store';

jest.useFakeTimers();

async function createSignedInDevice() {
  const server = createScriptedChatServices();
  const services = createTestServices(server.services);
  async function launchApp() {
    const store = createChatSessionStore(services);
    await store.getState().startSession();
    return store;
  }
  const store = await launchApp();
  server.emitSession();
  return { server, store, launchApp };
}

test('an empty cached snapshot keeps the stored list, and an empty server snapshot replaces it', async () => {
  const { server, launchApp } = await createSignedInDevice();
  const store = await launchApp();
  server.emitValue('user', MAYA_USER);
  server.emitSnapshot('profile', null, true);
  server.emitSnapshot('chats', [], true);
  jest.advanceTimersByTime(UNREACHABLE_DELAY_MS);
  expect(store.getState()).toMatchObject({ chats: [CHAT], isReachable: false });

  server.emitSnapshot('chats', []);
  expect(store.getState()).toMatchObject({ chats: [], isReachable: true });
  expect((await launchApp()).getState().chats).toEqual([]);
});

test.each([null, { ...MAYA_USER, id: 'other-id' }])(
  'the list is cleared when the user becomes %j',
  async (user) => {
    const { server, store, launchApp } = await createSignedInDevice();
    server.emitValue('user', user);
    expect(store.getState()).toMatchObject({ user, profile: undefined, chats: undefined });
    expect((await launchApp()).getState().chats).toBeUndefined();
  },
);

test('deleting the account on another device signs this one out', async () => {
  const { server, store } = await createSignedInDevice();
  server.emitSnapshot('profile', null);
  expect(store.getState().user).toBeNull();
});

test('a read time is saved once, without those of chats that the user left', async () => {
  const { server, store } = await createSignedInDevice();
  server.emitSnapshot('readTimes', { 'left-chat': CHAT.createdAt });
  store.getState().markChatRead(CHAT.id);
  store.getState().markChatRead(CHAT.id);
  expect(jest.mocked(server.services.chatClient.chatService.saveReadTimes).mock.calls).toEqual([
    [MAYA_USER.id, { [CHAT.id]: CHAT.latestCopy?.createdAt }],
  ]);
});

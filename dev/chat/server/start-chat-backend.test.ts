import { fetchBackendStatus, getProxiedEndpoints } from '../backend-api';
import { startChatBackend } from './start-chat-backend';

test('without the Firebase CLI the backend still starts, and says what Chats lacks', async () => {
  jest.replaceProperty(process.env, 'PATH', '');
  const { url, ready, stop } = await startChatBackend();
  await expect(ready).rejects.toThrow('Chats needs the Firebase CLI');
  expect((await fetchBackendStatus(url)).problem).toContain('Firebase CLI');
  expect((await fetch(`${getProxiedEndpoints(url).functionsUrl}/listCopies`)).status).toBe(503);
  await stop();
}, 60_000);

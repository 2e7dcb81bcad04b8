import { startChatBackend } from './start-chat-backend';

/**
 * Starts a seeded backend and publishes its addresses in `process.env`, where child processes find
 * them. Reuses the backend of a parent process. Returns the function that stops what it started.
 */
export async function startTestBackend(): Promise<() => Promise<void>> {
  if (process.env.CHAT_BACKEND_URL) return async () => undefined;
  const backend = await startChatBackend();
  try {
    await backend.ready;
  } catch (error) {
    await backend.stop();
    throw error;
  }
  process.env.CHAT_BACKEND_URL = backend.url;
  process.env.CHAT_VIDEO_DIRECTORY = backend.videoDirectory;
  return async () => {
    delete process.env.CHAT_BACKEND_URL;
    await backend.stop();
  };
}

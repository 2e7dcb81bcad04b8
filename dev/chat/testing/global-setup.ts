import { startTestBackend } from '../server/start-test-backend';

declare global {
  var stopTestBackend: () => Promise<void>;
}

export default async function startBackend(): Promise<void> {
  globalThis.stopTestBackend = await startTestBackend();
}

import type { Page } from '@playwright/test';

import { createChatProxy } from '../../dev/chat/proxy';
import type { Login } from '../../dev/chat/server/admin';
import { startTestBackend } from '../../dev/chat/server/start-test-backend';
import { TEST_PASSWORD } from '../../dev/chat/test-logins';
import { readCode } from '../../dev/chat/testing/backend-client';
import { serveDirectory } from '../../dev/harness/serve-directory';
import { getButton } from './editor';
import { test as baseTest, expect } from './fixtures';

interface ReceivedRequest {
  readonly method: string;
  /** The URL and the headers. */
  readonly head: string;
  readonly bodyChunks: Buffer[];
}

/** Serves the dev build with the chat backend behind the same port, as the dev server does. */
export const test = baseTest.extend<
  { receivedRequests: ReceivedRequest[] },
  { backendUrl: string }
>({
  backendUrl: [
    async ({}, provide) => {
      const stopBackend = await startTestBackend();
      await provide(process.env.CHAT_BACKEND_URL!);
      await stopBackend();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  receivedRequests: async ({}, provide) => provide([]),
  baseURL: async ({ backendUrl, buildDirectory, receivedRequests }, provide) => {
    const server = await serveDirectory(buildDirectory, [
      // Playwright does not report a request body that is a file, so the server records them.
      (request, _response, next) => {
        const bodyChunks: Buffer[] = [];
        receivedRequests.push({
          method: request.method,
          head: [request.url, ...request.rawHeaders].join('\n'),
          bodyChunks,
        });
        request.pause().on('data', (chunk) => bodyChunks.push(chunk));
        next();
      },
      createChatProxy(backendUrl),
    ]);
    await provide(server.url);
    server.close();
  },
});

/** Types `text` into a field and presses Enter. */
export async function submitField(page: Page, label: string, text: string) {
  const field = page.getByLabel(label, { exact: true });
  await field.fill(text);
  await field.press('Enter');
}

export async function submitEmailedCode(page: Page, email: string) {
  let code = '';
  await expect(async () => void (code = await readCode(email))).toPass();
  await submitField(page, 'Code', code);
}

/** Starts on a Chats screen that is signed out. */
export async function signIn(page: Page, { email }: Login, password = TEST_PASSWORD) {
  await getButton(page, 'Sign in or sign up').click();
  await submitField(page, 'Email', email);
  await submitField(page, 'Password', password);
}

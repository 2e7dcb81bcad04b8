import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import getPort from 'get-port';

import { type ChatBackend, startChatBackend } from './chat/server/start-chat-backend';
import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './harness/environment';
import { createSampleDirectoryMiddleware } from './samples/directory-middleware';
import { warmBundles } from './warm-bundles';

async function parsePort(text: string): Promise<number> {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new RangeError(`--port must be an integer in [1, 65535], got ${text}`);
  }
  if ((await getPort({ port, host: '127.0.0.1' })) !== port) {
    throw new Error(`Port ${port} is in use. Free it, or run: npm run dev -- --port ${port + 1}`);
  }
  return port;
}

function reportChatStatus(backend: ChatBackend): void {
  backend.ready.then(
    () => console.log('Chats is ready. The test logins are in the dev panel and in dev/README.md.'),
    (error: Error) => console.warn(`${error.message}\nEverything but Chats works.`),
  );
}

async function printAddressWhenReady(url: string): Promise<void> {
  console.log('Starting Beatlock…');
  const isServing = () =>
    fetch(`${url}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isServing())) await setTimeout(250, undefined, { ref: false });
  console.log(`\nBeatlock: ${url}\nThe first load compiles the app. Ctrl+C stops everything.\n`);
}

async function runDevServer(): Promise<void> {
  const { values } = parseArgs({
    options: { port: { type: 'string', default: '8081' }, lan: { type: 'boolean' } },
  });
  const port = await parsePort(values.port);
  const backend = await startChatBackend({
    dataDirectory: join(ROOT_DIRECTORY, '.cache/chat'),
    middleware: createSampleDirectoryMiddleware(process.env.SAMPLE_PHOTOS_DIRECTORY),
    onMessage: ({ recipient, subject }) => console.log(`Mail to ${recipient}: ${subject}`),
  });
  reportChatStatus(backend);

  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      values.lan ? '--lan' : '--localhost',
      '--port',
      String(port),
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, CHAT_BACKEND_URL: backend.url },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  const url = `http://localhost:${port}`;
  printAddressWhenReady(url)
    .then(() => warmBundles(url))
    .catch((error: Error) => console.warn(`Workers compile on first use: ${error.message}`));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());

  const [exitCode] = await once(expo, 'exit');
  await backend.stop();
  process.exitCode = exitCode ?? 0;
}

runDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import {
  type BackendStatus,
  getProxiedEndpoints,
  type MailMessage,
  STATUS_PATH,
} from '../backend-api';
import { BACKEND_PATHS } from '../proxy';
import { setAdminEnvironment } from './admin';
import { writeEmulatorProject } from './emulator-project';
import { type Emulators, findMissingChatPrerequisites, spawnEmulators } from './emulators';
import { seedBackend } from './seed';
import { startSmtpSink } from './smtp-sink';
import { createVideoRouter } from './video-routes';

interface ChatBackendOptions {
  /** Keeps accounts, chats and videos between runs. Without it, every run starts from the seed. */
  readonly dataDirectory?: string;
  /** Serves other paths of the dev server, whatever the state of the emulators. */
  readonly middleware?: RequestHandler;
  onMessage?(message: MailMessage): void;
}

export interface ChatBackend {
  /** Serves every path of BACKEND_PATHS. Answers 503 until `ready` resolves. */
  readonly url: string;
  readonly videoDirectory: string;
  /** Rejects when a prerequisite is missing or the emulators do not start. */
  readonly ready: Promise<void>;
  stop(): Promise<void>;
}

/** Starts the emulators, the SMTP sink and the video directory, all on free loopback ports. */
export async function startChatBackend({
  dataDirectory,
  middleware = (_request, _response, next) => next(),
  onMessage,
}: ChatBackendOptions = {}): Promise<ChatBackend> {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'beatlock-'));
  const videoDirectory = join(dataDirectory ?? projectDirectory, 'videos');
  const messages: MailMessage[] = [];
  let problem: string | null = 'The Firebase emulators are still starting. Try again shortly.';
  let emulators: Emulators | undefined;

  const smtpSink = await startSmtpSink((message) => {
    messages.unshift(message);
    onMessage?.(message);
  });
  const app = express()
    .use(middleware)
    .get(STATUS_PATH, (_request, response) =>
      response.json({ problem, messages } satisfies BackendStatus),
    )
    .use((_request, response, next) => (problem ? response.sendStatus(503) : next()))
    .use(createVideoRouter(videoDirectory));
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function startEmulators(): Promise<void> {
    const missing = findMissingChatPrerequisites();
    if (missing.length > 0) throw new Error(`Chats needs ${missing.join(' and ')}.`);
    const hosts = await writeEmulatorProject(projectDirectory, smtpSink.url);
    emulators = await spawnEmulators(
      projectDirectory,
      dataDirectory && join(dataDirectory, 'firebase'),
    );
    for (const name of ['auth', 'firestore', 'functions'] as const) {
      const target = `http://${hosts[name]}`;
      app.use(createProxyMiddleware({ target, pathFilter: BACKEND_PATHS[name] }));
    }
    await emulators.waitUntilReady();
    setAdminEnvironment(hosts);
    // The first request starts the functions' process, which a user's call then need not wait for.
    const warmUpUrl = `${getProxiedEndpoints(`http://${hosts.functions}`).functionsUrl}/listCopies`;
    await Promise.all([seedBackend(videoDirectory), fetch(warmUpUrl, { method: 'OPTIONS' })]);
    problem = null;
  }

  const ready = startEmulators();
  const settled = ready.catch((error: Error) => (problem = error.message));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    videoDirectory,
    ready,
    async stop() {
      server.close().closeAllConnections();
      await settled;
      await Promise.all([emulators?.stop(), smtpSink.stop()]);
      rmSync(projectDirectory, { recursive: true, force: true });
    },
  };
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express, { type RequestHandler } from 'express';
import sirv from 'sirv';

export interface StaticServer {
  readonly url: string;
  close(): void;
}

/** Serves a single-page app on a free loopback port, behind `middleware`. */
export async function serveDirectory(
  directory: string,
  middleware: RequestHandler[] = [],
): Promise<StaticServer> {
  const server = express()
    .use(...middleware, sirv(directory, { single: true, etag: true }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

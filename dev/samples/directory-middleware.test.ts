import { once } from 'node:events';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { createSampleDirectoryMiddleware } from './directory-middleware';

test('lists each directory as an album and serves only its photos', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const directory = mkdtempSync(join(tmpdir(), 'beatlock-samples-'));
  cpSync('dev/samples/photos/pet-01.jpg', join(directory, 'a #1.jpg'));
  cpSync('e2e/fixtures/photos/person-01.heic', join(directory, 'Trip/b.HEIC'));
  writeFileSync(join(directory, 'broken.jpg'), 'plain text');
  writeFileSync(join(directory, 'notes.txt'), 'plain text');
  const middleware = createSampleDirectoryMiddleware(directory);
  const server = createServer((request, response) =>
    middleware(request, response, () => response.end('next')),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const fetchPath = (path: string) =>
    fetch(`http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`);
  try {
    const photos = await (await fetchPath('/sample-photos/index.json')).json();
    expect(photos).toMatchObject([
      { albumTitle: basename(directory), metadata: { width: 1200, gps: { latitude: 47.26 } } },
      { albumTitle: 'Trip', metadata: { width: 480, height: 640 } },
    ]);
    const bytes = await (await fetchPath(`/sample-photos/${photos[0].id}`)).arrayBuffer();
    expect(Buffer.from(bytes).equals(readFileSync('dev/samples/photos/pet-01.jpg'))).toBe(true);
    expect((await fetchPath('/sample-photos/notes.txt')).status).toBe(404);
    expect(await (await fetchPath('/picker')).text()).toBe('next');
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('broken.jpg'));
  } finally {
    server.close().closeAllConnections();
    rmSync(directory, { recursive: true });
  }
  expect(() => createSampleDirectoryMiddleware(directory)).toThrow('must be a directory');
});

import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { createSmtpTransport } from '../src/smtp-transport';

test.each([
  ['before', ''],
  ['after', '220 ready\r\n'],
])('delivery times out when the server stalls %s its greeting', async (_phase, greeting) => {
  const server = createServer((socket) => socket.resume().write(greeting)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const delivery = createSmtpTransport(url, 100)
    .sendMail({ from: 'sender@example.com', to: 'maya@example.com' })
    .finally(() => server.close());
  await expect(delivery).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

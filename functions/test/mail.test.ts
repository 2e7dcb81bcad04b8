import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { sendCodeMessage } from '../src/mail';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));
jest.mock('@/core/chat/limits', () => ({
  ...jest.requireActual('@/core/chat/limits'),
  CALL_TIMEOUT_MS: 300,
}));

test.each([
  ['before', ''],
  ['after', '220 ready\r\n'],
])('an SMTP server that stalls %s its greeting gives emailNotSent', async (_phase, greeting) => {
  const server = createServer((socket) => socket.resume().write(greeting)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.SMTP_URL = `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`;
  process.env.SMTP_SENDER = 'sender@example.com';
  await expect(
    sendCodeMessage('maya@example.com', '123456').finally(() => server.close()),
  ).rejects.toMatchObject({ details: { reason: 'emailNotSent' } });
  expect(jest.requireMock('firebase-functions/logger').error).toHaveBeenLastCalledWith(
    expect.any(String),
    expect.objectContaining({ code: 'ETIMEDOUT' }),
  );
});

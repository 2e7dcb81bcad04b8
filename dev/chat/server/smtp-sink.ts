import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { MailMessage } from '../backend-api';

export interface SmtpSink {
  readonly url: string;
  stop(): Promise<void>;
}

/** Accepts every message on a free loopback port and forwards none. */
export async function startSmtpSink(onMessage: (message: MailMessage) => void): Promise<SmtpSink> {
  let nextId = 0;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      buffer(stream)
        .then((bytes) => PostalMime.parse(bytes))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of session.envelope.rcptTo) {
            onMessage({ id: nextId++, recipient: address, subject, text });
          }
          callback();
        }, callback);
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

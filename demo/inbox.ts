import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Channel } from '../domain/recipient';

const MOST_KEPT = 200;

export interface CaughtMessage {
  channel: Channel;
  to: string;
  subject: string | null;
  text: string;
  at: string;
}

export interface Inbox {
  smtpUrl: string;
  smsUrl: string;
  /** Oldest first. */
  messages: CaughtMessage[];
  stop(): Promise<void>;
}

/** A mail server and an SMS gateway on loopback, which keep what they are given and pass nothing on. */
export async function startInbox(): Promise<Inbox> {
  const messages: CaughtMessage[] = [];
  function keep(message: Omit<CaughtMessage, 'at'>): void {
    messages.push({ ...message, at: new Date().toISOString() });
    if (messages.length > MOST_KEPT) messages.shift();
  }

  const mail = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      void buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({ subject, text }) => {
          const to = envelope.rcptTo.map(each => each.address).join(', ');
          keep({
            channel: 'email',
            to,
            subject: subject ?? null,
            text: text?.trimEnd() ?? '',
          });
          done();
        }, done);
    },
  });
  // A sender that hangs up is reported as an error, and would end the process.
  mail.on('error', () => undefined);

  const gateway = createServer((request, response) => {
    const query = new URLSearchParams(request.url?.split('?')[1]);
    const to = query.get('to');
    if (to)
      keep({
        channel: 'sms',
        to,
        subject: null,
        text: query.get('text') ?? '',
      });
    response.writeHead(to ? 202 : 400).end();
  });

  return {
    smtpUrl: `smtp://${await listen(mail.server)}`,
    smsUrl: `http://${await listen(gateway)}/?to={to}&text={text}`,
    messages,
    async stop() {
      await Promise.all([
        new Promise<void>(resolve => mail.close(resolve)),
        once(gateway.close(), 'close'),
      ]);
    },
  };
}

async function listen(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

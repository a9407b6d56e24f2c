import { afterAll, expect, onTestFinished, test } from 'vitest';
import { bundle, serve } from '../support/command';
import { freePort } from '../support/freePort';
import { emptyStorage } from '../support/storage';
import { certificateFor } from './support/privateCa';
import { program } from './support/program';

const command = bundle();
afterAll(command.remove);

interface Situation {
  certificate?: ReturnType<typeof certificateFor>;
  trusted?: boolean;
  password?: string;
  query?: string;
}

/** Sends a test from the real command to aiosmtpd, and returns what each of them says of it. */
async function sendTest({
  certificate,
  trusted = true,
  password = 'open%20sesame',
  query = '',
}: Situation) {
  const port = String(await freePort());
  const server = program('/usr/bin/python3', [
    '__tests__/peers/support/mailServer.py',
    port,
    ...(certificate ? [certificate.cert, certificate.key] : []),
  ]);
  const { env, remove } = await emptyStorage('');
  onTestFinished(remove);
  const backend = serve(command.file, {
    ...env,
    SMTP_URL: `smtp://gates%40example.org:${password}@127.0.0.1:${port}${query}`,
    MAIL_FROM: 'gates@example.org',
    ...(certificate && trusted && { NODE_EXTRA_CA_CERTS: certificate.ca }),
  });
  onTestFinished(async () => void (await backend.kill()));
  const { ok } = await (await backend.ready()).signIn();
  await expect.poll(server.output, { timeout: 20_000 }).toContain('listening');

  const { id } = await ok.post('/recipients', {
    channel: 'email',
    address: 'owner@example.org',
    severities: ['critical'],
  });
  const { lastDelivery } = await ok.post(`/recipients/${id}/test`);
  await server.stop();
  const heard = server
    .lines()
    .filter(line => line.startsWith('{'))
    .map(line => JSON.parse(line));
  return { ...lastDelivery, heard };
}

const MAIL = {
  to: ['owner@example.org'],
  subject: expect.stringContaining('Test alert'),
};

test('a mail goes out after STARTTLS and a sign-in', async () => {
  expect(
    await sendTest({ certificate: certificateFor('127.0.0.1') }),
  ).toMatchObject({
    status: 'sent',
    heard: [
      { user: 'gates@example.org', password: 'open sesame', tls: true },
      MAIL,
    ],
  });
});

test('a wrong password is shown', async () => {
  const certificate = certificateFor('127.0.0.1');
  expect(await sendTest({ certificate, password: 'guess' })).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('535'),
  });
});

test('a server with no STARTTLS never hears the password, unless the URL allows it', async () => {
  expect(await sendTest({ query: '?ignoreTLS=true' })).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('requireTLS=false'),
    heard: [],
  });
  expect(await sendTest({ query: '?requireTLS=false' })).toMatchObject({
    status: 'sent',
    heard: [{ tls: false }, MAIL],
  });
});

test('nor does one whose certificate is not trusted', async () => {
  const certificate = certificateFor('127.0.0.1');
  expect(await sendTest({ certificate, trusted: false })).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('certificate'),
    heard: [],
  });
});

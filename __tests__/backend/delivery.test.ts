import { once } from 'node:events';
import {
  createServer as createHttpServer,
  type RequestListener,
} from 'node:http';
import {
  connect,
  createServer,
  type AddressInfo,
  type Server,
  type Socket,
} from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startInbox } from '../../demo/inbox';
import { SECOND, toIso } from '../../domain/time';
import { alertingSite } from '../support/alertingSite';
import { driftDays } from '../support/drift';

const OWNER = 'owner@example.org';
const MOBILE = '+491701234567';

async function addressOf(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** A mail server behind a connection that can be cut or left hanging. */
async function unreliableMail(state: 'down' | 'hung' | 'up') {
  const inbox = await startInbox();
  const sockets: Socket[] = [];
  onTestFinished(() => {
    sockets.forEach(socket => socket.destroy());
    return inbox.stop();
  });
  const mail = { state, messages: inbox.messages, url: '' };
  const door = createServer(socket => {
    sockets.push(socket.on('error', () => undefined));
    if (mail.state === 'down') socket.destroy();
    if (mail.state === 'up')
      socket
        .pipe(connect(Number(new URL(inbox.smtpUrl).port), '127.0.0.1'))
        .on('error', () => undefined)
        .pipe(socket);
  });
  mail.url = `smtp://${await addressOf(door)}`;
  return mail;
}

const gateway = (answer: RequestListener) =>
  addressOf(createHttpServer(answer));

describe('a mail server in trouble', () => {
  test('one that is down over a restart loses no message, and the all-clear follows its lock', async () => {
    const mail = await unreliableMail('down');
    const site = await alertingSite({ north: {} }, { SMTP_URL: mail.url });
    await site.addRecipient(OWNER);
    await site.command({ action: 'emergency_lock', site: true });
    await site.command({
      action: 'emergency_release',
      site: true,
      confirmName: 'Test site',
    });
    await expect
      .poll(site.recipients)
      .toMatchObject([{ waiting: 2, lastDelivery: { status: 'retrying' } }]);

    await site.backend.halt();
    mail.state = 'up';
    await site.backend.start();
    await site.delivered();
    await site.backend.restart();
    await site.delivered();
    expect(mail.messages.map(each => each.text.split(' - ')[0])).toEqual([
      'Emergency lock',
      'All clear',
    ]);
    expect(await site.recipients()).toMatchObject([
      { lastDelivery: { status: 'sent', error: null } },
    ]);
  });

  test('once it is back, a critical alert leaves within 30 s, ahead of older warnings', async () => {
    const mail = await unreliableMail('down');
    const site = await alertingSite({ north: {} }, { SMTP_URL: mail.url });
    await site.addRecipient(OWNER);
    await site.clock.advance(61 * SECOND);
    await site.reconnect();
    await site.report('north', { fault: 'Photocell' });
    await site.wait(120 * SECOND);
    await expect.poll(site.recipients).toMatchObject([{ waiting: 2 }]);
    // An attempt takes real time, and must not still be under way when the server returns.
    const since = toIso(site.clock.now());
    await expect
      .poll(
        async () => {
          await site.wait(SECOND);
          return (await site.recipients())[0].lastDelivery?.at > since;
        },
        { interval: 100, timeout: 20_000 },
      )
      .toBe(true);

    mail.state = 'up';
    await site.wait(30 * SECOND);
    await site.delivered();
    expect(mail.messages.map(each => each.text.split(' - ')[0])).toEqual([
      'Fault',
      'Controller offline',
    ]);
  });

  test('one that hangs holds up no text', async () => {
    const mail = await unreliableMail('hung');
    const site = await alertingSite({ north: {} }, { SMTP_URL: mail.url });
    await site.addRecipient(OWNER);
    await site.addRecipient(MOBILE);
    await site.report('north', { fault: 'Photocell' });
    await expect.poll(site.recipients).toMatchObject([
      { waiting: 1, lastDelivery: null },
      { waiting: 0, lastDelivery: { status: 'sent' } },
    ]);
  });

  test('a mailbox that does not exist is shown as failed, and is kept out of the log', async () => {
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _session, done) =>
        done(
          Object.assign(new Error(`No mailbox ${address}`), {
            responseCode: 550,
          }),
        ),
    });
    const site = await alertingSite(
      { north: {} },
      { SMTP_URL: `smtp://${await addressOf(server.server)}` },
    );
    await site.addRecipient(OWNER);
    await site.report('north', { fault: 'Photocell' });
    await expect.poll(site.recipients).toMatchObject([
      {
        waiting: 0,
        lastDelivery: {
          status: 'failed',
          error: expect.stringContaining('550'),
        },
      },
    ]);
    expect(site.backend.logs.join()).toContain('not delivered');
    expect(site.backend.logs.join()).not.toContain(OWNER);
  });

  /** Refuses each message for which `refusal` has an answer. */
  async function choosySite(refusal: (text: string) => string | undefined) {
    const taken: string[] = [];
    const offered: string[] = [];
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      async onData(stream, _session, done) {
        const mail = await text(stream);
        const [, code, words] = /(\d+) (.*)/.exec(refusal(mail) ?? '') ?? [];
        const title = /Subject: .*?] (.*) -/.exec(mail)![1]!;
        offered.push(title);
        if (!code) taken.push(title);
        done(
          code
            ? Object.assign(new Error(words), { responseCode: Number(code) })
            : null,
        );
      },
    });
    const site = await alertingSite(
      { north: {} },
      { SMTP_URL: `smtp://${await addressOf(server.server)}` },
    );
    await site.addRecipient(OWNER);
    await site.command({ action: 'emergency_lock', site: true });
    await site.command({
      action: 'emergency_release',
      site: true,
      confirmName: 'Test site',
    });
    const retriedUntil = (waiting: number) =>
      expect
        .poll(
          async () => {
            await site.wait(5 * SECOND);
            return site.recipients();
          },
          { timeout: 20_000 },
        )
        .toMatchObject([{ waiting }]);
    return { site, taken, offered, retriedUntil };
  }

  test.each([
    '554 5.7.1 Relay access denied',
    '550 5.4.5 Daily user sending limit exceeded',
  ])(
    'after "%s" the messages wait until the owner has mended it',
    async answer => {
      let mended = false;
      const { site, taken, offered, retriedUntil } = await choosySite(() =>
        mended ? undefined : answer,
      );
      await expect
        .poll(site.recipients)
        .toMatchObject([
          { waiting: 2, lastDelivery: { status: 'retrying', error: answer } },
        ]);
      await expect
        .poll(() => site.wait(SECOND).then(() => offered), { timeout: 20_000 })
        .toContain('All clear');
      mended = true;
      await retriedUntil(0);
      expect(taken).toEqual(['Emergency lock', 'All clear']);
    },
  );

  test('one message that it always refuses holds up no other, and shows as failed', async () => {
    const { site, taken, retriedUntil } = await choosySite(mail =>
      mail.includes('] Emergency lock')
        ? '554 5.7.1 Looks like spam'
        : undefined,
    );
    await retriedUntil(0);
    expect(taken).toEqual(['All clear']);
    await expect
      .poll(() => site.alerts())
      .toMatchObject([
        { code: 'emergency_released', messages: [{ status: 'sent' }] },
        { code: 'emergency_lock', messages: [{ status: 'failed' }] },
      ]);
  });

  test("a recipient who becomes a service provider while messages wait gets no user's name or note", async () => {
    const mail = await unreliableMail('down');
    const site = await alertingSite({ north: {} }, { SMTP_URL: mail.url });
    const { id } = await site.addRecipient(OWNER, { language: 'de' });
    await site.command({
      action: 'emergency_lock',
      site: true,
      note: 'Intruder at the dock',
    });
    await site.admin.ok.put(`/recipients/${id}`, {
      address: 'firm@example.org',
      isServiceProvider: true,
      language: 'en',
    });
    await site.backend.halt();
    mail.state = 'up';
    await site.backend.start();
    await site.delivered();
    expect(mail.messages).toMatchObject([
      {
        to: 'firm@example.org',
        text: expect.stringContaining('Notfallsperre'),
      },
    ]);
    expect(JSON.stringify(mail.messages)).not.toMatch(/Desk 2|Intruder/);
  });

  test('messages that wait go with their recipient, or after the retention period', async () => {
    const mail = await unreliableMail('down');
    const site = await alertingSite({ north: {} }, { SMTP_URL: mail.url });
    const leaver = await site.addRecipient('leaver@example.org');
    await site.addRecipient(OWNER);
    await site.report('north', { fault: 'Photocell' });
    await expect
      .poll(site.recipients)
      .toMatchObject([{ waiting: 1 }, { waiting: 1 }]);
    const stored = () =>
      site.backend.context.db.read.selectFrom('outbox').select('id').execute();

    await site.admin.ok.delete(`/recipients/${leaver.id}`);
    expect(await stored()).toHaveLength(1);
    await site.admin.ok.put('/settings', { retentionDays: 1 });
    await driftDays(site.backend, 2);
    await site.backend.services.retention.purge();
    expect(await stored()).toEqual([]);
    expect(await site.recipients()).toMatchObject([{ waiting: 0 }]);
  });
});

describe('an SMS gateway', () => {
  test('that is busy is asked again, with the password from its URL', async () => {
    const passwords: unknown[] = [];
    const host = await gateway((request, response) => {
      response
        .writeHead(
          passwords.push(request.headers.authorization) === 1 ? 503 : 202,
        )
        .end();
    });
    const site = await alertingSite(
      { north: {} },
      { SMS_URL: `http://gates:open-sesame@${host}/?to={to}&text={text}` },
    );
    await site.addRecipient(MOBILE);
    await site.report('north', { fault: 'Photocell' });
    await expect
      .poll(site.recipients)
      .toMatchObject([{ lastDelivery: { status: 'retrying' } }]);
    await site.wait(2 * SECOND);
    await site.delivered();
    expect(passwords).toEqual(
      Array(2).fill(`Basic ${btoa('gates:open-sesame')}`),
    );
  });

  test.each([
    ['reports a failure with status 200', 200, () => 'ERROR'],
    [
      'quotes the URL in its error page',
      404,
      (url?: string) => `Cannot GET ${url}`,
    ],
  ])(
    'that %s is shown as failed, without its password',
    async (_situation, status, body) => {
      const host = await gateway((request, response) =>
        response.writeHead(status).end(body(request.url)),
      );
      const site = await alertingSite(
        { north: {} },
        { SMS_URL: `http://${host}/?password=open-sesame&to={to}&text={text}` },
      );
      const { id } = await site.addRecipient(MOBILE);
      const { lastDelivery } = await site.admin.ok.post(
        `/recipients/${id}/test`,
      );
      expect(lastDelivery).toMatchObject({
        status: 'failed',
        error: expect.stringContaining(`answered ${status}`),
      });
      expect(lastDelivery.error).not.toContain('open-sesame');
    },
  );
});

test("a barrier's name stays text in a mail header and an SMS URL", async () => {
  const name = 'Łódź &to=+100 #2 {to} $& 100% <b>';
  const site = await alertingSite({ north: { name } });
  await site.addRecipient(OWNER, { language: 'de' });
  await site.addRecipient(MOBILE);
  await site.report('north', { fault: 'Photocell' });
  await expect.poll(() => site.inbox.messages).toHaveLength(2);
  expect(
    site.inbox.messages.toSorted((a, b) => a.channel.localeCompare(b.channel)),
  ).toMatchObject([
    { to: OWNER, subject: `[Kritisch] Störung - Test site: ${name}` },
    {
      to: MOBILE,
      text: `Fault - Test site\n${name}: Photocell\n2027-01-06 14:00:00 +01:00`,
    },
  ]);
});

describe('recipients', () => {
  test('a test goes to that recipient alone, and leaves no alert to acknowledge', async () => {
    const site = await alertingSite({ north: {} });
    const { id, version } = await site.addRecipient(OWNER);
    await site.addRecipient('all@example.org', { severities: ['info'] });
    expect(await site.admin.ok.post(`/recipients/${id}/test`)).toMatchObject({
      version,
      lastDelivery: { status: 'sent' },
    });
    expect(await site.delivered()).toMatchObject([
      { to: OWNER, subject: expect.stringContaining('Test alert') },
    ]);
    expect(await site.alerts()).toEqual([]);
  });

  test('one whose channel is not configured is shown as such', async () => {
    const site = await alertingSite({ north: {} }, { SMS_URL: '' });
    const { id, configured } = await site.addRecipient(MOBILE);
    expect(configured).toBe(false);
    expect(await site.admin.post(`/recipients/${id}/test`)).toMatchObject({
      status: 409,
      body: { code: 'channel_not_configured' },
    });
  });

  test('an address is tidied, and a wrong or doubled one is refused by field', async () => {
    const site = await alertingSite({ north: {} });
    const { id, address } = await site.addRecipient('+49 (0) 170 123-4567', {
      isServiceProvider: true,
    });
    expect(address).toBe(MOBILE);

    const add = (channel: string, typed: string) =>
      site.admin.post('/recipients', {
        channel,
        address: typed,
        severities: ['critical'],
      });
    const refused = { body: { fields: { address: expect.any(String) } } };
    expect(await add('sms', '0170 1234567')).toMatchObject({
      status: 400,
      ...refused,
    });
    expect(await add('email', 'a@example.org, b@example.org')).toMatchObject({
      status: 400,
      ...refused,
    });
    expect(await add('sms', MOBILE)).toMatchObject({ status: 409, ...refused });
    expect(
      await site.admin.put(`/recipients/${id}`, { channel: 'email' }),
    ).toMatchObject({ status: 400, ...refused });
    expect((await site.operator.get('/recipients')).status).toBe(403);

    await site.admin.ok.put(`/recipients/${id}`, { severities: ['info'] });
    await site.backend.restart();
    expect(await site.recipients()).toMatchObject([
      {
        channel: 'sms',
        address: MOBILE,
        severities: ['info'],
        isServiceProvider: true,
      },
    ]);
  });
});

import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { get as httpsGet } from 'node:https';
import { join } from 'node:path';
import { createCa, issueCertificate } from '../../backend/tls/privateCa';
import { scratchFolder } from './support/folder';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { SECRET, siteFrom, soon } from './support/site';

const lane = (readers: Record<string, object>) => ({
  hook: {},
  channels: { gate: { simulated: true } },
  readers: Object.fromEntries(
    Object.entries(readers).map(([name, reader]) => [
      name,
      { channel: 'gate', ...reader },
    ]),
  ),
});
const http = (method: string, extra = {}) => ({
  source: 'http',
  path: method,
  method,
  ...extra,
});

test('a tag, a PIN, a QR code, a remote, a call and an SMS each open through the hook', async () => {
  const site = await siteFrom(
    lane({
      tags: http('rfid', { format: 'wiegand26', fields: { value: 'card.id' } }),
      keypad: http('pin'),
      scanner: http('qr'),
      radio: http('remote'),
      number: { source: 'phone', to: '+4940123456' },
    }),
  );
  const { credentials } = await site.permit({
    rfid: '00D507D0',
    pin: '004821',
    qr: undefined,
    remote: 'A1B2C3',
    phone: '+4915112345678',
  });
  const code = credentials.find(({ method }: any) => method === 'qr').value;
  await site.post('/rfid', '{"card":{"id":"213,02000"}}');
  await site.post('/pin', new URLSearchParams({ value: '004821' }));
  await site.post('/qr', code);
  await site.post('/remote?value=A1B2C3');
  await site.post('/phone?from=015112345678&to=004940123456');
  await site.post('/phone?from=015112345678&to=004940999999&text=open');
  await site.post('/phone?from=015112345678&to=004940123456&text=thanks');
  await site.post('/phone?from=+4915112345678&to=%2B4940123456&text=Open+');
  await site.post('/phone?from=&to=%2B4940123456');
  await soon(site.rows).toEqual([
    ...['rfid', 'pin', 'qr', 'remote', 'phone', 'sms'].map(
      method => `${method} valid_permission`,
    ),
    'phone unknown_credential',
  ]);
  expect(site.logs.join()).not.toMatch(/004821/);
});

test('the hook takes its secret in three forms, and nothing without it', async () => {
  const site = await siteFrom(lane({ tags: http('rfid') }));
  const get = async (query: string, authorization = '') =>
    (
      await fetch(`${site.hookUrl}/rfid?${query}`, {
        headers: { authorization },
      })
    ).status;
  expect([
    await get('value=AA01'),
    await get('value=AA02&secret=wrong'),
    await get('value=AA03', 'Bearer wrong'),
  ]).toEqual([401, 401, 401]);
  await get(`value=BB01&secret=${SECRET}`);
  await get('value=BB02', `Bearer ${SECRET}`);
  await get('value=BB03', `Basic ${btoa(`camera:${SECRET}`)}`);
  await soon(site.rows).toHaveLength(3);
});

test('the hook serves HTTPS with the certificate that the file names, and its key must fit', async () => {
  const ca = await createCa(['127.0.0.1'], Date.now());
  const { cert, key } = await issueCertificate(ca, ['127.0.0.1'], Date.now());
  const folder = scratchFolder();
  const [certFile, keyFile, otherKey] = [cert, key, ca.key].map((pem, at) => {
    writeFileSync(join(folder, `${at}.pem`), pem);
    return join(folder, `${at}.pem`);
  });
  const file = lane({ tags: http('rfid') });
  await expect(
    siteFrom({ ...file, hook: { certFile, keyFile: otherKey } }),
  ).rejects.toThrow(/hook.keyFile: .* is not the certificate's key/);

  const site = await siteFrom({ ...file, hook: { certFile, keyFile } });
  const url = `${site.hookUrl.replace('http', 'https')}/rfid?value=AA01&secret=${SECRET}`;
  const [answer] = await once(httpsGet(url, { ca: ca.cert }), 'response');
  expect(answer.resume().statusCode).toBe(200);
  await soon(site.rows).toEqual(['rfid unknown_credential']);
});

test("a time with no offset is the site's, and a reader that keeps being skipped is reported until it reads again", async () => {
  const site = await siteFrom(
    lane({
      camera: http('anpr', { fields: { value: 'plate', time: 'time' } }),
    }),
  );
  await site.permit({ plate: 'B-XY-123' });
  const timezone = 'Asia/Kolkata';
  await site.backend.admin.ok.put('/settings', { timezone });
  await soon(() => site.running.hub.timezone()).toBe(timezone);
  const read = (timeZone: string) =>
    site.post(
      '/anpr',
      JSON.stringify({
        plate: 'BXY123',
        time: new Date().toLocaleString('sv-SE', { timeZone }),
      }),
    );
  const gate = () => site.barrier('gate');
  const alerts = async () => (await site.backend.admin.ok.get('/alerts')).items;

  for (let times = 0; times < 3; times++) {
    await read('UTC');
    await site.post('/anpr', '{"heartbeat":true}');
  }
  await soon(gate).toMatchObject({
    state: 'closed',
    readerProblems: [
      {
        reader: 'camera',
        cause: 'stale',
        detail: expect.stringMatching(/^it is 1980\d s old$/),
      },
    ],
  });
  await soon(alerts).toMatchObject([
    {
      code: 'reader_skipped',
      severity: 'warning',
      state: 'active',
      message: expect.stringContaining('(camera: wrong time)'),
    },
  ]);
  await site.post('/anpr', '{"plate":');
  await soon(gate).toMatchObject({ readerProblems: [{ cause: 'unreadable' }] });
  await fetch(`${site.hookUrl}/anpr?secret=wrong`);
  await soon(gate).toMatchObject({
    readerProblems: [{ cause: 'unauthorised' }],
  });

  await read(timezone);
  await soon(site.rows).toEqual(['anpr valid_permission']);
  await soon(gate).toMatchObject({ readerProblems: [] });
  await soon(alerts).toMatchObject([{ state: 'cleared' }]);
});

test('a message that is cut short, oversized or of the wrong type is logged and skipped', async () => {
  const site = await siteFrom(
    lane({ keypad: http('pin', { fields: { value: 'code' } }) }),
  );
  const cutShort = await fetch(`${site.hookUrl}/pin?secret=${SECRET}`, {
    method: 'POST',
    headers: { 'content-type': 'multipart/form-data; boundary=x' },
    body: '--x\r\nContent-Disposition: form-data; name="event"; filename="a.json"\r\n\r\n{"code":"97',
  });
  expect([
    cutShort.status,
    await site.post('/pin', '{"code":"9731'),
    await site.post('/pin', '{"code":{"digits":9731}}'),
    await site.post('/pin', 'x'.repeat(2_100_000)),
    await site.post('/other', '{}'),
    await site.post('/pin', '{"code":"9731"}'),
  ]).toEqual([400, 400, 400, 413, 404, 200]);
  await soon(site.rows).toEqual(['pin unknown_credential']);
  expect(site.logs.filter(line => line.startsWith('Skipped'))).toHaveLength(5);
  expect(site.logs.join()).not.toContain('9731');
});

test('a line reader: its backlog opens nothing, repeats are merged, and losing it is a fault', async () => {
  let reader!: Socket;
  const server = createServer(socket =>
    (reader = socket).write('77705923\r\n'),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const { port } = server.address() as AddressInfo;
  const site = await siteFrom(
    lane({
      cards: {
        source: 'tcp',
        host: '127.0.0.1',
        port,
        method: 'rfid',
        format: 'decimal',
      },
    }),
  );
  await site.permit({ rfid: '04A1B2C3' });
  expect(site.logs.join()).toContain('before the hub connected');

  reader.write(`${'9'.repeat(5000)}\r\nnot a number\n777\x027770`);
  reader.write('5923\x03\x0277705923\x03\r\n1\n');
  await soon(site.rows).toEqual([
    'rfid valid_permission',
    'rfid unknown_credential',
  ]);
  server.close();
  reader.destroy();
  await soon(async () => (await site.barrier('gate')).fault).toBe(
    'Reader cards does not answer',
  );
});

test('a phone gateway that posts JSON, drops the plus and dials nationally opens for a permitted number', async () => {
  const site = await siteFrom(
    lane({ number: { source: 'phone', to: '+49 211 555010' } }),
  );
  await site.permit({ phone: '\u202d+49 0170 555\u20110101\u202c' });
  const sms = { from: '491705550101', to: '0211555010', text: 'Open.' };
  expect(await site.post('/phone', JSON.stringify(sms))).toBe(200);
  await soon(site.rows).toEqual(['sms valid_permission']);
});

import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { siteFrom, soon } from './support/site';

const LOGIN = { username: 'desk', password: 'p"ss:wörd' };

/** The width tells which picture arrived. */
const jpeg = (width: number) =>
  sharp({ create: { width, height: 40, channels: 3, background: '#357' } })
    .jpeg()
    .toBuffer();
const widthOf = async (bytes: Buffer) => (await sharp(bytes).metadata()).width;

async function camera(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/still?lane=1`;
}

function withDigest(algorithm: string, still: Buffer): RequestListener {
  const hash = (text: string) =>
    createHash(algorithm.replace('-', '')).update(text).digest('hex');
  return ({ headers, url }, response) => {
    const sent = (name: string) =>
      new RegExp(`\\b${name}="?([^",]+)`).exec(
        headers.authorization ?? '',
      )?.[1];
    const secret = hash(`${LOGIN.username}:Gate, north:${LOGIN.password}`);
    const right = hash(
      `${secret}:n0nce:${sent('nc')}:${sent('cnonce')}:auth:${hash(`GET:${url}`)}`,
    );
    if (sent('response') === right && sent('opaque') === 'x')
      return response.end(still);
    response.setHeader('www-authenticate', [
      'Basic realm="Gate"',
      `Digest realm="Gate, north", qop="auth,auth-int", nonce="n0nce", opaque="x", algorithm=${algorithm}`,
    ]);
    response.writeHead(401).end();
  };
}

function withBasic(still: Buffer): RequestListener {
  const right = Buffer.from(`${LOGIN.username}:${LOGIN.password}`);
  return ({ headers }, response) =>
    headers.authorization === `Basic ${right.toString('base64')}`
      ? response.end(still)
      : response.writeHead(401, { 'www-authenticate': 'Basic' }).end();
}

async function lane(cameraSettings?: object) {
  const site = await siteFrom({
    hook: {},
    channels: { gate: { simulated: true, camera: cameraSettings } },
    readers: {
      camera: {
        source: 'http',
        path: 'plates',
        channel: 'gate',
        method: 'anpr',
        direction: 'in',
        fields: { value: 'plate', id: 'id' },
      },
    },
  });
  await soon(async () => (await site.barrier('gate')).state).toBe('closed');
  const { operator } = site.backend;
  return {
    ...site,
    read: (event: object) => site.post('/plates', JSON.stringify(event)),
    still: () => operator.get(`/barriers/${site.ids.gate}/picture`),
    async widthOfLast() {
      const last = async () => (await site.movements()).at(-1);
      await soon(last).toMatchObject({ hasPicture: true });
      const { id } = await last();
      return widthOf((await operator.get(`/movements/${id}/picture`)).bytes);
    },
  };
}

test('of the pictures in a multipart read, the whole scene is kept with the denial', async () => {
  const site = await lane();
  const form = new FormData();
  form.set('event', JSON.stringify({ plate: 'PL-WX-4472' }));
  for (const width of [60, 900, 120])
    form.append('image', new Blob([await jpeg(width)]), `${width}.jpg`);
  await site.post('/plates', form);
  expect(await site.widthOfLast()).toBe(900);
});

test.each<[string, (image: string) => object]>([
  ['Dahua', Content => ({ Picture: { NormalPic: { Content } } })],
  ['Milesight', image => ({ full_image: image })],
  ['Axis', BinaryImage => ({ ImageArray: [{ BinaryImage }] })],
])('a picture in base64 is kept, where %s puts it', async (_, wrap) => {
  const site = await lane();
  const image = (await jpeg(2560)).toString('base64');
  await site.read({ plate: 'PL-WX-4472', ...wrap(image) });
  expect(await site.widthOfLast()).toBe(1280);
});

test('a picture that follows its plate in a second message finds its movement', async () => {
  const site = await lane();
  await site.read({ plate: 'PL-WX-4472', id: '7' });
  await soon(site.movements).toHaveLength(1);
  const image = (await jpeg(700)).toString('base64');
  await site.read({ plate: 'PL-WX-4472', id: '7', full_image: image });
  expect(await site.widthOfLast()).toBe(700);
  expect(await site.movements()).toHaveLength(1);
});

test.each(['basic', 'MD5', 'SHA-256'])(
  'a still is fetched with %s sign-in, for the desk and for a denial',
  async kind => {
    const still = await jpeg(640);
    const url = await camera(
      kind === 'basic' ? withBasic(still) : withDigest(kind, still),
    );
    const site = await lane({ url, ...LOGIN });
    const { headers, bytes } = await site.still();
    expect(headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
    });
    expect(await widthOf(bytes)).toBe(640);
    await site.read({ plate: 'PL-WX-4472' });
    expect(await site.widthOfLast()).toBe(640);
  },
);

test('a wrong password is said once in the log, and never shown', async () => {
  const url = await camera(withBasic(await jpeg(640)));
  const site = await lane({ url, username: 'desk', password: 'not-this' });
  for (let asked = 0; asked < 2; asked += 1)
    expect((await site.still()).body.code).toBe('camera_silent');
  await soon(() => site.logs.filter(line => /camera/.test(line))).toEqual([
    'The camera of channel gate gave no still: its username or password is missing or wrong',
  ]);
});

test('a camera that never answers holds up no read and no command', async () => {
  let asked = 0;
  const site = await lane({ url: await camera(() => void (asked += 1)) });
  await site.permit({ plate: 'HH-LP-403' });
  const still = site.still();
  await soon(() => asked).toBe(1);

  await site.read({ plate: 'PL-WX-4472' });
  await site.read({ plate: 'HH-LP-403' });
  expect(await site.command('gate', 'open')).toBe('done');
  expect(await site.rows()).toEqual([
    'anpr unknown_credential',
    'anpr valid_permission',
    'cloud opened_by_operator',
  ]);
  expect((await still).status).toBe(503);
  expect((await site.barrier('gate')).fault).toBeNull();
});

import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { SimulatedHub } from '../../hub';
import { startTestBackend } from '../support/backend';
import { driftDays } from '../support/drift';
import { FakeClock } from '../support/fakeClock';
import { MemoryLink } from '../support/memoryLink';

const noise = (side: number) =>
  sharp(randomBytes(side * side * 3), {
    raw: { width: side, height: side, channels: 3 },
  })
    .withExif({ IFD0: { Copyright: 'Camera 7' } })
    .jpeg()
    .toBuffer();

/** A barrier with a camera, whose hub's uploads the test makes by hand. */
async function cameraSite(env = {}) {
  const clock = new FakeClock();
  const backend = await startTestBackend({ clock, env });
  const { admin, operator } = backend;
  const controller = await admin.ok.post('/controllers', { name: 'Hub 1' });
  const { id: barrierId } = await admin.ok.post('/barriers', {
    controllerId: controller.id,
    channel: 'gate',
    name: 'Lorry gate',
    type: 'barrier',
    lat: 53.54,
    lng: 9.98,
  });
  const link = new MemoryLink(backend, controller.id);
  const asked: string[] = [];
  const hub = new SimulatedHub({
    clock,
    dial: link.dial,
    upload: async id => void asked.push(id),
    channels: { gate: { camera: async () => new Uint8Array() } },
  });
  onTestFinished(async () => {
    await hub.stop();
    await backend.stop();
  });
  async function settle() {
    do await new Promise(setImmediate);
    while (link.pump());
  }
  const soon = (probe: () => unknown) =>
    expect.poll(() => settle().then(probe), { interval: 5, timeout: 20_000 });
  await settle();
  await clock.advance(3000, settle);

  const movements = async () => (await admin.ok.get('/movements')).items;
  const upload = (id: string, bytes: Buffer, key = controller.key) =>
    backend.client(key).put(`/hub/pictures/${id}`, bytes);
  async function read(value: string) {
    let opened: boolean | undefined;
    void hub
      .present('gate', { method: 'anpr', direction: 'in', value })
      .then(answer => (opened = answer));
    await soon(() => opened).toBeDefined();
    return (await movements())[0].id as string;
  }
  const folder = join(backend.dataDir, 'pictures');
  return {
    backend,
    admin,
    operator,
    barrierId,
    hub,
    asked,
    soon,
    settle,
    movements,
    upload,
    read,
    sizes: () =>
      readdirSync(folder).map(name => statSync(join(folder, name)).size),
    async deny(plate: string, side = 64) {
      const id = await read(plate);
      await soon(() => asked).toContain(id);
      expect((await upload(id, await noise(side))).status).toBe(204);
      return id;
    },
    status: async (id: string) =>
      (await operator.get(`/movements/${id}/picture`)).status,
  };
}

test.each([
  [{}, ['forced_open', 'unknown_credential', 'opened_by_operator']],
  [
    { PICTURES_FOR: 'all' },
    [
      'forced_open',
      'unknown_credential',
      'valid_permission',
      'opened_by_operator',
    ],
  ],
  [{ PICTURE_HOURS: '0' }, []],
])('with %j the hub is asked for the pictures of %j', async (env, reasons) => {
  const site = await cameraSite(env);
  const { barrierId } = site;
  await site.admin.ok.post('/permissions', {
    holderName: 'Delivery van 4',
    holderKind: 'vehicle',
    credentials: [{ method: 'plate', value: 'HH-LP-403' }],
    targets: [barrierId],
    validFrom: '2020-01-01T00:00:00Z',
  });
  site.hub.barrier('gate').forceOpen();
  await site.backend.clock.advance(4000, site.settle);
  await site.soon(site.movements).toHaveLength(1);
  await site.read('PL-WX-4472');
  await site.read('HH-LP-403');
  await site.operator.ok.post('/commands', { action: 'open', barrierId });
  await site.soon(site.movements).toHaveLength(4);

  const movements = (await site.movements()).reverse();
  await site
    .soon(() =>
      movements
        .filter(({ id }: any) => site.asked.includes(id))
        .map(({ reasonCode }: any) => reasonCode),
    )
    .toEqual(reasons);
});

test('a picture loses its metadata, and goes after 72 hours', async () => {
  const site = await cameraSite();
  const id = await site.deny('PL-WX-4472');
  const { bytes } = await site.operator.get(`/movements/${id}/picture`);
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 64 });
  expect(bytes.includes('Camera 7')).toBe(false);

  await driftDays(site.backend, 2);
  await site.backend.services.retention.purge();
  expect(await site.movements()).toMatchObject([{ hasPicture: true }]);
  await driftDays(site.backend, 2);
  await site.backend.services.retention.purge();
  expect(await site.movements()).toMatchObject([{ hasPicture: false }]);
  expect(site.sizes()).toEqual([]);
});

test('the oldest pictures give way at the size cap, and the others outlast a restart', async () => {
  const site = await cameraSite({ PICTURE_MEGABYTES: '1' });
  const ids = [];
  for (const plate of ['A-AA-1', 'B-BB-2', 'C-CC-3', 'D-DD-4'])
    ids.push(await site.deny(plate, 800));
  expect(site.sizes().reduce((sum, size) => sum + size)).toBeLessThan(1e6);
  await site.hub.stop();
  await site.backend.restart();
  expect(await site.status(ids[0]!)).toBe(404);
  expect(await site.status(ids[3]!)).toBe(200);
});

test("a person's pictures are exported and erased, also one that is still on its way", async () => {
  const site = await cameraSite();
  const theirs = await site.deny('PL-WX-4472');
  const anothers = await site.deny('HB-CT-88');
  const onItsWay = await site.read('PL-WX-4472');
  const person = { by: 'plate', value: 'PL-WX-4472' };
  const { bytes } = await site.operator.get(`/movements/${theirs}/picture`);
  const exported = await site.admin.post('/privacy/export', person);
  expect(exported.bytes.includes(bytes.toString('base64'))).toBe(true);

  await site.admin.ok.post('/privacy/erase', person);
  expect((await site.upload(onItsWay, await noise(64))).status).toBe(404);
  expect(await site.status(theirs)).toBe(404);
  expect(await site.status(anothers)).toBe(200);
  expect(site.sizes()).toHaveLength(1);
});

test('a hub can upload only a picture, and only one that it was asked for', async () => {
  const site = await cameraSite();
  const id = await site.read('PL-WX-4472');
  const other = await site.admin.ok.post('/controllers', { name: 'Hub 2' });
  const picture = await noise(64);
  expect((await site.upload(id, picture, 'wrong')).status).toBe(401);
  expect((await site.upload(id, picture, other.key)).status).toBe(404);
  expect((await site.upload(randomUUID(), picture)).status).toBe(404);
  const page = Buffer.from('<html>Please sign in</html>');
  expect((await site.upload(id, page)).body.code).toBe('not_a_picture');
  expect(await site.status(id)).toBe(404);
});

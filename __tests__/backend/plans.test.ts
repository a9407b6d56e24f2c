import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { parseConfig } from '../../backend/config';
import {
  storedImageIds,
  writeImage,
} from '../../backend/database/queries/planImages';
import { writeBackup } from '../../backend/upkeep/backup';
import { restoreBackup } from '../../backend/upkeep/restore';
import { MAX_PLAN_BYTES } from '../../domain/plan';
import { liveClient } from '../support/liveClient';
import { emptyStorage } from '../support/storage';
import { backendForTest } from './server/support';

vi.setConfig({ testTimeout: 120_000 });

const plain = (background: string, width = 300, height = 200) =>
  sharp({ create: { width, height, channels: 3, background } });
const noise = () =>
  sharp({
    create: {
      width: 900,
      height: 900,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 150, sigma: 60 },
    },
  })
    .png()
    .toBuffer();
const svg = (content: string, head = '') =>
  Buffer.from(
    `${head}<svg xmlns="http://www.w3.org/2000/svg" xmlns:xi="http://www.w3.org/2001/XInclude" viewBox="0 0 400 50">${content}</svg>`,
  );

async function colourAt(picture: Buffer, x: number, y: number) {
  const { width, height } = await sharp(picture).metadata();
  const [left, top] = [Math.floor(x * width), Math.floor(y * height)];
  const pixel = sharp(picture).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.removeAlpha().raw().toBuffer())];
}
const near = (colour: number[]) =>
  colour.map(value =>
    expect.toSatisfy((got: number) => Math.abs(got - value) < 12),
  );

async function siteWithPlan() {
  const backend = await backendForTest();
  const { admin } = backend;
  const plan = await admin.ok.post('/plans', { name: 'Grounds' });
  const url = `/plans/${plan.id}/image`;
  const controller = await admin.ok.post('/controllers', { name: 'Hub' });
  const gate = await admin.ok.post('/barriers', {
    controllerId: controller.id,
    channel: 'north',
    name: 'North gate',
    type: 'gate',
    lat: 53.5,
    lng: 10,
  });
  const send = (file: Buffer) =>
    admin.send('PUT', url, file, { 'content-type': 'image/png' });
  async function shown(file: Buffer, look = 'original') {
    expect((await send(file)).status).toBe(200);
    return (await backend.viewer.get(`${url}?look=${look}`)).bytes;
  }
  return { backend, admin, plan, url, gate, send, shown };
}

test('a photo taken sideways comes back upright, as WebP and without its metadata', async () => {
  const { backend, plan, url, shown } = await siteWithPlan();
  expect((await backend.viewer.get(url)).status).toBe(404);
  const corner = await plain('red', 100, 100).png().toBuffer();
  const photo = await plain('blue')
    .composite([{ input: corner, left: 0, top: 0 }])
    .withExif({ IFD0: { Artist: 'The surveyor' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(photo.includes('The surveyor')).toBe(true);

  const picture = await shown(photo);
  const metadata = await sharp(picture).metadata();
  expect(metadata).toMatchObject({ format: 'webp', width: 200, height: 300 });
  expect(metadata.exif).toBeUndefined();
  expect(await colourAt(picture, 0.9, 0.1)).toEqual(near([255, 0, 0]));
  expect(await backend.viewer.ok.get(`/plans/${plan.id}`)).toMatchObject({
    image: { width: 200, height: 300 },
  });
});

test('in the dark look, paper turns dark, ink turns light and red stays red, and a dark picture is left alone', async () => {
  const { shown } = await siteWithPlan();
  const ink =
    '<rect width="40" height="50"/><rect x="40" width="40" height="50" fill="#c00"/>';
  const paper = '<rect width="400" height="50" fill="#fff"/>';
  for (const drawing of [svg(paper + ink), svg(ink)]) {
    const dark = await shown(drawing, 'dark');
    expect(await colourAt(dark, 0.6, 0.5)).toEqual(near([0x12, 0x16, 0x29]));
    expect(Math.min(...(await colourAt(dark, 0.05, 0.5)))).toBeGreaterThan(160);
    const [red, green] = await colourAt(dark, 0.15, 0.5);
    expect(red).toBeGreaterThan(green! + 50);
  }
  const night = await shown(await plain('#203040').webp().toBuffer(), 'dark');
  expect(await colourAt(night, 0.5, 0.5)).toEqual(near([0x20, 0x30, 0x40]));
  const whiteLines = await shown(
    svg('<rect width="40" height="50" fill="#fff"/>'),
    'dark',
  );
  expect(await colourAt(whiteLines, 0.05, 0.5)).toEqual(near([255, 255, 255]));
  expect(await colourAt(whiteLines, 0.6, 0.5)).toEqual(
    near([0x12, 0x16, 0x29]),
  );
});

test('50 million pixels are taken, and so is a CAD export in millimetres', async () => {
  const { send } = await siteWithPlan();
  const survey = await plain('white', 50_000, 1000).png().toBuffer();
  expect((await send(survey)).body.image).toMatchObject({ width: 4096 });
  const cad =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400000 50000"/>';
  expect((await send(Buffer.from(cad))).body.image).toMatchObject({
    width: 4096,
    height: 512,
  });
});

test('anything else is refused with what to do, and the former picture stays', async () => {
  const { admin, url, send, shown } = await siteWithPlan();
  const whole = await noise();
  const before = await shown(whole);
  for (const file of [
    Buffer.from('%PDF-1.7\n%%EOF\n'),
    Buffer.alloc(0),
    await plain('red').gif().toBuffer(),
    whole.subarray(0, whole.length / 2),
  ]) {
    const { status, body } = await send(file);
    expect([status, body.code]).toEqual([400, 'not_a_picture']);
    expect(body.message).toMatch(/PDF.*export it as PNG or SVG/);
  }
  const huge = await send(await plain('white', 50_001, 1000).png().toBuffer());
  expect([huge.status, huge.body.code]).toEqual([400, 'too_many_pixels']);
  const padded = Buffer.concat(
    [await plain('red').png().toBuffer()],
    MAX_PLAN_BYTES,
  );
  expect((await admin.get(url)).bytes.equals(before)).toBe(true);
  expect((await send(padded)).status).toBe(200);
});

test('an SVG shows nothing from a file or an address, and runs no script', async () => {
  const { backend, send, shown } = await siteWithPlan();
  const red = await plain('red').png().toBuffer();
  const requests: unknown[] = [];
  const server = createServer((request, response) => {
    requests.push(request.url);
    response.end(red);
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const address = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const [picture, text] = ['red.png', 'note.txt'].map(name =>
    path.join(backend.dataDir, name),
  ) as [string, string];
  writeFileSync(picture, red);
  writeFileSync(text, 'A note');
  const image = (href: string) =>
    `<image href="${href}" width="400" height="50"/>`;

  const blank = await shown(svg(''));
  const embedded = image(`data:image/png;base64,${red.toString('base64')}`);
  expect((await shown(svg(embedded))).equals(blank)).toBe(false);
  expect((await shown(svg('<text y="40">A note</text>'))).equals(blank)).toBe(
    false,
  );
  const reaching = await shown(
    svg(
      `<style>@import url("${address}/style.css");</style>` +
        [picture, pathToFileURL(picture).href, `${address}/red.png`]
          .map(image)
          .join('') +
        `<text y="40"><xi:include href="${pathToFileURL(text)}" parse="text"><xi:fallback/></xi:include></text>` +
        `<script>fetch("${address}/script")</script>`,
    ),
  );
  expect(reaching.equals(blank)).toBe(true);

  await send(
    svg(
      '<text y="40">&note;</text>',
      `<!DOCTYPE svg [<!ENTITY note SYSTEM "${pathToFileURL(text)}">]>`,
    ),
  );
  const [{ id }] = backend.services.plans.list() as [{ id: string }];
  expect(
    (await backend.services.plans.image(id, 'original')).equals(blank),
  ).toBe(true);
  expect(requests).toEqual([]);
});

test('an emergency lock is answered while a large plan is still being re-encoded', async () => {
  const { backend, send } = await siteWithPlan();
  const file = await plain('white', 7000, 7000).png().toBuffer();
  const setImage = vi.spyOn(backend.services.plans, 'setImage');
  let uploaded = false;
  const upload = send(file).finally(() => (uploaded = true));
  await vi.waitUntil(() => setImage.mock.calls.length > 0, 30_000);
  await backend.operator.ok.post('/commands', {
    action: 'emergency_lock',
    site: true,
  });
  expect(uploaded).toBe(false);
  expect((await upload).status).toBe(200);
});

test('a barrier keeps its place through a new picture and a restart, and loses only that with its plan', async () => {
  const { backend, admin, plan, gate, url, send } = await siteWithPlan();
  const stored = () => storedImageIds(backend.context.db);
  const placeGate = (place: unknown) =>
    admin.put(`/barriers/${gate.id}`, { place });
  const place = { planId: plan.id, x: 0.25, y: 1 };
  const file = await plain('white').png().toBuffer();
  expect(gate.place).toBeNull();
  expect((await placeGate({ ...place, x: 1.01 })).status).toBe(400);
  expect((await placeGate({ ...place, planId: gate.id })).status).toBe(400);
  expect((await admin.post('/plans', { name: 'grounds' })).status).toBe(409);
  expect((await backend.operator.put(url, file)).status).toBe(403);
  expect((await backend.anonymous.get(url)).status).toBe(401);

  await send(file);
  await placeGate(place);
  const { image } = (await send(file)).body;
  expect(await stored()).toEqual([image.id]);
  await writeImage(backend.context.db, 'cut short by a crash', 'dark', file);
  await backend.restart();
  expect(await stored()).toEqual([image.id]);
  expect((await admin.ok.get(`/barriers/${gate.id}`)).place).toEqual(place);

  const live = await liveClient(backend, backend.viewer.token);
  await admin.ok.delete(`/plans/${plan.id}`);
  await live.next('changed', ({ subject }) => subject === 'plans');
  await backend.restart();
  expect(await admin.ok.get(`/barriers/${gate.id}`)).toMatchObject({
    place: null,
    lat: 53.5,
  });
  expect(await stored()).toEqual([]);
});

test('a back-up brings back the plans, their pictures and the places', async () => {
  const { backend, admin, plan, gate, shown } = await siteWithPlan();
  const picture = await shown(await noise(), 'dark');
  expect(picture.length).toBeGreaterThan(200_000);
  const place = { planId: plan.id, x: 0.5, y: 0.5 };
  await admin.ok.put(`/barriers/${gate.id}`, { place });
  const file = path.join(backend.dataDir, 'monday.backup');
  const passphrase = async () => 'a test passphrase';
  await writeBackup(backend.config, file, passphrase);

  const { env, remove } = await emptyStorage();
  onTestFinished(remove);
  await restoreBackup(parseConfig(env), file, passphrase);
  const { services } = await backendForTest({ existing: env });
  expect((await services.plans.image(plan.id, 'dark')).equals(picture)).toBe(
    true,
  );
  expect(services.barriers.get(gate.id).place).toEqual(place);
});

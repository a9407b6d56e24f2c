import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { diskStore, memoryStore } from '../../hub';
import { OUTBOX_LIMITS } from '../../hub/link/quota';
import { scratchFolder } from './support/folder';
import { rig } from './support/rig';

test('what happens without a link survives on disk and arrives once, with no PIN or QR secret kept', async () => {
  const folder = scratchFolder();
  const firstDisk = diskStore(folder);
  const first = await rig({}, {}, firstDisk);
  await first.read('qr', 'secret-in-the-code');
  await first.cutLink();
  await first.read('pin', '48151623');
  first.gate.setKeySwitch(true);
  await first.wait(1000);
  await first.hub.powerCut();
  const bytes = readdirSync(folder)
    .map(name => readFileSync(join(folder, name), 'latin1'))
    .join();
  expect(bytes).toContain('key_switch');
  expect(bytes).not.toMatch(/48151623|secret-in-the-code/);
  firstDisk.close();

  const secondDisk = diskStore(folder);
  const second = await rig({}, {}, secondDisk);
  await second.hub.restart();
  await second.wait(30_000);
  expect(second.events()).toEqual([
    'denied controller_offline',
    'denied controller_offline',
    'granted key_switch',
  ]);
  expect(second.of('event')[0].id).toBe(first.of('read')[0].id);
  secondDisk.close();
});

test('a second hub on the same folder is refused', () => {
  const folder = scratchFolder();
  diskStore(folder).close();
  const disk = diskStore(folder);
  expect(() => diskStore(folder)).toThrow('Another hub is already running');
  disk.close();
});

test('a report is sent again, under its id, until it is stored', async () => {
  const { hub, gate, backend, wait, of } = await rig();
  backend.stores = false;
  gate.setPanic(true);
  await wait(15_000);
  backend.stores = true;
  await wait(60_000);
  expect(of('event')).toEqual(Array(3).fill(of('event')[0]));
  expect(hub.unreported).toBe(0);
});

test('a long backlog arrives whole and in order', async () => {
  const { hub, backend, cutLink, wait, of } = await rig();
  await cutLink();
  const tags = Array.from({ length: 700 }, (_, index) => `TAG${index}`);
  for (const value of tags)
    hub.present('gate', { method: 'rfid', direction: 'in', value });
  backend.reachable = true;
  await wait(1000);
  expect(of('event').map(({ value }) => value)).toEqual(tags);
});

test('a reader that chatters through a long outage fills only its own share, crowds out no passage or alarm, and has the rest counted across a power cut', async () => {
  const store = memoryStore();
  const { hub, gate, backend, cutLink, wait, events, of, iso } = await rig(
    {},
    {},
    store,
  );
  const chatter = (count: number) => {
    for (let read = 0; read < count; read++)
      hub.present('gate', { method: 'rfid', direction: 'in', value: 'AA01' });
  };
  await cutLink();
  const first = iso();
  chatter(OUTBOX_LIMITS.denials + 1);
  await wait(1000);
  const last = iso();
  chatter(2);
  await wait(0);
  await hub.restart();
  chatter(50);
  gate.setKeySwitch(true);
  await wait(100);
  gate.setPanic(true);
  await wait(100);
  const kept = [...store.load().keys()].filter(key => key.startsWith('outbox'));
  expect(kept).toHaveLength(OUTBOX_LIMITS.denials + 4);

  backend.reachable = true;
  await wait(5000);
  expect(events()).toContain('panic');
  expect(events().at(-1)).toBe('granted key_switch');
  const dropped = of('event').filter(({ kind }) => kind === 'dropped');
  expect(
    dropped.sort((a, b) => a.counts.denials - b.counts.denials),
  ).toMatchObject([
    { counts: { passages: 0, denials: 3, alarms: 0 }, at: first, lastAt: last },
    { counts: { passages: 0, denials: 50, alarms: 0 }, at: last },
  ]);

  await cutLink();
  chatter(1);
  expect(hub.unreported).toBe(1);
});

test('with the outbox full of passages, those that fit keep their outcomes and each other counts once', async () => {
  const limit = OUTBOX_LIMITS.passages;
  OUTBOX_LIMITS.passages = 2;
  onTestFinished(() => void (OUTBOX_LIMITS.passages = limit));
  const { gate, backend, cutLink, wait, of, outcomes } = await rig();
  await cutLink();
  for (let exits = 0; exits < 3; exits++) {
    gate.setExit(true);
    await wait(3000);
    gate.driveThrough();
    await wait(10_000);
  }
  backend.reachable = true;
  await wait(6000);
  expect(outcomes()).toEqual(['passed', 'passed']);
  expect(
    of('event').find(({ kind }) => kind === 'dropped').counts.passages,
  ).toBe(1);
});

test('a grant that comes after 5 s opens nothing, and is reported as denied under the id of the read', async () => {
  const { read, wait, pulses, of } = await rig();
  const decide = await read();
  await wait(5000);
  await decide(true);
  expect(pulses()).toEqual([]);
  expect(of('event')).toMatchObject([
    { id: of('read')[0].id, result: 'denied' },
  ]);
});

test('a decided read leaves nothing behind for the next start', async () => {
  const { hub, read, wait, events, pulses } = await rig();
  await (
    await read()
  )(true);
  await (
    await read()
  )(false);
  await hub.restart();
  await wait(10_000);
  expect([events(), pulses()]).toEqual([[], ['open']]);
});

test('a full disk is a fault, stops no exit, and loses nothing once there is room', async () => {
  const store = memoryStore();
  let full = false;
  const { gate, backend, wait, status } = await rig(
    {},
    {},
    {
      ...store,
      commit(changes) {
        if (full) throw new Error('disk is full');
        store.commit(changes);
      },
    },
  );
  full = true;
  backend.stores = false;
  gate.setExit(true);
  await wait(2000);
  expect(status()).toMatchObject({
    position: 'open',
    fault: 'The hub cannot write to its disk',
  });
  full = false;
  await wait(5000);
  expect(status().fault).toBeNull();
  expect([...store.load().values()].join()).toContain('free_exit');
});

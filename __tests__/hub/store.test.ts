import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { diskStore } from '../../hub';
import { scratchFolder } from './support/folder';
import { rig } from './support/rig';

const DAMAGE: Record<string, (bytes: Buffer) => Buffer> = {
  overwritten: bytes => bytes.fill('x'),
  'corrupt in the middle': bytes => bytes.fill('x', 4096),
  'garbled in a value': bytes =>
    bytes.fill('x', bytes.indexOf('{"lock"'), bytes.indexOf('{"lock"') + 2),
  cut: bytes => bytes.subarray(0, 5000),
  emptied: () => Buffer.alloc(0),
  // File modes do not bind root. SQLite opens a file with this write version as read-only.
  'read-only': bytes => bytes.fill(3, 18, 19),
};

function opened(folder: string) {
  const store = diskStore(folder);
  onTestFinished(() => store.close());
  return store;
}

test.each(Object.keys(DAMAGE))(
  'with its file %s the hub opens for fire and exit only, until a policy arrives',
  async damage => {
    const folder = scratchFolder();
    const file = join(folder, 'hub.sqlite');
    const before = diskStore(folder);
    await (await rig({}, { exit: 'credential' }, before)).hub.stop();
    before.close();
    writeFileSync(file, DAMAGE[damage]!(readFileSync(file)));

    const { hub, gate, backend, read, wait, of, status, pulses } = await rig(
      {},
      {},
      opened(folder),
      { reachable: false },
    );
    expect(existsSync(`${file}.damaged`)).toBe(true);
    await hub.restart();
    gate.setKeySwitch(true);
    await read();
    await wait(20_000);
    expect(pulses()).toEqual([]);
    for (const input of ['setFire', 'setExit'] as const) {
      gate[input](true);
      await wait(3000);
      expect(gate.position).toBe('open');
      gate[input](false);
      await wait(30_000);
      expect(gate.position).toBe('closed');
    }

    backend.reachable = true;
    await wait(6000);
    expect(of('status')[0].fault).toContain('lost its stored data');
    expect(status().fault).toBeNull();
  },
);

test('a folder that cannot be made is a fault, stops no fire, and is used once it can be', async () => {
  const blocked = join(scratchFolder(), 'blocked');
  writeFileSync(blocked, '');
  const { gate, wait, status } = await rig(
    {},
    {},
    opened(join(blocked, 'data')),
  );
  gate.setFire(true);
  await wait(3000);
  expect(status()).toMatchObject({
    position: 'open',
    fault: 'The hub cannot write to its disk',
  });
  rmSync(blocked);
  mkdirSync(blocked);
  await wait(10_000);
  expect(status().fault).toBeNull();
});

test('a plate that was delivered is soon in none of the files', async () => {
  const folder = scratchFolder();
  const { backend, read, cutLink, wait, hub } = await rig(
    {},
    {},
    opened(folder),
  );
  const bytes = () =>
    readdirSync(folder)
      .map(name => readFileSync(join(folder, name), 'latin1'))
      .join();
  await (
    await read('anpr', 'B-ON-1')
  )(true);
  await cutLink();
  await read('anpr', 'B-OFF-2');
  await wait(10_000);
  expect(bytes()).toContain('B-OFF-2');
  backend.reachable = true;
  await wait(15_000);
  expect(hub.unreported).toBe(0);
  expect(bytes()).not.toMatch(/B-ON-1|B-OFF-2/);
});

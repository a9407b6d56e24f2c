import { expect, test } from 'vitest';
import { HOUR, toIso } from '../../domain/time';
import { scriptedSite } from '../support/scriptedSite';

const latch = { kind: 'latch', followsNight: false, movesBarrier: false };
const gateWithOutputs = () =>
  scriptedSite({
    gate: {
      outputs: [
        { ...latch, name: 'light', inEmergency: 'keep' },
        { ...latch, name: 'siren', inEmergency: 'on', maxOnSeconds: 3 },
      ],
    },
  });
type Site = Awaited<ReturnType<typeof gateWithOutputs>>;

async function restartEarlier(site: Site, ms: number) {
  await site.backend.halt();
  site.clock.setDate(site.clock.now() - ms);
  await site.backend.start();
  await site.reconnect();
}

const TIMED: [string, object, (policy: any) => boolean][] = [
  [
    'hold',
    { action: 'open', durationSeconds: 3 },
    policy => policy.holdOpenUntil !== null,
  ],
  [
    'convoy',
    { action: 'convoy_on', durationSeconds: 3 },
    policy => policy.convoy,
  ],
  [
    'timed output',
    { action: 'output_on', outputName: 'light', durationSeconds: 3 },
    policy => policy.outputs.light.on,
  ],
  ['siren', { action: 'emergency_lock' }, policy => policy.outputs.siren.on],
];

test.each(TIMED)(
  'a %s that has ended stays ended when the date is set back, and when that time comes again',
  async (_, input, isOn) => {
    const site = await gateWithOutputs();
    const start = site.clock.now();
    await site.command({ ...input, barrierId: site.ids.gate });
    expect(isOn(site.hub.policy('gate'))).toBe(true);
    await site.wait(5000);

    await restartEarlier(site, 2 * HOUR);
    expect(isOn(site.hub.policy('gate'))).toBe(false);
    await restartEarlier(site, site.clock.now() - start - 1000);
    expect(isOn(site.hub.policy('gate'))).toBe(false);
  },
);

test.each(TIMED.slice(0, 3))(
  'a running %s does not last two hours longer when the date is set back',
  async (_, input, isOn) => {
    const site = await gateWithOutputs();
    await site.command({ ...input, barrierId: site.ids.gate });
    site.clock.setDate(site.clock.now() - 2 * HOUR);
    await site.wait(5000);
    expect(isOn(site.hub.policy('gate'))).toBe(false);
  },
);

test('a new lock sounds the siren, though the last one timed out at a later date', async () => {
  const site = await gateWithOutputs();
  const barrierId = site.ids.gate;
  await site.command({ action: 'emergency_lock', barrierId });
  await site.wait(5000);
  await site.command({
    action: 'emergency_release',
    barrierId,
    confirmName: 'gate',
  });
  await restartEarlier(site, 2 * HOUR);
  await site.command({ action: 'emergency_lock', barrierId });
  expect(site.hub.policy('gate').outputs.siren.on).toBe(true);
});

test.each([
  [HOUR, 0, 'emergency'],
  [-HOUR, 0, 'emergency'],
  [HOUR, 11_000, 'none'],
])(
  'after the date steps by %i ms, a panic pressed %i ms ago by the old date leaves the lock at %s',
  async (step, age, lock) => {
    const site = await gateWithOutputs();
    const at = toIso(site.clock.now() - age);
    site.clock.setDate(site.clock.now() + step);
    await site.hub.event('gate', { kind: 'panic', at });
    expect((await site.barrier('gate')).lock).toBe(lock);
  },
);

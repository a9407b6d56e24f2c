import { expect, onTestFinished, test } from 'vitest';
import { startSite } from '../../e2e/support/site';

const GATE = '/simulator/barriers/North%20gate';

async function simulatedSite() {
  const site = await startSite();
  onTestFinished(site.stop);
  return {
    site,
    simulator: site.anonymous,
    gate: () =>
      expect.poll(() => site.barrier('North gate'), { timeout: 10_000 }),
  };
}

test("each of a barrier's controls reaches the backend through the hub", async () => {
  const { site, simulator, gate } = await simulatedSite();

  await simulator.ok.put(GATE, { loop: true, fault: 'Motor overload' });
  await gate().toMatchObject({ loopOccupied: true, fault: 'Motor overload' });
  await simulator.ok.put(GATE, { loop: false, fault: null, forced: true });
  await gate().toMatchObject({ loopOccupied: false, state: 'open' });
  await simulator.ok.put(GATE, { forced: false });
  await gate().toMatchObject({ state: 'closed' });

  await simulator.ok.put(GATE, { keySwitch: true });
  await expect
    .poll(async () => (await site.admin.ok.get('/movements')).items)
    .toMatchObject([
      { reasonCode: 'key_switch' },
      { reasonCode: 'forced_open' },
    ]);

  await simulator.ok.put(GATE, {
    jammed: { siren: true },
    panic: true,
    fire: true,
  });
  await gate().toMatchObject({ lock: 'emergency', fire: true });
  await site.clock.skip(11_000);
  await gate().toMatchObject({
    outputs: expect.arrayContaining([
      expect.objectContaining({ name: 'siren', on: false, mismatch: true }),
    ]),
  });
});

test('a silenced hub goes offline, and leaves the other hub alone', async () => {
  const { site, simulator, gate } = await simulatedSite();
  await simulator.ok.put('/simulator/hubs/Main%20hub', { silent: true });
  await site.clock.skip(61_000);
  await gate().toMatchObject({ state: 'offline' });
  expect(site.barrier('Depot barrier').state).toBe('closed');
});

test('an unknown barrier, relay or control is refused, and changes nothing', async () => {
  const { site, simulator } = await simulatedSite();
  expect(
    (await simulator.put('/simulator/barriers/Nowhere', { loop: true })).status,
  ).toBe(404);
  expect(
    (await simulator.put(GATE, { loop: true, jammed: { kettle: true } }))
      .status,
  ).toBe(400);
  expect((await simulator.put(GATE, { loop: true, smoke: true })).status).toBe(
    400,
  );
  expect(site.machine('North gate').snapshot().loop).toBe(false);
});

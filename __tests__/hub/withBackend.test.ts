import { expect, onTestFinished, test } from 'vitest';
import { systemClock } from '../../cli/systemClock';
import { dialBackend, SimulatedHub } from '../../hub';
import { parseHubFile } from '../../hub/config/load';
import { backendFor, soon } from './support/site';

async function simulatedSite(trusting = true) {
  const site = await backendFor({ channels: { gate: { simulated: true } } });
  const { key } = parseHubFile(site.text, 'site.yaml');
  const logs: string[] = [];
  const hub = new SimulatedHub({
    clock: systemClock,
    channels: { gate: { travelMs: 50 } },
    dial: dialBackend({
      url: site.backend.url,
      key,
      ca: trusting ? site.backend.ca : undefined,
    }),
    log: { info: line => logs.push(line), warn: line => logs.push(line) },
  });
  onTestFinished(() => hub.stop());
  if (trusting) await soon(() => hub.connected).toBe(true);
  return { ...site, hub, logs, gate: hub.barrier('gate') };
}

test('the backend stops between an Open and its acknowledgement: one movement, one pulse', async () => {
  const { backend, hub, gate, ids, rows } = await simulatedSite();
  hub.faults.ackDelayMs = 5000;
  await backend.operator.ok.post('/commands', {
    action: 'open',
    barrierId: ids.gate,
  });
  await soon(() => gate.position).toBe('open');
  await backend.halt();
  hub.faults.ackDelayMs = 0;
  await backend.start();
  await soon(() => hub.unreported).toBe(0);
  expect(await rows()).toEqual(['cloud opened_by_operator']);
  expect(gate.relays().open!.pulses).toBe(1);
});

test("an Open is acknowledged late and a loop exit follows: the operator's name is on the first row only", async () => {
  const { backend, hub, gate, ids, movements } = await simulatedSite();
  hub.faults.ackDelayMs = 700;
  await backend.operator.ok.post('/commands', {
    action: 'open',
    barrierId: ids.gate,
  });
  await soon(() => gate.position).toBe('open');
  gate.setExit(true);
  await soon(movements).toMatchObject([
    { method: 'cloud', userId: backend.operator.id },
    { method: 'loop', reasonCode: 'free_exit', userId: null },
  ]);
});

test('while the backend is down, a tag and the key switch open; both reach the history', async () => {
  const { backend, hub, gate, permit, rows } = await simulatedSite();
  await soon(() => backend.services.controllers.list()[0].copy?.upToDate).toBe(
    true,
  );
  const { id } = await permit({ rfid: '040BA906' });
  await soon(() =>
    backend.admin.ok.get(`/permissions/${id}/reach`),
  ).toMatchObject({ reached: 1 });
  await backend.halt();
  await soon(() => hub.connected).toBe(false);
  expect(
    await hub.present('gate', {
      method: 'rfid',
      direction: 'in',
      value: '040BA906',
    }),
  ).toBe(true);
  gate.setKeySwitch(true);
  await soon(() => gate.position).toBe('open');
  await soon(() => hub.unreported).toBeGreaterThanOrEqual(2);
  await hub.restart();
  await backend.start();
  await soon(async () => (await rows()).sort()).toEqual([
    'keyswitch key_switch',
    'rfid valid_permission',
  ]);
});

test('a certificate that the hub does not trust gives no link, and the log names the cure', async () => {
  const { hub, logs } = await simulatedSite(false);
  await soon(() => logs.join()).toContain('set caFile');
  expect(hub.connected).toBe(false);
});

import { describe, expect, test } from 'vitest';
import { MINUTE, SECOND } from '../../domain/time';
import { alertingSite } from '../support/alertingSite';

const TWO_GATES = {
  north: { name: 'North gate' },
  south: { name: 'South gate' },
};
const OWNER = 'owner@example.org';

describe('a controller that goes silent', () => {
  test('a closed barrier whose hub is silent for 61 s is offline, last seen closed, with no movement', async () => {
    const site = await alertingSite({ north: { name: 'North gate' } });
    await site.clock.advance(59 * SECOND);
    expect((await site.barrier('north')).state).toBe('closed');
    expect(await site.alerts()).toEqual([]);

    await site.clock.advance(2 * SECOND);
    expect(await site.barrier('north')).toMatchObject({
      state: 'offline',
      position: 'closed',
    });
    expect(await site.alerts()).toMatchObject([
      {
        code: 'controller_offline',
        severity: 'warning',
        state: 'active',
        barrierId: site.ids.north,
        message: expect.stringContaining('last seen closed'),
      },
    ]);
    expect(await site.movements()).toEqual([]);
  });

  test('raises an alert for each barrier and one message for each recipient who chose warnings', async () => {
    const site = await alertingSite(TWO_GATES);
    await site.addRecipient(OWNER);
    await site.addRecipient('+491701234567');
    await site.addRecipient('night@example.org', { severities: ['critical'] });
    await site.clock.advance(61 * SECOND);

    expect(await site.alerts()).toHaveLength(2);
    const messages = await site.delivered();
    expect(messages.map(each => each.to).sort()).toEqual([
      '+491701234567',
      OWNER,
    ]);
    for (const { text } of messages)
      expect(text).toMatch(/North gate.*\nSouth gate/);
  });

  test('a second drop within 15 minutes shows but sends nothing, even after a restart; a later one sends', async () => {
    const site = await alertingSite({ north: {} });
    await site.addRecipient(OWNER);
    await site.clock.advance(61 * SECOND);
    expect(await site.delivered()).toHaveLength(1);
    await site.backend.restart();
    await site.reconnect();
    await expect
      .poll(() => site.alerts())
      .toMatchObject([{ state: 'cleared' }]);

    await site.clock.advance(61 * SECOND);
    expect(await site.alerts('archived=false')).toMatchObject([
      { state: 'active', suppressed: true },
    ]);
    expect(await site.delivered()).toHaveLength(1);

    site.clock.setDate(site.clock.now() + 13 * MINUTE);
    await site.reconnect();
    await expect.poll(() => site.alerts('archived=false')).toEqual([]);
    await site.clock.advance(61 * SECOND);
    expect(await site.delivered()).toHaveLength(2);
  });

  test('gets 60 s to return after the backend was down for an hour', async () => {
    const site = await alertingSite({ north: {} });
    await site.backend.halt();
    await site.clock.advance(60 * MINUTE);
    await site.backend.start();
    await site.clock.advance(58 * SECOND);
    expect(await site.alerts()).toEqual([]);
    await site.clock.advance(3 * SECOND);
    expect(await site.alerts()).toMatchObject([{ code: 'controller_offline' }]);
  });

  test('keeps its one alert over a restart, and one that was never seen has none', async () => {
    const site = await alertingSite({ north: {} });
    const spare = await site.admin.ok.post('/controllers', { name: 'Hub 2' });
    await site.admin.ok.post('/barriers', {
      controllerId: spare.id,
      channel: 'a',
      name: 'Planned',
      type: 'gate',
      lat: 53,
      lng: 9,
    });
    await site.clock.advance(61 * SECOND);
    const before = await site.alerts();
    await site.backend.restart();
    await site.clock.advance(62 * SECOND);
    expect(before).toMatchObject([
      { barrierId: site.ids.north, state: 'active' },
    ]);
    expect(await site.alerts()).toEqual(before);
  });

  test('its alert ends when the barrier is deleted', async () => {
    const site = await alertingSite({ north: { name: 'North gate' } });
    await site.clock.advance(61 * SECOND);
    await site.admin.ok.delete(`/barriers/${site.ids.north}`);
    await expect
      .poll(() => site.alerts())
      .toMatchObject([{ state: 'cleared', name: 'North gate' }]);
  });
});

describe('what a hub reports', () => {
  test('a fault is sent at once, stays after it is acknowledged, and clears when it ends', async () => {
    const site = await alertingSite(TWO_GATES);
    await site.addRecipient(OWNER);
    const desk = await site.watch();
    await site.report('north', { fault: 'Motor overheated' });
    const { alert } = await desk.next('alert');
    expect(await site.delivered()).toMatchObject([
      {
        subject: '[Critical] Fault - Test site: North gate',
        text: expect.stringContaining('North gate: Motor overheated'),
      },
    ]);
    expect(await site.admin.ok.get('/alerts/summary')).toEqual({
      active: 1,
      worst: 'critical',
    });

    const { service } = site.backend;
    expect(await service.ok.post(`/alerts/${alert.id}/ack`)).toMatchObject({
      state: 'acknowledged',
      ackBy: service.id,
    });
    expect(
      await site.operator.ok.post(`/alerts/${alert.id}/ack`),
    ).toMatchObject({ ackBy: service.id });
    expect(await site.admin.ok.get('/alerts/summary')).toEqual({
      active: 0,
      worst: null,
    });

    await site.report('north', { fault: undefined });
    await expect
      .poll(() => site.alerts('archived=true'))
      .toMatchObject([{ id: alert.id, state: 'cleared' }]);
    expect(await site.alerts('archived=false')).toEqual([]);
  });

  test('a fire input that closes for an instant is still reported', async () => {
    const site = await alertingSite({ north: {} });
    await site.addRecipient(OWNER);
    site.hub.status('north', { fire: true });
    await site.report('north', { fire: false });
    await expect
      .poll(() => site.alerts())
      .toMatchObject([{ code: 'fire_input', state: 'cleared' }]);
    expect(await site.delivered()).toHaveLength(1);
  });

  test('a flapping fault sends one message, and does not silence another barrier', async () => {
    const site = await alertingSite(TWO_GATES);
    await site.addRecipient(OWNER);
    for (let flap = 0; flap < 10; flap += 1) {
      await site.report('north', { fault: 'Photocell' });
      await site.report('north', { fault: undefined });
    }
    await site.report('south', { fault: 'Photocell' });
    await expect
      .poll(() => site.alerts('archived=false'))
      .toMatchObject([{ name: 'South gate' }]);
    expect(
      (await site.delivered()).map(each => each.subject?.split(': ')[1]),
    ).toEqual(['North gate', 'South gate']);
  });

  test('a gate that stays between its limit switches is a fault after 10 s', async () => {
    const site = await alertingSite({ north: {} });
    await site.report('north', { position: 'unknown' });
    await site.wait(9 * SECOND);
    expect(await site.alerts()).toEqual([]);
    await site.wait(2 * SECOND);
    expect(await site.alerts()).toMatchObject([{ code: 'fault' }]);
  });

  test('a loop is stuck after 10 minutes without a gap', async () => {
    const site = await alertingSite({ north: {} });
    await site.report('north', { loopOccupied: true });
    await site.wait(MINUTE);
    await site.report('north', { loopOccupied: false });
    await site.report('north', { loopOccupied: true });
    await site.wait(10 * MINUTE - 5 * SECOND);
    expect(await site.alerts()).toEqual([]);
    await site.wait(10 * SECOND);
    expect(await site.alerts()).toMatchObject([
      { code: 'loop_stuck', severity: 'warning' },
    ]);
  });

  test('a jammed relay raises a warning that names the output', async () => {
    const site = await alertingSite({
      north: {
        outputs: [{ name: 'flood', label: 'Floodlight', kind: 'latch' }],
      },
    });
    await site.report('north', { outputs: { flood: true } });
    await site.wait(11 * SECOND);
    expect(await site.alerts()).toMatchObject([
      {
        code: 'output_mismatch',
        message: expect.stringContaining('Floodlight'),
      },
    ]);
    await site.report('north', { outputs: { flood: false } });
    await expect
      .poll(() => site.alerts())
      .toMatchObject([{ state: 'cleared' }]);
  });

  test('a blocked keypad raises a warning, without the PINs, until the block ends', async () => {
    const site = await alertingSite({ north: {} });
    for (let tries = 0; tries < 6; tries += 1)
      await site.hub.read('north', { method: 'pin', value: `7391640${tries}` });
    const alerts = await site.alerts();
    expect(alerts).toMatchObject([{ code: 'keypad_blocked', state: 'active' }]);
    expect(JSON.stringify(alerts)).not.toContain('7391640');
    await site.wait(65 * SECOND);
    expect(await site.alerts()).toMatchObject([{ state: 'cleared' }]);
  });
});

describe('the list', () => {
  test('later warnings do not bury a fire', async () => {
    const site = await alertingSite(TWO_GATES);
    await site.report('north', { fire: true });
    await site.clock.advance(61 * SECOND);
    expect(await site.alerts()).toHaveLength(3);
    const first = await site.admin.ok.get('/alerts?archived=false&limit=2');
    const rest = await site.alerts(`archived=false&cursor=${first.next}`);
    expect(
      [...first.items, ...rest].map(each => `${each.code} ${each.name}`),
    ).toEqual([
      'fire_input North gate',
      'controller_offline South gate',
      'controller_offline North gate',
    ]);
  });

  test('pages newest first, and is closed to viewers', async () => {
    const site = await alertingSite(TWO_GATES);
    await site.report('north', { fault: 'Photocell' });
    await site.report('south', { fault: 'Photocell' });
    await site.report('south', { fire: true });
    await expect.poll(() => site.alerts()).toHaveLength(3);
    const first = await site.admin.ok.get('/alerts?limit=2');
    const second = await site.admin.ok.get(
      `/alerts?limit=2&cursor=${first.next}`,
    );
    expect(
      [...first.items, ...second.items].map(
        each => `${each.code} ${each.name}`,
      ),
    ).toEqual([
      'fire_input South gate',
      'fault South gate',
      'fault North gate',
    ]);
    expect(second.next).toBeNull();

    const { viewer } = site.backend;
    expect((await viewer.get('/alerts')).status).toBe(403);
    expect((await viewer.post(`/alerts/${first.items[0].id}/ack`)).status).toBe(
      403,
    );
    expect(
      (await site.admin.post(`/alerts/${site.ids.north}/ack`)).status,
    ).toBe(404);
  });
});

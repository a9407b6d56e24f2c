import { v7 } from 'uuid';
import { describe, expect, test } from 'vitest';
import { liveClient } from '../support/liveClient';
import { permitSite } from '../support/permitSite';
import { wiredSite } from '../support/wiredSite';

describe('the outcome of an opening', () => {
  test('a passage reaches the row, the live link and the listeners of the log', async () => {
    const { backend, operator, gate, permit, present, wait, movements, soon } =
      await wiredSite();
    const live = await liveClient(backend, operator.token);
    const changes: string[] = [];
    backend.services.movementLog.on('movement', ({ change }) =>
      changes.push(change),
    );
    await permit('rfid', 'AA11');
    await present('rfid', 'AA11');
    await wait(3000);
    expect(await movements()).toMatchObject([{ outcome: null }]);
    gate.driveThrough();
    await wait(2000);
    expect(await movements()).toMatchObject([
      { result: 'granted', outcome: 'passed' },
    ]);
    expect(changes).toEqual(['recorded', 'outcome']);
    await soon(
      () =>
        live.messages.filter((m: any) => m.type === 'movement').at(-1)?.movement
          .outcome,
    ).toBe('passed');
  });

  test('an Open at a jammed relay did not open, and counts as denied', async () => {
    const { admin, gate, command, wait, movements } = await wiredSite();
    gate.jam('open');
    await command({ action: 'open' });
    await wait(21_000);
    expect(await movements()).toMatchObject([
      {
        userName: 'Desk 2',
        result: 'denied',
        reasonCode: 'device_fault',
        outcome: 'did_not_open',
        undelivered: true,
      },
    ]);
    const stats = await admin.ok.get('/stats?from=2027-01-06&to=2027-01-06');
    expect(stats).toMatchObject({ granted: 0, denied: 1 });
  });

  test('an Open that timed out on a stalled link gets its row and its outcome', async () => {
    const { hub, command, wait, movements } = await wiredSite();
    hub.faults.ackDelayMs = 30_000;
    const ended = command({ action: 'open' });
    await expect.poll(() => hub.unreported, { timeout: 20_000 }).toBe(1);
    hub.faults.ackDelayMs = 0;
    await wait(45_000);
    expect((await ended).status).toBe('timeout');
    expect(await movements()).toMatchObject([
      { reasonCode: 'opened_by_operator', outcome: 'nobody_passed' },
    ]);
  });

  test("the first one stands, and a hub cannot give one to a denial or another barrier's grant", async () => {
    const site = await permitSite();
    await site.permit('rfid', 'AA11');
    const grant = await site.present('rfid', 'AA11');
    const denial = await site.present('rfid', 'BB22');
    for (const [channel, of, outcome] of [
      ['south', grant.id, 'did_not_open'],
      ['north', denial.id, 'passed'],
      ['north', v7(), 'passed'],
      ['north', grant.id, 'opened'],
      ['north', grant.id, 'did_not_open'],
    ])
      await site.hub.event(channel, { kind: 'outcome', of, outcome });
    expect(await site.movements()).toMatchObject([
      { outcome: null },
      { result: 'granted', outcome: 'opened' },
    ]);
  });
});

describe('"Open once" on a denial', () => {
  test('makes a grant with its plate, class, holder and direction, which a search finds', async () => {
    const { admin, permit, present, command, movements } = await wiredSite();
    await permit('plate', 'B-XY-123', { validFrom: '2027-02-01T00:00:00Z' });
    await present('anpr', 'B-XY-123', { vehicleClass: 'van' });
    const [denial] = await movements();
    await command({ action: 'open', movementId: denial.id });
    expect((await admin.ok.get('/movements?q=B-XY')).items).toMatchObject([
      {
        result: 'granted',
        method: 'cloud',
        userName: 'Desk 2',
        denialId: denial.id,
        plate: 'B-XY-123',
        vehicleClass: 'van',
        holderName: 'Delivery van 4',
        direction: 'in',
      },
      { id: denial.id },
    ]);
  });

  test("is refused for a grant, another barrier's denial, and another action", async () => {
    const site = await permitSite();
    await site.permit('rfid', 'AA11');
    const grant = await site.present('rfid', 'AA11');
    const denial = await site.present('rfid', 'BB22');
    for (const input of [
      { action: 'open', barrierId: site.ids.north, movementId: grant.id },
      { action: 'open', barrierId: site.ids.south, movementId: denial.id },
      { action: 'close', barrierId: site.ids.north, movementId: denial.id },
    ])
      expect((await site.operator.post('/commands', input)).status).toBe(400);
  });
});

describe('a break-in', () => {
  const FORCED = { reasonCode: 'forced_open', result: null, method: null };

  test('with no lock is a row and a warning, and then left open until it shuts', async () => {
    const { gate, wait, movements, alerts, soon } = await wiredSite();
    gate.forceOpen();
    await wait(119_000);
    expect(await movements()).toMatchObject([FORCED]);
    expect(await alerts()).toMatchObject([
      {
        code: 'forced_open',
        severity: 'warning',
        message: expect.stringContaining('nobody had asked'),
      },
    ]);
    await wait(3000);
    const codes = async () => (await alerts()).map(({ code }: any) => code);
    await soon(codes).toEqual(['left_open', 'forced_open']);
    expect(gate.position).toBe('open');
    gate.forceOpen(false);
    await wait(3000);
    await soon(codes).toEqual(['forced_open']);
  });

  test('is listed for a viewer, who has no alerts, until it is acknowledged', async () => {
    const { backend, operator, barrierId, gate, wait, alerts, soon } =
      await wiredSite();
    const breakIns = async () =>
      (await backend.viewer.ok.get('/break-ins')).items;
    gate.forceOpen();
    await wait(1000);
    await soon(breakIns).toEqual([{ barrierId, at: expect.any(String) }]);
    await operator.ok.post(`/alerts/${(await alerts())[0].id}/ack`);
    expect(await breakIns()).toEqual([]);
  });

  test('is only recorded where the admin chose that, but is critical under a lock', async () => {
    const { gate, command, wait, movements, alerts } = await wiredSite({
      whenForced: 'record_only',
      leftOpenSeconds: null,
    });
    gate.forceOpen();
    await wait(130_000);
    expect([await movements(), await alerts()]).toMatchObject([[FORCED], []]);
    gate.forceOpen(false);
    await wait(3000);
    await command({ action: 'lock' });
    await wait(1000);
    gate.forceOpen();
    await wait(1000);
    expect([await movements(), await alerts()]).toMatchObject([
      [FORCED, FORCED],
      [{ code: 'forced_open', severity: 'critical' }],
    ]);
  });

  test.each([
    [false, null, 0],
    [false, 'alert', 1],
    [true, null, 1],
  ])(
    'at a door with exit input %s and the choice %s raises %i alerts',
    async (exitInput, whenForced, count) => {
      const { gate, wait, movements, alerts } = await wiredSite(
        { type: 'door', whenForced },
        { exitInput },
      );
      gate.forceOpen();
      await wait(1000);
      expect(await movements()).toMatchObject([FORCED]);
      expect(await alerts()).toHaveLength(count);
    },
  );

  test('that a hub of the first release reports twice is one row, and critical', async () => {
    const site = await permitSite();
    const event = { kind: 'forced_open', id: v7() };
    await site.hub.event('north', event);
    await site.hub.event('north', event);
    expect(await site.movements()).toMatchObject([FORCED]);
    expect((await site.admin.ok.get('/alerts')).items).toMatchObject([
      { severity: 'critical' },
    ]);
  });
});

test('a barrier that is held open is not left open', async () => {
  const { command, wait, alerts } = await wiredSite({ leftOpenSeconds: 10 });
  await command({ action: 'open', durationSeconds: 60 });
  await wait(55_000);
  expect(await alerts()).toEqual([]);
});

describe('a pulse', () => {
  const setup = { outputs: [{ name: 'bell', kind: 'pulse' }] };
  const ring = { action: 'output_on', outputName: 'bell' };

  test('is done when its relay switched, and fails when that is jammed', async () => {
    const { gate, command, wait } = await wiredSite(setup);
    expect(await command(ring)).toMatchObject({ status: 'done', reason: null });
    await wait(3000);
    gate.jam('bell');
    expect(await command(ring, 3000)).toMatchObject({
      status: 'failed',
      reason: 'relay_did_not_switch',
    });
  });

  test('is only sent where the device does not report the relay', async () => {
    const { command } = await wiredSite(setup, { relaysReport: false });
    expect(await command(ring)).toMatchObject({
      status: 'done',
      reason: 'unverified',
    });
  });

  test('whose relay sticks on raises an alert', async () => {
    const { gate, command, wait, alerts, soon } = await wiredSite(setup);
    await command(ring);
    gate.jam('bell');
    await wait(15_000);
    await soon(alerts).toMatchObject([
      { code: 'output_mismatch', facts: { outputs: ['bell'] } },
    ]);
  });
});

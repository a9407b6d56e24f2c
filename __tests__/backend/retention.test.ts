import { describe, expect, test } from 'vitest';
import { DAY, MINUTE, toIso } from '../../domain/time';
import { driftDays } from '../support/drift';
import { privacySite } from '../support/privacySite';

describe('retention', () => {
  test('every ended record goes after the period, as announced; what stands and the counts stay', async () => {
    const site = await privacySite();
    const { north, south } = site.ids;
    const kept = await site.permit('Night porter', { rfid: 'AA01' });
    await site.permit(
      'Expired guest',
      { plate: 'B-XY-123' },
      { validTo: toIso(site.clock.now() + DAY) },
    );
    await site.admin.ok.put(
      `/permissions/${(await site.permit('Revoked guest', { rfid: 'BB02' })).id}`,
      { revoked: true },
    );
    await site.pass('anpr', 'B-XY-123');
    await Promise.all(
      Array.from({ length: 450 }, () => site.pass('rfid', 'BB02')),
    );
    site.hub.send({
      type: 'reading',
      channel: 'north',
      kind: 'noise_db',
      value: 58,
    });
    await site.command({ action: 'open', barrierId: north, note: 'Courier' });
    await site.command({
      action: 'emergency_lock',
      barrierId: north,
      note: 'Intruder',
    });
    await site.hub.event('north', {
      kind: 'forced_open',
      at: toIso(site.clock.now()),
    });
    await site.command({
      action: 'emergency_release',
      barrierId: north,
      confirmName: 'north',
    });
    for (const { id } of await site.alerts())
      await site.admin.ok.post(`/alerts/${id}/ack`);
    await site.command({ action: 'emergency_lock', barrierId: south });
    await site.wait(MINUTE);

    await driftDays(site.backend, 20);
    await site.pass('rfid', 'AA01');
    const before = await site.tables();
    expect((await site.admin.ok.get('/privacy/retention?days=21')).total).toBe(
      0,
    );
    const { records } = await site.admin.ok.get('/privacy/retention?days=10');
    expect(records).toEqual({
      movements: 453,
      rollCalls: 0,
      activity: before.activity!.length,
      commands: 4,
      readings: 1,
      alerts: 3,
      messages: 0,
      emergencies: 1,
      permissions: 2,
    });

    await site.admin.ok.put('/settings', { retentionDays: 10 });
    await expect
      .poll(async () => (await site.tables()).holders, { timeout: 5000 })
      .toHaveLength(1);
    const after = await site.tables();
    expect(JSON.stringify(after)).not.toMatch(
      /guest|XY-?123|BB02|Courier|Intruder/i,
    );
    expect(after).toMatchObject({
      commands: [],
      commandResults: [],
      hubEvents: [],
      readings: [],
      permissions: [{ id: kept.id }],
    });
    expect(await site.movements()).toMatchObject([
      { holderName: 'Night porter' },
    ]);
    expect(await site.alerts()).toMatchObject([
      { code: 'emergency_lock', name: 'south', state: 'active' },
    ]);
    const [standing, ...others] = (await site.admin.ok.get('/emergencies'))
      .items;
    expect(others).toEqual([]);
    expect(
      (await site.admin.ok.get(`/emergencies/${standing.id}`)).timeline[0].kind,
    ).toBe('locked');
    expect(
      await site.admin.ok.get('/stats?from=2027-01-06&to=2027-01-06'),
    ).toMatchObject({ granted: 2, denied: 450 });
  });

  test('a backend that was off overnight purges by itself, to the 90th day', async () => {
    const site = await privacySite();
    await site.pass('anpr', 'B-OLD-1');
    await driftDays(site.backend, 2);
    await site.pass('anpr', 'B-NEW-1');
    await driftDays(site.backend, 88);
    await site.backend.halt();
    site.clock.setDate(site.clock.now() + DAY / 2);
    await site.backend.start();
    await site.clock.advance(MINUTE);
    await expect
      .poll(async () => (await site.tables()).movements)
      .toMatchObject([{ plate: 'B-NEW-1' }]);
  });

  test("after a year a barrier's counts and the first letters of a guest go, and the site's counts stay", async () => {
    const site = await privacySite();
    const validTo = toIso(site.clock.now() + DAY);
    await site.permit('Zyxwv', { rfid: 'AA01' }, { validTo });
    await site.pass('rfid', 'AA01');
    await driftDays(site.backend, 4);
    await site.pass('rfid', 'BB02');
    for (let days = 0; days < 365; days += 5) {
      await driftDays(site.backend, 5);
      await site.admin.ok.get('/settings');
    }
    await site.backend.services.retention.purge();

    const { counts } = await site.tables();
    expect(counts!.filter(row => row.scope === site.ids.north)).toHaveLength(1);
    const stats = (query: string) => site.admin.get(`/stats?${query}`);
    const north = `barrierId=${site.ids.north}`;
    expect(
      (await stats(`from=2027-01-10&to=2028-01-10&${north}`)).body,
    ).toMatchObject({ granted: 0, denied: 1 });
    expect(
      (await stats(`from=2027-01-06&to=2027-01-10&${north}`)).body,
    ).toMatchObject({ code: 'range_too_old' });
    expect((await stats('from=2027-01-06&to=2027-01-10')).body).toMatchObject({
      granted: 1,
      denied: 1,
    });
  });
});

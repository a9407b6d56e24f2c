import { describe, expect, test, vi } from 'vitest';
import { MINUTE } from '../../domain/time';
import { driftDays } from '../support/drift';
import { musterSite } from '../support/musterSite';

/** A roll call over two people who are on site. */
async function calling(input: object = {}) {
  const site = await musterSite();
  await site.arrive('Early shift', 'Cold store');
  await site.arrive('Lift inspection');
  const started = await site.operator.ok.post('/roll-calls', input);
  const path = `/roll-calls/${started.id}`;
  const read = () => site.operator.ok.get(path);
  const entry = async (name: string) =>
    (await read()).entries.find((each: any) => each.holderName === name);
  return Object.assign(site, {
    started,
    path,
    read,
    entry,
    tick: async (name: string, status: string, user = site.operator) =>
      user.put(`${path}/entries/${(await entry(name)).id}`, { status }),
    statuses: async () => statusesIn(await read()),
  });
}

const statusesIn = ({ entries }: any) =>
  Object.fromEntries(
    entries.map((each: any) => [each.holderName ?? each.plate, each.status]),
  );

describe('a roll call', () => {
  test('lists who is on site, and as probably left those unseen for too long', async () => {
    const site = await musterSite();
    await site.arrive('Last week');
    await driftDays(site.backend, 2);
    await site.arrive('Yesterday');
    site.skipHours(19);
    await site.arrive('Today');
    await site.arrive('Gone');
    await site.badge('Gone', 'gate', 'out');
    await site.letThrough('PL-WX-4472', 'in');

    const { status, body } = await site.operator.post('/roll-calls', {});
    expect(status).toBe(201);
    expect(statusesIn(body)).toEqual({
      Yesterday: 'probably_left',
      Today: 'missing',
      'PL-WX-4472': 'missing',
    });
    expect(body).toMatchObject({
      drill: false,
      startedBy: 'Desk 2',
      counts: { missing: 2, safe: 0, left: 0, probably_left: 1 },
    });
  });

  test('two who start one at once get the same, but a real one replaces a drill', async () => {
    const site = await calling({ drill: true });
    await site.tick('Early shift', 'safe');
    const [first, second] = await Promise.all(
      [site.operator, site.admin].map(user => user.ok.post('/roll-calls', {})),
    );
    expect(second.id).toBe(first.id);
    expect(first).toMatchObject({ drill: false, counts: { missing: 2 } });
    expect(await site.read()).toMatchObject({
      drill: true,
      endedAt: expect.any(String),
      counts: { safe: 1 },
    });
    expect((await site.admin.ok.post('/roll-calls', { drill: true })).id).toBe(
      first.id,
    );
  });

  test('a tick reaches operators live, keeps its first author, and can be undone', async () => {
    const site = await calling();
    const phone = await site.watch();
    const reception = await site.watch(site.backend.viewer.token);
    await site.tick('Early shift', 'safe', site.admin);
    expect((await phone.next('roll_call')).entries).toMatchObject([
      { holderName: 'Early shift', status: 'safe' },
    ]);
    expect((await site.tick('Early shift', 'safe')).body.tickedBy).toBe(
      'Site admin',
    );
    expect((await site.tick('Early shift', 'missing')).body).toMatchObject({
      status: 'missing',
      tickedBy: null,
    });

    await site.badge('Early shift', 'door');
    await reception.next('movement');
    expect(reception.all('roll_call')).toEqual([]);
  });

  test('whoever enters joins it, and whoever badges out is marked so, with nobody asking', async () => {
    const site = await calling();
    const phone = await site.watch();
    await site.arrive('Late comer');
    await site.badge('Early shift', 'gate', 'out');
    await site.wait(1000);
    expect((await phone.next('roll_call')).entries).toMatchObject([
      { holderName: 'Late comer', status: 'missing', origin: 'entered' },
      { holderName: 'Early shift', status: 'left', barrierName: 'North gate' },
    ]);
  });

  test('somebody who goes back in after their tick is missing again', async () => {
    const site = await calling();
    await site.tick('Early shift', 'safe');
    await site.badge('Early shift', 'door', 'out');
    expect((await site.entry('Early shift')).status).toBe('safe');
    await site.badge('Early shift', 'door', 'in');
    expect(await site.entry('Early shift')).toMatchObject({
      status: 'missing',
      wentBackIn: true,
    });
    expect((await site.tick('Early shift', 'safe')).body).toMatchObject({
      status: 'safe',
      wentBackIn: false,
    });
  });

  test('nobody stops being missed because their hours run out meanwhile', async () => {
    const site = await musterSite();
    await site.arrive('Night shift');
    site.skipHours(17.9);
    const { id } = await site.operator.ok.post('/roll-calls', {});
    site.skipHours(1);
    await site.restart();
    expect(statusesIn(await site.operator.ok.get(`/roll-calls/${id}`))).toEqual(
      { 'Night shift': 'missing' },
    );
  });

  test('it goes on after a restart, with its ticks and added people', async () => {
    const site = await calling();
    await site.tick('Early shift', 'safe');
    await site.operator.ok.post(`${site.path}/entries`, {
      holderName: 'Van passenger',
      status: 'missing',
    });
    await site.badge('Lift inspection', 'gate', 'out');
    await site.restart();
    expect(await site.statuses()).toEqual({
      'Early shift': 'safe',
      'Lift inspection': 'left',
      'Van passenger': 'missing',
    });
    expect((await site.tick('Van passenger', 'safe')).status).toBe(200);
  });

  test('its record stays as it ended, and is given as a PDF', async () => {
    const site = await calling();
    await site.tick('Early shift', 'safe');
    const ended = await site.admin.ok.post(`${site.path}/end`, {});
    expect(ended).toMatchObject({
      endedBy: 'Site admin',
      counts: { safe: 1, missing: 1 },
    });

    await site.badge('Lift inspection', 'gate', 'out');
    expect((await site.tick('Lift inspection', 'safe')).body.code).toBe(
      'roll_call_ended',
    );
    expect(await site.read()).toEqual(ended);
    const report = await site.operator.get(`${site.path}/report`);
    expect(report.headers['content-type']).toBe('application/pdf');
  });

  test('a forgotten one ends by itself', async () => {
    const site = await calling();
    site.skipHours(12);
    await site.wait(MINUTE);
    expect(await site.read()).toMatchObject({
      endedAt: expect.any(String),
      endedBy: null,
    });
    expect((await site.operator.post('/roll-calls', {})).status).toBe(201);
  });

  test('export and erasure reach the list, past roll calls and the running one', async () => {
    const site = await calling();
    await site.letThrough('PL-WX-4472', 'in');
    await site.operator.ok.post(`${site.path}/entries`, {
      holderName: 'Van passenger',
    });
    await site.operator.ok.post(`${site.path}/end`, {});
    const running = await site.operator.ok.post('/roll-calls', {});
    const person = { by: 'name', value: 'Early shift' };
    const exported = await site.admin.ok.post('/privacy/export', person);
    expect(exported.records.rollCalls).toMatchObject([
      { company: 'Cold store' },
      { status: 'missing' },
    ]);

    for (const query of [
      person,
      { by: 'name', value: 'van passenger' },
      { by: 'plate', value: 'PLWX4472' },
    ])
      await site.admin.ok.post('/privacy/erase', query);

    expect(await site.names()).toEqual(['Lift inspection']);
    const stored = await site.backend.context.db.read
      .selectFrom('rollCallEntries')
      .selectAll()
      .execute();
    const shown = await site.operator.ok.get(`/roll-calls/${running.id}`);
    expect(stored).toHaveLength(7);
    expect(JSON.stringify([stored, shown])).not.toMatch(
      /Early|Cold|passenger|4472/,
    );
    expect(shown.counts.missing).toBe(3);
  });

  test('retention deletes it with its entries, and old corrections', async () => {
    const site = await calling();
    await site.operator.ok.delete(
      `/on-site/${(await site.list()).items[0].id}`,
    );
    await site.operator.ok.post(`${site.path}/end`, {});
    await site.admin.ok.put('/settings', { retentionDays: 2 });
    await driftDays(site.backend, 3);
    await site.backend.services.retention.purge();

    expect((await site.operator.get(site.path)).status).toBe(404);
    for (const table of ['rollCallEntries', 'departures'] as const)
      expect(
        await site.backend.context.db.read
          .selectFrom(table)
          .selectAll()
          .execute(),
      ).toEqual([]);
  });
});

describe('with a full disk', () => {
  const fillDisk = ({ backend }: Awaited<ReturnType<typeof musterSite>>) =>
    vi.spyOn(backend.context.db, 'commit').mockRejectedValue(
      Object.assign(new Error('database or disk is full'), {
        code: 'SQLITE_FULL',
      }),
    );

  test('a roll call replaces a drill, is ticked, printed and ended, and is stored once there is room', async () => {
    const site = await calling({ drill: true });
    const { ok } = site.operator;
    const phone = await site.watch();
    const full = fillDisk(site);
    const { id, entries, recorded } = await ok.post('/roll-calls', {});
    const path = `/roll-calls/${id}`;
    expect(recorded).toBe(false);
    expect((await ok.get('/roll-calls')).items).toMatchObject([
      { id, endedAt: null },
      { drill: true, endedBy: 'Desk 2' },
    ]);

    await ok.put(`${path}/entries/${entries[0].id}`, { status: 'safe' });
    expect((await phone.next('roll_call')).entries).toMatchObject([
      { status: 'safe' },
    ]);
    await ok.post(`${path}/entries`, { holderName: 'Van passenger' });
    expect((await site.operator.get(`${path}/report`)).status).toBe(200);
    const ended = await ok.post(`${path}/end`, {});
    expect(ended.counts).toMatchObject({ safe: 2, missing: 1 });

    full.mockRestore();
    await site.wait(2000);
    await expect.poll(async () => (await ok.get(path)).recorded).toBe(true);
    await site.restart();
    const stored = await ok.get(path);
    expect(stored).toMatchObject({
      ...ended,
      entries: stored.entries,
      recorded: true,
    });
    expect(statusesIn(stored)).toEqual(statusesIn(ended));
    expect((await site.read()).endedBy).toBe('Desk 2');
  });

  test('an erasure reaches the entries that were still waiting for room', async () => {
    const site = await calling();
    const full = fillDisk(site);
    await site.operator.ok.post(`${site.path}/entries`, {
      holderName: 'Van passenger',
    });
    full.mockRestore();
    await site.admin.ok.post('/privacy/erase', {
      by: 'name',
      value: 'Van passenger',
    });
    await site.wait(2000);
    await site.restart();
    expect(JSON.stringify(await site.read())).not.toContain('passenger');
  });
});

test.each(['', '/entries'])(
  'the Idempotency-Key of POST /roll-calls%s is committed with its record',
  async suffix => {
    const site = await calling({ drill: true });
    const commit = vi.spyOn(site.backend.context.db, 'commit');
    await site.operator.send(
      'POST',
      suffix ? site.path + suffix : '/roll-calls',
      suffix ? { holderName: 'Van passenger' } : {},
      { 'idempotency-key': 'first try' },
    );
    const tablesByCommit = commit.mock.calls.map(([changes]) =>
      changes.map(change => 'table' in change && change.table),
    );
    expect(
      tablesByCommit.filter(tables => tables.includes('idempotencyKeys')),
    ).toEqual([expect.arrayContaining(['rollCallEntries'])]);
  },
);

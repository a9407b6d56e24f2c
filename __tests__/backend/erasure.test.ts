import { describe, expect, test } from 'vitest';
import { DAY } from '../../domain/time';
import { driftDays } from '../support/drift';
import { musterSite } from '../support/musterSite';
import { privacySite, tablesOf } from '../support/privacySite';

async function erasureSite() {
  const site = await privacySite();
  const later = () => site.backend.clock.advance(1000);
  return Object.assign(site, {
    async read(method: string, value: string) {
      await later();
      return site.pass(method, value);
    },
    async change(id: string, fields: object) {
      await later();
      return site.admin.ok.put(`/permissions/${id}`, fields);
    },
    stored: async () => JSON.stringify(await site.tables()),
    history: async (field: string) =>
      (await site.movements()).map((each: any) => each[field]).reverse(),
  });
}
const named = (value: string, more = {}) => ({ by: 'name', value, ...more });

describe('former credentials', () => {
  test('a sold car leaves history, activity and exports, also where it was read as unknown or by its class', async () => {
    const site = await erasureSite();
    await site.read('anpr', 'B-OL-111');
    const { id } = await site.permit(
      'Zyxwv Leaver',
      { plate: 'B-OL-111' },
      { company: 'Qwertz Haulage', externalId: 'STAFF-771' },
    );
    await site.read('anpr', 'B-OL-111');
    await site.change(id, {
      credentials: [{ method: 'plate', value: 'B-NU-222' }],
    });
    await site.read('anpr', 'B OL 111');
    await site.permit(
      'All trucks',
      {},
      { anyOfClass: true, vehicleClass: 'truck' },
    );
    await site.hub.read('north', {
      method: 'vehicle_ai',
      vehicleClass: 'truck',
      value: 'B-OL-111',
    });

    const exported = await site.privacy('export', {
      by: 'externalId',
      value: 'STAFF-771',
    });
    expect(exported.movements).toHaveLength(4);
    expect(exported.names).toMatchObject([
      { name: 'Zyxwv Leaver', company: 'Qwertz Haulage' },
    ]);
    expect(exported.credentials).toMatchObject([
      { value: 'B-OL-111', until: expect.any(String) },
      { value: 'B-NU-222', until: null },
    ]);
    await site.privacy('erase', named('Zyxwv Leaver'));
    expect(await site.stored()).not.toMatch(
      /Zyxwv|OL.?111|NU.?222|Qwertz|STAFF.?771/i,
    );
  });

  test("reads of a tag stay while it was someone else's", async () => {
    const site = await erasureSite();
    const first = await site.permit('Zyxwv Leaver', { rfid: 'AA0001' });
    await site.read('rfid', 'AA0001');
    await site.change(first.id, {
      credentials: [{ method: 'rfid', value: 'BB0002' }],
    });
    await site.read('rfid', 'AA0001');
    await site.backend.clock.advance(1000);
    const next = await site.permit('Next Holder', { rfid: 'AA0001' });
    await site.read('rfid', 'AA0001');

    expect(await site.privacy('erase', named('Zyxwv Leaver'))).toMatchObject({
      movements: 2,
      notes: 0,
    });
    expect(await site.history('reading')).toEqual([null, null, 'AA0001']);
    const theirs = await site.privacy('export', named('Next Holder'));
    expect(theirs.permissions).toMatchObject([{ id: next.id }]);
    expect(JSON.stringify(theirs.activity)).toContain('AA0001');
  });
});

describe('a permission that was handed on by renaming it', () => {
  async function handedOn() {
    const site = await erasureSite();
    const { id, credentials } = await site.permit(
      'Zyxwv Leaver',
      { rfid: 'AA0001', plate: 'B-OL-111' },
      { externalId: 'STAFF-771' },
    );
    await site.read('rfid', 'AA0001');
    await site.change(id, {
      holderName: 'Qwertz Successor',
      nameChange: 'another_person',
      externalId: 'STAFF-882',
      credentials: [
        { id: credentials[0].id, method: 'rfid' },
        { id: credentials[1].id, method: 'plate', value: 'B-NU-222' },
      ],
    });
    await site.read('rfid', 'AA0001');
    return Object.assign(site, { id });
  }

  test("each one's export holds nothing of the other", async () => {
    const site = await handedOn();
    const leaver = await site.privacy('export', named('Zyxwv Leaver'));
    expect(leaver).toMatchObject({
      permissions: [],
      movements: [{ holderName: 'Zyxwv Leaver' }],
    });
    expect(JSON.stringify(leaver)).not.toMatch(/Qwertz|NU-222|STAFF-882/);
    const successor = await site.privacy('export', named('Qwertz Successor'));
    expect(successor.movements).toMatchObject([
      { holderName: 'Qwertz Successor' },
    ]);
    expect(JSON.stringify(successor)).not.toMatch(/Zyxwv|OL-111|STAFF-771/);
  });

  test('erasing the leaver keeps the access and history of the successor, and takes the replaced plate off it', async () => {
    const site = await handedOn();
    await site.read('anpr', 'B-OL-111');
    await site.privacy('erase', named('Zyxwv Leaver'));
    expect(await site.stored()).not.toMatch(/Zyxwv|OL.?111|STAFF.?771/i);
    expect(await site.history('holderName')).toEqual([
      null,
      'Qwertz Successor',
      null,
    ]);
    expect(await site.read('rfid', 'AA0001')).toMatchObject({ granted: true });
    expect(await site.read('anpr', 'B-NU-222')).toMatchObject({
      granted: true,
    });
  });

  test('erasing the successor keeps the history of the leaver, who can be erased later', async () => {
    const site = await handedOn();
    await site.privacy('erase', named('Qwertz Successor'));
    expect(await site.stored()).not.toMatch(/Qwertz|NU.?222|STAFF.?882/i);
    expect(await site.history('holderName')).toEqual(['Zyxwv Leaver', null]);
    await site.privacy('erase', named('Zyxwv Leaver'));
    expect(await site.stored()).not.toMatch(/Zyxwv|OL.?111|AA0001/i);
  });

  test('the other name is offered, in case the rename was a marriage', async () => {
    const site = await handedOn();
    const { permissions } = await site.privacy(
      'preview',
      named('Qwertz Successor'),
    );
    expect(permissions).toMatchObject([
      { id: site.id, included: true },
      {
        holderName: 'Zyxwv Leaver',
        similar: true,
        included: false,
        handedOnAt: expect.any(String),
      },
    ]);
    await site.privacy(
      'erase',
      named('Qwertz Successor', { also: [permissions[1].id] }),
    );
    expect(await site.stored()).not.toMatch(/Zyxwv|Qwertz|AA0001|OL.?111/i);
  });
});

test('a holder with a longer name is listed, and erased only when switched on', async () => {
  const site = await erasureSite();
  const { id } = await site.permit('Zyxwv Porter (van)', { plate: 'B-VA-333' });
  await site.permit('Zyxwv Porterhouse', { rfid: 'CC0003' });
  expect(await site.privacy('erase', named('Porter, Zyxwv'))).toMatchObject({
    permissions: [{ id, similar: true, included: false }],
  });
  expect(await site.read('anpr', 'B-VA-333')).toMatchObject({ granted: true });
  await site.privacy('erase', named('Zyxwv Porter', { also: [id] }));
  expect(await site.stored()).not.toMatch(/Porter\b|VA.?333/i);
});

test("a host's name leaves their visitors' passes, which go on working", async () => {
  const site = await erasureSite();
  const pass = await site.permit(
    'Guest',
    { plate: 'B-GU-444' },
    { host: 'Zyxwv Host', validTo: '2027-02-01T00:00:00Z' },
  );
  expect((await site.privacy('export', named('Zyxwv Host'))).notes).toEqual([
    'Zyxwv Host',
  ]);
  await site.privacy('erase', named('Zyxwv Host'));
  expect(await site.stored()).not.toMatch(/Zyxwv/i);
  expect(await site.admin.ok.get(`/permissions/${pass.id}`)).toMatchObject({
    host: '[…]',
  });
  expect(await site.read('anpr', 'B-GU-444')).toMatchObject({ granted: true });
});

describe('blocks', () => {
  async function banned() {
    const site = await erasureSite();
    await site.permit('Zyxwv Driver', { plate: 'B-AN-555' });
    const block = (value: string, reason: string) =>
      site.admin.ok.post('/blocks', { method: 'plate', value, reason });
    await block('B-AN-555', 'Rammed the arm');
    await block('B-XX-666', 'Lent to Zyxwv Driver');
    return site;
  }

  test("theirs are exported and erased, and their name leaves another's reason", async () => {
    const site = await banned();
    expect(
      (await site.privacy('export', named('Zyxwv Driver'))).records.blocks,
    ).toMatchObject([{ value: 'B-AN-555', reason: 'Rammed the arm' }]);
    await site.privacy('erase', named('Zyxwv Driver'));
    expect(await site.stored()).not.toMatch(/Zyxwv|AN.?555|Rammed/i);
    expect((await site.admin.ok.get('/blocks')).items).toMatchObject([
      { reason: 'Lent to […]' },
    ]);
  });

  test("one on a tag that has gone to somebody else is that person's", async () => {
    const site = await erasureSite();
    const leaver = await site.permit('Zyxwv Leaver', { rfid: 'AA0001' });
    await site.change(leaver.id, { revoked: true });
    await site.permit('Next Holder', { rfid: 'AA0001' });
    await site.backend.clock.advance(1000);
    await site.admin.ok.post('/blocks', {
      method: 'rfid',
      value: 'AA0001',
      reason: 'Stolen',
    });
    const blocksOf = async (name: string) =>
      (await site.privacy('export', named(name))).records.blocks;
    expect(await blocksOf('Zyxwv Leaver')).toEqual([]);
    expect(await blocksOf('Next Holder')).toHaveLength(1);
    await site.privacy('erase', named('Zyxwv Leaver'));
    expect(await site.read('rfid', 'AA0001')).toMatchObject({
      reasonCode: 'blocked',
    });
  });

  test('one that has ended is kept for the retention period, and one in force for good', async () => {
    const site = await erasureSite();
    const { clock, services } = site.backend;
    await site.admin.ok.put('/settings', { retentionDays: 30 });
    const block = (value: string, until?: string) =>
      site.admin.ok.post('/blocks', {
        method: 'plate',
        value,
        reason: 'Banned',
        until,
      });
    await block('B-AN-555', new Date(clock.now() + 2 * DAY).toISOString());
    await block('B-XX-666');
    async function storedAfter(days: number) {
      await driftDays(site.backend, days);
      await services.retention.purge();
      return site.stored();
    }
    expect(await storedAfter(31)).toMatch(/AN.?555/);
    const stored = await storedAfter(2);
    expect(stored).not.toMatch(/AN.?555/);
    expect(stored).toMatch(/XX.?666/);
  });

  test('a ban can be kept', async () => {
    const site = await banned();
    await site.privacy('erase', named('Zyxwv Driver', { keepBlocks: true }));
    expect(await site.read('anpr', 'B-AN-555')).toMatchObject({
      reasonCode: 'blocked',
    });
  });
});

test('nothing is left in any table of somebody who was imported, blocked, let through and called in a roll call', async () => {
  const site = await musterSite();
  const { admin, operator, ids } = site;
  await admin.ok.post('/profiles', { name: 'Staff', targets: [ids.gate] });
  const others = Array.from({ length: 120 }, (_, n) => `P${n},,,T${n},,,Staff`);
  await admin.ok.post(
    '/permissions/import',
    Buffer.from(
      [
        'name,company,external_id,rfid,plate,phone,profiles',
        'Zyxwv Qwertz,Asdfg Bau,STAFF-771,ZyxwvQwertz,B-OL-111,+491713920077,Staff',
        ...others,
      ].join('\n'),
    ),
  );
  await site.badge('Zyxwv Qwertz', 'gate');
  await site.hub.read('gate', { method: 'phone', value: '+491713920077' });
  const lifted = await operator.ok.post('/blocks', {
    method: 'plate',
    value: 'B-OL-111',
    reason: 'Hjkl insulted the porter',
  });
  await site.letThrough('B OL 111', 'in');
  await operator.ok.delete(`/blocks/${lifted.id}`);
  const denial = await site.badge('Zyxwv Qwertz', 'door');
  await operator.ok.post(`/denials/${denial.id}/turn-away`, { note: 'Yxcvb' });
  await site.permit('Guest', {
    host: 'Zyxwv Qwertz',
    validTo: '2027-02-01T00:00:00Z',
  });
  await site.badge('Guest', 'gate');
  await site.command({
    action: 'emergency_lock',
    barrierId: ids.door,
    note: 'Zyxwv Qwertz in B-OL-111 is missing',
  });
  await operator.ok.post('/roll-calls', {});

  const traces = /Zyxwv|Qwertz|Asdfg|STAFF.?771|OL.?111|3920077|Yxcvb|Hjkl/i;
  const tablesWithTraces = async () =>
    Object.entries(await tablesOf(site.backend))
      .filter(([, rows]) => traces.test(JSON.stringify(rows)))
      .map(([name]) => name);
  expect(await tablesWithTraces()).toContain('rollCallEntries');
  const exported = await admin.ok.post(
    '/privacy/export',
    named('Zyxwv Qwertz'),
  );
  await admin.ok.post('/privacy/erase', named('Zyxwv Qwertz'));
  expect(await tablesWithTraces()).toEqual([]);
  expect(JSON.stringify(exported)).toContain('Hjkl');
  for (const path of ['/on-site', '/roll-calls', '/denials', '/barriers'])
    expect(JSON.stringify(await admin.ok.get(path))).not.toMatch(traces);
});

import { describe, expect, test } from 'vitest';
import { privacySite } from '../support/privacySite';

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

  test('a ban can be kept', async () => {
    const site = await banned();
    await site.privacy('erase', named('Zyxwv Driver', { keepBlocks: true }));
    expect(await site.read('anpr', 'B-AN-555')).toMatchObject({
      reasonCode: 'blocked',
    });
  });
});

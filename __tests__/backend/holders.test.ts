import { describe, expect, test } from 'vitest';
import { toIso } from '../../domain/time';
import { permitSite } from '../support/permitSite';

type Site = Awaited<ReturnType<typeof permitSite>>;

describe('revoking', () => {
  test.each([
    ['rfid', 'AAAA', 'BBBB'],
    ['pin', '1111', '2222'],
  ])(
    'a lost %s and typing its replacement keeps the lost one known and revoked',
    async (method, lost, fresh) => {
      const site = await permitSite();
      const { id, credentials } = await site.permit(method, lost);
      const edit = (fields: object) =>
        site.admin.ok.put(`/permissions/${id}`, {
          credentials: [{ id: credentials[0].id, method, ...fields }],
        });
      const { revokedAt } = (await edit({ revoked: true })).credentials[0];
      await site.backend.clock.advance(1000);
      expect(
        (await edit({ value: fresh, revoked: true })).credentials,
      ).toMatchObject([
        { revoked: false, addedAt: toIso(site.backend.clock.now()) },
        { id: credentials[0].id, revoked: true, revokedAt },
      ]);
      expect(await site.reasons(method, fresh, lost)).toEqual([
        'valid_permission',
        'revoked',
      ]);
    },
  );

  test('a plate keeps it from getting in by its class, until it has an active permission again', async () => {
    const site = await permitSite();
    await site.permit('plate', undefined, {
      credentials: [],
      vehicleClass: 'truck',
      anyOfClass: true,
    });
    await site.permit('plate', 'B-T-1', { revoked: true });
    const question = {
      method: 'vehicle_ai',
      value: 'B-T-1',
      vehicleClass: 'truck',
    };
    expect((await site.hub.read('north', question)).reasonCode).toBe('revoked');
    expect(
      await site.admin.ok.post('/permissions/check', {
        ...question,
        barrierId: site.ids.north,
      }),
    ).toMatchObject({ reasonCode: 'revoked' });
    await site.permit('plate', 'B-T-1', { targets: [site.ids.south] });
    expect((await site.hub.read('north', question)).granted).toBe(true);
  });
});

describe('a read that arrives late', () => {
  const denial = {
    kind: 'movement',
    direction: 'in',
    result: 'denied',
    reasonCode: 'controller_offline',
  };

  test.each<[string, (site: Site, path: string) => Promise<unknown>]>([
    [
      'renamed',
      (site, path) => site.admin.ok.put(path, { holderName: 'Successor' }),
    ],
    [
      'revoked',
      async (site, path) => {
        await site.admin.ok.put(path, { revoked: true });
        await site.permit('rfid', 'A1', { holderName: 'Successor' });
      },
    ],
    [
      'deleted',
      async (site, path) => {
        await site.admin.ok.delete(path);
        await site.permit('rfid', 'A1', { holderName: 'Successor' });
      },
    ],
  ])(
    'names who held the tag then, whose permission was since %s',
    async (_how, handOn) => {
      const site = await permitSite();
      const { clock } = site.backend;
      const { id } = await site.permit('rfid', 'A1');
      const at = toIso(clock.now());
      await clock.advance(2000);
      await handOn(site, `/permissions/${id}`);
      const report = async (time: string) =>
        site.detail(
          await site.hub.event('north', {
            ...denial,
            method: 'rfid',
            value: 'A1',
            at: time,
          }),
        );
      expect(await report(at)).toMatchObject({
        holderName: 'Delivery van 4',
        result: 'denied',
      });
      expect((await report(toIso(clock.now()))).holderName).toBe('Successor');
    },
  );

  test('keeps its class', async () => {
    const site = await permitSite();
    const event = await site.hub.event('north', {
      ...denial,
      method: 'vehicle_ai',
      value: 'B-T-1',
      vehicleClass: 'truck',
    });
    expect(await site.detail(event)).toMatchObject({
      plate: 'B-T-1',
      vehicleClass: 'truck',
    });
  });
});

test('a corrected name finds the older movements, and a successor’s name does not', async () => {
  const site = await permitSite();
  const { id } = await site.permit('rfid', 'A1', {
    holderName: 'Crain driver',
  });
  await site.present('rfid', 'A1');
  const found = async (q: string) =>
    (await site.admin.ok.get(`/movements?q=${q}`)).items.length;
  await site.admin.ok.put(`/permissions/${id}`, {
    holderName: 'Crane driver',
    nameChange: 'correction',
  });
  await site.admin.ok.put(`/permissions/${id}`, {
    holderName: 'Welder',
    nameChange: 'another_person',
  });
  expect([await found('crane'), await found('welder')]).toEqual([1, 0]);
});

test('"would this get in?" says no at a faulted or unconnected barrier, but only for the present', async () => {
  const site = await permitSite();
  await site.permit('rfid', 'A1');
  const ask = async (at?: string) =>
    (
      await site.admin.ok.post('/permissions/check', {
        barrierId: site.ids.north,
        method: 'rfid',
        value: 'A1',
        at,
      })
    ).reasonCode;
  site.hub.status('north', { fault: 'Boom torn off' });
  await site.hub.settle();
  expect(await ask()).toBe('device_fault');
  await site.backend.clock.advance(61_000);
  expect(await ask()).toBe('controller_offline');
  expect(await ask('2027-02-01T10:00:00Z')).toBe('valid_permission');
});

test('the log says what a new permission or user was granted, and no secret', async () => {
  const site = await permitSite();
  await site.admin.ok.post('/users', {
    email: 'desk@example.org',
    name: 'Night desk',
    role: 'operator',
    password: 'a long enough password 42',
  });
  await site.permit('pin', '98761234');
  const { items } = await site.admin.ok.get('/activity?kind=edit');
  expect(items[0].changes).toContainEqual({
    field: 'targets',
    from: [],
    to: ['North gate'],
  });
  expect(JSON.stringify(items)).not.toMatch(/98761234|pin:/);
  expect(
    items
      .filter(({ subject }) => subject === 'user')
      .flatMap(({ changes }) => changes),
  ).toContainEqual({ field: 'role', from: null, to: 'operator' });
});

describe('the list', () => {
  async function filled() {
    const site = await permitSite();
    const profile = await site.admin.ok.post('/profiles', {
      name: 'Staff',
      targets: [site.ids.south],
    });
    const holders: [string, object][] = [
      [
        'Crane',
        {
          company: 'Zeta',
          validTo: '2027-01-10T00:00:00Z',
          externalId: 'P-100',
        },
      ],
      [
        'Bus',
        {
          company: 'acme',
          validFrom: '2027-03-01T00:00:00Z',
          profileIds: [profile.id],
        },
      ],
      ['Digger', { company: 'Acme', validTo: '2027-09-01T00:00:00Z' }],
      ['Ambulance', { validTo: '2027-01-02T00:00:00Z' }],
    ];
    for (const [holderName, more] of holders)
      await site.permit('rfid', holderName, { holderName, ...more });
    async function names(query: string) {
      const all: string[] = [];
      for (let cursor = ''; ;) {
        const { items, next } = await site.admin.ok.get(
          `/permissions?limit=1&${query}${cursor}`,
        );
        all.push(...items.map(({ holderName }) => holderName));
        if (!next) return all.join();
        cursor = `&cursor=${next}`;
      }
    }
    const bulk = (edit: object) => site.admin.post('/permissions/bulk', edit);
    return Object.assign(site, { profile, names, bulk });
  }

  test('a revoked permission leaves the count of active ones once, whatever its dates', async () => {
    const site = await filled();
    const revoke = async (status: string) => {
      await site.bulk({ filter: { status }, revoked: true });
      return (await site.admin.ok.get('/permissions/count?status=active'))
        .count;
    };
    expect(await revoke('expired')).toBe(2);
    expect(await revoke('upcoming')).toBe(2);
    expect(await site.names('status=revoked')).toBe('Ambulance,Bus');
    expect(await revoke('active')).toBe(0);
  });

  test('filters, sorts and counts across pages', async () => {
    const site = await filled();
    const views = {
      'sort=company': 'Ambulance,Bus,Digger,Crane',
      'sort=validTo&order=desc': 'Bus,Digger,Crane,Ambulance',
      'company=ACME': 'Bus,Digger',
      [`profileId=${site.profile.id}`]: 'Bus',
      'status=active': 'Crane,Digger',
      'status=upcoming': 'Bus',
      'status=expired': 'Ambulance',
      'endingSoon=true': 'Crane',
      'q=p100': 'Crane',
    };
    for (const [query, expected] of Object.entries(views)) {
      expect(await site.names(query), query).toBe(expected);
      expect(await site.admin.ok.get(`/permissions/count?${query}`)).toEqual({
        count: expected.split(',').length,
      });
    }
    expect(
      (await site.admin.ok.get('/permissions/companies')).items.map(
        ({ count }) => count,
      ),
    ).toEqual([2, 1]);
    expect(
      await site.admin.post(
        '/permissions',
        site.draft('rfid', 'X', { externalId: 'P-100' }),
      ),
    ).toMatchObject({ status: 409, body: { code: 'external_id_in_use' } });
  });

  test('edits all matching rows or none', async () => {
    const site = await filled();
    const filter = { company: 'Acme' };
    expect(
      await site.bulk({ filter, validTo: '2027-01-12T00:00:00Z' }),
    ).toMatchObject({ status: 400, body: { related: [{ name: 'Bus' }] } });
    expect(await site.names('endingSoon=true')).toBe('Crane');
    expect(
      (await site.bulk({ filter: { compny: 'Acme' }, revoked: true })).status,
    ).toBe(400);
    expect(
      (await site.bulk({ filter, expectedCount: 1, revoked: true })).status,
    ).toBe(409);
    expect(
      (await site.bulk({ filter, addProfileId: site.profile.id })).body,
    ).toEqual({ updated: 1, unchanged: 1 });
    expect(await site.names(`profileId=${site.profile.id}`)).toBe('Bus,Digger');
    await site.bulk({ filter, revoked: true });
    expect(await site.names('status=revoked')).toBe('Bus,Digger');
    expect(await site.reasons('rfid', 'Digger', 'Crane')).toEqual([
      'revoked',
      'valid_permission',
    ]);
  });
});

test('many permissions saved together are checked against each other, and all are found', async () => {
  const site = await permitSite();
  const { permissionWriter: writer } = site.backend.services;
  const drafts = Array.from({ length: 601 }, (_, n) => ({
    fields: site.draft('rfid', `TAG${n % 600}`, { holderName: `Holder ${n}` }),
  }));
  const { edits, problems } = await writer.plan(drafts);
  expect(problems).toMatchObject([
    { index: 600, refusal: { code: 'credential_in_use' } },
  ]);
  await writer.commit(null, edits);
  const count = async (q: string) =>
    (await site.admin.ok.get(`/permissions/count?q=${q}`)).count;
  expect([await count('holder'), await count('ag59')]).toEqual([600, 11]);
  expect(
    (
      await site.admin.ok.post('/permissions/bulk', {
        filter: {},
        revoked: true,
      })
    ).updated,
  ).toBe(600);
});

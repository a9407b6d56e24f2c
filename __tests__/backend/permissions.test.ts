import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { permitSite } from '../support/permitSite';

test('bad input is refused by field, and nothing is saved', async () => {
  const { admin, draft } = await permitSite();
  const cases: [object, string][] = [
    [draft('pin', '12'), 'credentials.0.value'],
    [draft('pin', '12345678a'), 'credentials.0.value'],
    [draft('plate', 'B'), 'credentials.0.value'],
    [draft('plate', 'B-XY-12345678'), 'credentials.0.value'],
    [draft('plate', 'B_XY'), 'credentials.0.value'],
    [draft('phone', '0151 12345678'), 'credentials.0.value'],
    [draft('rfid', ':-:'), 'credentials.0.value'],
    [draft('rfid'), 'credentials.0.value'],
    [
      draft('rfid', 'A1', {
        credentials: [{ id: randomUUID(), method: 'rfid' }],
      }),
      'credentials.0.value',
    ],
    [draft('rfid', 'A1', { credentials: [] }), 'credentials'],
    [draft('rfid', 'A1', { anyOfClass: true }), 'vehicleClass'],
    [draft('rfid', 'A1', { validTo: '2026-12-31T23:00:00Z' }), 'validTo'],
    [draft('rfid', 'A1', { targets: [] }), 'targets'],
    [draft('rfid', 'A1', { targets: [randomUUID()] }), 'targets'],
    [draft('rfid', 'A1', { holderName: ' ' }), 'holderName'],
  ];
  for (const [body, field] of cases) {
    const answer = await admin.post('/permissions', body);
    expect([answer.status, Object.keys(answer.body.fields)]).toEqual([
      400,
      [field],
    ]);
  }
  expect((await admin.ok.get('/permissions')).items).toEqual([]);
});

test('another program may send null for what it does not use, and the last day of 9999 for no end', async () => {
  const site = await permitSite();
  const { id } = await site.permit('', '', {
    credentials: [{ id: null, method: 'rfid', value: 'AA01', revoked: null }],
    validTo: '9999-12-31T23:59:59-05:00',
    weeklyWindows: null,
    vehicleClass: null,
    anyOfClass: null,
    revoked: null,
  });
  expect((await site.admin.ok.get('/permissions')).items).toMatchObject([
    { id, status: 'active', weeklyWindows: [], revoked: false },
  ]);
  expect(await site.detail(await site.present('rfid', 'AA01'))).toMatchObject({
    result: 'granted',
  });

  await site.admin.ok.put(`/permissions/${id}`, { revoked: true });
  expect(
    await site.admin.ok.put(`/permissions/${id}`, { revoked: null }),
  ).toMatchObject({ revoked: true });
});

test('a tag in another spelling is in use, and the refusal names who has it', async () => {
  const site = await permitSite();
  const { id } = await site.permit('rfid', '040BA906');
  expect(
    await site.admin.post(
      '/permissions',
      site.draft('rfid', '04:0b:a9:06', { holderName: 'Visitor 7' }),
    ),
  ).toMatchObject({
    status: 409,
    body: {
      code: 'credential_in_use',
      related: [{ kind: 'permission', id, name: 'Delivery van 4' }],
    },
  });
  await site.admin.ok.put(`/permissions/${id}`, { revoked: true });
  await site.permit('rfid', '04:0b:a9:06');
  expect(
    (await site.admin.put(`/permissions/${id}`, { revoked: false })).status,
  ).toBe(409);
});

test('of many saves of one PIN at the same moment, one succeeds', async () => {
  const site = await permitSite();
  const answers = await Promise.all(
    Array.from({ length: 12 }, () =>
      site.admin.post('/permissions', site.draft('pin', '4821')),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([
    201,
    ...Array(11).fill(409),
  ]);
});

test('an expired permission frees its plate, and cannot be revived while another has it', async () => {
  const site = await permitSite();
  const old = await site.permit('plate', 'B-XY-123', {
    validTo: '2027-01-05T00:00:00Z',
  });
  expect(old.status).toBe('expired');
  await site.permit('plate', 'BXY123', { validFrom: '2027-02-01T00:00:00Z' });
  expect(
    (await site.admin.put(`/permissions/${old.id}`, { validTo: null })).body
      .code,
  ).toBe('credential_in_use');
});

test('an edit changes only what it gives, and is checked against the rest', async () => {
  const site = await permitSite();
  const credentials = [
    { method: 'pin', value: '4821' },
    { method: 'qr' },
    { method: 'plate', value: 'B-XY-123', revoked: true },
  ];
  const made = await site.permit('', '', {
    credentials,
    weeklyWindows: [{ day: 3, start: '08:00', end: '17:00' }],
  });
  const path = `/permissions/${made.id}`;
  await Promise.all([
    site.admin.ok.put(path, { holderName: 'Delivery van 5' }),
    site.admin.ok.put(path, { holderKind: 'person' }),
  ]);
  const expected = {
    ...made,
    holderName: 'Delivery van 5',
    holderKind: 'person',
    version: (await site.admin.ok.get(path)).version,
  };
  expect(await site.admin.ok.get(path)).toEqual(expected);
  expect(await site.admin.ok.put(path, expected)).toEqual(expected);
  expect(await site.reasons('pin', '4821')).toEqual(['valid_permission']);
  expect(
    (await site.admin.put(path, { validTo: '2020-01-01T00:00:00Z' })).body
      .fields,
  ).toHaveProperty('validTo');
});

test('operators read plates but no other value, not even by searching for it', async () => {
  const site = await permitSite();
  await site.permit('', '', {
    credentials: [
      { method: 'plate', value: 'B-XY-123' },
      { method: 'phone', value: '+4915177788899' },
      { method: 'qr' },
    ],
  });
  await site.permit('pin', '4821', { holderName: 'Łódź Żółć Spedition' });
  const found = async (user: typeof site.admin, q: string) =>
    (await user.ok.get(`/permissions?q=${encodeURIComponent(q)}`)).items.map(
      (each: any) => each.holderName,
    );

  for (const q of ['bxy', 'xy 12', 'VAN 4', 'deliv'])
    expect(await found(site.operator, q)).toEqual(['Delivery van 4']);
  expect(await found(site.operator, 'lodz zol')).toEqual([
    'Łódź Żółć Spedition',
  ]);
  expect(await found(site.admin, '0151 777')).toEqual(['Delivery van 4']);
  for (const q of ['0151 777', 'elivery', '%', '4821'])
    expect(await found(site.operator, q)).toEqual([]);
  expect(await found(site.admin, '4821')).toEqual([]);
  const [seen] = (await site.operator.ok.get('/permissions')).items;
  expect(seen.credentials.map(({ value }: any) => value)).toEqual([
    'B-XY-123',
    null,
    null,
  ]);
});

test('pages run through equal names without a gap, also past a deleted row', async () => {
  const site = await permitSite();
  const made = await Promise.all(
    [1, 2, 3, 4, 5].map(n =>
      site.permit('rfid', `A${n}`, {
        holderName: n > 1 ? 'Visitor' : 'Workshop',
      }),
    ),
  );
  const ids: string[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = await site.admin.ok.get(
      `/permissions?limit=2&cursor=${cursor}`,
    );
    ids.push(...page.items.map(({ id }: any) => id));
    await site.admin.ok.delete(`/permissions/${ids.at(-1)}`);
    cursor = page.next;
  }
  expect(ids.at(-1)).toBe(made[0].id);
  expect(ids.sort()).toEqual(made.map(({ id }) => id).sort());
  expect(
    (await site.admin.get('/permissions?cursor=x')).body.fields,
  ).toHaveProperty('cursor');
});

test('"would this get in?" explains like a read, records nothing and takes no PIN', async () => {
  const site = await permitSite();
  await site.permit('plate', 'B-XY-123', {
    validFrom: '2027-01-07T00:00:00+01:00',
  });
  const question = {
    barrierId: site.ids.north,
    method: 'anpr',
    value: 'bxy123',
  };
  const now = await site.operator.ok.post('/permissions/check', question);
  expect(
    await site.operator.ok.post('/permissions/check', {
      ...question,
      at: '2027-01-07T00:00:00+01:00',
    }),
  ).toMatchObject({ result: 'granted' });
  expect(
    (
      await site.operator.post('/permissions/check', {
        ...question,
        method: 'pin',
      })
    ).status,
  ).toBe(400);
  expect(
    (await site.backend.viewer.post('/permissions/check', question)).status,
  ).toBe(403);
  expect(await site.movements()).toEqual([]);
  expect(now.reason).toBe('outside validity');
  expect(await site.detail(await site.present('anpr', 'bxy123'))).toMatchObject(
    now,
  );
});

test('the activity log says who changed what, and keeps edits from operators', async () => {
  const site = await permitSite();
  const {
    id,
    credentials: [pin],
  } = await site.permit('pin', '4821');
  await site.admin.ok.put(`/permissions/${id}`, {
    targets: [site.ids.south],
    credentials: [{ ...pin, value: '9999' }],
  });
  await site.command({
    action: 'lock',
    barrierId: site.ids.north,
    note: 'spill',
  });

  const edits = (await site.admin.ok.get('/activity?kind=edit&limit=2')).items;
  expect(edits).toMatchObject([
    {
      action: 'changed',
      subject: 'permission',
      subjectId: id,
      userName: 'Site admin',
      changes: [
        {
          field: 'credentials',
          from: [],
          to: [{ method: 'pin', value: null, revoked: true }],
        },
        { field: 'secret', from: null, to: null },
        { field: 'targets', from: ['North gate'], to: ['South gate'] },
      ],
    },
    { action: 'created', name: 'Delivery van 4' },
  ]);
  expect((await site.operator.ok.get('/activity')).items).toMatchObject([
    {
      kind: 'command',
      action: 'lock',
      status: 'done',
      name: 'North gate',
      userName: 'Desk 2',
      note: 'spill',
    },
  ]);
  expect((await site.operator.ok.get('/activity?kind=edit')).items).toEqual([]);
  expect(
    (await site.admin.ok.get(`/activity?barrierId=${site.ids.south}`)).items,
  ).toMatchObject([{ action: 'created', subject: 'barrier' }]);
  expect((await site.admin.ok.get('/activity?to=2027-01-05')).items).toEqual(
    [],
  );
});

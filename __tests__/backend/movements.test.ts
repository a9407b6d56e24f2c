import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { permitSite } from '../support/permitSite';

const EXIT = {
  kind: 'movement',
  method: 'loop',
  direction: 'out',
  result: 'granted',
  reasonCode: 'free_exit',
};

test('a plate permitted only tomorrow is denied today, with every check and its facts', async () => {
  const site = await permitSite();
  const group = await site.admin.ok.post('/groups', {
    name: 'Perimeter',
    barrierIds: [site.ids.north],
  });
  const weeklyWindows = [{ day: 4, start: '08:00', end: '17:00' }];
  await site.permit('plate', 'B-XY-123', {
    targets: [group.id],
    validFrom: '2027-01-07T00:00:00+01:00',
    validTo: '2027-01-08T00:00:00+01:00',
    weeklyWindows,
  });
  await site.command({
    action: 'lock',
    barrierId: site.ids.north,
    note: 'spill',
  });

  const movement = await site.detail(await site.present('anpr', 'BXY123'));
  expect(movement).toMatchObject({
    result: 'denied',
    reason: 'outside validity',
    at: '2027-01-06T13:00:00.000Z',
  });
  expect(movement.checks).toEqual([
    { check: 'emergency_lock', passed: true, lockName: null, drill: null },
    { check: 'credential', passed: true, anyOfClass: null },
    { check: 'revocation', passed: true, revoked: null },
    {
      check: 'validity',
      passed: false,
      validFrom: '2027-01-06T23:00:00.000Z',
      validTo: '2027-01-07T23:00:00.000Z',
    },
    { check: 'weekly_window', passed: false, windows: weeklyWindows },
    { check: 'coverage', passed: true, groupName: 'Perimeter' },
    {
      check: 'barrier_lock',
      passed: false,
      lockedBy: 'Desk 2',
      lockNote: 'spill',
    },
  ]);
});

test('a granted read that is sent again, at once or after a restart, opens nothing and adds no row', async () => {
  const site = await permitSite();
  await site.permit('rfid', 'AA01');
  const read = {
    type: 'read',
    id: randomUUID(),
    channel: 'north',
    method: 'rfid',
    direction: 'in',
    value: 'AA01',
  };
  site.hub.send([read, read]);
  await expect
    .poll(() =>
      site.hub
        .all('decision')
        .map(({ granted }) => granted)
        .sort(),
    )
    .toEqual([false, true]);

  await site.backend.restart();
  site.clock.setDate('2027-01-07T03:00:00+01:00');
  await site.reconnect();
  expect(await site.hub.read('north', read)).toMatchObject({ granted: false });
  expect(await site.movements()).toMatchObject([
    { id: read.id, result: 'granted' },
  ]);
});

test('a grant that the hub did not carry out counts as denied, once', async () => {
  const site = await permitSite();
  await site.permit('rfid', 'AA01');
  const { id } = await site.present('rfid', 'AA01');
  const report = {
    id,
    kind: 'movement',
    at: null,
    method: 'rfid',
    direction: 'in',
    result: 'denied',
    reasonCode: 'controller_offline',
  };
  await site.hub.event('south', report);
  expect(await site.detail({ id })).toMatchObject({ result: 'granted' });

  await site.hub.event('north', report);
  await site.hub.event('north', report);
  expect(await site.movements()).toMatchObject([
    {
      result: 'denied',
      undelivered: true,
      reasonCode: 'controller_offline',
      holderName: 'Delivery van 4',
    },
  ]);
  expect(
    (await site.detail({ id })).checks.filter(({ passed }: any) => !passed),
  ).toEqual([
    { check: 'delivery', passed: false, grantedAs: 'valid_permission' },
  ]);
  expect((await site.admin.ok.get('/movements?result=granted')).items).toEqual(
    [],
  );
  expect(
    await site.admin.ok.get('/stats?from=2027-01-06&to=2027-01-06'),
  ).toMatchObject({ granted: 0, denied: 1 });
});

test('what waited at a hub is filed once, when it happened, and 1970 when it arrived', async () => {
  const site = await permitSite();
  await site.permit('rfid', 'AA01');
  const offline = {
    id: randomUUID(),
    kind: 'movement',
    at: '2027-01-06T09:00:00Z',
    method: 'rfid',
    value: 'aa01',
    direction: 'in',
    result: 'denied',
    reasonCode: 'controller_offline',
  };
  await site.hub.event('north', { ...EXIT, at: '1970-01-01T00:00:05Z' });
  await site.hub.event('north', offline);
  await site.hub.event('north', offline);
  const arrived = '2027-01-06T13:00:00.000Z';
  expect(await site.movements()).toMatchObject([
    { at: arrived, flagged: true, reason: 'free exit' },
    {
      at: '2027-01-06T09:00:00.000Z',
      receivedAt: arrived,
      flagged: false,
      undelivered: false,
      holderName: 'Delivery van 4',
    },
  ]);
});

test("an Open acknowledged after 7 s bears the operator's name, and the exit after it does not", async () => {
  const site = await permitSite();
  site.hub.obedient = false;
  await site.operator.ok.post('/commands', {
    action: 'open',
    barrierId: site.ids.north,
    note: 'courier',
  });
  const command = await site.hub.next('command');
  await site.wait(7000);
  site.hub.ack(command);
  await site.ended(command.id);
  await site.hub.event('north', { ...EXIT, at: '2027-01-06T13:00:08Z' });
  expect(await site.movements()).toMatchObject([
    { method: 'loop', userId: null, userName: null, note: null },
    {
      method: 'cloud',
      reason: 'opened by operator',
      userId: site.operator.id,
      userName: 'Desk 2',
      note: 'courier',
    },
  ]);
});

test('a refused Open on a locked barrier is a denied movement, and the lock itself is none', async () => {
  const site = await permitSite();
  await site.command({ action: 'lock', barrierId: site.ids.north });
  expect(
    (
      await site.admin.post('/commands', {
        action: 'open',
        barrierId: site.ids.north,
      })
    ).status,
  ).toBe(409);
  const rows = await site.movements();
  expect(rows).toMatchObject([
    {
      method: 'cloud',
      result: 'denied',
      reason: 'barrier locked',
      userName: 'Site admin',
    },
  ]);
  expect((await site.detail(rows[0])).checks.at(-1)).toMatchObject({
    passed: false,
    lockedBy: 'Desk 2',
  });
});

test('a drill reads as a drill in the checks and the activity log, until a real lock joins it', async () => {
  const site = await permitSite();
  const lockCheck = async () =>
    (await site.detail(await site.present('rfid', 'AA01'))).checks[0];
  await site.command({ action: 'emergency_lock', site: true, drill: true });
  expect(await lockCheck()).toMatchObject({ passed: false, drill: true });
  await site.command({ action: 'emergency_lock', barrierId: site.ids.north });
  expect(await lockCheck()).toMatchObject({ passed: false, drill: false });
  expect(
    (
      await site.admin.ok.get(
        `/activity?kind=command&barrierId=${site.ids.north}`,
      )
    ).items,
  ).toMatchObject([{ drill: false }, { drill: true }]);
});

test('old rows read as they did after renames and deletions', async () => {
  const site = await permitSite();
  const group = await site.admin.ok.post('/groups', {
    name: 'Perimeter',
    barrierIds: [site.ids.north],
  });
  const { id } = await site.permit('plate', 'B-XY-123', {
    targets: [group.id],
  });
  const read = await site.present('anpr', 'B-XY-123');
  const before = await site.detail(read);

  await site.admin.ok.put(`/permissions/${id}`, { holderName: 'Pool car 2' });
  await site.admin.ok.put(`/barriers/${site.ids.north}`, { name: 'Main gate' });
  await site.present('anpr', 'B-XY-123');
  for (const path of [
    `permissions/${id}`,
    `groups/${group.id}`,
    `barriers/${site.ids.north}`,
  ])
    await site.admin.ok.delete(`/${path}`);
  await site.backend.restart();

  expect(await site.detail(read)).toEqual(before);
  const listed = async (filter: string) =>
    (await site.admin.ok.get(`/movements?${filter}`)).items.map(
      (row: any) => `${row.holderName} at ${row.barrierName}`,
    );
  const both = ['Pool car 2 at Main gate', 'Delivery van 4 at North gate'];
  expect(await listed(`barrierId=${site.ids.north}`)).toEqual(both);
  expect(await listed(`permissionId=${id}`)).toEqual(both);
  expect(await listed('q=van')).toEqual([both[1]]);
});

test("dates are the site's, and pages hold still while movements arrive", async () => {
  const site = await permitSite();
  const times = [
    '04T22:59:59.999',
    '04T23:00:00.000',
    '05T12:00:00.000',
    '05T12:00:00.000',
    '05T12:00:00.000',
    '05T22:59:59.999',
    '05T23:00:00.000',
  ];
  const ids: string[] = [];
  for (const time of times)
    ids.push(
      (await site.hub.event('north', { ...EXIT, at: `2027-01-${time}Z` })).id,
    );

  const listed: string[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = await site.admin.ok.get(
      `/movements?from=2027-01-05&to=2027-01-05&limit=2&cursor=${cursor}`,
    );
    expect(page.keptSince).toBe('2026-10-08T13:00:00.000Z');
    listed.push(...page.items.map(({ id }: any) => id));
    await site.hub.event('north', { ...EXIT, at: '2027-01-05T22:59:59.999Z' });
    cursor = page.next;
  }
  expect(listed).toEqual(ids.slice(1, -1).reverse());
});

test('the first and last dates that can be written make an open range', async () => {
  const site = await permitSite();
  await site.present('rfid', 'AA01');
  for (const range of [
    'from=0000-01-01&to=9999-12-31',
    'from=0001-01-01T00:00:00Z&to=9999-12-31T23:59:59-05:00',
  ]) {
    expect((await site.admin.ok.get(`/movements?${range}`)).items).toHaveLength(
      1,
    );
  }
});

test('a bad filter or cursor is a 400 that names it', async () => {
  const { admin } = await permitSite();
  const bad = [
    'from=yesterday',
    'to=2027-02-30',
    'method=magic',
    'result=maybe',
    'reasonCode=x',
    'barrierId=7',
    `groupId=${randomUUID()}`,
    'cursor=abc',
    'limit=501',
    'q=%00',
    'to=2027-01-01&from=2027-01-02',
  ];
  for (const filter of bad) {
    const { status, body } = await admin.get(`/movements?${filter}`);
    expect([status, Object.keys(body.fields)]).toEqual([
      400,
      [filter.split('=')[0]],
    ]);
  }
  expect((await admin.get(`/movements/${randomUUID()}`)).status).toBe(404);
});

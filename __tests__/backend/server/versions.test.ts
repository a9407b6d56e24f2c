import { expect, test } from 'vitest';
import { PASSWORD } from '../../support/backend';
import { scriptedSite } from '../../support/scriptedSite';

const LIGHT = { name: 'light', kind: 'latch' };

async function siteWithEveryRecord() {
  const site = await scriptedSite({ north: {}, south: {} });
  const { north, south } = site.ids;
  const create = async (root: string, input: object) =>
    `${root}/${(await site.admin.ok.post(root, input)).id}`;
  /** Each record's path, another admin's change, and the change of a form left open. */
  const edits: [string, object, object][] = [
    [`/barriers/${north}`, { outputs: [LIGHT] }, { outputs: [] }],
    [
      `/controllers/${site.controller.id}`,
      { name: 'Hub A' },
      { name: 'Hub B' },
    ],
    ['/settings', { retentionDays: 30 }, { retentionDays: 60 }],
    [
      await create('/groups', { name: 'Perimeter' }),
      { barrierIds: [north] },
      { barrierIds: [south] },
    ],
    [
      await create('/schedules', { name: 'Weekdays' }),
      { exceptions: [{ date: '2027-12-24', mode: 'access_only' }] },
      { exceptions: [] },
    ],
    [
      await create('/users', {
        email: 'night@example.org',
        password: PASSWORD,
        role: 'viewer',
      }),
      { active: false },
      { active: true },
    ],
    [
      await create('/recipients', {
        channel: 'email',
        address: 'desk@example.org',
        severities: ['critical'],
      }),
      { severities: ['critical', 'warning'] },
      { severities: ['info'] },
    ],
    [
      await create('/permissions', {
        holderName: 'Van 1',
        holderKind: 'vehicle',
        credentials: [{ method: 'rfid', value: '040BA906' }],
        targets: [north],
        validFrom: '2027-01-01T00:00:00Z',
      }),
      { credentials: [{ method: 'rfid', value: '040BA907' }] },
      { targets: [south] },
    ],
  ];
  return { ...site, edits };
}

test('a form left open undoes no other admin’s save, and is told how the record is now', async () => {
  const { admin, edits } = await siteWithEveryRecord();
  for (const [path, theirs, mine] of edits) {
    const { version } = await admin.ok.get(path);
    const current = await admin.ok.put(path, { ...theirs, version });

    const { status, body } = await admin.put(path, { ...mine, version });
    expect([status, body.code], path).toEqual([409, 'edited_meanwhile']);
    expect(body.current.version).toBe(current.version);
    expect((await admin.ok.get(path)).version).toBe(current.version);
    expect(
      await admin.ok.put(path, { ...mine, version: current.version }),
    ).toMatchObject(mine);
    expect((await admin.put(path, theirs)).status).toBe(200);
  }
});

test('of two saves at once from the same version, one is refused', async () => {
  const { admin, edits } = await siteWithEveryRecord();
  for (const [path, theirs] of edits) {
    const { version } = await admin.ok.get(path);
    const answers = await Promise.all(
      [1, 2].map(() => admin.put(path, { ...theirs, version })),
    );
    expect(answers.map(each => each.status).sort(), path).toEqual([200, 409]);
  }
});

test('a version outlasts a restart, and lists give the same one', async () => {
  const { backend, admin, edits } = await siteWithEveryRecord();
  const versions = () =>
    Promise.all(
      edits.map(async ([path]) => (await admin.ok.get(path)).version),
    );
  for (const [path, theirs] of edits) await admin.ok.put(path, theirs);
  const before = await versions();
  expect(new Set(before).size).toBe(edits.length);
  await backend.restart();
  expect(await versions()).toEqual(before);
  expect((await admin.ok.get('/groups')).items[0].version).toBe(before[3]);
});

test('a barrier keeps its version while it is used, and loses it to its group’s night set-up', async () => {
  const site = await scriptedSite({ north: {} });
  const { admin, ids } = site;
  const { version } = await admin.ok.put(`/barriers/${ids.north}`, {
    outputs: [LIGHT],
  });
  await site.command({ action: 'lock', barrierId: ids.north });
  site.hub.status('north', { outputs: { light: true } });
  await expect
    .poll(async () => (await site.barrier('north')).outputs[0].on)
    .toBe(true);
  expect((await site.barrier('north')).version).toBe(version);

  const group = await admin.ok.post('/groups', {
    name: 'Perimeter',
    barrierIds: [ids.north],
  });
  const { night } = await site.barrier('north');
  await admin.ok.put('/night', {
    groupId: group.id,
    night: { ...night, manualExit: true },
  });
  expect(
    (await admin.put(`/barriers/${ids.north}`, { night, version })).status,
  ).toBe(409);
});

test('a group’s night set-up from a form left open changes no member', async () => {
  const site = await scriptedSite({ north: {}, south: {} });
  const { admin, ids } = site;
  const { id: groupId } = await admin.ok.post('/groups', {
    name: 'Perimeter',
    barrierIds: [ids.north, ids.south],
  });
  const { night, version } = await site.barrier('north');
  const theirs = await admin.ok.put(`/barriers/${ids.north}`, {
    night: { ...night, from: '21:00', to: '05:00' },
  });
  const save = (seen: string) =>
    admin.put('/night', {
      groupId,
      night: { ...night, from: '22:00', to: '06:00' },
      versions: { [ids.north]: seen },
    });

  expect((await save(version)).body).toMatchObject({
    code: 'edited_meanwhile',
    current: { night: theirs.night, version: theirs.version },
  });
  expect((await site.barrier('south')).night).toEqual(night);
  expect((await save(theirs.version)).status).toBe(200);
});

test('every PUT of a record takes a version', async () => {
  const { admin } = await scriptedSite({});
  const { paths } = await admin.ok.get('/openapi.json');
  const without = Object.entries<any>(paths)
    .filter(
      ([path, { get, put }]) => get && put && path !== '/plans/{id}/image',
    )
    .filter(
      ([, { put }]) =>
        !put.requestBody.content['application/json'].schema.properties.version,
    );
  expect(without.map(([path]) => path)).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { saveDocument } from '../../backend/database/queries/documents';
import { toIso } from '../../domain/time';
import { alertingSite } from '../support/alertingSite';
import { scriptedSite } from '../support/scriptedSite';

const TAG = { method: 'rfid', value: '040BA906' };

async function perimeter() {
  const site = await scriptedSite({ north: {}, south: {} });
  const group = await site.admin.ok.post('/groups', {
    name: 'Perimeter',
    barrierIds: Object.values(site.ids),
  });
  const permit = (targets: string[]) =>
    site.admin.post('/permissions', {
      holderName: 'Badge 12',
      holderKind: 'person',
      credentials: [TAG],
      targets,
      validFrom: '2027-01-01T00:00:00Z',
      weeklyWindows: [],
    });
  const lock = { action: 'emergency_lock', groupId: group.id };
  return Object.assign(site, {
    group,
    permit,
    lock,
    path: `/groups/${group.id}`,
  });
}
type Site = Awaited<ReturnType<typeof perimeter>>;

/** Starts `second` while the commit of `first` is on its way to the disk. */
async function race<A, B>(
  site: Site,
  first: () => Promise<A>,
  second: () => Promise<B>,
) {
  const { db } = site.backend.context;
  const { commit } = db;
  let later: Promise<B> | undefined;
  vi.spyOn(db, 'commit').mockImplementationOnce(async changes => {
    later = second();
    await site.hub.settle();
    await site.admin.ok.get('/barriers');
    return commit(changes);
  });
  return [await first(), await later!] as const;
}

describe('while an edit is being committed', () => {
  test('a lock on the group that it deletes is refused', async () => {
    const site = await perimeter();
    const answers = await race(
      site,
      () => site.admin.delete(site.path),
      () => site.operator.post('/commands', site.lock),
    );
    expect(answers.map(({ status }) => status)).toEqual([204, 404]);
    expect((await site.admin.ok.get('/emergencies')).items).toEqual([]);
  });

  test.each([
    [
      'removes',
      (site: Site) =>
        site.admin.put(site.path, { barrierIds: [site.ids.north] }),
    ],
    [
      'deletes',
      (site: Site) => site.admin.delete(`/barriers/${site.ids.south}`),
    ],
  ])('a lock claims nothing for the member that it %s', async (_, edit) => {
    const site = await perimeter();
    const [edited, { id }] = await race(
      site,
      () => edit(site),
      () => site.operator.ok.post('/commands', site.lock),
    );
    expect(edited.status).toBeLessThan(300);
    expect((await site.ended(id)).results).toMatchObject([
      { barrierId: site.ids.north, status: 'done' },
    ]);
  });

  test('a permission for the group that it deletes is refused', async () => {
    const site = await perimeter();
    const answers = await race(
      site,
      () => site.admin.delete(site.path),
      () => site.permit([site.group.id]),
    );
    expect(answers.map(({ status }) => status)).toEqual([204, 400]);
  });

  test('the group of the permission that it saves cannot be deleted', async () => {
    const site = await perimeter();
    const answers = await race(
      site,
      () => site.permit([site.group.id]),
      () => site.admin.delete(site.path),
    );
    expect(answers.map(({ status }) => status)).toEqual([201, 409]);
  });
});

test('an empty group cannot be locked, and a panic aimed at it locks its own barrier', async () => {
  const site = await perimeter();
  await site.admin.ok.put(`/barriers/${site.ids.north}`, {
    panicTarget: { groupId: site.group.id },
  });
  await site.admin.ok.put(site.path, { barrierIds: [] });
  for (const action of ['emergency_lock', 'lock']) {
    const { status, body } = await site.operator.post('/commands', {
      ...site.lock,
      action,
    });
    expect([status, body.code]).toEqual([409, 'no_barriers']);
  }
  await site.hub.event('north', { kind: 'panic', at: toIso(site.clock.now()) });
  expect((await site.admin.ok.get('/emergencies')).items).toMatchObject([
    { barrierId: site.ids.north },
  ]);
});

test('a release that is on its way ends neither a drill that has turned real, nor a newer lock', async () => {
  const site = await perimeter();
  const { emergencyId } = await site.command({ ...site.lock, drill: true });
  const release = {
    ...site.lock,
    action: 'emergency_release',
    confirmName: 'Perimeter',
    emergencyId,
  };
  const refusalOf = async (input: object) =>
    (await site.operator.post('/commands', input)).body.code;

  await site.command(site.lock);
  expect(await refusalOf({ ...release, drill: true })).toBe('lock_changed');
  await site.command(release);
  await site.command(site.lock);
  expect(await refusalOf(release)).toBe('lock_changed');
  expect(site.hub.policy('north').lock).toBe('emergency');
});

describe('a name', () => {
  test.each([
    ['/groups', () => ({ barrierIds: [] })],
    ['/schedules', () => ({ timezone: 'UTC', windows: [], exceptions: [] })],
    [
      '/barriers',
      (site: Site) => ({
        controllerId: site.controller.id,
        channel: randomUUID().slice(0, 8),
        type: 'gate',
        lat: 53,
        lng: 10,
      }),
    ],
  ])('is given once in %s, in any letter case', async (path, rest) => {
    const site = await perimeter();
    const create = (name: string) =>
      site.admin.post(path, { name, ...rest(site) });
    const both = await Promise.all([create('Yard'), create('YARD')]);
    expect(both.map(({ status }) => status).sort()).toEqual([201, 409]);
    const { body: other } = await create('Depot');
    expect(
      (await site.admin.put(`${path}/${other.id}`, { name: 'yard' })).body,
    ).toMatchObject({
      code: 'name_in_use',
      fields: { name: expect.any(String) },
    });
    expect(
      (await site.admin.put(`${path}/${other.id}`, { name: 'DEPOT' })).status,
    ).toBe(200);
  });

  test('that two groups already share does not keep them from being edited', async () => {
    const site = await perimeter();
    const twin = {
      id: randomUUID(),
      name: 'Perimeter',
      barrierIds: [],
      scheduleId: null,
    };
    await site.backend.context.db.commit([
      saveDocument('groups', twin.id, twin),
    ]);
    await site.backend.restart();
    const edit = { name: 'Perimeter', barrierIds: [site.ids.north] };
    expect((await site.admin.put(`/groups/${twin.id}`, edit)).status).toBe(200);
  });
});

// The soak test does the same with a disk that really refuses.
describe('with a full disk', () => {
  const fillDisk = (site: Pick<Site, 'backend'>) =>
    vi.spyOn(site.backend.context.db, 'commit').mockRejectedValue(
      Object.assign(new Error('database or disk is full'), {
        code: 'SQLITE_FULL',
      }),
    );

  test('a lock reaches the hubs, denies reads, says that it is unrecorded, and is stored once there is room', async () => {
    const site = await perimeter();
    await site.permit([site.group.id]);
    const live = await site.watch();
    const full = fillDisk(site);
    const command = await site.command(site.lock);
    expect(command).toMatchObject({ status: 'done', recorded: false });
    expect(site.hub.policy('south').lock).toBe('emergency');
    expect((await site.hub.read('north', TAG)).reasonCode).toBe(
      'emergency_lock',
    );
    await live.next('emergency', ({ emergency }) => !emergency.recorded);
    await site.wait(5000);
    expect((await site.admin.ok.get('/emergencies')).items).toMatchObject([
      { recorded: false, members: [{ secured: true }, { secured: true }] },
    ]);
    const release = {
      ...site.lock,
      action: 'emergency_release',
      confirmName: 'Perimeter',
    };
    expect((await site.operator.post('/commands', release)).status).toBe(503);

    full.mockRestore();
    await site.wait(2000);
    const path = `/emergencies/${command.emergencyId}`;
    await expect
      .poll(async () => (await site.admin.ok.get(path)).recorded)
      .toBe(true);
    await site.backend.restart();
    expect(await site.admin.ok.get(path)).toMatchObject({
      releasedAt: null,
      timeline: ['locked', 'secured', 'secured', 'unsecured', 'unsecured'].map(
        kind => ({ kind }),
      ),
      attempts: [{ holderName: 'Badge 12' }],
    });
    expect(await site.ended(command.id)).toMatchObject({
      status: 'done',
      recorded: true,
    });
    expect((await site.admin.ok.get('/alerts')).items).toMatchObject([
      { code: 'emergency_lock' },
    ]);
  });

  test('a panic and its lock ring, are mailed at once and only once, and can be acknowledged', async () => {
    const site = await alertingSite({ north: {} });
    await site.addRecipient('guard@example.org');
    const live = await site.watch();
    const full = fillDisk(site);
    site.hub.send({
      type: 'event',
      id: randomUUID(),
      channel: 'north',
      kind: 'panic',
      at: toIso(site.clock.now()),
    });
    await live.next('alert', ({ alert }) => alert.code === 'panic');
    const { alert } = await live.next(
      'alert',
      each => each.alert.code === 'emergency_lock',
    );
    await expect.poll(() => site.inbox.messages).toHaveLength(2);
    const acknowledged = { state: 'acknowledged', ackByName: 'Desk 2' };
    expect(
      await site.operator.ok.post(`/alerts/${alert.id}/ack`),
    ).toMatchObject(acknowledged);

    full.mockRestore();
    await site.backend.restart();
    expect(await site.delivered()).toHaveLength(2);
    expect(
      (await site.alerts()).find(({ id }) => id === alert.id),
    ).toMatchObject({ ...acknowledged, messages: [{ status: 'sent' }] });
  });

  test('a fire is mailed, and escalated when nobody acknowledges it, each once', async () => {
    const site = await alertingSite({ north: {} });
    await site.addRecipient('guard@example.org');
    await site.addRecipient('manager@example.org', { afterMinutes: 1 });
    const told = () => site.inbox.messages.map(({ to }) => to);
    const full = fillDisk(site);
    await site.report('north', { fire: true });
    await expect.poll(told).toEqual(['guard@example.org']);
    await site.wait(62_000);
    await expect.poll(told).toHaveLength(2);

    full.mockRestore();
    await site.backend.restart();
    await site.delivered();
    expect(told()).toEqual(['guard@example.org', 'manager@example.org']);
  });

  test.each(['none', 'locked'])(
    'a break-in (lock: %s) is mailed at once, and counts once however often its hub repeats it',
    async lock => {
      const site = await alertingSite({ north: {} });
      await site.addRecipient('guard@example.org');
      const full = fillDisk(site);
      const forced = {
        type: 'event',
        id: randomUUID(),
        channel: 'north',
        kind: 'forced_open',
        lock,
        at: toIso(site.clock.now()),
      };
      site.hub.send(forced);
      site.hub.send(forced);
      await expect.poll(() => site.inbox.messages).toHaveLength(1);
      expect(site.hub.all('stored')).toEqual([]);

      full.mockRestore();
      await site.hub.event('north', forced);
      expect(await site.alerts()).toMatchObject([
        { code: 'forced_open', count: 1 },
      ]);
      expect((await site.admin.ok.get('/movements')).items).toHaveLength(1);
    },
  );

  test('what follows a lock is not stored ahead of it when there is room again', async () => {
    const site = await perimeter();
    const full = fillDisk(site);
    await site.command(site.lock);
    full.mockRestore();
    const again = await site.command(site.lock);
    const record = await site.admin.ok.get(`/emergencies/${again.emergencyId}`);
    expect(again.recorded).toBe(record.recorded);
  });

  test('a panic locks, and counts once however often its hub repeats it', async () => {
    const site = await perimeter();
    const full = fillDisk(site);
    const panic = {
      type: 'event',
      id: randomUUID(),
      channel: 'north',
      kind: 'panic',
      at: toIso(site.clock.now()),
    };
    site.hub.send(panic);
    site.hub.send(panic);
    await site.hub.next('policy', ({ policy }) => policy.lock === 'emergency');
    await site.hub.settle();
    expect(site.hub.all('stored')).toEqual([]);

    full.mockRestore();
    await site.hub.event('north', panic);
    const { items } = await site.admin.ok.get('/emergencies');
    const { timeline } = await site.admin.ok.get(`/emergencies/${items[0].id}`);
    expect(timeline.map((entry: any) => entry.kind)).toEqual([
      'locked',
      'secured',
    ]);
  });
});

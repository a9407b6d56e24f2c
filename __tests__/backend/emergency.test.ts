import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { toIso } from '../../domain/time';
import { timelineRows } from '../../domain/words/emergencies';
import { alertingSite } from '../support/alertingSite';
import { ScriptedHub } from '../support/scriptedHub';
import { scriptedSite } from '../support/scriptedSite';

async function perimeter() {
  const site = await scriptedSite({ north: {}, south: {}, yard: {} });
  const group = await site.admin.ok.post('/groups', {
    name: 'Perimeter',
    barrierIds: [site.ids.north, site.ids.south],
  });
  await site.admin.ok.post('/permissions', {
    holderName: 'Night shift badge 12',
    holderKind: 'person',
    credentials: [{ method: 'rfid', value: '040BA906' }],
    targets: [group.id],
    validFrom: '2027-01-01T00:00:00Z',
    weeklyWindows: [],
  });
  const latest = async () =>
    (await site.operator.ok.get('/emergencies')).items[0];
  return Object.assign(site, {
    group,
    latest,
    lock: (more = {}) =>
      site.command({ action: 'emergency_lock', groupId: group.id, ...more }),
    release: () =>
      site.command({
        action: 'emergency_release',
        groupId: group.id,
        confirmName: ' pERIMETER ',
      }),
    badge: () => site.hub.read('north', { method: 'rfid', value: '040BA906' }),
    alerts: async () =>
      (await site.operator.ok.get('/alerts')).items.map(
        (alert: { code: string }) => alert.code,
      ),
    async northAfter(status: object) {
      site.hub.status('north', status);
      await site.hub.settle();
      return (await latest()).members[0];
    },
  });
}

describe('locking', () => {
  test('sends the policy before the command, denies a valid tag, and spares barriers outside the group', async () => {
    const site = await perimeter();
    expect((await site.badge()).granted).toBe(true);
    expect((await site.lock({ note: 'intruder' })).status).toBe('done');

    const told = site.hub.messages.filter(
      message =>
        message.channel === 'north' &&
        (message.type === 'command' || message.policy?.lock === 'emergency'),
    );
    expect(told.map(message => message.type)).toEqual(['policy', 'command']);
    expect(await site.badge()).toMatchObject({
      granted: false,
      reasonCode: 'emergency_lock',
    });
    expect(await site.latest()).toMatchObject({
      name: 'Perimeter',
      note: 'intruder',
      startedBy: 'Desk 2',
      releasedAt: null,
      members: [{ secured: true }, { secured: true }],
    });
    expect((await site.barrier('yard')).state).toBe('closed');
    expect(await site.alerts()).toEqual(['emergency_lock']);
  });

  test('holds without any acknowledgement, and through a restart', async () => {
    const site = await perimeter();
    site.hub.obedient = false;
    await site.operator.ok.post('/commands', {
      action: 'emergency_lock',
      groupId: site.group.id,
    });
    await site.backend.restart();
    await site.reconnect(false);
    expect(site.hub.policy('north').lock).toBe('emergency');
    expect((await site.watch()).snapshot.emergencies).toMatchObject([
      { members: [{ secured: false, why: 'no_answer' }, { secured: false }] },
    ]);
  });

  test('supersedes an Unlock on its way, whose acknowledgement then changes nothing', async () => {
    const site = await perimeter();
    await site.command({ action: 'lock', barrierId: site.ids.north });
    site.hub.obedient = false;
    const unlock = await site.operator.ok.post('/commands', {
      action: 'unlock',
      barrierId: site.ids.north,
    });
    await site.hub.settle();
    site.hub.obedient = true;
    await site.lock();
    site.hub.ack({ id: unlock.id, channel: 'north' });
    await site.hub.next('stored');
    expect(await site.ended(unlock.id)).toMatchObject({
      status: 'failed',
      reason: 'superseded',
    });
    await site.release();
    expect((await site.barrier('north')).lock).toBe('locked');
  });

  test('a read that arrives as the lock commits is never granted ahead of the lock', async () => {
    const site = await perimeter();
    const { commands, access, states } = site.backend.services;
    const locking = commands.send(
      { action: 'emergency_lock', groupId: site.group.id },
      site.operator,
    );
    const decision = access.decide(states.get(site.ids.north), {
      id: randomUUID(),
      method: 'rfid',
      direction: 'in',
      value: '040BA906',
    });
    await locking;
    expect(await decision).toMatchObject({
      granted: false,
      reasonCode: 'emergency_lock',
    });
  });

  test('a grant that is being committed as the lock arrives is withheld, and counts as denied', async () => {
    const site = await perimeter();
    const { commands } = site.backend.services;
    const { db } = site.backend.context;
    const commit = db.commit;
    db.commit = async changes => {
      await commit(changes);
      if (!changes.some(({ table }) => table === 'movements')) return;
      db.commit = commit;
      await commands.send(
        { action: 'emergency_lock', groupId: site.group.id },
        site.operator,
      );
    };
    expect(await site.badge()).toMatchObject({
      granted: false,
      reasonCode: 'emergency_lock',
    });
    expect(await site.movements()).toMatchObject([
      { result: 'denied', undelivered: true },
    ]);
  });

  test('twice at once makes one record, and a real lock ends a drill', async () => {
    const site = await perimeter();
    const [first] = await Promise.all([
      site.lock({ drill: true }),
      site.lock({ drill: true }),
    ]);
    expect((await site.operator.ok.get('/emergencies')).items).toMatchObject([
      { drill: true },
    ]);
    await site.lock();
    await site.lock({ drill: true });
    expect((await site.operator.ok.get('/emergencies')).items).toMatchObject([
      { drill: false },
    ]);
    expect((await site.ended(first.id)).drill).toBe(true);
  });

  test('an offline member stays covered and learns the lock from its policy, with no command replayed', async () => {
    const site = await perimeter();
    await site.hub.close();
    await site.clock.advance(61_000);
    expect(
      (
        await site.operator.post('/commands', {
          action: 'emergency_lock',
          barrierId: site.ids.north,
        })
      ).body.code,
    ).toBe('controller_offline');
    expect(await site.lock()).toMatchObject({
      status: 'failed',
      reason: 'controller_offline',
    });
    expect((await site.latest()).members[0]).toMatchObject({
      secured: false,
      why: 'offline',
    });
    await site.reconnect();
    expect((await site.latest()).members[0].secured).toBe(true);
    expect(site.hub.all('command')).toEqual([]);
  });

  test('a member added is locked at once; none can be removed, moved or deleted', async () => {
    const site = await perimeter();
    await site.lock();
    const path = `/groups/${site.group.id}`;
    await site.admin.ok.put(path, { barrierIds: Object.values(site.ids) });
    await site.hub.settle();
    expect(site.hub.policy('yard').lock).toBe('emergency');
    const refused = [
      await site.admin.put(path, { barrierIds: [site.ids.north] }),
      await site.admin.delete(path),
      await site.admin.delete(`/barriers/${site.ids.yard}`),
      await site.admin.put(`/barriers/${site.ids.yard}`, {
        channel: 'elsewhere',
      }),
    ];
    expect(refused.map(({ status, body }) => `${status} ${body.code}`)).toEqual(
      Array(4).fill('409 emergency_lock'),
    );
  });

  test('keeps a group that is just being deleted', async () => {
    const site = await perimeter();
    const { id: groupId } = await site.admin.ok.post('/groups', {
      name: 'Yard',
      barrierIds: [site.ids.yard],
    });
    const { permissions } = site.backend.services;
    const targeting = permissions.targeting.bind(permissions);
    permissions.targeting = async id => {
      await site.command({ action: 'emergency_lock', groupId });
      return targeting(id);
    };
    expect((await site.admin.delete(`/groups/${groupId}`)).status).toBe(409);
    expect((await site.barrier('yard')).lock).toBe('emergency');
  });
});

test("a drill's commands say that they are, but not a passage through a real lock beneath it", async () => {
  const site = await perimeter();
  const pass = (name: 'north' | 'south') =>
    site.command({
      action: 'emergency_passage',
      barrierId: site.ids[name],
      confirmName: name,
    });
  const commands = [
    await site.command({ action: 'emergency_lock', barrierId: site.ids.north }),
    await site.lock({ drill: true }),
    await pass('north'),
    await pass('south'),
    await site.release(),
  ];
  expect(commands.map(command => command.drill)).toEqual([
    false,
    true,
    false,
    true,
    true,
  ]);
});

describe('a drill that turns real', () => {
  test("alerts in the name of whoever made it real, without the drill's note", async () => {
    const site = await alertingSite({ north: {} });
    await site.addRecipient('owner@example.org');
    const lock = { action: 'emergency_lock', site: true };
    await site.command({ ...lock, drill: true, note: 'Practice only' });
    await site.delivered();
    await site.admin.ok.post('/commands', { ...lock, note: 'Intruder' });
    const [, real] = await site.delivered();
    expect(real!.text).toMatch(/Site admin[^]*Intruder/);
    expect(real!.text).not.toMatch(/Desk 2|Practice/);
    expect((await site.operator.ok.get('/emergencies')).items).toMatchObject([
      { startedBy: 'Site admin', drillStartedBy: 'Desk 2', note: 'Intruder' },
    ]);
  });

  test('by a panic input sounds a silenced siren again, and the timeline names the input', async () => {
    const site = await scriptedSite({
      north: { outputs: [{ name: 'siren', kind: 'latch', inEmergency: 'on' }] },
    });
    const barrierId = site.ids.north;
    const siren = () => site.hub.policy('north').outputs.siren.on;
    const { emergencyId } = await site.command({
      action: 'emergency_lock',
      barrierId,
      drill: true,
    });
    await site.command({
      action: 'output_off',
      barrierId,
      outputName: 'siren',
    });
    await site.wait(5000);
    expect(siren()).toBe(false);

    await site.hub.event('north', {
      kind: 'panic',
      at: toIso(site.clock.now()),
    });
    await site.hub.settle();
    expect(siren()).toBe(true);
    const record = await site.operator.ok.get(`/emergencies/${emergencyId}`);
    expect(timelineRows(record, 'en').at(-1)).toMatchObject({
      what: 'No longer a drill',
      detail: 'panic input at north',
    });

    await site.command({
      action: 'output_off',
      barrierId,
      outputName: 'siren',
    });
    expect(siren()).toBe(false);
  });
});

describe('secured', () => {
  test.each([
    [{ position: 'open', loopOccupied: true }, 'vehicle_on_loop'],
    [{ position: 'closing' }, 'still_closing'],
    [{ position: 'unknown' }, 'fault'],
    [{ fault: 'motor' }, 'fault'],
    [{ fire: true }, 'fire_input'],
    [{ sensed: false }, 'position_not_sensed'],
    [{ lock: 'locked' }, 'no_answer'],
  ])('is not claimed on a status of %j', async (status, why) => {
    const site = await perimeter();
    await site.lock();
    expect(await site.northAfter(status)).toMatchObject({
      secured: false,
      why,
    });
  });

  test('ends after 15 s of silence, and is not carried over to a new connection', async () => {
    const site = await perimeter();
    await site.lock();
    await site.clock.advance(15_500);
    expect((await site.latest()).members[0]).toMatchObject({
      secured: false,
      why: 'no_answer',
    });
    await site.hub.settle();
    expect((await site.latest()).members[0].secured).toBe(true);
    await site.reconnect(false);
    expect((await site.latest()).members[0].secured).toBe(false);
  });

  test("is not taken from the last lock's report when a release and a new lock cross on the link", async () => {
    const site = await perimeter();
    await site.lock();
    site.hub.obedient = false;
    await site.operator.ok.post('/commands', {
      action: 'emergency_release',
      groupId: site.group.id,
      confirmName: 'Perimeter',
    });
    await site.operator.ok.post('/commands', {
      action: 'emergency_lock',
      groupId: site.group.id,
    });
    expect((await site.latest()).members[0]).toMatchObject({
      secured: false,
      why: 'no_answer',
    });
  });

  test('is on the timeline of a lock that a barrier joins while another has it secured', async () => {
    const site = await perimeter();
    await site.command({ action: 'emergency_lock', barrierId: site.ids.yard });
    const { emergencyId } = await site.lock();
    await site.admin.ok.put(`/groups/${site.group.id}`, {
      barrierIds: Object.values(site.ids),
    });
    const { timeline } = await site.operator.ok.get(
      `/emergencies/${emergencyId}`,
    );
    expect(timeline.slice(1)).toMatchObject(
      ['north', 'south', 'yard'].map(barrierName => ({
        kind: 'secured',
        barrierName,
      })),
    );
  });

  test('a remote wired straight to the gate opens it: not secured, and one critical alert', async () => {
    const site = await perimeter();
    await site.lock();
    const forced = {
      id: randomUUID(),
      kind: 'forced_open',
      at: '2027-01-06T13:00:00Z',
    };
    await site.hub.event('north', forced);
    await site.hub.event('north', forced);
    expect(await site.northAfter({ position: 'open' })).toMatchObject({
      secured: false,
      why: 'forced_open',
    });
    expect(await site.alerts()).toEqual(['forced_open', 'emergency_lock']);
    expect((await site.northAfter({ position: 'closed' })).secured).toBe(true);

    const { timeline } = await site.operator.ok.get(
      `/emergencies/${(await site.latest()).id}`,
    );
    const north = timeline.filter(
      (entry: any) => entry.barrierName === 'north',
    );
    expect(north.map((entry: any) => entry.kind)).toEqual([
      'secured',
      'forced_open',
      'unsecured',
      'secured',
    ]);
  });

  test('after a restart of the backend a barrier is still named as forced open, unless it has shut since', async () => {
    const site = await perimeter();
    await site.lock();
    for (const channel of ['north', 'south']) {
      await site.hub.event(channel, { kind: 'forced_open' });
      site.hub.status(channel, { position: 'open' });
    }
    site.hub.status('south', { position: 'closed' });
    await site.hub.settle();

    await site.backend.restart();
    const hub = await ScriptedHub.connect(site.backend, site.controller.key, {
      channels: {},
      obedient: false,
    });
    for (const channel of ['north', 'south'])
      hub.status(channel, { position: 'open', lock: 'emergency' });
    await hub.settle();
    expect((await site.latest()).members).toMatchObject([
      { name: 'north', why: 'forced_open' },
      { name: 'south', why: 'still_closing' },
    ]);
  });
});

describe('release', () => {
  test('with a wrong name, a wrong role or another target is refused, and the lock stands', async () => {
    const site = await perimeter();
    await site.lock();
    const release = {
      action: 'emergency_release',
      groupId: site.group.id,
      confirmName: 'Perimeter',
    };
    const answers = [
      await site.operator.post('/commands', {
        ...release,
        confirmName: 'Perimete',
      }),
      await site.operator.post('/commands', {
        ...release,
        confirmName: undefined,
      }),
      await site.backend.viewer.post('/commands', release),
      await site.operator.post('/commands', {
        action: 'emergency_release',
        barrierId: site.ids.north,
        confirmName: 'north',
      }),
    ];
    expect(answers.map(({ status, body }) => `${status} ${body.code}`)).toEqual(
      [
        '400 name_mismatch',
        '400 name_mismatch',
        '403 forbidden',
        '409 no_such_lock',
      ],
    );
    await site.command({ action: 'unlock', barrierId: site.ids.north });
    expect(site.hub.policy('north').lock).toBe('emergency');
  });

  test('of a group or site renamed under its lock takes the new name, which consoles are told', async () => {
    const site = await perimeter();
    await site.lock();
    await site.command({ action: 'emergency_lock', site: true });
    const live = await site.watch();
    const told = (name: string) =>
      live.next('emergency', ({ emergency }) => emergency.name === name, 2000);
    await site.admin.ok.put(`/groups/${site.group.id}`, { name: 'Fence' });
    await told('Fence');
    await site.admin.ok.put('/settings', { siteName: 'Depot' });
    await told('Depot');
    await site.command({
      action: 'emergency_release',
      groupId: site.group.id,
      confirmName: 'Fence',
    });
    await site.command({
      action: 'emergency_release',
      site: true,
      confirmName: 'Depot',
    });
    expect((await site.barrier('north')).lock).toBe('none');
  });

  test('does what it said beforehand: the schedule reopens, other locks stay, a hold does not resume', async () => {
    const site = await scriptedSite({
      scheduled: {},
      locked: {},
      twice: {},
      held: {},
    });
    const schedule = await site.admin.ok.post('/schedules', {
      name: 'Open day',
      timezone: 'Europe/Berlin',
      windows: [],
      exceptions: [{ date: '2027-01-06', mode: 'permanently_open' }],
    });
    await site.admin.ok.put(`/barriers/${site.ids.scheduled}`, {
      scheduleId: schedule.id,
    });
    await site.command({ action: 'lock', barrierId: site.ids.locked });
    await site.command({
      action: 'open',
      barrierId: site.ids.held,
      durationSeconds: 3600,
    });
    await site.command({ action: 'emergency_lock', barrierId: site.ids.twice });
    const { emergencyId } = await site.command({
      action: 'emergency_lock',
      site: true,
    });

    expect(
      (
        await site.operator.ok.get(
          `/emergencies/${emergencyId}/release-effects`,
        )
      ).items,
    ).toMatchObject([
      { effect: 'reopens' },
      { effect: 'stays_locked' },
      { effect: 'stays_emergency_locked', keptBy: 'twice' },
      { effect: 'normal' },
    ]);
    await site.command({
      action: 'emergency_release',
      site: true,
      confirmName: 'test site',
    });
    expect(
      Object.keys(site.ids).map(channel => site.hub.policy(channel)),
    ).toMatchObject([
      { lock: 'none', holdOpenUntil: expect.any(String) },
      { lock: 'locked' },
      { lock: 'emergency' },
      { lock: 'none', holdOpenUntil: null },
    ]);
  });

  test('works with the controller offline, which shows as still locked on site until it returns', async () => {
    const site = await perimeter();
    await site.lock();
    await site.hub.close();
    await site.clock.advance(61_000);
    await site.release();
    expect(await site.latest()).toMatchObject({
      releasedBy: 'Desk 2',
      members: [
        { why: 'still_locked_on_site' },
        { why: 'still_locked_on_site' },
      ],
    });
    await site.reconnect();
    expect((await site.latest()).members).toMatchObject([
      { why: null },
      { why: null },
    ]);
    expect((await site.badge()).granted).toBe(true);
  });
});

test('"let one through" needs a lock, the name and a note, and leaves the lock standing', async () => {
  const site = await perimeter();
  const passage = {
    action: 'emergency_passage',
    barrierId: site.ids.north,
    confirmName: 'North',
    note: 'ambulance',
  };
  expect((await site.operator.post('/commands', passage)).body.code).toBe(
    'no_such_lock',
  );
  await site.lock();
  expect(
    (
      await site.operator.post('/commands', {
        ...passage,
        confirmName: 'south',
      })
    ).body.code,
  ).toBe('name_mismatch');
  expect(
    (await site.operator.post('/commands', { ...passage, note: ' ' })).body
      .fields,
  ).toHaveProperty('note');

  expect((await site.command(passage)).status).toBe('done');
  expect(await site.northAfter({ position: 'open' })).toMatchObject({
    secured: false,
    why: 'passage',
  });
  expect(await site.movements()).toMatchObject([
    { result: 'granted', reasonCode: 'emergency_passage', note: 'ambulance' },
  ]);
  expect(site.hub.policy('north').lock).toBe('emergency');
  await site.wait(21_000);
  expect((await site.latest()).members[0].why).toBe('still_closing');
});

test('"let one through" works from a client that sends no note', async () => {
  const site = await perimeter();
  await site.lock();
  expect(
    await site.command({
      action: 'emergency_passage',
      barrierId: site.ids.north,
      confirmName: 'north',
    }),
  ).toMatchObject({ status: 'done', note: null });
});

test("a record lists its members' denied attempts, however many another lock has had since", async () => {
  const site = await perimeter();
  const { emergencyId } = await site.lock();
  await site.command({ action: 'emergency_lock', barrierId: site.ids.yard });
  await site.badge();
  await site.wait(1000);
  site.hub.send(
    Array.from({ length: 500 }, () => ({
      type: 'read',
      id: randomUUID(),
      channel: 'yard',
      method: 'rfid',
      direction: 'in',
      value: 'AA11',
    })),
  );
  await site.hub.read('yard', { method: 'rfid', value: 'AA11' });
  expect(
    await site.operator.ok.get(`/emergencies/${emergencyId}`),
  ).toMatchObject({
    attempts: [{ barrierName: 'north' }],
    moreAttempts: false,
  });
});

describe('a panic input', () => {
  test('locks the target chosen for it, once', async () => {
    const site = await perimeter();
    await site.admin.ok.put(`/barriers/${site.ids.yard}`, {
      panicTarget: { groupId: site.group.id },
    });
    const panic = {
      id: randomUUID(),
      kind: 'panic',
      at: '2027-01-06T12:59:58Z',
    };
    await site.hub.event('yard', panic);
    expect(await site.latest()).toMatchObject({
      groupId: site.group.id,
      userId: null,
      startedBy: 'yard',
      releasedAt: null,
    });
    await site.release();
    await site.hub.event('yard', panic);
    expect((await site.barrier('north')).lock).toBe('none');
  });

  test.each(['2027-01-06T12:59:49Z', null, '2031-01-01T00:00:00Z'])(
    'stamped %s raises its alert and locks nothing',
    async at => {
      const site = await perimeter();
      await site.hub.event('yard', { kind: 'panic', at });
      expect(await site.latest()).toBeUndefined();
      expect(await site.alerts()).toEqual(['panic']);
    },
  );
});

test('past emergencies page newest first, and keep their names and notes', async () => {
  const site = await perimeter();
  const ids = [];
  for (let round = 0; round < 3; round += 1) {
    ids.unshift((await site.lock()).emergencyId);
    await site.release();
  }
  await site.admin.ok.put(`/groups/${site.group.id}`, { name: 'Renamed' });
  const first = await site.backend.viewer.ok.get('/emergencies?limit=2');
  const second = await site.backend.viewer.ok.get(
    `/emergencies?limit=2&cursor=${first.next}`,
  );
  expect([...first.items, ...second.items]).toMatchObject(
    ids.map(id => ({ id, name: 'Perimeter' })),
  );
  expect(second.next).toBeNull();

  const noted = await site.operator.ok.post(`/emergencies/${ids[0]}/notes`, {
    note: 'false alarm',
  });
  expect(noted.timeline.map((entry: any) => entry.kind)).toEqual([
    'locked',
    'secured',
    'secured',
    'released',
    'note',
  ]);
  expect(noted.members[0].securedAtRelease).toBe(true);
});

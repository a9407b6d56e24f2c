import { describe, expect, test } from 'vitest';
import { SECOND } from '../../domain/time';
import { describeAutomatic } from '../../domain/words/automatic';
import { everyDay, utc } from '../support/policyInputs';
import { scriptedSite } from '../support/scriptedSite';

const FLOOD = { name: 'flood', kind: 'latch', followsNight: true };
const HEATER = { name: 'heater', kind: 'latch', maxOnSeconds: 3600 };
const SIREN = { name: 'siren', kind: 'latch', inEmergency: 'on' };
const BELL = { name: 'bell', kind: 'pulse', pulseMs: 2000 };
const LATE = { from: '22:00', to: '06:00' };

type Site = Pick<Awaited<ReturnType<typeof scriptedSite>>, 'admin'>;

/** The automatic entries of the activity log, oldest first. */
async function logged({ admin }: Site): Promise<string[]> {
  const { items } = await admin.ok.get('/activity?kind=automatic');
  return items
    .map(({ outputName, action, reason }: Record<string, string>) =>
      [outputName, action, reason].filter(Boolean).join(' '),
    )
    .reverse();
}

async function openDaily(
  { admin }: Site,
  barrierId: string,
  start: string,
  end: string,
) {
  const schedule = await admin.ok.post('/schedules', {
    name: 'Opening hours',
    timezone: 'Europe/Berlin',
    windows: everyDay(start, end),
    exceptions: [],
  });
  await admin.ok.put(`/barriers/${barrierId}`, { scheduleId: schedule.id });
  return schedule;
}

test('an API client may send null for each optional field of night and of an output', async () => {
  const site = await scriptedSite({ gate: {} });
  const nulls = (...fields: string[]) =>
    Object.fromEntries(fields.map(field => [field, null]));
  const saved = await site.admin.ok.put(
    `/barriers/${(await site.barrier('gate')).id}`,
    {
      night: nulls(
        'fromOffsetMinutes',
        'toOffsetMinutes',
        'suspendsOpenWindows',
        'manualExit',
      ),
      outputs: [
        {
          name: 'bell',
          kind: 'pulse',
          ...nulls(
            'icon',
            'pulseMs',
            'followsNight',
            'inEmergency',
            'movesBarrier',
          ),
        },
      ],
    },
  );
  expect(saved).toMatchObject({
    night: { from: null, toOffsetMinutes: 0, suspendsOpenWindows: true },
    outputs: [{ pulseMs: 1000, inEmergency: 'keep', movesBarrier: false }],
  });
});

test('a window may end at 24:00, and at no later time', async () => {
  const site = await scriptedSite({ gate: {} });
  const { windows } = await openDaily(site, site.ids.gate, '08:00', '24:00');
  expect(windows[0].end).toBe('00:00');
  expect((await site.barrier('gate')).intent.hold.until).toBe(
    utc('2027-01-07T00:00+01:00'),
  );
  await expect(
    openDaily(site, site.ids.gate, '08:00', '24:01'),
  ).rejects.toThrow('Use a time like 08:30');
});

test('the log names an output by the label that it had then', async () => {
  const outputs = [{ ...HEATER, label: 'Ramp heater' }];
  const site = await scriptedSite({ gate: { outputs } });
  const { id } = await site.barrier('gate');
  await site.admin.ok.post('/commands', {
    action: 'output_on',
    barrierId: id,
    outputName: 'heater',
  });
  await expect.poll(() => site.hub.policy('gate').outputs.heater.on).toBe(true);
  await site.admin.ok.put(`/barriers/${id}`, { outputs: [] });
  await expect.poll(() => logged(site)).toEqual(['heater output_off setup']);

  const [automatic, command] = (await site.operator.ok.get('/activity')).items;
  expect(describeAutomatic(automatic, 'en').what).toBe('Ramp heater off');
  expect(command).toMatchObject({
    kind: 'command',
    outputLabel: 'Ramp heater',
  });
});

describe('night', () => {
  test('sunset lights the floodlight and imposes manual exit, and the log says why', async () => {
    const night = { from: 'sunset', to: 'sunrise', manualExit: true };
    const site = await scriptedSite({ gate: { night, outputs: [FLOOD] } });
    const sunset = Date.parse((await site.barrier('gate')).intent.night.until);
    site.clock.setDate(sunset - SECOND);
    await site.wait(SECOND / 2);
    expect(site.hub.policy('gate').outputs.flood.on).toBe(false);
    await site.wait(SECOND);
    expect(site.hub.policy('gate')).toMatchObject({
      exit: 'manual',
      outputs: { night: { on: true }, flood: { on: true } },
    });
    expect((await site.barrier('gate')).modes).toEqual([
      'night',
      'manual_exit',
    ]);
    await expect
      .poll(() => logged(site))
      .toEqual([
        'night output_on sunset',
        'manual_exit output_on night',
        'flood output_on night',
      ]);
  });

  test('from sunset to 02:00, it is on after a restart at 01:30', async () => {
    const site = await scriptedSite({
      gate: { night: { from: 'sunset', to: '02:00' } },
    });
    await site.backend.halt();
    site.clock.setDate('2027-01-07T01:30+01:00');
    await site.backend.start();
    await site.reconnect();
    expect(site.hub.policy('gate').outputs.night).toEqual({
      on: true,
      until: utc('2027-01-07T02:00+01:00'),
    });
    await expect.poll(() => logged(site)).toEqual(['night output_on sunset']);
    await site.backend.restart();
    expect(await logged(site)).toHaveLength(1);
  });

  test('switched off by hand, it stays off over a restart', async () => {
    const site = await scriptedSite(
      { gate: { night: LATE } },
      '2027-01-06T23:00+01:00',
    );
    await site.command({
      action: 'output_off',
      site: true,
      outputName: 'night',
    });
    await site.backend.restart();
    expect((await site.barrier('gate')).intent.night).toMatchObject({
      on: false,
      by: 'Desk 2',
      overriding: true,
    });
  });

  test('a switch left on by hand gives way to a rule that an admin adds later', async () => {
    const site = await scriptedSite({ gate: {} });
    const barrierId = site.ids.gate;
    await site.command({ action: 'output_on', barrierId, outputName: 'night' });
    await site.admin.ok.put(`/barriers/${barrierId}`, { night: LATE });
    expect((await site.barrier('gate')).intent.night.until).toBe(
      utc('2027-01-07T06:00+01:00'),
    );
  });

  test('an admin gives one set-up to a whole group, and only to it', async () => {
    const site = await scriptedSite({ north: {}, south: {}, yard: {} });
    const barrierIds = [site.ids.north, site.ids.south];
    const { id: groupId } = await site.admin.ok.post('/groups', {
      name: 'Perimeter',
      barrierIds,
    });
    const starts = async () =>
      (await site.admin.ok.get('/barriers')).items.map(
        (each: { night: { from: string } }) => each.night.from,
      );

    expect(
      (await site.operator.put('/night', { groupId, night: LATE })).status,
    ).toBe(403);
    expect(
      (await site.admin.put('/night', { groupId: site.ids.yard, night: LATE }))
        .status,
    ).toBe(404);
    const halfSet = await site.admin.put('/night', {
      groupId,
      night: { from: '22:00', to: null },
    });
    expect(halfSet.body.fields).toEqual({
      'night.to': 'Night needs both a start and an end',
    });
    expect(await starts()).toEqual([null, null, null]);

    await site.admin.ok.put('/night', { groupId, night: LATE });
    expect(await starts()).toEqual(['22:00', '22:00', null]);

    await site.admin.ok.put('/night', {
      groupId,
      night: { manualExit: true },
      only: ['manualExit'],
    });
    expect((await site.admin.ok.get('/barriers')).items).toMatchObject([
      { night: { from: '22:00', manualExit: true } },
      { night: { from: '22:00', manualExit: true } },
      { night: { from: null, manualExit: false } },
    ]);
  });
});

describe('the activity log', () => {
  test('names a timer as the end of an output, a hold and a convoy', async () => {
    const site = await scriptedSite({ gate: { outputs: [HEATER] } });
    const barrierId = site.ids.gate;
    site.hub.status('gate', { loopOccupied: false });
    await site.hub.settle();
    await site.command({
      action: 'output_on',
      barrierId,
      outputName: 'heater',
      durationSeconds: 2,
    });
    await site.command({ action: 'open', barrierId, durationSeconds: 3 });
    await site.command({ action: 'convoy_on', barrierId, durationSeconds: 4 });
    expect(await logged(site)).toEqual([]);
    await site.wait(5 * SECOND);
    await expect
      .poll(() => logged(site))
      .toEqual([
        'heater output_off timer',
        'hold_off timer',
        'convoy_off timer',
      ]);
  });

  test('names an emergency lock and its release', async () => {
    const green = { name: 'green', kind: 'latch', inEmergency: 'off' };
    const site = await scriptedSite({ gate: { outputs: [SIREN, green] } });
    const barrierId = site.ids.gate;
    await site.command({ action: 'output_on', barrierId, outputName: 'green' });
    await site.wait(SECOND);
    await site.command({ action: 'emergency_lock', barrierId });
    await site.wait(SECOND);
    await site.command({
      action: 'emergency_release',
      barrierId,
      confirmName: 'gate',
    });
    await expect
      .poll(() => logged(site))
      .toEqual([
        'siren output_on emergency',
        'green output_off emergency',
        'siren output_off emergency_release',
        'green output_on emergency_release',
      ]);
  });

  test('names the schedule, night and "back to automatic" for an open window', async () => {
    const site = await scriptedSite(
      { gate: { night: LATE } },
      '2027-01-06T07:59:58+01:00',
    );
    const barrierId = site.ids.gate;
    await openDaily(site, barrierId, '08:00', '18:00');
    await site.wait(3 * SECOND);
    await site.command({ action: 'output_on', barrierId, outputName: 'night' });
    await site.wait(SECOND);
    await site.command({ action: 'resume', barrierId, outputName: 'night' });
    await expect
      .poll(() => logged(site))
      .toEqual([
        'permanently_open schedule',
        'hold_on schedule',
        'hold_off night',
        'night output_off resume',
        'hold_on night',
      ]);
  });

  test('names an edit, when that is what switched something', async () => {
    const site = await scriptedSite({ gate: {} }, '2027-01-06T23:00+01:00');
    await site.admin.ok.put(`/barriers/${site.ids.gate}`, { night: LATE });
    await expect.poll(() => logged(site)).toEqual(['night output_on setup']);
  });
});

describe('outputs', () => {
  test('on a group, only the members that have it are switched', async () => {
    const site = await scriptedSite({
      north: { outputs: [HEATER] },
      south: {},
    });
    const barrierIds = Object.values(site.ids);
    const { id: groupId } = await site.admin.ok.post('/groups', {
      name: 'Perimeter',
      barrierIds,
    });
    const command = await site.command({
      action: 'output_on',
      groupId,
      outputName: 'heater',
    });
    expect(command).toMatchObject({
      status: 'done',
      results: [{ barrierId: site.ids.north }],
    });
    expect((await site.barrier('north')).outputs[0].on).toBe(true);
  });

  test.each([
    [{ outputName: 'fountain' }, 'unknown_output'],
    [{ outputName: 'heater', durationSeconds: 3601 }, 'duration_out_of_range'],
    [{ outputName: 'bell', durationSeconds: 5 }, 'duration_out_of_range'],
  ])('%o is refused as %s, and the hub hears nothing', async (input, code) => {
    const site = await scriptedSite({ gate: { outputs: [HEATER, BELL] } });
    const answer = await site.operator.post('/commands', {
      action: 'output_on',
      barrierId: site.ids.gate,
      ...input,
    });
    expect(answer).toMatchObject({ status: 400, body: { code } });
    await site.hub.settle();
    expect(site.hub.all('command')).toEqual([]);
  });

  test('a relay that disagrees for 10 s is flagged and raises a warning', async () => {
    const site = await scriptedSite({ gate: { outputs: [HEATER] } });
    await site.command({
      action: 'output_on',
      barrierId: site.ids.gate,
      outputName: 'heater',
    });
    site.hub.status('gate', { outputs: { heater: false } });
    await site.hub.settle();
    await site.wait(9 * SECOND);
    expect((await site.barrier('gate')).outputs[0]).toMatchObject({
      on: false,
      mismatch: false,
    });
    await site.wait(2 * SECOND);
    expect((await site.barrier('gate')).outputs[0].mismatch).toBe(true);
    await expect
      .poll(async () => (await site.admin.ok.get('/alerts')).items)
      .toMatchObject([{ code: 'output_mismatch', severity: 'warning' }]);
  });

  test('a silenced siren stays silent over a restart', async () => {
    const site = await scriptedSite({ gate: { outputs: [SIREN] } });
    const barrierId = site.ids.gate;
    await site.command({ action: 'emergency_lock', barrierId });
    expect(site.hub.policy('gate').outputs.siren.on).toBe(true);
    await site.command({
      action: 'output_off',
      barrierId,
      outputName: 'siren',
    });
    await site.backend.restart();
    await site.reconnect();
    expect(site.hub.policy('gate')).toMatchObject({
      lock: 'emergency',
      outputs: { siren: { on: false } },
    });
  });
});

describe('schedules', () => {
  test("a barrier's own schedule wins over its group's", async () => {
    const site = await scriptedSite({ north: {}, south: {} });
    const guarded = await site.admin.ok.post('/schedules', {
      name: 'Guarded',
      timezone: 'Europe/Berlin',
      windows: everyDay('00:00', '00:00', 'access_only'),
      exceptions: [],
    });
    await site.admin.ok.post('/groups', {
      name: 'All',
      barrierIds: Object.values(site.ids),
      scheduleId: guarded.id,
    });
    await openDaily(site, site.ids.north, '08:00', '18:00');
    await site.hub.settle();
    expect(site.hub.policy('north')).toMatchObject({
      exit: 'free',
      holdOpenUntil: utc('2027-01-06T18:00+01:00'),
    });
    expect(site.hub.policy('south')).toMatchObject({
      exit: 'credential',
      holdOpenUntil: null,
    });
  });

  test('a holiday entered today ends the hold at once; overlapping windows change nothing', async () => {
    const site = await scriptedSite({ gate: {} });
    const { id } = await openDaily(site, site.ids.gate, '08:00', '18:00');
    const windows = [
      ...everyDay('08:00', '10:00'),
      ...everyDay('09:00', '11:00'),
    ];
    const refused = await site.admin.put(`/schedules/${id}`, { windows });
    expect(refused.body.fields['windows.7.start']).toBe(
      'This window overlaps another',
    );
    await site.wait(SECOND);
    expect(site.hub.policy('gate').holdOpenUntil).not.toBeNull();

    await site.admin.ok.put(`/schedules/${id}`, {
      exceptions: [{ date: '2027-01-06', mode: 'normally_closed' }],
    });
    await site.hub.settle();
    expect(site.hub.policy('gate').holdOpenUntil).toBeNull();
  });
});

import { describe, expect, test } from 'vitest';
import { permitSite } from '../support/permitSite';

// The site's clock stands at 14:00 on Wednesday, 6 January 2027: a holiday in Bavaria only.
const wednesday = (start: string, end: string) => [{ day: 3, start, end }];

async function siteWithProfile(fields: object = {}) {
  const site = await permitSite();
  const profile = await site.admin.ok.post('/profiles', {
    name: 'Day shift',
    targets: [site.ids.north],
    weeklyWindows: wednesday('06:00', '18:00'),
    ...fields,
  });
  const permission = await site.permit('rfid', 'A1', {
    targets: undefined,
    profileIds: [profile.id],
  });
  return Object.assign(site, {
    profile,
    permission,
    path: `/profiles/${profile.id}`,
  });
}

describe('a profile', () => {
  test('changes its holders’ hours in one edit, and history keeps its name as it was', async () => {
    const site = await siteWithProfile();
    const changes: unknown[] = [];
    site.backend.services.accessChanges.on('changed', each =>
      changes.push(each),
    );
    const read = await site.present('rfid', 'A1');
    expect(read.granted).toBe(true);

    await site.admin.ok.put(site.path, {
      name: 'Mornings',
      weeklyWindows: wednesday('06:00', '12:00'),
    });
    expect(await site.reasons('rfid', 'A1')).toEqual(['outside_weekly_window']);
    expect((await site.detail(read)).checks).toContainEqual({
      check: 'profile',
      passed: true,
      name: 'Day shift',
    });
    expect(changes).toEqual([{ subject: 'profiles', ids: [site.profile.id] }]);
  });

  test('never lends its hours to the barriers of another rule', async () => {
    const site = await siteWithProfile();
    await site.admin.ok.put(`/permissions/${site.permission.id}`, {
      targets: [site.ids.south],
      weeklyWindows: wednesday('20:00', '22:00'),
    });
    expect(
      await site.hub.read('south', { method: 'rfid', value: 'A1' }),
    ).toMatchObject({ reasonCode: 'outside_weekly_window' });
    expect(await site.reasons('rfid', 'A1')).toEqual(['valid_permission']);
  });

  test('cannot be deleted while in use, also when it is given out at the same moment', async () => {
    const site = await siteWithProfile();
    expect(await site.admin.delete(site.path)).toMatchObject({
      status: 409,
      body: { dependants: { permissions: 1 } },
    });
    await site.admin.ok.delete(`/permissions/${site.permission.id}`);
    const answers = await Promise.all([
      site.admin.post(
        '/permissions',
        site.draft('rfid', 'B2', { profileIds: [site.profile.id] }),
      ),
      site.admin.delete(site.path),
    ]);
    expect(answers.filter(({ status }) => status < 300)).toHaveLength(1);
  });

  test('counts among what depends on a group, with every permission', async () => {
    const site = await permitSite();
    const { id } = await site.admin.ok.post('/groups', {
      name: 'Yard',
      barrierIds: [site.ids.north],
    });
    await site.admin.ok.post('/profiles', { name: 'Staff', targets: [id] });
    for (let n = 0; n < 7; n += 1)
      await site.permit('rfid', `T${n}`, { targets: [id] });
    const dependants = { permissions: 7, profiles: 1 };
    expect(
      await site.admin.ok.get(`/permissions/dependants?targetId=${id}`),
    ).toEqual(dependants);
    expect(await site.admin.delete(`/groups/${id}`)).toMatchObject({
      status: 409,
      body: { dependants },
    });
  });
});

describe('holidays', () => {
  const datesOf = async (site: Awaited<ReturnType<typeof permitSite>>) =>
    (await site.admin.ok.get('/holidays')).items.map(({ date }) => date);

  test('are filled when a profile first minds them, and deny by the region’s calendar', async () => {
    const site = await siteWithProfile({ onHolidays: false });
    expect(await datesOf(site)).toEqual(
      expect.arrayContaining(['2027-03-26', '2028-10-03']),
    );
    expect(await site.reasons('rfid', 'A1')).toEqual(['valid_permission']);

    await site.admin.ok.post('/holidays', {
      name: 'Works outing',
      date: '2027-06-18',
    });
    await site.admin.ok.put('/holidays/region', { region: 'BY' });
    expect(await site.reasons('rfid', 'A1')).toEqual(['holiday']);
    expect(await datesOf(site)).toContain('2027-06-18');
    expect(
      (await site.admin.put('/holidays/region', { region: 'ZZ' })).status,
    ).toBe(400);

    const { items } = await site.admin.ok.get('/holidays');
    const today = items.find(({ date }) => date === '2027-01-06');
    await site.admin.ok.delete(`/holidays/${today.id}`);
    expect(await site.reasons('rfid', 'A1')).toEqual(['valid_permission']);
  });

  test('are topped up each year, also after a wrong date, and a deleted one stays deleted', async () => {
    const site = await siteWithProfile({ onHolidays: false });
    const { holidays } = site.backend.services;
    const dates = () => [...holidays.dates()];
    const { items } = await site.admin.ok.get('/holidays');
    const deleted = items.find(({ date }) => date === '2028-10-03');
    await site.admin.ok.delete(`/holidays/${deleted.id}`);
    site.hub.socket.close();
    async function anHourIn(year: number) {
      site.clock.setDate(Date.UTC(year, 0, 2));
      await site.clock.advance(3_600_000);
      await expect.poll(dates).toContain(`${year + 1}-10-03`);
    }
    await anHourIn(2040);
    await anHourIn(2028);
    expect(dates()).not.toContain('2028-10-03');
  });

  test('keep a scheduled gate shut, unless the schedule has its own exception', async () => {
    const site = await permitSite();
    const schedule = await site.admin.ok.post('/schedules', {
      name: 'Office hours',
      timezone: 'Europe/Berlin',
      windows: [
        { day: 3, start: '08:00', end: '17:00', mode: 'permanently_open' },
      ],
      exceptions: [],
      holidayMode: 'access_only',
    });
    const gate = `/barriers/${site.ids.north}`;
    const mode = async () =>
      (await site.admin.ok.get(gate)).intent.scheduleMode;
    await site.admin.ok.put(gate, { scheduleId: schedule.id });
    expect(await mode()).toBe('permanently_open');
    await site.admin.ok.post('/holidays', {
      name: 'Stocktaking',
      date: '2027-01-06',
    });
    expect(await mode()).toBe('access_only');
    await site.admin.ok.put(`/schedules/${schedule.id}`, {
      exceptions: [{ date: '2027-01-06', mode: 'normally_closed' }],
    });
    expect(await mode()).toBe('normally_closed');
  });
});

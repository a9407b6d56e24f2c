import { command, openDetail } from './map/steps';
import { button, pin } from './steps/app';
import {
  DESKTOP,
  expect,
  expectAccessible,
  PHONE,
  screenshot,
  signIn,
  test,
} from './support';

test('a gate that is open under a lock shows it, and the record says why', async ({
  page,
  site,
}) => {
  const group = site.group('Perimeter');
  site.machine('South gate').setLoop(true);
  site.machine('South gate').forceOpen();
  await expect.poll(() => site.barrier('South gate').position).toBe('open');
  await signIn(page, site, 'admin');
  const { emergencyId } = await site.operator.ok.post('/commands', {
    action: 'emergency_lock',
    site: true,
  });
  await button(page, 'Silence the alarm').click();
  await expect(
    pin(page, 'South gate', 'Still open · Emergency locked'),
  ).toBeVisible();
  await expect(pin(page, 'North gate', 'Emergency locked')).toBeVisible();
  await screenshot(page, 'open-under-lock-map');
  await button(page, 'Show list').click();
  await expect(page.getByText('1 still open under a lock')).toBeVisible();
  await screenshot(page, 'open-under-lock-list');
  await page.goto(`${site.url}/app/groups/${group.id}`);
  await button(page, /^South gate, Still open/).scrollIntoViewIfNeeded();
  await screenshot(page, 'open-under-lock-group');

  await page.goto(`${site.url}/app/emergencies/${emergencyId}`);
  site.machine('Staff turnstile').setExit(true);
  await expect(
    page.getByText('Opened during the lock: Staff turnstile'),
  ).toBeVisible();
  site.machine('Staff turnstile').setExit(false);
  await site.operator.ok.post('/commands', {
    action: 'emergency_release',
    site: true,
    confirmName: site.services.settings.current().siteName,
  });
  await expect(
    page.getByText(
      /Not secured at the release: South gate · Vehicle on the loop/,
    ),
  ).toBeVisible();
  await site.operator.ok.post(`/emergencies/${emergencyId}/notes`, {
    note: 'A lorry had broken down',
  });
  await expect(page.getByText('A lorry had broken down')).toBeVisible();
  await screenshot(page, 'record-causes');
});

test('a released sheet gives way to a new lock, whose alarm can be silenced, and no drill starts under it', async ({
  page,
  site,
}) => {
  const send = (input: object) =>
    site.operator.ok.post('/commands', { site: true, ...input });
  await page.setViewportSize(PHONE);
  await signIn(page, site, 'admin');
  await send({ action: 'emergency_lock' });
  await page.getByRole('button', { name: /^Emergency lock:/ }).click();
  await send({
    action: 'emergency_release',
    confirmName: site.services.settings.current().siteName,
  });
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('The emergency lock is released');
  await send({ action: 'emergency_lock', note: 'Second alarm' });
  await expect(sheet).toContainText('Second alarm');
  await screenshot(page, 'new-lock', [PHONE]);
  await button(sheet, 'Silence the alarm').click();
  await expect(button(page, 'Silence the alarm')).toHaveCount(0);

  await page.keyboard.press('Escape');
  await button(page, 'Emergency lock').click();
  await page.getByRole('switch', { name: 'Drill' }).click();
  await page.getByRole('button', { name: /^Whole site/ }).click();
  await expect(page.getByText(/No drill was started/).first()).toBeVisible();
});

test('a Lock that times out stays with its barrier until it is dismissed, also after a double click', async ({
  page,
  site,
}) => {
  await page.setViewportSize(PHONE);
  await signIn(page, site);
  const detail = await openDetail(page, 'Depot barrier');
  site.hub('Depot hub').faults.ackDelayMs = 600_000;
  await button(detail, 'Lock').click();
  await button(
    page.getByRole('dialog', { name: 'Lock Depot barrier?' }),
    'Lock',
  ).dblclick();
  await expect(detail.getByRole('status')).toContainText('Lock: pending');
  await site.clock.skip(11_000);
  await expect(detail.getByText('Lock: timeout')).toHaveCount(1);

  await page.reload();
  const card = page.getByRole('group', { name: 'Lock: timeout' });
  await expect(card).toContainText('It is not locked');
  await expectAccessible(page);
  await screenshot(page, 'outstanding');
  await button(card, 'Dismiss: Lock: timeout').click();
  await expect(card).toBeHidden();
  expect((await site.admin.ok.get('/commands/outstanding')).items).toEqual([]);
});

test('an Open that is answered late, or whose reports are lost, ends with what happened', async ({
  page,
  site,
}) => {
  await page.setViewportSize(DESKTOP);
  await signIn(page, site);
  const detail = await openDetail(page, 'Depot barrier');
  site.hub('Depot hub').faults.ackDelayMs = 20_000;
  await command(page, 'Open', 'Depot barrier');
  await expect.poll(() => site.barrier('Depot barrier').position).toBe('open');
  await site.clock.skip(11_000);
  await expect(detail.getByRole('status')).toContainText('Open: timeout');
  site.hub('Depot hub').faults.ackDelayMs = 0;
  await site.clock.skip(25_000);
  await expect(detail.getByRole('status')).toContainText('Open: answered late');
  await screenshot(page, 'answered-late', [DESKTOP]);

  await expect
    .poll(() => site.barrier('Depot barrier').position)
    .toBe('closed');
  site.liveLink.set('silent');
  await command(page, 'Open', 'Depot barrier');
  await expect.poll(() => site.barrier('Depot barrier').position).toBe('open');
  await site.clock.skip(25_000);
  await expect
    .poll(() => site.barrier('Depot barrier').position)
    .toBe('closed');
  site.liveLink.set('dropped');
  site.liveLink.set('up');
  await expect(detail.getByRole('status')).toContainText(
    'was opened, and nobody passed',
  );
});

test('questions and rows name what night, a schedule or a hold will really do', async ({
  page,
  site,
}) => {
  const barrierId = site.barrier('North gate').id;
  const send = async (input: object) => {
    const { id } = await site.operator.ok.post('/commands', {
      barrierId,
      ...input,
    });
    await expect
      .poll(async () => (await site.operator.ok.get(`/commands/${id}`)).status)
      .toBe('done');
  };
  const today = Date.now();
  const { id: scheduleId } = await site.admin.ok.post('/schedules', {
    name: 'Open days',
    timezone: 'UTC',
    windows: [],
    exceptions: [-1, 0, 1].map(days => ({
      date: new Date(today + days * 86_400_000).toISOString().slice(0, 10),
      mode: 'permanently_open',
    })),
  });
  await site.admin.ok.put(`/groups/${site.group('Perimeter').id}`, {
    scheduleId,
  });
  await signIn(page, site);
  const detail = await openDetail(page, 'North gate');
  await expect(detail).toContainText(
    'Schedule “Open days” of the group Perimeter',
  );
  await button(detail, 'Open').click();
  await expect(
    page.getByText(/It is being held open, and stays open until/),
  ).toBeVisible();
  await button(page, 'Cancel').click();

  await expect.poll(() => site.barrier('North gate').position).toBe('open');
  await send({ action: 'close' });
  await site.admin.ok.put(`/barriers/${barrierId}`, {
    night: {
      from: 'sunset',
      to: 'sunset',
      fromOffsetMinutes: -30,
      toOffsetMinutes: -30,
    },
  });
  await send({ action: 'output_off', outputName: 'night' });
  await send({ action: 'resume', outputName: 'night' });
  await expect(detail).toContainText(
    'back on automatic · night runs from 30 min before sunset',
  );
  await detail.getByRole('button', { name: /^External outputs/ }).click();
  await screenshot(page, 'causes');
  await button(page, 'Resume the open window').click();
  await expect(
    page.getByText(/stays shut for now, because night suspends/),
  ).toBeVisible();
  await screenshot(page, 'resume-at-night');
});

test('a stuck relay, a fire and a person at a turnstile are called by their names', async ({
  page,
  site,
}) => {
  const send = (name: string, outputName: string) =>
    site.operator.ok.post('/commands', {
      action: 'output_on',
      barrierId: site.barrier(name).id,
      outputName,
    });
  const turnstile = site.barrier('Staff turnstile').id;
  await site.admin.ok.put(`/barriers/${turnstile}`, { escapeRoute: false });
  site.machine('North gate').jam('heater');
  await send('North gate', 'heater');
  await send('Staff turnstile', 'manual_exit');
  site.machine('Yard bollard').setFire(true);
  await signIn(page, site, 'operator', {
    path: `groups/${site.group('Perimeter').id}`,
  });
  await site.clock.skip(11_000);
  await expect(
    page.getByText('Heater: the relay does not follow at North gate'),
  ).toBeVisible();
  await screenshot(page, 'group-relay');

  await page.goto(`${site.url}/app/history`);
  await expect(page.getByRole('button', { name: /Fire input/ })).toBeVisible();
  await expect(page.getByText('Loop or exit button')).toBeHidden();
  site.machine('Staff turnstile').setExit(true);
  await page.goto(`${site.url}/app/handover`);
  await expect(page.getByText('Someone waiting at the exit')).toBeVisible();
});

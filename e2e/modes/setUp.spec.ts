import { siteDateOf } from '../../domain/siteTime';
import { button, confirm, question } from '../steps/app';
import { expect, expectAccessible, screenshot, signIn, test } from '../support';
import { inHours, NORTH, openSwitches, relay, toggle } from './steps';

test("from a group's page an admin switches an output by name and gives every member one night", async ({
  page,
  site,
}) => {
  await signIn(page, site, 'admin', {
    path: `groups/${site.group('Perimeter').id}`,
  });
  await button(page, 'Heater: On').click();
  await confirm(page, 'Switch on');
  await expect(page.getByText('On at 1 of 1')).toBeVisible();
  await screenshot(page, 'group-modes');

  // One member's bell would stay on, so the question must not promise a pulse.
  await site.admin.ok.put(`/barriers/${site.barrier('South gate').id}`, {
    outputs: [{ name: 'bell', kind: 'latch' }],
  });
  await button(page, 'Bell: On').click();
  await expect(question(page)).toContainText('stays on');
  await confirm(page, 'Cancel');

  await page.getByRole('button', { name: /Night set-up/ }).click();
  await page.getByRole('radio', { name: 'Automatically' }).click();
  await page.getByLabel('Shift the start (minutes)').fill('-500');
  await button(page, 'Save').click();
  await expect(
    page.getByText('Use whole minutes from -240 to 240'),
  ).toBeVisible();
  expect(site.barrier(NORTH).night.from).toBeNull();

  await page
    .getByRole('radiogroup', { name: 'Night starts' })
    .getByRole('radio', { name: 'Clock time' })
    .click();
  await page.getByLabel('Start time').fill(inHours(site, -1));
  await screenshot(page, 'night-setup');
  await page
    .getByRole('radiogroup', { name: 'Night ends' })
    .getByRole('radio', { name: 'Clock time' })
    .click();
  await page.getByLabel('End time').fill(inHours(site, 5));
  await expect(page.getByText(/it is night now/)).toBeVisible();
  await expect(page.getByText(/Night times: saving replaces/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(page.getByText('On at 3 of 3')).toBeVisible();
  expect(relay(site, 'night', 'Yard bollard')?.on).toBe(true);
  expect(relay(site, 'night', 'Lobby door')?.on).toBe(false);
});

test("switching on manual exit for a group leaves each member's night times", async ({
  page,
  site,
}) => {
  const south = site.barrier('South gate').id;
  await site.admin.ok.put(`/barriers/${south}`, {
    night: { from: '22:00', to: '06:00' },
  });
  await signIn(page, site, 'admin', {
    path: `night-setup/${site.barrier(NORTH).id}?groupId=${site.group('Perimeter').id}`,
  });
  await expect(page.getByRole('group', { name: 'Night times' })).toContainText(
    'South gate: 22:00 – 06:00',
  );
  await page.getByRole('switch', { name: 'Manual exit' }).click();
  await screenshot(page, 'night-differences');
  await button(page, 'Save').click();

  await expect
    .poll(() => site.barrier('South gate').night)
    .toMatchObject({ from: '22:00', manualExit: true });
  expect(site.barrier(NORTH).night).toMatchObject({
    from: null,
    manualExit: true,
  });
});

test('an admin sets up a relay that the hub announces, and it can then be switched', async ({
  page,
  site,
}) => {
  await site.admin.ok.put(`/barriers/${site.barrier(NORTH).id}`, {
    outputs: [],
  });
  await openSwitches(page, site, 'admin');
  await button(page, 'Set up outputs').click();
  await button(page, 'Add heater').click();
  await expect(button(page, 'Add night')).toHaveCount(0);
  await page.getByLabel('Label').fill('Ramp heater');
  await page.getByLabel('Longest on-time').fill('0');
  await button(page, 'Save').click();
  await expect(page.getByText('Use 1 to 86400 seconds')).toBeVisible();
  await page.getByLabel('Longest on-time').fill('600');
  await screenshot(page, 'output-setup');
  await button(page, 'Add bell').click();
  await page
    .getByRole('group', { name: 'bell' })
    .getByRole('radio', { name: 'Pulse' })
    .click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(page.getByText('Pulse, 1 s')).toBeVisible();
  await toggle(page, 'Ramp heater').click();
  await confirm(page, 'Switch on');
  await expect(page.getByText(/goes off in 9 min/)).toBeVisible();
  expect(relay(site, 'heater')?.on).toBe(true);
});

test('an admin writes a schedule, is stopped at an overlap, and opens a barrier with an exception date', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'admin', { path: 'schedules' });
  await button(page, 'New schedule').click();
  await page.getByLabel('Name').fill('Opening hours');
  for (const start of ['08:00', '16:00']) {
    await page.getByRole('button', { name: /^Add .*window/ }).click();
    const dialog = page.getByRole('dialog');
    await dialog.getByLabel('Start').fill(start);
    await button(dialog, 'Done').click();
  }
  await button(page, 'Save').click();
  await expect(page.getByText('This window overlaps another')).toBeVisible();
  await page.getByRole('button', { name: /^Remove .*16:00–17:00/ }).click();
  await button(page, 'Add an exception date').click();
  const exception = page.getByRole('group', { name: 'Exception 1' });
  await exception
    .getByLabel('Date')
    .fill(siteDateOf(site.clock.now(), 'Europe/Berlin'));
  await exception.getByRole('radio', { name: 'Permanently open' }).click();
  await screenshot(page, 'schedule-form');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await button(page, /^Opening hours/).click();
  const card = page.getByRole('group', { name: 'Opening hours' });
  await expect(card).toContainText('Now: Permanently open');
  const [{ id }] = (await site.admin.ok.get('/schedules')).items;
  await site.admin.ok.put(`/barriers/${site.barrier(NORTH).id}`, {
    scheduleId: id,
  });
  await expect(card).toContainText('Used by North gate');
  await expect.poll(() => site.machine(NORTH).position).toBe('open');
  await screenshot(page, 'schedules');

  await button(page, 'Edit Opening hours').click();
  await button(page, 'Delete schedule').click();
  await confirm(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText(NORTH);
});

import { everyDay } from '../../__tests__/support/policyInputs';
import { ScriptedHub } from '../../__tests__/support/scriptedHub';
import { MINUTE, SECOND } from '../../domain/time';
import { button, confirm, question } from '../steps/app';
import {
  DESKTOP,
  expect,
  expectAccessible,
  PHONE,
  screenshot,
  signIn,
  TABLET,
  test,
} from '../support';
import { inHours, NORTH, openSwitches, relay, toggle } from './steps';

test('night by hand shuts an open window and lights the floodlight, until back to automatic', async ({
  page,
  site,
}) => {
  const gate = site.machine(NORTH);
  const schedule = await site.admin.ok.post('/schedules', {
    name: 'Always open',
    timezone: 'Europe/Berlin',
    windows: everyDay('00:00', '00:00'),
    exceptions: [],
  });
  const night = { from: inHours(site, 3), to: inHours(site, 12) };
  await site.admin.ok.put(`/barriers/${site.barrier(NORTH).id}`, {
    scheduleId: schedule.id,
    night,
  });
  await expect.poll(() => gate.position).toBe('open');
  await openSwitches(page, site);
  await expect(
    page.getByRole('img', { name: `${night.from}–${night.to}` }),
  ).toBeVisible();

  await toggle(page, 'Night switch').click();
  await expect(question(page)).toContainText(
    'North gate closes: its open window is suspended.',
  );
  await expect(question(page)).toContainText('Floodlight goes on.');
  await expect(question(page)).toContainText(night.from);
  await screenshot(page, 'night-question');
  expect(relay(site, 'night')?.on).toBe(false);
  await confirm(page, 'Switch on');

  await expect(toggle(page, 'Floodlight')).toBeChecked();
  await expect(page.getByText(`by Desk 2 · off at ${night.to}`)).toBeVisible();
  expect(gate.relays()).toMatchObject({
    night: { on: true },
    floodlight: { on: true },
  });
  await expect.poll(() => gate.position).toBe('closed');
  await screenshot(page, 'night-and-outputs', [PHONE, TABLET, DESKTOP]);
  await expectAccessible(page);

  await button(page, 'Night switch: Back to automatic').click();
  await expect(question(page)).toContainText('North gate opens');
  await confirm(page, 'Back to automatic');
  await expect(toggle(page, 'Night switch')).not.toBeChecked();
  await expect.poll(() => gate.position).toBe('open');
  expect(gate.relays()).toMatchObject({
    night: { on: false },
    floodlight: { on: false },
  });
});

test('a heater switched on for 30 seconds counts down and goes off by itself', async ({
  page,
  site,
}) => {
  await openSwitches(page, site);
  site.hub().faults.ackDelayMs = 1500;
  await toggle(page, 'Heater').click();
  await question(page).getByText('30 s', { exact: true }).click();
  await confirm(page, 'Switch on');
  await expect(
    page.getByRole('status').getByText('Switch on: pending'),
  ).toBeVisible();
  await expect(toggle(page, 'Heater')).not.toBeChecked();

  await expect(toggle(page, 'Heater')).toBeChecked();
  await expect(page.getByText(/goes off in 2\d s/)).toBeVisible();
  expect(relay(site, 'heater')?.on).toBe(true);
  await site.clock.skip(30 * SECOND);
  await expect(page.getByText(/^Off since .*, by timer/)).toBeVisible();
  expect(relay(site, 'heater')?.on).toBe(false);
});

test('the bell is pulsed once, and not at all if the question is cancelled', async ({
  page,
  site,
}) => {
  await openSwitches(page, site);
  await button(page, 'Bell: Pulse').click();
  await confirm(page, 'Cancel');
  await button(page, 'Bell: Pulse').click();
  await confirm(page, 'Pulse');
  await expect(page.getByRole('status').getByText('Pulse: done')).toBeVisible();
  await site.clock.skip(5 * SECOND);
  expect(relay(site, 'bell')).toMatchObject({ on: false, pulses: 1 });
});

test('a jammed relay never shows as on, says so after 10 seconds, and can be called off', async ({
  page,
  site,
}) => {
  site.machine(NORTH).jam('heater');
  await openSwitches(page, site);
  await toggle(page, 'Heater').click();
  await confirm(page, 'Switch on');
  await expect(page.getByText('Switching on…')).toBeVisible();
  await site.clock.skip(10 * SECOND);
  await expect(
    page.getByText('Should be on, but the controller reports off'),
  ).toBeVisible();
  await expect(toggle(page, 'Heater')).not.toBeChecked();
  await expect(page.getByRole('status').getByText(/done/)).toBeHidden();
  await screenshot(page, 'jammed');

  await button(page, 'Heater: Switch off').click();
  await confirm(page, 'Switch off');
  await expect(page.getByText(/^Should be on/)).toBeHidden();
});

test('an output that its hub never reports can still be switched off', async ({
  page,
  site,
}) => {
  const { id, key } = await site.admin.ok.post('/controllers', {
    name: 'Plain hub',
  });
  const barrier = await site.admin.ok.post('/barriers', {
    controllerId: id,
    channel: 'gate',
    name: 'Side gate',
    type: 'gate',
    lat: 52.5,
    lng: 13.4,
    outputs: [{ name: 'heater', kind: 'latch' }],
  });
  const hub = await ScriptedHub.connect(site, key, {
    channels: { gate: ['heater'] },
    obedient: false,
  });
  hub.onMessage = message => message.type === 'command' && hub.ack(message);
  const wanted = () => hub.policy('gate').outputs.heater.on;
  await signIn(page, site, 'operator', {
    path: `night-and-outputs/${barrier.id}`,
  });
  await hub.settle();
  await toggle(page, 'heater').click();
  await confirm(page, 'Switch on');
  await expect.poll(wanted).toBe(true);
  await expect(toggle(page, 'heater')).not.toBeChecked();

  await button(page, 'heater: Switch off').click();
  await confirm(page, 'Switch off');
  await expect.poll(wanted).toBe(false);
});

test("an emergency lock's siren can be silenced, sounds for the next lock, and ends at the release", async ({
  page,
  site,
}) => {
  const command = (action: string) =>
    site.admin.ok.post('/commands', {
      action,
      barrierId: site.barrier(NORTH).id,
      confirmName: NORTH,
    });
  const siren = toggle(page, 'Siren');
  await openSwitches(page, site);
  await command('emergency_lock');
  await expect(siren).toBeChecked();
  expect(relay(site, 'siren')?.on).toBe(true);
  await expect(page.getByText(/the exit loop opens nothing/)).toBeVisible();

  await siren.click();
  await expect(question(page)).toContainText('The lock itself stays.');
  await confirm(page, 'Switch off');
  await expect(siren).not.toBeChecked();
  expect(relay(site, 'siren')?.on).toBe(false);
  expect(site.barrier(NORTH).state).toBe('emergency_locked');
  await screenshot(page, 'siren-silenced', [PHONE, TABLET]);

  await command('emergency_release');
  await expect(button(page, 'Siren: Back to automatic')).toBeHidden();
  expect(relay(site, 'siren')?.on).toBe(false);
  await command('emergency_lock');
  await expect(siren).toBeChecked();
  await command('emergency_release');
  await expect(siren).not.toBeChecked();
  expect(relay(site, 'siren')?.on).toBe(false);

  await page.goto(`${site.url}/app/history?tab=activity`);
  await expect(page.getByText('Siren off', { exact: true })).toBeVisible();
  await expect(page.getByText('Switch off: Siren')).toBeVisible();
});

test('under manual exit a vehicle chimes on the map and waits until the desk lets it out', async ({
  page,
  site,
}) => {
  const gate = site.machine(NORTH);
  await openSwitches(page, site);
  await toggle(page, 'Manual exit').click();
  await confirm(page, 'Switch on');
  await expect(toggle(page, 'Manual exit')).toBeChecked();
  await button(page, 'Back').click();

  const chime = page.waitForRequest(/chime.*\.wav/);
  gate.setExit(true);
  await chime;
  await expect(page.getByText(/Vehicle waiting, [1-9] s/)).toBeVisible();
  expect(gate.relays().open?.pulses).toBe(0);
  await screenshot(page, 'vehicle-waiting');

  await button(page, 'North gate: Let out').click();
  await confirm(page, 'Let out');
  await expect.poll(() => gate.position).toBe('open');
  gate.driveThrough();
  await expect(page.getByText(/Vehicle waiting/)).toBeHidden();
  expect((await site.admin.ok.get('/movements')).items).toMatchObject([
    { direction: 'out', result: 'granted', userId: site.operator.id },
  ]);
});

test('a question about a waiting vehicle goes with that vehicle, and does not return for the next', async ({
  page,
  site,
}) => {
  const gate = site.machine(NORTH);
  await site.admin.ok.post('/commands', {
    action: 'output_on',
    outputName: 'manual_exit',
    barrierId: site.barrier(NORTH).id,
  });
  await signIn(page, site, 'operator', {
    path: `?barrierId=${site.barrier(NORTH).id}`,
  });
  const letOut = button(page.getByRole('dialog'), 'North gate: Let out');
  await expect.poll(() => site.barrier(NORTH).modes).toContain('manual_exit');
  gate.setExit(true);
  await letOut.click();
  await expect(question(page)).toBeVisible();

  gate.setExit(false);
  await expect(question(page)).toBeHidden();
  gate.setExit(true);
  await expect(letOut).toBeVisible();
  await expect(question(page)).toBeHidden();
});

test('a convoy keeps the barrier open between vehicles and closes it 5 seconds after the last', async ({
  page,
  site,
}) => {
  const gate = site.machine(NORTH);
  await signIn(page, site);
  await page.getByRole('button', { name: /^North gate, Closed/ }).click();
  await toggle(page, 'Convoy').click();
  await confirm(page, 'Start convoy');
  await expect(toggle(page, 'Convoy')).toBeChecked();
  await expect.poll(() => gate.position).toBe('open');

  for (let vehicle = 0; vehicle < 5; vehicle++) {
    gate.setLoop(true);
    await site.clock.skip(3 * SECOND);
    gate.setLoop(false);
    await site.clock.skip(3 * SECOND);
  }
  expect(gate.relays()).toMatchObject({
    open: { pulses: 1 },
    close: { pulses: 0 },
  });
  await site.clock.skip(2 * SECOND);
  await expect.poll(() => gate.position, { timeout: 3000 }).toBe('closed');
  await screenshot(page, 'detail-modes');

  await toggle(page, 'Convoy').click();
  await confirm(page, 'End convoy');
  await expect(toggle(page, 'Convoy')).not.toBeChecked();
});

test('a switch for the whole site is one card at handover, and leads to each barrier', async ({
  page,
  site,
}) => {
  // Times are shown to the minute, and both hubs must answer within one.
  await site.clock.skip(MINUTE - (site.clock.now() % MINUTE));
  await site.admin.ok.post('/commands', {
    action: 'output_on',
    site: true,
    outputName: 'night',
  });
  await signIn(page, site, 'operator', { path: 'handover' });
  const card = page.getByRole('group', { name: 'Night on at 6 barriers' });
  await expect(card).toContainText('by Site admin');
  await expect(page.getByText(/Night on/)).toHaveCount(1);
  await button(card, '2 more').click();
  await screenshot(page, 'handover-shared');
  await button(card, 'Yard bollard').click();
  await expect(toggle(page, 'Night switch')).toBeChecked();
});

test('the next shift sees what was left on, and by whom; a viewer can switch nothing', async ({
  page,
  otherPage,
  site,
}) => {
  await signIn(page, site, 'operator', { path: 'handover' });
  await expect(page.getByText('Everything is as usual')).toBeVisible();
  await site.admin.ok.post('/commands', {
    action: 'lock',
    barrierId: site.barrier('South gate').id,
    note: 'spill',
  });
  await site.admin.ok.post('/commands', {
    action: 'output_on',
    barrierId: site.barrier(NORTH).id,
    outputName: 'heater',
    durationSeconds: 7200,
  });
  await expect(page.getByRole('group', { name: 'South gate' })).toContainText(
    /by Site admin: spill · no end set/,
  );
  await expect(page.getByRole('group', { name: NORTH })).toContainText(
    /Heater on.*by Site admin · until /,
  );
  site.machine('Lobby door').setFire(true);
  await expect(page.getByRole('group', { name: 'Lobby door' })).toContainText(
    'Fire input active',
  );
  await site.admin.ok.post('/commands', {
    action: 'output_on',
    barrierId: site.barrier(NORTH).id,
    outputName: 'manual_exit',
  });
  await expect(page.getByText('Manual exit on')).toBeVisible();
  site.machine(NORTH).setExit(true);
  await expect(page.getByRole('group', { name: NORTH })).toContainText(
    'Vehicle waiting at the exit',
  );
  await screenshot(page, 'handover');
  await expectAccessible(page);

  await button(page, 'Night switch: On').click();
  await confirm(page, 'Switch on');
  await expect(page.getByText('On at 6 of 6')).toBeVisible();
  expect(relay(site, 'night', 'Depot barrier')?.on).toBe(true);

  await openSwitches(otherPage, site, 'viewer');
  await expect(otherPage.getByText(/^On · follows night/)).toBeVisible();
  await expect(otherPage.getByRole('switch')).toHaveCount(0);
  await expect(button(otherPage, 'Bell: Pulse')).toHaveCount(0);
  await otherPage.setViewportSize({ width: 390, height: 600 });
  await expectAccessible(otherPage);

  await site.admin.ok.post('/commands', {
    action: 'emergency_lock',
    barrierId: site.barrier('Depot barrier').id,
    drill: true,
  });
  await expect(button(page, /^Emergency drill Since/)).toBeVisible();
});

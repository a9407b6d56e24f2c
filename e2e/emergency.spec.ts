import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import { button, pin, pressByKeyboard } from './steps/app';
import {
  DESKTOP,
  expect,
  expectAccessible,
  NETWORK_ERRORS,
  PHONE,
  screenshot,
  signIn,
  TABLET,
  test,
  type Site,
} from './support';

const strip = (page: Page) =>
  page.getByRole('button', { name: /\d of \d secured/ });
const lock = (site: Site, target: object) =>
  site.admin.ok.post('/commands', { action: 'emergency_lock', ...target });

test('the sheet names each unsecured member with its cause, and follows it to secured', async ({
  page,
  site,
}) => {
  site.machine('South gate').setLoop(true);
  await site.operator.ok.post('/commands', {
    action: 'open',
    barrierId: site.barrier('South gate').id,
  });
  site.machine('Yard bollard').setFault('Hydraulic pressure low');
  await site.hub('Depot hub').stop();
  await expect.poll(() => site.barrier('South gate').position).toBe('open');
  await lock(site, { site: true, note: 'Intruder on the yard' });
  await site.present('North gate', {
    method: 'anpr',
    direction: 'in',
    value: 'B-XY-123',
  });

  await signIn(page, site, 'operator', { path: 'groups' });
  await expect(strip(page)).toContainText('3 of 6 secured');
  await strip(page).click();
  const sheet = page.getByRole('dialog', { name: 'Test site', exact: true });
  await expect(sheet).toContainText(
    /send someone.*Yard bollard.*Hydraulic pressure low.*Depot barrier.*No answer.*South gate.*Vehicle on the loop.*Secured.*Lobby door/i,
  );
  await screenshot(page, 'emergency-sheet', [PHONE, TABLET, DESKTOP]);
  await expectAccessible(page);

  site.machine('South gate').setLoop(false);
  await expect(
    sheet.getByText('Lobby door, North gate and 2 more'),
  ).toBeVisible({ timeout: 10_000 });
  site.machine('North gate').forceOpen();
  await expect(sheet).toContainText(
    /send someone.{0,3}North gate.?Forced open/i,
  );

  await sheet.getByRole('button', { name: 'Ask again' }).click();
  await page
    .getByRole('dialog', { name: 'Ask Test site again?' })
    .getByRole('button', { name: 'Ask again' })
    .click();
  await sheet.getByLabel('Add a note').fill('Police called');
  await page.setViewportSize(PHONE);
  await expect(sheet.getByLabel('Add a note')).toHaveValue('Police called');
  await sheet.getByRole('button', { name: 'Save note' }).click();
  await sheet.getByRole('button', { name: 'Timeline and report' }).click();
  for (const line of [
    'Asked again',
    'Forced open: North gate',
    'Denied: North gate',
    'Desk 2 · Police called',
  ]) {
    await expect(page.getByText(line)).toBeVisible();
  }
  await screenshot(page, 'emergency-record');
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'PDF report' }).click();
  const report = execFileSync('pdftotext', [
    '-layout',
    await (await download).path(),
    '-',
  ]).toString();
  expect(report).toMatch(
    /Emergency lock: Test site[^]*Depot barrier +Never +Not secured[^]*Intruder on the yard[^]*B-XY-123[^]*Police called/,
  );
});

test('"let one through" opens one barrier once, and the lock stays', async ({
  page,
  site,
}) => {
  await lock(site, { groupId: site.group('Perimeter').id });
  await signIn(page, site);
  await strip(page).click();
  await page.getByRole('button', { name: 'Let one through' }).click();
  await page
    .getByRole('dialog', { name: 'Let one through where?' })
    .getByText('South gate')
    .click();
  const dialog = page.getByRole('dialog', {
    name: 'Let one through at South gate?',
  });
  await dialog.getByRole('textbox').fill('Ambulance');
  await dialog.getByRole('button', { name: 'Continue' }).click();
  await dialog.getByRole('textbox').fill('south gate');
  await dialog.getByRole('button', { name: 'Let one through' }).click();

  await expect(page.getByText('Open for one passage')).toBeVisible();
  await expect.poll(() => site.machine('South gate').position).toBe('open');
  site.machine('South gate').driveThrough(200);
  await expect(
    page.getByText('North gate, South gate, Yard bollard'),
  ).toBeVisible({ timeout: 10_000 });
  expect(
    (await site.admin.ok.get('/alerts')).items.map(
      (alert: { code: string }) => alert.code,
    ),
  ).toEqual(['emergency_lock']);
});

test('a release says what will reopen and what stays shut, and who is still locked on site', async ({
  page,
  site,
}) => {
  const windows = [0, 1, 2, 3, 4, 5, 6].map(day => ({
    day,
    start: '00:00',
    end: '00:00',
    mode: 'permanently_open',
  }));
  const schedule = await site.admin.ok.post('/schedules', {
    name: 'Always open',
    timezone: 'Europe/Berlin',
    windows,
    exceptions: [],
  });
  await lock(site, { groupId: site.group('Perimeter').id });
  await lock(site, { site: true });
  await site.admin.ok.put(`/barriers/${site.barrier('Lobby door').id}`, {
    scheduleId: schedule.id,
  });
  await signIn(page, site);
  await expect(strip(page)).toContainText('6 of 6 secured');
  await site.hub('Depot hub').stop();

  await strip(page).click();
  await page.getByRole('button', { name: 'Release' }).click();
  const release = page.getByRole('dialog', {
    name: /^Release the emergency lock/,
  });
  await expect(release).toContainText(
    'Lobby door will open at once, on its schedule.',
  );
  await expect(release).toContainText(
    'North gate, South gate, Yard bollard stay shut under the emergency lock on Perimeter.',
  );
  await screenshot(page, 'emergency-release');
  await release.getByRole('button', { name: 'Continue' }).click();
  await release.getByRole('textbox').fill('Test site');
  await page.keyboard.press('Enter');

  await expect(
    page.getByRole('dialog', { name: 'Test site', exact: true }),
  ).toContainText(/released\..*Depot barrier.?Still locked on site/);
  await screenshot(page, 'emergency-released');
  await expect.poll(() => site.machine('Lobby door').position).toBe('open');
  expect(site.machine('North gate').position).toBe('closed');
});

test('a drill can be started by keyboard alone, and says so to everyone', async ({
  page,
  otherPage,
  site,
}) => {
  await signIn(otherPage, site, 'service');
  await signIn(page, site);
  await pressByKeyboard(
    page,
    page.getByRole('button', { name: 'Emergency lock' }),
  );
  await pressByKeyboard(page, page.getByRole('switch', { name: 'Drill' }));
  await pressByKeyboard(
    page,
    page.getByRole('button', { name: /^Whole site/ }),
  );
  await pressByKeyboard(
    page,
    page.getByRole('button', { name: 'Start drill' }),
  );

  await expect(
    page.getByRole('dialog', { name: 'Test site', exact: true }),
  ).toContainText('Drill');
  await expect(strip(otherPage)).toContainText(
    /Emergency drill.*6 of 6 secured/,
  );
  await strip(otherPage).click();
  await expect(otherPage.getByRole('dialog')).toContainText(
    'Closed and confirmed',
  );
  await expect(otherPage.getByRole('dialog')).not.toContainText(
    /Desk 2|Release/,
  );

  await page.goto(`${site.url}/app/emergencies`);
  await expect(
    page.getByRole('button', {
      name: /Emergency drill: Test site.*Still stands/,
    }),
  ).toBeVisible();
  await screenshot(page, 'emergencies');
});

test('a panic input locks, and the strip claims nothing once the live link is down', async ({
  page,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(NETWORK_ERRORS);
  // A backend that is stopping refuses what the console still fetches for the lock's alert.
  allowConsoleErrors(/status of 503/);
  await site.admin.ok.put(`/barriers/${site.barrier('Lobby door').id}`, {
    panicTarget: { groupId: site.group('Perimeter').id },
  });
  await signIn(page, site);
  site.machine('Lobby door').setPanic(true);
  await expect(strip(page)).toContainText('3 of 3 secured');
  await strip(page).click();
  await expect(page.getByText(/by panic input at Lobby door/)).toBeVisible();

  await site.halt();
  await expect(page.getByText('State unknown')).toBeVisible();
  await expect(page.getByText('Closed and confirmed')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Release' })).toBeDisabled();
  await pin(page, 'North gate').click();
  await expect(page.getByRole('dialog', { name: 'North gate' })).toContainText(
    'Secured at the last update',
  );
  await site.start();
});

test('groups that failed to load are not passed off as none', async ({
  page,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(NETWORK_ERRORS);
  await page.route('**/groups', route => route.abort());
  await signIn(page, site);
  await button(page, 'Emergency lock').click();
  await expect(page.getByText('The groups could not be loaded')).toBeVisible();
  await page.unroute('**/groups');
  await button(page.getByRole('dialog'), 'Try again').click();
  await expect(button(page, /^Perimeter/)).toBeVisible();
});

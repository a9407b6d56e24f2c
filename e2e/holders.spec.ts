import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import {
  button,
  confirm,
  field,
  fromMenu,
  heading,
  question,
} from './steps/app';
import { movements, permit } from './steps/permissions';
import {
  expect,
  expectAccessible,
  screenshot,
  signIn,
  type Site,
  test,
} from './support';

const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const checkbox = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true });
const count = async (site: Site, query: string) =>
  (await site.admin.ok.get(`/permissions/count?${query}`)).count;

test('a tenant gets a profile in one edit, also beyond the loaded rows, and two leavers are revoked', async ({
  page,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/409/);
  const badge = (company: string, number: number) =>
    permit(
      site,
      `${company} badge ${number}`,
      [{ method: 'rfid', value: `${company[0]}0${number}` }],
      { company },
    );
  for (let number = 100; number < 160; number++)
    await badge('Cold store', number);
  for (const number of [1, 2, 3]) await badge('Dispatch', number);

  await signIn(page, site, 'admin', { path: 'permissions?tab=profiles' });
  await button(page, 'Add profile').click();
  await field(page, 'Name').fill('Warehouse shifts');
  await checkbox(page, 'South gate').click();
  await page.getByRole('switch', { name: 'Admit on holidays' }).click();
  await screenshot(page, 'profile-form');
  await button(page, 'Save').click();
  await expect(button(page, /^Warehouse shifts/)).toContainText('Denies');
  const [profile] = (await site.admin.ok.get('/profiles')).items;

  await tab(page, 'Holders').click();
  await expect(page.getByText(/^63 permissions/)).toBeVisible();
  await checkbox(page, 'Choose Cold store badge 101').click();
  await button(page, 'Company').click();
  await page.getByRole('radio', { name: 'Cold store' }).click();
  await expect(page.getByText(/^60 permissions/)).toBeVisible();
  await expect(page.getByText('1 chosen')).toBeHidden();
  await checkbox(page, 'Choose Cold store badge 100').click();
  await screenshot(page, 'holders');
  await expectAccessible(page);
  await button(page, 'Choose all 60').click();
  await button(page, 'Profile of the chosen').click();
  await question(page).getByLabel('Profile').selectOption('Warehouse shifts');
  await screenshot(page, 'bulk-profile');

  // One who joins meanwhile was not part of the question.
  await badge('Cold store', 160);
  await confirm(page, 'Save');
  await expect(question(page)).toContainText('The list has changed');
  expect(await count(site, `profileId=${profile.id}`)).toBe(0);
  await confirm(page, 'Cancel');
  await expect(page.getByText('61 chosen')).toBeVisible();
  await button(page, 'Profile of the chosen').click();
  await question(page).getByLabel('Profile').selectOption('Warehouse shifts');
  await confirm(page, 'Save');
  await expect(page.getByText('61 permissions changed').first()).toBeVisible();
  expect(await count(site, `profileId=${profile.id}`)).toBe(61);

  await button(page, 'Company: Cold store').click();
  await page.getByRole('radio', { name: 'All' }).click();
  await button(page, 'Sort by Holder').click();
  await page.reload();
  await expect(button(page, / badge /).first()).toContainText(
    'Dispatch badge 3',
  );
  await checkbox(page, 'Choose Dispatch badge 3').click();
  await button(page, 'End date of the chosen').click();
  await confirm(page, 'Save');
  await expect(question(page).getByRole('alert')).toBeVisible();
  await field(page, 'Valid to: date').fill('2099-03-31');
  await confirm(page, 'Save');
  await expect(button(page, /^Dispatch badge 3/)).toContainText('31 Mar 2099');
  await checkbox(page, 'Choose Dispatch badge 2').click();
  await checkbox(page, 'Choose Dispatch badge 1').click();
  await button(page, 'Revoke the chosen').click();
  await confirm(page, 'Revoke');
  await expect(button(page, /^Dispatch badge 1/)).toContainText('Revoked');
  expect(await count(site, 'status=revoked')).toBe(2);

  await page.goto(
    `${site.url}/app/barrier-form/${site.barrier('South gate').id}`,
  );
  await button(page, 'Delete barrier').click();
  await expect(question(page)).toContainText(
    '0 permissions and 1 profile (Warehouse shifts) name this barrier',
  );
});

test('a visitor pass takes six actions, opens once, shows the arrival, and is not shared once revoked', async ({
  page,
  site,
}, info) => {
  await site.admin.ok.post('/profiles', {
    name: 'Reception',
    weeklyWindows: [0, 1, 2, 3, 4, 5, 6].map(day => ({
      day,
      start: '00:00',
      end: '00:00',
    })),
    targets: [site.barrier('North gate').id, site.barrier('South gate').id],
  });
  await signIn(page, site, 'admin', { path: 'permissions' });
  await button(page, 'Visitor pass').click();
  await field(page, 'Visitor').fill('Lift inspection');
  await field(page, 'Host').fill('Site office');
  await field(page, 'Profile').selectOption('Reception');
  await screenshot(page, 'visitor-form');
  await button(page, 'Create pass').click();
  const download = page.waitForEvent('download');
  await button(page, 'Share image').click();

  const image = info.outputPath('pass.png');
  await (await download).saveAs(image);
  const { siteName } = await site.admin.ok.get('/settings');
  await expect(page.getByRole('img', { name: /^QR code/ })).toContainText(
    new RegExp(
      `${siteName}.*\\d\\d:\\d\\d.*Mon–Sun 00:00–24:00.*North gate, South gate`,
    ),
  );
  await screenshot(page, 'pass');
  const value = execFileSync(
    'zbarimg',
    ['--quiet', '--raw', '--nodbus', image],
    { encoding: 'utf8' },
  ).trim();
  await button(page, 'Done').click();

  await fromMenu(page, 'Expected today');
  const row = button(page, /^Lift inspection/);
  await expect(row).toContainText('Expected');
  await site.present('South gate', { method: 'qr', direction: 'in', value });
  await expect(row).toContainText('Arrived');
  await row.click();
  await expect(page.getByText('Show and share')).toBeVisible();
  await screenshot(page, 'expected');
  await button(page, 'Revoke permission').click();
  await confirm(page, 'Revoke');
  await expect(button(page, 'Restore permission')).toBeVisible();
  await expect(page.getByText('Show and share')).toBeHidden();
});

test('an operator blocks a lost tag at its holder and a stranger from the history, never seeing a tag id', async ({
  page,
  site,
}) => {
  const read = (value: string) =>
    site.present('North gate', { method: 'rfid', direction: 'in', value });
  await permit(site, 'Night shift', [{ method: 'rfid', value: '040BA906' }]);
  await signIn(page, site, 'operator', { path: 'permissions' });
  await button(page, /^Night shift/).click();
  await button(page, 'Block RFID tag of Night shift').click();
  await confirm(page, 'Block');
  await expect(question(page).getByRole('alert')).toHaveText('Enter a reason');
  await field(page, 'Reason').fill('Lost at the bus stop');
  await screenshot(page, 'block-dialog');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Reason')).toHaveValue('Lost at the bus stop');
  await confirm(page, 'Block');
  await expect(button(page, /^Night shift/)).toContainText('Blocked');
  await read('040BA906');
  await expect
    .poll(() => movements(site))
    .toMatchObject([{ reasonCode: 'blocked' }]);

  await read('04FFEE01');
  await expect.poll(() => movements(site)).toHaveLength(2);
  const [stranger] = await movements(site);
  await page.goto(`${site.url}/app/history?openId=${stranger.id}`);
  await button(page, 'Block RFID tag').click();
  await question(page).getByLabel('Reason').fill('Tries every door');
  await confirm(page, 'Block');
  await expect(question(page)).toBeHidden();

  await fromMenu(page, 'Blocked');
  await expect(page.getByText('Tries every door')).toBeVisible();
  await screenshot(page, 'blocks');
  expect(await page.content()).not.toMatch(/040BA906|04FFEE01/);
  await button(page, 'Lift the block on RFID tag of Night shift').click();
  await confirm(page, 'Lift');
  await expect(page.getByText('Lost at the bus stop')).toBeHidden();
  expect((await site.admin.ok.get('/blocks')).items).toMatchObject([
    { value: '04FFEE01' },
  ]);
  await read('040BA906');
  await expect.poll(() => site.machine('North gate').position).toBe('open');
});

test("the calendar takes a region's holidays and the site's own, and a schedule follows it", async ({
  page,
  site,
}) => {
  const { timezone } = await site.admin.ok.put('/settings', { country: 'DE' });
  const schedule = await site.admin.ok.post('/schedules', {
    name: 'Opening hours',
    timezone,
    windows: [],
    exceptions: [],
  });
  await signIn(page, site, 'admin');
  await fromMenu(page, 'Holidays');
  await button(page, 'Choose region').click();
  await field(page, 'Region').selectOption('BY');
  await confirm(page, 'Fill calendar');
  await expect(button(page, /Fronleichnam|Corpus Christi/)).not.toHaveCount(0);

  await button(page, 'Add holiday').click();
  await field(page, 'Name').fill('Works outing');
  await field(page, 'Date').fill(
    new Date().toLocaleDateString('sv', { timeZone: timezone }),
  );
  await button(page, 'Save').click();
  await expect(button(page, /^Works outing/)).toBeVisible();
  await screenshot(page, 'holidays');

  await page.goto(`${site.url}/app/schedule-form/${schedule.id}`);
  await field(page, 'On holidays').selectOption('Access only');
  await button(page, 'Save').click();
  await fromMenu(page, 'Schedules');
  await expect(heading(page, 'Schedules')).toBeVisible();
  await expect(button(page, /^Opening hours/)).toContainText(
    'Now: Access only',
  );
});

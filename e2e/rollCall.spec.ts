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
import {
  expect,
  expectAccessible,
  NETWORK_ERRORS,
  PHONE,
  screenshot,
  signIn,
  test,
  type Site,
} from './support';

const PEOPLE = {
  'Cold store badge 014': 'Cold store',
  'Cold store badge 022': 'Cold store',
  'Roofer 1': 'Builders',
  'Lift inspection': null,
};

const badge = (site: Site, name: string, barrier: string, direction = 'in') =>
  site.present(barrier, {
    method: 'rfid',
    value: name.replaceAll(' ', ''),
    direction: direction as 'in' | 'out',
  });

async function arrive(site: Site, holderName: string, company: string | null) {
  await site.admin.ok.post('/permissions', {
    holderName,
    company,
    holderKind: 'person',
    credentials: [{ method: 'rfid', value: holderName.replaceAll(' ', '') }],
    targets: ['North gate', 'South gate'].map(name => site.barrier(name).id),
    validFrom: '2020-01-01T00:00:00Z',
  });
  await badge(site, holderName, 'South gate');
}

async function fillSite(site: Site) {
  for (const [name, company] of Object.entries(PEOPLE))
    await arrive(site, name, company);
}

const card = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true });
const progress = (page: Page) =>
  page.getByRole('status').filter({ hasText: 'accounted for' });

async function savedPdf(page: Page, label: string) {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  const file = await (await download).path();
  return execFileSync('pdftotext', ['-layout', file, '-']).toString();
}

test('an admin sets the list up, corrects it, and is offered a roll call by the fire alert', async ({
  page,
  site,
}) => {
  await fillSite(site);
  await signIn(page, site, 'admin', { path: 'on-site' });
  await expect(page.getByText('Not set up yet')).toBeVisible();
  await screenshot(page, 'on-site-set-up', [PHONE]);

  await page.goto(
    `${site.url}/app/barrier-form/${site.barrier('North gate').id}`,
  );
  await page.getByRole('switch', { name: 'Leads off the site' }).click();
  await button(page, 'Save').click();
  await expect(button(page, '4 on site')).toBeVisible();
  await screenshot(page, 'on-site-map');
  await badge(site, 'Roofer 1', 'North gate', 'out');
  await button(page, '3 on site').click();
  await expect(button(page, 'Lift inspection has left')).toBeVisible();
  await screenshot(page, 'on-site');
  await button(page, 'Lift inspection has left').click();
  await confirm(page, 'Mark as left');
  await expect(page.getByRole('status')).toHaveText('2 on site');

  site.machine('Lobby door').setFire(true);
  await page.goto(`${site.url}/app/alerts?tab=active`);
  await page.setViewportSize(PHONE);
  await button(
    page.getByRole('group', { name: /^Fire/ }),
    'Start roll call',
  ).click();
  await expect(progress(page)).toHaveText('0 of 2 accounted for');
});

test('a desk and a phone run one roll call, which ends up in the lock’s report', async ({
  page: desk,
  otherPage: phone,
  site,
  allowConsoleErrors,
}) => {
  test.slow();
  allowConsoleErrors(NETWORK_ERRORS);
  await site.admin.ok.put(`/barriers/${site.barrier('North gate').id}`, {
    leavesSite: true,
  });
  await fillSite(site);
  await phone.setViewportSize(PHONE);
  await signIn(phone, site, 'admin');
  await signIn(desk, site, 'operator');
  await site.operator.ok.post('/commands', {
    action: 'emergency_lock',
    barrierId: site.barrier('Depot barrier').id,
  });
  await expect(button(desk, 'Start roll call')).toBeVisible();
  await screenshot(desk, 'roll-call-lock');
  await button(desk, 'Start roll call').click();
  await expect(progress(desk)).toHaveText('0 of 4 accounted for');

  await button(phone, /Roll call is running/).click();
  await button(phone, 'Cold store badge 014 is safe').click();
  await expect(card(desk, 'Cold store badge 014')).toBeHidden();
  await button(desk, 'Roofer 1 is safe').click();
  await expect(progress(phone)).toHaveText('2 of 4 accounted for');
  await button(desk, 'Undo for Roofer 1').click();
  await expect(progress(phone)).toHaveText('1 of 4 accounted for');

  await test.step('a tick that does not arrive says so', async () => {
    await phone.route('**/entries/*', route => route.abort(), { times: 1 });
    await button(phone, 'Roofer 1 is safe').click();
    await expect(card(phone, 'Roofer 1')).toContainText('Not saved');
    await expect(progress(phone)).toHaveText('1 of 4 accounted for');
    await screenshot(phone, 'roll-call');
    await expectAccessible(phone);
    await button(phone, 'Back').click();
    await confirm(phone, 'Keep editing');
    await button(phone, 'Try again').click();
    await expect(progress(desk)).toHaveText('2 of 4 accounted for');
  });

  await test.step('people come and go', async () => {
    await arrive(site, 'Late comer', null);
    await badge(site, 'Lift inspection', 'North gate', 'out');
    await expect(card(phone, 'Late comer')).toContainText('Entered during');
    await expect(progress(phone)).toHaveText('3 of 5 accounted for');
    await field(phone, 'Find a name or plate').fill('Van passenger');
    await button(phone, 'Add a person').last().click();
    await screenshot(phone, 'roll-call-add', [PHONE]);
    await button(phone.getByRole('dialog'), 'Add').click();
    await expect(progress(desk)).toHaveText('4 of 6 accounted for');
  });

  await button(desk, 'End roll call').click();
  await expect(question(desk)).toContainText('2 people are still missing');
  await confirm(desk, 'End roll call');
  await expect(phone.getByText(/^Ended .* by Desk 2/)).toBeVisible();
  const record =
    /4 of 6 accounted for[^]*Missing 2[^]*Cold store badge 022[^]*Late comer[^]*Safe 3[^]*Ticked off by Site admin[^]*Left 1[^]*Lift inspection/;
  expect(await savedPdf(desk, 'Save as PDF')).toMatch(record);

  await button(phone, 'Back').click();
  await fromMenu(phone, 'Roll call');
  await expect(button(phone, /4 of 6 accounted for/)).toBeVisible();
  await screenshot(phone, 'roll-calls', [PHONE]);

  const [lock] = (await site.admin.ok.get('/emergencies')).items;
  await signIn(desk, site, 'operator', { path: `emergencies/${lock.id}` });
  expect(await savedPdf(desk, 'PDF report')).toMatch(record);
  await signIn(desk, site, 'viewer', { path: `emergencies/${lock.id}` });
  await expect(desk.getByText('4 of 6 accounted for')).toBeVisible();
  const forViewer = await savedPdf(desk, 'PDF report');
  expect(forViewer).toContain('4 of 6 accounted for');
  expect(forViewer).not.toContain('Late comer');
});

test('the strip leads from a drill to the real roll call, and then goes', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'operator', { path: 'roll-calls' });
  await button(page, 'Start roll call as a drill').click();
  await expect(button(page, 'End roll call')).toBeVisible();
  await site.admin.ok.post('/roll-calls', {});
  const strip = button(page, /Roll call is running/);
  await strip.click();
  await expect(heading(page, 'Roll call')).toBeVisible();
  await expect(strip).toBeHidden();
});

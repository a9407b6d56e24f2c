// The twelve acceptance checks. Each runs in a browser, against a real backend and real hubs on simulated barriers.
import { startInbox } from '../../demo/inbox';
import { SECOND } from '../../domain/time';
import { command, openDetail } from '../map/steps';
import {
  addInstance,
  button,
  confirm,
  enterLogin,
  field,
  fromMenu,
  instanceCard,
  link,
  pin,
  question,
  switchInstance,
} from '../steps/app';
import {
  beginPermission,
  movements,
  permit,
  savedPermissions,
} from '../steps/permissions';
import { expect, NETWORK_ERRORS, signIn, test as base } from '../support';
import {
  daysOnScreen,
  exportCsv,
  fillsOf,
  HARBOUR,
  recordDays,
  signal,
} from './steps';

const RED = 'rgb(239, 68, 68)';

const test = base.extend<{ inbox: Awaited<ReturnType<typeof startInbox>> }>({
  inbox: async ({}, use) => {
    const inbox = await startInbox();
    await use(inbox);
    await inbox.stop();
  },
});

test('1. A fresh install opens on an empty instance list with "Add your first site"', async ({
  page,
  site,
}) => {
  await page.goto(site.url);

  await expect(page.getByText('Add your first site')).toBeVisible();
});

test('2. An admin adds a cloud instance and signs in: the map shows its barriers and no others', async ({
  page,
  site,
  startSite,
}) => {
  const harbour = await startSite(HARBOUR);
  // The console comes from a site with other barriers.
  await page.goto(site.url);

  await addInstance(page, 'Harbour', harbour.url, 'Cloud');
  await expect(instanceCard(page, 'Harbour')).toContainText('Reachable');
  await instanceCard(page, 'Harbour').click();
  await enterLogin(page, harbour.admin.email);

  await expect(pin(page, 'Quay gate', 'Closed')).toBeVisible();
  await expect(pin(page, 'Ferry ramp', 'Closed')).toBeVisible();
  await expect(pin(page, '.+', 'Closed')).toHaveCount(2);
  await expect(page.getByText('North gate')).toHaveCount(0);
});

test("3. Switching instance from Settings changes the data, and the first one's cache is gone", async ({
  page,
  site,
  startSite,
}) => {
  const harbour = await startSite(HARBOUR);
  await permit(site, 'Delivery van 4', [
    { method: 'plate', value: 'B-XY-123' },
  ]);
  await page.goto(site.url);
  await addInstance(page, 'Depot', site.url);
  await addInstance(page, 'Harbour', harbour.url);
  await instanceCard(page, 'Depot').click();
  await enterLogin(page, site.admin.email);
  await fromMenu(page, 'Permissions');
  await expect(page.getByText('Delivery van 4')).toBeVisible();
  await button(page, 'Back').click();

  await switchInstance(page);
  await instanceCard(page, 'Harbour').click();
  await enterLogin(page, harbour.admin.email);

  await expect(pin(page, 'Quay gate')).toBeVisible();
  await expect(page.getByText('North gate')).toHaveCount(0);
  // With the answer held back, the list could only come from a cache.
  const answer = signal();
  await page.route(`${harbour.url}/permissions*`, route =>
    answer.promise.then(() => route.continue()),
  );
  await fromMenu(page, 'Permissions');
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  expect(await page.content()).not.toContain('Delivery van 4');
  answer.resolve();
  await expect(page.getByText('No permissions yet')).toBeVisible();
  expect(
    await page.evaluate(() => JSON.stringify([localStorage, sessionStorage])),
  ).not.toMatch(/Delivery van|B-XY|North gate/);
});

test('4. With no network, an on-premises sign-in says "Connect to the site network or VPN"', async ({
  page,
  context,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(NETWORK_ERRORS);
  await page.goto(site.url);
  await addInstance(page, 'Plant', site.url, 'On-premises');
  await context.setOffline(true);

  await instanceCard(page, 'Plant').click();
  await enterLogin(page, site.operator.email);

  await expect(page.getByRole('alert')).toHaveText(
    'Connect to the site network or VPN',
  );
});

test('5. An operator opens a closed barrier: pending, then open, and a cloud movement in History', async ({
  page,
  site,
}) => {
  site.hub().faults.ackDelayMs = 1500;
  await signIn(page, site, 'operator');
  await expect(pin(page, 'North gate', 'Closed')).toBeVisible();
  const detail = await openDetail(page, 'North gate');

  await button(detail, 'Open').click();
  await question(page).getByLabel('Note (optional)').fill('courier');
  expect(site.machine('North gate').position).toBe('closed');
  await confirm(page, 'Open');

  await expect(detail.getByRole('status')).toContainText('Open: pending');
  await expect(detail.getByRole('status')).toContainText('North gate opened');
  await expect(pin(page, 'North gate', 'Open$')).toBeVisible();
  expect(site.machine('North gate').position).toBe('open');
  await link(page, 'History').click();
  await expect(page).toHaveTitle(/^History/);
  await expect(
    button(page, /Desk 2.*North gate · App, Opened by operator/),
  ).toBeVisible();
  expect(await movements(site)).toMatchObject([
    { method: 'cloud', result: 'granted', note: 'courier' },
  ]);
});

test('6. The controller does not answer: Open shows timeout after 10 seconds, and the state is unchanged', async ({
  page,
  site,
}) => {
  site.hub().faults.ignoreCommands = true;
  await signIn(page, site, 'operator');
  const detail = await openDetail(page, 'North gate');

  const sent = page.waitForResponse('**/commands');
  await command(page, 'Open', 'North gate');
  await sent;

  await site.clock.skip(6 * SECOND);
  await expect(detail.getByRole('status')).toContainText('Open: pending');
  await expect(button(detail, 'Open')).toBeDisabled();
  await site.clock.skip(4 * SECOND);
  await expect(detail.getByRole('status')).toContainText('Open: timeout');
  await expect(detail.getByRole('status')).toContainText(
    'did not answer within 10 seconds',
  );
  await expect(pin(page, 'North gate', 'Closed')).toBeVisible();
  await expect(button(detail, 'Open')).toBeEnabled();
  expect(site.machine('North gate').position).toBe('closed');
  expect(await movements(site)).toEqual([]);
});

test('7. A plate that an admin permits only for tomorrow is denied today as "outside validity"', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'admin', { path: 'permissions' });
  await beginPermission(page, 'Delivery van 4', 'Plate');
  await page.getByRole('radio', { name: 'Vehicle' }).click();
  await field(page, 'Licence plate').fill('B-XY-123');
  await button(page, 'Tomorrow').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Delivery van 4/)).toContainText('Upcoming');

  await site.present('North gate', {
    method: 'anpr',
    direction: 'in',
    value: 'B-XY-123',
  });

  await button(page, 'Back').click();
  await fromMenu(page, 'History');
  await expect(page).toHaveTitle(/^History/);
  await expect(
    button(page, /^B-XY-123.*Denied: outside validity/),
  ).toBeVisible();
  expect(site.machine('North gate').position).toBe('closed');
});

test("8. A group emergency lock turns its pins red and denies a valid RFID; its release needs the group's name", async ({
  page,
  site,
}) => {
  const tag = { method: 'rfid', value: '040BA906' } as const;
  const presentTag = () =>
    site.present('North gate', { ...tag, direction: 'in' });
  await permit(site, 'Night shift badge 12', [tag]);
  await signIn(page, site, 'operator');

  await button(page, 'Emergency lock').click();
  await button(page.getByRole('dialog'), /^Perimeter/).click();
  await confirm(page, 'Emergency lock');

  for (const member of ['North gate', 'South gate', 'Yard bollard'])
    await expect
      .poll(() => fillsOf(pin(page, member, 'Emergency locked')))
      .toContain(RED);
  await expect(pin(page, 'Lobby door', 'Closed')).toBeVisible();

  expect(await presentTag()).toBe(false);
  const sheet = page.getByRole('dialog', { name: 'Perimeter', exact: true });
  await expect(
    button(sheet, /Night shift badge 12.*Denied: emergency lock/),
  ).toBeVisible();

  await button(sheet, 'Release').click();
  await confirm(page, 'Continue');
  await question(page).getByRole('textbox').fill('Perim');
  await expect(button(question(page), 'Release')).toBeDisabled();
  await question(page).getByRole('textbox').fill('Perimeter');
  await confirm(page, 'Release');
  await expect(
    pin(page, 'North gate', 'Closed, someone was denied$'),
  ).toBeVisible();
  expect(await presentTag()).toBe(true);
});

test('9. A controller offline for over 60 seconds shows on its pin and sends one email; a second drop sends none', async ({
  page,
  inbox,
  startSite,
}) => {
  const site = await startSite({ env: { SMTP_URL: inbox.smtpUrl } });
  const recipient = await site.admin.ok.post('/recipients', {
    channel: 'email',
    address: 'owner@example.org',
    severities: ['warning'],
  });
  await signIn(page, site, 'operator');
  const dropController = async () => {
    await expect(pin(page, 'North gate', 'Closed')).toBeVisible();
    await site.hub().stop();
    await site.clock.skip(62 * SECOND);
    await expect(pin(page, 'North gate', 'Offline')).toBeVisible();
  };

  await dropController();
  await expect
    .poll(() => inbox.messages)
    .toMatchObject([
      {
        to: 'owner@example.org',
        subject: expect.stringContaining('Controller offline'),
        text: expect.stringContaining('North gate'),
      },
    ]);

  site.hub().start();
  await expect(link(page, 'Alerts')).toBeVisible();
  await dropController();
  await link(page, 'Alerts: 1 active').click();
  await page
    .getByRole('button')
    .filter({ hasText: /^Controller offline/ })
    .click();
  await expect(
    page.getByRole('group', { name: 'Controller offline, Main hub' }),
  ).toContainText('No message sent');
  await site.clock.skip(30 * SECOND);
  expect(await site.admin.ok.get(`/recipients/${recipient.id}`)).toMatchObject({
    waiting: 0,
  });
  expect(inbox.messages).toHaveLength(1);
});

test('10. A viewer sees no command buttons in Barrier detail', async ({
  page,
  site,
}) => {
  const commands = button(page, /^(Open|Close|Lock|Unlock|Emergency lock)$/).or(
    page.getByRole('switch'),
  );
  // An operator has them, so the same search would find a viewer's.
  await signIn(page, site, 'operator');
  const detail = await openDetail(page, 'North gate');
  await expect(detail.locator(commands)).toHaveCount(6);

  await signIn(page, site, 'viewer');
  await openDetail(page, 'North gate');

  await expect(
    detail.getByRole('group', { name: 'Position: Closed' }),
  ).toBeVisible();
  await expect(commands).toHaveCount(0);
});

test('11. The CSV of the last 7 days has a row for each day, and matches the screen', async ({
  page,
  site,
}) => {
  // The first of these eight days lies outside the range.
  const [, ...days] = await recordDays(site, [
    [3, 3],
    [12, 1],
    [9, 0],
    [0, 0],
    [14, 7],
    [0, 2],
    [21, 3],
    [5, 1],
  ]);
  await signIn(page, site, 'admin', { path: 'statistics' });
  await expect(button(page, 'Period: Last 7 days')).toBeVisible();

  const { lines } = await exportCsv(page);

  expect(lines).toEqual([
    '\ufeffdate,granted,denied,denial_rate_percent',
    `${days[0]},12,1,7.7`,
    `${days[1]},9,0,0`,
    `${days[2]},0,0,`,
    `${days[3]},14,7,33.3`,
    `${days[4]},0,2,100`,
    `${days[5]},21,3,12.5`,
    `${days[6]},5,1,16.7`,
  ]);
  await expect.poll(() => daysOnScreen(page)).toEqual(lines.slice(1));
});

test('12. The PIN "12" gets an inline error, and nothing is saved', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'admin', { path: 'permissions' });
  await beginPermission(page, 'Cleaning crew', 'PIN');

  await field(page, 'PIN').fill('12');
  await button(page, 'Save').click();

  await expect(
    page.getByRole('group', { name: 'Credential 1' }).getByRole('alert'),
  ).toHaveText('A PIN has 4 to 8 digits');
  expect(await savedPermissions(site)).toEqual([]);
});

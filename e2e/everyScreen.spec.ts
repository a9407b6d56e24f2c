import {
  button,
  confirm,
  heading,
  pin,
  pressByKeyboard,
  question,
} from './steps/app';
import {
  DESKTOP,
  expect,
  expectAccessible,
  PHONE,
  screenshot,
  signIn,
  TABLET,
  test,
} from './support';
import { doubleText, expectTextToFit } from './support/layout';
import { fillWithLongNames, LONG_NAMES, unbroken } from './support/longNames';

const NARROWEST = { width: 320, height: 568 };

type Ids = Awaited<ReturnType<typeof fillWithLongNames>>;

const AREAS: Record<string, (ids: Ids) => string[]> = {
  desk: ids => [
    'history',
    'access-check',
    'alerts',
    'emergencies',
    `emergencies/${ids.emergency}`,
    'handover',
    'statistics',
    'groups',
    `groups/${ids.group}`,
    `night-and-outputs/${ids.barrier}`,
  ],
  'roll call': ids => ['on-site', 'roll-calls', `roll-calls/${ids.rollCall}`],
  'set-up': ids => [
    `group-form/${ids.group}`,
    'plans',
    `plans/${ids.plan}`,
    `plan-form/${ids.plan}`,
    'schedules',
    `schedule-form/${ids.schedule}`,
    'controllers',
    `controllers/${ids.controller}`,
    'controller-form',
    `barrier-form/${ids.barrier}`,
    `night-setup/${ids.barrier}`,
    `output-setup/${ids.barrier}`,
  ],
  permissions: ids => [
    'permissions',
    'permissions?tab=expected',
    'permissions?tab=profiles',
    'permissions?tab=blocks',
    `permission-form/${ids.permission}`,
    `profile-form/${ids.profile}`,
    'visitor-pass',
    'import',
    'holidays',
    `holiday-form/${ids.holiday}`,
  ],
  integrations: ids => [
    'api-keys',
    `api-key-form/${ids.apiKey}`,
    'webhooks',
    `webhook-form/${ids.webhook}`,
  ],
  settings: ids => [
    'settings',
    'settings/site',
    'settings/password',
    'settings/codes',
    'users',
    `user-form/${ids.user}`,
    'recipients',
    `recipient-form/${ids.recipient}`,
    'data-protection',
    'licences',
  ],
};

/** What i18next shows for a missing phrase or value. */
const UNTRANSLATED = /^[a-z]+[.:][a-z]+[A-Z.]\S*$|\{\{|undefined/m;

for (const [area, pathsOf] of Object.entries(AREAS)) {
  test(`each ${area} screen opens by its address in German, is accessible, fits the longest names and leads back`, async ({
    page,
    startSite,
  }) => {
    test.slow();
    const site = await startSite(LONG_NAMES);
    const ids = await fillWithLongNames(site);
    await signIn(page, site, 'admin', {
      language: 'de',
      name: unbroken('Instance'),
    });
    for (const path of pathsOf(ids)) {
      await test.step(path, async () => {
        await page.setViewportSize(NARROWEST);
        await page.goto(`${site.url}/app/${path}`);
        await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await expectAccessible(page);
        expect(await page.getByRole('main').innerText()).not.toMatch(
          UNTRANSLATED,
        );
        await expectTextToFit(page);

        await page.setViewportSize(PHONE);
        await doubleText(page);
        await expectTextToFit(page);
        await button(page, 'Zurück').click();
        await expect(button(page, 'Menü')).toBeVisible();
      });
    }
  });
}

test('beside the rail, each list and its open record are accessible and fit the longest names', async ({
  page,
  startSite,
}) => {
  test.slow();
  const site = await startSite(LONG_NAMES);
  const ids = await fillWithLongNames(site);
  await signIn(page, site, 'admin', { language: 'de' });
  const lists = {
    groups: ids.group,
    permissions: ids.permission,
    controllers: ids.controller,
    schedules: ids.schedule,
    'api-keys': ids.apiKey,
    recipients: ids.recipient,
    emergencies: ids.emergency,
    alerts: null,
    users: ids.user,
  };
  for (const [list, openId] of Object.entries(lists)) {
    await test.step(list, async () => {
      await page.setViewportSize(DESKTOP);
      await page.goto(
        `${site.url}/app/${list}${openId ? `?openId=${openId}` : ''}`,
      );
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expect(page.getByRole('dialog')).toHaveCount(openId ? 1 : 0);
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await screenshot(page, `list-${list}`, [TABLET, DESKTOP]);
      await expectAccessible(page);
      expect(await page.getByRole('main').innerText()).not.toMatch(
        UNTRANSLATED,
      );
      await expectTextToFit(page);
      await page.setViewportSize(TABLET);
      await expectTextToFit(page);
    });
  }
});

test('a question over a sheet, and the signed-out screens, are accessible and fit the longest names', async ({
  page,
  startSite,
}) => {
  const site = await startSite(LONG_NAMES);
  await fillWithLongNames(site);
  await page.setViewportSize(PHONE);
  await signIn(page, site, 'admin', {
    path: 'permissions',
    name: unbroken('Instance'),
  });
  await button(page, /^Holder/).click();
  await expect(button(page, 'Revoke permission')).toBeVisible();
  await doubleText(page);
  await expectTextToFit(page);
  await button(page, 'Revoke permission').click();
  await expect(button(question(page), 'Revoke')).toBeInViewport({ ratio: 1 });
  await expectTextToFit(page);
  await expectAccessible(page);

  await page.setViewportSize(NARROWEST);
  await page.goto(`${site.url}/app/settings`);
  await button(page, 'Sign out').click();
  await confirm(page, 'Sign out');
  await expect(page.getByText('Reachable')).toBeVisible();
  await expectTextToFit(page);
  await button(page, /^Instance/).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectTextToFit(page);
});

test('what needs a person is accessible and fits the longest names, beside the map, below it and over a screen', async ({
  page,
  startSite,
}) => {
  test.slow();
  const site = await startSite(LONG_NAMES);
  await fillWithLongNames(site);
  await site.present(unbroken('Gate'), {
    method: 'anpr',
    direction: 'in',
    value: 'PL-WX-4472',
  });
  await signIn(page, site, 'admin', { language: 'de' });
  const needs = page.getByRole('region', { name: 'Zu erledigen' });
  const letIn = button(page, 'Einlassen: PL-WX-4472');
  for (const size of [DESKTOP, TABLET, NARROWEST]) {
    await page.setViewportSize(size);
    await expect(letIn).toBeVisible();
    await screenshot(page, 'needs-long', [size]);
    await expectAccessible(page);
    expect(await needs.innerText()).not.toMatch(UNTRANSLATED);
    await expectTextToFit(page);
  }

  await page.setViewportSize(PHONE);
  await page.goto(`${site.url}/app/history`);
  await button(page, /zu erledigen$/).click();
  await expect(letIn).toBeVisible();
  await expectAccessible(page);
  await doubleText(page);
  await expectTextToFit(page);
  await button(page, 'Heute zulassen: PL-WX-4472').click();
  await expect(question(page)).toContainText('aufgenommen');
  await expectAccessible(page);
  await expectTextToFit(page);
});

test("the browser's Back and Forward and a reload keep the place", async ({
  page,
  site,
}) => {
  await signIn(page, site);
  await pin(page, 'North gate').click();
  const detail = page.getByRole('dialog', { name: 'North gate' });
  await button(detail, 'All history').click();
  await expect(heading(page, 'History')).toBeVisible();
  await page.goBack();
  await expect(detail).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'History')).toBeVisible();
  await page.goBack();
  await page.reload();
  await expect(detail).toBeVisible();
});

test('a controller that is deleted says so, on an open screen and by its link, and leads back', async ({
  page,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 404/);
  const { id } = await site.admin.ok.post('/controllers', { name: 'Quay hub' });
  await signIn(page, site, 'service', { path: `controllers/${id}` });
  await expect(page.getByText('Never connected')).toBeVisible();
  await site.admin.ok.delete(`/controllers/${id}`);
  await expect(page.getByText('This no longer exists')).toBeVisible();
  await page.reload();
  await button(page, 'Go back').click();
  await expect(pin(page, 'North gate')).toBeVisible();
});

test('an operator opens a barrier from the list by keyboard alone', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'operator', { kind: 'onprem' });
  const row = page
    .getByRole('table', { name: 'Barriers' })
    .getByRole('row', { name: /^South gate/ });
  await expect(row.getByRole('cell')).toHaveText([
    'Closed',
    'Gate',
    'Perimeter',
    'Main hub',
  ]);

  const detail = page.getByRole('dialog', { name: 'South gate', exact: true });
  await pressByKeyboard(page, pin(page, 'South gate'));
  await pressByKeyboard(page, button(detail, 'Open'));
  await pressByKeyboard(page, button(question(page), 'Open'));
  await expect(pin(page, 'South gate', 'Open$')).toBeVisible();
  expect(site.machine('South gate').position).toBe('open');

  await page.keyboard.press('Escape');
  await expect(pin(page, 'South gate')).toBeFocused();
});

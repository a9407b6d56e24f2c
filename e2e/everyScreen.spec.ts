import { button, heading, pin, pressByKeyboard, question } from './steps/app';
import {
  expect,
  expectAccessible,
  PHONE,
  signIn,
  test,
  type Site,
} from './support';

const AREAS: Record<string, (site: Site) => string[]> = {
  desk: site => [
    'history',
    'access-check',
    'alerts',
    'emergencies',
    'handover',
    'statistics',
    'groups',
    `groups/${site.group('Perimeter').id}`,
    `night-and-outputs/${site.barrier('North gate').id}`,
  ],
  'set-up': site => [
    'group-form',
    'schedules',
    'schedule-form',
    'permissions',
    'permission-form',
    'controllers',
    `controllers/${site.barrier('North gate').controllerId}`,
    'controller-form',
    `barrier-form/${site.barrier('North gate').id}`,
    `night-setup/${site.barrier('North gate').id}`,
    `output-setup/${site.barrier('North gate').id}`,
  ],
  settings: () => [
    'settings',
    'settings/site',
    'settings/password',
    'settings/codes',
    'users',
    'user-form',
    'recipients',
    'recipient-form',
    'data-protection',
    'licences',
  ],
};

/** What i18next shows for a missing phrase or value. */
const UNTRANSLATED = /^[a-z]+[.:][a-z]+[A-Z.]\S*$|\{\{|undefined/m;

for (const [area, pathsOf] of Object.entries(AREAS)) {
  test(`each ${area} screen opens by its address on a German phone, is accessible and leads back`, async ({
    page,
    site,
  }) => {
    await page.setViewportSize(PHONE);
    await signIn(page, site, 'admin', { language: 'de' });
    for (const path of pathsOf(site)) {
      await test.step(path, async () => {
        await page.goto(`${site.url}/app/${path}`);
        await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await expectAccessible(page);
        expect(await page.getByRole('main').innerText()).not.toMatch(
          UNTRANSLATED,
        );
        await button(page, 'Zurück').click();
        await expect(pin(page, 'North gate')).toBeVisible();
      });
    }
  });
}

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

test("a link to a screen beyond the user's role opens the map", async ({
  page,
  site,
}) => {
  await signIn(page, site, 'service', { path: 'permissions' });
  await expect(pin(page, 'North gate')).toBeVisible();
  await expect(heading(page, 'Permissions')).toHaveCount(0);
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

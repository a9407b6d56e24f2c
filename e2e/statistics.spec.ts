import { addDays } from '../domain/siteTime';
import { daysOnScreen, exportCsv, recordDays } from './acceptance/steps';
import { button } from './steps/app';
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

test.use({ timezoneId: 'Pacific/Auckland' });

test("a viewer on the other side of the world sees the site's days and hours, for up to 366 days", async ({
  page,
  site,
}) => {
  const days = await recordDays(site, [[3, 3], ...Array(7).fill([2, 1])]);
  const today = days[7]!;
  const totals = page.getByRole('group', { name: 'Totals' });
  await signIn(page, site, 'viewer', { path: 'statistics' });
  await expect(totals).toHaveText(/Granted14Denied7Denial rate33\.3%Faults0/);
  await expect(page.getByRole('img', { name: /^Denial rate/ })).toHaveText(
    /^40%20%0%/,
  );
  expect(await daysOnScreen(page)).toEqual(
    days.slice(1).map(day => `${day},2,1,33.3`),
  );
  expect((await exportCsv(page)).name).toBe(
    `statistics-${days[1]}-to-${today}.csv`,
  );
  await screenshot(page, 'statistics', [PHONE, TABLET, DESKTOP]);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'By hour' }).click();
  await expect(
    page.getByRole('img', { name: 'Openings: highest 14, 00:00' }),
  ).toBeVisible();

  await button(page, /^Period/).click();
  await page.getByText('Other dates').click();
  await page.getByLabel('First day').fill(addDays(today, -365));
  await expect(totals).toContainText('Granted17');
  await page.reload();
  await expect(totals).toContainText('Granted17');
  await screenshot(page, 'statistics-year');
  await page.getByLabel('First day').fill(addDays(today, -366));
  await expect(page.getByText('Choose at most 366 days')).toBeVisible();
  await expect(button(page, 'Export PDF')).toBeDisabled();
});

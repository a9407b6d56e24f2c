import { tz } from '@date-fns/tz';
import { addDays, startOfDay } from 'date-fns';
import { button, field } from './steps/app';
import { beginPermission, savedPermissions } from './steps/permissions';
import { expect, expectAccessible, screenshot, signIn, test } from './support';

const atSite = { in: tz('Europe/Berlin') };
const midnightIn = (days: number) =>
  startOfDay(addDays(Date.now(), days, atSite), atSite).getTime();

test.describe('on a device in New York whose clock is three days slow', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('"tomorrow" is tomorrow at the site', async ({ page, site }) => {
    await page.clock.setSystemTime(addDays(Date.now(), -3));
    await signIn(page, site, 'admin', { path: 'permissions' });
    await beginPermission(page, 'Delivery van 4', 'Plate');
    await field(page, 'Licence plate').fill('B-XY-123');
    await button(page, 'Tomorrow').click();
    await expect(field(page, 'Valid from: time')).toHaveValue('00:00');
    await screenshot(page, 'permission-form');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await button(page, /^Delivery van 4/).click();
    await expect(page.getByRole('dialog')).toContainText('all day');

    const [{ validFrom, validTo }] = await savedPermissions(site);
    expect([Date.parse(validFrom), Date.parse(validTo)]).toEqual([
      midnightIn(1),
      midnightIn(2),
    ]);
  });

  test('hours set on a day stay on that day, and a last day is included', async ({
    page,
    site,
  }) => {
    await signIn(page, site, 'admin', { path: 'permissions' });
    await beginPermission(page, 'Lift inspection', 'Plate');
    await field(page, 'Licence plate').fill('B-LI-1');
    await button(page, 'Tomorrow').click();
    await field(page, 'Valid from: time').fill('09:00');
    await field(page, 'Valid to: time').fill('12:00');
    await expect(page.getByText(/09:00 to .*12:00 \(3 h\)$/)).toBeVisible();

    await button(page, 'Clear Valid to').click();
    await field(page, 'Valid to: date').fill('2040-07-06');
    await button(page, 'Save').click();
    await expect
      .poll(() => savedPermissions(site))
      .toMatchObject([{ validTo: '2040-07-06T22:00:00.000Z' }]);
  });

  test("typed times are the site's", async ({ page, site }) => {
    await signIn(page, site, 'admin', { path: 'permissions' });
    await beginPermission(page, 'Crane hire', 'Plate');
    await field(page, 'Licence plate').fill('hh kr 7');
    await field(page, 'Valid from: date').fill('2040-07-02');
    await field(page, 'Valid from: time').fill('08:00');
    await button(page, 'Save').click();

    await expect
      .poll(() => savedPermissions(site))
      .toMatchObject([
        {
          validFrom: '2040-07-02T06:00:00.000Z',
          validTo: null,
          credentials: [{ value: 'HH-KR-7' }],
        },
      ]);
  });
});

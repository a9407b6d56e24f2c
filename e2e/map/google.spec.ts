import { button, pin } from '../steps/app';
import {
  DESKTOP,
  expect,
  NETWORK_ERRORS,
  PHONE,
  signIn,
  test,
} from '../support';
import { standInForGoogle } from './googleStandIn';
import { openDetail } from './steps';

const withKey = { env: { GOOGLE_MAPS_API_KEY: 'site-key' } };

test('with no key, the plan is shown and nothing is requested from anyone else', async ({
  page,
  site,
}) => {
  await standInForGoogle(page, 'works');
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await signIn(page, site);
  await openDetail(page, 'North gate');
  await expect(page.getByRole('group', { name: /^Site plan/ })).toBeVisible();
  expect([...origins]).toEqual([site.url]);
});

test("with a key, live pins stand on Google's map, and a failed load can be tried again", async ({
  page,
  startSite,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(NETWORK_ERRORS);
  const site = await startSite(withKey);
  const google = await standInForGoogle(page, 'is unreachable');
  await signIn(page, site);
  await expect(page.getByText('The map could not load')).toBeVisible();
  await expect(page.getByText('6 barriers')).toBeVisible();
  await expect(button(page, 'Show map')).toHaveCount(0);

  google.mood = 'works';
  await button(page, 'Try again').click();
  const map = page.getByTestId('google-map');
  await expect(map.getByRole('button')).toHaveCount(6);
  expect(google.requests.map(url => url.searchParams.get('key'))).toEqual([
    'site-key',
    'site-key',
  ]);

  site.machine('South gate').setFault('Motor overheated');
  await expect(pin(page, 'South gate', 'Fault')).toBeInViewport();
  await page.evaluate('standInMap.moveCamera({ zoom: 10 })');
  await map.getByRole('button', { name: /^6 barriers. Fault: 1/ }).click();
  await expect(await openDetail(page, 'South gate')).toContainText(
    'Motor overheated',
  );
});

test("no sheet, panel or button covers Google's logo and terms, and the open barrier's pin stays in view", async ({
  page,
  startSite,
}) => {
  await standInForGoogle(page, 'works');
  const site = await startSite(withKey);
  await signIn(page, site);
  const onTop = (element: Element) => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    return [left + 2, right - 2].every(x =>
      [top + 2, bottom - 2].every(
        y => document.elementFromPoint(x, y) === element,
      ),
    );
  };
  async function expectAttribution() {
    for (const part of ['google-logo', 'google-terms'])
      await expect
        .poll(() => page.getByTestId(part).evaluate(onTop))
        .toBe(true);
  }

  await site.present('South gate', {
    method: 'anpr',
    direction: 'in',
    value: 'XX-YY-1',
  });
  for (const size of [PHONE, DESKTOP]) {
    await page.setViewportSize(size);
    await expect(page.getByRole('region', { name: 'Needs you' })).toContainText(
      'XX-YY-1',
    );
    await expectAttribution();
    await page.getByLabel('Find a barrier').fill('North gate');
    await page.keyboard.press('Enter');
    const detail = page.getByRole('dialog', { name: 'North gate' });
    await expect(detail).toBeVisible();
    await expectAttribution();
    await pin(page, 'North gate').click({ trial: true });
    await button(detail, 'Dismiss').click();
    await button(page, 'Clear search').click();
  }
});

test('a refused key leaves the list, and says why', async ({
  page,
  startSite,
}) => {
  await standInForGoogle(page, 'refuses the key');
  await signIn(page, await startSite(withKey));
  await expect(
    page.getByText("Google refused this site's map key"),
  ).toBeVisible();
  await expect(page.getByTestId('google-map')).toHaveCount(0);
  await expect(await openDetail(page, 'North gate')).toBeVisible();
});

test('tiles that never come leave the list, with the reason', async ({
  page,
  startSite,
}) => {
  await standInForGoogle(page, 'sends no tiles');
  await page.clock.install();
  await signIn(page, await startSite(withKey));
  await expect(page.getByTestId('google-map')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(page.getByText('The map could not load')).toBeVisible();
  await expect(page.getByTestId('google-map')).toHaveCount(0);
  await expect(pin(page, 'North gate', 'Closed')).toBeVisible();
});

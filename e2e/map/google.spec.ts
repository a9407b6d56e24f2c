import { button, pin } from '../steps/app';
import { expect, NETWORK_ERRORS, signIn, test } from '../support';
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

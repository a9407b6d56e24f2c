import {
  addInstance,
  button,
  enterLogin,
  field,
  instanceCard,
  link,
  pin,
  switchInstance,
} from './steps/app';
import { expect, NETWORK_ERRORS, signIn, test } from './support';

test('two tabs share the list of sites, each stays on its own, and a link goes to the site that it is for', async ({
  page,
  context,
  site,
  startSite,
}) => {
  const harbour = await startSite();
  await signIn(page, site, 'admin', { name: 'Depot' });
  const other = await context.newPage();
  await other.goto(site.url);
  await button(other, 'Back').click();
  await addInstance(other, 'Harbour', harbour.url);
  await instanceCard(other, 'Harbour').click();
  await enterLogin(other, harbour.operator.email);
  await pin(other, 'North gate').click();
  await expect(other).toHaveURL(/barrierId=/);

  await page.reload();
  await expect(page).toHaveTitle(/Depot/);
  await expect(link(page, 'Map')).toBeVisible();
  await page.goto(
    `${site.url}/app/?barrierId=${harbour.barrier('North gate').id}`,
  );
  await expect(page.getByRole('alert')).toContainText('has no such barrier');

  await page.goto(other.url());
  await enterLogin(page, harbour.operator.email);
  await expect(page.getByRole('dialog', { name: 'North gate' })).toBeVisible();
  await expect(page).toHaveTitle(/Harbour/);
  await switchInstance(page);
  await expect(instanceCard(page, 'Depot')).toBeVisible();
  await expect(instanceCard(page, 'Harbour')).toBeVisible();
});

test('a preference that one tab stores does not undo another tab’s', async ({
  page,
  context,
  site,
}) => {
  await signIn(page, site, 'admin');
  const other = await context.newPage();
  await other.goto(site.url);
  await button(other, 'Back').click();
  await button(other, 'Language').click();
  await other.getByText('Deutsch').click();
  await button(page, 'Live movements').click();
  await page.reload();
  await expect(link(page, 'Karte')).toBeVisible();
  await expect(button(page, 'Aktuelle Bewegungen')).toHaveAttribute(
    'aria-expanded',
    'false',
  );
});

test('an address at which something else answers says so', async ({
  page,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 404/);
  await page.route('**/portal/**', route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Guest network</h1>' }),
  );
  await page.goto(site.url);
  for (const path of ['portal', 'wrong']) {
    await addInstance(page, path, `${site.url}/${path}`);
    await expect(instanceCard(page, path)).toContainText(
      'Something else answers',
    );
    await instanceCard(page, path).click();
    await enterLogin(page, site.operator.email);
    await expect(page.getByRole('alert')).toContainText('did not come from');
    await button(page, 'Back').click();
  }
});

test('an on-premises site out of reach gives the VPN hint, and Sign-in comes back by itself', async ({
  page,
  context,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(NETWORK_ERRORS);
  let reachable = true;
  let dropLink = () => {};
  await page.routeWebSocket(/./, socket => {
    if (!reachable) return socket.close();
    socket.connectToServer();
    dropLink = () => void socket.close();
  });
  await context.route('**/{auth/me,settings}', route =>
    reachable ? route.continue() : route.abort(),
  );
  await signIn(page, site, 'operator', { kind: 'onprem' });
  const hint = page.getByText('Connect to the site network or VPN');

  reachable = false;
  dropLink();
  await expect(hint).toBeVisible();
  await page.reload();
  await expect(field(page, 'Email')).toBeVisible();
  await expect(hint).toBeVisible();
  reachable = true;
  await expect(pin(page, 'North gate')).toBeVisible();
});

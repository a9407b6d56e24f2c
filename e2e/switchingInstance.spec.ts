import { HARBOUR, signal } from './acceptance/steps';
import {
  addInstance,
  button,
  enterLogin,
  fromMenu,
  instanceCard,
  pin,
  switchInstance,
} from './steps/app';
import { permit } from './steps/permissions';
import { expect, screenshot, signIn, test } from './support';

test('each login is kept, so the way back needs no password', async ({
  page,
  site,
  startSite,
}) => {
  const harbour = await startSite(HARBOUR);
  await signIn(page, site, 'admin');
  await switchInstance(page);
  await addInstance(page, 'Harbour', harbour.url, 'On-premises');
  await screenshot(page, 'instances');
  await instanceCard(page, 'Harbour').click();
  await enterLogin(page, harbour.admin.email);
  await expect(pin(page, 'Quay gate')).toBeVisible();

  await switchInstance(page);
  await instanceCard(page, 'Test site').click();
  await expect(pin(page, 'North gate')).toBeVisible();
  await expect(page.getByText('Quay gate')).toHaveCount(0);
});

test('a slow answer from the first instance arrives after the switch', async ({
  page,
  site,
  startSite,
}) => {
  const harbour = await startSite(HARBOUR);
  await permit(site, 'Delivery van 4', [
    { method: 'plate', value: 'B-XY-123' },
  ]);
  const toHarbour: string[] = [];
  page.on('request', request => {
    if (request.url().startsWith(harbour.url))
      toHarbour.push(
        JSON.stringify([request.url(), request.headers(), request.postData()]),
      );
  });
  page.on('websocket', socket => {
    if (socket.url().includes(new URL(harbour.url).host))
      socket.on('framesent', ({ payload }) => toHarbour.push(String(payload)));
  });
  const answer = signal();
  const delivered = signal();
  await page.route(`${site.url}/permissions*`, async route => {
    const response = await route.fetch();
    await answer.promise;
    await route.fulfill({ response });
    delivered.resolve();
  });

  await signIn(page, site, 'admin', { path: 'permissions' });
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await button(page, 'Back').click();
  await switchInstance(page);
  await addInstance(page, 'Harbour', harbour.url);
  await instanceCard(page, 'Harbour').click();
  await enterLogin(page, harbour.admin.email);
  await fromMenu(page, 'Permissions');
  await expect(page.getByText('No permissions yet')).toBeVisible();

  answer.resolve();
  await delivered.promise;
  await button(page, 'Add permission').click();
  await expect(page.getByRole('checkbox')).toHaveText([
    'Ferry ramp',
    'Quay gate',
  ]);
  expect(await page.content()).not.toContain('Delivery van 4');
  expect(toHarbour.join()).toContain('"type":"auth"');
  expect(toHarbour.join()).not.toContain(site.admin.token);
});

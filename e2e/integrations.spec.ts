import { webhookReceiver } from '../__tests__/support/webhookReceiver';
import { button, confirm, field } from './steps/app';
import { expect, expectAccessible, screenshot, signIn, test } from './support';

test('an admin adds a key, sees that it is used, and deletes it', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'admin', { path: 'settings' });
  await button(page, /^API keys/).click();
  await button(page, 'Add key').click();
  await field(page, 'Name').fill('Monitoring');
  await screenshot(page, 'key-form');
  await button(page, 'Save').click();

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy').click();
  await expect(page.getByText('Copied').first()).toBeVisible();
  const key = await page.evaluate(() => navigator.clipboard.readText());
  await expect(page.getByText(/^bac_/)).toHaveText(key);
  const system = site.client(key);
  expect((await system.get('/metrics')).status).toBe(200);
  await expectAccessible(page);
  await screenshot(page, 'key-secret');
  await button(page, 'I have saved it').click();

  const row = button(page, /Monitoring/);
  await expect(row).toContainText(/\d\d:\d\d/, { timeout: 20_000 });
  await expect(page.getByText(/^bac_/)).toHaveCount(0);
  await row.click();
  await screenshot(page, 'keys');
  await button(page, 'Edit key').click();
  await button(page, 'Delete key').click();
  await confirm(page, 'Delete');
  await expect(page.getByText('No API keys')).toBeVisible();
  expect((await system.get('/metrics')).status).toBe(401);
});

test('an admin adds a webhook, and each test shows its result', async ({
  page,
  site,
}) => {
  const receiver = await webhookReceiver();
  try {
    await signIn(page, site, 'admin', { path: 'settings' });
    await button(page, /^Webhooks/).click();
    await button(page, 'Add webhook').click();
    await field(page, 'Name').fill('Security log');
    await field(page, 'Address').fill(receiver.url);
    await button(page, 'Save').click();
    await expect(page.getByText('Choose at least one event')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Emergency locks' }).click();
    await screenshot(page, 'webhook-form');
    await button(page, 'Save').click();
    await expect(page.getByText(/^whsec_/)).toBeVisible();
    await button(page, 'I have saved it').click();

    await button(page, 'Send test').click();
    await expect(page.getByText(/^Delivered \(204\)/)).toBeVisible();
    expect(receiver.taken()).toMatchObject([{ type: 'test' }]);
    receiver.status = 500;
    await button(page, 'Send test').click();
    await expect(page.getByText(/did not accept it \(500\)/)).toBeVisible();
    await screenshot(page, 'webhooks');
  } finally {
    receiver.close();
  }
});

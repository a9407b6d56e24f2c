import {
  addInstance,
  button,
  enterLogin,
  field,
  instanceCard,
  pin,
} from './steps/app';
import {
  expect,
  expectAccessible,
  NETWORK_ERRORS,
  PASSWORD,
  screenshot,
  test,
} from './support';

test("a newcomer's first screens are accessible, and offer the console's own address", async ({
  page,
  site,
}) => {
  await page.goto(site.url);
  await expect(button(page, 'Add instance')).toBeVisible();
  await screenshot(page, 'instances-empty');
  await expectAccessible(page);

  await button(page, 'Add instance').click();
  await expect(field(page, 'Base URL')).toHaveValue(site.url);
  await screenshot(page, 'instance-form');
  await field(page, 'Display name').fill('Depot');
  await button(page, 'Save').click();

  await instanceCard(page, 'Depot').click();
  await expect(field(page, 'Email')).toBeVisible();
  await screenshot(page, 'sign-in');
  await expectAccessible(page);
});

test('a cloud site that cannot be reached says so without a word of VPN, and the same password works once it is back', async ({
  page,
  context,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(NETWORK_ERRORS);
  await page.goto(site.url);
  await expect(button(page, 'Add instance')).toBeVisible();
  await context.setOffline(true);
  await addInstance(page, 'Depot', site.url);
  await expect(instanceCard(page, 'Depot')).toContainText('Not reachable');

  await instanceCard(page, 'Depot').click();
  await enterLogin(page, site.operator.email);
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await expect(page.getByRole('alert')).not.toContainText('VPN');
  await expect(field(page, 'Password')).toHaveValue(PASSWORD);
  await screenshot(page, 'sign-in-unreachable');

  await context.setOffline(false);
  await field(page, 'Password').press('Enter');
  await expect(pin(page, 'North gate')).toBeVisible();
});

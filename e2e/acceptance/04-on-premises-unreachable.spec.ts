import {
  addInstance,
  enterLogin,
  field,
  instanceCard,
  pin,
} from '../steps/app';
import { expect, NETWORK_ERRORS, PASSWORD, screenshot, test } from '../support';

test('with no network, an on-premises sign-in asks for the site network or VPN', async ({
  page,
  context,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(NETWORK_ERRORS);
  await page.goto(site.url);
  await expect(page.getByText('Add your first site')).toBeVisible();
  await context.setOffline(true);
  await addInstance(page, 'Plant', site.url, 'On-premises');
  await expect(instanceCard(page, 'Plant')).toContainText('Not reachable');

  await instanceCard(page, 'Plant').click();
  await enterLogin(page, site.operator.email);
  await expect(page.getByRole('alert')).toHaveText(
    'Connect to the site network or VPN',
  );
  await expect(field(page, 'Password')).toHaveValue(PASSWORD);
  await screenshot(page, 'sign-in-unreachable');

  await context.setOffline(false);
  await field(page, 'Password').press('Enter');
  await expect(pin(page, 'North gate')).toBeVisible();
});

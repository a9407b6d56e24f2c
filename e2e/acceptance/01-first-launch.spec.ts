import { button, field } from '../steps/app';
import { expect, expectAccessible, screenshot, test } from '../support';

test('a fresh install shows an empty instance list that asks for the first site', async ({
  page,
  site,
}) => {
  await page.goto(site.url);
  await expect(page.getByText('Add your first site')).toBeVisible();
  await screenshot(page, 'instances-empty');
  await expectAccessible(page);

  await button(page, 'Add instance').click();
  await expect(field(page, 'Base URL')).toHaveValue(site.url);
  await screenshot(page, 'instance-form');
});

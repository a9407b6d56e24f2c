import { button, field } from '../steps/app';
import { beginPermission, savedPermissions } from '../steps/permissions';
import { expect, screenshot, signIn, test } from '../support';

test('the PIN "12" gets an inline error, and nothing is saved', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'admin', { path: 'permissions' });
  await beginPermission(page, 'Cleaning crew', 'PIN');
  await field(page, 'PIN').fill('12');
  await button(page, 'Save').click();

  await expect(
    page.getByRole('group', { name: 'Credential 1' }).getByRole('alert'),
  ).toHaveText('A PIN has 4 to 8 digits');
  await expect(field(page, 'PIN')).toBeFocused();
  await expect(field(page, 'PIN')).toHaveValue('12');
  await expect(field(page, 'Holder name')).toHaveValue('Cleaning crew');
  expect(await savedPermissions(site)).toEqual([]);
  await screenshot(page, 'permission-error');

  await field(page, 'PIN').fill('004821');
  await button(page, 'Save').click();
  await expect(button(page, /^Cleaning crew/)).toContainText('Active');
  await site.present('North gate', {
    method: 'pin',
    direction: 'in',
    value: '004821',
  });
  await expect.poll(() => site.machine('North gate').position).toBe('open');
});

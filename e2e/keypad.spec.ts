import { button, field } from './steps/app';
import { beginPermission } from './steps/permissions';
import { expect, screenshot, signIn, test } from './support';

test('a PIN that is too short keeps the form as typed, and corrected it opens the barrier', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'admin', { path: 'permissions' });
  await beginPermission(page, 'Cleaning crew', 'PIN');
  await field(page, 'PIN').fill('12');
  await button(page, 'Save').click();
  await expect(field(page, 'PIN')).toBeFocused();
  await expect(field(page, 'PIN')).toHaveValue('12');
  await expect(field(page, 'Holder name')).toHaveValue('Cleaning crew');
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

import { button, confirm, field } from './steps/app';
import { loseNextAnswer } from './steps/network';
import {
  expect,
  expectAccessible,
  PASSWORD,
  screenshot,
  signIn,
  test,
} from './support';

test('forms left open show another admin’s changes, keep the typing and undo nothing', async ({
  page,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/409/);
  const { id, barrierIds } = site.group('Perimeter');
  const idOf = (name: string) => site.barrier(name).id;
  await signIn(page, site, 'admin', { path: `groups/${id}` });
  await button(page, 'Edit group').click();
  await field(page, 'Name').fill('Fence');
  await page.getByRole('checkbox', { name: 'Staff turnstile' }).click();
  await site.admin.ok.put(`/groups/${id}`, {
    name: 'Outer ring',
    barrierIds: [...barrierIds, idOf('Lobby door')],
  });

  await button(page, 'Save').click();
  const notice = page.getByRole('alert').filter({ hasText: 'Not saved yet' });
  await expect(notice).toContainText('Members: added Lobby door');
  await expect(notice).toContainText('Name: they chose Outer ring');
  await expect(field(page, 'Name')).toHaveValue('Fence');
  await expect(
    page.getByRole('checkbox', { name: 'Lobby door' }),
  ).toBeChecked();
  await screenshot(page, 'edited-meanwhile');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Edit group')).toBeVisible();
  expect(site.group('Fence').barrierIds).toEqual([
    ...barrierIds,
    idOf('Staff turnstile'),
    idOf('Lobby door'),
  ]);

  const schedule = await site.admin.ok.post('/schedules', {
    name: 'Yard hours',
    exceptions: [{ date: '2031-12-24', mode: 'access_only' }],
  });
  const path = `/schedules/${schedule.id}`;
  await page.goto(`${site.url}/app/schedule-form/${schedule.id}`);
  await field(page, 'Name').fill('Depot hours');
  const exceptions = [
    ...schedule.exceptions,
    { date: '2031-12-31', mode: 'access_only' },
  ];
  await site.admin.ok.put(path, { exceptions });
  await button(page, 'Save').click();
  await expect(notice).toContainText('Exceptions: added 2031-12-31');
  await button(page, 'Save').click();
  await expect
    .poll(() => site.admin.ok.get(path))
    .toMatchObject({ name: 'Depot hours', exceptions });
});

test('Save pressed again after a lost reply adds one user, and an admin is asked before stepping down', async ({
  page,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/ERR_FAILED|401/);
  await signIn(page, site, 'admin', { path: 'users' });
  await button(page, 'Add user').click();
  await field(page, 'Email').fill('second@example.org');
  await field(page, 'Password').fill(PASSWORD);
  await page.getByRole('radio', { name: 'Admin' }).click();
  await loseNextAnswer(page, '/users');
  await button(page, 'Save').click();
  await expect(page.getByText(/cannot be reached/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, /second@example\.org/)).toBeVisible();

  await button(page, /admin@example\.org/).click();
  await button(page, 'Edit user').click();
  await page.getByRole('radio', { name: 'Viewer' }).click();
  await button(page, 'Save').click();
  await expect(
    page.getByRole('dialog', { name: 'Give up your admin role?' }),
  ).toBeVisible();
  await screenshot(page, 'step-down');
  expect((await site.admin.ok.get('/auth/me')).role).toBe('admin');
  await confirm(page, 'Change my role');
  await expect
    .poll(async () => (await site.admin.get('/auth/me')).status)
    .toBe(401);
});

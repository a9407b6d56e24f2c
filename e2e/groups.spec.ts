import { expect, expectAccessible, screenshot, signIn, test } from './support';

test('an admin creates a group, edits it without undoing a rename made meanwhile, and deletes it', async ({
  page,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/409/);
  await signIn(page, site, 'admin', { path: 'groups' });
  await page.getByRole('button', { name: 'Add group' }).click();
  await page.getByRole('checkbox', { name: 'Lobby door' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await screenshot(page, 'group-form');
  await expectAccessible(page);
  await page.getByLabel('Name').fill('Building');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('button', { name: /Building.*1 barrier/ }),
  ).toBeVisible();
  await screenshot(page, 'groups');

  await page.getByRole('button', { name: /Building/ }).click();
  await page.getByRole('button', { name: 'Edit group' }).click();
  await page.getByRole('checkbox', { name: 'Staff turnstile' }).click();
  const { id } = site.group('Building');
  await site.admin.ok.put(`/groups/${id}`, { name: 'Main building' });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/Name: now Main building/)).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('button', { name: 'Staff turnstile, Closed' }),
  ).toBeVisible();
  expect(site.group('Main building').id).toBe(id);

  await page.getByRole('button', { name: 'Edit group' }).click();
  await page.getByRole('button', { name: 'Delete group' }).click();
  await page
    .getByRole('dialog', { name: 'Delete Main building?' })
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(page.getByRole('button', { name: /Perimeter/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /building/i })).toHaveCount(0);
});

test("a group command shows each barrier's result, and the page has the emergency lock", async ({
  page,
  site,
}) => {
  await site.operator.ok.post('/commands', {
    action: 'lock',
    barrierId: site.barrier('South gate').id,
  });
  await signIn(page, site, 'operator', {
    path: `groups/${site.group('Perimeter').id}`,
  });
  await expect(
    page.getByRole('button', { name: 'South gate, Locked' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await page
    .getByRole('dialog', { name: 'Open Perimeter?' })
    .getByRole('button', { name: 'Open', exact: true })
    .click();
  await expect(
    page.getByRole('status').filter({ hasText: 'South gate' }),
  ).toContainText(/South gate.*locked/i);
  await expect(
    page.getByRole('button', { name: 'North gate, Open' }),
  ).toBeVisible();
  expect(site.machine('South gate').position).toBe('closed');
  await screenshot(page, 'group');
  await expectAccessible(page);

  await page
    .getByRole('main')
    .getByRole('button', { name: 'Emergency lock', exact: true })
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Emergency lock' })
    .click();
  await expect(
    page
      .getByRole('dialog', { name: 'Perimeter', exact: true })
      .getByText('North gate, South gate, Yard bollard'),
  ).toBeVisible();
});

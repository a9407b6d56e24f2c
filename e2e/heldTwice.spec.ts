import { expect, screenshot, signIn, test } from './support';

test('the alert for a credential held twice leads to each permission', async ({
  page,
  site,
}) => {
  const ids: string[] = [];
  for (const value of ['AB-1', 'AB-2']) {
    const { id } = await site.admin.ok.post('/permissions', {
      holderName: `Van ${value}`,
      holderKind: 'vehicle',
      credentials: [{ method: 'plate', value }],
      targets: [site.barrier('North gate').id],
      validFrom: '2020-01-01T00:00:00Z',
    });
    ids.push(id);
  }
  await site.context.db.commit(
    site.services.alerts.raiseForSite({
      code: 'credential_held_twice',
      name: 'Test site',
      facts: { heldTwice: [ids] },
    }),
  );
  await signIn(page, site, 'admin', { path: 'alerts' });
  await page.getByRole('button', { name: /^Credential held twice/ }).click();
  const second = page.getByRole('button', { name: 'Permission 2' });
  await expect(second).toBeVisible();
  await screenshot(page, 'held-twice');
  await second.click();
  await expect(
    page.getByRole('textbox', { name: /name/i }).first(),
  ).toHaveValue('Van AB-2');
});

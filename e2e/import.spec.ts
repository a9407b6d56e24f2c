import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { staffList } from '../__tests__/support/staffList';
import { button, confirm } from './steps/app';
import { chooseFile } from './steps/files';
import { permit } from './steps/permissions';
import { expect, expectAccessible, screenshot, signIn, test } from './support';

async function choose(page: Page, label: string, option: string) {
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
}

test('an admin corrects a column, skips a problem, revokes a leaver and exports the list', async ({
  page,
  site,
}) => {
  await site.admin.ok.post('/profiles', {
    name: 'Staff',
    targets: [site.barrier('North gate').id],
  });
  await permit(site, 'Left last week', [{ method: 'rfid', value: 'EE01' }]);
  await signIn(page, site, 'admin', { path: 'permissions' });
  await button(page, 'Import').click();
  await screenshot(page, 'import-start');
  await chooseFile(
    page,
    'Choose a file',
    'staff.csv',
    'Name;Medium;Gültig bis\nPförtner;00A1;30.06.2035\nGardener;4,82177E+11;\nCook;00A3;',
  );
  await expect(page.getByText('3 with problems')).toBeVisible();
  await expect(page.getByText('Ignored: Medium.')).toBeVisible();
  await choose(page, 'Profile for new holders', 'Staff');
  await expect(page.getByText('This row names no profile')).toHaveCount(0);
  await choose(page, 'Medium', 'RFID tag');
  await expect(page.getByText('Row 3 · Medium · 4,82177E+11')).toBeVisible();
  await page.getByText('Nothing is saved yet').scrollIntoViewIfNeeded();
  await screenshot(page, 'import-dry-run');
  await expectAccessible(page);
  expect(await site.admin.ok.get('/permissions/count')).toEqual({ count: 1 });

  await button(page, 'Skip problems, import 2 rows').click();
  await expect(page.getByText('1 skipped')).toBeVisible();
  await screenshot(page, 'import-done');
  await button(page, 'Revoke 1 permission').click();
  await confirm(page, 'Revoke');
  await expect(page.getByText('1 permission is revoked.')).toBeVisible();
  await button(page, 'Show the holders').click();
  await expect(page.getByText('Pförtner')).toBeVisible();

  const downloading = page.waitForEvent('download');
  await button(page, 'Export').click();
  const exported = readFileSync(await (await downloading).path(), 'utf8');
  expect(exported).toMatch(/Pförtner,.*00A1,.*Staff,.*2035-06-30,\r/);
  expect(exported).toMatch(/Left last week,.*,x\r/);
});

test('10,000 rows go in through the screen, with progress', async ({
  page,
  site,
}) => {
  test.slow();
  await site.admin.ok.post('/profiles', {
    name: 'Staff',
    targets: [site.barrier('North gate').id],
  });
  await signIn(page, site, 'admin', { path: 'import' });
  await choose(page, 'Profile for new holders', 'Staff');
  await chooseFile(page, 'Choose a file', 'staff.csv', staffList(10_000));
  await button(page, 'Import 10,000 rows').click({ timeout: 60_000 });
  await page.waitForFunction(
    () => document.querySelector('[role=progressbar][aria-label=Saving]'),
    null,
    { timeout: 60_000 },
  );
  await expect(page.getByText('Imported', { exact: true })).toBeVisible({
    timeout: 120_000,
  });
  expect(await site.admin.ok.get('/permissions/count')).toEqual({
    count: 10_000,
  });
});

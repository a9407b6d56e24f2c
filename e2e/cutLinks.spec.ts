import type { Page } from '@playwright/test';
import { button, confirm, field, heading } from './steps/app';
import { chooseFile } from './steps/files';
import { loseNextAnswer } from './steps/network';
import { expect, NETWORK_ERRORS, PHONE, signIn, test } from './support';
import { expectTextToFit } from './support/layout';

const DRAWING = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 80 50"/>';

const unreachable = (page: Page) =>
  page.getByRole('alert').filter({ hasText: 'cannot be reached' });

test.beforeEach(async ({ page, allowConsoleErrors }) => {
  allowConsoleErrors(NETWORK_ERRORS);
  allowConsoleErrors(/status of 404/);
  await page.setViewportSize(PHONE);
});

test('a plan whose upload was cut off is saved under its name at the next try', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'admin', { path: 'plan-form' });
  await field(page, 'Name').fill('Yard');
  await chooseFile(page, 'Choose picture', 'yard.svg', DRAWING);
  await page.route('**/plans/**', route => route.abort());
  await button(page, 'Save').click();
  await expect(unreachable(page)).toBeVisible();

  await page.unroute('**/plans/**');
  await button(page, 'Save').click();
  await expect(heading(page, 'Yard')).toBeVisible({ timeout: 60_000 });
  expect((await site.admin.ok.get('/plans')).items).toMatchObject([
    { name: 'Yard', image: { id: expect.any(String) } },
  ]);
});

test('an import whose answer was lost does not claim that nothing is saved', async ({
  page,
  site,
}) => {
  await site.admin.ok.post('/profiles', {
    name: 'Staff',
    targets: [site.barrier('North gate').id],
  });
  await signIn(page, site, 'admin', { path: 'import' });
  await chooseFile(
    page,
    'Choose a file',
    'staff.csv',
    'Name;RFID tag;Profile\nCook;00A1;Staff',
  );
  await expect(button(page, 'Import 1 row')).toBeVisible();
  await loseNextAnswer(page, '/permissions/import');
  await button(page, 'Import 1 row').click();
  await expect(page.getByRole('status')).toHaveText('It may have been saved');
  await button(page, 'Check again').click();
  await expect(page.getByText('1 unchanged')).toBeVisible();
});

test('a start whose answer was lost does not bring its roll call back in the next emergency', async ({
  page,
  site,
}) => {
  await site.admin.ok.put(`/barriers/${site.barrier('North gate').id}`, {
    leavesSite: true,
  });
  await signIn(page, site, 'operator', { path: 'on-site' });
  await loseNextAnswer(page, '/roll-calls');
  await button(page, 'Start roll call').click();
  await expect(unreachable(page)).toBeVisible();
  await expectTextToFit(page);
  await expect(button(page, 'Join roll call')).toBeVisible();
  const [first] = (await site.admin.ok.get('/roll-calls')).items;
  await site.admin.ok.post(`/roll-calls/${first.id}/end`, {});

  await button(page, 'Start roll call').click();
  await expect(button(page, 'End roll call')).toBeVisible();
});

test('Delete pressed again after a lost answer ends well', async ({
  page,
  site,
}) => {
  const { id } = await site.admin.ok.post('/holidays', {
    name: 'Works outing',
    date: '2099-06-01',
  });
  await signIn(page, site, 'admin', { path: `holiday-form/${id}` });
  await loseNextAnswer(page, `/holidays/${id}`);
  await button(page, 'Delete holiday').click();
  await confirm(page, 'Delete');
  await expect(unreachable(page)).toBeVisible();
  await confirm(page, 'Delete');
  await expect(button(page, 'Menu')).toBeVisible();
});

test("a plan's picture that does not load says so clear of the map's buttons, and is tried again", async ({
  page,
  site,
}) => {
  const { id } = await site.admin.ok.post('/plans', { name: 'Yard' });
  await site.admin.ok.put(`/plans/${id}/image`, Buffer.from(DRAWING));
  await site.admin.ok.put(`/barriers/${site.barrier('North gate').id}`, {
    place: { planId: id, x: 0.5, y: 0.5 },
  });
  await page.route(/\/image/, route => route.abort());
  await signIn(page, site);
  const notice = page.getByRole('alert').filter({ hasText: 'picture' });
  // The buttons stand in a column below the menu's.
  const { x, width } = (await notice.boundingBox())!;
  expect(x + width).toBeLessThan((await button(page, 'Menu').boundingBox())!.x);
  await page.unroute(/\/image/);
  await button(page, 'Try again').click();
  await expect(notice).toBeHidden();
});

test('a double click blocks a plate once', async ({ page, site }) => {
  await signIn(page, site, 'admin', { path: 'permissions?tab=blocks' });
  await button(page, 'Block a credential').click();
  await field(page, 'Licence plate').fill('B-AB-12');
  await field(page, 'Reason').fill('Rammed the boom');
  const posts: string[] = [];
  page.on('request', request => {
    if (request.method() === 'POST') posts.push(request.url());
  });
  await button(page.getByRole('dialog'), 'Block').dblclick();
  await expect(button(page, /^Lift the block/)).toHaveCount(1);
  expect(posts).toHaveLength(1);
});

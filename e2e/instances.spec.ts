import {
  addInstance,
  button,
  confirm,
  enterLogin,
  field,
  fromMenu,
  heading,
  instanceCard,
  link,
  pin,
  switchInstance,
} from './steps/app';
import {
  expect,
  expectAccessible,
  PHONE,
  screenshot,
  signIn,
  test,
} from './support';

test('only an https address is saved, and one pasted from the console is cut down to its base', async ({
  page,
  site,
}) => {
  await page.goto(site.url);
  await button(page, 'Add instance').click();
  await field(page, 'Display name').fill('Depot');
  await field(page, 'Base URL').fill(site.url.replace('https', 'http'));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(
    'The address must start with https://',
  );
  await field(page, 'Base URL').fill('not a url');
  await expect(page.getByRole('alert')).toContainText('Enter an address like');

  await field(page, 'Base URL').fill(` ${site.url}/app/history?result=denied `);
  await button(page, 'Save').click();
  await expect(instanceCard(page, 'Depot')).toContainText('Reachable');
  await expectAccessible(page);
});

test('an instance is deleted by a swipe, or from the keyboard alone', async ({
  page,
  site,
}) => {
  await page.setViewportSize(PHONE);
  await page.goto(site.url);
  await addInstance(page, 'Depot', site.url);
  await addInstance(page, 'Harbour', site.url);

  const { y, height } = (await instanceCard(page, 'Depot').boundingBox())!;
  await page.mouse.move(300, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(60, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await screenshot(page, 'swipe', [PHONE]);
  await page.getByText('Delete', { exact: true }).first().click();
  await confirm(page, 'Delete');
  await expect(instanceCard(page, 'Depot')).toBeHidden();

  await instanceCard(page, 'Harbour').press('Enter');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await button(page, 'Back').press('Enter');
  await button(page, 'Edit Harbour').press('Enter');
  await button(page, 'Delete instance').press('Enter');
  await button(page, 'Delete').press('Enter');
  await expect(page.getByText('Add your first site')).toBeVisible();
});

test('an instance edited to another address does not take its token there', async ({
  page,
  site,
  startSite,
}) => {
  const other = await startSite({ plan: { hubs: [], groups: [] } });
  const sent: string[] = [];
  page.on('request', request => {
    if (request.url().startsWith(other.url))
      sent.push(request.headers().authorization ?? 'none');
  });
  await signIn(page, site, 'operator');
  await switchInstance(page);
  await button(page, 'Edit Test site').click();
  await field(page, 'Base URL').fill(other.url);
  await button(page, 'Save').click();
  await instanceCard(page, 'Test site').click();

  await expect(field(page, 'Email')).toHaveValue('');
  expect(new Set(sent)).toEqual(new Set(['none']));
});

test("a link waits for the sign-in, and the browser's Back, Forward and reload keep their place", async ({
  page,
  site,
}) => {
  await page.goto(`${site.url}/app/permissions`);
  await addInstance(page, 'Depot', site.url);
  await instanceCard(page, 'Depot').click();
  await enterLogin(page, site.admin.email);
  await expect(heading(page, 'Permissions')).toBeVisible();
  await button(page, 'Back').click();

  await fromMenu(page, 'Settings');
  await button(page, /^Users and roles/).click();
  await expect(page).toHaveTitle('Users and roles · Depot');
  await page.goBack();
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Users and roles')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Users and roles')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    site.admin.email,
  );
});

test('a link to a screen that the role lacks, or with a broken id, opens the map', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'service', { path: 'permissions' });
  await expect(page.locator('#announcements')).toHaveText(
    'Your role cannot open that screen.',
  );
  await expect(pin(page, 'North gate')).toBeVisible();
  await button(page, 'Menu').click();
  await expect(link(page, /^Alerts/).last()).toBeVisible();
  await expect(button(page, /^(Permissions|History|Statistics)/)).toHaveCount(
    0,
  );

  await signIn(page, site, 'admin', { path: 'user-form/not-an-id' });
  await expect(pin(page, 'North gate')).toBeVisible();
});

import {
  button,
  confirm,
  field,
  heading,
  link,
  pin,
  question,
} from './steps/app';
import {
  DESKTOP,
  expect,
  expectAccessible,
  PHONE,
  screenshot,
  signIn,
  TABLET,
  test,
} from './support';

const SIZES = [PHONE, TABLET, DESKTOP];

test('Back closes the question, then the sheet, then the screen, and Forward and reload bring the sheet back', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'admin');
  await link(page, 'History').click();
  await expect(heading(page, 'History')).toBeVisible();
  await link(page, 'Map').click();
  await page.getByRole('searchbox').fill('northgate');
  await expect(page).toHaveURL(/q=northgate/);
  await page.keyboard.press('Enter');
  const sheet = page.getByRole('dialog', { name: 'North gate', exact: true });
  await button(sheet, 'Open').click();
  await expect(question(page)).toBeVisible();

  await page.goBack();
  await expect(question(page)).toBeHidden();
  await expect(sheet).toBeVisible();
  await expect(page).toHaveURL(/barrierId=/);
  await page.goBack();
  await expect(sheet).toBeHidden();
  await page.goForward();
  await expect(sheet).toBeVisible();
  await screenshot(page, 'map-detail', SIZES);

  await page.reload();
  await expect(sheet).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('northgate');
  await page.goBack();
  await expect(sheet).toBeHidden();
  await expect(pin(page, 'North gate')).toBeVisible();
  expect((await site.admin.ok.get('/movements')).items).toEqual([]);
});

test('a list docks its record beside it, and the site can be locked from there', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'admin', { path: 'groups' });
  await button(page, 'Emergency lock').click();
  const targets = page.getByRole('dialog');
  await expect(targets).toBeVisible();
  await page.goBack();
  await expect(targets).toBeHidden();

  await button(page, /^Perimeter/).click();
  const detail = page.getByRole('dialog', { name: 'Perimeter', exact: true });
  await expect(button(detail, /^North gate/)).toBeVisible();
  await expect(button(page, 'Add group')).toBeVisible();
  await screenshot(page, 'groups', SIZES);
  await expectAccessible(page);
  await page.goBack();
  await expect(detail).toBeHidden();
  await expect(heading(page, 'Groups')).toBeVisible();
});

for (const [device, size] of Object.entries({ phone: PHONE, desktop: DESKTOP }))
  test(`on a ${device}, Forward and reload bring back a lock's sheet, unless it was dismissed or released`, async ({
    page,
    site,
  }) => {
    await page.setViewportSize(size);
    await signIn(page, site);
    await button(page, 'Emergency lock').click();
    await button(page, /^Whole site/).click();
    await confirm(page, 'Emergency lock');
    const timeline = button(page, 'Timeline and report');
    await expect(timeline).toBeVisible();
    await expect(page).toHaveURL(/lock=/);
    const address = page.url();
    // For its first 10 s, one's own lock opens its sheet by itself.
    await site.clock.skip(11_000);

    await page.goBack();
    await expect(timeline).toBeHidden();
    await expect(page).not.toHaveURL(/lock=/);
    await page.goForward();
    await expect(timeline).toBeVisible();
    await page.reload();
    await expect(timeline).toBeVisible();

    await button(page, 'Dismiss').click();
    await expect(page).not.toHaveURL(/lock=/);
    await page.reload();
    await expect(button(page, /6 of 6 secured/)).toBeVisible();
    await expect(timeline).toBeHidden();

    await site.admin.ok.post('/commands', {
      action: 'emergency_release',
      site: true,
      confirmName: site.services.settings.current().siteName,
    });
    await expect(button(page, /6 of 6 secured/)).toBeHidden();
    await page.goto(address);
    await expect(page).not.toHaveURL(/lock=/);
    await expect(pin(page, 'North gate')).toBeVisible();
    await expect(timeline).toBeHidden();
  });

test("a form that is saved beside a lock's sheet is left", async ({
  page,
  site,
}) => {
  await signIn(page, site, 'admin', { path: `user-form/${site.viewer.id}` });
  await field(page, 'Name').fill('Front desk');
  await site.operator.ok.post('/commands', {
    action: 'emergency_lock',
    site: true,
  });
  await button(page, /6 of 6 secured/).click();
  await expect(button(page, 'Timeline and report')).toBeVisible();
  await field(page, 'Name').press('Enter');
  await expect(field(page, 'Name')).toBeHidden();
});

import { button, heading, link, pin, question } from './steps/app';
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

import type { Locator, Page } from '@playwright/test';
import { officeFloor } from '../../demo/drawings/logisticsPark';
import { logisticsPark } from '../../demo/sites/logisticsPark';
import { button, confirm, pin } from '../steps/app';
import { chooseFile } from '../steps/files';
import {
  DESKTOP,
  expect,
  expectAccessible,
  NETWORK_ERRORS,
  PHONE,
  screenshot,
  signIn,
  test,
} from '../support';
import { standInForGoogle } from './googleStandIn';

async function middleOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Where a pin stands on the picture, from 0 to 1. */
async function shownPlace(page: Page, name: string) {
  const { x, y } = await middleOf(pin(page, name));
  const picture = page.getByTestId('plan-picture').filter({ visible: true });
  const box = (await picture.boundingBox())!;
  return { x: (x - box.x) / box.width, y: (y - box.y) / box.height };
}
const about = ({ x, y }: { x: number; y: number }) => ({
  x: expect.closeTo(x, 2),
  y: expect.closeTo(y, 2),
});

test('an admin uploads a floor, places one barrier by dragging and one by keyboard, and the map shows them there', async ({
  page,
  site,
  allowConsoleErrors,
}) => {
  test.slow();
  // The refused PDF, and the open plan once it is deleted.
  allowConsoleErrors(/status of 40[04]/);
  await page.setViewportSize(DESKTOP);
  await signIn(page, site, 'admin');
  await page.goto(`${site.url}/app/plans`);
  await button(page, 'Add plan').click();
  await page.getByLabel('Name', { exact: true }).fill('Ground floor');
  await chooseFile(page, 'Choose picture', 'floor.pdf', '%PDF-1.7');
  await button(page, 'Save').click();
  await expect(page.getByText(/export it as PNG or SVG first/)).toBeVisible({
    timeout: 30_000,
  });
  await chooseFile(page, 'Replace picture', 'floor.svg', officeFloor);
  await screenshot(page, 'plan-form');
  await button(page, 'Save').click();

  await button(page, 'Lobby door: On no plan').click({ timeout: 60_000 });
  const picture = page
    .getByTestId('placing-canvas')
    .getByTestId('plan-picture');
  const box = (await picture.boundingBox())!;
  const from = await middleOf(pin(page, 'Lobby door'));
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(box.x + 0.46 * box.width, box.y + 0.86 * box.height, {
    steps: 5,
  });
  await page.mouse.up();
  await expect(page.getByText('46% across, 86% down')).toBeVisible();
  expect(await picture.boundingBox()).toEqual(box);

  await button(page, 'Staff turnstile: On no plan').press('Enter');
  const start = await shownPlace(page, 'Staff turnstile');
  await page.keyboard.press('Shift+ArrowLeft');
  await page.keyboard.press('ArrowDown');
  const nudged = { x: start.x - 40 / box.width, y: start.y + 4 / box.height };
  await expect
    .poll(() => shownPlace(page, 'Staff turnstile'))
    .toEqual(about(nudged));
  await expectAccessible(page);
  await screenshot(page, 'plan-placing');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  expect(site.barrier('Lobby door').place).toBeNull();
  await button(page, 'Save places').click();
  await expect(page.getByText('The places are saved').first()).toBeVisible();
  expect(site.barrier('Staff turnstile').place).toMatchObject(about(nudged));

  await page.goto(`${site.url}/app/`);
  await expect
    .poll(() => shownPlace(page, 'Lobby door'))
    .toEqual(about({ x: 0.46, y: 0.86 }));
  await expect(pin(page, 'North gate')).toHaveCount(0);
  await button(page, '4 on no plan').click();
  await expect(pin(page, 'North gate')).toBeVisible();

  await page.goto(`${site.url}/app/plans`);
  await screenshot(page, 'plans');
  await button(page, 'Ground floor, 2 barriers').click();
  await button(page, 'Edit plan').click();
  await button(page, 'Delete plan').click();
  await confirm(page, 'Delete');
  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('an operator sees a fault on another floor and gets there by the chooser, the search or a link, with no word from Google', async ({
  page,
  startSite,
  allowConsoleErrors,
}) => {
  test.slow();
  allowConsoleErrors(NETWORK_ERRORS);
  const site = await startSite({
    plan: logisticsPark,
    env: { GOOGLE_MAPS_API_KEY: 'site-key' },
  });
  const google = await standInForGoogle(page, 'is unreachable');
  await page.setViewportSize(DESKTOP);
  await signIn(page, site);
  await expect
    .poll(() => shownPlace(page, 'North gate'))
    .toEqual(about(site.barrier('North gate').place!));
  await expect(pin(page, 'Reception door')).toHaveCount(0);

  site.machine('Reception door').setFault('Lock jammed');
  const chooser = button(page, 'Plan: Grounds. Elsewhere: Fault: 1');
  await expect(chooser).toBeVisible();
  await screenshot(page, 'plan-grounds');
  await chooser.click();
  await expectAccessible(page);
  await screenshot(page, 'plan-chooser');
  await page
    .getByRole('radio', { name: 'Offices, 2 barriers · Fault: 1' })
    .click();
  await expect(pin(page, 'Reception door', 'Fault')).toBeVisible();
  await page.reload();
  await expect(pin(page, 'Reception door', 'Fault')).toBeVisible();
  await screenshot(page, 'plan-floor');

  await page.getByLabel('Find a barrier').fill('lorry');
  await expect(pin(page, 'Lorry gate')).toBeVisible();
  await page.getByLabel('Find a barrier').fill('');
  await expect(pin(page, 'Reception door')).toBeVisible();

  await page.setViewportSize(PHONE);
  await page.goto(
    `${site.url}/app/?barrierId=${site.barrier('South gate').id}`,
  );
  await expect(pin(page, 'South gate')).toBeInViewport();
  await button(
    page.getByRole('dialog', { name: 'South gate' }),
    'Dismiss',
  ).click();
  await expect(chooser).toBeVisible();
  expect(google.requests).toEqual([]);

  await chooser.click();
  await page.getByRole('radio', { name: /^Map/ }).click();
  await expect(page.getByText('The map could not load')).toBeVisible();
  await button(page, 'Plan: Map').click();
  await page.getByRole('radio', { name: /^Grounds/ }).click();
  await expect(page.getByTestId('plan-picture')).toBeVisible();
});

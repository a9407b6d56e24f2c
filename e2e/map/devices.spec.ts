import { readFile } from 'node:fs/promises';
import { parse } from 'yaml';
import { dialBackend, SimulatedHub } from '../../hub';
import { button } from '../steps/app';
import { expect, expectAccessible, screenshot, signIn, test } from '../support';
import { openDetail } from './steps';

test('an admin adds a controller, connects its hub with the saved file, adds a barrier and replaces the key', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'admin', { path: 'controllers' });
  await expect(page.getByText('Depot hub')).toBeVisible();
  await screenshot(page, 'controllers');
  await button(page, 'Add controller').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Quay hub');
  await button(page, 'Save').click();
  const download = page.waitForEvent('download');
  await button(page, 'Save hub file').click();
  const { backend: url, key } = parse(
    await readFile(await (await download).path(), 'utf8'),
  );
  await screenshot(page, 'key');
  await expectAccessible(page);
  await button(page, 'I have saved the key').click();
  await expect(
    page.getByText('No barriers registered on this controller yet'),
  ).toBeVisible();
  await expect(page.getByText(key)).toHaveCount(0);

  const hub = new SimulatedHub({
    clock: site.clock,
    dial: dialBackend({ url, key, ca: site.ca }),
    channels: { quay: { type: 'door' } },
    identity: { model: 'Relay box', serial: 'RB-17', firmware: '2.4' },
  });
  try {
    await expect(page.getByText('RB-17')).toBeVisible();
    await button(page, 'Add barrier').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Quay door');

    await button(page, 'quay').click();
    const place = page.getByRole('textbox', { name: 'Place' });
    await place.fill('52,5');
    await button(page, 'Save').click();
    await expect(
      page.getByText('Use latitude and longitude like'),
    ).toBeVisible();
    await page
      .getByRole('group', { name: /^Site plan/ })
      .click({ position: { x: 40, y: 60 } });
    await expect(place).toHaveValue(/^52\.\d{6}, 13\.\d{6}$/);
    await screenshot(page, 'barrier-form');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(page.getByText('Closed · Door · quay')).toBeVisible();
    expect(site.barrier('Quay door')).toMatchObject({
      escapeRoute: true,
      lat: expect.closeTo(52.5, 2),
    });
    expect(site.barrier('Quay door').lng).toBeLessThan(
      site.barrier('North gate').lng,
    );
    await screenshot(page, 'controller');

    await button(page, 'Delete controller').click();
    await button(page, 'Delete').click();
    await expect(
      page.getByRole('dialog', { name: 'Delete Quay hub?' }),
    ).toContainText('Quay door');
    await button(page, 'Cancel').click();

    await button(page, 'Replace key').click();
    await button(
      page.getByRole('dialog', { name: /^Replace the key/ }),
      'Replace key',
    ).click();
    await expect(
      page.getByText('The key is shown only this once'),
    ).toBeVisible();
    await expect(page.getByText(key)).toHaveCount(0);
    await expect.poll(() => hub.connected).toBe(false);

    await button(page, 'Back').click();
    const leaving = page.getByRole('dialog', { name: /^Leave without saving/ });
    await button(leaving, 'Cancel').click();
    await button(page, 'I have saved the key').click();
    await button(page, 'Back').click();
    await expect(page.getByText('Depot hub')).toBeVisible();
  } finally {
    await hub.stop();
  }
});

test("renaming a barrier keeps its outputs and another admin's change, also past a list that failed to load, and deleting it takes it off the map", async ({
  page,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/ERR_FAILED.*schedules|409/);
  const before = site.barrier('North gate');
  await page.route(`${site.url}/schedules`, route => route.abort());
  await signIn(page, site, 'admin');
  await button(await openDetail(page, 'North gate'), 'Edit barrier').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Main gate');
  const missing = page.getByText('Choices for the next field could not be');
  await missing.scrollIntoViewIfNeeded();
  await screenshot(page, 'missing-choices');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(missing).toHaveCount(0);
  await site.admin.ok.put(`/barriers/${before.id}`, { holdSeconds: 45 });
  await button(page, 'Save').click();
  await expect(page.getByText(/: now 45/)).toBeVisible();
  await button(page, 'Save').click();
  const detail = page.getByRole('dialog', { name: 'Main gate' });
  await expect(detail).toBeVisible();
  expect(site.barrier('Main gate')).toMatchObject({
    holdSeconds: 45,
    outputs: before.outputs,
    night: before.night,
    lat: before.lat,
    channel: before.channel,
  });

  await button(detail, 'Edit barrier').click();
  await button(page, 'Delete barrier').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('button', { name: /, Closed$/ })).toHaveCount(5);
  await expect(detail).toHaveCount(0);
});

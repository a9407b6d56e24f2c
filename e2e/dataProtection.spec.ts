import { readFileSync } from 'node:fs';
import { v7 } from 'uuid';
import { DAY } from '../domain/time';
import { button, confirm, field, fromMenu } from './steps/app';
import { movements, permit } from './steps/permissions';
import { expect, expectAccessible, screenshot, signIn, test } from './support';

const PLATE_READ = {
  method: 'anpr',
  direction: 'in',
  value: 'B-XY-123',
} as const;

test("an admin previews, exports and erases a holder's data, and spares a namesake", async ({
  page,
  site,
}) => {
  await permit(site, 'Delivery van 4', [
    { method: 'plate', value: 'B-XY-123' },
  ]);
  const namesake = await permit(site, 'Delivery Van 4', [
    { method: 'plate', value: 'HH-KL-105' },
  ]);
  await site.present('North gate', PLATE_READ);
  await site.operator.ok.post('/commands', {
    action: 'open',
    barrierId: site.barrier('South gate').id,
    note: 'Let B XY 123 out, the van',
  });
  await signIn(page, site, 'admin', { path: 'data-protection' });
  await field(page, 'Name or credential').fill('delivery van 4');
  await button(page, 'Find').click();
  await expect(page.getByText('1 movement')).toBeVisible();
  await expect(page.getByText('Mentioned in 1 note')).toBeVisible();
  await page
    .getByRole('switch', { name: 'Include Delivery Van 4', exact: true })
    .click();
  await page.getByRole('switch', { name: /^Include Let B XY/ }).click();
  await screenshot(page, 'data-protection');
  await expectAccessible(page);

  const downloading = page.waitForEvent('download');
  await button(page, 'Export').click();
  expect(
    JSON.parse(readFileSync(await (await downloading).path(), 'utf8')),
  ).toMatchObject({
    permissions: [{ holderName: 'Delivery van 4' }],
    movements: [{ plate: 'B-XY-123', barrierName: 'North gate' }],
    notes: ['Let B XY 123 out, the van'],
  });

  await button(page, 'Erase').click();
  await expect(
    page.getByText('This deletes 1 permission and makes 1 movement anonymous'),
  ).toBeVisible();
  await screenshot(page, 'data-protection-erase');
  await confirm(page, 'Erase');
  await expect(page.getByText(/^Erased/)).toBeVisible();
  expect(await movements(site)).toMatchObject([
    { note: 'Let […] out, the […]' },
    { holderName: null, plate: null, result: 'granted' },
  ]);
  expect((await site.admin.ok.get('/permissions')).items).toMatchObject([
    { id: namesake.id },
  ]);
  expect(page.url()).not.toContain('van');
});

test('a similar name is offered switched off, and a ban outlasts the erasure if the admin keeps it', async ({
  page,
  site,
}) => {
  await permit(site, 'Night baker (van)', [
    { method: 'plate', value: 'B-XY-123' },
  ]);
  await site.admin.ok.post('/blocks', {
    method: 'plate',
    value: 'B-XY-123',
    reason: 'Rammed the arm',
  });
  await signIn(page, site, 'admin', { path: 'data-protection' });
  await field(page, 'Name or credential').fill('Night baker');
  await button(page, 'Find').click();
  await expect(button(page, 'Erase')).toBeDisabled();
  await page.getByRole('switch', { name: 'Include Night baker (van)' }).click();
  await page.getByRole('switch', { name: 'Keep blocks in force' }).click();
  await screenshot(page, 'data-protection-similar');
  await button(page, 'Erase').click();
  await confirm(page, 'Erase');
  await expect(page.getByText('Erased.')).toBeVisible();
  expect((await site.admin.ok.get('/permissions')).items).toEqual([]);
  expect((await site.admin.ok.get('/blocks')).items).toHaveLength(1);
});

test("an erased name leaves another desk's open history", async ({
  page,
  site,
}) => {
  await permit(site, 'Delivery van 4', [
    { method: 'plate', value: 'B-XY-123' },
  ]);
  await site.present('North gate', PLATE_READ);
  await signIn(page, site, 'viewer', { path: 'history' });
  await expect(page.getByText('Delivery van 4').last()).toBeVisible();
  await site.admin.ok.post('/privacy/erase', {
    by: 'name',
    value: 'Delivery van 4',
  });
  await expect(page.getByText('Delivery van 4')).toHaveCount(0);
});

test('shortening the retention first says how much will go', async ({
  page,
  site,
}) => {
  for (const days of [40, 35, 5]) {
    await site.services.access.decide(
      site.barrier('North gate'),
      { id: v7(), ...PLATE_READ },
      site.clock.now() - days * DAY,
    );
  }
  await signIn(page, site, 'admin', { path: 'settings/site' });
  await field(page, 'Keep history for (days)').fill('30');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(
    /for good: 2 movements\./,
  );
  await screenshot(page, 'retention');
  expect(await movements(site)).toHaveLength(3);
  await confirm(page, 'Delete older records');
  await expect.poll(() => movements(site)).toHaveLength(1);
});

test('the browser stores no personal data after use, and keeps nothing of the site after sign-out', async ({
  page,
  context,
  site,
}) => {
  await permit(site, 'Delivery van 4', [
    { method: 'plate', value: 'B-XY-123' },
  ]);
  await site.admin.ok.post('/recipients', {
    channel: 'sms',
    address: '+491701234567',
    severities: ['critical'],
  });
  await site.present('North gate', PLATE_READ);
  const cacheable: string[] = [];
  page.on('response', response => {
    const { 'content-type': type, 'cache-control': caching } =
      response.headers();
    if (
      type?.includes('json') &&
      !caching?.includes('no-store') &&
      !response.url().endsWith('/health')
    )
      cacheable.push(response.url());
  });

  await signIn(page, site, 'admin');
  for (const screen of ['History', 'Permissions']) {
    await fromMenu(page, screen);
    await expect(
      page
        .getByText(/Delivery van 4|B-XY-123/)
        .filter({ visible: true })
        .first(),
    ).toBeVisible();
    await button(page, 'Back').click();
  }
  await fromMenu(page, 'Alerts');
  await button(page, 'Alert recipients').click();
  await expect(page.getByText('+491701234567')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  const PERSONAL = /Delivery van|XY-?123|1701234567|Site admin|North gate/;
  const lasting = async () =>
    JSON.stringify([
      await context.storageState({ indexedDB: true }),
      await page.evaluate('caches.keys()'),
    ]);
  const ofTheTab = () =>
    page.evaluate(() => JSON.stringify([sessionStorage, history.state]));
  expect(await lasting()).toContain('Test site');
  for (const secret of [PERSONAL, site.admin.email, site.admin.token])
    expect(await lasting()).not.toMatch(secret);
  expect(await ofTheTab()).not.toMatch(PERSONAL);
  expect(cacheable).toEqual([]);

  await fromMenu(page, 'Settings');
  await button(page, /^Sign out/).click();
  await confirm(page, 'Sign out');
  await expect(button(page, 'Add instance')).toBeVisible();
  expect(await ofTheTab()).not.toContain(site.admin.token);
  expect(await page.content()).not.toMatch(PERSONAL);
});

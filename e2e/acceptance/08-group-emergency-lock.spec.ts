import { expect, screenshot, signIn, test } from '../support';

const MEMBERS = ['North gate', 'South gate', 'Yard bollard'];

test('8. A group emergency lock turns its pins red, denies a valid tag, and is released by typing its name', async ({
  page,
  otherPage,
  site,
}) => {
  await site.admin.ok.post('/permissions', {
    holderName: 'Night shift badge 12',
    holderKind: 'person',
    credentials: [{ method: 'rfid', value: '040BA906' }],
    targets: [site.group('Perimeter').id],
    validFrom: '2020-01-01T00:00:00Z',
    weeklyWindows: [],
  });
  const presentTag = () =>
    site.present('North gate', {
      method: 'rfid',
      direction: 'in',
      value: '040BA906',
    });
  await signIn(otherPage, site, 'viewer');
  await signIn(page, site, 'operator');

  await page.getByRole('button', { name: 'Emergency lock' }).click();
  await screenshot(page, 'emergency-targets');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Perimeter/ })
    .click();
  await page
    .getByRole('dialog', { name: 'Emergency lock Perimeter?' })
    .getByRole('button', { name: 'Emergency lock' })
    .click();

  for (const name of MEMBERS) {
    await expect(
      otherPage.getByRole('button', {
        name: new RegExp(`^${name}, Emergency locked`),
      }),
    ).toBeVisible();
  }
  await expect(
    otherPage.getByRole('button', { name: /^Lobby door, Closed/ }),
  ).toBeVisible();
  await expect(
    otherPage.getByRole('button', {
      name: /Emergency lock: Perimeter.*3 of 3 secured/,
    }),
  ).toBeVisible();
  await screenshot(otherPage, 'emergency-watcher');
  await otherPage.getByRole('button', { name: 'Silence the alarm' }).click();
  await expect(
    page.getByRole('button', { name: 'Silence the alarm' }),
  ).toHaveCount(0);

  expect(await presentTag()).toBe(false);
  const sheet = page.getByRole('dialog', { name: 'Perimeter', exact: true });
  await expect(
    sheet.getByRole('button', {
      name: /Night shift badge 12.*Denied: emergency lock/,
    }),
  ).toBeVisible();
  expect(site.machine('North gate').position).toBe('closed');

  await sheet.getByRole('button', { name: 'Release' }).click();
  const release = page.getByRole('dialog', {
    name: 'Release the emergency lock on Perimeter?',
  });
  await release.getByRole('button', { name: 'Continue' }).click();
  await release.getByRole('textbox').fill('Perim');
  await expect(release.getByRole('button', { name: 'Release' })).toBeDisabled();
  await screenshot(page, 'emergency-typed-name');
  await release.getByRole('textbox').fill('Perimeter');
  await release.getByRole('button', { name: 'Release' }).click();

  await expect(
    sheet.getByText('The emergency lock is released.'),
  ).toBeVisible();
  await expect(
    otherPage.getByRole('button', { name: /^North gate, Closed/ }),
  ).toBeVisible();
  await expect(otherPage.getByText('Emergency lock: Perimeter')).toHaveCount(0);
  expect(await presentTag()).toBe(true);
});

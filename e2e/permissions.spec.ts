import { execFileSync } from 'node:child_process';
import { button, confirm, field, heading } from './steps/app';
import {
  beginPermission,
  movements,
  permit,
  savedPermissions,
} from './steps/permissions';
import { expect, expectAccessible, screenshot, signIn, test } from './support';

test('the shared QR image is read by a scanner, and its value opens the barrier', async ({
  page,
  site,
}, info) => {
  await signIn(page, site, 'admin', { path: 'permissions' });
  await beginPermission(page, 'Visitor pass 7', 'QR code', 'Group: Perimeter');
  await button(page, 'Save').click();
  const download = page.waitForEvent('download');
  await button(page, 'Share image').click();
  const image = info.outputPath('code.png');
  await (await download).saveAs(image);
  await screenshot(page, 'qr');

  const value = execFileSync(
    'zbarimg',
    ['--quiet', '--raw', '--nodbus', image],
    { encoding: 'utf8' },
  ).trim();
  await site.present('South gate', { method: 'qr', direction: 'in', value });
  await expect.poll(() => site.machine('South gate').position).toBe('open');

  // An edit keeps the code that was already handed out.
  await button(page, 'Done').click();
  await button(page, /^Visitor pass 7/).click();
  await button(page, 'Edit').click();
  await field(page, 'Holder name').fill('Visitor pass 8');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Say what the new name means',
  );
  await screenshot(page, 'rename');
  await page.getByRole('radio', { name: 'Another person' }).click();
  await button(page, 'Save').click();
  await expect(
    page.getByRole('dialog', { name: 'Visitor pass 8' }),
  ).toBeVisible();
  expect(await savedPermissions(site)).toMatchObject([
    { credentials: [{ value }] },
  ]);
});

test('a duplicate names the permission that has it, and leads there and back', async ({
  page,
  site,
}) => {
  await permit(site, 'Night shift badge 12', [
    { method: 'rfid', value: '040BA906' },
  ]);
  await signIn(page, site, 'admin', { path: 'permissions' });
  await beginPermission(page, 'Day shift badge 3', 'RFID tag');
  await field(page, 'Tag ID').fill('04:0b:a9:06');
  await button(page, 'Save').click();
  await expect(page.getByText('Night shift badge 12 has it.')).toBeVisible();
  await screenshot(page, 'duplicate');

  await button(page, 'Open that permission').click();
  await expect(field(page, 'Holder name')).toHaveValue('Night shift badge 12');
  await button(page, 'Back').click();
  await expect(field(page, 'Holder name')).toHaveValue('Day shift badge 3');
  expect(await savedPermissions(site)).toHaveLength(1);
});

test('a lost tag is revoked alone, and later the whole permission', async ({
  page,
  site,
}) => {
  await permit(
    site,
    'Night shift badge 12',
    [
      { method: 'rfid', value: '040BA906' },
      { method: 'pin', value: '4821' },
      { method: 'qr' },
    ],
    {
      weeklyWindows: [0, 1, 2, 3, 4, 5, 6].map(day => ({
        day,
        start: '00:00',
        end: '00:00',
      })),
    },
  );
  await permit(
    site,
    'Delivery van 4',
    [{ method: 'plate', value: 'B-XY-123' }],
    { validTo: '2021-01-01T00:00:00Z' },
  );
  await signIn(page, site, 'admin', { path: 'permissions' });
  await expect(button(page, /^Delivery van 4/)).toContainText('Expired');
  await screenshot(page, 'permissions');
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('040b');
  await expect(button(page, /^Delivery van 4/)).toBeHidden();

  await button(page, /^Night shift badge 12/).click();
  await button(page, 'Revoke 040BA906').click();
  await confirm(page, 'Revoke');
  await expect(button(page, 'Restore 040BA906')).toBeVisible();
  await screenshot(page, 'permission-sheet');
  await site.present('North gate', {
    method: 'rfid',
    direction: 'in',
    value: '040BA906',
  });
  await expect
    .poll(() => movements(site))
    .toMatchObject([
      { reasonCode: 'revoked', holderName: 'Night shift badge 12' },
    ]);
  await site.present('North gate', {
    method: 'pin',
    direction: 'in',
    value: '4821',
  });
  await expect.poll(() => site.machine('North gate').position).toBe('open');

  await button(page, 'Revoke permission').click();
  await confirm(page, 'Revoke');
  await expect(button(page, 'Restore permission')).toBeVisible();
  expect(await savedPermissions(site)).toMatchObject([
    { revoked: false },
    { revoked: true },
  ]);
});

test('a half-entered or early end is refused, and a weekly window is saved for each of its days', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'admin', { path: 'permissions' });
  await beginPermission(page, 'Bakery van', 'Plate');
  await field(page, 'Licence plate').fill('B-BK-1');
  await field(page, 'Valid to: time').fill('12:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a date and a time');
  await field(page, 'Valid to: date').fill('2020-01-01');
  await expect(page.getByRole('alert')).toHaveText(
    'The end must come after the start',
  );
  await button(page, 'Clear Valid to').click();

  await button(page, 'Add time window').click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await field(page, 'Start').fill('22:00');
  await field(page, 'End').fill('05:30');
  await screenshot(page, 'window-dialog');
  await button(page, 'Done').click();
  await page.getByText('Mon–Thu 22:00–05:30').scrollIntoViewIfNeeded();
  await screenshot(page, 'windows');
  await button(page, 'Save').click();

  await expect
    .poll(() => savedPermissions(site))
    .toMatchObject([
      {
        validTo: null,
        weeklyWindows: [1, 2, 3, 4].map(day => ({
          day,
          start: '22:00',
          end: '05:30',
        })),
      },
    ]);
});

test('renaming a holder does not undo an end date that another admin has set meanwhile', async ({
  page,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/409/);
  const { id } = await permit(site, 'Van 4', [
    { method: 'plate', value: 'B-XY-123' },
    { method: 'pin', value: '4711' },
  ]);
  await signIn(page, site, 'admin', { path: `permission-form/${id}` });
  await field(page, 'Holder name').fill('Van 5');
  await page.getByRole('radio', { name: 'A correction' }).click();
  const validTo = '2021-01-01T00:00:00.000Z';
  const { version } = await site.admin.ok.put(`/permissions/${id}`, {
    validTo,
  });
  await button(page, 'Save').click();
  await expect(page.getByText(/Valid to: now .*2021/)).toBeVisible();
  const saving = page.waitForRequest(request => request.method() === 'PUT');
  await button(page, 'Save').click();
  expect((await saving).postDataJSON()).toEqual({
    holderName: 'Van 5',
    nameChange: 'correction',
    version,
  });
  await expect
    .poll(() => savedPermissions(site))
    .toMatchObject([{ holderName: 'Van 5', validTo }]);
});

test("the browser's Back asks before it drops what was typed", async ({
  page,
  site,
}) => {
  await signIn(page, site, 'admin', { path: 'permissions' });
  await beginPermission(page, 'Bakery van', 'Plate');
  await page.goBack();
  await confirm(page, 'Keep editing');
  await expect(field(page, 'Holder name')).toHaveValue('Bakery van');
  await expect(page).toHaveURL(/permission-form$/);

  await button(page, 'Back').click();
  await confirm(page, 'Discard');
  await expect(heading(page, 'Permissions')).toBeVisible();
  await expect(page).toHaveURL(/permissions$/);
});

test('an operator reads permissions, without tag ids or any way to change them', async ({
  page,
  site,
}) => {
  await permit(site, 'Night shift badge 12', [
    { method: 'rfid', value: '040BA906' },
  ]);
  await signIn(page, site, 'operator', { path: 'permissions' });
  await button(page, /^Night shift badge 12/).click();
  await expect(page.getByRole('dialog')).toContainText('RFID tag');
  await expect(
    page.getByRole('button', { name: /Add permission|Edit|Revoke/ }),
  ).toHaveCount(0);
  expect(await page.content()).not.toContain('040BA906');
});

test('typing the replacement for a lost tag admits the new one and keeps the lost one revoked', async ({
  page,
  site,
}) => {
  const { id } = await permit(site, 'Van 4', [
    { method: 'rfid', value: 'LOST01', revoked: true },
  ]);
  await signIn(page, site, 'admin', { path: `permission-form/${id}` });
  await page.getByLabel('Credential 1').getByRole('textbox').fill('NEW02');
  await expect(page.getByText(/A new value is a new credential/)).toBeVisible();
  await screenshot(page, 'permission-replacement');
  await button(page, 'Save').click();
  await expect
    .poll(() => savedPermissions(site))
    .toMatchObject([
      {
        credentials: [
          { value: 'NEW02', revoked: false },
          { value: 'LOST01', revoked: true },
        ],
      },
    ]);
});

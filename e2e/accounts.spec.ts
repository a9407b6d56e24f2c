import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import {
  addInstance,
  button,
  confirm,
  enterLogin,
  field,
  fromMenu,
  heading,
  instanceCard,
  pin,
} from './steps/app';
import {
  expect,
  expectAccessible,
  PASSWORD,
  screenshot,
  signIn,
  test,
} from './support';

async function shownSecret(page: Page) {
  return (
    await page.getByText(/^([A-Z2-7]{4} ){4,}[A-Z2-7]+$/).innerText()
  ).replaceAll(' ', '');
}

function oathtool(secret: string, secondsAhead = 0) {
  const now = `@${Math.floor(Date.now() / 1000) + secondsAhead}`;
  return execFileSync(
    'oathtool',
    ['--totp', '--base32', '--now', now, secret],
    { encoding: 'utf8' },
  ).trim();
}

async function enterCode(page: Page, code: string) {
  await field(page, 'One-time code').fill(code);
  await field(page, 'One-time code').press('Enter');
}

test('a user enrols in Settings, and then signs in with a fresh code from oathtool', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'operator', { path: 'settings' });
  await button(page, /^One-time codes/).click();
  await field(page, 'Your password').fill(PASSWORD);
  await button(page, 'Set up codes').click();
  const secret = await shownSecret(page);
  await screenshot(page, 'enrol');
  const first = oathtool(secret);
  await enterCode(page, first);
  await expect(button(page, 'One-time codes On')).toBeVisible();

  await button(page, 'Sign out').click();
  await confirm(page, 'Sign out');
  await expect
    .poll(async () => (await site.operator.get('/auth/me')).status)
    .toBe(401);
  await instanceCard(page, 'Test site').click();
  await enterLogin(page, site.operator.email);
  await enterCode(page, first);
  await expect(page.getByRole('alert')).toHaveText(
    'That code is wrong or was already used',
  );
  await enterCode(page, oathtool(secret, 30));
  await expect(pin(page, 'North gate')).toBeVisible();
});

test('where codes are required, a user without them enrols while signing in, and an admin can reset them', async ({
  page,
  otherPage,
  site,
}) => {
  await signIn(otherPage, site, 'admin', { path: 'settings/site' });
  await otherPage
    .getByRole('switch', { name: 'Require one-time codes' })
    .click();
  await button(otherPage, 'Save').click();
  await fromMenu(otherPage, 'Settings');

  await page.goto(site.url);
  await addInstance(page, 'Depot', site.url);
  await instanceCard(page, 'Depot').click();
  await enterLogin(page, site.operator.email);
  await enterCode(page, oathtool(await shownSecret(page)));
  await expect(pin(page, 'North gate')).toBeVisible();

  await button(otherPage, /^Users and roles/).click();
  await button(otherPage, /^Desk 2.*One-time codes are on/).click();
  await button(otherPage, 'Edit user').click();
  await button(otherPage, 'Reset one-time codes').click();
  await confirm(otherPage, 'Reset');
  await expect(button(otherPage, 'Reset one-time codes')).toBeHidden();
  expect(
    (await site.admin.ok.get(`/users/${site.operator.id}`)).hasOneTimeCodes,
  ).toBe(false);
});

test('a user who is disabled at the desk is returned to Sign-in at once, and told why', async ({
  page,
  otherPage,
  site,
}) => {
  await signIn(otherPage, site, 'operator');
  await signIn(page, site, 'admin', { path: 'users' });
  await button(page, /^Desk 2/).click();
  const detail = page.getByRole('dialog', { name: 'Desk 2' });
  await expect(detail).toContainText('Sends commands');
  await screenshot(page, 'users');
  await button(detail, 'Edit user').click();
  await page.getByRole('switch', { name: 'Can sign in' }).press('Space');
  await screenshot(page, 'user-form');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, /^Desk 2/)).toContainText('Disabled');
  await expect(detail).toContainText('Disabled');

  await expect(otherPage.getByRole('alert')).toHaveText(
    'Your sign-in has ended. Sign in again.',
  );
  await expect(otherPage.getByText('North gate')).toHaveCount(0);
  await enterLogin(otherPage, site.operator.email);
  await expect(otherPage.getByRole('alert')).toContainText(
    'This account is disabled',
  );
});

test('an admin adds a user, is told of a taken address, and cannot give up the last admin role', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'admin', { path: 'users' });
  await button(page, 'Add user').click();
  await field(page, 'Email').fill(site.operator.email);
  await field(page, 'Password').fill('gatehouse key 3');
  await page.getByRole('radio', { name: 'Operator' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Another user has this email address',
  );
  await field(page, 'Email').fill('Desk3@example.org ');
  await button(page, 'Save').click();
  await expect(button(page, /^desk3@example.org/)).toBeVisible();
  expect(
    await site.anonymous.ok.post('/auth/login', {
      email: 'desk3@example.org',
      password: 'gatehouse key 3',
    }),
  ).toMatchObject({ role: 'operator' });

  await button(page, /^Site admin/).click();
  await button(page, 'Edit user').click();
  await page.getByRole('radio', { name: 'Viewer' }).click();
  await button(page, 'Save').click();
  await button(page, 'Change my role').click();
  await expect(page.getByRole('alert')).toContainText('This is the last admin');
});

test('a password is changed, and the language survives a reload', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'admin');
  await button(page, 'Menu').click();
  await screenshot(page, 'menu');
  await expectAccessible(page);
  await button(page, /^Settings/).click();
  await screenshot(page, 'settings');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');

  await button(page, 'Passwort ändern').click();
  await field(page, 'Aktuelles Passwort').fill('not the password');
  await field(page, 'Neues Passwort').fill('a longer one now');
  await button(page, 'Speichern').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Das ist nicht Ihr Passwort',
  );
  await field(page, 'Aktuelles Passwort').fill(PASSWORD);
  await button(page, 'Speichern').click();
  await expect(heading(page, 'Einstellungen')).toBeVisible();
  expect(
    (
      await site.anonymous.post('/auth/login', {
        email: site.admin.email,
        password: 'a longer one now',
      })
    ).status,
  ).toBe(200);

  await button(page, 'Lizenzen Dritter').click();
  await screenshot(page, 'licences');
  await page.getByRole('row', { name: /MIT$/ }).first().click();
  await expect(page.getByRole('dialog')).toContainText(
    'Permission is hereby granted',
  );
});

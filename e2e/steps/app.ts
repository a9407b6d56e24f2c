import type { Locator, Page } from '@playwright/test';
import { expect, PASSWORD } from '../support';

export const button = (
  within: Pick<Page, 'getByRole'>,
  name: string | RegExp,
) => within.getByRole('button', { name, exact: true });
/** An entry of the rail. */
export const link = (page: Page, name: string | RegExp) =>
  page.getByRole('navigation').getByRole('link', { name, exact: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
/** A barrier's pin or row, by its name and the start of what follows it. */
export const pin = (page: Page, name: string, state = '') =>
  page.getByRole('button', { name: new RegExp(`^${name}, ${state}`) });
export const instanceCard = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name} `) });

export async function addInstance(
  page: Page,
  name: string,
  url: string,
  type: 'Cloud' | 'On-premises' = 'Cloud',
) {
  await button(page, 'Add instance').click();
  await field(page, 'Display name').fill(name);
  await field(page, 'Base URL').fill(url);
  await page.getByRole('radio', { name: type }).click();
  await button(page, 'Save').click();
  await expect(instanceCard(page, name)).toBeVisible();
}

export async function enterLogin(
  page: Page,
  email: string,
  password = PASSWORD,
) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

export async function fromMenu(page: Page, entry: string) {
  await button(page, 'Menu').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${entry}`) })
    .click();
}

/** The confirmation, which is the only dialog whose title asks something. */
export const question = (page: Page) =>
  page.getByRole('dialog', { name: /\?$/ });

export const confirm = (page: Page, label: string) =>
  button(question(page), label).click();

export async function switchInstance(page: Page) {
  await fromMenu(page, 'Settings');
  await button(page, /^Switch instance/).click();
}

/** Tabs until the control has the focus, and presses Enter. */
export async function pressByKeyboard(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  for (let tabs = 0; tabs < 60; tabs++) {
    if (await control.and(page.locator(':focus')).count())
      return page.keyboard.press('Enter');
    await page.keyboard.press('Tab');
  }
  throw new Error('The keyboard never reached it');
}

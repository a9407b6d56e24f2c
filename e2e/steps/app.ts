import type { Page } from '@playwright/test';
import { expect, PASSWORD } from '../support';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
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

export async function confirm(page: Page, label: string) {
  await page
    .getByRole('dialog', { name: /\?$/ })
    .getByRole('button', { name: label, exact: true })
    .click();
}

export async function switchInstance(page: Page) {
  await fromMenu(page, 'Settings');
  await button(page, /^Switch instance/).click();
}

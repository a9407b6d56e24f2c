import type { Page } from '@playwright/test';

/** A barrier's pin or row, by its name and the start of what follows it. */
export const pin = (page: Page, name: string, state = '') =>
  page.getByRole('button', { name: new RegExp(`^${name}, ${state}`) });

export async function openDetail(page: Page, name: string) {
  await pin(page, name).click();
  return page.getByRole('dialog', { name, exact: true });
}

export const button = (within: Pick<Page, 'getByRole'>, name: string) =>
  within.getByRole('button', { name, exact: true });

/** Presses a command's button in the open detail, and confirms. */
export async function command(page: Page, word: string, name: string) {
  await button(page.getByRole('dialog', { name, exact: true }), word).click();
  await button(
    page.getByRole('dialog', { name: `${word} ${name}?` }),
    word,
  ).click();
}

import type { Page } from '@playwright/test';
import { button, pin } from '../steps/app';

export async function openDetail(page: Page, name: string) {
  await pin(page, name).click();
  return page.getByRole('dialog', { name, exact: true });
}

/** Presses a command's button in the open detail, and confirms. */
export async function command(page: Page, word: string, name: string) {
  await button(page.getByRole('dialog', { name, exact: true }), word).click();
  await button(
    page.getByRole('dialog', { name: `${word} ${name}?` }),
    word,
  ).click();
}

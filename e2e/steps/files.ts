import type { Page } from '@playwright/test';
import { button } from './app';

export async function chooseFile(
  page: Page,
  label: string,
  name: string,
  text: string,
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  });
}

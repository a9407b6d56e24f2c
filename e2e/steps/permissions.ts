import type { Page } from '@playwright/test';
import type { Site } from '../support';
import { button, field } from './app';

/** Opens the form from the list, and fills in what every permission needs. */
export async function beginPermission(
  page: Page,
  holder: string,
  method: string,
  target = 'North gate',
) {
  await button(page, 'Add permission').click();
  await field(page, 'Holder name').fill(holder);
  await field(page, 'Method').selectOption({ label: method });
  await page.getByRole('checkbox', { name: target }).click();
}

export function permit(
  site: Site,
  holderName: string,
  credentials: object[],
  more: object = {},
) {
  return site.admin.ok.post('/permissions', {
    holderName,
    holderKind: 'person',
    credentials,
    targets: [site.barrier('North gate').id],
    validFrom: '2020-01-01T00:00:00Z',
    ...more,
  });
}

export const savedPermissions = async (site: Site) =>
  (await site.admin.ok.get('/permissions')).items;
export const movements = async (site: Site) =>
  (await site.admin.ok.get('/movements')).items;

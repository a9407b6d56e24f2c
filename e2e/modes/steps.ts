import type { Page } from '@playwright/test';
import { clockTimeOf } from '../../domain/siteTime';
import { HOUR } from '../../domain/time';
import { signIn, type Site } from '../support';

export const NORTH = 'North gate';

export function openSwitches(
  page: Page,
  site: Site,
  role: Parameters<typeof signIn>[2] = 'operator',
) {
  return signIn(page, site, role, {
    path: `night-and-outputs/${site.barrier(NORTH).id}`,
  });
}

export function toggle(page: Page, name: string) {
  return page.getByRole('switch', { name, exact: true });
}

export function relay(site: Site, name: string, barrier = NORTH) {
  return site.machine(barrier).relays()[name];
}

export function inHours(site: Site, hours: number) {
  return clockTimeOf(site.clock.now() + hours * HOUR, 'Europe/Berlin');
}

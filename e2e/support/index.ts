import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import type { Role } from '../../domain/roles';
import { savedLogin, type LoginOptions } from './savedLogin';
import { startSite, type Site, type SiteOptions } from './site';

export { PASSWORD } from '../../__tests__/support/backend';
export { barrierPlan, type Site } from './site';
export { expect };

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 820, height: 1180 };
export const DESKTOP = { width: 1440, height: 900 };

/** Chromium logs each refused request, which for these statuses is the product at work. */
const REFUSAL = /responded with a status of (400|401|403|409|429)/;
/** What Chromium logs when a test has cut the network or stopped a backend. */
export const NETWORK_ERRORS = /net::ERR_|WebSocket connection to/;

interface Fixtures {
  startSite(options?: SiteOptions): Promise<Site>;
  site: Site;
  /** Any other error in any page's console fails the test. */
  allowConsoleErrors(pattern: RegExp): void;
  /** A page in a browser of its own, for a second user. */
  otherPage: Page;
}

const errorsOf = new WeakMap<object, string[]>();

function watchConsole(page: Page) {
  const errors = errorsOf.get(base.info())!;
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error')
      errors.push(`${message.text()} (${message.location().url})`);
  });
}

export const test = base.extend<Fixtures>({
  startSite: async ({}, use) => {
    const sites: Site[] = [];
    await use(async options => {
      const site = await startSite(options);
      sites.push(site);
      return site;
    });
    await Promise.all(sites.map(site => site.stop()));
  },

  site: async ({ startSite: start }, use) => use(await start()),

  // It needs startSite, so that the verdict falls before the backends stop.
  allowConsoleErrors: [
    async ({ page, startSite: _sites }, use, info) => {
      const allowed = [REFUSAL];
      const errors: string[] = [];
      errorsOf.set(info, errors);
      watchConsole(page);
      await use(pattern => void allowed.push(pattern));
      expect(
        errors.filter(error => !allowed.some(pattern => pattern.test(error))),
        "errors in the browser's console",
      ).toEqual([]);
    },
    { auto: true },
  ],

  otherPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    watchConsole(page);
    await use(page);
    await context.close();
  },
});

/** Opens the console at `path`, as on a device where this role has signed in before. */
export async function signIn(
  page: Page,
  site: Site,
  role: Role = 'operator',
  { path = '', ...options }: LoginOptions & { path?: string } = {},
) {
  // Storage can be written only from a page of the console's origin.
  const blank = `${site.url}/blank`;
  await page.route(
    blank,
    route =>
      route.fulfill({
        contentType: 'text/html',
        body: '<link rel="icon" href="data:,">',
      }),
    { times: 1 },
  );
  await page.goto(blank);
  await page.evaluate(
    ({ plain, secret }) => {
      sessionStorage.clear();
      Object.assign(localStorage, plain);
      Object.assign(sessionStorage, secret);
    },
    savedLogin(site.url, site[role], options),
  );
  const live = page
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'));
  await page.goto(`${site.url}/app/${path}`);
  await live;
}

export async function expectAccessible(page: Page) {
  // Text that is still fading in would be measured at half its contrast.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(
      violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(
            node => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`,
          ),
        ),
    ).toEqual([]);
  }).toPass({ timeout: 15_000 });
}

/** With SCREENSHOTS set to a folder, saves NAME-WIDTH.png there for a person to look at. */
export async function screenshot(
  page: Page,
  name: string,
  sizes = [PHONE, DESKTOP],
) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const before = page.viewportSize()!;
  for (const size of sizes) {
    await page.setViewportSize(size);
    await page.waitForTimeout(500);
    await page.screenshot({ path: join(folder, `${name}-${size.width}.png`) });
  }
  await page.setViewportSize(before);
}

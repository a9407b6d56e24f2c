import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, signIn, test } from './support';

test('a browser refuses the private CA until it is installed, and then runs the console and its live link', async ({
  site,
  playwright,
  launchOptions,
}, testInfo) => {
  // Chromium reads its CAs from the NSS database in its home folder, so the machine's own stay as they are.
  const home = testInfo.outputPath('home');
  const database = path.join(home, '.pki/nssdb');
  mkdirSync(database, { recursive: true });
  const certutil = (...args: string[]) =>
    execFileSync('certutil', ['-d', `sql:${database}`, ...args]);
  certutil('-N', '--empty-password');
  async function withStrictBrowser(use: (page: Page) => Promise<void>) {
    const browser = await playwright.chromium.launch({
      ...launchOptions,
      env: { ...process.env, HOME: home },
    });
    try {
      await use(await browser.newPage({ ignoreHTTPSErrors: false }));
    } finally {
      await browser.close();
    }
  }

  await withStrictBrowser(page =>
    expect(page.goto(`${site.url}/app/`)).rejects.toThrow(
      'ERR_CERT_AUTHORITY_INVALID',
    ),
  );

  certutil('-A', '-n', 'Barrier Access', '-t', 'C,,', '-i', site.caFile);
  await withStrictBrowser(async page => {
    await signIn(page, site, 'operator', { path: 'alerts' });
    await expect(page.getByText('No alerts')).toBeVisible();
    site.machine('South gate').setFault('Motor overheated');
    await expect(page.getByText('South gate: Motor overheated')).toBeVisible();
  });
});

import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { Page } from '@playwright/test';
import { run } from '../__tests__/support/command';
import {
  expect,
  expectAccessible,
  NETWORK_ERRORS,
  screenshot,
  test,
} from './support';

const COMMAND = resolve('dist/barrier-access.mjs');
const FIRST_LOAD_BYTES = 700_000;

let dataDir: string;
let demo: Awaited<ReturnType<typeof startDemo>>;

async function startDemo(...options: string[]) {
  const program = run(COMMAND, ['demo', ...options], {
    PORT: '0',
    DATA_DIR: dataDir,
    // A real installation's settings, which the demo must leave alone.
    HOST: '0.0.0.0',
    DATABASE_URL: 'postgres://127.0.0.1:1/real',
  });
  const [, cloud, onPremises, password] = await program.says(
    /Console +(\S+)\/app\/[^]*Console +(\S+)\/app\/[^]*Password: (\S+)[^]*Ctrl\+C/,
  );
  return {
    ...program,
    cloud: cloud!,
    onPremises: onPremises!,
    password: password!,
  };
}

async function signInAsTheWelcomeSays(page: Page) {
  await page.goto(demo.cloud);
  await page.getByRole('button', { name: 'Add instance' }).first().click();
  await page.getByLabel('Display name').fill('Demo');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Demo/ }).click();
  await page.getByLabel('Email').fill('operator@example.org');
  await page.getByLabel('Password', { exact: true }).fill(demo.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test.describe.configure({ mode: 'serial' });

test.beforeAll(async () => {
  dataDir = mkdtempSync(join(tmpdir(), 'barrier-demo-'));
  demo = await startDemo();
});

test.afterAll(async () => {
  await demo.kill();
  rmSync(dataDir, { recursive: true });
});

test('a newcomer signs in, and what they do in the simulator shows in the console', async ({
  page,
  otherPage: simulator,
  allowConsoleErrors,
}) => {
  await signInAsTheWelcomeSays(page);
  const pin = (name: RegExp) => page.getByRole('button', { name });
  await expect(pin(/^North gate, /)).toBeVisible();
  await screenshot(page, 'demo');

  await simulator.goto(`${demo.cloud}/simulator`);
  await simulator.getByRole('button', { name: 'Pause traffic' }).click();
  await simulator
    .getByLabel('Fill in from')
    .selectOption('Delivery van 4: Licence plate');
  await simulator.getByRole('button', { name: 'Present', exact: true }).click();
  await expect(simulator.getByRole('status')).toHaveText('North gate opened.');
  await expect(pin(/^North gate, Open/)).toBeVisible();

  await simulator
    .getByRole('article', { name: 'South gate' })
    .getByRole('button', { name: 'Fault' })
    .click();
  await expect(pin(/^South gate, Fault/)).toBeVisible();
  const messages = simulator.getByRole('region', { name: 'Mails and texts' });
  await expect(messages).toContainText('Mail to control-room@example.org');
  await expect(messages).toContainText('Text to +491713920001');
  await screenshot(simulator, 'simulator');
  await expectAccessible(simulator);

  allowConsoleErrors(NETWORK_ERRORS);
  const banner = page.getByText(/last update/i).first();
  await simulator.getByRole('button', { name: 'Drop the live link' }).click();
  await expect(banner).toBeVisible();
  await simulator.getByRole('button', { name: 'Drop the live link' }).click();
  await expect(banner).toBeHidden({ timeout: 20_000 });
});

test('a second demo on the same port ends with one line that names it', async () => {
  const PORT = new URL(demo.cloud).port;
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'barrier-demo-'));
  const second = run(COMMAND, ['demo'], { PORT, DATA_DIR });
  expect(await second.exited).toBe(1);
  expect(second.output().trim().split('\n')).toEqual([
    'Starting Logistics Park.',
    expect.stringContaining(PORT),
  ]);
  rmSync(DATA_DIR, { recursive: true });
});

test('a reset is refused while the demo runs, and deletes nothing', async () => {
  const second = run(COMMAND, ['demo', '--reset'], {
    PORT: '0',
    DATA_DIR: dataDir,
  });
  await second.says(/Another backend is running/);
  expect(await second.exited).toBe(1);
  expect(readdirSync(join(dataDir, 'demo/cloud'))).toContain('hub-keys.json');
});

test("the console's first load stays under 700 kB", async ({ page }) => {
  await page.goto(demo.cloud);
  await expect(page.getByText('Add your first site')).toBeVisible();
  const bytes = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .reduce(
        (sum, entry) => sum + (entry as PerformanceResourceTiming).transferSize,
        0,
      ),
  );
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(FIRST_LOAD_BYTES);
});

test('the demo keeps to loopback and its own folder, and keeps changes until it is reset', async ({
  request,
}) => {
  async function asAdmin(method: string, path: string, data?: object) {
    const login = await request.post(`${demo.cloud}/auth/login`, {
      data: { email: 'admin@example.org', password: demo.password },
    });
    const headers = { authorization: `Bearer ${(await login.json()).token}` };
    return (
      await request.fetch(demo.cloud + path, { method, headers, data })
    ).json();
  }
  async function restart(...options: string[]) {
    expect(await demo.kill('SIGTERM')).toBe(0);
    demo = await startDemo(...options);
  }

  expect(demo.onPremises).toMatch(/^https:\/\/127\.0\.0\.1:/);
  expect(readdirSync(dataDir)).toEqual(['demo']);
  const { items: denied } = await asAdmin(
    'GET',
    '/movements?result=denied&limit=500',
  );
  expect(
    denied.map((movement: { reasonCode: string }) => movement.reasonCode),
  ).toEqual(
    expect.arrayContaining([
      'unknown_credential',
      'outside_weekly_window',
      'barrier_not_covered',
    ]),
  );

  await asAdmin('PUT', '/settings', { siteName: 'Renamed' });
  await restart();
  expect(await asAdmin('GET', '/settings')).toMatchObject({
    siteName: 'Renamed',
  });
  await expect
    .poll(async () =>
      (await asAdmin('GET', '/barriers')).items.map(
        (barrier: { link: string }) => barrier.link,
      ),
    )
    .toEqual(Array(12).fill('connected'));

  await restart('--reset');
  expect(await asAdmin('GET', '/settings')).toMatchObject({
    siteName: 'Logistics Park',
  });
});

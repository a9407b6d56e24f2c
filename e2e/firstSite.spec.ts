import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { startTestBackend } from '../__tests__/support/backend';
import { systemClock } from '../cli/systemClock';
import { parseHubFile } from '../hub/config/load';
import { runHub } from '../hub/run';
import { memoryStore } from '../hub/store';
import {
  addInstance,
  button,
  confirm,
  enterLogin,
  field,
  heading,
  instanceCard,
  pin,
} from './steps/app';
import { expect, screenshot, test } from './support';

const cleanUp: (() => Promise<unknown>)[] = [];
test.afterAll(async () => {
  for (const step of cleanUp.reverse()) await step();
});

test('an admin takes an empty instance to an opened barrier by the screens alone', async ({
  page,
}) => {
  const backend = await startTestBackend({
    empty: true,
    consoleDir: resolve(process.env.CONSOLE_DIR ?? 'dist/console'),
  });
  cleanUp.push(backend.stop);
  await page.goto(backend.url);
  await addInstance(page, 'Harbour Depot', backend.url);
  await instanceCard(page, 'Harbour Depot').click();
  await enterLogin(page, backend.admin.email);

  await expect(heading(page, 'Set up your site')).toBeVisible();
  await button(page, /^Time zone/).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('london');
  await page.getByRole('radio', { name: 'Europe/London' }).click();
  await button(page, 'Country: Germany').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('united k');
  await page.getByRole('radio', { name: 'United Kingdom' }).click();
  await screenshot(page, 'site-set-up');
  await button(page, 'Save').click();

  await button(page, 'Set up barriers').click();
  await button(page, 'Add controller').click();
  await field(page, 'Name').fill('Gatehouse');
  await button(page, 'Save').click();
  const download = page.waitForEvent('download');
  await button(page, 'Save hub file').click();
  const hubFile = readFileSync(await (await download).path(), 'utf8');
  await button(page, 'I have saved the key').click();
  await expect(
    page.getByText('No barriers registered on this controller yet').last(),
  ).toBeVisible();

  // The installer's part: the saved file, with the backend's own certificate named as it says.
  const hub = await runHub(
    parseHubFile(
      hubFile.replace('# caFile: ca.pem', `caFile: ${backend.caFile}`),
      'site.yaml',
    ),
    {
      identity: { model: 'Barrier Access hub', serial: 'G-1', firmware: '1.0' },
      store: memoryStore(),
      clock: systemClock,
      log: { info() {}, warn() {} },
    },
  );
  cleanUp.push(hub.stop);

  await button(page, 'Add barrier').click();
  await field(page, 'Name').fill('Main gate');
  await button(page, 'trial').click();
  await field(page, 'Place').fill('51.5033, -0.0195');
  await button(page, 'Save').click();
  await expect(heading(page, 'Gatehouse')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await pin(page, 'Main gate', 'Closed').click();
  await button(page, 'Open').click();
  await confirm(page, 'Open');
  await expect(pin(page, 'Main gate', 'Open\\b')).toBeVisible();
  expect(await backend.admin.ok.get('/settings')).toMatchObject({
    siteName: 'Harbour Depot',
    timezone: 'Europe/London',
    country: 'GB',
    setUp: true,
  });
});

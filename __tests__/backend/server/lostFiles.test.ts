import { readFileSync, rmSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../../support/postgres';
import { backendForTest } from './support';

async function stoppedSite(env = {}) {
  const backend = await backendForTest({ env: { DATABASE_URL: '', ...env } });
  await backend.halt();
  return { backend, file: (name: string) => path.join(backend.dataDir, name) };
}

test.each([
  ['emptied', (file: string) => truncateSync(file)],
  ['missing', (file: string) => rmSync(file)],
])('a database that is %s is not taken for a new site', async (_how, lose) => {
  const { backend, file } = await stoppedSite({
    SECRET_KEY: 'so that no key file gives it away',
  });
  rmSync(file('tls'), { recursive: true });
  const database = file('barrier-access.sqlite');
  lose(database);
  for (let attempt = 0; attempt < 2; attempt += 1)
    await expect(backend.start()).rejects.toThrow(
      new RegExp(`^${database} is missing or empty.*restore.*start anew`),
    );
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'nor is an empty PostgreSQL database beside a used folder',
  async () => {
    const { backend } = await stoppedSite();
    const { url, drop } = await createDatabase(process.env.TEST_DATABASE_URL!);
    onTestFinished(async () => void (await drop()));
    backend.config.databaseUrl = url;
    await expect(backend.start()).rejects.toThrow(/missing or empty/);
  },
);

test.runIf(process.env.TEST_DATABASE_URL)(
  'nor is a PostgreSQL database that was made again, with the key in the environment',
  async () => {
    const backend = await backendForTest({
      env: { SECRET_KEY: 'so that no key file gives it away' },
    });
    await backend.halt();
    const { url, drop } = await createDatabase(process.env.TEST_DATABASE_URL!);
    onTestFinished(async () => void (await drop()));
    backend.config.databaseUrl = url;
    await expect(backend.start()).rejects.toThrow(/missing or empty/);
  },
);

test.each([
  ['barrier-access.sqlite', 50],
  ['barrier-access.sqlite', 20_000],
  ['secret.key', 0],
  ['tls/ca.pem', 100],
  ['tls/ca.pem', 0],
  ['tls/ca.key', 100],
])('%s cut to %i bytes stops the start, and is named', async (name, bytes) => {
  const { backend, file } = await stoppedSite();
  truncateSync(file(name), bytes);
  await expect(backend.start()).rejects.toThrow(file(name));
  expect(readFileSync(file(name))).toHaveLength(bytes);
});

test('a cut server certificate is issued again by the same CA', async () => {
  const { backend, file } = await stoppedSite();
  truncateSync(file('tls/server.pem'), 100);
  await backend.start();
  expect((await backend.anonymous.get('/health')).status).toBe(200);
});

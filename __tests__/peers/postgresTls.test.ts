import { afterAll, expect, onTestFinished, test } from 'vitest';
import { bundle, run, serve } from '../support/command';
import { startPostgres } from '../support/postgres';
import { emptyStorage } from '../support/storage';
import { certificateFor } from './support/privateCa';

/** On loopback, but not an address that the backend knows as its own machine's. */
const ELSEWHERE = '127.0.0.2';
const command = bundle();
afterAll(command.remove);

async function serverElsewhere(tls?: { cert: string; key: string }) {
  const server = await startPostgres({ fsync: false, host: ELSEWHERE, tls });
  onTestFinished(server.stop);
  const { dataDir, remove } = await emptyStorage('');
  onTestFinished(remove);
  const env = (query: string) => ({
    DATA_DIR: dataDir,
    DATABASE_URL: server.url + query,
    BACKUP_PASSPHRASE: 'a test passphrase',
  });
  function start(query: string) {
    const backend = serve(command.file, env(query));
    onTestFinished(async () => void (await backend.kill()));
    return backend;
  }
  async function refusal(query: string) {
    const backend = start(query);
    expect(await backend.exited).toBe(1);
    return backend.output();
  }
  return { env, start, refusal };
}

test(
  'PostgreSQL with a private CA is used over TLS, once that CA is named',
  { timeout: 90_000 },
  async () => {
    const certificate = certificateFor(ELSEWHERE);
    const { env, start, refusal } = await serverElsewhere(certificate);
    const otherCa = certificateFor(ELSEWHERE).ca;
    for (const query of ['', '?sslmode=no-verify', `?sslrootcert=${otherCa}`])
      expect(await refusal(query)).toMatch(/^DATABASE_URL: .*certificate/);
    expect(await refusal('?sslmode=disable')).toContain('pg_hba.conf');

    const query = `?sslrootcert=${certificate.ca}`;
    const admin = await (await start(query).ready()).signIn();
    expect((await admin.ok.get('/activity')).items).not.toEqual([]);
    await run(command.file, ['backup', 'tls.backup'], env(query)).says(
      /Backed up/,
    );
  },
);

test('a certificate for another address is refused', async () => {
  const certificate = certificateFor('127.0.0.3');
  const { refusal } = await serverElsewhere(certificate);
  expect(await refusal(`?sslrootcert=${certificate.ca}`)).toContain('altnames');
});

test('PostgreSQL with no TLS is refused, unless the URL says sslmode=disable', async () => {
  const { start, refusal } = await serverElsewhere();
  expect(await refusal('')).toContain('sslmode=disable');
  await (await start('?sslmode=disable').ready()).signIn();
});

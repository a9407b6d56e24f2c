import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmodSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './freePort';

const DEBIAN_RELEASES = '/usr/lib/postgresql';

/** Debian's PostgreSQL, in a temporary folder and on loopback. */
export async function startPostgres({ fsync = true } = {}) {
  const release = Math.max(...readdirSync(DEBIAN_RELEASES).map(Number));
  const folder = mkdtempSync(path.join(tmpdir(), 'barrier-postgres-'));
  const data = path.join(folder, 'data');
  const port = await freePort();

  // PostgreSQL refuses to run as root.
  const asOwner =
    process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  if (asOwner.length > 0) chmodSync(folder, 0o777);
  function run(program: string, ...args: string[]) {
    const [command, ...rest] = [
      ...asOwner,
      `${DEBIAN_RELEASES}/${release}/bin/${program}`,
      '-D',
      data,
      ...args,
    ];
    return promisify(execFile)(command!, rest, { cwd: folder });
  }
  const start = () =>
    run(
      'pg_ctl',
      'start',
      '-l',
      path.join(folder, 'log'),
      '-o',
      `-h 127.0.0.1 -p ${port} -k ${folder} -c fsync=${fsync}`,
    );
  const crash = () => run('pg_ctl', 'stop', '-m', 'immediate');

  // A linguistic collation, as most servers have: it orders text differently from SQLite.
  await run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-sync',
    '--locale=C',
    '--locale-provider=icu',
    '--icu-locale=de-DE',
  );
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async stop() {
      await crash();
      rmSync(folder, { recursive: true });
    },
  };
}

export async function createDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  async function run(sql: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(sql).finally(() => client.end());
  }
  await run(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => run(`drop database ${name} with (force)`),
  };
}

import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import {
  chmodSync,
  chownSync,
  copyFileSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './freePort';

const DEBIAN_RELEASES = '/usr/lib/postgresql';

/** Debian's PostgreSQL, in a temporary folder and on loopback. Given a certificate, it accepts only TLS. */
export async function startPostgres({
  fsync = true,
  host = '127.0.0.1',
  tls,
}: {
  fsync?: boolean;
  host?: string;
  tls?: { cert: string; key: string };
} = {}) {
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
      `-h ${host} -p ${port} -k ${folder} -c fsync=${fsync} -c ssl=${Boolean(tls)}`,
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
  if (tls) {
    const { uid, gid } = statSync(data);
    for (const [name, source] of [
      ['server.crt', tls.cert],
      ['server.key', tls.key],
    ] as const) {
      copyFileSync(source, path.join(data, name));
      chownSync(path.join(data, name), uid, gid);
    }
    writeFileSync(
      path.join(data, 'pg_hba.conf'),
      'hostssl all all all trust\n',
    );
  }
  await start();

  return {
    url: `postgres://postgres@${host}:${port}/postgres`,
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

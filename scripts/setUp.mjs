// Installs, and with --build also builds, whatever is missing or out of date.
// It runs before any package is installed, so it is plain JavaScript.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';

const INSTALLED = 'node_modules/.package-lock.json';
const SOURCES = [
  'App.tsx',
  'assets',
  'backend',
  'cli',
  'demo',
  'domain',
  'hub',
  'package-lock.json',
  'package.json',
  'scripts',
  'src',
  'vite.config.mts',
  'web',
];

function changedAt(path) {
  if (!existsSync(path)) {
    return 0;
  }
  const stats = statSync(path);
  return stats.isDirectory()
    ? Math.max(0, ...readdirSync(path).map(name => changedAt(join(path, name))))
    : stats.mtimeMs;
}

function run(line, env) {
  const { status } = spawnSync(line, {
    shell: true,
    // Standard output is left to npm pack, which names the tarball there.
    stdio: ['inherit', process.stderr, process.stderr],
    env: { ...process.env, ...env },
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

// npm install ends by running this script again, as "prepare".
if (process.env.BARRIER_ACCESS_INSTALLING) {
  process.exit(0);
}

const { npm_lifecycle_event: script, npm_command: command } = process.env;
const npmIsInstalling = script === 'prepare' && command !== 'pack';
const installedAt = changedAt(INSTALLED);
if (!npmIsInstalling && installedAt < changedAt('package-lock.json')) {
  console.error(
    'Installing packages. This takes a few minutes where SQLite has to be compiled.',
  );
  run(
    `npm ${installedAt ? 'install' : 'ci'} --include=dev --no-audit --no-fund --loglevel=error`,
    {
      BARRIER_ACCESS_INSTALLING: '1',
      JOBS: 'max',
    },
  );
  // npm writes the project's lock file after its own.
  utimesSync(INSTALLED, new Date(), new Date());
}

const outdated = () =>
  changedAt('dist/barrier-access.mjs') < Math.max(...SOURCES.map(changedAt));
if (process.argv.includes('--build') && outdated()) {
  run('npx tsx scripts/build.mts');
}

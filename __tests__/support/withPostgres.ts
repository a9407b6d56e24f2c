import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres';

/** Runs the command in the arguments with every test backend on PostgreSQL. */
async function main() {
  const [command, ...args] = process.argv.slice(2);
  // Tests make a database each, which syncing makes slow. Soaks and benchmarks need it.
  const server = await startPostgres({
    fsync: !process.argv.includes('vitest'),
  });
  const env = { ...process.env, TEST_DATABASE_URL: server.url };
  const { status, error } = spawnSync(command!, args, {
    env,
    stdio: 'inherit',
  });
  await server.stop();
  if (error) throw error;
  process.exitCode = status ?? 1;
}

main();

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabase } from './postgres';

/** An empty data folder and, given a PostgreSQL server, an empty database on it. `env` points a backend at them. */
export async function emptyStorage(serverUrl = process.env.TEST_DATABASE_URL) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'barrier-data-'));
  const database = serverUrl ? await createDatabase(serverUrl) : undefined;
  return {
    dataDir,
    env: { DATA_DIR: dataDir, DATABASE_URL: database?.url ?? '' },
    async remove() {
      await database?.drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

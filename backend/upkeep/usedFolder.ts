import { existsSync } from 'node:fs';
import path from 'node:path';
import { writePrivateFile } from '../files';
import { StartupError } from '../startupError';

const MARKER = 'instance.id';
/** A folder of release 0.1.0 has no marker, and is known by the key that its first start made. */
const SIGNS_OF_USE = [MARKER, 'secret.key'];
const READ_ONLY: readonly unknown[] = ['EROFS', 'EACCES', 'EPERM'];

export function markAsUsed(dataDir: string, instanceId: string): void {
  const file = path.join(dataDir, MARKER);
  if (existsSync(file)) return;
  try {
    writePrivateFile(file, `${instanceId}\n`);
  } catch (error) {
    // With PostgreSQL the folder may be read-only.
    if (!READ_ONLY.includes((error as NodeJS.ErrnoException).code)) throw error;
  }
}

/** For a database with nothing in it. Starting as a new site would hide the loss, and drop every lock. */
export function refuseIfUsed(dataDir: string, database: string): void {
  const sign = SIGNS_OF_USE.find(name => existsSync(path.join(dataDir, name)));
  if (!sign) return;
  throw new StartupError(
    `${database} is missing or empty, but ${path.join(dataDir, sign)} shows that a site has run here. ` +
      'Check DATA_DIR and DATABASE_URL, put the database back, or run "barrier-access restore <file>". ' +
      `To start anew, move ${dataDir} away`,
  );
}

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Kysely } from 'kysely';
import type { Config } from './config';
import type { Database } from './database';
import { insert } from './database/change';
import { readInstance } from './database/queries/accounts';
import type { Tables } from './database/tables';
import { writePrivateFile } from './files';
import { newId } from './newId';
import { createSecrets, newToken, type Secrets } from './secrets';
import { StartupError } from './startupError';
import { markAsUsed } from './upkeep/usedFolder';

export function secretKeyFile(config: Config): string {
  return path.join(config.dataDir, 'secret.key');
}

export function configuredKey(config: Config): string | undefined {
  const file = secretKeyFile(config);
  return (
    config.secretKey ??
    (existsSync(file) ? readFileSync(file, 'utf8').trim() : undefined)
  );
}

function keyCheck(key: string): string {
  return createSecrets(key).digest('key check');
}

/** The key of an existing instance. With any other, every PIN and token would silently stop working. */
export async function fittingKey(
  config: Config,
  db: Kysely<Tables>,
): Promise<string | undefined> {
  const instance = await readInstance(db);
  if (!instance) return undefined;
  const key = configuredKey(config);
  if (key !== undefined && keyCheck(key) === instance.keyCheck) return key;
  throw new StartupError(
    `SECRET_KEY: This database was made with another key. Set that one, or put its file back at ${secretKeyFile(config)}`,
  );
}

export async function loadSecrets(
  config: Config,
  db: Database,
): Promise<Secrets> {
  const key =
    (await fittingKey(config, db.read)) ?? (await createInstance(config, db));
  const instance = await readInstance(db.read);
  if (instance) markAsUsed(config.dataDir, instance.id);
  return createSecrets(key);
}

/** An empty database is given its identity and tied to the key, which is made if there is none. */
async function createInstance(config: Config, db: Database): Promise<string> {
  let key = configuredKey(config);
  if (!key) {
    key = newToken();
    writePrivateFile(secretKeyFile(config), `${key}\n`);
  }
  await db.commit([
    insert('instance', { id: newId(), keyCheck: keyCheck(key), checkedAt: 0 }),
  ]);
  return key;
}

import type { Config } from '../config';
import { takeDatabase } from '../database';
import { writeBatch, type Batch } from '../database/batches';
import {
  inTransaction,
  kyselyOver,
  type Connection,
} from '../database/drivers/driver';
import {
  appliedMigrations,
  applyMigrations,
  MIGRATIONS,
  refuseNewer,
  type Report,
} from '../database/migrate';
import { lastUse } from '../database/queries/lastUse';
import type { Tables } from '../database/tables';
import { writePrivateFile } from '../files';
import { configuredKey, secretKeyFile } from '../secretKey';
import { StartupError } from '../startupError';
import { storeCa, storedCa } from '../tls/certificates';
import { readValues, type AskPassphrase } from './backupFile';
import { backupHeader, backupMarker, type BackupHeader } from './backupFormat';

const ROWS_AT_ONCE = 2048;
const REPORT_EVERY_ROWS = 100_000;
/** Room for the busy pages of every index, which would otherwise be written over and over. */
const SQLITE_CACHE_KB = 128 * 1024;

async function loadRows(
  connection: Connection,
  values: AsyncIterable<unknown>,
  report: Report,
): Promise<number> {
  let batch: Batch | undefined;
  let rows = 0;
  let promised: number | undefined;
  for await (const value of values) {
    if (batch && Array.isArray(value)) {
      rows += 1;
      if (rows % REPORT_EVERY_ROWS === 0)
        report(`Restoring: ${rows} rows so far`);
      if (batch.rows.push(value) === ROWS_AT_ONCE)
        await writeBatch(connection, { ...batch, rows: batch.rows.splice(0) });
      continue;
    }
    if (batch) await writeBatch(connection, batch);
    const marker = backupMarker.parse(value);
    if ('rows' in marker) promised = marker.rows;
    batch =
      'rows' in marker
        ? undefined
        : { kind: 'insert', ...marker, key: [], rows: [] };
  }
  if (rows !== promised)
    throw new StartupError('The back-up is cut short, so nothing was restored');
  return rows;
}

/** A token that was ended after the back-up would work again, so all end. The first start raises the alert. */
async function markRestored(
  connection: Connection,
  { takenAt }: BackupHeader,
): Promise<void> {
  const db = kyselyOver<Tables>(connection.kind, connection.execute);
  const restoredFrom = takenAt ?? (await lastUse(db)) ?? 0;
  await db.updateTable('instance').set({ restoredFrom }).execute();
  await db.deleteFrom('sessions').execute();
  // So would a deleted key or webhook, so an admin has to confirm each.
  await db.updateTable('apiKeys').set({ active: 0 }).execute();
  await db.updateTable('webhooks').set({ active: 0 }).execute();
  // A release from before the back-up must not explain away a lock from after it.
  await db.deleteFrom('pendingUnlocks').execute();
  // The hubs may have got later copies than the back-up knows.
  const copies = await db.selectFrom('hubCopies').selectAll().execute();
  for (const { id, body } of copies) {
    const unknown = {
      ...(JSON.parse(body) as object),
      stamp: null,
      restored: true,
    };
    await db
      .updateTable('hubCopies')
      .set({ body: JSON.stringify(unknown) })
      .where('id', '=', id)
      .execute();
  }
}

async function fill(
  connection: Connection,
  config: Config,
  header: BackupHeader,
  values: AsyncIterable<unknown>,
  report: Report,
): Promise<number> {
  if ((await appliedMigrations(connection)).length > 0) {
    throw new StartupError(
      'This instance is not empty. Restore into a new DATA_DIR, or a new PostgreSQL database',
    );
  }
  const key = configuredKey(config);
  if (key !== undefined && key !== header.secretKey) {
    throw new StartupError(
      `SECRET_KEY: The back-up brings its own key. Unset this one, or move ${secretKeyFile(config)} away`,
    );
  }

  // The rows fit the tables as they were then. Later migrations follow.
  const ofThen = Object.entries(MIGRATIONS).filter(([name]) =>
    header.migrations.includes(name),
  );
  await applyMigrations(connection, Object.fromEntries(ofThen));
  if (connection.kind === 'sqlite')
    await connection.execute(`pragma cache_size = -${SQLITE_CACHE_KB}`);
  const rows = await loadRows(connection, values, report);
  await applyMigrations(connection, MIGRATIONS, report);
  await markRestored(connection, header);

  if (key === undefined)
    writePrivateFile(secretKeyFile(config), `${header.secretKey}\n`);
  if (header.ca && !storedCa(config)) storeCa(config, header.ca);
  return rows;
}

/** Restores all or nothing, into an empty instance on either database. Returns the number of rows. */
export async function restoreBackup(
  config: Config,
  file: string,
  askPassphrase: AskPassphrase,
  report: Report = () => {},
): Promise<number> {
  const values = readValues(file, askPassphrase);
  try {
    const header = backupHeader.safeParse((await values.next()).value).data;
    if (!header)
      throw new StartupError(`${file} is not a back-up of barrier-access`);
    refuseNewer(header.migrations);

    let rows = 0;
    function onStandby(): never {
      throw new StartupError(
        'DATABASE_URL: A backend is running on this database. Restore into a new one',
      );
    }
    const driver = await takeDatabase(
      config,
      { onStandby },
      async connection => {
        await inTransaction(connection, async () => {
          rows = await fill(connection, config, header, values, report);
        });
        // Until then PostgreSQL plans blindly, and visits the table for each index entry.
        if (connection.kind === 'postgres')
          await connection.execute('vacuum analyze');
      },
    );
    await driver.close();
    return rows;
  } finally {
    await values.return();
  }
}

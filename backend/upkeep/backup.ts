import { existsSync, renameSync, rmSync } from 'node:fs';
import type { Config } from '../config';
import { connectBeside } from '../database';
import { quoted } from '../database/batches';
import {
  kyselyOver,
  tableNames,
  type Upkeep,
} from '../database/drivers/driver';
import { appliedMigrations } from '../database/migrate';
import { fittingKey } from '../secretKey';
import { messageOf, StartupError } from '../startupError';
import { storedCa } from '../tls/certificates';
import { writeLines, type AskPassphrase } from './backupFile';
import type { BackupHeader, BackupMarker } from './backupFormat';

function lineOf(value: BackupHeader | BackupMarker | unknown[]): string {
  return `${JSON.stringify(value)}\n`;
}

/** Writes one consistent moment of the instance, which may be running. Returns the number of rows. */
export async function writeBackup(
  config: Config,
  file: string,
  askPassphrase: AskPassphrase,
): Promise<number> {
  if (existsSync(file))
    throw new StartupError(`${file} exists already. Choose another name`);
  const passphrase = await askPassphrase();
  const connection = await connectBeside(config);
  const draft = `${file}.${process.pid}.tmp`;
  let rows = 0;

  async function* content(
    source: Upkeep,
    header: BackupHeader,
  ): AsyncGenerator<string> {
    yield lineOf(header);
    for (const table of await tableNames(source)) {
      if (table === 'migrations') continue;
      const rowsBefore = rows;
      for await (const page of source.scan(`select * from ${quoted(table)}`)) {
        if (rows === rowsBefore) yield lineOf({ table, columns: page.columns });
        rows += page.rows.length;
        yield page.rows.map(lineOf).join('');
      }
    }
    yield lineOf({ rows });
  }

  try {
    const takenAt = Date.now();
    await connection.beginSnapshot();
    const secretKey = await fittingKey(
      config,
      kyselyOver(connection.kind, connection.execute),
    );
    if (!secretKey)
      throw new StartupError(
        'The database is empty. Check DATA_DIR and DATABASE_URL',
      );
    const migrations = await appliedMigrations(connection);
    await writeLines(
      draft,
      content(connection, {
        format: 'barrier-access back-up',
        migrations,
        takenAt,
        secretKey,
        ca: storedCa(config),
      }),
      passphrase,
    );
    renameSync(draft, file);
    return rows;
  } catch (error) {
    rmSync(draft, { force: true });
    throw error instanceof StartupError
      ? error
      : new StartupError(
          `No back-up was written to ${file}: ${messageOf(error)}`,
        );
  } finally {
    await connection.close();
  }
}

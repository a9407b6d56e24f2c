import type { Kysely } from 'kysely';
import { StartupError } from '../startupError';
import {
  inTransaction,
  kyselyOver,
  tableNames,
  type Connection,
} from './drivers/driver';
import * as accounts from './migrations/0001-accounts';
import * as site from './migrations/0002-site';
import * as history from './migrations/0003-history';
import * as alerts from './migrations/0004-alerts';
import * as movements from './migrations/0005-movements';
import * as idempotency from './migrations/0006-idempotency';
import * as holders from './migrations/0007-holders';
import * as commandDenials from './migrations/0008-command-denials';
import * as escalation from './migrations/0009-escalation';
import * as locks from './migrations/0010-locks';
import * as credentialKeys from './migrations/0011-credential-keys';
import * as outstandingCommands from './migrations/0012-outstanding-commands';
import * as editJournal from './migrations/0013-edit-journal';
import * as rollCalls from './migrations/0014-roll-calls';
import * as partialLocks from './migrations/0015-partial-locks';
import * as copies from './migrations/0016-copies';
import * as plans from './migrations/0017-plans';
import * as integrations from './migrations/0018-integrations';
import * as erasedHolders from './migrations/0019-erased-holders';
import * as vacatedChannels from './migrations/0020-vacated-channels';

export type Report = (progress: string) => void;

export type Migrations = Readonly<
  Record<string, { up(db: Kysely<unknown>, report: Report): Promise<void> }>
>;

/** In the order that they run. */
export const MIGRATIONS: Migrations = {
  '0001-accounts': accounts,
  '0002-site': site,
  '0003-history': history,
  '0004-alerts': alerts,
  '0005-movements': movements,
  '0006-idempotency': idempotency,
  '0007-holders': holders,
  '0008-command-denials': commandDenials,
  '0009-escalation': escalation,
  '0010-locks': locks,
  '0011-credential-keys': credentialKeys,
  '0012-outstanding-commands': outstandingCommands,
  '0013-edit-journal': editJournal,
  '0014-roll-calls': rollCalls,
  '0015-partial-locks': partialLocks,
  '0016-copies': copies,
  '0017-plans': plans,
  '0018-integrations': integrations,
  '0019-erased-holders': erasedHolders,
  '0020-vacated-channels': vacatedChannels,
};

export async function appliedMigrations(
  connection: Connection,
): Promise<string[]> {
  if (!(await tableNames(connection)).includes('migrations')) return [];
  const { rows } = await connection.execute(
    'select name from migrations order by name',
  );
  return (rows as { name: string }[]).map(row => row.name);
}

export function refuseNewer(
  applied: readonly string[],
  known = MIGRATIONS,
): void {
  const unknown = applied.find(name => !Object.hasOwn(known, name));
  if (unknown) {
    throw new StartupError(
      `This data is from a newer release of barrier-access (it has ${unknown}). Install that release`,
    );
  }
}

/** Runs the missing migrations inside the caller's transaction. */
export async function applyMigrations(
  connection: Connection,
  migrations = MIGRATIONS,
  report: Report = () => {},
): Promise<void> {
  await connection.execute(
    'create table if not exists migrations (name text primary key)',
  );
  const applied = await appliedMigrations(connection);
  refuseNewer(applied, migrations);
  const db = kyselyOver<{ migrations: { name: string } }>(
    connection.kind,
    connection.execute,
  );
  for (const [name, migration] of Object.entries(migrations)) {
    if (applied.includes(name)) continue;
    await migration.up(db as Kysely<unknown>, report);
    await db.insertInto('migrations').values({ name }).execute();
  }
}

/** All or nothing. Kysely's own migrator leaves a failed migration half applied on SQLite. */
export function migrate(
  connection: Connection,
  migrations = MIGRATIONS,
  report: Report = () => {},
): Promise<void> {
  return inTransaction(connection, () =>
    applyMigrations(connection, migrations, report),
  );
}

import { sql, type Kysely, type RawBuilder } from 'kysely';
import { activityKind } from '../../../domain/activity';
import type { RecordKind } from '../../../domain/privacy';
import { idPrefixAt } from '../../newId';
import type { Tables } from '../tables';

type Db = Kysely<Tables>;

export interface Ageing {
  table: keyof Tables;
  key: readonly string[];
  endedBefore: (time: number) => RawBuilder<unknown>;
}

function ageing<Table extends keyof Tables>(
  table: Table,
  endsAt: keyof Tables[Table] & string,
  ...key: (keyof Tables[Table] & string)[]
): Ageing {
  return { table, key, endedBefore: time => sql`${sql.ref(endsAt)} < ${time}` };
}

/** For a table whose key begins with a command's id, which holds its time. */
function ageingWithCommand<Table extends keyof Tables>(
  table: Table,
  ...key: [keyof Tables[Table] & string, ...(keyof Tables[Table] & string)[]]
): Ageing {
  return {
    table,
    key,
    endedBefore: time => sql`${sql.ref(key[0])} < ${idPrefixAt(time)}`,
  };
}

/** The table that holds each kind of record, and the column that says when one ended. */
export const RECORDS: Record<RecordKind, Ageing> = {
  movements: ageing('movements', 'at', 'seq'),
  activity: {
    table: 'activity',
    key: ['seq'],
    // Its index begins with the kind.
    endedBefore: time =>
      sql`kind in (${sql.join(activityKind.options)}) and at < ${time}`,
  },
  commands: ageingWithCommand('commands', 'id'),
  readings: ageing('readings', 'at', 'barrierId', 'kind'),
  alerts: ageing('alerts', 'clearedAt', 'id'),
  messages: ageing('outbox', 'createdAt', 'id'),
  emergencies: ageing('emergencies', 'releasedAt', 'id'),
  rollCalls: ageing('rollCalls', 'endedAt', 'id'),
  permissions: ageing('permissions', 'endsAt', 'id'),
};

/** Rows that are part of a record. They go after it, so that no record is ever seen without them. */
export const PARTS: readonly Ageing[] = [
  ageingWithCommand('commandResults', 'commandId', 'barrierId'),
  ageing('hubEvents', 'at', 'id'),
  ageing('credentialPeriods', 'until', 'holder', 'credentialId'),
  ageing('erasedHolders', 'until', 'permissionId', 'holder'),
  ageing('sentMessages', 'at', 'id'),
  ageing('webhookEvents', 'at', 'seq'),
  ageing('departures', 'at', 'movementId'),
  {
    table: 'rollCallEntries',
    key: ['rollCallId', 'id'],
    endedBefore: () => sql`"rollCallId" not in (select id from "rollCalls")`,
  },
  {
    table: 'emergencyEntries',
    key: ['id'],
    endedBefore: () => sql`"emergencyId" not in (select id from emergencies)`,
  },
];

export function countsOf(scope: string): Ageing {
  return {
    table: 'counts',
    key: ['scope', 'at'],
    endedBefore: time => sql`scope = ${scope} and at < ${time}`,
  };
}

export async function countEnded(
  db: Db,
  { table, endedBefore }: Ageing,
  time: number,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) as count from ${sql.table(table)} where ${endedBefore(time)}`.execute(
    db,
  );
  return rows[0]?.count ?? 0;
}

export async function deleteEnded(
  db: Db,
  { table, key, endedBefore }: Ageing,
  time: number,
  limit: number,
): Promise<number> {
  const columns = sql.join(key.map(column => sql.ref(column)));
  const { numAffectedRows } = await sql`
    delete from ${sql.table(table)} where (${columns}) in
    (select ${columns} from ${sql.table(table)} where ${endedBefore(time)} limit ${limit})`.execute(
    db,
  );
  return Number(numAffectedRows);
}

export async function endedPermissions(
  db: Db,
  time: number,
  limit: number,
): Promise<string[]> {
  const rows = await db
    .selectFrom('permissions')
    .select('id')
    .where('endsAt', '<', time)
    .limit(limit)
    .execute();
  return rows.map(row => row.id);
}

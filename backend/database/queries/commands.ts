import { sql } from 'kysely';
import type { Database } from '..';
import { MINUTE } from '../../../domain/time';
import { idPrefixAt } from '../../newId';
import type { CommandResultRow, CommandRow } from '../tables/site';

export interface StoredCommand {
  row: CommandRow;
  results: CommandResultRow[];
}

export async function findCommand(
  db: Database,
  id: string,
): Promise<StoredCommand | undefined> {
  const row = await db.read
    .selectFrom('commands')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return undefined;
  const results = await db.read
    .selectFrom('commandResults')
    .selectAll()
    .where('commandId', '=', id)
    .execute();
  return { row, results };
}

/** A command ends within seconds, so only those near the last one can have been cut off by a stop. */
export async function unfinishedCommands(
  db: Database,
): Promise<StoredCommand[]> {
  const last = await db.read
    .selectFrom('commands')
    .select('createdAt')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!last) return [];
  const recent = await db.read
    .selectFrom('commands')
    .select(({ selectFrom }) => [
      'id',
      'memberIds',
      selectFrom('commandResults')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('commandId', '=', 'commands.id')
        .as('ended'),
    ])
    .where('id', '>', idPrefixAt(last.createdAt - MINUTE))
    .execute();
  const open = recent.filter(
    row => (JSON.parse(row.memberIds) as string[]).length > (row.ended ?? 0),
  );
  const stored = await Promise.all(open.map(row => findCommand(db, row.id)));
  return stored.filter(command => command !== undefined);
}

export type StoredFailure = Pick<
  CommandRow,
  'id' | 'action' | 'outputName' | 'userName' | 'createdAt'
> &
  Pick<CommandResultRow, 'barrierId' | 'status' | 'reason' | 'acknowledged'>;

export function outstandingFailures(db: Database): Promise<StoredFailure[]> {
  return (
    db.read
      .selectFrom('commandResults')
      .innerJoin('commands', 'commands.id', 'commandId')
      .select(['id', 'action', 'outputName', 'userName', 'createdAt'])
      .select(['commandResults.barrierId', 'status', 'reason', 'acknowledged'])
      // A literal, since a partial index does not serve a parameter.
      .where('outstanding', '=', sql.lit(1))
      .execute()
  );
}

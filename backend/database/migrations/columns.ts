import {
  PostgresAdapter,
  sql,
  type ColumnDefinitionBuilder,
  type Kysely,
  type RawBuilder,
} from 'kysely';

// Released migrations use these, so their meaning must never change.

export const key = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.primaryKey();

export const required = (
  column: ColumnDefinitionBuilder,
): ColumnDefinitionBuilder => column.notNull();

interface Spellings {
  /** Text in byte order, which a search for a range of prefixes needs. */
  bytewise: RawBuilder<unknown>;
  /** SQLite stores rows in the order of a numeric key only if it is declared `integer`. */
  rowNumber: 'bigint' | 'integer';
  /** Ends a table whose rows are stored in the order of their key, with no index beside them. */
  clustered: RawBuilder<unknown>;
}

export function spellingsOf(db: Kysely<unknown>): Spellings {
  return db.getExecutor().adapter instanceof PostgresAdapter
    ? { bytewise: sql`text collate "C"`, rowNumber: 'bigint', clustered: sql`` }
    : {
        bytewise: sql`text`,
        rowNumber: 'integer',
        clustered: sql`without rowid`,
      };
}

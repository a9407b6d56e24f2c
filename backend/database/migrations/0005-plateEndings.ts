import { type Kysely, PostgresAdapter, sql } from 'kysely';
import { required, spellingsOf } from './columns';

// Every ending of every plate in the history, so that any part of a plate is the start of an indexed text.
// Triggers keep the table, like an index: no way of deleting or changing a movement can leave a plate behind.

/** Where an ending can begin in `plate:…`. Anything longer is a garbled read. */
const STARTS = Array.from({ length: 20 }, (_, n) => `(${n + 7})`).join();

const isPlate = (key: string): string =>
  `${key} >= 'plate:' and ${key} < 'plate;'`;
const endingsOf = (key: string, tables = ''): string =>
  `select substr(${key}, column1), ${key} from ${tables} (values ${STARTS}) as starts where column1 <= length(${key})`;

const [OLD, NEW] = ['old."credentialKey"', 'new."credentialKey"'];
const ADD = {
  when: isPlate(NEW),
  unless: `exists (select 1 from "plateEndings" where ending = substr(${NEW}, 7) and key = ${NEW})`,
  statement: `insert into "plateEndings" ${endingsOf(NEW)}`,
};
const REMOVE = {
  when: isPlate(OLD),
  unless: `exists (select 1 from movements where "credentialKey" = ${OLD})`,
  statement: `delete from "plateEndings" where (ending, key) in (${endingsOf(OLD)})`,
};
const TRIGGERS = [
  ['plateInserted', 'insert', ADD],
  ['plateDeleted', 'delete', REMOVE],
  ['plateSet', 'update of "credentialKey"', ADD],
  ['plateUnset', 'update of "credentialKey"', REMOVE],
] as const;

export async function createPlateEndings(db: Kysely<unknown>): Promise<void> {
  const { bytewise, clustered } = spellingsOf(db);
  const run = (text: string): Promise<unknown> => sql.raw(text).execute(db);
  await db.schema
    .createTable('plateEndings')
    .addColumn('ending', bytewise, required)
    .addColumn('key', bytewise, required)
    .addPrimaryKeyConstraint('plateEndingsKey', ['ending', 'key'])
    .modifyEnd(clustered)
    .execute();
  const plates = `(select distinct "credentialKey" as key from movements where ${isPlate('"credentialKey"')}) as plates,`;
  await run(
    `insert into "plateEndings" ${endingsOf('key', plates)} order by 1, 2`,
  );

  for (const [name, event, { when, unless, statement }] of TRIGGERS) {
    const head = `create trigger "${name}" after ${event} on movements for each row`;
    if (db.getExecutor().adapter instanceof PostgresAdapter) {
      await run(`create function "${name}"() returns trigger language plpgsql
        as $$ begin if not ${unless} then ${statement}; end if; return null; end $$`);
      await run(`${head} when (${when}) execute function "${name}"()`);
    } else {
      await run(
        `${head} when ${when} and not ${unless} begin ${statement}; end`,
      );
    }
  }
}

import { sql, type Kysely } from 'kysely';
import type { Span } from '../../../domain/siteTime';
import { movementMethod } from '../../../domain/vocabulary';
import type { Tables } from '../tables';
import type { Counted } from '../tables/alerts';

export type SpanCounts = Record<'start' | Counted, number>;

const SUMS = sql.join(
  ['granted', 'denied', 'faults', ...movementMethod.options].map(
    column => sql`sum(${sql.ref(column)}) as ${sql.id(column)}`,
  ),
);

export function oldestCountOfNextScope(
  db: Kysely<Tables>,
  after: string,
): Promise<{ scope: string; at: number } | undefined> {
  return db
    .selectFrom('counts')
    .select(['scope', 'at'])
    .where('scope', '>', after)
    .orderBy('scope')
    .orderBy('at')
    .limit(1)
    .executeTakeFirst();
}

/** Adds up a scope's quarter hours for each span that has any, in one statement and so from one moment. */
export async function countsIn(
  db: Kysely<Tables>,
  scope: string,
  spans: readonly Span[],
): Promise<SpanCounts[]> {
  // Numbers as text: a year of hours would be 17,000 parameters.
  const bounds = sql.raw(
    spans.map(({ start, end }) => `(${start},${end})`).join(),
  );
  // `cross join` keeps the spans as SQLite's outer loop. Their order, which only a `limit` makes it
  // keep, saves it from sorting every count to group them.
  const { rows } = await sql<SpanCounts>`
    with spans(start, finish) as
      (select * from (values ${bounds}) as given order by 1 limit ${sql.lit(spans.length)})
    select start, ${SUMS} from spans cross join counts
    where scope = ${scope} and at >= start and at < finish
    group by start`.execute(db);
  return rows;
}

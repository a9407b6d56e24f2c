import { sql } from 'kysely';
import type { Database } from '..';
import type { Span } from '../../../domain/siteTime';
import { rowsOf } from './streams';

/** Each barrier that has movements, once for every name and category, the latest last. */
export function barriersWithMovements(
  db: Database,
): Promise<{ id: string; name: string }[]> {
  return rowsOf(
    db,
    sql`select "barrierId" as id, "barrierName" as name from "movementCategories" as own
    where (select 1 from movements where category = own.id limit 1) = 1 order by own.id`,
  );
}

export async function companiesOfHolders(db: Database): Promise<string[]> {
  const rows = await rowsOf<{ company: string }>(
    db,
    sql`select company from holders where id in
    (select min(id) from holders where "companyKey" is not null group by "companyKey") order by "companyKey"`,
  );
  return rows.map(row => row.company);
}

/** From the oldest movement to the newest. */
export async function spanOfMovements(db: Database): Promise<Span> {
  const [span] = await rowsOf<Span>(
    db,
    sql`select coalesce((select min(at) from movements), 0) as start,
    coalesce((select max(at) + 1 from movements), 0) as "end"`,
  );
  return span ?? { start: 0, end: 0 };
}

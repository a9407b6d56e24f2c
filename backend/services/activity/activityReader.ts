import {
  type ActivityEntry,
  activityKindsFor,
  type ActivityQuery,
} from '../../../domain/activity';
import type { Page } from '../../../domain/fields';
import type { Caller } from '../../../domain/roles';
import { toIso } from '../../../domain/time';
import type { Database } from '../../database';
import { findActivity } from '../../database/queries/activity';
import type { ActivityRow } from '../../database/tables/history';
import { cutPage, positionOf, rangeOf, pageBounds } from '../paging';

const NO_DETAIL = {
  status: null,
  reason: null,
  outputName: null,
  outputLabel: null,
  durationSeconds: null,
  note: null,
  drill: false,
  changes: [],
};

function describe({ seq, at, detail, ...row }: ActivityRow): ActivityEntry {
  return {
    ...row,
    ...NO_DETAIL,
    ...(JSON.parse(detail ?? '{}') as Partial<ActivityEntry>),
    id: String(seq),
    at: toIso(at),
    subject: row.subject ?? (row.barrierId && 'barrier'),
    subjectId: row.subjectId ?? row.barrierId,
  };
}

export async function listActivity(
  db: Database,
  zone: string,
  caller: Caller,
  query: ActivityQuery,
): Promise<Page<ActivityEntry>> {
  const kinds = activityKindsFor(caller).filter(
    kind => !query.kind || kind === query.kind,
  );
  const bounds = pageBounds(
    rangeOf(query, zone),
    query.limit + 1,
    positionOf(query.cursor),
  );
  const found =
    kinds.length > 0
      ? await findActivity(db, { kinds, barrierId: query.barrierId }, bounds)
      : [];
  const { rows, next } = cutPage(found, query.limit);
  return { items: rows.map(describe), next };
}

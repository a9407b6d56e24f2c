import type { Span } from '../../domain/siteTime';
import { spanOf } from '../../domain/timeRange';
import type { LogPosition, PageBounds } from '../database/queries/streams';
import { invalid } from '../refusal';

export function badCursor(): Error {
  return invalid('cursor', 'Pass back the "next" of the previous page');
}

export function rangeOf(
  ends: { from?: string; to?: string },
  zone: string,
): Span {
  const range = spanOf(ends, zone);
  if (ends.from && range.end <= range.start)
    throw invalid('to', 'The end must come after the start');
  return range;
}

export function pageBounds(
  range: Span,
  limit: number,
  after?: LogPosition,
): PageBounds {
  return {
    from: range.start,
    before: after && after.at < range.end ? after : { at: range.end, seq: 0 },
    limit,
  };
}

export function positionOf(
  cursor: string | undefined,
): LogPosition | undefined {
  if (!cursor) return undefined;
  const match = /^(\d{1,15})-(\d{1,15})$/.exec(cursor);
  if (!match) throw badCursor();
  return { at: Number(match[1]), seq: Number(match[2]) };
}

/** Takes one row more than the page holds: it shows whether another page follows. */
export function cutPage<Row extends LogPosition>(
  rows: Row[],
  limit: number,
): { rows: Row[]; next: string | null } {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rows: rows.slice(0, limit),
    next: last ? `${last.at}-${last.seq}` : null,
  };
}

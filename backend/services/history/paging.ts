import { dayBounds } from '../../../domain/siteTime';
import type { Position, Stretch } from '../../database/queries/streams';
import { invalid } from '../../refusal';

export interface Range {
  from: number;
  /** Excluded. */
  until: number;
}

const END_OF_TIME = 8.64e15;

export function badCursor(): Error {
  return invalid('cursor', 'Pass back the "next" of the previous page');
}

export function rangeOf(
  { from, to }: { from?: string; to?: string },
  zone: string,
): Range {
  const boundsOf = (text: string): { start: number; end: number } =>
    text.includes('T')
      ? { start: Date.parse(text), end: Date.parse(text) + 1 }
      : dayBounds(text, zone);
  const range = {
    from: from ? boundsOf(from).start : 0,
    until: to ? boundsOf(to).end : END_OF_TIME,
  };
  if (from && range.until <= range.from)
    throw invalid('to', 'The end must come after the start');
  return range;
}

export function stretchOf(
  range: Range,
  limit: number,
  after?: Position,
): Stretch {
  return {
    from: range.from,
    before:
      after && after.at < range.until ? after : { at: range.until, seq: 0 },
    limit,
  };
}

export function positionOf(cursor: string | undefined): Position | undefined {
  if (!cursor) return undefined;
  const match = /^(\d{1,15})-(\d{1,15})$/.exec(cursor);
  if (!match) throw badCursor();
  return { at: Number(match[1]), seq: Number(match[2]) };
}

/** Takes one row more than the page holds: it shows whether another page follows. */
export function cutPage<Row extends Position>(
  rows: Row[],
  limit: number,
): { rows: Row[]; next: string | null } {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rows: rows.slice(0, limit),
    next: last ? `${last.at}-${last.seq}` : null,
  };
}

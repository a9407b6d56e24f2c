import type {
  EntryOrigin,
  EntryStatus,
  RollCallEntry,
} from '../../../domain/rollCall';
import { toIso } from '../../../domain/time';
import type { RollCallEntryRow } from '../../database/tables/rollCalls';
import type { Trail } from './sightings';

export const NOBODY = {
  person: null,
  holderName: null,
  company: null,
  plate: null,
} satisfies Partial<RollCallEntryRow>;

export const NO_TICK = {
  tick: null,
  tickedBy: null,
  tickedAt: null,
} satisfies Partial<RollCallEntryRow>;

export function newEntry(
  rollCallId: string,
  id: string,
  origin: EntryOrigin,
): RollCallEntryRow {
  return {
    rollCallId,
    id,
    origin,
    ...NOBODY,
    ...NO_TICK,
    letInBy: null,
    seenAs: 'missing',
    barrierName: null,
    lastSeenAt: null,
    lastInAt: null,
    revision: 0,
  };
}

export function withSightings(
  entry: RollCallEntryRow,
  { person, sightings }: Trail,
  seenAs: RollCallEntryRow['seenAs'],
): RollCallEntryRow {
  const [last] = sightings;
  return {
    ...entry,
    person,
    holderName: last.holderName,
    company: last.company,
    plate: last.plate,
    letInBy: last.letInBy,
    seenAs,
    barrierName: last.barrierName,
    lastSeenAt: last.at,
    lastInAt: sightings.find(({ direction }) => direction === 'in')?.at ?? null,
  };
}

function wentBackIn({ tickedAt, lastInAt }: RollCallEntryRow): boolean {
  return tickedAt !== null && lastInAt !== null && lastInAt > tickedAt;
}

/** The tick, unless a later passage has voided it. */
export function tickOf(entry: RollCallEntryRow): RollCallEntryRow['tick'] {
  return wentBackIn(entry) ? null : entry.tick;
}

export function statusOf(entry: RollCallEntryRow): EntryStatus {
  return tickOf(entry) ?? entry.seenAs;
}

export function describeEntry(entry: RollCallEntryRow): RollCallEntry {
  const isVoid = wentBackIn(entry);
  return {
    id: entry.id,
    holderName: entry.holderName,
    company: entry.company,
    plate: entry.plate,
    letInBy: entry.letInBy,
    origin: entry.origin,
    status: statusOf(entry),
    barrierName: entry.barrierName,
    lastSeenAt: toIso(entry.lastSeenAt),
    tickedBy: isVoid ? null : entry.tickedBy,
    tickedAt: isVoid ? null : toIso(entry.tickedAt),
    wentBackIn: isVoid,
    revision: entry.revision,
  };
}

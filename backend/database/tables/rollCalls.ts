import type { Identity } from '../../../domain/onSite';
import type { EntryOrigin, EntryStatus, Tick } from '../../../domain/rollCall';

/** An operator's word that whoever was seen in this movement has left since. */
export interface DepartureRow {
  movementId: string;
  at: number;
}

export interface RollCallRow {
  id: string;
  emergencyId: string | null;
  drill: number;
  startedAt: number;
  startedBy: string;
  endedAt: number | null;
  endedBy: string | null;
  /** JSON of the counts and gaps at its end. */
  result: string | null;
}

export interface RollCallEntryRow extends Identity {
  rollCallId: string;
  id: string;
  /** The key under which their passages are followed. Null once erased, and for somebody added by hand. */
  person: string | null;
  origin: EntryOrigin;
  /** What the readers say. */
  seenAs: Exclude<EntryStatus, 'safe'>;
  barrierName: string | null;
  lastSeenAt: number | null;
  lastInAt: number | null;
  tick: Exclude<Tick, 'missing'> | null;
  tickedBy: string | null;
  tickedAt: number | null;
  revision: number;
}

export interface RollCallTables {
  departures: DepartureRow;
  rollCalls: RollCallRow;
  rollCallEntries: RollCallEntryRow;
}

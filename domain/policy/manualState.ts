import { SECOND } from '../time';

/** A date set back by less than this is a correction, and ends nothing. */
const CORRECTION_MS = 2 * SECOND;

export interface Mark {
  by: string | null;
  note: string | null;
  since: number;
}

/** A switch set by hand. It is kept after its end, to explain what followed. */
export interface Override extends Mark {
  on: boolean;
  until: number | null;
  /** When the switch came on, if it was on already. */
  onSince?: number | null;
  /** The user chose the duration, so a change of the automatic rule does not end it. */
  timed?: boolean;
  /** A user ended it, not its time. */
  resumed?: boolean;
  /** It was seen to be over, so setting the date back does not revive it. */
  ended?: boolean;
  /** Set against an emergency lock's forcing, so it counts only under that lock. */
  underEmergency?: boolean;
}

/** What users have set on a barrier by hand. It is stored; everything else is derived. */
export interface ManualState {
  lock: Mark | null;
  hold: (Mark & { until: number }) | null;
  convoy: (Mark & { until: number | null }) | null;
  windowSuspended: (Mark & { until: number | null }) | null;
  /** By output name, the reserved ones included. */
  overrides: Record<string, Override>;
}

export const NO_MANUAL_STATE: ManualState = {
  lock: null,
  hold: null,
  convoy: null,
  windowSuspended: null,
  overrides: {},
};

/**
 * Whether a hold, convoy or override applies. Once the date is set back to before its start, nobody
 * can tell how long it has run: whatever keeps something on for a time then counts as over.
 */
export function stillRunning<
  Timed extends Pick<Override, 'since' | 'until' | 'ended'> & { on?: boolean },
>(timed: Timed | null | undefined, time: number): Timed | null {
  if (!timed || timed.ended) return null;
  if (timed.until === null) return timed;
  const setBack = timed.on !== false && time < timed.since - CORRECTION_MS;
  return time < timed.until && !setBack ? timed : null;
}

/** Returns the same object if no override changes. */
export function withOverrides(
  manual: ManualState,
  edit: (override: Override, name: string) => Override | null,
): ManualState {
  const before = Object.entries(manual.overrides);
  const after = before.map(([name, each]) => [name, edit(each, name)] as const);
  if (after.every(([name, each]) => each === manual.overrides[name])) {
    return manual;
  }
  const overrides: ManualState['overrides'] = {};
  for (const [name, each] of after) if (each) overrides[name] = each;
  return { ...manual, overrides };
}

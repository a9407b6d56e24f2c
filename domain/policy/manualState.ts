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

export function stillRunning<Timed extends { until: number | null }>(
  timed: Timed | null | undefined,
  time: number,
): Timed | null {
  return timed && time < (timed.until ?? Infinity) ? timed : null;
}

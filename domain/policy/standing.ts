export interface Mark {
  by: string | null;
  note: string | null;
  since: number;
}

/** What users have set on a barrier by hand. It is stored; everything else is derived. */
export interface Standing {
  lock: Mark | null;
  hold: (Mark & { until: number }) | null;
  convoy: (Mark & { until: number | null }) | null;
  windowSuspended: (Mark & { until: number }) | null;
  /** By output name, the reserved ones included. */
  overrides: Record<string, Mark & { on: boolean; until: number | null }>;
}

export const NOTHING_STANDING: Standing = {
  lock: null,
  hold: null,
  convoy: null,
  windowSuspended: null,
  overrides: {},
};

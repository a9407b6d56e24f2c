import type { Check } from '../access/checks';
import { plateShape } from '../access/credentials';
import {
  type Attempt,
  decideAccess,
  type Decision,
  type Locks,
} from '../access/decide';
import { blockOn, candidatesOf, type Lookup } from '../access/matching';
import type { Rule } from '../access/rules';
import { siteDateOf } from '../siteTime';
import type { Direction, Lock } from '../vocabulary';
import type { BodyOf, CopiedPermission, CopyReader } from './records';

export type CopiedMatch = CopiedPermission & {
  credential: CopiedPermission['credentials'][number] | null;
};

export interface CopyTime {
  /** Unless `trusted`, the earliest that it can be. */
  at: number;
  trusted: boolean;
  lapsesAt: number;
}

export interface OfflineRead {
  channel: string;
  lookup: Lookup;
  /** The id of the record for a key of the lookup. */
  idOf: (key: string) => string;
  direction: Direction;
  time: CopyTime;
  lock: Lock;
  keypad: Attempt['keypad'];
  entriesOf: (permission: CopiedPermission) => number;
}

const ABOUT_TIME: readonly Check['check'][] = [
  'validity',
  'weekly_window',
  'holiday',
];

function locksOf(lock: Lock, { emergency }: BodyOf<'barrier'>): Locks {
  return {
    emergency: lock === 'emergency' ? (emergency ?? { name: null }) : null,
    ordinary: lock === 'locked' ? { by: null, note: null } : null,
  };
}

function isRevoked({ revoked, credential }: CopiedMatch): boolean {
  return revoked || Boolean(credential?.revoked);
}

/** Nobody gets shut in: only a lock, a block, a revocation or the keypad's limit stops a known credential. */
function decideLeaving(
  attempt: Attempt,
  candidates: readonly CopiedMatch[],
  state: 'lapsed' | 'no_time',
): Decision<CopiedMatch> {
  const { checks, ...decision } = decideAccess(
    attempt,
    candidates.map(each => ({
      ...each,
      validFrom: Math.min(each.validFrom, attempt.at),
      validTo: null,
      targets: [attempt.barrierId],
      weeklyWindows: [],
      vehicleClass: each.credential ? null : each.vehicleClass,
    })),
  );
  const made = checks.filter(
    ({ check }) => check !== 'coverage' && !ABOUT_TIME.includes(check),
  );
  return {
    ...decision,
    checks: [...made, { check: 'copy', passed: true, state }],
  };
}

/** Grants what holds at every moment until the copy lapses, and denies what no date could change. */
function decideWithoutTime(
  attempt: Attempt,
  candidates: readonly CopiedMatch[],
  lapsesAt: number,
): Decision<CopiedMatch> | null {
  const { at, timezone, holidays, profiles } = attempt;
  const [first, last] = [
    siteDateOf(at, timezone),
    siteDateOf(lapsesAt, timezone),
  ];
  const hasHoliday = [...holidays].some(date => first <= date && date <= last);
  const isTimeless = ({ weeklyWindows, onHolidays }: Rule): boolean =>
    weeklyWindows.length === 0 && !(hasHoliday && onHolidays === false);
  const certain = decideAccess(
    {
      ...attempt,
      profiles: new Map([...profiles].filter(([, rule]) => isTimeless(rule))),
    },
    candidates
      .filter(each => isRevoked(each) || (each.validTo ?? Infinity) >= lapsesAt)
      .map(each => (isTimeless(each) ? each : { ...each, targets: [] })),
  );
  if (certain.granted) return certain;
  const earliest = decideAccess(attempt, candidates);
  const standsAnyway = earliest.checks.some(
    ({ check, passed }) => !passed && !ABOUT_TIME.includes(check),
  );
  return standsAnyway ? earliest : null;
}

/** The backend's decision, made from a hub's copy. Null where the copy cannot decide. */
export function decideFromCopy(
  copy: CopyReader,
  { channel, lookup, idOf, direction, time, ...read }: OfflineRead,
): Decision<CopiedMatch> | null {
  const site = copy.get('site', '');
  const barrier = copy.get('barrier', channel);
  if (!site || !barrier) return null;

  const recordOf = (key?: string | null): BodyOf<'credential'> =>
    (key ? copy.get('credential', idOf(key)) : null) ?? {
      permissions: [],
      blocks: [],
    };
  // All that a record holds has the key that was read, so only the plates' shapes are left to compare.
  const credential = lookup.credential && {
    ...lookup.credential,
    value: plateShape(lookup.credential.value),
  };
  const keyed = <Held extends { shape: string | null }>(
    held: Held,
  ): Held & { key: string; value: string | null } => ({
    ...held,
    key: credential?.key ?? '',
    value: held.shape,
  });
  const holding = ({
    permissions,
  }: BodyOf<'credential'>): (CopiedPermission & {
    credentials: ReturnType<
      typeof keyed<CopiedPermission['credentials'][number]>
    >[];
  })[] =>
    permissions.map(each => ({
      ...each,
      credentials: each.credentials.map(keyed),
    }));
  const own = recordOf(credential?.key);
  const candidates: CopiedMatch[] = candidatesOf(
    { ...lookup, credential },
    holding(own),
    holding(recordOf(lookup.classKey)),
  );

  const profiles = new Map<string, Rule>();
  for (const id of candidates.flatMap(({ profileIds }) => profileIds)) {
    const profile = copy.get('profile', id);
    if (profile) profiles.set(id, profile);
  }
  const entries = new Map(
    candidates.map(each => [each.id, read.entriesOf(each)]),
  );
  const attempt: Attempt = {
    at: time.at,
    direction,
    timezone: site.timezone,
    barrierId: barrier.id,
    groups: barrier.groups,
    holidays: new Set(copy.get('holidays', '')),
    profiles,
    entriesOf: id => entries.get(id) ?? 0,
    block: credential && blockOn(credential, own.blocks.map(keyed), time.at),
    locks: locksOf(read.lock, barrier),
    keypad: read.keypad,
    vehicleClass: lookup.vehicleClass,
  };

  const lapsed = time.at >= time.lapsesAt;
  if (time.trusted && !lapsed) return decideAccess(attempt, candidates);
  if (direction === 'out')
    return decideLeaving(attempt, candidates, lapsed ? 'lapsed' : 'no_time');
  return lapsed ? null : decideWithoutTime(attempt, candidates, time.lapsesAt);
}

import { hasEnded, type Validity } from '../permission';
import type { WeeklyWindow } from '../schedule';
import { windowAt } from '../siteTime';
import { toIso } from '../time';
import type { ReasonCode } from '../vocabulary';
import type { Check, CheckOf } from './checks';
import { classKey } from './credentials';

/** A permission that holds what was presented. */
export interface Candidate extends Validity {
  targets: readonly string[];
  weeklyWindows: readonly WeeklyWindow[];
  vehicleClass: string | null;
  /** The credential that matched. Null when the permission admits its whole vehicle class. */
  credential: { revoked: boolean } | null;
}

export interface Locks {
  emergency: { name: string | null; drill?: boolean } | null;
  ordinary: { by: string | null; note: string | null } | null;
}

export interface Attempt {
  at: number;
  timezone: string;
  barrierId: string;
  groups: readonly { id: string; name: string }[];
  locks: Locks;
  /** Only for a PIN. */
  keypad: { blockedUntil: number | null } | null;
  vehicleClass: string | null;
}

export interface Decision<Match extends Candidate> {
  granted: boolean;
  reasonCode: ReasonCode;
  checks: Check[];
  match: Match | null;
}

/** In the order in which they give the reason. */
const DENIALS = [
  ['emergency_lock', 'emergency_lock'],
  ['attempts', 'too_many_attempts'],
  ['credential', 'unknown_credential'],
  ['revocation', 'revoked'],
  ['validity', 'outside_validity'],
  ['weekly_window', 'outside_weekly_window'],
  ['coverage', 'barrier_not_covered'],
  ['vehicle_class', 'wrong_vehicle_class'],
  ['barrier_lock', 'barrier_locked'],
] as const satisfies [Check['check'], ReasonCode][];

export function emergencyCheck({
  emergency,
}: Locks): CheckOf<'emergency_lock'> {
  return {
    check: 'emergency_lock',
    passed: !emergency,
    lockName: emergency?.name ?? null,
    drill: emergency?.drill ?? null,
  };
}

export function lockCheck({ ordinary }: Locks): CheckOf<'barrier_lock'> {
  return {
    check: 'barrier_lock',
    passed: !ordinary,
    lockedBy: ordinary?.by ?? null,
    lockNote: ordinary?.note ?? null,
  };
}

function permissionChecks(attempt: Attempt, match: Candidate): Check[] {
  const { at, vehicleClass: seen } = attempt;
  const {
    validFrom,
    validTo,
    weeklyWindows,
    targets,
    vehicleClass: required,
  } = match;
  const lostCredential = match.credential?.revoked ? 'credential' : null;
  const revoked = match.revoked ? 'permission' : lostCredential;
  const open =
    weeklyWindows.length > 0
      ? windowAt(weeklyWindows, at, attempt.timezone)
      : null;
  const direct = targets.includes(attempt.barrierId);
  const group = direct
    ? undefined
    : attempt.groups.find(({ id }) => targets.includes(id));

  const checks: Check[] = [
    { check: 'revocation', passed: !revoked, revoked },
    {
      check: 'validity',
      passed: validFrom <= at && (validTo === null || at < validTo),
      validFrom: toIso(validFrom),
      validTo: toIso(validTo),
    },
    {
      check: 'weekly_window',
      passed: weeklyWindows.length === 0 || open !== null,
      windows: open ? [open.window] : [...weeklyWindows],
    },
    {
      check: 'coverage',
      passed: direct || group !== undefined,
      groupName: group?.name ?? null,
    },
  ];
  if (required)
    checks.push({
      check: 'vehicle_class',
      passed: !seen || classKey(seen) === classKey(required),
      required,
      seen,
    });
  return checks;
}

function checksOf(attempt: Attempt, match: Candidate | null): Check[] {
  const checks: Check[] = [emergencyCheck(attempt.locks)];
  if (attempt.keypad) {
    const { blockedUntil } = attempt.keypad;
    checks.push({
      check: 'attempts',
      passed: blockedUntil === null,
      blockedUntil: toIso(blockedUntil),
    });
  }
  checks.push({
    check: 'credential',
    passed: match !== null,
    anyOfClass: match && !match.credential ? match.vehicleClass : null,
  });
  if (match) checks.push(...permissionChecks(attempt, match));
  checks.push(lockCheck(attempt.locks));
  return checks;
}

/** An active permission beats an old one; then the one that comes furthest; then the latest to start. */
function bestOf<Match extends Candidate>(
  attempt: Attempt,
  candidates: readonly Match[],
): Match | null {
  if (candidates.length <= 1) return candidates[0] ?? null;
  const ranked = candidates.map(match => {
    const active = !hasEnded(match, attempt.at) && !match.credential?.revoked;
    const failure = permissionChecks(attempt, match).findIndex(
      ({ passed }) => !passed,
    );
    const progress = failure < 0 ? DENIALS.length : failure;
    return { match, rank: active ? 1 + progress : 0 };
  });
  return (
    ranked.sort(
      (a, b) => b.rank - a.rank || b.match.validFrom - a.match.validFrom,
    )[0]?.match ?? null
  );
}

/** Makes every check, also after one has failed: the desk needs to know all that stands in the way. */
export function decideAccess<Match extends Candidate>(
  attempt: Attempt,
  candidates: readonly Match[],
): Decision<Match> {
  const match = bestOf(attempt, candidates);
  const checks = checksOf(attempt, match);
  const denial = DENIALS.find(([name]) =>
    checks.some(({ check, passed }) => check === name && !passed),
  );
  return {
    granted: !denial,
    reasonCode: denial?.[1] ?? 'valid_permission',
    checks,
    match,
  };
}

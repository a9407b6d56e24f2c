import { hasEnded, statusAt, type Validity } from '../permission';
import { toIso } from '../time';
import type { Direction, ReasonCode } from '../vocabulary';
import type { Check, CheckOf } from './checks';
import { classKey } from './credentials';
import { checksOfRules, type PlaceAndTime, type Rule } from './rules';

/** A permission that holds what was presented. It needs no name, so a hub's copy can be one. */
export interface Candidate
  extends Validity, Pick<Rule, 'targets' | 'weeklyWindows'> {
  id: string;
  profileIds: readonly string[];
  vehicleClass: string | null;
  maxEntries: number | null;
  /** The credential that matched. Null when the permission admits its whole vehicle class. */
  credential: { revoked: boolean } | null;
}

export interface Locks {
  emergency: { name: string | null; drill?: boolean } | null;
  ordinary: { by: string | null; note: string | null } | null;
}

export interface Attempt extends PlaceAndTime {
  direction: Direction;
  profiles: ReadonlyMap<string, Rule>;
  /** The inward grants that a permission with `maxEntries` has had. */
  entriesOf: (permissionId: string) => number;
  /** The block in force on what was presented. */
  block: { until: number | null } | null;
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
  ['block', 'blocked'],
  ['credential', 'unknown_credential'],
  ['revocation', 'revoked'],
  ['validity', 'outside_validity'],
  ['weekly_window', 'outside_weekly_window'],
  ['coverage', 'barrier_not_covered'],
  ['holiday', 'holiday'],
  ['vehicle_class', 'wrong_vehicle_class'],
  ['entries', 'used_up'],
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
    targets,
    weeklyWindows,
    maxEntries,
    vehicleClass: required,
  } = match;
  const lostCredential = match.credential?.revoked ? 'credential' : null;
  const revoked = match.revoked ? 'permission' : lostCredential;
  const rules: Rule[] = [
    ...(targets.length > 0 ? [{ targets, weeklyWindows }] : []),
    ...match.profileIds.flatMap(id => attempt.profiles.get(id) ?? []),
  ];

  const checks: Check[] = [
    { check: 'revocation', passed: !revoked, revoked },
    {
      check: 'validity',
      passed: validFrom <= at && (validTo === null || at < validTo),
      validFrom: toIso(validFrom),
      validTo: toIso(validTo),
    },
    ...checksOfRules(attempt, rules),
  ];
  if (required)
    checks.push({
      check: 'vehicle_class',
      passed: !seen || classKey(seen) === classKey(required),
      required,
      seen,
    });
  if (maxEntries !== null && attempt.direction !== 'out') {
    const used = attempt.entriesOf(match.id);
    checks.push({
      check: 'entries',
      passed: used < maxEntries,
      used,
      maxEntries,
    });
  }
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
  if (attempt.block)
    checks.push({
      check: 'block',
      passed: false,
      until: toIso(attempt.block.until),
    });
  checks.push({
    check: 'credential',
    passed: match !== null,
    anyOfClass: match && !match.credential ? match.vehicleClass : null,
  });
  if (match) checks.push(...permissionChecks(attempt, match));
  checks.push(lockCheck(attempt.locks));
  return checks;
}

/** The index in `DENIALS` of the first check that failed, or its length if none did. */
function progressOf(checks: readonly Check[]): number {
  const failure = DENIALS.findIndex(([name]) =>
    checks.some(({ check, passed }) => check === name && !passed),
  );
  return failure < 0 ? DENIALS.length : failure;
}

/** A revoked plate does not get in by its class, unless it has an active permission again. */
function withoutClassIfRevoked<Match extends Candidate>(
  candidates: readonly Match[],
  at: number,
): readonly Match[] {
  const own = candidates.filter(({ credential }) => credential);
  if (own.length === candidates.length) return candidates;
  const revoked = own.filter(each => each.revoked || each.credential?.revoked);
  const isActive = own.some(
    each => !revoked.includes(each) && statusAt(each, at) === 'active',
  );
  return revoked.length > 0 && !isActive ? revoked : candidates;
}

/** A permission that has not ended beats an old one; then the one that comes furthest; then the nearest start. */
function bestOf<Match extends Candidate>(
  attempt: Attempt,
  candidates: readonly Match[],
): Match | null {
  if (candidates.length <= 1) return candidates[0] ?? null;
  const { at } = attempt;
  const ranked = withoutClassIfRevoked(candidates, at).map(match => {
    const holds = !hasEnded(match, at) && !match.credential?.revoked;
    const rank = holds ? progressOf(permissionChecks(attempt, match)) : 0;
    return { match, rank, gap: Math.abs(at - match.validFrom) };
  });
  ranked.sort((a, b) => b.rank - a.rank || a.gap - b.gap);
  return ranked[0]?.match ?? null;
}

/** Makes every check, also after one has failed: the desk needs to know all that stands in the way. */
export function decideAccess<Match extends Candidate>(
  attempt: Attempt,
  candidates: readonly Match[],
): Decision<Match> {
  const match = bestOf(attempt, candidates);
  const checks = checksOf(attempt, match);
  const denial = DENIALS[progressOf(checks)];
  return {
    granted: !denial,
    reasonCode: denial?.[1] ?? 'valid_permission',
    checks,
    match,
  };
}

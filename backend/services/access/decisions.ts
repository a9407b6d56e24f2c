import type { CheckOf } from '../../../domain/access/checks';
import {
  type Attempt,
  decideAccess,
  type Decision,
} from '../../../domain/access/decide';
import { keypadAt, type KeypadLimit } from '../../../domain/access/keypadLimit';
import type { Barrier, BarrierSetup } from '../../../domain/barrier';
import {
  type AccessAnswer,
  type AccessQuestion,
  reasonOf,
} from '../../../domain/movement';
import { fromIso, toIso } from '../../../domain/time';
import type { MovementMethod } from '../../../domain/vocabulary';
import type { Context } from '../../context';
import { holderById } from '../../database/queries/permissions';
import { invalid } from '../../refusal';
import type { SiteSettings } from '../accounts/settings';
import type { BarrierStates } from '../barriers/barrierStates';
import type { Copies } from '../copies/copies';
import type { Holidays } from '../permissions/holidays';
import type { Profiles } from '../permissions/profiles';
import type { Layout } from '../setup/layout';
import type { Blocks } from './blocks';
import type {
  CredentialFinder,
  Holder,
  Match,
  Recognised,
} from './credentialFinder';
import type { Entries } from './entries';

interface Deps {
  layout: Layout;
  states: BarrierStates;
  settings: SiteSettings;
  profiles: Profiles;
  holidays: Holidays;
  blocks: Blocks;
  entries: Entries;
  keypads: KeypadLimit;
  finder: CredentialFinder;
  copies: Copies;
}

type Situation = Pick<Attempt, 'at' | 'direction' | 'entriesOf'>;

export function holderOf({ holder, id, holderName, company }: Match): Holder {
  return { id: holder, permissionId: id, name: holderName, company };
}

/** Leaves out a revocation that came after that time. */
function asOf<Revocable extends { revoked: boolean; revokedAt: number | null }>(
  record: Revocable,
  at: number,
): Revocable {
  return {
    ...record,
    revoked: record.revoked && (record.revokedAt ?? 0) <= at,
  };
}

function matchAsOf(match: Match, at: number): Match {
  return {
    ...asOf(match, at),
    credential: match.credential && asOf(match.credential, at),
  };
}

/** What would keep the barrier shut now, even after a grant. */
function obstacleAt(
  { link, fault }: Barrier,
  hubDecides: boolean,
): CheckOf<'controller'> | null {
  const isDecided = link === 'connected' || hubDecides;
  if (isDecided && !fault) return null;
  const state = isDecided ? 'fault' : 'offline';
  return { check: 'controller', passed: false, state };
}

/** Gathers the site's present state, and hands it to the domain's access decision. */
export class Decisions {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  /** Counts a wrong PIN. `keypadBlockedUntil` is set if that blocked the keypad. */
  ofRead(
    barrier: Barrier,
    seen: Recognised,
    read: Situation & { method: MovementMethod },
  ): Decision<Match> & { keypadBlockedUntil?: number | null } {
    if (read.method !== 'pin') return this.decide(barrier, seen, read);
    const keypad = keypadAt(barrier.id, read.direction);
    const blockedUntil = this.blockedUntil(keypad);
    const decision = this.decide(barrier, seen, read, { blockedUntil });
    const blocksKeypad =
      !decision.match &&
      this.deps.keypads.countWrong(keypad, this.context.clock.monotonic());
    return blocksKeypad
      ? { ...decision, keypadBlockedUntil: this.blockedUntil(keypad) }
      : decision;
  }

  /** Names the holder of a read that arrives late. Where several had the credential then, the decision picks one. */
  async holderAt(
    barrier: BarrierSetup,
    seen: Recognised,
    at: number,
  ): Promise<Holder | null> {
    const holders = await this.deps.finder.holdersAt(seen, at);
    const holderOn = ({ id }: Match): Holder | undefined =>
      holders.find(({ permissionId }) => permissionId === id);
    const matches = seen.matches
      .filter(each => !each.credential || holderOn(each))
      .map(each => matchAsOf(each, at));
    const { match } = this.decide(
      barrier,
      { ...seen, matches },
      { at, direction: 'none', entriesOf: () => 0 },
    );
    if (match?.credential) return holderOn(match) ?? null;
    return holders[0] ?? (match && holderOf(match));
  }

  /** Whether the backend would have denied it at that time as blocked or revoked. */
  wasRevokedAt(barrier: BarrierSetup, seen: Recognised, at: number): boolean {
    const block = seen.credential && this.deps.blocks.on(seen.credential, at);
    const matches = seen.matches.map(each => matchAsOf(each, at));
    const { checks } = this.decide(
      barrier,
      { ...seen, matches },
      { at, direction: 'none', entriesOf: () => 0 },
    );
    return (
      (block !== null && block.since <= at) ||
      checks.some(({ check, passed }) => check === 'revocation' && !passed)
    );
  }

  /**
   * "Would this get in?" records nothing. The locks are today's, whatever the time asked about. Asked about
   * now, a barrier whose hub is away answers from that hub's copy.
   */
  async tryOut(question: AccessQuestion): Promise<AccessAnswer> {
    const { finder, states, entries, copies } = this.deps;
    const seen = await finder.recognise(question);
    const barrier = states.get(question.barrierId);
    if (!barrier) throw invalid('barrierId', 'Choose a barrier');
    const at = fromIso(question.at) ?? this.context.clock.now();
    const byHub =
      question.at || barrier.link === 'connected'
        ? null
        : await copies.knowledge.tryOut(barrier, seen.lookup);
    const { granted, checks, match, ...decision } =
      byHub ??
      (await entries.whileCounted(seen.matches, async entriesOf =>
        this.decide(barrier, seen, { at, direction: 'in', entriesOf }),
      ));
    const holder = match && (await holderById(this.context.db, match.holder));
    const obstacle = question.at ? null : obstacleAt(barrier, byHub !== null);
    let { reasonCode } = decision;
    if (obstacle && granted)
      reasonCode =
        obstacle.state === 'fault' ? 'device_fault' : 'controller_offline';
    return {
      barrierId: barrier.id,
      barrierName: barrier.name,
      at: toIso(at),
      method: question.method,
      result: granted && !obstacle ? 'granted' : 'denied',
      reason: reasonOf(reasonCode),
      reasonCode,
      permissionId: match?.id ?? null,
      holderName: holder?.name ?? null,
      fromCopy: byHub ? { asOf: byHub.asOf } : undefined,
      plate: seen.plate,
      reading: seen.reading,
      vehicleClass: seen.vehicleClass,
      checks: [
        ...(await finder.withNearMatch(checks, seen.plate)),
        ...(obstacle ? [obstacle] : []),
      ],
    };
  }

  private blockedUntil(keypad: string): number | null {
    const { clock } = this.context;
    const left = this.deps.keypads.blockedFor(keypad, clock.monotonic());
    return left > 0 ? clock.now() + left : null;
  }

  private decide(
    barrier: BarrierSetup,
    { credential, vehicleClass, matches }: Recognised,
    { at, direction, entriesOf }: Situation,
    keypad: Attempt['keypad'] = null,
  ): Decision<Match> {
    const { layout, states, settings, profiles, holidays, blocks } = this.deps;
    const attempt: Attempt = {
      at,
      direction,
      entriesOf,
      keypad,
      vehicleClass,
      timezone: settings.current().timezone,
      barrierId: barrier.id,
      groups: layout
        .groupIdsOf(barrier.id)
        .flatMap(id => layout.group(id) ?? []),
      locks: states.locksAt(barrier.id),
      profiles: profiles.byId,
      holidays: holidays.dates(),
      block: credential && blocks.on(credential, at),
    };
    return decideAccess(attempt, matches);
  }
}

import {
  type Attempt,
  decideAccess,
  type Decision,
} from '../../../domain/access/decide';
import { keypadAt, type KeypadLimit } from '../../../domain/access/keypadLimit';
import type { Barrier } from '../../../domain/barrier';
import { lockRefusal } from '../../../domain/lockRefusal';
import type { FromHubOf } from '../../../domain/hubMessages';
import {
  type AccessAnswer,
  type AccessQuestion,
  filedAt,
  reasonOf,
} from '../../../domain/movement';
import { fromIso, toIso } from '../../../domain/time';
import { storedMovementIds } from '../../database/queries/movements';
import type { Context } from '../../context';
import { invalid } from '../../refusal';
import { TurnsByKey } from '../oneAtATime';
import { batched } from './batched';
import type { CredentialFinder, Match, Recognised } from './credentialFinder';
import type { MovementLog, NewMovement } from '../movements/movementLog';
import type { Layout } from '../setup/layout';
import type { BarrierStates } from '../barriers/barrierStates';
import type { SiteSettings } from '../accounts/settings';
import type { Alerts } from '../alerts';

interface Deps {
  layout: Layout;
  states: BarrierStates;
  settings: SiteSettings;
  alerts: Alerts;
}

type Envelope = 'type' | 'kind' | 'channel';
export type Read = Omit<FromHubOf<'read'>, Envelope>;
export type MovementEvent = Omit<
  Extract<FromHubOf<'event'>, { kind: 'movement' }>,
  Envelope
>;

export interface Answer {
  granted: boolean;
  reasonCode: string;
}

const REPEATED: Answer = { granted: false, reasonCode: 'repeated_read' };

function presented(
  seen: Recognised,
  match: Match | null,
): Pick<
  NewMovement,
  'holder' | 'credentialKey' | 'plate' | 'reading' | 'vehicleClass'
> {
  const { credentialKey, plate, reading, vehicleClass } = seen;
  const holder = match && {
    id: match.holder,
    permissionId: match.id,
    name: match.holderName,
  };
  return { holder, credentialKey, plate, reading, vehicleClass };
}

/** Turns what hubs read and report into movements, each exactly once. */
export class Access {
  private readonly turns = new TurnsByKey();
  private readonly stored = batched(
    ids => storedMovementIds(this.context.db, ids),
    row => row.id,
  );

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
    private readonly finder: CredentialFinder,
    private readonly log: MovementLog,
    private readonly keypads: KeypadLimit,
  ) {}

  /** Answers once the movement is committed. */
  decide(
    barrier: Barrier,
    read: Read,
    at = this.context.clock.now(),
  ): Promise<Answer> {
    const { id, method, direction } = read;
    return this.turns.take([id], async () => {
      const [earlier, seen] = await Promise.all([
        this.stored.load(id),
        this.finder.recognise(read),
      ]);
      if (earlier.length > 0) return REPEATED;

      const keypad = method === 'pin' ? keypadAt(barrier.id, direction) : null;
      const { granted, reasonCode, checks, match } = this.judge(
        barrier,
        seen,
        at,
        keypad,
      );
      const until =
        keypad &&
        !match &&
        this.keypads.countWrong(keypad, this.context.clock.monotonic())
          ? this.blockedUntil(keypad)
          : null;
      const result = granted ? 'granted' : 'denied';
      await this.context.db.commit([
        ...this.log.record({
          id,
          barrier,
          at,
          receivedAt: at,
          direction,
          method,
          result,
          reasonCode,
          checks,
          ...presented(seen, match),
        }),
        ...(until === null
          ? []
          : this.deps.alerts.raise({
              code: 'keypad_blocked',
              barrierId: barrier.id,
              until,
            })),
      ]);
      return granted
        ? this.withholdUnderLock(id, barrier)
        : { granted, reasonCode };
    });
  }

  /** A lock may have come while the grant was being committed. The grant then stays here, and is recorded as undelivered. */
  private async withholdUnderLock(
    id: string,
    barrier: Barrier,
  ): Promise<Answer> {
    const reasonCode = lockRefusal(this.deps.states.lockOf(barrier.id));
    if (!reasonCode) return { granted: true, reasonCode: 'valid_permission' };
    await this.context.db.commit(
      await this.log.undeliver(id, barrier.id, reasonCode),
    );
    return { granted: false, reasonCode };
  }

  /** What the hub decided by itself. Under a read's id, it says that the answer was not carried out. */
  recordEvent(
    barrier: Barrier,
    event: MovementEvent,
    receivedAt = this.context.clock.now(),
  ): Promise<void> {
    const { id, method, direction, result, reasonCode } = event;
    const { db } = this.context;
    return this.turns.take([id], async () => {
      const [earlier, seen] = await Promise.all([
        this.stored.load(id),
        this.finder.recognise(event),
      ]);
      if (earlier.length > 0) {
        if (result === 'denied')
          await db.commit(await this.log.undeliver(id, barrier.id, reasonCode));
        return;
      }
      const filed = filedAt(event.at, receivedAt);
      // Only to name the holder: the outcome is the hub's.
      const { match } = this.judge(barrier, seen, filed.at, null);
      const checks = [{ check: 'hub', passed: result === 'granted' } as const];
      await db.commit(
        this.log.record({
          id,
          barrier,
          receivedAt,
          direction,
          method,
          result,
          reasonCode,
          checks,
          ...filed,
          ...presented(seen, match),
        }),
      );
    });
  }

  /** The same decision with no movement. Whatever the time asked about, the locks are today's. */
  async tryOut(question: AccessQuestion): Promise<AccessAnswer> {
    const seen = await this.finder.recognise(question);
    const barrier = this.deps.states.get(question.barrierId);
    if (!barrier) throw invalid('barrierId', 'Choose a barrier');
    const at = fromIso(question.at) ?? this.context.clock.now();
    const { granted, reasonCode, checks, match } = this.judge(
      barrier,
      seen,
      at,
      null,
    );
    return {
      barrierId: barrier.id,
      barrierName: barrier.name,
      at: toIso(at),
      method: question.method,
      result: granted ? 'granted' : 'denied',
      reason: reasonOf(reasonCode),
      reasonCode,
      permissionId: match?.id ?? null,
      holderName: match?.holderName ?? null,
      plate: seen.plate,
      reading: seen.reading,
      vehicleClass: seen.vehicleClass,
      checks: await this.finder.withNearMatch(checks, seen.plate),
    };
  }

  private blockedUntil(keypad: string): number | null {
    const { clock } = this.context;
    const left = this.keypads.blockedFor(keypad, clock.monotonic());
    return left > 0 ? clock.now() + left : null;
  }

  private judge(
    barrier: Barrier,
    seen: Recognised,
    at: number,
    keypad: string | null,
  ): Decision<Match> {
    const { layout, states, settings } = this.deps;
    const attempt: Attempt = {
      at,
      timezone: settings.current().timezone,
      barrierId: barrier.id,
      groups: barrier.groupIds.flatMap(id => layout.group(id) ?? []),
      locks: states.locksAt(barrier.id),
      keypad:
        keypad === null ? null : { blockedUntil: this.blockedUntil(keypad) },
      vehicleClass: seen.vehicleClass,
    };
    return decideAccess(attempt, seen.matches);
  }
}

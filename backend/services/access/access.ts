import type { Barrier, BarrierSetup } from '../../../domain/barrier';
import { lockRefusal } from '../../../domain/lockRefusal';
import type { FromHubOf } from '../../../domain/hubMessages';
import { filedAt } from '../../../domain/movement';
import { storedMovementIds } from '../../database/queries/movements';
import type { Context } from '../../context';
import { TurnsByKey } from '../oneAtATime';
import { batched } from './batched';
import type { Alerts } from '../alerts';
import type { BarrierStates } from '../barriers/barrierStates';
import type { MovementLog } from '../movements/movementLog';
import type { NewMovement } from '../movements/newMovement';
import type { CredentialFinder, Recognised } from './credentialFinder';
import { type Decisions, holderOf } from './decisions';
import type { Entries } from './entries';
import type { HubDecisions } from './hubDecisions';
import type { Copies } from '../copies/copies';
import type { Backlog } from '../backlog';

interface Deps {
  finder: CredentialFinder;
  decisions: Decisions;
  entries: Entries;
  movementLog: MovementLog;
  states: BarrierStates;
  alerts: Alerts;
  backlog: Backlog;
  copies: Copies;
  hubDecisions: HubDecisions;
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
  pinRecord?: string;
}

const REPEATED: Answer = { granted: false, reasonCode: 'repeated_read' };

function recordable({
  credentialKey,
  plate,
  reading,
  vehicleClass,
}: Recognised): Pick<
  NewMovement,
  'credentialKey' | 'plate' | 'reading' | 'vehicleClass'
> {
  return { credentialKey, plate, reading, vehicleClass };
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
  ) {}

  /** Answers once the movement is committed. */
  decide(
    barrier: Barrier,
    read: Read,
    at = this.context.clock.now(),
  ): Promise<Answer> {
    const { finder, decisions, entries, movementLog, alerts } = this.deps;
    const { id, method, direction } = read;
    const barrierId = barrier.id;
    return this.turns.take([id], async () => {
      const [earlier, seen] = await Promise.all([
        this.stored.load(id),
        finder.recognise(read),
      ]);
      if (earlier.length > 0) return REPEATED;

      return entries.whileCounted(seen.matches, async entriesOf => {
        const {
          granted,
          reasonCode,
          checks,
          match,
          keypadBlockedUntil: until,
        } = decisions.ofRead(barrier, seen, {
          method,
          direction,
          at,
          entriesOf,
        });
        const isBlocked = checks.some(({ check }) => check === 'block');
        const changes = [
          ...movementLog.record({
            id,
            barrier,
            at,
            receivedAt: at,
            direction,
            method,
            result: granted ? 'granted' : 'denied',
            reasonCode,
            checks,
            holder: match && holderOf(match),
            ...recordable(seen),
          }),
          ...(granted && match
            ? entries.count(match, { id, direction, at })
            : []),
          ...(until
            ? alerts.raise({ code: 'keypad_blocked', barrierId, until })
            : []),
          ...(isBlocked
            ? alerts.raise({ code: 'blocked_credential', barrierId })
            : []),
        ];
        if (reasonCode === 'emergency_lock') {
          await this.deps.backlog.storeIfRoom(changes);
        } else {
          // If this fails the read stays unanswered: the hub denies it, and keeps its record for later.
          await this.context.db.commit(changes);
        }
        const pin = method === 'pin' && (match || isBlocked) && seen.credential;
        return {
          pinRecord: pin
            ? this.deps.copies.recordId(barrier.controllerId, pin.key)
            : undefined,
          ...(granted
            ? await this.withholdUnderLock(id, barrier)
            : { granted, reasonCode }),
        };
      });
    });
  }

  /** A lock may have come while the grant was being committed. The grant then stays here, and is recorded as undelivered. */
  private async withholdUnderLock(
    id: string,
    barrier: Barrier,
  ): Promise<Answer> {
    const { states, movementLog } = this.deps;
    const reasonCode = lockRefusal(states.lockOf(barrier.id));
    if (!reasonCode) return { granted: true, reasonCode: 'valid_permission' };
    await this.context.db.commit(
      await movementLog.undeliver(id, barrier.id, reasonCode),
    );
    return { granted: false, reasonCode };
  }

  /** What the hub decided by itself. Under a read's id, it says what happened in place of the answer. */
  recordEvent(
    barrier: BarrierSetup,
    event: MovementEvent,
    receivedAt = this.context.clock.now(),
  ): Promise<void> {
    const { id, method, direction, result, reasonCode } = event;
    const { finder, decisions, movementLog } = this.deps;
    const { db } = this.context;
    return this.turns.take([id], async () => {
      const [earlier, seen] = await Promise.all([
        this.stored.load(id),
        finder.recognise(event),
      ]);
      const movement = {
        id,
        barrier,
        receivedAt,
        direction,
        method,
        result,
        reasonCode,
        ...filedAt(event.at, receivedAt),
        ...recordable(seen),
      };
      if (event.decision)
        return db.commit(
          await this.deps.hubDecisions.changesFor(
            movement,
            event.decision,
            seen,
          ),
        );
      if (earlier.length > 0) {
        if (result === 'denied')
          await db.commit(
            await movementLog.undeliver(id, barrier.id, reasonCode),
          );
        return;
      }
      const holder = await decisions.holderAt(barrier, seen, movement.at);
      await db.commit(
        movementLog.record({
          ...movement,
          checks: [{ check: 'hub', passed: result === 'granted' }],
          holder,
        }),
      );
    });
  }
}

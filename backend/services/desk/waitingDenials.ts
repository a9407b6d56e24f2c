import type { Barrier } from '../../../domain/barrier';
import type { Cancel } from '../../../domain/clock';
import { DENIAL_WAITS_MS, type WaitingDenial } from '../../../domain/denial';
import type { Movement } from '../../../domain/movement';
import { abilitiesOf, can, type Caller } from '../../../domain/roles';
import { fromIso, SECOND, toIso } from '../../../domain/time';
import type { Context } from '../../context';
import { movementById } from '../../database/queries/movements';
import { permissionsByKey } from '../../database/queries/permissions';
import type { Principal } from '../../principal';
import { Refusal } from '../../refusal';
import type { Blocks } from '../access/blocks';
import type { BarrierStates } from '../barriers/barrierStates';
import type { MovementReader } from '../movements/movementReader';
import type { MovementLog } from '../movements/movementLog';
import { oneAtATime } from '../oneAtATime';
import type { AccessChanges } from '../permissions/accessChanges';
import type { Pictures } from '../pictures/pictures';
import { endedBy, entryOf, isSame, standsOnLoop, type Entry } from './entry';

interface Deps {
  states: BarrierStates;
  movements: MovementReader;
  movementLog: MovementLog;
  pictures: Pictures;
  blocks: Blocks;
  accessChanges: AccessChanges;
}

/** The oldest gives way, so that a misreading camera cannot bury the other barriers. */
const MOST = { atOneBarrier: 5, inAll: 40 };
const READS_KEPT = 20;
const LET_IN_KEPT = 2000;
const REPLAYED_AT_START = 500;
const ANNOUNCE_EVERY_MS = 250;

/** Who was denied and still waits. Every desk sees the one list, which follows from the movements. */
export class WaitingDenials {
  private entries: Entry[] = [];
  /** By each denied movement whose holder an operator has let in. */
  private readonly letIn = new Map<string, { by: string; entry?: Entry }>();
  private readonly inTurn = oneAtATime();
  private readonly stopSweeping: Cancel;
  private pause?: { cancel: Cancel; missed: boolean };

  private constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {
    const { states, movementLog, pictures, accessChanges } = deps;
    movementLog.on('movement', ({ movement }) => this.follow(movement));
    states.on('barrier', (next, previous) => this.watch(next, previous));
    states.on('removed', id => this.drop(entry => entry.barrierId === id));
    pictures.on('kept', id => this.entryWith(id) && this.announce());
    accessChanges.on('changed', ({ subject }) => {
      for (const entry of this.entries) entry.nearMatch = undefined;
      if (subject !== 'blocks') return;
      this.dropBlocked().catch((err: unknown) =>
        context.log.error({ err }, 'A blocked denial stays on the list'),
      );
    });
    this.stopSweeping = context.clock.every(SECOND, () =>
      this.drop(({ lastAt }) => this.isOver(lastAt)),
    );
  }

  /** Whoever was waiting before a restart is still listed after it. */
  static async load(context: Context, deps: Deps): Promise<WaitingDenials> {
    const denials = new WaitingDenials(context, deps);
    const { items } = await deps.movements.list(
      { abilities: abilitiesOf('admin') },
      {
        from: toIso(context.clock.now() - DENIAL_WAITS_MS),
        limit: REPLAYED_AT_START,
      },
    );
    for (const movement of items.reverse()) denials.follow(movement);
    await denials.dropBlocked();
    return denials;
  }

  stop(): Promise<void> {
    this.stopSweeping();
    this.pause?.cancel();
    return this.inTurn(() => Promise.resolve());
  }

  /** The longest wait first. */
  list(caller: Caller): Promise<WaitingDenial[]> {
    const { movements, pictures } = this.deps;
    const mayHint = can(caller, 'readPermissions');
    const noHints = {
      abilities: caller.abilities.filter(each => each !== 'readPermissions'),
    };
    return Promise.all(
      this.entries.map(async entry => {
        const { id, since, reads, movementIds } = entry;
        const searches = mayHint && entry.nearMatch === undefined;
        const { checks, ...movement } = await movements.get(
          searches ? caller : noHints,
          movementIds.at(-1) ?? id,
        );
        if (searches)
          entry.nearMatch =
            checks.find(each => each.check === 'credential')?.nearMatch ?? null;
        return {
          id,
          since: toIso(since),
          reads,
          movement,
          nearMatch: (mayHint && entry.nearMatch) || null,
          pictureOf: movementIds.findLast(each => pictures.has(each)) ?? null,
        };
      }),
    );
  }

  turnAway(principal: Principal, id: string, note?: string): Promise<void> {
    return this.inTurn(async () => {
      const entry = this.entryWith(id);
      if (!entry) {
        this.refuseIfLetIn(id);
        throw new Refusal(409, 'not_waiting', 'Nobody is waiting any more');
      }
      const changes = await this.deps.movementLog.turnAway(
        entry.movementIds.at(-1) ?? id,
        entry.barrierId,
        principal,
        note,
      );
      principal.confirm();
      await this.context.db.commit(changes);
      this.drop(each => each === entry);
    });
  }

  /** Call it with no wait before the command is sent. While an earlier one is unanswered, the barrier is busy. */
  refuseIfLetIn(movementId: string): void {
    const by = this.letIn.get(movementId)?.by;
    if (by !== undefined)
      throw new Refusal(409, 'already_let_in', `${by} has let them in already`);
  }

  private follow(movement: Movement): void {
    const { result, method, denialId, userId, undelivered } = movement;
    if (result === 'granted') this.granted(movement);
    else if (denialId && undelivered) this.stillWaits(denialId);
    else if (result !== 'denied' || method === 'cloud') return;
    else if (userId) this.drop(entry => isSame(entry, movement));
    else this.denied(movement);
  }

  private denied(movement: Movement): void {
    const { id, barrierId, direction, method } = movement;
    const barrier = this.deps.states.get(barrierId);
    const at = fromIso(movement.at);
    // With no believable time, it may be days old.
    if (!barrier?.denialsCallDesk || movement.flagged || this.isOver(at))
      return;
    const here = this.entries.filter(entry => entry.barrierId === barrierId);
    const repeated = here.find(entry => isSame(entry, movement));
    if (repeated) {
      if (repeated.movementIds.includes(id)) return;
      repeated.reads += 1;
      repeated.lastAt = Math.max(repeated.lastAt, at);
      repeated.movementIds = [...repeated.movementIds, id].slice(-READS_KEPT);
      return this.announce();
    }
    // A camera asks by the vehicle's class after its plate was denied.
    const askedByPlate = (entry: Entry): boolean =>
      entry.method === 'anpr' && entry.direction === direction;
    if (method === 'vehicle_ai' && here.some(askedByPlate)) return;

    if (here.length >= MOST.atOneBarrier) this.drop(each => each === here[0]);
    this.add(entryOf(movement, barrier));
  }

  private granted(movement: Movement): void {
    const { barrierId, denialId } = movement;
    if (denialId && !this.letIn.has(denialId)) {
      const entry = this.entryWith(denialId);
      const answer = { by: movement.userName ?? '', entry };
      for (const id of [denialId, ...(entry?.movementIds ?? [])])
        this.letIn.set(id, answer);
      for (const oldest of this.letIn.keys()) {
        if (this.letIn.size <= LET_IN_KEPT) break;
        this.letIn.delete(oldest);
      }
      this.drop(each => each === entry);
    }
    if (this.entries.length > 0)
      this.drop(endedBy(movement, this.deps.states.get(barrierId)?.type));
  }

  /** The barrier did not open after all. */
  private stillWaits(denialId: string): void {
    const entry = this.letIn.get(denialId)?.entry;
    for (const id of [denialId, ...(entry?.movementIds ?? [])])
      this.letIn.delete(id);
    if (entry) this.add(entry);
  }

  private watch(next: Barrier, previous?: Barrier): void {
    const exitCleared =
      Boolean(previous?.exitWaitingSince) && !next.exitWaitingSince;
    for (const entry of this.entries)
      if (entry.barrierId === next.id) entry.onLoop ||= standsOnLoop(next);
    this.drop(
      ({ barrierId, onLoop, direction }) =>
        barrierId === next.id &&
        (!next.denialsCallDesk ||
          (onLoop && next.loopOccupied === false) ||
          (exitCleared && direction === 'out')),
    );
  }

  /** A block that is older than the denial is its reason, and no answer to it. */
  private dropBlocked(): Promise<void> {
    return this.inTurn(async () => {
      const { db } = this.context;
      const blocks = this.deps.blocks.inForce();
      for (const entry of this.entries) {
        const newer = blocks.filter(({ since }) => since >= entry.lastAt);
        if (newer.length === 0) continue;
        const keys = newer.map(({ key }) => key);
        const read = (await movementById(db, entry.id))?.credentialKey;
        // A PIN or a code leaves no key in its movement, so it is known by its permission.
        const isBlocked = read
          ? keys.includes(read)
          : (await permissionsByKey(db, keys)).some(
              ({ id }) => id === entry.permissionId,
            );
        if (isBlocked) this.drop(each => each === entry);
      }
    });
  }

  private isOver(lastAt: number): boolean {
    return Math.abs(this.context.clock.now() - lastAt) >= DENIAL_WAITS_MS;
  }

  private entryWith(movementId: string): Entry | undefined {
    return this.entries.find(
      ({ id, movementIds }) =>
        id === movementId || movementIds.includes(movementId),
    );
  }

  private add(entry: Entry): void {
    this.entries = [...this.entries, entry].slice(-MOST.inAll);
    this.announce();
  }

  private drop(goes: (entry: Entry) => boolean): void {
    if (!this.entries.some(goes)) return;
    this.entries = this.entries.filter(entry => !goes(entry));
    this.announce();
  }

  /** Every desk fetches the list anew, so a flood of denials is announced only a few times a second. */
  private announce(): void {
    if (this.pause) {
      this.pause.missed = true;
      return;
    }
    const { clock, feed } = this.context;
    feed.publish({ type: 'changed', subject: 'denials' });
    const cancel = clock.after(ANNOUNCE_EVERY_MS, () => {
      const missed = this.pause?.missed;
      this.pause = undefined;
      if (missed) this.announce();
    });
    this.pause = { cancel, missed: false };
  }
}

import { EventEmitter } from 'node:events';
import type { Cancel } from '../../../domain/clock';
import { HOUR, SECOND } from '../../../domain/time';
import type { Context } from '../../context';
import { put, type Change } from '../../database/change';
import {
  departuresSince,
  passagesAfter,
  passagesById,
} from '../../database/queries/sightings';
import type { MovementChange, MovementLog } from '../movements/movementLog';
import { oneAtATime } from '../oneAtATime';
import { Sightings } from './sightings';

/** Rows taken in at a time, so that no barrier waits long for the main thread. */
const PORTION = 1000;
const GATHER_MS = SECOND;

interface Deps {
  movementLog: MovementLog;
  /** The time of the oldest passage that is still of use. */
  oldest(): number;
}

/**
 * Keeps the sightings in step with the history, which is their only store. A read costs it no more than noting
 * the movement's id, and nothing until the sightings are first asked for. It emits whose sightings have changed.
 */
export class PassageFollower extends EventEmitter<{
  seen: [people: readonly string[]];
}> {
  private sightings: Sightings | null = null;
  private granted: string[] = [];
  private takenBack = new Set<string>();
  private readonly inTurn = oneAtATime();
  private cancelGathering: Cancel | null = null;
  private readonly cancelForgetting: Cancel;
  private stopped = false;

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {
    super();
    deps.movementLog.on('movement', change => this.note(change));
    this.cancelForgetting = context.clock.every(HOUR, () =>
      this.sightings?.forgetBefore(deps.oldest()),
    );
  }

  /** With every movement that was committed before the call. */
  current(): Promise<Sightings> {
    return this.inTurn(() => this.catchUp());
  }

  /** Has the history read in the background. */
  prepare(): void {
    this.current().catch((err: unknown) =>
      this.context.log.error({ err }, 'Who is on site could not be read'),
    );
  }

  /** The next call reads the history anew. */
  forget(): void {
    this.sightings = null;
    this.granted = [];
    this.takenBack = new Set();
  }

  /** Stores that whoever was seen in this movement has left, together with `also`. */
  depart(movementId: string, at: number, also: Change[]): Promise<void> {
    const { db } = this.context;
    return this.inTurn(async () => {
      const sightings = await this.catchUp();
      await db.commit([
        put('departures', ['movementId'], { movementId, at }),
        ...also,
      ]);
      const rows = await passagesById(db, [movementId]);
      this.emit(
        'seen',
        rows.flatMap(row => sightings.add(row, at)),
      );
    });
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.forget();
    this.cancelGathering?.();
    this.cancelForgetting();
    await this.inTurn(() => Promise.resolve());
  }

  private note({ change, movement }: MovementChange): void {
    if (!this.sightings || change === 'outcome') return;
    const isGranted = movement.result === 'granted';
    if (change === 'recorded' && !isGranted) return;
    if (change !== 'recorded') this.takenBack.add(movement.id);
    if (isGranted) this.granted.push(movement.id);
    this.cancelGathering ??= this.context.clock.after(GATHER_MS, () => {
      this.cancelGathering = null;
      if (this.sightings) this.prepare();
    });
  }

  private async catchUp(): Promise<Sightings> {
    const known = this.sightings;
    const sightings = (this.sightings ??= new Sightings());
    try {
      await (known ? this.readNew(sightings) : this.readAll(sightings));
    } catch (error) {
      this.forget();
      throw error;
    }
    return sightings;
  }

  private async readNew(sightings: Sightings): Promise<void> {
    const { granted, takenBack } = this;
    if (granted.length === 0 && takenBack.size === 0) return;
    this.granted = [];
    this.takenBack = new Set();
    const people = takenBack.size > 0 ? sightings.takeBack(takenBack) : [];
    for (let from = 0; from < granted.length; from += PORTION) {
      const ids = granted.slice(from, from + PORTION);
      for (const row of await passagesById(this.context.db, ids))
        people.push(...sightings.add(row));
    }
    this.emit('seen', people);
  }

  private async readAll(sightings: Sightings): Promise<void> {
    const { db } = this.context;
    let after = { at: this.deps.oldest(), seq: 0 };
    const departures = new Map(
      (await departuresSince(db, after.at)).map(({ movementId, at }) => [
        movementId,
        at,
      ]),
    );
    while (!this.stopped) {
      const rows = await passagesAfter(db, after, PORTION);
      for (const row of rows) sightings.add(row, departures.get(row.id));
      const last = rows[PORTION - 1];
      if (!last) break;
      after = last;
    }
    this.emit(
      'seen',
      sightings.all().map(trail => trail.person),
    );
  }
}

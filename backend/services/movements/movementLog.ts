import { EventEmitter } from 'node:events';
import type { Check } from '../../../domain/access/checks';
import { commandMovementId } from '../../../domain/command';
import { type Movement, type MovementOutcome } from '../../../domain/movement';
import type { MovementResult, ReasonCode } from '../../../domain/vocabulary';
import {
  afterwards,
  type Change,
  deleteRows,
  insert,
  updateRows,
} from '../../database/change';
import {
  movementById,
  type WholeMovement,
} from '../../database/queries/movements';
import type { CategoryRow } from '../../database/tables/history';
import type { Context } from '../../context';
import {
  countMovement,
  countUndelivered,
  uncountMovement,
} from '../stats/counting';
import type { PictureFolder } from '../pictures/pictureFolder';
import type { MovementCategories } from './categories';
import {
  describeMovement,
  type HolderNames,
  type MovementFacts,
} from './describeMovement';
import {
  type CommandMovement,
  type Denial,
  movementOfCommand,
  type NewMovement,
} from './newMovement';
import type { BarrierStates } from '../barriers/barrierStates';
import type { WebhookQueue } from '../webhooks/webhookQueue';

interface Deps {
  states: BarrierStates;
  categories: MovementCategories;
  pictureFolder: PictureFolder;
  webhookQueue: WebhookQueue;
}

export interface MovementChange {
  /** `undelivered`: a grant has turned into a denial, also by the outcome `did_not_open`. `overruled`: its hub had stopped waiting, and what the hub decided replaces what was recorded. */
  change: 'recorded' | 'overruled' | 'turned_away' | 'outcome' | 'undelivered';
  movement: Movement;
}

/** The only writer of movements, but for retention and erasure. It emits `movement` once a change is committed. */
export class MovementLog extends EventEmitter<{ movement: [MovementChange] }> {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
    private lastSeq: number,
  ) {
    super();
    this.on('movement', ({ movement }) =>
      context.feed.publish({ type: 'movement', movement }),
    );
  }

  record(
    entry: NewMovement,
    change: 'recorded' | 'overruled' = 'recorded',
  ): Change[] {
    const { barrier, at, method, result, reasonCode, holder } = entry;
    const { category, changes } = this.deps.categories.findOrAdd({
      barrierId: barrier.id,
      barrierName: barrier.name,
      method,
      result,
      reasonCode,
    });
    const row = {
      seq: ++this.lastSeq,
      id: entry.id,
      at,
      category: category.id,
      holder: holder?.id ?? null,
      credentialKey: entry.credentialKey ?? null,
      plate: entry.plate ?? null,
      reading: entry.reading ?? null,
      vehicleClass: entry.vehicleClass ?? null,
      direction: entry.direction,
      delay: entry.receivedAt - at,
      flagged: entry.flagged ? 1 : 0,
      undelivered: entry.checks.some(({ check }) => check === 'delivery')
        ? 1
        : 0,
      userId: entry.user?.id ?? null,
      userName: entry.user?.name ?? null,
      note: entry.note || null,
      outcome: entry.outcome ?? null,
      denialId: entry.denialId ?? null,
      decidedBy:
        entry.decidedBy ??
        (entry.checks.some(({ check }) => check === 'hub') ? 'hub' : 'backend'),
      checks: JSON.stringify(entry.checks),
    };
    return [
      ...changes,
      insert('movements', row),
      ...(method && result
        ? countMovement({ barrierId: barrier.id, at, method, result })
        : []),
      ...this.announce(
        change,
        row,
        {
          permissionId: holder?.permissionId ?? null,
          holderName: holder?.name ?? null,
          company: holder?.company ?? null,
        },
        category,
      ),
    ];
  }

  /** Records a hub's decision, in place of the backend's on the same read. Null if the id is taken by anything else. */
  async overrule(
    entry: NewMovement,
  ): Promise<{ changes: Change[]; replacedChecks: Check[] } | null> {
    const row = await movementById(this.context.db, entry.id);
    if (!row) return { changes: this.record(entry), replacedChecks: [] };
    const { barrierId, method, result } = this.deps.categories.get(
      row.category,
    );
    const isSameRead =
      barrierId === entry.barrier.id && method === entry.method;
    if (
      !isSameRead ||
      !method ||
      !result ||
      method === 'cloud' ||
      row.decidedBy === 'hub'
    )
      return null;
    // The desk may have turned the driver away meanwhile, which stands as long as the denial does.
    const turnedAway =
      entry.result === 'denied' && row.userId && row.userName
        ? { user: { id: row.userId, name: row.userName }, note: row.note }
        : {};
    return {
      changes: [
        deleteRows('movements', { seq: row.seq }),
        ...uncountMovement({ barrierId, at: row.at, method, result }),
        ...this.record({ ...entry, ...turnedAway }, 'overruled'),
      ],
      replacedChecks: JSON.parse(row.checks) as Check[],
    };
  }

  ofCommand(
    command: CommandMovement,
    receivedAt = this.context.clock.now(),
  ): Change[] {
    return this.record(
      movementOfCommand(command, this.deps.states, receivedAt),
    );
  }

  /** Undefined unless this is a denial at that barrier. */
  async denialAt(id: string, barrierId: string): Promise<Denial | undefined> {
    const row = await this.find(id, barrierId, 'denied');
    if (!row) return undefined;
    const { holder, permissionId, holderName, company } = row;
    return {
      denialId: id,
      direction: row.direction,
      holder:
        holder !== null && permissionId && holderName
          ? { id: holder, permissionId, name: holderName, company }
          : null,
      credentialKey: row.credentialKey,
      plate: row.plate,
      reading: row.reading,
      vehicleClass: row.vehicleClass,
    };
  }

  /** Notes on a denial at that barrier who sent its holder away, and why. */
  async turnAway(
    id: string,
    barrierId: string,
    user: { id: string; name: string },
    note?: string,
  ): Promise<Change[]> {
    const row = await this.find(id, barrierId, 'denied');
    if (!row) return [];
    const fields = { userId: user.id, userName: user.name, note: note || null };
    return [
      updateRows('movements', { seq: row.seq }, fields),
      ...this.announce(
        'turned_away',
        { ...row, ...fields },
        row,
        this.deps.categories.get(row.category),
      ),
    ];
  }

  /** Turns a grant that this barrier's hub did not carry out into a denial. Any other row stays as it is. */
  async undeliver(
    id: string,
    barrierId: string,
    reasonCode: ReasonCode,
  ): Promise<Change[]> {
    const row = await this.find(id, barrierId, 'granted');
    return row &&
      this.deps.categories.get(row.category).reasonCode === 'valid_permission'
      ? this.takeBack(row, reasonCode)
      : [];
  }

  /** Stores what followed the grant or the command with this id. The first outcome stands. */
  async conclude(
    id: string,
    barrierId: string,
    outcome: MovementOutcome,
  ): Promise<Change[]> {
    const row =
      (await this.find(id, barrierId, 'granted')) ??
      (await this.find(commandMovementId(id, barrierId), barrierId, 'granted'));
    if (!row || row.outcome) return [];
    if (outcome === 'did_not_open')
      return this.takeBack({ ...row, outcome }, 'device_fault');
    return [
      updateRows('movements', { seq: row.seq }, { outcome }),
      ...this.announce(
        'outcome',
        { ...row, outcome },
        row,
        this.deps.categories.get(row.category),
      ),
    ];
  }

  private async find(
    id: string,
    barrierId: string,
    result: MovementResult,
  ): Promise<WholeMovement | undefined> {
    const row = await movementById(this.context.db, id);
    const category = row && this.deps.categories.get(row.category);
    return category?.barrierId === barrierId && category.result === result
      ? row
      : undefined;
  }

  private takeBack(row: WholeMovement, reasonCode: ReasonCode): Change[] {
    const was = this.deps.categories.get(row.category);
    const { category, changes } = this.deps.categories.findOrAdd({
      ...was,
      result: 'denied',
      reasonCode,
    });
    const checks: Check[] = [
      ...(JSON.parse(row.checks) as Check[]),
      { check: 'delivery', passed: false, grantedAs: was.reasonCode },
    ];
    const fields = {
      category: category.id,
      undelivered: 1,
      outcome: row.outcome,
    };
    return [
      ...changes,
      updateRows(
        'movements',
        { seq: row.seq },
        { ...fields, checks: JSON.stringify(checks) },
      ),
      ...countUndelivered({ barrierId: was.barrierId, at: row.at }),
      ...this.announce('undelivered', { ...row, ...fields }, row, category),
    ];
  }

  private announce(
    change: MovementChange['change'],
    row: MovementFacts,
    holder: HolderNames,
    category: CategoryRow,
  ): Change[] {
    const describe = (): Movement =>
      describeMovement(row, holder, category, this.deps.pictureFolder);
    return [
      ...this.deps.webhookQueue.add('movement', change, describe),
      afterwards(() => this.emit('movement', { change, movement: describe() })),
    ];
  }
}

import type { Lookup } from '../../../domain/access/matching';
import type { Barrier } from '../../../domain/barrier';
import type { Cancel } from '../../../domain/clock';
import { type CopiedMatch, decideFromCopy } from '../../../domain/copy/decide';
import type { Decision } from '../../../domain/access/decide';
import type { MissedChanges } from '../../../domain/copy/missed';
import type { Caller } from '../../../domain/roles';
import { found } from '../../refusal';
import { type CopyRecord, readerOf } from '../../../domain/copy/records';
import { MOST_OFFLINE_DAYS, type Reach } from '../../../domain/copy/status';
import type { FromHubOf, ToHubOf } from '../../../domain/hubMessages';
import { DAY, HOUR, SECOND, toIso } from '../../../domain/time';
import type { Context } from '../../context';
import {
  deleteById,
  loadDocuments,
  saveDocument,
} from '../../database/queries/documents';
import type { Connections, KnownController } from '../barriers/connections';
import type { ActiveLocks } from '../emergency/activeLocks';
import { oneAtATime } from '../oneAtATime';
import type { AccessChanges } from '../permissions/accessChanges';
import type { KeyChange } from './changeLog';
import { onRulesEdited } from './channelRules';
import { type Held, needsOf } from './copied';
import { CopySource, type SourceDeps } from './copySource';
import { type Confirmed, HubCopy } from './hubCopy';
import { describeMissed, losesCredential } from './missedChanges';

interface Deps extends SourceDeps {
  connections: Connections;
  activeLocks: ActiveLocks;
  accessChanges: AccessChanges;
}

/** A lock's own work is over by then, and a burst of edits goes out as one. */
const UPDATE_AFTER_MS = 100;
/** What a crash loses of this only costs a hub a whole copy. */
const SAVE_AFTER_MS = SECOND;
const MISSED_PAGE = 200;

/** Takes back these changes, which are oldest first. Entries stay as they are counted now. */
function undo(now: Held, changes: readonly KeyChange[]): Held {
  return changes.reduceRight((held, { subjectId, before }) => {
    const isOther = ({ id }: { id: string }): boolean => id !== subjectId;
    const entries = held.permissions.find(each => !isOther(each))?.entries ?? 0;
    return {
      permissions: [
        ...held.permissions.filter(isOther),
        ...before.permissions.map(each => ({ ...each, entries })),
      ],
      blocks: [...held.blocks.filter(isOther), ...before.blocks],
    };
  }, now);
}

/** The copies from which hubs decide with no link: keeps them current, and says what each hub does not know. */
export class Copies {
  private readonly source: CopySource;
  private readonly hubs = new Map<string, HubCopy>();
  private readonly unsaved = new Set<string>();
  private readonly cancelSweep: Cancel;
  private cancelUpdate: Cancel | undefined;
  private cancelSave: Cancel | undefined;
  private readonly inTurn = oneAtATime();
  private stopped = false;

  private constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {
    this.source = new CopySource(context, deps);
    const changed = (): void => this.updateSoon();
    deps.accessChanges.on('changed', changed);
    onRulesEdited(deps, changed);
    deps.activeLocks.on('change', changed);
    this.cancelSweep = context.clock.every(HOUR, () => this.saveSoon());
  }

  static async load(context: Context, deps: Deps): Promise<Copies> {
    const copies = new Copies(context, deps);
    const saved = await loadDocuments<Confirmed>(context.db, 'hubCopies');
    for (const [id, confirmed] of saved) {
      const controller = deps.connections.get(id);
      if (controller) copies.add(controller, confirmed).update();
      else copies.unsaved.add(id);
    }
    return copies;
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.cancelSweep();
    this.cancelUpdate?.();
    this.cancelSave?.();
    await Promise.all(Array.from(this.hubs.values(), hub => hub.stop()));
    await this.inTurn(() => this.save());
  }

  greeted(
    controller: KnownController,
    { copy }: FromHubOf<'hello'>,
    send: (part: ToHubOf<'copy'>) => void,
  ): void {
    const { id } = controller.row;
    if (!copy) return this.drop(id);
    (this.hubs.get(id) ?? this.add(controller, null)).connected(
      copy.stamp,
      send,
    );
  }

  answered(controllerId: string, ok: boolean): void {
    this.hubs.get(controllerId)?.answered(ok);
  }

  disconnected(controllerId: string): void {
    this.hubs.get(controllerId)?.disconnected();
  }

  /** The barrier at which the hub last decided on this channel. It may have moved since. */
  barrierDecidedAt(controllerId: string, channel: string): Barrier | undefined {
    const id = this.hubs.get(controllerId)?.decidedAt.get(channel);
    return id ? this.deps.states.get(id) : undefined;
  }

  /** Undefined for a hub that keeps no copy. */
  recordId(controllerId: string, key: string): string | undefined {
    return this.hubs.has(controllerId)
      ? this.source.idsFor(controllerId)(key)
      : undefined;
  }

  /** The permissions and blocks whose changes a hub needs and has not confirmed. */
  async missedBy(caller: Caller, controllerId: string): Promise<MissedChanges> {
    const { changeLog, connections, blocks } = this.deps;
    found(connections.get(controllerId), 'controller');
    const confirmed = this.hubs.get(controllerId)?.confirmed;
    if (!confirmed?.stamp) return { total: 0, items: [] };
    const isNeeded = needsOf(confirmed.scope);
    const missed = new Map<string, { lostCredential: boolean }>();
    for await (const changes of changeLog.between(
      confirmed.revision,
      changeLog.head,
      MISSED_PAGE,
    )) {
      const now = await this.source.find(changes.map(({ key }) => key));
      for (const { key, before, subjectId } of changes) {
        const held = now.get(key) ?? before;
        if (!isNeeded(key, before) && !isNeeded(key, held)) continue;
        missed.set(subjectId, {
          lostCredential:
            missed.get(subjectId)?.lostCredential ||
            losesCredential(before, held),
        });
      }
    }
    return describeMissed(this.context, blocks, caller, missed);
  }

  /** Which hubs have the latest change to a permission or a block, also to one that is deleted. */
  async reachOf(id: string): Promise<Reach> {
    const { connections, layout, changeLog } = this.deps;
    const changes = await changeLog.ofSubject(id);
    const now = await this.source.find(changes.map(({ key }) => key));
    const lacks = ({ stamp, revision, scope }: Confirmed): boolean => {
      const isNeeded = needsOf(scope);
      if (!stamp) return scope.ids.length > 0;
      return changes.some(
        ({ key, before, ...change }) =>
          change.revision > revision &&
          (isNeeded(key, before) || isNeeded(key, now.get(key) ?? before)),
      );
    };
    // A hub whose barriers were all moved to another may not have heard of that.
    const inUse = [...connections.all()].filter(
      ({ row }) =>
        layout.channelsOf(row.id).size > 0 ||
        this.hubs.get(row.id)?.confirmed?.scope.ids.length,
    );
    const missing = inUse.flatMap(({ row, connection }) => {
      const confirmed = this.hubs.get(row.id)?.confirmed;
      const status = connection.copyStatus();
      return confirmed && status && lacks(confirmed)
        ? { controllerId: row.id, name: row.name, ...status }
        : [];
    });
    return {
      hubs: inUse.length,
      reached: inUse.length - missing.length,
      missing,
    };
  }

  /** What the barrier's hub would decide now, from what it last got. Null if it could not. */
  async tryOut(
    barrier: Barrier,
    lookup: Lookup,
  ): Promise<(Decision<CopiedMatch> & { asOf: string | null }) | null> {
    const hub = this.hubs.get(barrier.controllerId);
    const lapsesAt = hub?.controller.connection.copyLapsesAt;
    if (!hub?.confirmed || !lapsesAt || barrier.offline.does === 'exit_only')
      return null;
    const { revision, scope } = hub.confirmed;
    const records: CopyRecord[] = [...hub.confirmed.records];
    const keys = [lookup.credential?.key ?? [], lookup.classKey ?? []].flat();
    for (const [key, now] of await this.source.find(keys)) {
      const changes = await this.deps.changeLog.ofKey(key);
      const body = undo(
        now,
        changes.filter(each => each.revision > revision),
      );
      if (needsOf(scope)(key, body))
        records.push({ kind: 'credential', id: key, body });
    }
    const decision = decideFromCopy(readerOf(records), {
      channel: barrier.channel,
      lookup,
      idOf: key => key,
      direction: 'in',
      time: { at: this.context.clock.now(), trusted: true, lapsesAt },
      lock: barrier.lockOnSite ?? 'none',
      keypad: null,
      entriesOf: ({ entries }) => entries,
    });
    return (
      decision && {
        ...decision,
        asOf: toIso(hub.controller.connection.copyAsOf),
      }
    );
  }

  private add(
    controller: KnownController,
    confirmed: Confirmed | null,
  ): HubCopy {
    const { id } = controller.row;
    const deps = {
      source: this.source,
      connections: this.deps.connections,
      onConfirmed: () => this.saveSoon(id),
    };
    const hub = new HubCopy(this.context, deps, controller, confirmed);
    this.hubs.set(id, hub);
    return hub;
  }

  private drop(id: string): void {
    const hub = this.hubs.get(id);
    if (!hub) return;
    void hub.stop();
    this.hubs.delete(id);
    this.deps.connections.setCopy(hub.controller, null);
    this.saveSoon(id);
  }

  private updateSoon(): void {
    if (this.stopped) return;
    this.cancelUpdate ??= this.context.clock.after(UPDATE_AFTER_MS, () => {
      this.cancelUpdate = undefined;
      for (const hub of this.hubs.values()) hub.update();
      this.saveSoon();
    });
  }

  private saveSoon(id?: string): void {
    if (id) this.unsaved.add(id);
    if (this.stopped) return;
    this.cancelSave ??= this.context.clock.after(SAVE_AFTER_MS, () => {
      this.cancelSave = undefined;
      void this.inTurn(() => this.save());
    });
  }

  /** Changes are deleted only once it is on record that the hubs have them. */
  private async save(): Promise<void> {
    const { db, clock, log } = this.context;
    const longAgo = clock.now() - (MOST_OFFLINE_DAYS + 1) * DAY;
    for (const [id, { confirmed, controller }] of this.hubs) {
      const asOf = controller.connection.copyAsOf ?? Infinity;
      if (!this.deps.connections.get(id)) this.drop(id);
      else if (confirmed?.stamp && asOf < longAgo) {
        confirmed.stamp = null;
        this.unsaved.add(id);
      }
    }
    const through = Math.min(
      this.deps.changeLog.head,
      ...Array.from(this.hubs.values(), hub => hub.needsChangesAfter),
    );
    const ids = [...this.unsaved];
    this.unsaved.clear();
    try {
      if (ids.length > 0)
        await db.commit(
          ids.map(id => {
            const confirmed = this.hubs.get(id)?.confirmed;
            return confirmed
              ? saveDocument('hubCopies', id, confirmed)
              : deleteById('hubCopies', id);
          }),
        );
      await this.deps.changeLog.prune(through);
    } catch (err) {
      for (const id of ids) this.unsaved.add(id);
      log.error({ err }, "The state of the hubs' copies was not saved");
    }
  }
}

import type { Cancel } from '../../../domain/clock';
import { MOST_OFFLINE_DAYS } from '../../../domain/copy/status';
import type { FromHubOf, ToHubOf } from '../../../domain/hubMessages';
import { DAY, HOUR, SECOND } from '../../../domain/time';
import type { Context } from '../../context';
import { deleteRows } from '../../database/change';
import { loadDocuments, saveDocument } from '../../database/queries/documents';
import type { Connections, KnownController } from '../barriers/connections';
import type { ActiveLocks } from '../emergency/activeLocks';
import { oneAtATime } from '../oneAtATime';
import type { AccessChanges } from '../permissions/accessChanges';
import { onRulesEdited } from './channelRules';
import { CopyPages } from './copyPages';
import { CopySource, type SourceDeps } from './copySource';
import { type Confirmed, HubCopy } from './hubCopy';
import { HubKnowledge } from './hubKnowledge';

interface Deps extends SourceDeps {
  connections: Connections;
  activeLocks: ActiveLocks;
  accessChanges: AccessChanges;
}

/** A lock's own work is over by then, and a burst of edits goes out as one. */
const UPDATE_AFTER_MS = 100;
/** What a crash loses of this only costs a hub a whole copy. */
const SAVE_AFTER_MS = SECOND;

/** The copies from which hubs decide with no link: keeps them current, and saves what each hub has confirmed. */
export class Copies {
  readonly knowledge: HubKnowledge;
  private readonly pages: CopyPages;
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
    this.pages = new CopyPages(context, { ...deps, source: this.source });
    this.knowledge = new HubKnowledge(context, {
      ...deps,
      source: this.source,
      hubs: this.hubs,
    });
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

  /** Undefined for a hub that keeps no copy. */
  recordId(controllerId: string, key: string): string | undefined {
    return this.hubs.has(controllerId)
      ? this.source.idsFor(controllerId)(key)
      : undefined;
  }

  private add(
    controller: KnownController,
    confirmed: Confirmed | null,
  ): HubCopy {
    const { id } = controller.row;
    const deps = {
      source: this.source,
      pages: this.pages,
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
              : deleteRows('hubCopies', { id });
          }),
        );
      await this.deps.changeLog.prune(through);
    } catch (err) {
      for (const id of ids) this.unsaved.add(id);
      log.error({ err }, "The state of the hubs' copies was not saved");
    }
  }
}

import type { Decision } from '../../../domain/access/decide';
import type { Lookup } from '../../../domain/access/matching';
import type { Barrier } from '../../../domain/barrier';
import { type CopiedMatch, decideFromCopy } from '../../../domain/copy/decide';
import type { MissedChanges } from '../../../domain/copy/missed';
import { type CopyRecord, readerOf } from '../../../domain/copy/records';
import type { Reach } from '../../../domain/copy/status';
import type { Caller } from '../../../domain/roles';
import { toIso } from '../../../domain/time';
import type { Context } from '../../context';
import { found } from '../../refusal';
import type { Blocks } from '../access/blocks';
import type { Connections } from '../barriers/connections';
import type { Layout } from '../setup/layout';
import type { ChangeLog, KeyChange } from './changeLog';
import { type Held, needsOf } from './copied';
import type { CopySource } from './copySource';
import type { Confirmed, HubCopy } from './hubCopy';
import { describeMissed, losesCredential } from './missedChanges';

interface Deps {
  layout: Layout;
  connections: Connections;
  blocks: Blocks;
  changeLog: ChangeLog;
  source: CopySource;
  /** By controller id. */
  hubs: ReadonlyMap<string, HubCopy>;
}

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

/** Says what each hub does not know, and what it would decide from the copy that it has confirmed. */
export class HubKnowledge {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  /** The permissions and blocks whose changes a hub needs and has not confirmed. */
  async missedBy(caller: Caller, controllerId: string): Promise<MissedChanges> {
    const { changeLog, connections, blocks } = this.deps;
    found(connections.get(controllerId), 'controller');
    const confirmed = this.deps.hubs.get(controllerId)?.confirmed;
    if (!confirmed?.stamp) return { total: 0, items: [] };
    const isNeeded = needsOf(confirmed.scope);
    const missed = new Map<string, { lostCredential: boolean }>();
    for await (const changes of changeLog.between(
      confirmed.revision,
      changeLog.head,
      MISSED_PAGE,
    )) {
      const now = await this.deps.source.find(changes.map(({ key }) => key));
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
    const now = await this.deps.source.find(changes.map(({ key }) => key));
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
        this.deps.hubs.get(row.id)?.confirmed?.scope.ids.length,
    );
    const missing = inUse.flatMap(({ row, connection }) => {
      const confirmed = this.deps.hubs.get(row.id)?.confirmed;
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
    const hub = this.deps.hubs.get(barrier.controllerId);
    if (!hub?.confirmed || barrier.offline.does === 'exit_only') return null;
    const lapsesAt = hub.controller.connection.copyLapsesAt ?? Infinity;
    const { revision, scope } = hub.confirmed;
    const records: CopyRecord[] = [...hub.confirmed.records];
    const keys = [lookup.credential?.key ?? [], lookup.classKey ?? []].flat();
    for (const [key, now] of await this.deps.source.find(keys)) {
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
}

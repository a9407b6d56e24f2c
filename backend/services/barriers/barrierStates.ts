import { EventEmitter } from 'node:events';
import { isDeepStrictEqual } from 'node:util';
import type { Locks } from '../../../domain/access/decide';
import type { Barrier } from '../../../domain/barrier';
import type { Cancel } from '../../../domain/clock';
import type { Target } from '../../../domain/command';
import type { HubPolicy } from '../../../domain/hubMessages';
import {
  resolvePolicy,
  type PolicyInputs,
  type Resolved,
} from '../../../domain/policy';
import type { Lock } from '../../../domain/vocabulary';
import type { Context } from '../../context';
import { found } from '../../refusal';
import { BarrierTracker, type Sources } from './barrierTracker';
import type { Layout } from '../setup/layout';
import type { Connections } from './connections';
import type { ManualStates } from './manualStates';
import type { ActiveLocks } from '../emergency/activeLocks';
import type { SiteSettings } from '../accounts/settings';

interface Deps {
  layout: Layout;
  connections: Connections;
  manualStates: ManualStates;
  activeLocks: ActiveLocks;
  settings: SiteSettings;
}

const SWEEP_EVERY_MS = 250;

interface Entry {
  tracker: BarrierTracker;
  resolved: Resolved;
  resolvedAt: number;
  view: Barrier;
}

interface BarrierEvents {
  barrier: [next: Barrier, previous: Barrier | undefined];
  removed: [id: string];
  /** A hub needs to be told this channel's policy. */
  policy: [controllerId: string, channel: string];
}

/** Keeps every barrier's policy and view current, and announces only real changes. */
export class BarrierStates extends EventEmitter<BarrierEvents> {
  private readonly entries = new Map<string, Entry>();
  readonly stop: Cancel;

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {
    super();
    const { layout, connections, manualStates, activeLocks, settings } = deps;
    const recomputeAll = (): void =>
      this.recomputePolicies(layout.barriers().map(({ id }) => id));
    recomputeAll();
    settings.onChange(recomputeAll);
    layout.on('barriers', ids => this.recomputePolicies(ids));
    manualStates.on('change', ids => this.recomputePolicies(ids));
    activeLocks.on('change', lock =>
      this.recomputePolicies(layout.membersOf(lock)),
    );
    connections.on('link', controllerId => {
      for (const id of layout.channelsOf(controllerId).values())
        this.refreshStatus(id);
    });
    const { clock, feed } = context;
    this.on('barrier', barrier => feed.publish({ type: 'barrier', barrier }));
    this.on('removed', id => feed.publish({ type: 'barrier_removed', id }));
    this.stop = clock.every(SWEEP_EVERY_MS, () => this.sweep());
  }

  get(id: string): Barrier | undefined {
    return this.entries.get(id)?.view;
  }

  at(controllerId: string, channel: string): Barrier | undefined {
    return this.get(this.deps.layout.barrierIdAt(controllerId, channel) ?? '');
  }

  all(): Barrier[] {
    return Array.from(this.entries.values(), entry => entry.view);
  }

  membersOf(target: Target): Barrier[] {
    return this.deps.layout
      .membersOf(target)
      .map(id => this.get(id))
      .filter(member => member !== undefined);
  }

  lockOf(id: string): Lock {
    if (this.deps.activeLocks.over(id).length > 0) return 'emergency';
    return this.deps.manualStates.of(id).lock ? 'locked' : 'none';
  }

  /** The locks as an access decision names them. */
  locksAt(id: string): Locks {
    const { layout, activeLocks, manualStates } = this.deps;
    const over = activeLocks.over(id);
    const { lock } = manualStates.of(id);
    return {
      emergency:
        over.length === 0
          ? null
          : {
              name: over
                .map(each => layout.nameOf(each) ?? each.name)
                .join(', '),
              drill: over.every(({ drill }) => drill),
            },
      ordinary: lock && { by: lock.by, note: lock.note },
    };
  }

  policyInputs(id: string): PolicyInputs {
    return found(this.sourcesOf(id), 'barrier').policyInputs;
  }

  /** As of now, and not as of the last sweep. */
  policy(id: string): HubPolicy | null {
    const entry = this.entries.get(id);
    if (entry && isOutdated(entry, this.context.clock.now()))
      this.update(id, true);
    return this.entries.get(id)?.resolved.policy ?? null;
  }

  resendPolicy({ controllerId, channel }: Barrier): void {
    this.emit('policy', controllerId, channel);
  }

  /** After news from its hub, which cannot change the policy. */
  refreshStatus(id: string, note?: (tracker: BarrierTracker) => void): void {
    const entry = this.entries.get(id);
    if (entry) note?.(entry.tracker);
    this.update(id, false);
  }

  private recomputePolicies(ids: Iterable<string>): void {
    for (const id of ids) this.update(id, true);
  }

  private sweep(): void {
    const { connections } = this.deps;
    for (const known of connections.all()) connections.checkLink(known);
    const now = this.context.clock.now();
    for (const [id, entry] of this.entries) {
      if (isOutdated(entry, now) || now >= entry.tracker.dueAt)
        this.refreshStatus(id);
    }
  }

  private update(id: string, inputsChanged: boolean): void {
    const before = this.entries.get(id);
    const sources = this.sourcesOf(id);
    if (!sources) {
      if (before) this.drop(before.view);
      return;
    }
    const now = this.context.clock.now();
    const kept =
      before && !inputsChanged && !isOutdated(before, now) ? before : undefined;
    const resolved = kept?.resolved ?? resolvePolicy(sources.policyInputs, now);
    const tracker = before?.tracker ?? new BarrierTracker();
    const view = tracker.view(sources, resolved, now);
    this.entries.set(id, {
      tracker,
      resolved,
      resolvedAt: kept?.resolvedAt ?? now,
      view,
    });

    const moved =
      before &&
      (before.view.controllerId !== view.controllerId ||
        before.view.channel !== view.channel);
    if (moved) this.resendPolicy(before.view);
    if (moved || differ(resolved.policy, before?.resolved.policy)) {
      this.resendPolicy(view);
    }
    if (differ(view, before?.view)) this.emit('barrier', view, before?.view);
  }

  private sourcesOf(id: string): Sources | undefined {
    const { layout, connections, manualStates, activeLocks, settings } =
      this.deps;
    const setup = layout.barrier(id);
    const connection = setup && connections.get(setup.controllerId)?.connection;
    if (!setup || !connection) return undefined;
    const locks = activeLocks.over(id);
    return {
      policyInputs: {
        setup,
        manual: manualStates.of(id),
        emergencySince: locks.at(-1)?.startedAt ?? null,
        schedules: layout.schedulesOf(setup),
        timezone: settings.current().timezone,
      },
      groupIds: layout.groupIdsOf(id),
      locks,
      connection,
    };
  }

  private drop(view: Barrier): void {
    this.entries.delete(view.id);
    this.resendPolicy(view);
    this.emit('removed', view.id);
  }
}

/** The second test catches a date that was set back. */
function isOutdated({ resolved, resolvedAt }: Entry, now: number): boolean {
  return now >= (resolved.validUntil ?? Infinity) || now < resolvedAt;
}

/** Nearly every change shows in a plain field, which spares the deep comparison. */
function differ<Facts extends object>(
  next: Facts,
  previous: Facts | undefined,
): boolean {
  if (!previous) return true;
  for (const key in next) {
    if (typeof next[key] !== 'object' && next[key] !== previous[key])
      return true;
  }
  return !isDeepStrictEqual(next, previous);
}

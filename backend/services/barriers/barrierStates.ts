import { EventEmitter } from 'node:events';
import { isDeepStrictEqual } from 'node:util';
import type { Barrier } from '../../../domain/barrier';
import type { Clock } from '../../../domain/clock';
import type { HubPolicy } from '../../../domain/hubMessages';
import { resolvePolicy, type Resolved } from '../../../domain/policy';
import { BarrierTracker, type Sources } from './barrierTracker';

interface Entry {
  tracker: BarrierTracker;
  resolved: Resolved;
  resolvedAt: number;
  view: Barrier;
}

interface BarrierEvents {
  barrier: [next: Barrier, previous: Barrier | undefined];
  removed: [barrier: Barrier];
  /** A hub needs to be told this channel's policy. */
  policy: [controllerId: string, channel: string];
}

/** Keeps every barrier's policy and view current, and announces only real changes. */
export class BarrierStates extends EventEmitter<BarrierEvents> {
  private readonly entries = new Map<string, Entry>();

  constructor(
    private readonly clock: Clock,
    private readonly sourcesOf: (barrierId: string) => Sources | undefined,
  ) {
    super();
  }

  view(id: string): Barrier | undefined {
    return this.entries.get(id)?.view;
  }

  views(): Barrier[] {
    return Array.from(this.entries.values(), entry => entry.view);
  }

  /** As of now, and not as of the last sweep. */
  policy(id: string): HubPolicy | null {
    const entry = this.entries.get(id);
    if (entry && isOutdated(entry, this.clock.now())) this.recomputePolicy(id);
    return this.entries.get(id)?.resolved.policy ?? null;
  }

  /** After a change to what is wanted of the barrier. */
  recomputePolicy(id: string): void {
    this.update(id, true);
  }

  /** After news from its hub, which cannot change the policy. */
  refreshStatus(id: string, note?: (tracker: BarrierTracker) => void): void {
    const entry = this.entries.get(id);
    if (entry) note?.(entry.tracker);
    this.update(id, false);
  }

  sweep(): void {
    const now = this.clock.now();
    for (const [id, entry] of this.entries) {
      if (isOutdated(entry, now) || now >= entry.tracker.dueAt)
        this.refreshStatus(id);
    }
  }

  private update(id: string, wishChanged: boolean): void {
    const before = this.entries.get(id);
    const sources = this.sourcesOf(id);
    if (!sources) {
      if (before) this.drop(before.view);
      return;
    }
    const now = this.clock.now();
    const kept =
      before && !wishChanged && !isOutdated(before, now) ? before : undefined;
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
    if (moved)
      this.emit('policy', before.view.controllerId, before.view.channel);
    if (moved || differ(resolved.policy, before?.resolved.policy)) {
      this.emit('policy', view.controllerId, view.channel);
    }
    if (differ(view, before?.view)) this.emit('barrier', view, before?.view);
  }

  private drop(view: Barrier): void {
    this.entries.delete(view.id);
    this.emit('policy', view.controllerId, view.channel);
    this.emit('removed', view);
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

import type { Barrier } from '../../../domain/barrier';
import { targetOf } from '../../../domain/command';
import type { PanicLock } from '../../../domain/hubLocks';
import type { PanicEvent } from '../../../domain/hubMessages';
import { filedAt } from '../../../domain/movement';
import type { Context } from '../../context';
import { afterwards, insert, put, type Change } from '../../database/change';
import { hasHubEvent } from '../../database/queries/hubEvents';
import type { Alerts } from '../alerts';
import type { Backlog } from '../backlog';
import type { BarrierStates } from '../barriers/barrierStates';
import { oneAtATime } from '../oneAtATime';
import type { Layout } from '../setup/layout';
import type { ActiveLocks } from './activeLocks';
import type { ReleasedMember } from './describeEmergency';
import type { Emergencies } from './emergencies';
import { presentTarget, rowOfFoundLock, type FoundLock } from './foundLock';
import { timelineEntry } from './timeline';
import type { WebhookQueue } from '../webhooks/webhookQueue';

interface Deps {
  layout: Layout;
  states: BarrierStates;
  backlog: Backlog;
  activeLocks: ActiveLocks;
  emergencies: Emergencies;
  alerts: Alerts;
  webhookQueue: WebhookQueue;
}

/**
 * Presses of panic inputs. A fresh one locks its whole target. One that waited out an outage locks nothing
 * new: what its hub locked is adopted, and the rest of the target is left to the desk.
 */
export class Panics {
  private readonly turns = oneAtATime();
  /** The presses whose record waits in the backlog, and so cannot yet tell a repeat. */
  private readonly unstored = new Set<string>();

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  /** Resolves only once it is stored, since the hub then lets go of its own lock. */
  record(barrier: Barrier, event: PanicEvent, isFresh: boolean): Promise<void> {
    const { db, clock } = this.context;
    const { backlog, alerts, emergencies } = this.deps;
    return this.turns(async () => {
      if (this.unstored.has(event.id)) await backlog.flush();
      const isRepeat = await hasHubEvent(db, event.id);
      const released = event.locked?.released;
      const locksTarget = isFresh && !released;
      if (!isRepeat) await this.awaitEdits(barrier);
      const found = this.foundIn(event, barrier);
      const press = (): Change[] => [
        insert('hubEvents', { id: event.id, at: clock.now() }),
        ...alerts.raise({
          code: 'panic',
          barrierId: barrier.id,
          at: filedAt(event.at, clock.now()).at,
          locked: locksTarget || found !== null,
        }),
      ];
      if (found && released) {
        const record = (await hasHubEvent(db, released.id))
          ? []
          : this.releasedOnSite(found, released, isRepeat);
        return db.commit([...(isRepeat ? [] : press()), ...record]);
      }
      if (isRepeat) return;
      if (!locksTarget && !found) return db.commit(press());

      this.unstored.add(event.id);
      const alongside = [
        ...press(),
        afterwards(() => this.unstored.delete(event.id)),
      ];
      if (found && !locksTarget) await emergencies.adopt(found, alongside);
      else await this.lockTarget(barrier, alongside);
      return backlog.flush();
    });
  }

  private async awaitEdits(barrier: Barrier): Promise<void> {
    const { activeLocks } = this.deps;
    const own = { barrierId: barrier.id };
    let edit: Promise<unknown> | undefined;
    while (
      (edit =
        activeLocks.editUnderWay(targetOf(barrier.panicTarget ?? own)) ??
        activeLocks.editUnderWay(targetOf(own)))
    )
      await edit;
  }

  private async lockTarget(
    barrier: Barrier,
    alongside: readonly Change[],
  ): Promise<void> {
    const { barrierId, groupId } = this.deps.layout.panicTargetOf(barrier);
    const named = barrierId ? { barrierId } : groupId && { groupId };
    await this.deps.emergencies.lock(
      { action: 'emergency_lock', ...(named || { site: true }) },
      { id: null, name: barrier.name },
      alongside,
    );
  }

  private foundIn(
    { locked, at }: PanicEvent,
    panicAt: Barrier,
  ): FoundLock | null {
    const [first, ...others] = (locked?.channels ?? []).flatMap(
      channel => this.deps.states.at(panicAt.controllerId, channel) ?? [],
    );
    if (!locked || !first) return null;
    return {
      target: locked.target ?? this.deps.layout.panicTargetOf(panicAt),
      barriers: [first, ...others],
      since: filedAt(at, this.context.clock.now()).at,
      drill: false,
      panicAt,
    };
  }

  /** A lock that the backend had taken over stands until the desk releases it, so that one only gets an entry. */
  private releasedOnSite(
    found: FoundLock,
    release: NonNullable<PanicLock['released']>,
    wasTakenOver: boolean,
  ): Change[] {
    const { layout, activeLocks } = this.deps;
    const now = this.context.clock.now();
    const { id, by, note = null } = release;
    const { at } = filedAt(release.at, now);
    const seen = insert('hubEvents', { id, at: now });
    const entry = { at, kind: 'released_on_site', by, note } as const;
    const active = wasTakenOver && activeLocks.of(presentTarget(layout, found));
    if (active) return [seen, timelineEntry(active.id, entry)];

    const members = found.barriers.map(
      ({ id: barrierId, name }): ReleasedMember => ({
        barrierId,
        name,
        securedAtRelease: null,
      }),
    );
    const lock = {
      ...rowOfFoundLock(layout, found),
      releasedAt: at,
      releasedBy: by,
      members: JSON.stringify(members),
    };
    return [
      seen,
      put('emergencies', ['id'], lock),
      ...this.deps.webhookQueue.add('emergency', 'released', () => lock),
      timelineEntry(lock.id, {
        at: lock.startedAt,
        kind: 'locked',
        barrierName: lock.startedBy,
      }),
      timelineEntry(lock.id, entry),
    ];
  }
}

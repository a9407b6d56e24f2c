import type { Barrier } from '../../../domain/barrier';
import { targetOf } from '../../../domain/command';
import type { DroppedEvent, FromHubOf } from '../../../domain/hubMessages';
import { filedAt } from '../../../domain/movement';
import { fromIso, MINUTE, SECOND } from '../../../domain/time';
import { afterwards, insert, type Change } from '../../database/change';
import { wallTime } from '../../export/wallTime';
import { stillForced } from '../../database/queries/emergencies';
import type { Context } from '../../context';
import type { Incident } from '../alerts/alerts';
import { oneAtATime } from '../oneAtATime';
import type { Emergencies } from './emergencies';
import type { BarrierStates } from '../barriers/barrierStates';
import type { ActiveLocks } from './activeLocks';
import type { Alerts } from '../alerts';
import type { SiteSettings } from '../accounts/settings';
import type { Layout } from '../setup/layout';
import type { Connections } from '../barriers/connections';
import type { Timeline } from './timeline';
import type { Backlog } from '../backlog';

interface Deps {
  layout: Layout;
  states: BarrierStates;
  connections: Connections;
  timeline: Timeline;
  backlog: Backlog;
  activeLocks: ActiveLocks;
  emergencies: Emergencies;
  alerts: Alerts;
  settings: SiteSettings;
}

type HubEvent = FromHubOf<'event'>;

/** An older event waited in an outbox, and says nothing about the present. */
const FRESH_FOR_MS = 10 * SECOND;

/** Panic inputs, barriers forced open, and events that a hub had to drop. */
export class Incidents {
  private readonly turns = oneAtATime();
  /** The panics whose record waits in the backlog, and so cannot yet tell a repeat. */
  private readonly unstored = new Set<string>();

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  /** A barrier that was forced before a restart must not pass for one that is still closing. */
  async resume(): Promise<void> {
    const locks = this.deps.activeLocks.all().map(lock => lock.id);
    for (const id of await stillForced(this.context.db, locks))
      this.noteForced(id);
  }

  /** Lets the screen say at once why a locked barrier is open. */
  notice(barrier: Barrier, event: HubEvent): void {
    if (barrier.lock !== 'emergency') return;
    const { states } = this.deps;
    const now = this.context.clock.now();
    const isFresh = this.isFresh(barrier, event);
    if (
      event.kind === 'forced_open' &&
      (isFresh || barrier.position !== 'closed')
    ) {
      this.noteForced(barrier.id);
    } else if (
      event.kind === 'movement' &&
      event.reasonCode === 'escape_route' &&
      isFresh
    ) {
      states.refreshStatus(barrier.id, tracker =>
        tracker.noteOpening('passage', now + barrier.holdSeconds * SECOND),
      );
    }
  }

  record(
    barrier: Barrier,
    event: Exclude<HubEvent, { kind: 'movement' | 'outcome' }>,
  ): Promise<void> {
    const { db, clock } = this.context;
    const { activeLocks, timeline, backlog, alerts } = this.deps;
    const locks = event.kind === 'panic' && this.isFresh(barrier, event);
    return this.turns(async () => {
      if (this.unstored.has(event.id)) return backlog.flush();
      if (
        await db.read
          .selectFrom('hubEvents')
          .select('id')
          .where('id', '=', event.id)
          .executeTakeFirst()
      )
        return;
      const { at } = filedAt(event.at, clock.now());
      const changes = [
        insert('hubEvents', { id: event.id, at: clock.now() }),
        ...alerts.raise(
          event.kind === 'dropped'
            ? this.gapAt(barrier, event)
            : {
                code: event.kind,
                barrierId: barrier.id,
                ...(event.kind === 'panic' && { at, locked: locks }),
              },
        ),
      ];
      if (locks) {
        this.unstored.add(event.id);
        await this.lockForPanic(barrier, [
          ...changes,
          afterwards(() => this.unstored.delete(event.id)),
        ]);
        // The hub is told `stored` only if that is true.
        return backlog.flush();
      }
      await db.commit(changes);
      if (event.kind !== 'forced_open') return;
      for (const { id, startedAt } of activeLocks.over(barrier.id))
        if (startedAt <= at + FRESH_FOR_MS)
          timeline.note(id, { at, kind: 'forced_open', barrier });
      await timeline.save();
    });
  }

  /** A target with no barriers would lock nothing, so the panic then locks its own barrier. */
  private async lockForPanic(
    barrier: Barrier,
    alongside: readonly Change[],
  ): Promise<void> {
    const { layout, activeLocks, emergencies } = this.deps;
    const own = { barrierId: barrier.id };
    const chosen = barrier.panicTarget ?? own;
    let edit: Promise<unknown> | undefined;
    while (
      (edit =
        activeLocks.editUnderWay(targetOf(chosen)) ??
        activeLocks.editUnderWay(targetOf(own)))
    )
      await edit;
    const target = layout.membersOf(targetOf(chosen)).length > 0 ? chosen : own;
    await emergencies.lock(
      { action: 'emergency_lock', ...target },
      { id: null, name: barrier.name },
      alongside,
    );
  }

  private gapAt(
    barrier: Barrier,
    { counts, at, lastAt }: DroppedEvent,
  ): Incident {
    const { timezone } = this.deps.settings.current();
    const onSite = (time: string | null): string | null =>
      time && wallTime(fromIso(time), timezone);
    return {
      code: 'history_incomplete',
      barrierId: barrier.id,
      facts: { dropped: { counts, from: onSite(at), to: onSite(lastAt) } },
    };
  }

  private noteForced(barrierId: string): void {
    const until = this.context.clock.now() + FRESH_FOR_MS;
    this.deps.states.refreshStatus(barrierId, tracker =>
      tracker.noteOpening('forced_open', until),
    );
  }

  private isFresh({ controllerId }: Barrier, { at }: HubEvent): boolean {
    const now = this.context.clock.now();
    const connection = this.deps.connections.get(controllerId)?.connection;
    const times = at === null ? [] : connection?.possibleTimes(fromIso(at));
    return Boolean(
      times?.some(time => now - FRESH_FOR_MS <= time && time <= now + MINUTE),
    );
  }
}

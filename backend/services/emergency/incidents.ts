import type { Barrier } from '../../../domain/barrier';
import type { DroppedEvent, FromHubOf } from '../../../domain/hubMessages';
import { filedAt } from '../../../domain/movement';
import { fromIso, MINUTE, SECOND } from '../../../domain/time';
import { insert } from '../../database/change';
import { wallTime } from '../../export/wallTime';
import { stillForced } from '../../database/queries/emergencies';
import { hasHubEvent } from '../../database/queries/hubEvents';
import type { Context } from '../../context';
import type { Incident } from '../alerts/alerts';
import { oneAtATime } from '../oneAtATime';
import type { Panics } from './panics';
import type { BarrierStates } from '../barriers/barrierStates';
import type { ActiveLocks } from './activeLocks';
import type { Alerts } from '../alerts';
import type { Backlog } from '../backlog';
import type { SiteSettings } from '../accounts/settings';
import type { Connections } from '../barriers/connections';
import type { Timeline } from './timeline';

interface Deps {
  backlog: Backlog;
  states: BarrierStates;
  connections: Connections;
  timeline: Timeline;
  activeLocks: ActiveLocks;
  panics: Panics;
  alerts: Alerts;
  settings: SiteSettings;
}

type HubEvent = FromHubOf<'event'>;
export type IncidentEvent = Exclude<HubEvent, { kind: 'movement' | 'outcome' }>;

/** An older event waited in an outbox, and says nothing about the present. */
const FRESH_FOR_MS = 10 * SECOND;

/** Panic inputs, barriers forced open, and events that a hub had to drop. */
export class Incidents {
  private readonly turns = oneAtATime();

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
        tracker.noteOpening('escape', now + barrier.holdSeconds * SECOND),
      );
    }
  }

  /** Resolves only once it is stored, since the hub then forgets it. */
  async record(barrier: Barrier, event: IncidentEvent): Promise<void> {
    const { db, clock } = this.context;
    const { activeLocks, timeline, panics, alerts, backlog } = this.deps;
    if (event.kind === 'panic')
      return panics.record(barrier, event, this.isFresh(barrier, event));
    await this.turns(async () => {
      if (backlog.holds(event.id) || (await hasHubEvent(db, event.id))) return;
      const { at } = filedAt(event.at, clock.now());
      await backlog.storeIfRoom(
        [
          insert('hubEvents', { id: event.id, at: clock.now() }),
          ...alerts.raise(
            event.kind === 'dropped'
              ? this.gapAt(barrier, event)
              : { code: event.kind, barrierId: barrier.id },
          ),
        ],
        event.id,
      );
      if (event.kind !== 'forced_open') return;
      for (const { id, startedAt } of activeLocks.over(barrier.id))
        if (startedAt <= at + FRESH_FOR_MS)
          timeline.note(id, { at, kind: 'forced_open', barrier });
      await timeline.save();
    });
    await backlog.flush();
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

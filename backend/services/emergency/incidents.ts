import type { Barrier } from '../../../domain/barrier';
import type { DroppedEvent, FromHubOf } from '../../../domain/hubMessages';
import { filedAt } from '../../../domain/movement';
import { fromIso, SECOND } from '../../../domain/time';
import { insert } from '../../database/change';
import { wallTime } from '../../export/wallTime';
import { stillForced } from '../../database/queries/emergencies';
import type { Context } from '../../context';
import type { Incident } from '../alerts/alerts';
import { oneAtATime } from '../oneAtATime';
import type { Emergencies } from './emergencies';
import { timelineEntry } from './timeline';
import type { BarrierStates } from '../barriers/barrierStates';
import type { ActiveLocks } from './activeLocks';
import type { Alerts } from '../alerts';
import type { SiteSettings } from '../accounts/settings';

interface Deps {
  states: BarrierStates;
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
    const isFresh = this.isFresh(event);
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
    const { activeLocks, emergencies, alerts } = this.deps;
    const locks = event.kind === 'panic' && this.isFresh(event);
    return this.turns(async () => {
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
            : { code: event.kind, barrierId: barrier.id },
        ),
      ];
      if (locks) {
        const target = barrier.panicTarget ?? { barrierId: barrier.id };
        await emergencies.lock(
          { action: 'emergency_lock', ...target },
          { id: null, name: barrier.name },
          changes,
        );
        return;
      }
      const over =
        event.kind === 'forced_open'
          ? activeLocks
              .over(barrier.id)
              .filter(lock => lock.startedAt <= at + FRESH_FOR_MS)
          : [];
      await db.commit([
        ...changes,
        ...over.map(lock =>
          timelineEntry(lock.id, { at, kind: 'forced_open', barrier }),
        ),
      ]);
    });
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

  private isFresh(event: HubEvent): boolean {
    const now = this.context.clock.now();
    const { at, flagged } = filedAt(event.at, now);
    return !flagged && now - at <= FRESH_FOR_MS;
  }
}
